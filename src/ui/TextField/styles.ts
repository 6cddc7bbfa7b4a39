import { StyleSheet } from 'react-native'

import { type Colors, fonts, space } from '/app/theme'
import { sizeText } from '/libs/textSize'

export const makeStyles = (colors: Colors) =>
  StyleSheet.create({
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 50,
      paddingHorizontal: 15,
      paddingVertical: 12,
      fontFamily: fonts.regular,
      ...sizeText({ fontSize: 16 }),
      color: colors.text,
      outlineWidth: 0,
      outlineStyle: 'solid'
    },
    multiline: { minHeight: 96, textAlignVertical: 'top' },
    trailing: { paddingRight: space.xs }
  })
