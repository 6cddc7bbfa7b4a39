import { openForm } from '/app/domain/collecting/services/openForm'
import { readFeatureLayer } from '/app/domain/layers/services'
import type { Track } from '/app/domain/position/models/Track'
import { discardTrack } from '/app/domain/position/services/trackDrafts'
import {
  trackGeometry,
  trackObservation
} from '/app/domain/position/services/trackShape'
import { untangleRing } from '/app/domain/position/services/untangleRing'
import { validateGeometry } from '/geo/geometry/validateGeometry'
import type { Geometry } from '/geo/types'
import { t } from '/locales/translate'
import { confirm } from '/ui/Dialog/prompts'

/** The shape to save, if the user agrees to each change that it needs. */
const agreedShape = async (
  { shape, points }: Track,
  walked: Geometry
): Promise<Geometry | null> => {
  const problem = validateGeometry(walked)
  const untangled = problem && shape === 'polygon' ? untangleRing(walked) : null
  if (problem && !untangled) throw problem

  const gaps = points.filter(point => point.afterGap).length
  const changes = [
    shape === 'polygon' &&
      gaps > 0 &&
      t('collecting.track.gaps', { count: gaps }),
    untangled &&
      t('collecting.track.crossing', {
        percent: Math.floor(untangled.share * 100)
      })
  ].filter(Boolean)
  const agreed =
    changes.length === 0 ||
    (await confirm({
      title: t('collecting.track.closeTitle'),
      message: changes.join('\n\n'),
      action: t('collecting.track.closeAction')
    }))
  return agreed ? (untangled?.geometry ?? walked) : null
}

/** Turns the track's drafts into a form's draft with the same id. False if the user backs out. */
export const finishTrack = async (track: Track): Promise<boolean> => {
  const layer = await readFeatureLayer(track.layer.projectId, track.layer.id)
  const geometry = await agreedShape(track, trackGeometry(track, layer.table))
  if (!geometry) return false

  const shape = { geometry, observation: trackObservation(track.points) }
  await openForm(layer, { shape, draftId: track.id })
  await discardTrack(track)
  return true
}
