import { StyleSheet } from 'react-native'

import { type Colors, FLOATING_SHADOW, radius, space } from '/app/theme'

export const makeStyles = (colors: Colors) =>
  StyleSheet.create({
    toast: {
      maxWidth: 420,
      minHeight: 48,
      marginHorizontal: space.m,
      paddingLeft: space.m,
      paddingRight: space.xs,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.s,
      borderRadius: radius.sheet + 8,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.paper,
      boxShadow: FLOATING_SHADOW
    },
    passive: { pointerEvents: 'none' },
    message: { flexShrink: 1, paddingVertical: space.s, paddingRight: 12 }
  })
