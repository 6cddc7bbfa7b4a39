import { StyleSheet } from 'react-native'

import { type Colors, radius, space } from '/app/theme'

export const makeStyles = (colors: Colors) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
    cell: { padding: space.xs },
    tile: {
      flexGrow: 1,
      minHeight: 68,
      padding: space.xs,
      gap: space.xs,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.list
    }
  })
