import type { RasterLayer } from '/app/domain/rasters/models/RasterLayer'
import { rasterStyleOf } from '/app/domain/rasters/services/rasterStyle'
import { toMercatorBox } from '/geo/drawing/mercator'
import { realValue, scalingOf, statsOf } from '/geo/raster/Raster'
import { WHOLE_WORLD } from '/geo/tiles/grid'
import type { SceneTerrain } from '/libs/scene/types'

import type { Ground } from './sceneSolids'

const TILE_PIXELS = 256
const DEEPEST_ZOOM = 20

/** Names the tiles of the band that is shown. */
export const elevationTemplate = (layer: RasterLayer): string =>
  `elevation://${layer.id}/${rasterStyleOf(layer).band}`

/** Its lowest point is drawn level with the flat map around it, so that it does not stand on a cliff. */
export const rasterTerrain = (layer: RasterLayer): SceneTerrain & Ground => {
  const { raster } = layer.source
  const { band } = rasterStyleOf(layer)
  const extent = layer.extent ?? WHOLE_WORLD
  const [left, , right] = toMercatorBox(extent)
  // Any finer, and each cell would be a terrace.
  const zoom = Math.floor(
    Math.log2(raster.width / (right - left) / TILE_PIXELS)
  )
  return {
    data: {
      type: 'tiles',
      template: elevationTemplate(layer),
      content: 'raster',
      tileSize: TILE_PIXELS,
      maxZoom: Math.max(0, Math.min(DEEPEST_ZOOM, zoom)),
      ...(extent[0] < extent[2] && { bounds: extent })
    },
    encoding: 'terrarium',
    extent,
    datum: realValue(scalingOf(raster, band), statsOf(raster, band).min)
  }
}
