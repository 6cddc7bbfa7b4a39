import { StyleSheet } from 'react-native'

import { space } from '/app/theme'

export const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs
  },
  titles: { flex: 1, paddingVertical: 6, paddingHorizontal: space.xs },
  indented: { paddingLeft: 12 }
})
