import { useEffect } from 'react'

import { deletionText } from '/app/domain/collecting/services/visits'
import { discardDraft } from '/app/domain/drafts/services'
import type { EditSession } from '/app/domain/editing/models/Sketch'
import { hasWork, storeDraft } from '/app/domain/editing/services/draftKeeper'
import {
  finishNewShape,
  fixObservation,
  saveShape,
  ShapeOvertaken
} from '/app/domain/editing/services/saveSketch'
import { deleteFeatures } from '/app/domain/editing/services/selectionEdits'
import { problemOf } from '/app/domain/editing/services/shapeChecks'
import { currentSketch } from '/app/domain/editing/services/timeline'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { useSettings } from '/app/view/data'
import { saveWithUndo } from '/app/view/History/savedEdits'
import { useLeaveGuard, usePanels } from '/app/view/Map/stage'
import { t } from '/locales/translate'
import { confirm } from '/ui/Dialog/prompts'

import type { SessionControls } from './useSession'

interface Ending {
  save: () => void
  discard: () => void
  deleteFeature: () => void
  mergeWithOthers: () => void
}

const CHECK_AFTER_MS = 400

const stay = (): boolean => false

const saveAsking = (
  layer: FeatureLayer,
  id: number,
  session: EditSession
): Promise<number> =>
  saveShape(layer, id, session).catch(async (error: unknown) => {
    const replacesNewer =
      error instanceof ShapeOvertaken &&
      (await confirm({
        title: t('editing.overtaken.title'),
        message: t('editing.overtaken.message'),
        action: t('editing.overtaken.replace'),
        cancel: t('editing.keepEditing'),
        danger: true
      }))
    if (!replacesNewer) throw error
    return saveShape(layer, id, session, { replacesNewer })
  })

/** The ways out of the editor. Any other way out keeps the draft, which the map then offers back. */
export const useEnding = (
  layer: FeatureLayer,
  session: EditSession,
  { end, isEnding }: SessionControls & { isEnding: boolean }
): Ending => {
  const panels = usePanels()
  const { trimOverlaps } = useSettings()
  const { draftId, featureId } = session

  // A save ends by closing the top panel, which must still be this one.
  useLeaveGuard(isEnding ? stay : null)

  // Checked in a pause, a large shape is ready when Save is pressed.
  const { geometry: unsaved } = currentSketch(session.timeline)
  useEffect(() => {
    if (!unsaved) return
    const stop = new AbortController()
    const timer = setTimeout(
      () => void problemOf(unsaved, stop.signal).catch(() => undefined),
      CHECK_AFTER_MS
    )
    return () => {
      clearTimeout(timer)
      stop.abort()
    }
  }, [unsaved])

  const leave = async (): Promise<void> => {
    await discardDraft(layer, draftId)
    panels.close()
  }

  return {
    save: () =>
      end(async now => {
        const sketch = currentSketch(now.timeline)
        if (featureId === null) {
          const geometry = await finishNewShape(layer, sketch, trimOverlaps)
          await storeDraft(layer, now)
          return panels.replace('featureForm', {
            layerId: layer.id,
            geometry,
            observation: fixObservation(sketch, geometry),
            draftId
          })
        }
        if (!hasWork(now) && sketch.geometry) return leave()
        const count = sketch.pieces.length + 1
        const message =
          count > 1 ? t('editing.splitInto', { count }) : t('editing.saved')
        const savedId = await saveWithUndo(layer, message, () =>
          saveAsking(layer, featureId, now)
        )
        panels.close()
        if (savedId !== featureId)
          panels.open('feature', { layerId: layer.id, featureId: savedId })
      }),

    discard: () => {
      if (!hasWork(session)) return end(leave)
      void confirm({
        title: t(
          featureId === null ? 'editing.discardShape' : 'editing.discardChanges'
        ),
        action: t('common.discard'),
        cancel: t('editing.keepEditing'),
        danger: true
      }).then(agreed => agreed && end(leave))
    },

    mergeWithOthers: () =>
      end(async () => {
        await discardDraft(layer, draftId)
        panels.replace('selectFeatures', {
          layerId: layer.id,
          firstId: featureId as number
        })
      }),

    deleteFeature: () =>
      end(async () => {
        const ids = [featureId as number]
        await saveWithUndo(layer, await deletionText(layer, ids), () =>
          deleteFeatures(layer, ids, draftId)
        )
        panels.closeAll()
      })
  }
}
