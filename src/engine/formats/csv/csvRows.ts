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

/** `isEmptyText` tells a cell that was written as `""` from one that was left out. */
export type RowVisitor = (
  cells: string[],
  isEmptyText: (column: number) => boolean
) => void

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

const isBlank = (cells: string[]): boolean =>
  cells.every(cell => cell.trim() === '')

/** Rows are split at the line feed, so that a file may mix its line endings. */
export const tidyRows = (rows: string[][]): string[][] =>
  rows.filter(cells => {
    const last = cells.length - 1
    if (cells[last]?.endsWith('\r')) cells[last] = cells[last].slice(0, -1)
    return !isBlank(cells)
  })

/** No text holds this code. Twice, it is as long as the quotation marks that it stands for. */
const EMPTY_TEXT = '\uffff\uffff'

/** The parser gives `""` and nothing at all alike, so the first is marked before it looks. */
const markEmptyTexts = (text: string, dialect: Dialect): string => {
  if (!dialect.isQuoted) return text
  const isEdge = (character = '\n'): boolean =>
    `${dialect.delimiter}\r\n`.includes(character)
  return text.replace(/""/g, (quotes, at: number) =>
    isEdge(text[at - 1]) && isEdge(text[at + 2]) ? EMPTY_TEXT : quotes
  )
}

/** Inside a longer cell, the mark stood for one escaped quotation mark. */
const unmark = (cell: string): string =>
  cell === EMPTY_TEXT ? '' : cell.replaceAll(EMPTY_TEXT, '"')

/** Visits the rows after the first `skipped`, leaving out blank ones. */
export const forEachRow = (
  chunks: Iterable<TextChunk>,
  dialect: Dialect,
  skipped: number,
  visit: RowVisitor,
  progress: (fraction: number) => void
): void => {
  let pending = ''
  let unfinished = 0
  let line = 1
  for (const { text, fraction, isLast } of chunks) {
    pending += text
    // A very long row is tried again only when twice as much of it has come.
    if (!isLast && pending.length < unfinished * 2) continue
    const marked = markEmptyTexts(pending, dialect)
    const { data, errors, meta } = parseText(marked, dialect, isLast)
    const fault = errors.find(({ row = 0 }) => row < data.length)
    if (fault)
      throw new UserError('files.csv.badQuote', {
        row: line + (fault.row ?? 0)
      })

    const hasMarks = marked !== pending
    for (const row of tidyRows(data)) {
      const cells = hasMarks ? row.map(unmark) : row
      if (hasMarks && isBlank(cells)) continue
      if (skipped-- <= 0) visit(cells, column => row[column] === EMPTY_TEXT)
    }
    line += data.length
    pending = pending.slice(meta.cursor)
    unfinished = pending.length
    if (unfinished > MAX_FEATURE_MB << 19) {
      throw new UserError('files.csv.badQuote', { row: line })
    }
    progress(fraction)
  }
}
