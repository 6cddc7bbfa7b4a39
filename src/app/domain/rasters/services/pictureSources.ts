import type { Layer } from '/app/domain/layers/models/Layer'
import type { MapSource } from '/libs/map/types'

import type { RasterPicture } from './pictures'

export const pictureSources = (
  { id, opacity }: Pick<Layer, 'id' | 'opacity'>,
  pictures: Pick<RasterPicture, 'path' | 'box'>[]
): MapSource[] =>
  pictures.map(({ path, box }, index) => ({
    id: `raster-${id}-${index}`,
    data: { type: 'image', path, box },
    layers: [
      {
        id: `raster-${id}-${index}`,
        type: 'raster',
        paint: { 'raster-opacity': opacity, 'raster-fade-duration': 0 }
      }
    ]
  }))
