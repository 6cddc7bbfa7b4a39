import { StyleSheet } from 'react-native'

export const styles = StyleSheet.create({
  card: { paddingHorizontal: 12, paddingTop: 12 },
  origin: { flexGrow: 1 }
})
