import { StyleSheet } from 'react-native'

import { type Colors, FLOATING_SHADOW, radius, space } from '/app/theme'

export const TOOLBAR_WIDTH = 460

export const makeStyles = (colors: Colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.ground },
    area: { flex: 1, overflow: 'hidden' },
    overlay: {
      position: 'absolute',
      top: 0,
      right: 0,
      bottom: 0,
      left: 0,
      pointerEvents: 'box-none'
    },
    controls: {
      position: 'absolute',
      padding: space.s,
      gap: space.s,
      pointerEvents: 'box-none'
    },
    titleBar: {
      zIndex: 1,
      maxWidth: 440,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: 2,
      paddingVertical: 2,
      borderRadius: radius.pill,
      backgroundColor: colors.paper,
      boxShadow: FLOATING_SHADOW
    },
    title: { flex: 1, paddingHorizontal: space.xs },
    middle: {
      flex: 1,
      minHeight: 0,
      flexDirection: 'row',
      gap: space.s,
      pointerEvents: 'box-none'
    },
    notes: { flex: 1, minWidth: 0, gap: space.s, pointerEvents: 'box-none' },
    companions: { maxWidth: 440, gap: space.s, pointerEvents: 'box-none' },
    key: {
      flex: 1,
      minHeight: 0,
      alignItems: 'flex-start',
      justifyContent: 'flex-end',
      gap: space.s,
      pointerEvents: 'box-none'
    },
    buttons: {
      justifyContent: 'space-between',
      gap: space.s,
      pointerEvents: 'box-none'
    },
    hidden: { display: 'none' },
    group: { gap: space.s, pointerEvents: 'box-none' },
    toolbar: {
      alignSelf: 'center',
      width: '100%',
      maxWidth: TOOLBAR_WIDTH,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      padding: 6,
      paddingLeft: 10,
      borderRadius: 32,
      backgroundColor: colors.paper,
      boxShadow: FLOATING_SHADOW
    },
    compass: {
      width: 48,
      height: 48,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.paper,
      boxShadow: FLOATING_SHADOW
    },
    scale: {
      paddingHorizontal: 6,
      paddingBottom: 5,
      paddingTop: 2,
      borderRadius: 6,
      backgroundColor: colors.paper,
      opacity: 0.9,
      pointerEvents: 'none'
    },
    scaleLine: {
      height: 5,
      borderWidth: 2,
      borderTopWidth: 0,
      borderColor: colors.text
    }
  })
