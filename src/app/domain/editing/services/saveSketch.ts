import type { Observation } from '/app/domain/collecting/models/Observation'
import { formFields } from '/app/domain/collecting/services/layerForm'
import type { EditSession, Sketch } from '/app/domain/editing/models/Sketch'
import type {
  Feature,
  FeatureEdit,
  Props
} from '/app/domain/features/models/Feature'
import { commitEdits, readFeatures } from '/app/domain/features/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { UserError } from '/errors/UserError'
import { fillOrdinates } from '/geo/edits/ordinates'
import { trimOverlaps, whyNotTrim } from '/geo/edits/trimOverlaps'
import { GEOJSON_ID_FIELD } from '/geo/geoJsonId'
import { isSamePlace } from '/geo/geometry/paths'
import { mapPositions } from '/geo/geometry/positions'
import {
  assertValid,
  GeometryProblem,
  validateGeometry
} from '/geo/geometry/validateGeometry'
import type { Geometry } from '/geo/types'

import { fingerprintOf, readNeighbours, shapeFingerprint } from './neighbours'
import { currentSketch } from './timeline'
import { finishTrace } from './trace'

/** The feature's shape was changed after the session began, so saving would replace newer work. */
export class ShapeOvertaken extends UserError {
  constructor() {
    super('editing.overtaken.message')
  }
}

const validShape = (sketch: Sketch): Geometry => {
  const { geometry } = finishTrace(sketch)
  if (!geometry) throw new GeometryProblem('editing.invalid.empty')
  assertValid(geometry)
  return geometry
}

/** The valid geometry of a new feature, ready for its form. A Z or M that nobody measured is 0. */
export const finishNewShape = async (
  layer: FeatureLayer,
  sketch: Sketch,
  trims: boolean
): Promise<Geometry> => {
  const origin = new Array<number>(
    2 + Number(layer.table.hasZ) + Number(layer.table.hasM)
  ).fill(0)
  const drawn = mapPositions(validShape(sketch), position =>
    fillOrdinates(position, origin)
  )
  if (!trims || whyNotTrim(drawn)) return drawn

  const neighbours = await readNeighbours(layer, drawn)
  const trimmed = trimOverlaps(
    drawn,
    neighbours.map(({ geometry }) => geometry)
  )
  assertValid(trimmed)
  return trimmed
}

/** How a point was measured, if it lies on the sketch's last fix. */
export const fixObservation = (
  { fix }: Sketch,
  geometry: Geometry
): Observation | undefined =>
  geometry.type === 'Point' &&
  fix &&
  isSamePlace(fix.position, geometry.coordinates)
    ? fix.observation
    : undefined

/** A point that was moved by hand no longer has the accuracy of the fix that first placed it. */
const observationFor = (
  feature: Feature,
  sketch: Sketch,
  geometry: Geometry
): Observation | null => {
  if (geometry.type !== 'Point') return feature.observation
  const measured = fixObservation(sketch, geometry)
  if (measured) return measured
  const { observation } = feature
  const isUnmoved =
    feature.geometry?.type === 'Point' &&
    isSamePlace(feature.geometry.coordinates, geometry.coordinates)
  return observation && !isUnmoved
    ? { method: 'manual', capturedAt: observation.capturedAt, accuracyM: null }
    : observation
}

/** A neighbour that was invalid already may stay so, and one that was edited since is left alone. */
const neighbourEdits = (
  { neighbours }: Sketch,
  stored: Feature[]
): FeatureEdit[] =>
  neighbours.flatMap(({ id, geometry, fingerprint }): FeatureEdit[] => {
    const before = stored.find(feature => feature.id === id)?.geometry
    if (!before || fingerprintOf(before) !== fingerprint) return []
    const problem = validateGeometry(geometry)
    if (problem && !validateGeometry(before))
      throw new GeometryProblem('editing.refused.breaksNeighbour', problem.at)
    return [{ action: 'update', id, values: { geometry } }]
  })

/** A copy or a piece has its source's values, except those that identify one feature. */
const inheritedProps = ({ table }: FeatureLayer, { props }: Feature): Props =>
  Object.fromEntries(
    formFields(table).map(({ field, question }) => {
      const isIdentity =
        field.name === GEOJSON_ID_FIELD || question.defaultKind === 'next'
      return [field.id, isIdentity ? null : (props[field.id] ?? null)]
    })
  )

/** Saves a feature's new shape with its pieces and neighbours as one edit. Gives the id to show. */
export const saveShape = async (
  layer: FeatureLayer,
  id: number,
  { draftId, fingerprint, timeline }: EditSession,
  { replacesNewer = false } = {}
): Promise<number> => {
  const sketch = currentSketch(timeline)
  const geometry = validShape(sketch)
  sketch.pieces.forEach(assertValid)

  const stored = await readFeatures(layer, [
    id,
    ...sketch.neighbours.map(neighbour => neighbour.id)
  ])
  const feature = stored.find(candidate => candidate.id === id)
  if (!feature) throw new UserError('storage.featureGone')

  if (
    !sketch.isCopy &&
    !replacesNewer &&
    shapeFingerprint(feature) !== fingerprint
  )
    throw new ShapeOvertaken()

  const { photos, parentKey } = feature
  const props = inheritedProps(layer, feature)
  const copyAs = (shape: Geometry): FeatureEdit => ({
    action: 'create',
    values: { geometry: shape, props, photos, parentKey }
  })
  const own: FeatureEdit = sketch.isCopy
    ? copyAs(geometry)
    : {
        action: 'update',
        id,
        values: {
          geometry,
          observation: observationFor(feature, sketch, geometry)
        }
      }

  const name = sketch.isCopy
    ? 'duplicate'
    : sketch.pieces.length > 0
      ? 'split'
      : 'shape'
  const [saved = id] = await commitEdits(
    layer,
    [own, ...sketch.pieces.map(copyAs), ...neighbourEdits(sketch, stored)],
    {
      label: { key: `editing.labels.${name}` },
      draftId
    }
  )
  return saved
}
