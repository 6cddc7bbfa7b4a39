// Dragging is native, through Reanimated. A test reorders by firing `reorder` on the list.
const { FlatList } = require('react-native')

module.exports = {
  __esModule: true,
  default: FlatList,
  useReorderableDrag: () => () => undefined,
  reorderItems: (items, from, to) =>
    items.toSpliced(from, 1).toSpliced(to, 0, items[from])
}
