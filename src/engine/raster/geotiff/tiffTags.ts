import { rgb } from 'd3-color'

import { ARRAY_TYPES } from '/engine/raster/dataTypes'
import type { Description } from '/engine/raster/types'
import { isGeographic } from '/geo/crs/transform'
import { scalingOf } from '/geo/raster/Raster'

import { ALPHA_SAMPLE, PHOTOMETRIC } from './describeTiff'
import { USER_DEFINED, WKT_CITATION } from './geoKeys'
import type { Tag } from './tiffDirectory'

const GEO_TEXT_TAG = 34737

const placeTags = ({ transform, crs }: Description): Tag[] => {
  const [x, a, b, y, c, d] = transform
  const code = Number(/^EPSG:(\d+)$/.exec(crs.code ?? '')?.[1])
  const citation = `${WKT_CITATION}${crs.wkt.replace(/[^ -{]/g, '_')}|`
  const isInDegrees = isGeographic(crs)
  const hasCode = code < USER_DEFINED
  const keys = [
    [1024, 0, 1, hasCode ? (isInDegrees ? 2 : 1) : USER_DEFINED],
    [1025, 0, 1, 1],
    hasCode
      ? [isInDegrees ? 2048 : 3072, 0, 1, code]
      : [3073, GEO_TEXT_TAG, citation.length, 0]
  ]
  const position: Tag[] =
    b === 0 && c === 0 && d < 0
      ? [
          [33550, Float64Array.of(a, -d, 0)],
          [33922, Float64Array.of(0, 0, 0, x, y, 0)]
        ]
      : [
          [
            34264,
            Float64Array.of(a, b, 0, x, c, d, 0, y, 0, 0, 0, 0, 0, 0, 0, 1)
          ]
        ]
  return [
    ...position,
    [34735, Uint16Array.of(1, 1, 0, keys.length, ...keys.flat())],
    ...(hasCode ? [] : [[GEO_TEXT_TAG, citation] satisfies Tag])
  ]
}

const colorMap = (
  palette: Record<string, string>,
  count: number
): Uint16Array => {
  const levels = new Uint16Array(3 * count)
  for (const [value, color] of Object.entries(palette)) {
    const { r, g, b } = rgb(color)
    for (const [channel, level] of [r, g, b].entries())
      levels[channel * count + Number(value)] = 257 * level
  }
  return levels
}

const bandNotes = (raster: Description): string => {
  const items = Array.from({ length: raster.bandCount }, (_, band) => {
    const { scale, offset, unit } = scalingOf(raster, band)
    const isScaled = scale !== 1 || offset !== 0
    return Object.entries({
      description: raster.bandNames[band] ?? '',
      unittype: unit,
      ...(isScaled && { scale: String(scale), offset: String(offset) })
    })
      .filter(([, text]) => text)
      .map(
        ([role, text]) =>
          `<Item name="${role.toUpperCase()}" sample="${band}" role="${role}">${text.replace(/[<>&]/g, ' ')}</Item>`
      )
  })
  return `<GDALMetadata>${items.flat().join('')}</GDALMetadata>`
}

/** The tags that say what a raster is, as against where its tiles lie. */
export const tiffTags = (raster: Description): Tag[] => {
  const { bandCount, palette, colorBands, alphaBand, nodata } = raster
  const { Values, tiffFormat } = ARRAY_TYPES[raster.dataType]
  const bits = 8 * Values.BYTES_PER_ELEMENT
  const forBands = (value: number): Uint16Array =>
    new Uint16Array(bandCount).fill(value)
  const extras = forBands(0)
    .map((_, band) => (band === alphaBand ? ALPHA_SAMPLE : 0))
    .slice(colorBands ? 3 : 1)
  const { rgb: colored, palette: indexed, gray } = PHOTOMETRIC
  const tags: (Tag | false)[] = [
    [256, Uint32Array.of(raster.width)],
    [257, Uint32Array.of(raster.height)],
    [258, forBands(bits)],
    [262, Uint16Array.of(palette ? indexed : colorBands ? colored : gray)],
    [277, Uint16Array.of(bandCount)],
    palette !== null && [320, colorMap(palette, 2 ** bits)],
    extras.length > 0 && [338, extras],
    [339, forBands(tiffFormat)],
    ...placeTags(raster),
    [42112, bandNotes(raster)],
    (nodata !== null || tiffFormat === 3) && [42113, String(nodata ?? 'nan')]
  ]
  return tags.filter(tag => tag !== false)
}
