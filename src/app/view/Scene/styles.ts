import { StyleSheet } from 'react-native'

import { type Colors, space } from '/app/theme'

export const makeStyles = (colors: Colors) =>
  StyleSheet.create({
    starting: {
      position: 'absolute',
      top: 0,
      right: 0,
      bottom: 0,
      left: 0,
      justifyContent: 'center',
      padding: space.l,
      backgroundColor: colors.ground
    }
  })
