import { StyleSheet } from 'react-native'

import { type Colors, radius, space, TOUCH_TARGET } from '/app/theme'

export const makeStyles = (colors: Colors) =>
  StyleSheet.create({
    row: {
      minHeight: TOUCH_TARGET,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.m
    },
    texts: { flex: 1 },
    track: {
      width: 52,
      height: 32,
      padding: 3,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.fieldBorder,
      backgroundColor: colors.muted
    },
    trackOn: {
      alignItems: 'flex-end',
      borderColor: colors.primary,
      backgroundColor: colors.primary
    },
    thumb: {
      width: 24,
      height: 24,
      borderRadius: radius.pill,
      backgroundColor: colors.fieldBorder
    },
    thumbOn: { backgroundColor: colors.onPrimary }
  })
