import { StyleSheet } from 'react-native'

import { type Colors, fonts, space } from '/app/theme'
import { sizeText } from '/libs/textSize'

export const makeStyles = (colors: Colors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      borderBottomWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.paper
    },
    head: { borderTopWidth: 1, backgroundColor: colors.ground },
    marked: { backgroundColor: colors.primarySoft },
    pinned: {
      flexDirection: 'row',
      borderRightWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.ground
    },
    slot: { flexDirection: 'row' },
    cell: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.xs,
      paddingHorizontal: 12
    },
    numeric: { justifyContent: 'flex-end' },
    text: { flexShrink: 1 },
    value: {
      flexShrink: 1,
      fontFamily: fonts.regular,
      ...sizeText({ fontSize: 14 }),
      fontVariant: ['tabular-nums'],
      color: colors.text
    },
    link: { color: colors.primary },
    absent: {
      fontStyle: 'italic',
      paddingRight: 2,
      color: colors.textSecondary
    },
    stale: { opacity: 0.45 }
  })

export type GridStyles = ReturnType<typeof makeStyles>
