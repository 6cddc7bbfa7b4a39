import { useEffect, useEffectEvent } from 'react'

import type { Shortcuts } from './types'

const handlers: ((event: KeyboardEvent) => boolean)[] = []

const keyName = ({
  ctrlKey,
  metaKey,
  altKey,
  shiftKey,
  key
}: KeyboardEvent): string =>
  [
    (ctrlKey || metaKey) && 'mod',
    altKey && 'alt',
    shiftKey && 'shift',
    key.toLowerCase()
  ]
    .filter(Boolean)
    .join('+')

const belongsToControl = ({ target, key }: KeyboardEvent): boolean => {
  const pressable =
    key === 'Enter' || key === ' '
      ? ', button, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]'
      : ''
  return (
    target instanceof Element &&
    target.closest(`input, textarea, select, [aria-modal=true]${pressable}`) !==
      null
  )
}

addEventListener('keydown', event => {
  if (belongsToControl(event)) return
  if (handlers.some(handle => handle(event))) event.preventDefault()
})

export const useShortcuts = (shortcuts: Shortcuts): void => {
  const run = useEffectEvent((event: KeyboardEvent): boolean => {
    const action = shortcuts[keyName(event)]
    action?.()
    return action !== undefined
  })
  useEffect(() => {
    const handle = (event: KeyboardEvent): boolean => run(event)
    handlers.unshift(handle)
    return () => void handlers.splice(handlers.indexOf(handle), 1)
  }, [])
}
