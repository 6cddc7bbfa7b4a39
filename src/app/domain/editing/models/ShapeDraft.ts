import { z } from 'zod'

import { observationSchema } from '/app/domain/collecting/models/Observation'
import { partsOf } from '/geo/geometry/paths'
import type { Geometry } from '/geo/types'

import { TRACE_PURPOSES } from './Sketch'

export const SHAPE_DRAFT = 'shape'

/** JSON writes an unknown M, which is NaN, as null. */
const reviveOrdinates = (position: unknown[]): boolean => {
  for (let axis = 2; axis < position.length; axis++) position[axis] ??= NaN
  return (
    position.length >= 2 && position.every(value => typeof value === 'number')
  )
}

// Checked by hand, since a schema for each of 50,000 positions takes seconds on a phone.
const isGeometry = (value: unknown): boolean => {
  try {
    return partsOf(value as Geometry).every(({ paths }) =>
      paths.every(path => path.every(reviveOrdinates))
    )
  } catch {
    return false
  }
}

const geometry = z.custom<Geometry>(isGeometry)
const position = z.custom<number[]>(
  value => Array.isArray(value) && reviveOrdinates(value)
)
const index = z.int().nonnegative()
const vertexRef = z.object({ part: index, path: index, index }).nullable()

const sketch = z.object({
  geometry: geometry.nullable(),
  trace: z
    .object({
      purpose: z.enum(TRACE_PURPOSES),
      kind: z.enum(['point', 'line', 'polygon']),
      vertices: z.array(position),
      from: vertexRef
    })
    .nullable(),
  selected: vertexRef,
  isMoving: z.boolean(),
  isCopy: z.boolean(),
  pieces: z.array(geometry),
  neighbours: z.array(
    z.object({ id: z.int(), geometry, fingerprint: z.int() })
  ),
  fix: z.object({ position, observation: observationSchema }).nullable()
})

/** The latest steps, the current one last. The first step is not stored: it is the feature itself. */
export const shapeDraftSchema = z.object({
  featureId: z.int().nullable(),
  fingerprint: z.int().nullable().default(null),
  steps: z.array(sketch).min(1)
})

export type ShapeDraft = z.infer<typeof shapeDraftSchema>
