import type { Shortcuts } from './types'

/** React Native gives no key events outside a text field, so every shortcut also has a button. */
export const useShortcuts: (shortcuts: Shortcuts) => void = () => undefined
