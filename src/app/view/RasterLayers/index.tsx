import { type ReactElement, useMemo } from 'react'

import {
  isShownRaster,
  type RasterLayer
} from '/app/domain/rasters/models/RasterLayer'
import { pictureSources } from '/app/domain/rasters/services/pictureSources'
import { DrawingFault } from '/app/view/Map/LayerDrawing/DrawingFault'
import { useMapSources, useOpenProject } from '/app/view/Map/stage'
import { t } from '/locales/translate'
import { Notice } from '/ui/Notice'

import { useRasterPictures } from './useRasterPictures'

const DrawnRaster = ({ layer }: { layer: RasterLayer }): ReactElement => {
  const { id, name, opacity, order } = layer
  const { pictures, needsZoom } = useRasterPictures(layer)
  useMapSources(
    'layers',
    useMemo(
      () =>
        pictureSources({ id, opacity }, pictures).map(source => ({
          ...source,
          order
        })),
      [id, opacity, order, pictures]
    )
  )

  return needsZoom ? (
    <Notice
      message={t('offline.sourceFailed', {
        name,
        reason: t('rasters.error.zoomIn')
      })}
    />
  ) : (
    <DrawingFault layer={layer} />
  )
}

/** Puts the project's rasters on the map. Itself it shows only why one is missing. */
export const RasterLayers = (): ReactElement => (
  <>
    {useOpenProject()
      .layers.filter(isShownRaster)
      .map(layer => (
        <DrawnRaster key={layer.id} layer={layer} />
      ))}
  </>
)
