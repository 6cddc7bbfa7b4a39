import type { TextStyle } from 'react-native'

/** In points, at the system's usual text size. */
export interface TextSize {
  fontSize: number
  lineHeight?: number
}

/** A style that follows the system's text size, up to `mostScale` times. */
export type SizeText = (size: TextSize, mostScale?: number) => TextStyle
