import { StyleSheet } from 'react-native'

import { type Colors, radius, space, TOUCH_TARGET } from '/app/theme'

export const makeStyles = (colors: Colors) =>
  StyleSheet.create({
    figures: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: space.s,
      borderWidth: 1,
      borderRadius: radius.list,
      borderColor: colors.border
    },
    figure: { width: '50%', padding: space.s },
    bar: { minHeight: TOUCH_TARGET, justifyContent: 'center', gap: 2 },
    barLabel: { flex: 1 }
  })
