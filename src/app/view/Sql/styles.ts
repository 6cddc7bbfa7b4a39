import { StyleSheet } from 'react-native'

import { space, TOUCH_TARGET } from '/app/theme'

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  editor: { flexGrow: 0, flexShrink: 1 },
  editorBeside: { flexGrow: 0, flexShrink: 0, width: '38%' },
  editorBody: { paddingHorizontal: space.m, paddingTop: space.s },
  runRow: { alignItems: 'flex-end' },
  output: { minHeight: 120 },
  outputWithLargeText: { minHeight: '62%' },
  tabs: { paddingHorizontal: space.m, paddingTop: space.m },
  pane: { padding: space.m, gap: space.m },
  summary: { paddingHorizontal: space.m, paddingVertical: space.s },
  count: { justifyContent: 'space-between', minHeight: TOUCH_TARGET }
})
