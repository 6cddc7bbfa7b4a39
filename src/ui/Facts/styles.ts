import { StyleSheet } from 'react-native'

import { space, TOUCH_TARGET } from '/app/theme'

export const styles = StyleSheet.create({
  fact: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: space.s
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  label: { flex: 1 },
  value: { flex: 2, minWidth: 0 }
})
