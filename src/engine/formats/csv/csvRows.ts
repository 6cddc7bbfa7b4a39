import Papa from 'papaparse'

import { MAX_FEATURE_MB } from '/engine/formats/limits'
import type { TextChunk } from '/engine/formats/text/textChunks'
import { UserError } from '/errors/UserError'

export interface Dialect {
  delimiter: string
  newline: '\n' | '\r'
  /** False for a file whose quotation marks are ordinary characters. */
  isQuoted: boolean
}

export const parseText = (
  text: string,
  { delimiter, newline, isQuoted }: Dialect,
  isLast: boolean
): Papa.ParseResult<string[]> => {
  const parser = new Papa.Parser({
    delimiter,
    newline,
    fastMode: isQuoted ? undefined : true
  })
  return parser.parse(text, 0, !isLast) as Papa.ParseResult<string[]>
}

/** Rows are split at the line feed, so that a file may mix its line endings. */
export const tidyRows = (rows: string[][]): string[][] =>
  rows.filter(cells => {
    const last = cells.length - 1
    if (cells[last]?.endsWith('\r')) cells[last] = cells[last].slice(0, -1)
    return cells.some(cell => cell.trim() !== '')
  })

/** Visits the rows after the first `skipped`, leaving out blank ones. */
export const forEachRow = (
  chunks: Iterable<TextChunk>,
  dialect: Dialect,
  skipped: number,
  visit: (cells: string[]) => void,
  progress: (fraction: number) => void
): void => {
  let pending = ''
  let unfinished = 0
  let line = 1
  for (const { text, fraction, isLast } of chunks) {
    pending += text
    // A very long row is tried again only when twice as much of it has come.
    if (!isLast && pending.length < unfinished * 2) continue
    const { data, errors, meta } = parseText(pending, dialect, isLast)
    const fault = errors.find(({ row = 0 }) => row < data.length)
    if (fault)
      throw new UserError('files.csv.badQuote', {
        row: line + (fault.row ?? 0)
      })

    for (const cells of tidyRows(data)) if (skipped-- <= 0) visit(cells)
    line += data.length
    pending = pending.slice(meta.cursor)
    unfinished = pending.length
    if (unfinished > MAX_FEATURE_MB << 19) {
      throw new UserError('files.csv.badQuote', { row: line })
    }
    progress(fraction)
  }
}
