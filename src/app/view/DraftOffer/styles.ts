import { StyleSheet } from 'react-native'

import { FLOATING_SHADOW, radius } from '/app/theme'

export const styles = StyleSheet.create({
  offer: {
    maxWidth: 400,
    borderRadius: radius.list,
    boxShadow: FLOATING_SHADOW
  }
})
