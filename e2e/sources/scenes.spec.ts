import { fill } from '../offline/support'
import {
  addData,
  button,
  createProject,
  expect,
  mapDrawn,
  openLayer,
  openMenu,
  pickFiles,
  tap,
  test,
  touchDrag
} from '../support'
import { terrainMbtiles, terrainPmtiles, writeNestedTileSet } from './madeTiles'
import { expectRaster } from './rasterSupport'
import {
  asFile,
  colorCount,
  expectDrawn,
  GROUND_BROWN,
  groundPoints,
  hasSamples,
  lasFile,
  SAMPLES
} from './solidSupport'

const CYAN = '#00ffff'

test('reads Terrain-RGB heights to the metre from MBTiles and PMTiles @long', async ({
  device: { page }
}) => {
  await createProject(page)
  await addData(page, asFile('ground.las', lasFile(groundPoints(300), 25832)))
  await tap(page, '3D view')

  for (const [name, file] of [
    ['low.mbtiles', terrainMbtiles(299)],
    ['high.pmtiles', terrainPmtiles(301)]
  ] as const) {
    await addData(page, asFile(name, file))
    await openLayer(page, name.split('.')[0])
    await page.getByRole('switch', { name: 'Use as terrain in 3D' }).tap()
    await expect(page.getByRole('radio', { name: 'Terrain-RGB' })).toBeChecked()
    await tap(page, 'Close')
    await openLayer(page, 'ground', 'Zoom To')
    await page.getByRole('radio', { name: 'Class' }).tap()
    // A metre above the plain the cloud shows, and a metre below it does not.
    const [above, below] = name.startsWith('low') ? [0, -2] : [2, 0]
    await fill(page, 'Raise by (m)', String(above))
    await expect
      .poll(() => colorCount(page, GROUND_BROWN))
      .toBeGreaterThan(3000)
    await fill(page, 'Raise by (m)', String(below))
    await expect.poll(() => colorCount(page, GROUND_BROWN)).toBeLessThan(400)
    await tap(page, 'Close')
  }
})

test('a folder of nested tile sets, a raster, and a story and tour set in 3D reach another device in a package @long', async ({
  device,
  newDevice
}, testInfo) => {
  test.skip(!hasSamples, 'The sample files are not there')
  let { page } = device
  const folder = testInfo.outputPath('quarry')
  writeNestedTileSet(folder)
  await createProject(page)
  await addData(page, `${SAMPLES}/geotiff/landsat-six-bands/L7_ETMs.tif`)
  await expectRaster(page)
  await tap(page, 'Add Data')
  await pickFiles(page, /^Choose a folder/, folder)
  await expect(page.getByText('Added quarry')).toBeVisible()
  await tap(page, '3D view')
  await expectDrawn(page, 'points', 1200)
  await expect.poll(() => colorCount(page, CYAN)).toBeGreaterThan(500)

  await openMenu(page, 'Story')
  await tap(page, 'Add slide')
  await fill(page, 'Title', 'The pit')
  await tap(page, 'Save')
  await expect(button(page, 'Play')).toBeVisible()
  await tap(page, 'Close')
  await openMenu(page, 'Tour')
  await tap(page, 'Record')
  await expect(page.getByText(/^Recording/)).toBeVisible()
  await touchDrag(page, [200, 300], [190, 280])
  await mapDrawn(page)
  await tap(page, 'Stop')
  await expect(button(page, 'More for Tour 1')).toBeVisible()
  await tap(page, 'Close')

  await openMenu(page, 'Share Project')
  const download = page.waitForEvent('download')
  await tap(page, 'Share Package')
  const file = testInfo.outputPath('quarry.gismap')
  await (await download).saveAs(file)
  await page.close()

  page = (await newDevice()).page
  await pickFiles(page, 'Open File', file)
  await tap(page, 'Open Project')
  await openLayer(page, 'L7_ETMs', 'Zoom To')
  await tap(page, 'Close')
  await expectRaster(page, { x: 95, y: 200, width: 200, height: 140 })

  await openMenu(page, 'Story')
  await tap(page, 'Play')
  await expect(page.getByText('Slide 1 of 1')).toBeVisible()
  await expect.poll(() => colorCount(page, CYAN)).toBeGreaterThan(500)
  await tap(page, 'Finish')
  await expect.poll(() => colorCount(page, CYAN)).toBeLessThan(20)
  await tap(page, 'Close')

  await tap(page, '2D view')
  await openMenu(page, 'Tour')
  await tap(page, /^Tour 1/)
  await expect(page.getByRole('progressbar', { name: 'Tour 1' })).toBeVisible()
  await expect(button(page, '2D view')).toBeVisible()
  await expect(button(page, 'Record')).toBeVisible()
})
