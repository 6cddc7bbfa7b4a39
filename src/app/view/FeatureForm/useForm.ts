import { useCallback, useMemo } from 'react'

import type { Entry } from '/app/domain/collecting/models/Answer'
import type { FormState } from '/app/domain/collecting/models/FormState'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { useInView } from '/app/view/FeatureSheet/useInView'
import { useMapSources } from '/app/view/Map/stage'
import { markerSource } from '/app/view/Position/markerSource'
import { transformFor } from '/geo/crs/transform'
import { wgs84Extent } from '/geo/geometry/extent'
import { mapPositions } from '/geo/geometry/positions'

import { type FormScroll, useFormScroll } from './useFormScroll'
import { type FormStore, useFormState } from './useFormState'
import { type Photos, usePhotos } from './usePhotos'
import { type Position, usePosition } from './usePosition'
import { type Saving, useSaving } from './useSaving'

export const PHOTOS_ITEM = 'photos'

interface FormView extends Pick<FormStore, 'state' | 'draftError'> {
  scroll: FormScroll
  position: Position
  photos: Photos
  saving: Saving
  setEntry: (fieldId: string, entry: Entry) => void
}

export const useForm = (layer: FeatureLayer, opened: FormState): FormView => {
  const store = useFormState(layer, opened)
  const { state, draftError, edit } = store
  const { crs, form } = layer.table
  const scroll = useFormScroll()
  const position = usePosition(store, form?.accuracyLimitM ?? null)
  const photos = usePhotos(layer.projectId, store, () =>
    scroll.showItem(PHOTOS_ITEM)
  )
  const saving = useSaving(layer, store, position, scroll)

  const geometry = (state.shape ?? state.stored)?.geometry
  const shape = useMemo(
    () => geometry && mapPositions(geometry, transformFor(crs).toWgs84),
    [geometry, crs]
  )
  useMapSources(
    'tools',
    useMemo(() => (shape ? [markerSource('form-shape', [shape])] : []), [shape])
  )
  useInView(
    state.draftId,
    useMemo(() => (shape ? wgs84Extent(shape) : null), [shape])
  )

  const setEntry = useCallback<FormView['setEntry']>(
    (fieldId, entry) =>
      void edit(({ entries }) => ({
        entries: { ...entries, [fieldId]: entry }
      })),
    [edit]
  )

  return { state, draftError, scroll, position, photos, saving, setEntry }
}
