import { readdirSync } from 'node:fs'

import type { Page } from '@playwright/test'

import { hasSamples, SAMPLES } from '../offline/support'
import {
  colorsWestToEast,
  gradient,
  legendClasses,
  OPEN_MAP,
  radio,
  square
} from '../styling/support'
import {
  addData,
  createProject,
  expect,
  geojsonFile,
  openLayer,
  review,
  tap,
  test
} from '../support'
import { addSlide, mapPixels, openExported, openHtmlExport } from './support'

const expectColor = (page: Page, color: string) =>
  expect
    .poll(async () => (await mapPixels(page, [color], 12))[0].length, {
      message: color
    })
    .toBeGreaterThan(200)

test('an exported file draws a large classified layer, far out and close up, with its legend @long', async ({
  device
}, testInfo) => {
  const { page } = device
  await createProject(page)
  await addData(page, geojsonFile('plots', gradient(84, 84, square)))
  await openLayer(page, 'plots', 'Style')
  await radio(page, 'Graduated').tap()
  await radio(page, 'Equal interval').tap()
  await tap(page, 'Decrease Classes')
  await tap(page, 'Close')
  await expect.poll(async () => (await legendClasses(page)).length).toBe(4)
  const colors = (await legendClasses(page)).map(({ color }) => color)

  await openHtmlExport(page)
  const { viewer, requests } = await openExported(device, testInfo)
  await expect
    .poll(() => colorsWestToEast(viewer, colors, OPEN_MAP, 20))
    .toEqual(colors)
  await viewer.getByText('Layers').tap()
  await expect(viewer.getByRole('listitem')).toHaveText([
    '0 – 25',
    '25 – 50',
    '50 – 75',
    '75 – 100'
  ])
  await review(viewer, 'page-legend')

  for (let step = 0; step < 4; step++) await tap(viewer, 'Zoom in')
  await expect(async () => {
    const [pixels] = await mapPixels(viewer, [colors[2]])
    await viewer.touchscreen.tap(
      ...(pixels[pixels.length >> 1] as [number, number])
    )
    await expect(viewer.getByRole('definition')).toHaveText(
      [/^5\d\.\d+$/, 'Plain'],
      { timeout: 2000 }
    )
  }).toPass()
  await tap(viewer, 'Close')
  await viewer.getByRole('checkbox', { name: 'plots' }).uncheck()
  await expect
    .poll(async () => (await mapPixels(viewer, colors.slice(1))).flat().length)
    .toBe(0)
  expect(requests).toEqual([])
})

test('an exported file draws the tile archives and rasters of the device @long', async ({
  device
}, testInfo) => {
  test.skip(!hasSamples, 'The sample files are absent')
  const { page } = device
  const samples = [
    ['mbtiles/world-cities-vector', '#d1495b'],
    ['mbtiles/geography-class-jpeg', '#e0f0ff'],
    ['pmtiles/florence-vector', '#cfe3c0'],
    ['geotiff/land-cover-palette', '#1c6330']
  ]
  await createProject(page)
  for (const [id, color] of samples) {
    const name = readdirSync(`${SAMPLES}/${id}`).find(own =>
      /(tiles|tif)$/.test(own)
    )
    await addData(page, `${SAMPLES}/${id}/${name}`)
    await expectColor(page, color)
    await addSlide(page, id, '')
  }

  await openHtmlExport(page)
  const { viewer, requests } = await openExported(device, testInfo)
  for (const [index, [id, color]] of samples.entries()) {
    await tap(viewer, index === 0 ? 'Play story' : 'Next')
    await expectColor(viewer, color)
    await review(viewer, `page-${id.replace('/', '-')}`)
  }
  expect(requests).toEqual([])
})
