import Papa from 'papaparse'

import { cellText } from '/engine/exporting/cellText'
import { geometryColumns } from '/engine/exporting/csvGeometry'
import type { LayerRows } from '/engine/exporting/LayerRows'

const BATCH_ROWS = 500

/** A spreadsheet runs a cell that begins like a formula. An import takes the apostrophe off again. */
const asText = (text: string): string =>
  /^'*\s*[=+\-@\t\r]/.test(text) ? `'${text}` : text

/** Quoted also at other separators, so that a spreadsheet set to those finds no new cell inside. Empty text is `""`, and a null nothing. */
const lines = (rows: (string | null)[][]): string =>
  `${Papa.unparse(rows, { quotes: (cell: string) => /^$|[;\t|]/.test(cell) })}\r\n`

/** UTF-8 with a byte-order mark, which Excel needs to show accents. */
export const writeCsv = (
  rows: LayerRows,
  write: (text: string) => void
): void => {
  const { columns, layer, count } = rows
  const leading = geometryColumns(rows)
  write(
    `\ufeff${lines([[...leading, ...columns].map(({ name }) => asText(name))])}`
  )

  const batch: (string | null)[][] = []
  let written = 0
  for (const { geometry, cells } of rows.features(layer)) {
    batch.push([
      ...leading.map(({ text }) => (geometry ? text(geometry) || null : null)),
      ...cells.map((cell, index) => {
        if (cell === null) return null
        return typeof cell === 'string'
          ? asText(cell)
          : cellText(cell, columns[index]!.type)
      })
    ])
    if (++written % BATCH_ROWS === 0 || written === count) {
      write(lines(batch.splice(0)))
      rows.progress(written / count)
    }
  }
}
