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
