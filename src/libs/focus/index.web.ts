import { useEffect, useRef, useState } from 'react'
import type { View } from 'react-native'

import type { UseFocusScope } from './types'

const CHOICES = '[role=radio], [role=checkbox], [role=switch], [role=tab]'

/** Oldest first. A sheet replaces the one that opened it, so the way back may be several steps long. */
let openers: HTMLElement[] = []

const remember = (opener: Element | null): void => {
  openers = openers.filter(known => known.isConnected && known !== opener)
  // Going back to a text field would raise a phone's keyboard.
  if (opener instanceof HTMLElement && !opener.matches('body, input, textarea'))
    openers.push(opener)
}

const handBack = (): void => {
  for (const opener of [...openers].reverse())
    if (document.activeElement === document.body)
      opener.focus({ preventScroll: true })
}

export const useFocusScope: UseFocusScope = () => {
  const view = useRef<View>(null)
  // Read before a field inside takes the focus for itself.
  const [opener] = useState(() => document.activeElement)
  useEffect(() => {
    remember(opener)
    const scope: unknown = view.current
    if (scope instanceof HTMLElement) {
      scope.tabIndex = -1
      if ([opener, document.body].includes(document.activeElement))
        scope.focus({ preventScroll: true })
    }
    return () => queueMicrotask(handBack)
  }, [opener])
  return view
}

// react-native-web lets the space bar press only buttons.
addEventListener('keydown', event => {
  const { key, target, repeat } = event
  if (key !== ' ' || !(target instanceof HTMLElement)) return
  if (!target.matches(CHOICES)) return
  event.preventDefault()
  if (!repeat) target.click()
})
