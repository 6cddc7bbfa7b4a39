import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import path from 'node:path'

import type { Page } from '@playwright/test'
import { zipSync } from 'fflate'

import { fileOf } from '../files/support'
import {
  addUrl,
  allow,
  enterUrl,
  fill,
  hasSamples,
  SAMPLES,
  submitUrl
} from '../offline/support'
import {
  addData,
  answer,
  button,
  choose,
  createProject,
  DESKTOP,
  expect,
  openLayer,
  openProject,
  PHONE,
  pickFiles,
  review,
  tap,
  test
} from '../support'
import { centreLook, expectRaster, FileServer, tapPixel } from './rasterSupport'

const ZARR = 'zarr/sea-surface-temperature/analysed_sst.zarr'
const ABOVE_SHEET = { x: 120, y: 250, width: 150, height: 100 }
const sample = (name: string) => path.join(SAMPLES, name)

const removeLayer = async (page: Page, name: string) => {
  await openLayer(page, name, 'Remove')
  await answer(page, 'Remove')
  await expect(page.getByRole('region', { name: 'Layers' })).toBeVisible()
  await tap(page, 'Close')
}

test.skip(!hasSamples, 'needs the sample files')

test('every raster sample shows on the map, and answers a tap @long', async ({
  device: { page }
}) => {
  await createProject(page)
  for (const [file, answer] of Object.entries({
    'geotiff/land-cover-palette/lc.tif': /Band 1: Layer_1\s*\d\d\s/,
    'geotiff/dem-int16-cog/elevation-i16.tif': /Band 1\s*\d+\s/,
    'geotiff/dem-swiss-float/dem.tif': /Band 1\s*1[67]\d\d\.\d+/,
    'geotiff/aerial-jpeg-cog/cogeo.tif': /Band 3\s*\d+/,
    'geotiff/rgb-nodata/rgb-byte-tenth.tif': /Band 3\s*\d+/,
    'geotiff/landsat-six-bands/L7_ETMs.tif': /Band 6\s*\d+/,
    'geopackage/raster-tiles/small_world_and_byte.gpkg': /Band 4\s*255/
  })) {
    await test.step(file, async () => {
      await addData(page, sample(file))
      await expectRaster(page)
      await review(page, `raster-${path.parse(file).name}`)
      await expect(await tapPixel(page)).toContainText(answer, {
        useInnerText: true
      })
      await tap(page, 'Close')
    })
  }
  await test.step('a wider view is drawn once it is uncovered', async () => {
    await page.setViewportSize(DESKTOP)
    await expectRaster(page, { x: 940, y: 400, width: 200, height: 140 })
    await page.setViewportSize(PHONE)
  })
  await removeLayer(page, 'small_world_and_byte')
  await openLayer(page, 'utm', 'Zoom To')
  await expectRaster(page, ABOVE_SHEET)
  await review(page, 'raster-details')
})

test('a large GeoTIFF gets overviews, its copy outlives it, and a plain TIFF beside it is only a warning @long', async ({
  device: { page }
}, { outputDir }) => {
  fs.mkdirSync(outputDir, { recursive: true })
  const translate = (name: string, options: string) => {
    const file = path.join(outputDir, name)
    execFileSync('gdal_translate', [
      '-q',
      ...options.split(' '),
      sample('geotiff/dem-swiss-float/dem.tif'),
      file
    ])
    return file
  }
  const large = translate('large.tif', '-ot Int16 -outsize 4400 4400')
  await createProject(page)
  await tap(page, 'Add Data')
  await pickFiles(page, 'Choose files', [
    large,
    translate('scan.tif', '-co PROFILE=BASELINE')
  ])
  await expect(page.getByText(/^scan.tif: It does not say where/)).toBeVisible()
  await tap(page, 'Done')
  await expectRaster(page)
  await expect(await tapPixel(page)).toContainText(
    /Column and row2\d{3}, 2\d{3}/
  )
  await tap(page, 'Close')

  await openLayer(page, 'large', 'Duplicate')
  await tap(page, 'Close')
  await removeLayer(page, 'large')
  await page.reload()
  await openProject(page)
  await expectRaster(page)
  fs.rmSync(large)
})

test('a Zarr store opens from a zip and a folder, and its style changes live and lasts @long', async ({
  device
}) => {
  let { page } = device
  await createProject(page)
  const entries = (
    fs.readdirSync(sample(ZARR), { recursive: true }) as string[]
  )
    .filter(name => fs.statSync(path.join(sample(ZARR), name)).isFile())
    .map(name => [name, fs.readFileSync(path.join(sample(ZARR), name))])
  await addData(page, fileOf('sst.zip', zipSync(Object.fromEntries(entries))))
  await expectRaster(page)
  await removeLayer(page, 'analysed_sst')
  await tap(page, 'Add Data')
  await pickFiles(page, 'Choose a folder', sample(ZARR))
  await expectRaster(page)
  const legend = () => page.getByRole('region', { name: 'Legend' })
  await expect(legend()).toContainText(
    /analysed_sst · 2005-12-01 09:00 · kelvin289.15291.28/
  )
  await expect(await tapPixel(page)).toContainText(/\d{3}\.\d+ kelvin/)
  await review(page, 'raster-pixel')
  await tap(page, 'Close')

  await openLayer(page, 'analysed_sst', 'Style')
  await choose(page, 'Colour ramp', 'Greys')
  await choose(page, 'Stretch', 'Manual')
  await fill(page, 'Minimum', '400')
  await expect(page.getByText('Must be above the minimum')).toBeVisible()
  await review(page, 'raster-style')
  await fill(page, 'Maximum', '500')
  const brightest = async (clip?: typeof ABOVE_SHEET) =>
    Math.max(...(await centreLook(page, clip)).mean)
  await expect
    .poll(() => brightest({ ...ABOVE_SHEET, x: 220, width: 60 }))
    .toBeLessThan(20)
  await tap(page, 'Close')

  page = await device.restart()
  await openProject(page)
  await expect(legend()).toContainText('400500')
})

test('a COG and a Zarr variable are read from a server by ranges, and show from the cache without it @long', async ({
  device
}, { outputDir }) => {
  fs.mkdirSync(outputDir, { recursive: true })
  const cog = path.join(outputDir, 'large.tif')
  execFileSync('gdal_translate', [
    ...'-q -of COG -outsize 5000 5000 -b 1 -b 2 -b 3 -co COMPRESS=NONE -co BLOCKSIZE=256 -co RESAMPLING=NEAREST'.split(
      ' '
    ),
    sample('geotiff/aerial-jpeg-cog/cogeo.tif'),
    cog
  ])
  fs.symlinkSync(sample(ZARR), path.join(outputDir, 'sst.zarr'))
  const server = await new FileServer(outputDir).start()
  allow(device, server.url)
  let { page } = device
  await createProject(page)

  await enterUrl(page, `${server.url}/sst.zarr`)
  await tap(page, 'Add Layer')
  await expect(page.getByText(/does not list its variables/)).toBeVisible()
  await fill(page, 'Address', `${server.url}/sst.zarr/analysed_sst`)
  await submitUrl(page)
  await expectRaster(page)
  expect(
    server.served
      .filter(file => /\/0\.0\.0$/.test(file.path))
      .map(file => file.path)
  ).toEqual(['/sst.zarr/analysed_sst/0.0.0'])
  await removeLayer(page, 'analysed_sst')

  server.served = []
  server.key = 'open'
  await enterUrl(page, `${server.url}/large.tif`)
  await tap(page, 'Add Layer')
  await expect(page.getByText(/refused access \(403\)/)).toBeVisible()
  await tap(page, 'Close')
  await addUrl(page, `${server.url}/large.tif`, {
    'Header name': 'X-Key',
    'Header value': 'open'
  })
  await expectRaster(page)
  await expect(await tapPixel(page)).toContainText('Band 3')
  await tap(page, 'Close')
  expect(server.served.every(({ range }) => range)).toBe(true)
  expect(server.bytesServed).toBeLessThan(0.05 * fs.statSync(cog).size)

  await server.stop()
  page = await device.restart()
  await openProject(page)
  await expect(page.getByText('Offline', { exact: true })).toBeVisible()
  await expectRaster(page)
  // Closer than what was cached, the coarser picture stands in.
  await page.mouse.dblclick(195, 400)
  await page.mouse.dblclick(195, 400)
  await expectRaster(page, ABOVE_SHEET)
  await expect(button(page, 'Retry')).toBeHidden()
  fs.rmSync(cog)
})
