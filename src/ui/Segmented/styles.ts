import { StyleSheet } from 'react-native'

import { type Colors, radius, space, TOUCH_TARGET } from '/app/theme'

export const makeStyles = (colors: Colors) =>
  StyleSheet.create({
    group: {
      flexDirection: 'row',
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.fieldBorder,
      backgroundColor: colors.paper,
      overflow: 'hidden'
    },
    segment: {
      flexGrow: 1,
      flexShrink: 1,
      minHeight: TOUCH_TARGET,
      paddingHorizontal: space.s,
      flexDirection: 'row',
      gap: space.xs + 2,
      alignItems: 'center',
      justifyContent: 'center'
    },
    divided: { borderLeftWidth: 1, borderLeftColor: colors.fieldBorder },
    selected: { backgroundColor: colors.primarySoft }
  })
