import { useRef, useState } from 'react'
import { Keyboard } from 'react-native'

import { checkForm } from '/app/domain/collecting/services/checkForm'
import { formOf } from '/app/domain/collecting/services/layerForm'
import { openForm } from '/app/domain/collecting/services/openForm'
import { saveForm } from '/app/domain/collecting/services/saveForm'
import { discardDraft } from '/app/domain/drafts/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { useLeaveGuard, usePanels } from '/app/view/Map/stage'
import { delay } from '/libs/async/delay'
import { errorText, t } from '/locales/translate'
import { confirm } from '/ui/Dialog/prompts'
import { toast, toastError } from '/ui/Toast'

import { askToLeave } from './askToLeave'
import type { FormScroll } from './useFormScroll'
import type { FormStore } from './useFormState'
import type { Position } from './usePosition'

/** A wet screen turns one tap into two, which must not save the next form as well. */
const DOUBLE_TAP_MS = 400
/** A save shorter than this never shows as busy, so no render holds up its commit. */
const INSTANT_MS = 100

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
  const isSaving = useRef(false)
  const [isBusy, setBusy] = useState(false)
  const [error, setError] = useState<string | null>(null)
  const [wasTried, setTried] = useState(false)

  const mayLeave = async (): Promise<boolean> => {
    if (isSaving.current) return false
    const answer = await askToLeave()
    if (answer === 'discard') {
      await discardDraft(layer, freeze().draftId).catch(toastError)
    }
    return answer !== 'stay'
  }
  useLeaveGuard(state.isChanged ? mayLeave : null)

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
    setBusy(true)
    Keyboard.dismiss()
    const [next] = await Promise.all([
      openForm(layer, { mode: 'following' }),
      delay(DOUBLE_TAP_MS)
    ])
    setTried(false)
    thaw(next)
    scroll.showTop()
  }

  const commit = async (then: 'close' | 'next'): Promise<void> => {
    if (!isComplete() || !(await hasPlace())) return setTried(true)
    await saveForm(layer, freeze())
    toast(t('collecting.form.saved'))
    // The word comes first: putting the map's controls back takes longer than the commit.
    await delay(0)
    if (then === 'next') await openNext().catch(panels.close)
    else panels.close()
  }

  const save: Saving['save'] = then => {
    if (isSaving.current) return
    isSaving.current = true
    setError(null)
    const slow = setTimeout(() => setBusy(true), INSTANT_MS)
    void commit(then)
      .catch(reason => {
        thaw()
        setError(errorText(reason))
      })
      .finally(() => {
        clearTimeout(slow)
        isSaving.current = false
        setBusy(false)
      })
  }

  return { isBusy, error, wasTried, save }
}
