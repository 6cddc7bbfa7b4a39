/** The names inside every layer file. Attribute columns are named by field id. */
export const FEATURE_TABLE = 'features'
export const ID_COLUMN = 'fid'
export const GEOMETRY_COLUMN = 'geom'
/** Boxes in the layer's CRS. It has no triggers: whoever writes a feature writes its box. */
export const RTREE_TABLE = `rtree_${FEATURE_TABLE}_${GEOMETRY_COLUMN}`

/** Imported fields are numbered from 1 in file order. */
export const importedFieldId = (index: number): string => `f${index + 1}`
