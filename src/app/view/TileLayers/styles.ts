import { StyleSheet } from 'react-native'

import { type Colors, radius, space } from '/app/theme'

export const makeStyles = (colors: Colors) =>
  StyleSheet.create({
    attribution: {
      alignSelf: 'flex-start',
      maxWidth: '100%',
      paddingHorizontal: space.s,
      paddingVertical: space.xs,
      borderRadius: radius.field,
      backgroundColor: colors.paper
    }
  })
