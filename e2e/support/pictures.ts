import type { Page } from '@playwright/test'
import { PNG } from 'pngjs'

import { DESKTOP, PHONE } from './Device'

interface Clip {
  x: number
  y: number
  width: number
  height: number
}

/** The pixels of a PNG that have a colour, as `[x, y]` on the screen that it was clipped from. */
export const pixelsIn = (
  png: Buffer,
  colors: string[],
  clip?: Clip,
  tolerance = 6
) => {
  const { data, width } = PNG.sync.read(png)
  return colors.map(color => {
    const wanted = Buffer.from(color.slice(1), 'hex')
    const found: number[][] = []
    for (let at = 0; at < data.length; at += 4) {
      if (
        wanted.every(
          (level, channel) => Math.abs(data[at + channel] - level) <= tolerance
        )
      ) {
        found.push([
          ((at / 4) % width) + (clip?.x ?? 0),
          Math.floor(at / 4 / width) + (clip?.y ?? 0)
        ])
      }
    }
    return found
  })
}

/** The screen's pixels that have a colour, as `[x, y]`. */
export const pixelsOf = async (
  page: Page,
  colors: string[],
  clip?: Clip,
  tolerance?: number
) => pixelsIn(await page.screenshot({ clip }), colors, clip, tolerance)

/** With SCREENSHOTS set to a folder, saves the view at both sizes in both schemes, for review. */
export const review = async (page: Page, name: string) => {
  const folder = process.env.SCREENSHOTS
  if (!folder) return
  const size = page.viewportSize()!
  for (const [sizeName, viewport] of Object.entries({
    phone: PHONE,
    desktop: DESKTOP
  })) {
    await page.setViewportSize(viewport)
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme })
      await page.waitForTimeout(700)
      await page.screenshot({
        path: `${folder}/${name}-${sizeName}-${colorScheme}.png`
      })
    }
  }
  await page.setViewportSize(size)
  await page.waitForTimeout(700)
}
