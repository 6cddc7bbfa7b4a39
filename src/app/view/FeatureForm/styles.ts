import { StyleSheet } from 'react-native'

import { type Colors, radius, space, TOUCH_TARGET } from '/app/theme'

export const makeStyles = (colors: Colors) =>
  StyleSheet.create({
    card: { borderRadius: radius.list, backgroundColor: colors.successSoft },
    waiting: { backgroundColor: colors.warningSoft },
    missing: { backgroundColor: colors.errorSoft },
    summary: {
      minHeight: TOUCH_TARGET,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingHorizontal: 12,
      paddingVertical: space.s
    },
    details: { paddingHorizontal: 12, paddingBottom: 12, gap: space.s },
    camera: {
      width: 56,
      minHeight: 48,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.fieldBorder
    }
  })
