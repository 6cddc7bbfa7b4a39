import { StyleSheet } from 'react-native'

import { type Colors, radius, space } from '/app/theme'

export const makeStyles = (colors: Colors) =>
  StyleSheet.create({
    dropZone: {
      position: 'absolute',
      inset: space.m,
      zIndex: 1,
      justifyContent: 'center',
      pointerEvents: 'none',
      opacity: 0.94,
      borderWidth: 2,
      borderRadius: radius.list,
      borderStyle: 'dashed',
      borderColor: colors.primary,
      backgroundColor: colors.paper
    },
    table: {
      flexGrow: 0,
      borderWidth: 1,
      borderRadius: radius.list,
      borderColor: colors.border
    },
    column: { minWidth: 72, maxWidth: 200, flexGrow: 1 },
    columns: { flexGrow: 1 },
    heading: { padding: space.s, backgroundColor: colors.ground },
    cell: {
      paddingHorizontal: space.s,
      paddingVertical: space.xs,
      borderTopWidth: 1,
      borderColor: colors.border
    }
  })
