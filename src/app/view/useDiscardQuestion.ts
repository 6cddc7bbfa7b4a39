import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'

import { goBack } from '/app/view/navigation'
import { t } from '/locales/translate'
import { confirm } from '/ui/Dialog/prompts'

/** Asks before a screen with typed text is left. Gives the way out for when that text was used. */
export const useDiscardQuestion = (hasTyped: boolean): (() => void) => {
  const navigation = useNavigation()
  const isDone = useRef(false)

  usePreventRemove(hasTyped, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action)
    if (isDone.current) return leave()
    void confirm({
      title: t('collecting.newLayer.discardTitle'),
      action: t('common.discard'),
      danger: true
    }).then(agreed => agreed && leave())
  })

  return () => {
    isDone.current = true
    goBack()
  }
}
