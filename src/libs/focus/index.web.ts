import { useEffect, useRef, useState } from 'react'
import type { View } from 'react-native'

import type { UseFocusScope } from './types'

const FIELDS = 'input, textarea'
const CHOICES = '[role=radio], [role=checkbox], [role=switch], [role=tab]'

const MOST_REMEMBERED = 100

/** Newest first. A sheet replaces the one that opened it, so the way back may be several steps long. */
let trail: HTMLElement[] = []

addEventListener('focusin', ({ target }) => {
  // Going back to a text field would raise a phone's keyboard.
  if (target instanceof HTMLElement && !target.matches(FIELDS))
    trail = [
      target,
      ...trail.filter(known => known.isConnected && known !== target)
    ].slice(0, MOST_REMEMBERED)
})

const handBack = (): void => {
  for (const element of trail)
    if (
      document.activeElement === document.body &&
      !element.closest('[aria-hidden=true]')
    )
      element.focus({ preventScroll: true })
}

export const useFocusScope: UseFocusScope = () => {
  const view = useRef<View>(null)
  const [opener] = useState(() => document.activeElement)
  useEffect(() => {
    const scope: unknown = view.current
    // A field may have taken the focus for itself.
    const isFree =
      document.activeElement === opener ||
      !document.activeElement?.matches(FIELDS)
    if (scope instanceof HTMLElement && isFree) {
      scope.tabIndex = -1
      scope.focus({ preventScroll: true })
    }
    // By then, whatever replaces this view has taken the focus.
    return () => void requestAnimationFrame(handBack)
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
