import { StyleSheet } from 'react-native'

import { type Colors, radius, space, TOUCH_TARGET } from '/app/theme'

export const makeStyles = (colors: Colors) =>
  StyleSheet.create({
    attributionTarget: {
      alignSelf: 'flex-start',
      maxWidth: '100%',
      minHeight: TOUCH_TARGET
    },
    attribution: {
      overflow: 'hidden',
      paddingHorizontal: space.s,
      paddingVertical: space.xs,
      borderRadius: radius.field,
      backgroundColor: colors.paper
    }
  })
