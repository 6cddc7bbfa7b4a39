import { useMemo } from 'react'
import { useColorScheme, useWindowDimensions } from 'react-native'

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

export const useTheme = (): Theme =>
  useColorScheme() === 'dark' ? dark : light

export const useIsWide = (): boolean =>
  useWindowDimensions().width >= WIDE_WINDOW

export const useStyles = <Styles>(
  makeStyles: (colors: Colors) => Styles
): Styles => {
  const { colors } = useTheme()
  return useMemo(() => makeStyles(colors), [makeStyles, colors])
}
