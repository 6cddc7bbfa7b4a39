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
const MARGIN = 120

export interface Column {
  field: FieldDefinition
  width: number
}

/** By field id. */
export type Widths = Record<string, number>

export const ID_WIDTH = 'id'

const textWidth = (text: string, fontScale: number): number =>
  Math.ceil(text.length * CHARACTER_WIDTH * fontScale) + PADDING

const fieldWidth = (
  { id, name, type }: FieldDefinition,
  rows: TableRow[],
  fontScale: number
): number => {
  // Formatting thousands of dates only to measure them would be slow, and all are equally long.
  const sample =
    type === 'datetime'
      ? ['0000-00-00 00:00']
      : rows.map(({ cells }) => cellText(type, cells[id] ?? null))
  const wanted = Math.max(
    NARROWEST,
    textWidth(name, fontScale) + ICON_WIDTH,
    ...sample.map(text => textWidth(text, fontScale))
  )
  return Math.min(wanted, WIDEST * fontScale)
}

/** Columns only ever widen, so that they do not jump about. Gives `widths` itself if none does. */
export const widenToFit = (
  widths: Widths,
  fields: FieldDefinition[],
  rows: TableRow[],
  fontScale: number
): Widths => {
  const ids = ['00', ...rows.map(({ id }) => String(id))]
  const wanted: [string, number][] = [
    [
      ID_WIDTH,
      ICON_WIDTH + Math.max(...ids.map(id => textWidth(id, fontScale)))
    ],
    ...fields.map((field): [string, number] => [
      field.id,
      fieldWidth(field, rows, fontScale)
    ])
  ]
  const wider = wanted.filter(([id, width]) => width > (widths[id] ?? 0))
  return wider.length > 0 ? { ...widths, ...Object.fromEntries(wider) } : widths
}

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
