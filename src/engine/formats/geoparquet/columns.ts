import type { SchemaTree } from 'hyparquet'

import type { FieldType } from '/geo/fields'

export interface Column {
  /** From the row down through its structs. */
  path: string[]
  type: FieldType | undefined
}

const typeOf = ({ element, children }: SchemaTree): FieldType | undefined => {
  const kind = `${element.logical_type?.type} ${element.converted_type}`
  if (children.length > 0 || /JSON/.test(kind)) return 'json'
  if (/DATE/.test(kind)) return 'date'
  if (/TIMESTAMP/.test(kind) || element.type === 'INT96') return 'datetime'
  if (/DECIMAL|FLOAT16/.test(kind) || /FLOAT|DOUBLE/.test(element.type ?? ''))
    return 'number'
  if (element.type === 'BOOLEAN') return 'boolean'
  if (/INT/.test(element.type ?? '')) return 'integer'
  return /STRING|UTF8|UUID|ENUM/.test(kind) ? 'string' : undefined
}

const isStruct = ({ element, children }: SchemaTree): boolean =>
  children.length > 0 &&
  element.repetition_type !== 'REPEATED' &&
  !/LIST|MAP|VARIANT/.test(
    `${element.logical_type?.type} ${element.converted_type}`
  )

/** An index of boxes that the metadata does not mention, as in Overture's files, or a column of no type. */
const holdsNoData = ({ element, children }: SchemaTree): boolean =>
  element.logical_type?.type === 'NULL' ||
  (element.name === 'bbox' &&
    children.length === 4 &&
    children.some(child => child.element.name === 'xmin'))

/** Structs are flattened, as GDAL does. Lists and maps become JSON. */
export const columnsOf = (node: SchemaTree): Column[] => {
  if (holdsNoData(node)) return []
  return isStruct(node)
    ? node.children.flatMap(columnsOf)
    : [{ path: node.path, type: typeOf(node) }]
}
