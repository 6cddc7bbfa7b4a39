import { execFileSync } from 'node:child_process'

import {
  button,
  createProject,
  expect,
  openLayer,
  openMenu,
  pickFiles,
  review,
  tap,
  test
} from '../support'
import {
  choose,
  field,
  IN_THE_FIELD,
  openObservation,
  positionCard,
  save,
  startGps
} from './support'

const GATES = `{
  "type": "FeatureCollection",
  "crs": { "type": "name", "properties": { "name": "urn:ogc:def:crs:EPSG::27700" } },
  "features": [{
    "type": "Feature",
    "properties": { "name": "Old", "width": 2.5 },
    "geometry": { "type": "Point", "coordinates": [433000, 344000] }
  }]
}`

test('what is collected into an imported layer means the same in every language and time zone', async ({
  newDevice
}, testInfo) => {
  const device = await newDevice({ ...IN_THE_FIELD, locale: 'fr-FR' })
  const { page } = device
  // Numbers and dates are French, and the labels stay English.
  await page.addInitScript(
    `Object.defineProperty(navigator, 'languages', { value: ['en'] })`
  )
  await page.reload()
  const session = await device.context.newCDPSession(page)
  const travelTo = (timezoneId: string) =>
    session.send('Emulation.setTimezoneOverride', { timezoneId })
  await startGps(device, [-1.5, 53])
  await createProject(page)
  await tap(page, 'Add Data')
  await pickFiles(page, 'Choose files', {
    name: 'gates.geojson',
    mimeType: 'application/geo+json',
    buffer: Buffer.from(GATES)
  })
  await openLayer(page, 'gates', 'Form')
  for (const [name, widget] of [
    ['seen', 'Date and time'],
    ['due', 'Day']
  ]) {
    await tap(page, 'Add field')
    await field(page, 'Field name').fill(name)
    await choose(page, widget)
    await tap(page, 'Add')
  }
  await tap(page, 'Back')
  await tap(page, 'Close')

  await travelTo('Europe/Stockholm')
  await tap(page, 'Collect')
  await expect(positionCard(page)).toContainText('GPS ±4 m')
  await field(page, 'name').fill('New')
  await field(page, 'width').pressSequentially('-0.5')
  await page.getByLabel('seen', { exact: true }).fill('2026-07-01T14:30')
  await positionCard(page).getByRole('button').tap()
  await review(page, 'position-tools')
  await save(page)

  await travelTo('America/New_York')
  await openObservation(page, 'New · -0,5 · 2026-07-01 08:30')
  await travelTo('America/Mexico_City')
  await tap(page, 'Edit')
  await field(page, 'width').clear()
  await field(page, 'width').pressSequentially('1,5')
  await page.getByLabel('due', { exact: true }).fill('2026-03-01')
  await review(page, 'edit-dates')
  await travelTo('Pacific/Auckland')
  await save(page)
  await expect(page.getByText('2026-03-01', { exact: true })).toBeVisible()
  await tap(page, 'Close')

  await openLayer(page, 'gates', 'Export')
  const download = page.waitForEvent('download')
  await tap(page, 'Export')
  const file = testInfo.outputPath('gates.gpkg')
  await (await download).saveAs(file)
  const [, { geometry, properties }] = JSON.parse(
    execFileSync('ogr2ogr', ['-f', 'GeoJSON', '/vsistdout/', file], {
      encoding: 'utf8'
    })
  ).features
  expect(properties).toMatchObject({
    width: 1.5,
    seen: '2026-07-01T12:30:00Z',
    due: '2026-03-01'
  })
  const [east, north] = geometry.coordinates
  expect(Math.hypot(east - 433653, north - 344859)).toBeLessThan(5)

  await tap(page, 'Back')
  await tap(page, 'Close')
  await openMenu(page, 'Observations')
  await expect(button(page, /^New · 1,5/)).toBeVisible()
  await expect(page.getByText('Not exported')).toBeHidden()
})
