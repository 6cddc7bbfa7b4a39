import { z } from 'zod'

import { GEOMETRY_SLOT } from '/app/domain/changes/models/slots'
import {
  MAX_PHOTOS,
  observationSchema
} from '/app/domain/collecting/models/Observation'
import type {
  Feature,
  FeatureValues
} from '/app/domain/features/models/Feature'
import type { LayerState } from '/app/domain/layers/models/LayerState'
import { PHOTO_NAME } from '/app/domain/photos/services/photoFiles'
import { UserError } from '/errors/UserError'
import { partsOf } from '/geo/geometry/paths'
import { forEachPosition } from '/geo/geometry/positions'
import { decodeShapeIn, encodeShapeIn } from '/geo/gpkg/heights'
import type { Geometry } from '/geo/types'
import type { SqlValue } from '/libs/database/types'

import { decodeValue, encodeValue } from './fieldValues'

export type SlotValue = [slot: string, value: SqlValue]

export const photosSchema = z
  .array(z.string().regex(PHOTO_NAME))
  .max(MAX_PHOTOS)

const encodeShape = (
  { summary }: LayerState,
  geometry: Geometry
): Uint8Array => {
  const family = summary.geometryFamily
  if (
    family !== 'mixed' &&
    partsOf(geometry).some(part => part.kind !== family)
  ) {
    throw new UserError('storage.wrongGeometry')
  }
  forEachPosition(geometry, ([x, y]) => {
    if (!Number.isFinite(x) || !Number.isFinite(y))
      throw new UserError('storage.badPosition')
  })
  return encodeShapeIn(geometry, summary)
}

const encodePhotos = (photos: string[]): string | null => {
  if (photos.length > MAX_PHOTOS)
    throw new UserError('storage.tooManyPhotos', { max: MAX_PHOTOS })
  return photos.length > 0 ? JSON.stringify(photosSchema.parse(photos)) : null
}

/** The slots that `values` sets, as they are bound. */
export const slotsOfValues = (
  state: LayerState,
  { geometry, props = {}, observation, photos, parentKey }: FeatureValues
): SlotValue[] => {
  const slots = Object.entries(props).map(([fieldId, value]): SlotValue => {
    const field = state.fields.get(fieldId)
    if (!field) throw new UserError('storage.fieldGone')
    return [fieldId, encodeValue(field, value)]
  })
  if (geometry !== undefined)
    slots.push([GEOMETRY_SLOT, geometry && encodeShape(state, geometry)])
  if (observation !== undefined) {
    slots.push([
      'observation',
      observation && JSON.stringify(observationSchema.parse(observation))
    ])
  }
  if (photos !== undefined) slots.push(['photos', encodePhotos(photos)])
  if (parentKey !== undefined) slots.push(['parent', parentKey])
  return slots
}

const parseJson = (value: SqlValue): unknown =>
  typeof value === 'string' ? JSON.parse(value) : null

/** The reverse, for slots read with `exactSql`. It leaves out those of deleted fields. */
export const valuesOfSlots = (
  state: LayerState,
  slots: SlotValue[]
): FeatureValues => {
  const values: FeatureValues = {}
  for (const [slot, value] of slots) {
    const field = state.fields.get(slot)
    if (field && !field.isDeleted)
      (values.props ??= {})[slot] = decodeValue(field, value)
    else if (slot === GEOMETRY_SLOT)
      values.geometry = value
        ? decodeShapeIn(value as Uint8Array, state.summary)
        : null
    else if (slot === 'observation')
      values.observation = value
        ? observationSchema.parse(parseJson(value))
        : null
    else if (slot === 'photos')
      values.photos = value ? photosSchema.parse(parseJson(value)) : []
    else if (slot === 'parent')
      values.parentKey = value === null ? null : String(value)
  }
  return values
}

export const withValues = (
  feature: Feature,
  values: FeatureValues
): Feature => ({
  ...feature,
  ...values,
  props: { ...feature.props, ...values.props }
})
