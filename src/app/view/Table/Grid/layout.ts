import type { FieldDefinition } from '/geo/fields'

import type { Column } from './columns'
import type { GridStyles } from './styles'

/** What the header and every row share. */
export interface GridLayout {
  drawn: Column[]
  skippedWidth: number
  idWidth: number
  rowHeight: number
  styles: GridStyles
}

export const isNumeric = ({ type }: FieldDefinition): boolean =>
  type === 'number' || type === 'integer'
