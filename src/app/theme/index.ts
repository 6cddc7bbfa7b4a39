import { useMemo, useSyncExternalStore } from 'react'
import { Appearance, useWindowDimensions } from 'react-native'

import { useFontScale } from '/libs/textSize'

import { type Colors, darkColors, lightColors } from './colors'
import { LARGE_TEXT, WIDE_WINDOW } from './metrics'

export type { Colors } from './colors'
export * from './metrics'

export interface Theme {
  scheme: 'light' | 'dark'
  colors: Colors
}

const light: Theme = { scheme: 'light', colors: lightColors }
const dark: Theme = { scheme: 'dark', colors: darkColors }

const themeOf = (scheme?: string | null): Theme =>
  scheme === 'dark' ? dark : light

// Asked only once: a browser that is asked again just as the scheme changes sends no event for it.
let current = themeOf(Appearance.getColorScheme())
const listeners = new Set<() => void>()
Appearance.addChangeListener(({ colorScheme }) => {
  current = themeOf(colorScheme)
  listeners.forEach(listener => listener())
})

const subscribe = (listener: () => void): (() => void) => {
  listeners.add(listener)
  return () => void listeners.delete(listener)
}

export const useTheme = (): Theme =>
  useSyncExternalStore(subscribe, () => current)

/** The system's text is so large that what stood side by side must stand one under another. */
export const useHasLargeText = (): boolean => useFontScale() >= LARGE_TEXT

export const useIsWide = (): boolean =>
  useWindowDimensions().width >= WIDE_WINDOW

export const useStyles = <Styles>(
  makeStyles: (colors: Colors) => Styles
): Styles => {
  const { colors } = useTheme()
  return useMemo(() => makeStyles(colors), [makeStyles, colors])
}
