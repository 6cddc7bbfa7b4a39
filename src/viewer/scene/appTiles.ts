import { addProtocol } from 'maplibre-gl'

import type { MapData } from '/libs/map/types'

import { askApp, fromBase64 } from './app'

const PROTOCOL = 'from-app'

const onBackground = async (
  bytes: ArrayBuffer,
  color: string
): Promise<ImageBitmap> => {
  const picture = await createImageBitmap(new Blob([bytes]), {
    colorSpaceConversion: 'none'
  })
  const canvas = new OffscreenCanvas(picture.width, picture.height)
  const context = canvas.getContext('2d', { willReadFrequently: true })
  if (!context) return picture
  context.fillStyle = color
  context.fillRect(0, 0, picture.width, picture.height)
  context.drawImage(picture, 0, 0)
  return canvas.transferToImageBitmap()
}

addProtocol(PROTOCOL, async ({ url }) => {
  const [template = '', z, x, y, background] = url.split('/').slice(2)
  const tile = { z: Number(z), x: Number(x), y: Number(y) }
  const bytes = fromBase64(
    await askApp('readTile', decodeURIComponent(template), tile)
  )
  if (!bytes) throw Object.assign(new Error('No such tile'), { status: 404 })
  return {
    data: background ? await onBackground(bytes, `#${background}`) : bytes
  }
})

/**
 * Tiles come through the app, which has their headers and their cache.
 * `background`, as `rrggbb`, takes the place of their clear pixels.
 */
export const throughApp = (data: MapData, background = ''): MapData =>
  data.type === 'tiles'
    ? {
        ...data,
        template: `${PROTOCOL}://${encodeURIComponent(data.template)}/{z}/{x}/{y}/${background}`,
        scheme: 'xyz'
      }
    : data
