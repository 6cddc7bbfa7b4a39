import { StyleSheet } from 'react-native'

import { type Colors, radius, space } from '/app/theme'

export const makeStyles = (colors: Colors) =>
  StyleSheet.create({
    margin: {
      flex: 1,
      justifyContent: 'center',
      margin: space.m,
      pointerEvents: 'box-none'
    },
    dialog: {
      alignSelf: 'center',
      width: '100%',
      maxWidth: 460,
      maxHeight: '88%',
      paddingTop: space.s,
      borderRadius: radius.sheet,
      backgroundColor: colors.paper,
      overflow: 'hidden'
    },
    scroller: { flexGrow: 0 },
    body: { padding: space.m, paddingTop: space.s, gap: space.m },
    foot: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: space.s,
      padding: space.m,
      paddingTop: space.s
    }
  })
