import { useMemo } from 'react'

import { deletionText } from '/app/domain/collecting/services/visits'
import { deleteFeatures } from '/app/domain/editing/services/selectionEdits'
import type { Feature } from '/app/domain/features/models/Feature'
import {
  hasKnownHeight,
  shapeFacts
} from '/app/domain/inspecting/services/describeFeature'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { useCoordinateFormat } from '/app/view/Coordinates/useCoordinateFormat'
import { useSettings } from '/app/view/data'
import { saveWithUndo } from '/app/view/History/savedEdits'
import { useMap, useMapSources, usePanels } from '/app/view/Map/stage'
import { useMeasures } from '/app/view/useMeasures'
import { transformFor } from '/geo/crs/transform'
import { middleOf, wgs84Extent } from '/geo/geometry/extent'
import { mapPositions } from '/geo/geometry/positions'
import type { LonLat } from '/geo/types'
import { highlightSource } from '/libs/map/highlight'
import type { Fact } from '/ui/Facts'
import { toastError } from '/ui/Toast'

import { FEATURE_ZOOM, useInView } from './useInView'

interface FeatureSheetState {
  measures: Fact[]
  middle: LonLat | null
  zoomTo: (() => void) | null
  remove: () => void
}

export const useFeatureSheet = (
  layer: FeatureLayer,
  feature: Feature,
  zoom = false
): FeatureSheetState => {
  const map = useMap()
  const panels = usePanels()
  const { units } = useSettings()
  const format = useCoordinateFormat()
  const { id, geometry } = feature
  const { crs } = layer.table
  const hasZ = layer.table.hasZ && hasKnownHeight(feature)

  const measured = useMeasures(geometry, crs)
  const place = useMemo(() => {
    const shape = geometry && mapPositions(geometry, transformFor(crs).toWgs84)
    const extent = shape && wgs84Extent(shape)
    return shape && extent && { shape, extent, middle: middleOf(extent) }
  }, [geometry, crs])
  useMapSources(
    'highlight',
    useMemo(() => (place ? [highlightSource(place.shape)] : []), [place])
  )

  const zoomTo =
    place && ((): void => map.fitBounds(place.extent, FEATURE_ZOOM))
  useInView(id, place?.extent ?? null, zoom)

  const remove = async (): Promise<void> => {
    const message = await deletionText(layer, [id])
    await saveWithUndo(layer, message, () => deleteFeatures(layer, [id]))
    panels.closeAll()
  }

  return {
    measures: useMemo(
      () =>
        place
          ? shapeFacts(place.shape, measured, hasZ, place.middle, units, format)
          : [],
      [place, measured, hasZ, units, format]
    ),
    middle: place?.middle ?? null,
    zoomTo,
    remove: () => void remove().catch(toastError)
  }
}
