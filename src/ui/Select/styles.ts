import { StyleSheet } from 'react-native'

import { space } from '/app/theme'

export const styles = StyleSheet.create({
  control: {
    flex: 1,
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingLeft: 15,
    paddingRight: 12,
    paddingVertical: space.s
  },
  value: { flex: 1 }
})
