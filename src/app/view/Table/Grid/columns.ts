import type { TableRow } from '/app/domain/table/models/TableView'
import type { FieldDefinition } from '/geo/fields'

import { cellText } from '../valueText'

/** A digit, which is wider than most letters. */
const CHARACTER_WIDTH = 9.3
const PADDING = 24
/** The sort mark, or the pin. */
const ICON_WIDTH = 20
const NARROWEST = 80
/** Holds any number whole. */
const WIDEST = 250
/** Columns are drawn this far past each edge, so that a swipe finds them ready. */
const MARGIN = 200

export interface Column {
  field: FieldDefinition
  width: number
}

export type Widths = Record<string, number>

const textWidth = (text: string, fontScale: number): number =>
  Math.ceil(text.length * CHARACTER_WIDTH * fontScale) + PADDING

export const idWidth = (rows: TableRow[], fontScale: number): number =>
  Math.max(...rows.map(({ id }) => textWidth(String(id), fontScale)), 44) +
  ICON_WIDTH

/** Columns only ever widen, so that they do not jump about from page to page. */
export const widenToFit = (
  widths: Widths,
  fields: FieldDefinition[],
  rows: TableRow[],
  fontScale: number
): Widths =>
  Object.fromEntries(
    fields.map(({ id, name, type }) => {
      // Formatting thousands of dates only to measure them would be slow, and all are equally long.
      const sample =
        type === 'datetime'
          ? ['0000-00-00 00:00']
          : rows.map(({ cells }) => cellText(type, cells[id] ?? null))
      const wanted = Math.max(
        textWidth(name, fontScale) + ICON_WIDTH,
        ...sample.map(text => textWidth(text, fontScale)),
        widths[id] ?? NARROWEST
      )
      return [id, Math.min(wanted, WIDEST * fontScale)]
    })
  )

/** The columns worth drawing, and the width of those before them. */
export const columnsWithin = (
  columns: Column[],
  left: number,
  right: number
): { drawn: Column[]; skippedWidth: number } => {
  const drawn: Column[] = []
  let skippedWidth = 0
  let x = 0
  for (const column of columns) {
    if (x + column.width < left - MARGIN) skippedWidth += column.width
    else if (x < right + MARGIN) drawn.push(column)
    x += column.width
  }
  return { drawn, skippedWidth }
}
