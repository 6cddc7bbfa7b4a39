import { point, square } from '../styling/support'
import {
  addData,
  answer,
  button,
  choose,
  createProject,
  expect,
  geojsonFile,
  mapDrawn,
  openLayer,
  openProject,
  pixelsOf,
  review,
  tap,
  test,
  touchDrag
} from '../support'

const [ORANGE, PURPLE] = ['#e0561b', '#7b45c9']
const MAP = { x: 0, y: 125, width: 390, height: 540 }
const has = async (page, color: string) =>
  (await pixelsOf(page, [color], MAP))[0].length > 20
const centreOf = async locator => {
  const { x, y, width, height } = await locator.boundingBox()
  return [x + width / 2, y + height / 2]
}

test('layers are reordered, hidden, faded, renamed, copied, locked and removed', async ({
  device
}) => {
  let { page } = device
  await createProject(page)
  for (const name of ['lower', 'upper'])
    await addData(page, geojsonFile(name, [{ geometry: point(5, 52) }]))
  await expect.poll(() => has(page, PURPLE)).toBe(true)

  await tap(page, 'Layers')
  await expect(page.getByText('1 feature', { exact: true })).toHaveCount(2)
  await review(page, 'layers')
  const [x, y] = await centreOf(button(page, 'Drag to reorder upper'))
  await touchDrag(page, [x, y], [x, y + 80], 16)
  await expect.poll(() => has(page, ORANGE)).toBe(true)
  await tap(page, 'Hide lower')
  await expect.poll(() => has(page, PURPLE)).toBe(true)
  await tap(page, 'Show lower')
  await choose(page, 'Basemap', 'None')
  await tap(page, 'Close')

  await openLayer(page, 'upper')
  await expect(page.getByText('WGS 84 (EPSG:4326)')).toBeVisible()
  await expect(page.getByText(/^upper\.geojson/)).toBeVisible()
  await tap(page, 'Rename')
  await page.getByRole('textbox', { name: 'Layer name' }).fill('Gates')
  await tap(page, 'Rename')
  await page.getByRole('switch', { name: 'Lock against editing' }).tap()
  await tap(page, 'Decrease Opacity')
  await tap(page, 'Duplicate')
  await page.getByText('Gates copy').tap()
  await tap(page, 'Remove')
  await answer(page, 'Remove')
  await expect(page.getByText('Gates copy')).toBeHidden()

  page = await device.restart()
  await openProject(page)
  await expect.poll(() => has(page, ORANGE)).toBe(true)
  await tap(page, 'Layers')
  await expect(page.getByRole('button', { name: /1 feature/ })).toHaveText([
    /^lower/,
    /^Gates.*Locked/
  ])
  await expect(button(page, 'Basemap: None')).toBeVisible()
  await page.getByText('Gates').tap()
  await expect(page.getByText('95%')).toBeVisible()

  // Projects share one map, and each finds it at its own place.
  const scaleBar = page.getByRole('img', { name: /^Scale bar/ })
  await tap(page, 'Close')
  await tap(page, 'Projects')
  await createProject(page, 'Empty')
  await mapDrawn(page)
  await expect(scaleBar).toHaveAccessibleName(/km$/)
  await tap(page, 'Projects')
  await openProject(page)
  await expect(scaleBar).toHaveAccessibleName(/ m$/)
  await expect.poll(() => has(page, ORANGE)).toBe(true)
})

test('a tap lists overlapping features, and the sheet shows, copies and deletes one', async ({
  newDevice
}) => {
  const { page } = await newDevice({
    permissions: ['clipboard-read', 'clipboard-write']
  })
  await createProject(page)
  await addData(
    page,
    geojsonFile('fields', [
      {
        geometry: square(0, 0, 0.01),
        properties: { name: 'Long acre', crop: '<b>Barley</b>', yield: null }
      },
      { geometry: square(0.003, 0.004, 0.004), properties: { name: 'Pond' } }
    ])
  )
  await expect(async () => {
    await page.touchscreen.tap(195, 410)
    await expect(page.getByText('2 features here')).toBeVisible({
      timeout: 2000
    })
  }).toPass()
  await review(page, 'feature-choice')
  await page.getByText('Long acre', { exact: true }).tap()

  // 0.01° by 0.014° at the equator is 1,113 m by 1,548 m.
  await expect(page.getByText('1.72 km²')).toBeVisible()
  await expect
    .poll(async () => (await pixelsOf(page, ['#ffd400']))[0].length)
    .toBeGreaterThan(100)
  await page.getByText('<b>Barley</b>').tap()
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    '<b>Barley</b>'
  )
  await tap(page, 'Zoom')
  await review(page, 'feature')

  await tap(page, 'Delete')
  await openLayer(page, 'fields', 'Remove')
  await expect(
    page.getByText(/1 edit that has not been exported/)
  ).toBeVisible()
})

test('locate shows the position and follows it until the map is dragged', async ({
  newDevice
}) => {
  const { page, context } = await newDevice({
    permissions: ['geolocation'],
    geolocation: { longitude: 10, latitude: 50, accuracy: 30 }
  })
  const dotX = async () => {
    const [pixels] = await pixelsOf(page, ['#0a84ff'], MAP)
    return (
      Math.round(pixels.reduce((sum, [x]) => sum + x, 0) / pixels.length / 15) *
      15
    )
  }
  await createProject(page)
  await tap(page, 'Locate')
  await expect(page.getByRole('img', { name: 'Scale bar: 50 m' })).toBeVisible()
  await context.setGeolocation({
    longitude: 10.001,
    latitude: 50,
    accuracy: 30
  })
  await expect.poll(dotX).toBe(195)
  await review(page, 'locate')

  await touchDrag(page, [195, 300], [195, 340])
  await expect(button(page, 'Locate')).toHaveAttribute('aria-pressed', 'false')
  await context.setGeolocation({
    longitude: 10.002,
    latitude: 50,
    accuracy: 30
  })
  await expect.poll(dotX).toBeGreaterThan(260)
})
