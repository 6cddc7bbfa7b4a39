import { StyleSheet } from 'react-native'

import { type Colors, READING_WIDTH, space } from '/app/theme'

export const makeStyles = (colors: Colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.paper },
    ground: { backgroundColor: colors.ground },
    head: {
      backgroundColor: colors.paper,
      borderBottomWidth: 1,
      borderBottomColor: colors.border
    },
    column: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
    fill: { flex: 1 },
    body: { flexGrow: 1, padding: space.m, gap: space.l },
    foot: {
      backgroundColor: colors.paper,
      borderTopWidth: 1,
      borderTopColor: colors.border
    },
    buttons: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: space.s,
      paddingHorizontal: space.m,
      paddingVertical: 12
    }
  })
