import type { Page } from '@playwright/test'

export const SKY = '#2060e0'
export const GRASS = '#20a040'

/** An APP1 segment whose only tag is the orientation. */
const exif = (orientation: number) =>
  Buffer.from(
    `ffe10022457869660000 4d4d002a00000008 0001 01120003000000010${orientation
      .toString()
      .padStart(3, '0')}0000 00000000`.replaceAll(' ', ''),
    'hex'
  )

/** A JPEG of sky over grass, stored sideways as a camera does when its orientation is 6 or 8. */
export const landscapePhoto = async (
  page: Page,
  { orientation = 1, width = 400, height = 300 } = {}
) => {
  const sky = {
    1: [0, 0, width, height / 2],
    6: [0, 0, width / 2, height],
    8: [width / 2, 0, width / 2, height]
  }[orientation] as [number, number, number, number]
  const base64 = await page.evaluate(
    ({ width, height, sky, colors }) => {
      const canvas = Object.assign(document.createElement('canvas'), {
        width,
        height
      })
      const pen = canvas.getContext('2d', { willReadFrequently: true })!
      pen.fillStyle = colors[1]
      pen.fillRect(0, 0, width, height)
      pen.fillStyle = colors[0]
      pen.fillRect(...sky)
      return canvas.toDataURL('image/jpeg', 0.95).split(',')[1]
    },
    { width, height, sky, colors: [SKY, GRASS] }
  )
  const jpeg = Buffer.from(base64, 'base64')
  return {
    name: 'IMG_0001.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.concat([
      jpeg.subarray(0, 2),
      exif(orientation),
      jpeg.subarray(2)
    ])
  }
}
