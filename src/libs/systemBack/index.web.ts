import type { OnSystemBack, OnUnhandledBack } from './types'

const SPARE_ENTRY = 'back'
/** Newest first, as on Android. */
const handlers: (() => boolean)[] = []

const hasDialog = (): boolean => document.querySelector('[aria-modal]') !== null

export const onSystemBack: OnSystemBack = handler => {
  const listen = (event: KeyboardEvent): void => {
    // An open dialog takes Escape for itself, and so may a tool's own shortcut.
    const taken = event.defaultPrevented || hasDialog()
    if (event.key === 'Escape' && !taken) handler()
  }
  window.addEventListener('keydown', listen)
  handlers.unshift(handler)
  return () => {
    window.removeEventListener('keydown', listen)
    handlers.splice(handlers.indexOf(handler), 1)
  }
}

/** The browser's Back uses up this entry, where it would otherwise leave the page. */
const keepSpareEntry = (): void => {
  if (history.state !== SPARE_ENTRY) history.pushState(SPARE_ENTRY, '')
}

/** A dialog of react-native-web hears nothing but Escape. */
const closeDialog = (): boolean =>
  hasDialog() &&
  document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }))

export const onUnhandledBack: OnUnhandledBack = fallback => {
  const listen = (): void => {
    if (history.state === SPARE_ENTRY) return
    const taken = [closeDialog, ...handlers, fallback].some(handle => handle())
    if (taken) keepSpareEntry()
    else history.back()
  }
  window.addEventListener('popstate', listen)
  // Browsers skip an entry that was added before the user touched the page.
  window.addEventListener('click', keepSpareEntry, true)
  return () => {
    window.removeEventListener('popstate', listen)
    window.removeEventListener('click', keepSpareEntry, true)
  }
}
