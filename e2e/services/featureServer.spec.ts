import { enterUrl, submitUrl } from '../offline/support'
import {
  button,
  createProject,
  expect,
  mapDrawn,
  openLayer,
  openProject,
  review,
  tap
} from '../support'
import { hydrants, koopLayer, test } from './support'

test(
  'a feature server’s layer loads whole, refreshes, and stays with no signal',
  { tag: '@long' },
  async ({ device, server }) => {
    server.layers = [koopLayer('Hydrants', hydrants(2500))]
    server.allowsBrowsers = false
    device.expectedErrors.push(/CORS policy/)
    let page = await device.restart({ serviceWorkers: 'allow' })
    await createProject(page)
    await enterUrl(page, `${server.url}/FeatureServer`, {
      'Header name': 'X-Key',
      'Header value': 'sesame'
    })
    await tap(page, 'Add Layer')
    await expect(page.getByRole('alert')).toContainText('CORS')
    Object.assign(server, { allowsBrowsers: true, key: 'sesame' })
    await review(page, 'url')
    await submitUrl(page)
    await openLayer(page, 'Hydrants')
    await expect(page.getByText('2,500 features · Read-only')).toBeVisible()

    server.layers = [koopLayer('Hydrants', hydrants(1200))]
    await tap(page, 'Refresh')
    await expect(page.getByText('1,200 features · Read-only')).toBeVisible()
    server.key = 'another'
    await tap(page, 'Refresh')
    await expect(page.getByRole('alert')).toContainText(
      'Hydrants: The server refused access (401)'
    )
    await review(page, 'refused')
    server.key = null
    await tap(page, 'Close')

    server.documents['/valves.geojson'] = () =>
      JSON.stringify({
        type: 'FeatureCollection',
        features: hydrants(10),
        numberMatched: 40
      })
    await enterUrl(page, `${server.url}/valves.geojson`)
    await tap(page, 'Add Layer')
    await expect(
      page.getByText(/Only 10 of 40 features were loaded/)
    ).toBeVisible()
    await review(page, 'incomplete')

    await device.goOffline()
    page = await device.restart()
    await openProject(page)
    await expect(page.getByText('Offline', { exact: true })).toBeVisible()
    await openLayer(page, 'Hydrants')
    await expect(button(page, 'Refresh')).toBeDisabled()
    await mapDrawn(page)
    await review(page, 'offline')
    await tap(page, 'Copy to editable layer')
    await expect(
      page.getByText('1,200 features', { exact: true })
    ).toBeVisible()
  }
)
