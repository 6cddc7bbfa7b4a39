import { v4 as uuid } from 'uuid'

import type { EditSession, Sketch } from '/app/domain/editing/models/Sketch'
import { readFeature } from '/app/domain/features/services'
import {
  type FeatureLayer,
  isFeatureLayer,
  type Layer
} from '/app/domain/layers/models/Layer'
import { lockedKey } from '/app/domain/layers/services/lockedKey'
import { UserError } from '/errors/UserError'
import { countPositions, type ShapeKind } from '/geo/geometry/paths'

import { shapeFingerprint } from './neighbours'
import { listShapeDrafts } from './shapeDrafts'
import { kindOf } from './shapeTools'
import { sketchOf, startTrace } from './trace'

export interface EditRequest {
  featureId?: number
  draftId?: string
  /** What to draw in a layer that holds several kinds. */
  kind?: ShapeKind
}

const kindsOf = ({ table: { geometryFamily } }: FeatureLayer): ShapeKind[] => {
  if (geometryFamily === 'none') return []
  return geometryFamily === 'mixed'
    ? ['point', 'line', 'polygon']
    : [geometryFamily]
}

/** The topmost first. A layer of mixed shapes comes once for each kind. */
export const drawableLayers = (
  layers: Layer[]
): { layer: FeatureLayer; kind: ShapeKind }[] =>
  layers
    .filter(isFeatureLayer)
    .reverse()
    .flatMap(layer => kindsOf(layer).map(kind => ({ layer, kind })))

/**
 * Starts on a feature or a new shape, or goes on from a draft: the one asked for, or the feature's
 * own. The draft of a feature that has since been deleted becomes a new shape.
 */
export const openSession = async (
  layer: FeatureLayer,
  request: EditRequest
): Promise<EditSession> => {
  const [usualKind] = kindsOf(layer)
  if (!usualKind) throw new UserError('editing.refused.noShapes')
  if (!layer.editable) throw new UserError(lockedKey(layer))

  const stored = (await listShapeDrafts(layer)).find(({ id, draft }) =>
    request.draftId
      ? id === request.draftId
      : draft && draft.featureId === request.featureId
  )
  const wantedId = stored?.draft?.featureId ?? request.featureId
  const feature =
    wantedId === undefined ? null : await readFeature(layer, wantedId)
  if (!feature && request.featureId !== undefined)
    throw new UserError('storage.featureGone')

  const drafted = stored?.draft?.steps ?? []
  const kind = drafted[0] ? kindOf(drafted[0]) : (request.kind ?? usualKind)
  const first: Sketch =
    feature?.geometry && countPositions(feature.geometry) > 0
      ? sketchOf(feature.geometry)
      : startTrace(sketchOf(null), 'shape', kind)

  return {
    draftId: stored?.id ?? uuid(),
    featureId: feature?.id ?? null,
    fingerprint: stored?.draft
      ? stored.draft.fingerprint
      : shapeFingerprint(feature),
    timeline: { steps: [first, ...drafted], at: drafted.length }
  }
}
