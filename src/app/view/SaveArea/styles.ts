import { StyleSheet } from 'react-native'

import type { Colors } from '/app/theme'

export const makeStyles = (colors: Colors) =>
  StyleSheet.create({
    shade: {
      position: 'absolute',
      inset: 0,
      borderColor: colors.backdrop,
      pointerEvents: 'none'
    },
    frame: { flex: 1, borderWidth: 3, borderColor: colors.primary }
  })
