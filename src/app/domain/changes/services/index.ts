export { setEditAuthor } from './editAuthor'
export { listFeatureChanges, listHistory } from './history'
export { redo, undo, undoState } from './undo'
export { readVersion, restoreVersion } from './versions'
