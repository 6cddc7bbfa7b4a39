import type { OnSystemBack, OnUnhandledBack } from './types'

const SPARE_ENTRY = 'back'
/** Newest first, as on Android. */
const handlers: (() => boolean)[] = []

const hasDialog = (): boolean => document.querySelector('[aria-modal]') !== null

export const onSystemBack: OnSystemBack = handler => {
  handlers.unshift(handler)
  return () => void handlers.splice(handlers.indexOf(handler), 1)
}

/** The browser's Back uses up this entry, where it would otherwise leave the page. */
const keepSpareEntry = (): void => {
  if (history.state !== SPARE_ENTRY) history.pushState(SPARE_ENTRY, '')
}

/** A dialog of react-native-web hears nothing but Escape. */
const closeDialog = (): boolean =>
  hasDialog() &&
  document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }))

/** Acts on release, since a dialog opened on the press would take the release as its own Escape. */
const onEscape = (act: () => void, signal: AbortSignal): void => {
  let press: KeyboardEvent | null = null
  const notePress = (event: KeyboardEvent): void => {
    if (event.key === 'Escape' && !event.repeat)
      press = event.isComposing || hasDialog() ? null : event
  }
  const release = ({ key }: KeyboardEvent): void => {
    if (key !== 'Escape') return
    // A tool's own shortcut may have taken it.
    if (press && !press.defaultPrevented) act()
    press = null
  }
  // A text field stops the press from bubbling.
  addEventListener('keydown', notePress, { capture: true, signal })
  addEventListener('keyup', release, { signal })
}

export const onUnhandledBack: OnUnhandledBack = fallback => {
  const listening = new AbortController()
  const { signal } = listening
  const offer = (cause: 'back' | 'escape'): boolean =>
    handlers.some(handle => handle()) || fallback(cause)
  const goBack = (): void => {
    if (history.state === SPARE_ENTRY) return
    if (closeDialog() || offer('back')) keepSpareEntry()
    else history.back()
  }
  addEventListener('popstate', goBack, { signal })
  // Browsers skip an entry that was added before the user touched the page.
  addEventListener('click', keepSpareEntry, { capture: true, signal })
  onEscape(() => offer('escape'), signal)
  return () => listening.abort()
}
