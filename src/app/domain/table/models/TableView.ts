import type { FieldValue } from '/geo/fields'
import type { Box } from '/geo/types'

/** As typed, and as checked SQL over the feature table's columns. */
export interface Filter {
  text: string
  sql: string
}

export interface Sort {
  fieldId: string
  descending: boolean
}

/** Which rows the table shows. All the parts hold together. */
export interface Selection {
  filter: Filter | null
  search: string
  /** WGS 84. */
  inBox: Box | null
  editedOnly: boolean
}

export const EVERY_ROW: Selection = {
  filter: null,
  search: '',
  inBox: null,
  editedOnly: false
}

export const PAGE_SIZE = 50

export interface TableRow {
  id: number
  /** By field id. Long text is cut short, and binary values are their number of bytes. */
  cells: Record<string, FieldValue>
}
