import { StyleSheet } from 'react-native'

import { type Colors, radius } from '/app/theme'

export const makeStyles = (colors: Colors) =>
  StyleSheet.create({
    verbatim: {
      padding: 12,
      borderRadius: radius.list,
      backgroundColor: colors.ground
    }
  })
