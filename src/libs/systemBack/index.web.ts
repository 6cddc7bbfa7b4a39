import type { OnSystemBack } from './types'

export const onSystemBack: OnSystemBack = handler => {
  const listen = (event: KeyboardEvent): void => {
    // An open dialog takes Escape for itself, and so may a tool's own shortcut.
    const taken =
      event.defaultPrevented || document.querySelector('[aria-modal]')
    if (event.key === 'Escape' && !taken) handler()
  }
  window.addEventListener('keydown', listen)
  return () => window.removeEventListener('keydown', listen)
}
