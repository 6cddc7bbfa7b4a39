import { StyleSheet } from 'react-native'

import { type Colors, radius, space, TOUCH_TARGET } from '/app/theme'

export const makeStyles = (colors: Colors) =>
  StyleSheet.create({
    chip: {
      minHeight: TOUCH_TARGET,
      minWidth: TOUCH_TARGET,
      maxWidth: '100%',
      paddingHorizontal: 14,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.xs + 2,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.fieldBorder,
      backgroundColor: colors.paper
    },
    selected: { backgroundColor: colors.primary, borderColor: colors.primary },
    label: { flexShrink: 1 }
  })
