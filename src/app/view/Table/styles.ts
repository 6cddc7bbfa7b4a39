import { StyleSheet } from 'react-native'

import { type Colors, radius, space, TOUCH_TARGET } from '/app/theme'

export const makeStyles = (colors: Colors) =>
  StyleSheet.create({
    tools: {
      paddingHorizontal: space.m,
      paddingVertical: space.s,
      columnGap: space.m
    },
    search: { flexGrow: 1, flexShrink: 1, flexBasis: 320, maxWidth: 480 },
    chips: { flexShrink: 1 },
    filter: {
      flexBasis: '100%',
      paddingLeft: 12,
      borderRadius: radius.list,
      backgroundColor: colors.primarySoft
    },
    filterText: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
    headOnly: { height: TOUCH_TARGET + 2 },
    progress: {
      paddingLeft: space.m,
      minHeight: TOUCH_TARGET,
      justifyContent: 'center',
      borderTopWidth: 1,
      borderColor: colors.border
    },
    pager: {
      justifyContent: 'center',
      padding: space.xs,
      borderTopWidth: 1,
      borderColor: colors.border
    },
    pageNumber: {
      flex: 1,
      maxWidth: 240,
      minHeight: TOUCH_TARGET,
      justifyContent: 'center'
    }
  })
