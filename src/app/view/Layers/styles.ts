import { StyleSheet } from 'react-native'

import { type Colors, radius, space, TOUCH_TARGET } from '/app/theme'

export const makeStyles = (colors: Colors) =>
  StyleSheet.create({
    list: { flexGrow: 0, flexShrink: 1 },
    rows: { paddingHorizontal: space.m, paddingBottom: space.m },
    row: {
      marginTop: space.s,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.list,
      backgroundColor: colors.paper,
      overflow: 'hidden'
    },
    handle: {
      width: TOUCH_TARGET,
      height: TOUCH_TARGET + 8,
      marginRight: -space.s,
      alignItems: 'center',
      justifyContent: 'center',
      ...({ touchAction: 'none' } as object)
    },
    status: { paddingHorizontal: 12 },
    foot: { paddingTop: space.m }
  })
