import { StyleSheet } from 'react-native'

import { type Colors, FLOATING_SHADOW, radius, space } from '/app/theme'

export const SIDE_PANEL_WIDTH = 400

export const makeStyles = (colors: Colors) =>
  StyleSheet.create({
    sheet: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.paper,
      boxShadow: FLOATING_SHADOW
    },
    side: {
      position: 'absolute',
      left: 0,
      top: 0,
      bottom: 0,
      width: SIDE_PANEL_WIDTH,
      paddingTop: space.s,
      backgroundColor: colors.paper,
      boxShadow: FLOATING_SHADOW
    },

    grip: {
      alignSelf: 'center',
      width: 40,
      height: 4,
      marginTop: space.s,
      borderRadius: radius.pill,
      backgroundColor: colors.border
    },
    content: { flexShrink: 1, flexGrow: 1, minHeight: 0 },
    hidden: { display: 'none' },
    body: {
      paddingHorizontal: space.m,
      paddingTop: space.xs,
      paddingBottom: space.m,
      gap: space.m
    },
    foot: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: space.s,
      paddingHorizontal: space.m,
      paddingVertical: 12,
      borderTopWidth: 1,
      borderTopColor: colors.border
    }
  })
