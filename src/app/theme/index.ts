import { useMemo, useSyncExternalStore } from 'react'
import { Appearance, useWindowDimensions } from 'react-native'

import { type Colors, darkColors, lightColors } from './colors'
import { WIDE_WINDOW } from './metrics'

export type { Colors } from './colors'
export * from './metrics'

export interface Theme {
  scheme: 'light' | 'dark'
  colors: Colors
}

const light: Theme = { scheme: 'light', colors: lightColors }
const dark: Theme = { scheme: 'dark', colors: darkColors }

const onSchemeChange = (listener: () => void): (() => void) => {
  const subscription = Appearance.addChangeListener(listener)
  return () => subscription.remove()
}

// Not `useColorScheme`: on the web it subscribes anew on each render, and so misses a change.
export const useTheme = (): Theme =>
  useSyncExternalStore(onSchemeChange, () =>
    Appearance.getColorScheme() === 'dark' ? dark : light
  )

export const useIsWide = (): boolean =>
  useWindowDimensions().width >= WIDE_WINDOW

export const useStyles = <Styles>(
  makeStyles: (colors: Colors) => Styles
): Styles => {
  const { colors } = useTheme()
  return useMemo(() => makeStyles(colors), [makeStyles, colors])
}
