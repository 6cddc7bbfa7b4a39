import { useWindowDimensions } from 'react-native'

import type { SizeText } from './types'

/** Phones scale text by themselves, and take the limit from `maxFontSizeMultiplier`. */
export const sizeText: SizeText = size => size

export const useFontScale = (): number => useWindowDimensions().fontScale
