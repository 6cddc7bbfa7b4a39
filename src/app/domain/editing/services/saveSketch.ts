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
import { GeometryProblem } from '/geo/geometry/validateGeometry'
import type { Geometry } from '/geo/types'

import { fingerprintOf, readNeighbours, shapeFingerprint } from './neighbours'
import { checked, problemOf } from './shapeChecks'
import { currentSketch } from './timeline'
import { finishTrace } from './trace'

/** The feature's shape was changed after the session began, so saving would replace newer work. */
export class ShapeOvertaken extends UserError {
  constructor() {
    super('editing.overtaken.message')
  }
}

const validShape = async (sketch: Sketch): Promise<Geometry> => {
  const { geometry } = finishTrace(sketch)
  if (!geometry) throw new GeometryProblem('editing.invalid.empty')
  return checked(geometry)
}

/** The valid geometry of a new feature, ready for its form. In a layer with M, what nobody measured is 0. */
export const finishNewShape = async (
  layer: FeatureLayer,
  sketch: Sketch,
  trims: boolean
): Promise<Geometry> => {
  const origin = new Array<number>(
    layer.table.hasM ? 3 + Number(layer.table.hasZ) : 2
  ).fill(0)
  const drawn = mapPositions(await validShape(sketch), position =>
    fillOrdinates(position, origin)
  )
  if (!trims || whyNotTrim(drawn)) return drawn

  const neighbours = await readNeighbours(layer, drawn)
  const trimmed = trimOverlaps(
    drawn,
    neighbours.map(({ geometry }) => geometry)
  )
  return checked(trimmed)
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
const neighbourEdits = async (
  { neighbours }: Sketch,
  stored: Feature[]
): Promise<FeatureEdit[]> => {
  const edits: FeatureEdit[] = []
  for (const { id, geometry, fingerprint } of neighbours) {
    const before = stored.find(feature => feature.id === id)?.geometry
    if (!before || fingerprintOf(before) !== fingerprint) continue
    const problem = await problemOf(geometry)
    if (problem && !(await problemOf(before)))
      throw new GeometryProblem('editing.refused.breaksNeighbour', problem.at)
    edits.push({ action: 'update', id, values: { geometry } })
  }
  return edits
}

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
  const geometry = await validShape(sketch)
  for (const piece of sketch.pieces) await checked(piece)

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
    [
      own,
      ...sketch.pieces.map(copyAs),
      ...(await neighbourEdits(sketch, stored))
    ],
    {
      label: { key: `editing.labels.${name}` },
      draftId
    }
  )
  return saved
}
