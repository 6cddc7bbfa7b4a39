import { StyleSheet } from 'react-native'

import { type Colors, radius, space } from '/app/theme'

export const makeStyles = (colors: Colors) =>
  StyleSheet.create({
    state: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.s,
      paddingVertical: space.l
    },
    disc: {
      width: 72,
      height: 72,
      marginBottom: space.s,
      borderRadius: radius.pill,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.primarySoft
    },
    message: { maxWidth: 340 },
    actions: { width: '100%', maxWidth: 320, marginTop: space.m, gap: space.s }
  })
