import { StyleSheet } from 'react-native'

export const styles = StyleSheet.create({
  italic: { fontStyle: 'italic' },
  link: { textDecorationLine: 'underline' },
  block: { flexShrink: 1 },
  item: { alignItems: 'flex-start' }
})
