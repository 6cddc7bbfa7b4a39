import { listFormDrafts } from '/app/domain/collecting/services/formDrafts'
import { discardDraft } from '/app/domain/drafts/services'
import { readFeature } from '/app/domain/features/services'
import {
  type FeatureLayer,
  isFeatureLayer
} from '/app/domain/layers/models/Layer'
import { listLayers } from '/app/domain/layers/services'
import type { Track } from '/app/domain/position/models/Track'
import {
  discardTrack,
  listTracks
} from '/app/domain/position/services/trackDrafts'

/** A form or a track that was begun and never saved. */
export interface LeftWork {
  id: string
  layer: FeatureLayer
  updatedAt: string
  track: Track | null
  /** `orphaned` is an edit of a feature that has since been deleted. */
  state: 'whole' | 'partial' | 'damaged' | 'orphaned'
}

const leftForms = async (layer: FeatureLayer): Promise<LeftWork[]> =>
  Promise.all(
    (await listFormDrafts(layer)).map(async ({ draft, ...left }) => {
      const featureId = draft?.featureId ?? null
      const isOrphan =
        featureId !== null && !(await readFeature(layer, featureId))
      const state = isOrphan ? 'orphaned' : draft ? 'whole' : 'damaged'
      return { ...left, layer, track: null, state }
    })
  )

const leftTracks = async (layer: FeatureLayer): Promise<LeftWork[]> =>
  (await listTracks(layer)).map(({ track, updatedAt, isDamaged }) => {
    const harm = track.points.length > 0 ? 'partial' : 'damaged'
    return {
      id: track.id,
      layer,
      updatedAt,
      track,
      state: isDamaged ? harm : 'whole'
    }
  })

/** Newest first. Tracks wait while one is recorded, since only one can be and it changes every second. */
export const listLeftWork = async (
  projectId: string,
  isRecording = false
): Promise<LeftWork[]> => {
  const layers = (await listLayers(projectId)).filter(isFeatureLayer)
  const found = await Promise.all([
    ...layers.map(leftForms),
    ...(isRecording ? [] : layers.map(leftTracks))
  ])
  return found.flat().sort((a, b) => b.updatedAt.localeCompare(a.updatedAt))
}

export const canResume = ({ state }: LeftWork): boolean =>
  state === 'whole' || state === 'partial'

export const discardLeftWork = ({
  id,
  layer,
  track
}: LeftWork): Promise<void> =>
  track ? discardTrack(track) : discardDraft(layer, id)
