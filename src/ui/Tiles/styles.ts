import { StyleSheet } from 'react-native'

import { type Colors, radius, space } from '/app/theme'

export const makeStyles = (colors: Colors) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
    cell: { padding: space.xs },
    tile: {
      flexGrow: 1,
      minHeight: 68,
      paddingHorizontal: 2,
      paddingTop: 10,
      paddingBottom: 6,
      gap: space.xs,
      alignItems: 'center',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.list
    },
    row: {
      minHeight: 52,
      flexDirection: 'row',
      gap: 12,
      paddingHorizontal: 12,
      paddingTop: 6
    },
    label: { flexShrink: 1, maxWidth: '100%' }
  })
