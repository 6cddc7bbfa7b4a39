import { StyleSheet } from 'react-native'

import { type Colors, radius } from '/app/theme'

export const makeStyles = (colors: Colors) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radius.list,
      backgroundColor: colors.muted
    },
    image: { width: '100%', height: '100%' },
    zoom: { flex: 1, overflow: 'hidden', backgroundColor: colors.ground },
    stage: { flex: 1, backgroundColor: colors.ground }
  })
