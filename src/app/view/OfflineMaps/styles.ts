import { StyleSheet } from 'react-native'

import { space } from '/app/theme'

export const styles = StyleSheet.create({
  underRow: { paddingHorizontal: space.m, paddingBottom: space.m }
})
