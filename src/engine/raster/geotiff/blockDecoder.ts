import { type GeoTIFFImage, getDecoder } from 'geotiff'

import { UserError } from '/errors/UserError'

import { PHOTOMETRIC } from './describeTiff'

export interface BlockDecoder {
  decode: (bytes: ArrayBufferLike) => Promise<ArrayBufferLike>
}

const JPEG = 7
const FLOAT_PREDICTOR = 3

const swapBytes = (buffer: ArrayBufferLike, size: number): void => {
  const bytes = new Uint8Array(buffer)
  for (let at = 0; at < bytes.length; at += size) {
    for (let low = at, high = at + size - 1; low < high; low++, high--) {
      const byte = bytes[low]!
      bytes[low] = bytes[high]!
      bytes[high] = byte
    }
  }
}

const yCbCrToRgb = (buffer: ArrayBufferLike): void => {
  const pixels = new Uint8ClampedArray(buffer)
  for (let at = 0; at < pixels.length; at += 3) {
    const y = pixels[at]!
    const blue = pixels[at + 1]! - 128
    const red = pixels[at + 2]! - 128
    pixels[at] = y + 1.402 * red
    pixels[at + 1] = y - 0.34414 * blue - 0.71414 * red
    pixels[at + 2] = y + 1.772 * blue
  }
}

/** Gives little-endian values, and RGB for YCbCr. The library would undo a predictor before it swaps bytes. */
export const blockDecoder = async (
  image: GeoTIFFImage
): Promise<BlockDecoder> => {
  const tags = image.fileDirectory
  const compression = (tags.getValue('Compression') as number | undefined) ?? 1
  const predictor = Number(await tags.loadValue('Predictor')) || 1
  const parameters = {
    tileWidth: image.getTileWidth(),
    tileHeight: image.getTileHeight(),
    planarConfiguration: image.planarConfiguration,
    bitsPerSample: (await tags.loadValue('BitsPerSample')) as number[],
    samplesPerPixel: image.getSamplesPerPixel(),
    JPEGTables: await tags.loadValue('JPEGTables'),
    LercParameters: (await tags.loadValue('LercParameters')) as unknown,
    predictor: 1
  }
  const unpacker = await getDecoder(compression, parameters).catch(() => {
    throw new UserError('rasters.error.compression', { method: compression })
  })
  const unpredictor = await getDecoder(1, { ...parameters, predictor })
  const valueBytes = image.getBitsPerSample() / 8
  const mustSwap =
    !image.littleEndian &&
    predictor !== FLOAT_PREDICTOR &&
    [2, 4, 8].includes(valueBytes)
  const isYCbCr =
    compression === JPEG &&
    tags.getValue('PhotometricInterpretation') === PHOTOMETRIC.yCbCr

  return {
    decode: async bytes => {
      const unpacked = await unpacker.decode(bytes)
      if (mustSwap) swapBytes(unpacked, valueBytes)
      if (isYCbCr) yCbCrToRgb(unpacked)
      return unpredictor.decode(unpacked)
    }
  }
}
