import { StyleSheet } from 'react-native'

import { type Colors, FLOATING_SHADOW, radius, space } from '/app/theme'

export const makeStyles = (colors: Colors) =>
  StyleSheet.create({
    anchor: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      alignItems: 'center',
      pointerEvents: 'box-none'
    },
    bar: {
      width: '100%',
      maxWidth: 560,
      padding: space.s,
      gap: space.s,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.paper,
      boxShadow: FLOATING_SHADOW
    }
  })
