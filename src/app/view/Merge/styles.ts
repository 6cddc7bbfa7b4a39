import { StyleSheet } from 'react-native'

import { type Colors, radius, space, TOUCH_TARGET } from '/app/theme'

export const makeStyles = (colors: Colors) =>
  StyleSheet.create({
    versions: { alignItems: 'stretch' },
    version: {
      flex: 1,
      minHeight: TOUCH_TARGET,
      gap: space.xs,
      padding: space.s + space.xs,
      borderWidth: 2,
      borderRadius: radius.list,
      borderColor: colors.border
    },
    chosen: {
      borderColor: colors.primary,
      backgroundColor: colors.primarySoft
    },
    sideName: { flex: 1 },
    photo: {
      width: 60,
      height: 60,
      borderRadius: radius.field,
      backgroundColor: colors.muted
    }
  })
