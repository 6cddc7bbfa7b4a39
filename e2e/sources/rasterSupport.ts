import { createRequire } from 'node:module'

import type { Page } from '@playwright/test'
import { PNG } from 'pngjs'

import type * as Served from '../../src/tests/fileServer'
import { expect, mapDrawn } from '../support'

// Jest shares that module, so it loads as CommonJS.
export const { FileServer }: typeof Served = createRequire(import.meta.url)(
  '../../src/tests/fileServer'
)

/** The middle of a phone's map, where a layer lands when it is added. */
const CENTRE = { x: 95, y: 330, width: 200, height: 140 }

/** The mean red, green and blue there, and how many colours make it up. */
export const centreLook = async (page: Page, clip = CENTRE) => {
  await mapDrawn(page)
  const { data } = PNG.sync.read(await page.screenshot({ clip }))
  const colors = new Set<number>()
  const mean = [0, 0, 0]
  for (let at = 0; at < data.length; at += 4) {
    colors.add(data.readUInt32BE(at))
    for (const channel of [0, 1, 2])
      mean[channel] += (4 * data[at + channel]) / data.length
  }
  return { mean, colorCount: colors.size }
}

/** The basemap is pale and flat, and every raster of these tests is darker and varied. */
export const expectRaster = (page: Page, clip?: typeof CENTRE) =>
  expect
    .poll(async () => {
      const { mean, colorCount } = await centreLook(page, clip)
      return Math.min(...mean) < 170 && colorCount > 30
    })
    .toBe(true)

/** Taps the map, and gives the sheet of the pixel's values. */
export const tapPixel = async (page: Page, x = 195, y = 400) => {
  await page.touchscreen.tap(x, y)
  const sheet = page.getByRole('region', { name: 'Pixel values' })
  await expect(sheet.getByText('Column and row').first()).toBeVisible()
  return sheet
}
