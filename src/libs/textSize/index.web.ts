import { useMemo } from 'react'
import { useWindowDimensions } from 'react-native'

import type { SizeText } from './types'

const USUAL_REM = 16

export const sizeText: SizeText = (size, mostScale) =>
  Object.fromEntries(
    Object.entries(size).map(([property, points]: [string, number]) => {
      const rem = `${points / USUAL_REM}rem`
      return [
        property,
        mostScale ? `min(${rem}, ${points * mostScale}px)` : rem
      ]
    })
  )

/** No event tells of a new font size, so it is read again whenever the window changes. */
export const useFontScale = (): number => {
  const dimensions = useWindowDimensions()
  return useMemo(
    () =>
      dimensions.fontScale *
      (parseFloat(getComputedStyle(document.documentElement).fontSize) /
        USUAL_REM),
    [dimensions]
  )
}
