import { StyleSheet } from 'react-native'

import { type Colors, radius } from '/app/theme'

export const makeStyles = (colors: Colors) =>
  StyleSheet.create({
    track: {
      height: 6,
      borderRadius: radius.pill,
      backgroundColor: colors.muted,
      overflow: 'hidden'
    },
    done: { height: '100%', backgroundColor: colors.primary }
  })
