import { StyleSheet } from 'react-native'

import { type Colors, FLOATING_SHADOW, radius, TOUCH_TARGET } from '/app/theme'

export const makeStyles = (colors: Colors) =>
  StyleSheet.create({
    button: {
      minWidth: TOUCH_TARGET,
      minHeight: TOUCH_TARGET,
      borderRadius: radius.pill,
      alignItems: 'center',
      justifyContent: 'center'
    },
    captioned: {
      alignSelf: 'stretch',
      justifyContent: 'flex-start',
      minWidth: 52,
      minHeight: 52,
      paddingHorizontal: 3,
      paddingVertical: 5,
      borderRadius: radius.list,
      gap: 2
    },
    shrinking: { flexShrink: 1 },
    caption: { maxWidth: '100%' },
    narrow: { minWidth: TOUCH_TARGET, paddingHorizontal: 2 },
    floating: {
      minWidth: 48,
      minHeight: 48,
      backgroundColor: colors.paper,
      boxShadow: FLOATING_SHADOW
    },
    filled: { minWidth: 52, minHeight: 52, backgroundColor: colors.primary },
    active: { backgroundColor: colors.primarySoft }
  })
