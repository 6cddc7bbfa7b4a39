import { convertIndexedToRgb, decode, hasPngSignature } from 'fast-png'
import { getDecoder } from 'geotiff'
import jpeg from 'jpeg-js'

const WEBP_IN_TIFF = 50001

const pngToRgba = (bytes: Uint8Array): Uint8Array => {
  const png = decode(bytes)
  const count = png.width * png.height
  const values = png.palette ? convertIndexedToRgb(png) : png.data
  const channels = values.length / count
  const shift = png.depth === 16 ? 8 : 0
  const clear = png.palette ? undefined : png.transparency
  const rgba = new Uint8Array(4 * count)
  for (let pixel = 0; pixel < count; pixel++) {
    const from = pixel * channels
    let isClear = clear !== undefined
    for (let channel = 0; channel < 3; channel++) {
      const within = channels > 2 ? channel : 0
      rgba[4 * pixel + channel] = values[from + within]! >> shift
      isClear &&= values[from + within] === clear![within]
    }
    rgba[4 * pixel + 3] =
      channels % 2 === 0
        ? values[from + channels - 1]! >> shift
        : 255 * Number(!isClear)
  }
  return rgba
}

/** Red, green, blue and alpha for each pixel of a PNG, JPEG or WebP. */
export const decodeTile = async (bytes: Uint8Array): Promise<Uint8Array> => {
  if (hasPngSignature(bytes)) return pngToRgba(bytes)
  if (bytes[0] === 0xff) return jpeg.decode(bytes, { useTArray: true }).data
  const webp = await getDecoder(WEBP_IN_TIFF, {
    predictor: 1
  } as Parameters<typeof getDecoder>[1])
  return new Uint8Array(await webp.decode(bytes.slice().buffer))
}
