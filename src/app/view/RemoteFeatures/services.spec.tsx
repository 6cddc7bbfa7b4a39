import { screen } from '@testing-library/react-native'

import { createProject } from '/app/domain/projects/services'
import { press, renderApp, see, type } from '/tests/app'
import { FeatureServer, hydrants, koopLayer } from '/tests/featureServers'

const server = new FeatureServer()
beforeAll(() => server.start())
afterAll(() => server.stop())

it('adds, refreshes and copies a layer from a server with no CORS headers, and finds a place, on the phone', async () => {
  Object.assign(server, {
    allowsBrowsers: false,
    key: 'old',
    layers: [koopLayer('Hydrants', hydrants(3))]
  })
  await createProject('Survey')
  await renderApp()
  await press(/^Survey/)
  await press('Add Data')
  await press('URL', 'tab')
  await type('Address', `${server.url}/FeatureServer/0`)
  await press('Header and more options')
  await type('Header name', 'X-Key')
  await type('Header value', 'old')
  await press('Add Layer')
  await press('Layers')
  await press(/^Hydrants/)
  await see('3 features · Read-only')
  expect(screen.queryByRole('switch')).toBeNull()

  Object.assign(server, {
    key: 'new',
    layers: [koopLayer('Hydrants', hydrants(5))]
  })
  await press('Refresh')
  await see(/Hydrants: The server refused access \(401\)/)
  await press('Enter header')
  await type('X-Key', 'new')
  await press('Save')
  await see('5 features · Read-only')
  await press('Copy to editable layer')
  await see('5 features')

  server.key = null
  server.documents['/search'] = () =>
    '[{"display_name":"Central Station, Amsterdam","lon":"4.9","lat":"52.379"}]'
  await press('Close')
  await press('Add Data')
  await press('Search place', 'tab')
  await press('Open Settings')
  await type('Geocoder address', `${server.url}/search`)
  await type('Geocoder key', 'sesame')
  await press('Back')
  await type('Place or address', 'Central Station')
  await press('Search')
  await see('Central Station, Amsterdam')
  expect(server.requests.at(-1)!.search).toBe('?q=Central%20Station&key=sesame')
})
