import fs from 'node:fs'
import { createRequire } from 'node:module'
import path from 'node:path'

import type { Page } from '@playwright/test'

import { button, expect, openLayer, pickFiles, tap } from '../support'

export const SAMPLES = path.resolve(
  import.meta.dirname,
  '../../../shared/samples'
)

export interface Sample {
  id: string
  kind: string
  files: string[]
  layers: { name: string; count: number; bboxNative?: number[] }[]
}

const list = path.join(SAMPLES, 'expected.json')
export const vectorSamples = (
  fs.existsSync(list)
    ? (JSON.parse(fs.readFileSync(list, 'utf8')) as Sample[])
    : []
).filter(({ kind }) => kind === 'vector')

// The sources are CommonJS to the test runner.
const { pointRecord, shapefileOf } = createRequire(import.meta.url)(
  '../../src/tests/shapefiles'
)

/** `a.shp`, `a.shx` and `a.dbf`, with no `.prj`. */
export const pointShapefile = (
  x: number,
  y: number
): Record<string, Uint8Array> => shapefileOf([pointRecord(1, x, y)])

export const fileOf = (name: string, content: string | Uint8Array) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content)
})

export const addFiles = async (
  page: Page,
  files: Parameters<typeof pickFiles>[2]
) => {
  await tap(page, 'Add Data')
  await pickFiles(page, 'Choose files', files)
}

export const choose = async (
  page: Page,
  field: string,
  option: string | RegExp
) => {
  await tap(page, new RegExp(`^${field}: `))
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: option })
    .first()
    .tap()
}

export const chooseCrs = async (page: Page, code: string) => {
  await page.getByRole('textbox', { name: 'Name or EPSG code' }).fill(code)
  await page
    .getByRole('radio', { name: `EPSG:${code}` })
    .first()
    .tap()
}

/** Checks the west and south of a layer's extent, to about five metres. */
export const expectCorner = async (
  page: Page,
  layer: string,
  [west, south]: number[]
) => {
  await openLayer(page, layer)
  const text = await button(page, /^Extent/).innerText()
  expect(
    text
      .match(/-?\d+(\.\d+)?/g)!
      .slice(0, 2)
      .map(Number)
  ).toEqual([expect.closeTo(west, 4), expect.closeTo(south, 4)])
}
