import type { Recipe } from '/engine/raster/geotiff/writeGeoTiff'
import { windowPlaces } from '/engine/raster/readValues'
import { samplePlaces } from '/engine/raster/samplePlaces'
import type { Description, OpenRaster } from '/engine/raster/types'
import type { InputLayer } from '/engine/tools/InputLayer'
import { UserError } from '/errors/UserError'
import { transformFor } from '/geo/crs/transform'
import { partsOf } from '/geo/geometry/paths'
import { boundingBox } from '/geo/geometry/positions'
import {
  type Grid,
  type Pair,
  pixelAtPosition,
  pixelFinder,
  positionAt
} from '/geo/raster/placement'
import type { Box, Position } from '/geo/types'

import { maskRows, type PixelPolygon } from './polygonMask'

/** Of a cell. An edge of the mask that lies on the grid adds no row for a rounding error. */
const SLACK = 1e-6

/** Every band as it is stored. A mask becomes an alpha band. */
export const copyOf = ({ raster, levels }: OpenRaster): Recipe => {
  const hasMask = raster.alphaBand === raster.bandCount
  return {
    raster: { ...raster, bandCount: raster.bandCount + Number(hasMask) },
    tile: window => {
      const places = windowPlaces(window)
      return async band => {
        const [values] = await samplePlaces(levels[0]!, raster, places, [band])
        const isMask = hasMask && band === raster.alphaBand
        return isMask ? values!.map(value => (value > 0 ? 255 : 0)) : values!
      }
    }
  }
}

/** Cells outside the polygons need a mark. Where every value may be in use, a picture gets alpha and the rest a wider type. */
const withRoomForGaps = (raster: Description): Description => {
  const { nodata, alphaBand, dataType, bandCount } = raster
  if (nodata !== null || alphaBand !== null || dataType.startsWith('float'))
    return raster
  if (raster.palette || (raster.colorBands && dataType === 'uint8'))
    return { ...raster, alphaBand: bandCount, bandCount: bandCount + 1 }
  return { ...raster, dataType: /32/.test(dataType) ? 'float64' : 'float32' }
}

const readPolygons = (mask: InputLayer, grid: Grid): PixelPolygon[] => {
  const { crs } = mask.about
  const { toWgs84 } = transformFor(crs)
  const find = pixelFinder(grid)
  const isInSameCrs = crs.code !== null && crs.code === grid.crs.code
  const toPixel = (position: Position): Pair =>
    isInSameCrs && crs.code !== 'EPSG:4326'
      ? pixelAtPosition(grid, position as Pair)
      : find(...(toWgs84(position).slice(0, 2) as Pair))

  const polygons: PixelPolygon[] = []
  for (const { geometry } of mask.shapes({ fields: [] })) {
    for (const { kind, paths } of partsOf(geometry)) {
      if (kind !== 'polygon') continue
      const rings = paths.map(ring => ring.map(toPixel))
      const box = boundingBox({ type: 'Polygon', coordinates: rings })
      const isPlaced = rings.flat().every(([column]) => !Number.isNaN(column))
      if (box && isPlaced) polygons.push({ rings, box })
    }
  }
  return polygons
}

const windowAround = (polygons: PixelPolygon[], grid: Grid): Box => {
  const around: Box = [grid.width, grid.height, 0, 0]
  for (const { box } of polygons) {
    const [left, top, right, bottom] = box
    if (right <= 0 || bottom <= 0 || left >= grid.width || top >= grid.height)
      continue
    around[0] = Math.min(around[0], Math.max(0, Math.floor(left + SLACK)))
    around[1] = Math.min(around[1], Math.max(0, Math.floor(top + SLACK)))
    around[2] = Math.max(
      around[2],
      Math.min(grid.width, Math.ceil(right - SLACK))
    )
    around[3] = Math.max(
      around[3],
      Math.min(grid.height, Math.ceil(bottom - SLACK))
    )
  }
  if (around[0] >= around[2] || around[1] >= around[3])
    throw new UserError('rasters.error.maskOutside')
  return around
}

/** Crops to the polygons' box on the raster's own grid, and keeps the cells whose centres are inside. */
export const clip = (open: OpenRaster, mask: InputLayer): Recipe => {
  const whole = copyOf(open)
  const polygons = readPolygons(mask, open.raster)
  const [left, top, right, bottom] = windowAround(polygons, open.raster)
  const width = right - left
  const [x, y] = positionAt(open.raster, left, top)
  const [, a, b, , c, d] = open.raster.transform
  const opaque = open.raster.dataType === 'uint8' ? 255 : 65535
  let stripe: { top: number; inside: Uint8Array } | undefined

  return {
    raster: withRoomForGaps({
      ...whole.raster,
      width,
      height: bottom - top,
      transform: [x, a, b, y, c, d]
    }),
    tile: window => {
      const moved = {
        ...window,
        left: window.left + left,
        top: window.top + top
      }
      if (stripe?.top !== moved.top) {
        const inside = maskRows(
          polygons,
          [left, width],
          [moved.top, window.height]
        )
        stripe = { top: moved.top, inside }
      }
      const { inside } = stripe
      const readBand = whole.tile(moved)
      return async band => {
        const values =
          band < whole.raster.bandCount
            ? await readBand(band)
            : new Float64Array(window.width * window.height).fill(opaque)
        for (let row = 0, at = 0; row < window.height; row++) {
          for (let column = 0; column < window.width; column++, at++)
            if (!inside[row * width + window.left + column]) values[at] = NaN
        }
        return values
      }
    }
  }
}
