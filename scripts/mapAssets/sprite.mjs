import { writeFileSync } from 'node:fs'
import path from 'node:path'

import { chromium } from '@playwright/test'
import { PNG } from 'pngjs'

import markers from '../../src/constants/markers.ts'
import { ensureBrowser, launchOptions } from '../system/browser.mjs'

const { MARKER_IMAGE_SIZE, MARKER_PATHS } = markers

const PIXEL_RATIO = 2
/** Room for an outline, in points. */
const MARGIN = 6
const CELL = (MARKER_IMAGE_SIZE + 2 * MARGIN) * PIXEL_RATIO
const GRID = 128 * PIXEL_RATIO
// MapLibre reads the edge at 3/4 of full alpha, falling by 1/8 with each point outwards.
const EDGE = 0.75
const SPREAD = 8

/** Runs in the page: each pixel's distance from the outline, negative inside. */
const signedDistances = ({ outline, cell, ratio, margin }) => {
  const shape = document.createElementNS('http://www.w3.org/2000/svg', 'path')
  shape.setAttribute('d', outline)
  const samples = Array.from({ length: 2000 }, (_, index) => {
    const { x, y } = shape.getPointAtLength(
      (shape.getTotalLength() * index) / 2000
    )
    return [x, y]
  })
  const canvas = document.createElement('canvas').getContext('2d')
  const filled = new Path2D(outline)
  return Array.from({ length: cell * cell }, (_, index) => {
    const x = ((index % cell) + 0.5) / ratio - margin
    const y = (Math.floor(index / cell) + 0.5) / ratio - margin
    const distance = Math.min(
      ...samples.map(point => Math.hypot(point[0] - x, point[1] - y))
    )
    return canvas.isPointInPath(filled, x, y) ? -distance : distance
  })
}

const paint = (sheet, { x, y, width, height }, colorAt) => {
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      sheet.data.set(
        colorAt(column, row),
        4 * ((y + row) * sheet.width + x + column)
      )
    }
  }
}

export const buildSprite = async folder => {
  ensureBrowser()
  const browser = await chromium.launch(launchOptions())
  const page = await browser.newPage()
  const outlines = Object.entries(MARKER_PATHS)
  const sheet = new PNG({ width: outlines.length * CELL, height: CELL + GRID })
  const index = {
    grid: { x: 0, y: CELL, width: GRID, height: GRID, pixelRatio: PIXEL_RATIO }
  }
  paint(sheet, index.grid, (x, y) => [
    128,
    132,
    140,
    x < PIXEL_RATIO || y < PIXEL_RATIO ? 26 : 0
  ])

  for (const [position, [name, outline]] of outlines.entries()) {
    const image = {
      x: position * CELL,
      y: 0,
      width: CELL,
      height: CELL,
      pixelRatio: PIXEL_RATIO,
      sdf: true
    }
    const distances = await page.evaluate(signedDistances, {
      outline,
      cell: CELL,
      ratio: PIXEL_RATIO,
      margin: MARGIN
    })
    paint(sheet, image, (x, y) => {
      const alpha = Math.min(
        1,
        Math.max(0, EDGE - distances[y * CELL + x] / SPREAD)
      )
      return [0, 0, 0, Math.round(255 * alpha)]
    })
    index[`marker-${name}`] = image
  }
  await browser.close()

  // The maps ask for one name or the other, by the screen's density.
  for (const name of ['sprite', 'sprite@2x']) {
    writeFileSync(path.join(folder, `${name}.png`), PNG.sync.write(sheet))
    writeFileSync(
      path.join(folder, `${name}.json`),
      JSON.stringify(index, null, 2) + '\n'
    )
  }
}
