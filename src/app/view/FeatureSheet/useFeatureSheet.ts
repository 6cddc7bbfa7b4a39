import { useEffect, useEffectEvent, useMemo } from 'react'

import { countVisits } from '/app/domain/collecting/services/visits'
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
import {
  useMap,
  useMapInsets,
  useMapSize,
  useMapSources,
  useOpenProject,
  usePanels
} from '/app/view/Map/stage'
import { useMeasures } from '/app/view/useMeasures'
import { transformFor } from '/geo/crs/transform'
import { wgs84Extent } from '/geo/geometry/extent'
import { longitudeNear, wrapLongitude } from '/geo/geometry/longitude'
import { mapPositions } from '/geo/geometry/positions'
import type { Box, LonLat } from '/geo/types'
import { t } from '/locales/translate'
import type { Fact } from '/ui/Facts'
import { toastError } from '/ui/Toast'

import { highlightSource } from './highlight'

interface FeatureSheetState {
  measures: Fact[]
  middle: LonLat | null
  zoomTo: (() => void) | null
  remove: () => void
}

const middleOf = ([west, south, east, north]: Box): LonLat => [
  wrapLongitude((west + east + (east < west ? 360 : 0)) / 2),
  (south + north) / 2
]

export const useFeatureSheet = (
  layer: FeatureLayer,
  feature: Feature,
  zoom = false
): FeatureSheetState => {
  const map = useMap()
  const panels = usePanels()
  const insets = useMapInsets()
  const size = useMapSize()
  const { units } = useSettings()
  const format = useCoordinateFormat()
  const { layers } = useOpenProject()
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
    place && ((): void => map.fitBounds(place.extent, { maxZoom: 18 }))
  const bringIntoView = useEffectEvent(async () => {
    if (!place) return
    if (zoom) return zoomTo?.()
    const [west, south, east, north] = place.extent
    const [[, top], [right]] = await Promise.all([
      map.project([west, north]),
      map.project([longitudeNear(east, west), south])
    ])
    const [lon, lat] = place.middle
    if (top > size.height - insets.bottom - 16 || right < insets.left + 16)
      map.moveTo({ lon, lat })
  })
  // Once the sheet has its size, so that the feature lands in the part of the map that is left.
  useEffect(() => void bringIntoView(), [id, insets.bottom, insets.left])

  const remove = async (): Promise<void> => {
    const count = await countVisits(layers, layer, feature)
    const message =
      count > 0
        ? t('collecting.visits.kept', { count })
        : t('editing.deleted', { count: 1 })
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
