import { StyleSheet } from 'react-native'

import { type Colors, space, TOUCH_TARGET } from '/app/theme'

export const makeStyles = (colors: Colors) =>
  StyleSheet.create({
    group: {
      flexDirection: 'row',
      // The gaps draw the dividers, also between the rows that long labels wrap into.
      flexWrap: 'wrap',
      gap: 1,
      borderRadius: TOUCH_TARGET / 2 + 1,
      borderWidth: 1,
      borderColor: colors.fieldBorder,
      backgroundColor: colors.fieldBorder,
      overflow: 'hidden'
    },
    segment: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: TOUCH_TARGET,
      minHeight: TOUCH_TARGET,
      paddingHorizontal: space.s,
      flexDirection: 'row',
      gap: space.xs + 2,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.paper
    },
    label: { flexShrink: 1 },
    selected: { backgroundColor: colors.primarySoft }
  })
