import { StyleSheet } from 'react-native'

import { type Colors, radius, TOUCH_TARGET } from '/app/theme'

export const makeStyles = (colors: Colors) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
    cell: {
      width: '14.28%',
      minWidth: TOUCH_TARGET,
      height: TOUCH_TARGET + 2,
      alignItems: 'center',
      justifyContent: 'center'
    },
    ring: {
      padding: 2,
      borderWidth: 2,
      borderColor: 'transparent',
      borderRadius: radius.pill
    },
    chosen: { borderColor: colors.text },
    dot: {
      width: 30,
      height: 30,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.fieldBorder
    }
  })
