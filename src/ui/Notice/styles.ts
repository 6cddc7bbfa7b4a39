import { StyleSheet } from 'react-native'

import { radius, space } from '/app/theme'

export const styles = StyleSheet.create({
  notice: { padding: 12, gap: space.s, borderRadius: radius.list },
  line: { flexDirection: 'row', gap: 12 },
  texts: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.s
  }
})
