import type { Page } from '@playwright/test'

import { expect, pixelsOf } from '../support'

/** The map between the title and the legend, clear of every control. */
export const OPEN_MAP = { x: 0, y: 125, width: 390, height: 260 }

export const radio = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true })

export const legendClasses = async (page: Page) => {
  const rows = page
    .getByRole('region', { name: 'Legend' })
    .getByRole('checkbox')
  await expect(rows.first()).toBeVisible()
  return rows.evaluateAll(elements =>
    elements.map(row => {
      const symbol = row.querySelector('svg > *')!
      return {
        label: row.getAttribute('aria-label')!,
        color: symbol.getAttribute(
          symbol.getAttribute('d') === 'M2 14h24' ? 'stroke' : 'fill'
        )!
      }
    })
  )
}

const mean = (values: number[]) =>
  values.reduce((sum, value) => sum + value, 0) / values.length

/** The colours that the map shows, ordered from west to east by where their pixels lie. */
export const colorsWestToEast = async (
  page: Page,
  colors: string[],
  clip = OPEN_MAP,
  tolerance = 6
) => {
  const pixels = await pixelsOf(page, colors, clip, tolerance)
  return colors
    .map((color, index) => ({
      color,
      count: pixels[index].length,
      x: mean(pixels[index].map(([x]) => x))
    }))
    .filter(({ count }) => count >= 12)
    .sort((a, b) => a.x - b.x)
    .map(({ color }) => color)
}

/** Features on a grid whose `value` rises from 0 in the west to 100 in the east. */
export const gradient = (
  columns: number,
  rows: number,
  shape: (x: number, y: number, size: number) => object
) =>
  Array.from({ length: columns * rows }, (_, index) => {
    const column = index % columns
    const value = (100 * column) / (columns - 1)
    return {
      geometry: shape(
        10 + column / columns,
        1 + (Math.floor(index / columns) / rows) * 1.4,
        1 / columns
      ),
      properties: {
        value,
        zone: ['Coast', 'Plain', 'Ridge'][Math.floor((3 * column) / columns)]
      }
    }
  })

export const point = (x: number, y: number) => ({
  type: 'Point',
  coordinates: [x, y]
})

export const square = (x: number, y: number, size: number) => ({
  type: 'Polygon',
  coordinates: [
    [
      [x, y],
      [x + size, y],
      [x + size, y + size * 1.4],
      [x, y + size * 1.4],
      [x, y]
    ]
  ]
})
