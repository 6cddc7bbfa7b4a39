import { StyleSheet } from 'react-native'

import { type Colors, FLOATING_SHADOW, space, TOUCH_TARGET } from '/app/theme'

export const makeStyles = (colors: Colors) =>
  StyleSheet.create({
    card: {
      flexShrink: 1,
      minWidth: 150,
      maxWidth: 220,
      maxHeight: 340,
      borderRadius: 12,
      backgroundColor: colors.paper,
      boxShadow: FLOATING_SHADOW
    },
    head: {
      minHeight: TOUCH_TARGET,
      paddingHorizontal: 12,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: space.s
    },
    // On phones a growing list would stretch the card to its limit.
    scroller: { flexGrow: 0 },
    body: { paddingBottom: space.xs },
    layerName: { paddingHorizontal: 12, paddingTop: space.xs },
    row: {
      minHeight: 30,
      paddingLeft: space.s,
      paddingRight: 12,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6
    },
    columns: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: 152 },
    cell: { minHeight: 24, minWidth: 76, paddingLeft: 12 },
    target: { minHeight: TOUCH_TARGET },
    label: { flexShrink: 1 },
    hiddenSwatch: { opacity: 0.25 },
    hiddenLabel: { textDecorationLine: 'line-through' },
    heat: { paddingHorizontal: 12, paddingVertical: space.xs },
    heatEnds: { justifyContent: 'space-between' }
  })
