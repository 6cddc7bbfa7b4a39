import { StyleSheet } from 'react-native'

import { type Colors, radius, space, TOUCH_TARGET } from '/app/theme'

export const makeStyles = (colors: Colors) =>
  StyleSheet.create({
    renderers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
    renderer: {
      flexGrow: 1,
      minWidth: TOUCH_TARGET,
      minHeight: 56,
      gap: 2,
      paddingHorizontal: 2,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.list,
      borderWidth: 1,
      borderColor: colors.border
    },
    marker: {
      width: TOUCH_TARGET + 6,
      height: TOUCH_TARGET + 2,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.list,
      borderWidth: 1,
      borderColor: colors.border
    },
    chosen: {
      borderColor: colors.primary,
      backgroundColor: colors.primarySoft
    },
    classEditor: { padding: 12, gap: space.s },
    plot: { height: 96, marginHorizontal: TOUCH_TARGET / 4 },
    handle: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      width: TOUCH_TARGET,
      marginLeft: -TOUCH_TARGET / 2,
      alignItems: 'center',
      cursor: 'pointer'
    },
    handleLine: { flex: 1, width: 2, backgroundColor: colors.text },
    handleKnob: {
      width: 18,
      height: 18,
      borderRadius: radius.pill,
      borderWidth: 3,
      borderColor: colors.text,
      backgroundColor: colors.paper
    },
    ends: { justifyContent: 'space-between' }
  })
