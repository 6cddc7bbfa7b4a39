import { StyleSheet, type TextStyle } from 'react-native'

import { fonts } from '/app/theme'
import { sizeText } from '/libs/textSize'

export const SIZES = {
  title: { fontSize: 20, lineHeight: 26 },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22 },
  small: { fontSize: 14, lineHeight: 19 },
  label: { fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 12, lineHeight: 16 }
}

const set = (variant: keyof typeof SIZES, fontFamily: string): TextStyle => ({
  fontFamily,
  ...sizeText(SIZES[variant])
})

export const variants = StyleSheet.create({
  title: set('title', fonts.bold),
  body: set('body', fonts.regular),
  strong: set('strong', fonts.bold),
  small: set('small', fonts.regular),
  label: set('label', fonts.bold),
  caption: set('caption', fonts.regular)
})
