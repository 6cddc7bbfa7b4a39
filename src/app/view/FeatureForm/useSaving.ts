import { useState } from 'react'
import { Keyboard } from 'react-native'

import { checkForm } from '/app/domain/collecting/services/checkForm'
import { formOf } from '/app/domain/collecting/services/layerForm'
import { openForm } from '/app/domain/collecting/services/openForm'
import { saveForm } from '/app/domain/collecting/services/saveForm'
import { discardDraft } from '/app/domain/drafts/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { useTask } from '/app/view/data'
import { useLeaveGuard, usePanels } from '/app/view/Map/stage'
import { delay } from '/libs/async/delay'
import { t } from '/locales/translate'
import { confirm } from '/ui/Dialog/prompts'
import { toast, toastError } from '/ui/Toast'

import { askToLeave } from './askToLeave'
import type { FormScroll } from './useFormScroll'
import type { FormStore } from './useFormState'
import type { Position } from './usePosition'

/** A wet screen turns one tap into two, which must not save the next form as well. */
const DOUBLE_TAP_MS = 400

export interface Saving {
  isBusy: boolean
  error: string | null
  /** Save was tried, so every error shows. */
  wasTried: boolean
  save: (then: 'close' | 'next') => void
}

export const useSaving = (
  layer: FeatureLayer,
  { state, freeze, thaw }: FormStore,
  position: Position,
  scroll: FormScroll
): Saving => {
  const panels = usePanels()
  const task = useTask()
  const [wasTried, setTried] = useState(false)

  const mayLeave = async (): Promise<boolean> => {
    const answer = await askToLeave()
    if (answer === 'discard') {
      await discardDraft(layer, freeze().draftId).catch(toastError)
    }
    return answer !== 'stay'
  }
  useLeaveGuard(state.isChanged && !task.running ? mayLeave : null)

  const hasPlace = async (): Promise<boolean> => {
    if (!position.positioning || position.capture) return true
    const isDenied = position.gps.fault === 'denied'
    if (formOf(layer.table).positionOptional) {
      return (
        isDenied ||
        confirm({
          title: t('collecting.form.noPositionTitle'),
          message: t('collecting.form.noPositionMessage'),
          action: t('collecting.form.noPositionAction')
        })
      )
    }
    if (isDenied) position.setPlacing(true)
    else scroll.showTop()
    return false
  }

  const isComplete = (): boolean => {
    const { errors } = checkForm(
      layer.table,
      state.entries,
      state.stored?.props
    )
    const [first] = Object.keys(errors)
    if (first) scroll.showItem(first)
    return !first
  }

  const openNext = async (): Promise<void> => {
    const [next] = await Promise.all([
      openForm(layer, { mode: 'following' }),
      delay(DOUBLE_TAP_MS)
    ])
    setTried(false)
    thaw(next)
    scroll.showTop()
  }

  const save: Saving['save'] = then =>
    void task.run(async () => {
      setTried(true)
      if (!isComplete() || !(await hasPlace())) return
      await saveForm(layer, freeze()).catch(error => {
        thaw()
        throw error
      })
      Keyboard.dismiss()
      toast(t('collecting.form.saved'))
      if (then === 'next') await openNext().catch(panels.close)
      else panels.close()
    })

  return { isBusy: task.running, error: task.error, wasTried, save }
}
