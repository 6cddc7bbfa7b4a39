import { StyleSheet } from 'react-native'

import { space } from '/app/theme'

export const styles = StyleSheet.create({
  clearable: { flexDirection: 'row', alignItems: 'flex-start' },
  clear: { marginTop: space.s }
})
