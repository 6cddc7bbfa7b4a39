import { execFileSync } from 'node:child_process'
import path from 'node:path'

import { hasSamples, SAMPLES } from '../offline/support'
import { centreLook, expectRaster } from '../sources/rasterSupport'
import {
  addData,
  choose,
  createProject,
  expect,
  openLayer,
  openMenu,
  review,
  tap,
  test
} from '../support'

test.skip(!hasSamples, 'needs the sample files')

test('NDVI of a raster’s red and near-infrared bands lies from −1 to 1 @long', async ({
  device: { page }
}, testInfo) => {
  await createProject(page)
  await addData(
    page,
    path.join(SAMPLES, 'geotiff/landsat-six-bands/L7_ETMs.tif')
  )
  await expectRaster(page)
  await openMenu(page, 'Tools')
  await page.getByText('NDVI', { exact: true }).tap()
  await choose(page, 'Red band', 'Band 3')
  await choose(page, 'Near-infrared band', 'Band 4')
  await review(page, 'ndvi-form')
  await tap(page, 'Run')
  await expect(page.getByText('Added “L7_ETMs – NDVI”')).toBeVisible()
  await tap(page, 'Show on map')
  await expect(page.getByRole('region', { name: 'Legend' })).toContainText(
    'NDVI-11'
  )
  // Its ramp runs from red through yellow to green, with little blue.
  await expect
    .poll(async () => {
      const [red, green, blue] = (await centreLook(page)).mean
      return Math.min(red, green) - blue
    })
    .toBeGreaterThan(40)
  await review(page, 'ndvi')

  const download = page.waitForEvent('download')
  await openLayer(page, 'L7_ETMs – NDVI', 'Export')
  const file = testInfo.outputPath('ndvi.tif')
  await (await download).saveAs(file)
  const { bands } = JSON.parse(
    execFileSync('gdalinfo', ['-json', '-stats', file]).toString()
  )
  expect(bands).toMatchObject([
    { minimum: -0.753, maximum: 0.587, mean: -0.064 }
  ])
})
