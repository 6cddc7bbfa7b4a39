import type { GeoTIFFImage } from 'geotiff'

import { ARRAY_TYPES, storedNodata } from '/engine/raster/dataTypes'
import type { Description } from '/engine/raster/types'
import { UserError } from '/errors/UserError'
import { DATA_TYPES, type DataType, type Raster } from '/geo/raster/Raster'

import { crsOfGeoKeys } from './geoKeys'

export const PHOTOMETRIC = { gray: 1, rgb: 2, palette: 3, yCbCr: 6 }
export const ALPHA_SAMPLE = 2
const PIXEL_IS_POINT = 2
const NAMED_BANDS = 256

type Numbers = ArrayLike<number> | undefined

export const dataTypeOf = (image: GeoTIFFImage): DataType => {
  const bits = image.getBitsPerSample()
  const format = image.getSampleFormat()
  // The library widens odd sizes of unsigned numbers.
  const found = DATA_TYPES.find(type => {
    const { Values, tiffFormat } = ARRAY_TYPES[type]
    const room = 8 * Values.BYTES_PER_ELEMENT
    return (
      tiffFormat === format &&
      (room === bits || (format === 1 && room > bits && bits % 8 > 0))
    )
  })
  if (!found) throw new UserError('rasters.error.dataType', { type: bits })
  return found
}

const transformOf = async (
  image: GeoTIFFImage
): Promise<Raster['transform']> => {
  const tags = image.fileDirectory
  const matrix = (await tags.loadValue('ModelTransformation')) as Numbers
  const tie = (await tags.loadValue('ModelTiepoint')) as Numbers
  const size = (await tags.loadValue('ModelPixelScale')) as Numbers
  const [x, a, b, y, c, d] = (
    tie && size
      ? [
          ...[tie[3]! - tie[0]! * size[0]!, size[0], 0],
          ...[tie[4]! + tie[1]! * size[1]!, 0, -size[1]!]
        ]
      : [3, 0, 1, 7, 4, 5].map(index => matrix?.[index])
  ) as Raster['transform']
  if (!(Math.abs(a * d - b * c) > 0) || !Number.isFinite(x + y))
    throw new UserError('rasters.error.notPlaced')
  return image.getGeoKeys()?.GTRasterTypeGeoKey === PIXEL_IS_POINT
    ? [x - (a + b) / 2, a, b, y - (c + d) / 2, c, d]
    : [x, a, b, y, c, d]
}

const paletteOf = (colorMap: Numbers): Raster['palette'] => {
  if (!colorMap) return null
  const count = colorMap.length / 3
  const palette: Record<number, string> = {}
  for (let value = 0; value < count; value++) {
    const hex = [0, 1, 2]
      .map(channel => colorMap[channel * count + value]! >> 8)
      .map(level => level.toString(16).padStart(2, '0'))
      .join('')
    if (hex !== '000000') palette[value] = `#${hex}`
  }
  return palette
}

export const describeTiff = async (
  image: GeoTIFFImage,
  hasMask: boolean
): Promise<Description> => {
  const tags = image.fileDirectory
  const bandCount = image.getSamplesPerPixel()
  const dataType = dataTypeOf(image)
  const notes: (Record<string, unknown> | null)[] = []
  // In turn, as the library denies having a tag while it is loading it.
  for (let band = 0; band < Math.min(bandCount, NAMED_BANDS); band++)
    notes.push(await image.getGDALMetadata(band))
  const textOf = (value: unknown): string =>
    typeof value === 'string' ? value.slice(0, 80) : ''
  const photometric = tags.getValue('PhotometricInterpretation') as number
  const extras = Array.from(
    ((await tags.loadValue('ExtraSamples')) as Numbers) ?? []
  )
  const alpha = extras.findIndex(kind => kind === 1 || kind === ALPHA_SAMPLE)
  const isColored =
    bandCount >= 3 && [PHOTOMETRIC.rgb, PHOTOMETRIC.yCbCr].includes(photometric)

  return {
    width: image.getWidth(),
    height: image.getHeight(),
    transform: await transformOf(image),
    crs: await crsOfGeoKeys(image.getGeoKeys()),
    bandCount,
    bandNames: notes.map(note => textOf(note?.DESCRIPTION)),
    dataType,
    nodata: storedNodata(image.getGDALNoData(), dataType),
    scaling: notes.map(note => ({
      scale: Number(note?.SCALE) || 1,
      offset: Number(note?.OFFSET) || 0,
      unit: textOf(note?.UNITTYPE)
    })),
    colorBands: isColored ? [0, 1, 2] : null,
    alphaBand:
      alpha >= 0
        ? bandCount - extras.length + alpha
        : hasMask
          ? bandCount
          : null,
    palette:
      photometric === PHOTOMETRIC.palette
        ? paletteOf((await tags.loadValue('ColorMap')) as Numbers)
        : null
  }
}
