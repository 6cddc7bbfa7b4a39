import { StyleSheet } from 'react-native'

import { type Colors, radius, space } from '/app/theme'

export const makeStyles = (colors: Colors) =>
  StyleSheet.create({
    field: { paddingTop: space.s, gap: space.xs },
    box: {
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: 1,
      borderColor: colors.fieldBorder,
      borderRadius: radius.field,
      backgroundColor: colors.paper
    },
    focused: {
      borderColor: colors.primary,
      boxShadow: `0px 0px 0px 1px ${colors.primary}`
    },
    invalid: { borderColor: colors.error },
    label: {
      position: 'absolute',
      top: 0,
      transform: [{ translateY: '-56%' }],
      left: 11,
      maxWidth: '90%',
      paddingHorizontal: space.xs,
      borderRadius: 4,
      backgroundColor: colors.paper,
      pointerEvents: 'none'
    },
    note: { paddingHorizontal: space.m }
  })
