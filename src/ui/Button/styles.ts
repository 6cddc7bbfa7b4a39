import { StyleSheet } from 'react-native'

import { type Colors, space } from '/app/theme'

export const makeStyles = (colors: Colors) =>
  StyleSheet.create({
    button: {
      minHeight: 48,
      paddingHorizontal: space.m,
      paddingVertical: space.s,
      // A pill on one line, which stays a box on two.
      borderRadius: 26,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.s
    },
    grow: { flexGrow: 1 },
    wrapping: { flexShrink: 1 },
    label: { flexShrink: 1 },
    primary: { backgroundColor: colors.primary },
    danger: { backgroundColor: colors.error },
    secondary: {
      backgroundColor: colors.paper,
      borderColor: colors.fieldBorder,
      borderWidth: 1
    },
    text: { paddingHorizontal: 12 },
    disabled: { backgroundColor: colors.muted, borderColor: colors.muted }
  })
