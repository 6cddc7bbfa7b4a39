import path from 'node:path'

import type { Page } from '@playwright/test'

import { hasSamples, SAMPLES } from '../offline/support'
import {
  addData,
  button,
  choose,
  createProject,
  expect,
  geojsonFile,
  mapDrawn,
  openMenu,
  pixelsOf,
  review,
  tap,
  test
} from '../support'
import { startPythonEngine } from '../support/pythonEngine'

const STEPS = [...Array(10).keys()]
const place = (x: number, y: number) => [10 + x / 1000, 60 + y / 2000]

/** High in one corner and low in the opposite one. */
const wells = geojsonFile(
  'wells',
  STEPS.flatMap(x =>
    STEPS.map(y => ({
      geometry: { type: 'Point', coordinates: place(x, y) },
      properties: { depth: y - x }
    }))
  )
)

const streets = geojsonFile(
  'streets',
  STEPS.flatMap(line => [
    STEPS.map(step => place(line, step)),
    STEPS.map(step => place(step, line))
  ]).map(coordinates => ({ geometry: { type: 'LineString', coordinates } }))
)

const openTool = async (page: Page, name: string) => {
  await openMenu(page, 'Tools')
  await page.getByText(name, { exact: true }).first().tap()
}

const fill = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(text)

test('tools make layers on the device, offline @long', async ({
  newDevice
}) => {
  const device = await newDevice({ serviceWorkers: 'allow' })
  const { page } = device
  await createProject(page)
  await addData(page, [streets, wells])
  await device.goOffline()
  await openMenu(page, 'Tools')
  await expect(page.getByText('Statistics', { exact: true })).toBeAttached()
  await review(page, 'tools-catalog')

  await page.getByText('Hotspot', { exact: true }).tap()
  await choose(page, 'Layer', 'wells')
  await tap(page, 'Run')
  await expect(page.getByText('This is needed')).toBeVisible()
  await review(page, 'tools-form')
  await choose(page, 'Value field', 'depth')
  await fill(page, 'Distance (m)', '120')
  await tap(page, 'Run')
  await expect(
    page.getByText('Added “wells – Hotspot”, with 100 features')
  ).toBeVisible()
  await tap(page, 'Show on map')
  await expect
    .poll(async () =>
      (await pixelsOf(page, ['#b2182b', '#2166ac'])).every(
        found => found.length > 500
      )
    )
    .toBe(true)
  await review(page, 'tools-hotspot')

  await openTool(page, 'Shortest Path')
  await expect(page.getByText('Tap the map, or type coordinates')).toBeVisible()
  await mapDrawn(page)
  await page.touchscreen.tap(100, 300)
  await expect(page.getByRole('textbox', { name: 'Start' })).toHaveValue(
    /60\.00/
  )
  await review(page, 'tools-places')
  await fill(page, 'Start', '60, 10')
  await fill(page, 'End', '60, 10.009')
  await expect(page.getByText(/^Read as/)).toHaveCount(2)
  await tap(page, 'Run')
  await expect(page.getByText('502.2 m')).toBeVisible()
  await review(page, 'tools-result')

  await tap(page, 'Back')
  await expect(page.getByText('Done', { exact: true })).toHaveCount(2)
  await page.getByText('Recent runs').scrollIntoViewIfNeeded()
  await review(page, 'tools-runs')
})

test('Reclassify takes ranges, and refuses one that ends below its start @long', async ({
  device: { page }
}) => {
  test.skip(!hasSamples, 'needs the sample files')
  await createProject(page)
  await addData(page, path.join(SAMPLES, 'geotiff/dem-swiss-float/dem.tif'))
  await openTool(page, 'Reclassify')
  await fill(page, 'Below', '1000')
  await tap(page, 'Add a range')
  const secondEnd = page.getByRole('textbox', { name: 'Below' }).last()
  await secondEnd.fill('500')
  await tap(page, 'Run')
  await expect(page.getByText(/must start below its end/)).toBeVisible()
  await review(page, 'tools-ranges')
  await secondEnd.fill('')
  await tap(page, 'Run')
  await expect(page.getByText('Added “dem – Reclassify”')).toBeVisible()
})

test('the Python engine runs a tool, and its absence fails one @services', async ({
  device: { page, origins, expectedErrors }
}) => {
  const engine = await startPythonEngine()
  origins.push(engine.url)
  expectedErrors.push(/ERR_CONNECTION_REFUSED/)
  try {
    await createProject(page)
    await addData(page, [wells])
    await openTool(page, 'Buffer')
    await page.getByRole('radio', { name: 'Python engine' }).tap()
    await review(page, 'tools-no-python')
    await tap(page, 'Set it up')
    await fill(page, 'URL', engine.url)
    await fill(page, 'User', engine.user)
    await page.getByLabel('Password', { exact: true }).fill(engine.password)
    await tap(page, 'Save')
    await expect(
      page.getByText(`The layers are sent to ${engine.url}`)
    ).toBeVisible()

    await tap(page, 'Run')
    await review(page, 'tools-running')
    await expect(
      page.getByText('Added “wells – Buffer”, with 100 features')
    ).toBeVisible({
      timeout: 60_000
    })
  } finally {
    await engine.stop()
  }

  await tap(page, 'Change inputs')
  await tap(page, 'Run')
  await expect(page.getByText(/^Python engine: .*reach/)).toBeVisible()
  await expect(button(page, 'Show on map')).toBeHidden()
  await review(page, 'tools-failed')
})
