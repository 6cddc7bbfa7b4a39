import { createRequire } from 'node:module'

import type { Page } from '@playwright/test'

import type * as Solids from '../../src/tests/solids'
import { expect, mapDrawn, pixelsOf } from '../support'

// Jest shares that module, so it loads as CommonJS.
export const {
  groundPoints,
  hasSamples,
  lasFile,
  SAMPLES,
  solidSamples,
  squareModel,
  startSolidServer
}: typeof Solids = createRequire(import.meta.url)('../../src/tests/solids')

/** A part of a phone's map that no control covers. */
export const MIDDLE = { x: 20, y: 200, width: 290, height: 380 }
export const GROUND_BROWN = '#a8703a'

export const asFile = (name: string, buffer: Buffer) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer
})

export const expectDrawn = async (
  page: Page,
  kind: 'points' | 'triangles',
  count: number
) => {
  await expect(page.frameLocator('iframe').locator('body')).toHaveAttribute(
    `data-${kind}`,
    String(count)
  )
  await mapDrawn(page)
}

export const colorCount = async (page: Page, color: string) =>
  (await pixelsOf(page, [color], MIDDLE))[0].length
