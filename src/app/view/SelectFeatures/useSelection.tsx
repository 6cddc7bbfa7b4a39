import { useEffect, useEffectEvent, useMemo, useState } from 'react'

import {
  countVisits,
  deletionText
} from '/app/domain/collecting/services/visits'
import { findFeaturesAt } from '/app/domain/drawing/services/findFeaturesAt'
import {
  readSelected,
  readSelectedWithin,
  type Selected
} from '/app/domain/editing/services/selection'
import {
  deleteFeatures,
  mergeFeatures,
  setFieldOf
} from '/app/domain/editing/services/selectionEdits'
import { readFeature } from '/app/domain/features/services'
import { featureTitle } from '/app/domain/inspecting/services/describeFeature'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { lockedKey } from '/app/domain/layers/services/lockedKey'
import { useTask } from '/app/view/data'
import { useScreenView } from '/app/view/EditShape/useScreenView'
import { saveWithUndo } from '/app/view/History/savedEdits'
import {
  useMap,
  useMapInsets,
  useMapPress,
  useMapSources,
  usePanels
} from '/app/view/Map/stage'
import { UserError } from '/errors/UserError'
import { highlightSource } from '/libs/map/highlight'
import type { MapPress } from '/libs/map/types'
import { useShortcuts } from '/libs/shortcuts'
import { t } from '/locales/translate'
import { ask, confirm } from '/ui/Dialog/prompts'
import { toastError } from '/ui/Toast'

import { type FieldSetting, SetFieldDialog } from './SetFieldDialog'

interface SelectionState {
  count: number
  error: string | null
  isBusy: boolean
  selectInView: () => void
  clear: () => void
  remove: () => void
  merge: () => void
  setField: () => void
  close: () => void
}

export const useSelection = (
  layer: FeatureLayer,
  firstId?: number
): SelectionState => {
  const map = useMap()
  const { close } = usePanels()
  const view = useScreenView()
  const { left, top, right, bottom } = useMapInsets()
  const task = useTask()
  const [selected, setSelected] = useState<Selected[]>([])
  const ids = selected.map(({ id }) => id)
  const count = ids.length
  useMapSources(
    'highlight',
    useMemo(
      () => [
        highlightSource({
          type: 'GeometryCollection',
          geometries: selected.map(({ shape }) => shape)
        })
      ],
      [selected]
    )
  )

  const selectFirst = useEffectEvent(async () => {
    const first = firstId !== undefined && (await readSelected(layer, firstId))
    if (first)
      setSelected(now => [first, ...now.filter(({ id }) => id !== first.id)])
  })
  useEffect(() => void selectFirst().catch(toastError), [])

  const toggleAt = async (press: MapPress): Promise<void> => {
    const found = await findFeaturesAt(map, [layer], press)
    if ('cluster' in found) return map.moveTo(found.cluster)
    const tapped =
      found.hits[0] && (await readSelected(layer, found.hits[0].featureId))
    if (!tapped) return
    task.clearError()
    setSelected(now =>
      now.some(({ id }) => id === tapped.id)
        ? now.filter(({ id }) => id !== tapped.id)
        : [...now, tapped]
    )
  }
  useMapPress(press => void toggleAt(press).catch(toastError))

  const selectInView = (): void =>
    void task.run(async () => {
      if (!view) return
      const inView = await readSelectedWithin(layer, view, [
        left,
        top,
        view.width - right,
        view.height - bottom
      ])
      if (inView.length === 0) throw new UserError('editing.select.noneInView')
      setSelected(now => [
        ...new Map([...now, ...inView].map(each => [each.id, each])).values()
      ])
    })

  /** `prepare` asks the user what it needs, and gives the save, or null to do nothing. */
  const edit = (
    message: () => Promise<string> | string,
    prepare: () => Promise<(() => Promise<void>) | null>
  ): void =>
    void task.run(async () => {
      if (!layer.editable) throw new UserError(lockedKey(layer))
      if (count === 0) throw new UserError('editing.select.selectFirst')
      const save = await prepare()
      if (!save) return
      await saveWithUndo(layer, await message(), save)
      setSelected([])
    })

  const remove = (): void =>
    edit(
      () => deletionText(layer, ids),
      async () => {
        const question = {
          title: t('editing.select.confirmDelete', { count }),
          message: t('editing.select.restorable')
        }
        return (await confirm({
          ...question,
          action: t('common.delete'),
          danger: true
        }))
          ? () => deleteFeatures(layer, ids)
          : null
      }
    )

  const clear = (): void => setSelected([])
  useShortcuts({
    'mod+a': selectInView,
    delete: remove,
    backspace: remove,
    escape: count > 0 ? clear : close
  })

  return {
    count,
    error: task.error,
    isBusy: task.running,
    selectInView,
    clear,
    remove,
    close,
    merge: () =>
      edit(
        () => t('editing.select.merged', { count }),
        async () => {
          if (count < 2) throw new UserError('editing.refused.mergeNeedsTwo')
          const kept = await readFeature(layer, ids[0] as number)
          if (!kept) throw new UserError('storage.featureGone')
          const hasVisits = (await countVisits(layer, ids.slice(1))) > 0
          const question = {
            title: t('editing.select.confirmMerge', { count }),
            message: t(
              `editing.select.${hasVisits ? 'firstTakesVisits' : 'firstWins'}`,
              { name: featureTitle(layer, kept) }
            )
          }
          return (await confirm({
            ...question,
            action: t('editing.select.merge')
          }))
            ? () => mergeFeatures(layer, ids)
            : null
        }
      ),
    setField: () =>
      edit(
        () => t('editing.saved'),
        async () => {
          if (layer.table.fields.length === 0)
            throw new UserError('editing.select.noFields')
          const setting = await ask<FieldSetting | null>(onAnswer => (
            <SetFieldDialog
              table={layer.table}
              count={count}
              onAnswer={onAnswer}
            />
          ))
          return (
            setting &&
            (() => setFieldOf(layer, ids, setting.field, setting.value))
          )
        }
      )
  }
}
