import { type Dialect, parseText, tidyRows } from '/engine/formats/csv/csvRows'
import { namedAxes } from '/engine/formats/csv/geometryColumns'
import { CSV_DELIMITERS } from '/engine/jobs/types/csv'
import { WKT_START } from '/geo/geometry/wkt'

const TITLE_ROWS = 30
const NUMERIC = /^\s*[-+]?\d[\d.,]*\s*$/

export interface Sample {
  dialect: Dialect
  rows: string[][]
}

const commonest = (counts: number[]): number => {
  const tally = new Map<number, number>()
  for (const count of counts) tally.set(count, (tally.get(count) ?? 0) + 1)
  return [...tally].sort((a, b) => b[1] - a[1] || b[0] - a[0])[0]?.[0] ?? 0
}

const sampleWith = (
  text: string,
  isWhole: boolean,
  delimiter: string
): Sample & { fit: number } => {
  const newline = text.includes('\n') || !text.includes('\r') ? '\n' : '\r'
  const quoted = parseText(
    text,
    { delimiter, newline, isQuoted: true },
    isWhole
  )
  const hasStrayQuotes = quoted.errors.some(
    ({ code }) => code === 'InvalidQuotes'
  )
  // Tab-separated files are often written with no quoting at all.
  const dialect: Dialect = {
    delimiter,
    newline,
    isQuoted: !(hasStrayQuotes && delimiter === '\t')
  }
  const rows = tidyRows(
    (dialect.isQuoted ? quoted : parseText(text, dialect, isWhole)).data
  )
  const width = commonest(rows.map(cells => cells.length))
  const share =
    rows.filter(cells => cells.length === width).length / rows.length
  return {
    dialect,
    rows,
    fit: width > 1 ? share * (hasStrayQuotes ? 0.5 : 1) : 0
  }
}

/** The separator that gives the most rows of one width. Commas lose a tie, since they may be decimal. */
export const sampleRows = (
  text: string,
  isWhole: boolean,
  delimiter?: string
): Sample => {
  const stated = delimiter ?? /^"?sep=(.)"?\r?\n/i.exec(text)?.[1]
  if (stated) return sampleWith(text, isWhole, stated)
  const samples = CSV_DELIMITERS.map(candidate =>
    sampleWith(text, isWhole, candidate)
  )
  const best = samples.reduce((a, b) => (b.fit > a.fit ? b : a))
  return best.fit > 0 ? best : samples.at(-1)!
}

const filled = (cells: string[]): number =>
  cells.filter(cell => cell.trim() !== '').length

/** Counted from 1, past any title rows; 0 when the first full row is already data. */
export const guessHeaderRow = (rows: string[][]): number => {
  const top = rows.slice(0, TITLE_ROWS)
  const named = top.findIndex(cells => namedAxes(cells) !== null)
  if (named >= 0) return named + 1

  const width = commonest(rows.slice(0, 200).map(filled))
  const index = top.findIndex(
    cells =>
      filled(cells) >= Math.min(width, Math.max(2, width * 0.75)) &&
      !/^(sep=|#\s)/i.test(cells[0]!)
  )
  // Years make good column names, but fractions and shapes do not.
  const isData = top[index]?.some(
    cell => (NUMERIC.test(cell) && /[.,]/.test(cell)) || WKT_START.test(cell)
  )
  return isData && index === 0 ? 0 : Math.max(index, 0) + 1
}

/** `1,234` and `1.234` can be read both ways, so other cells decide. */
export const guessDecimalMark = (
  rows: string[][],
  delimiter: string
): '.' | ',' => {
  const numbers = rows
    .flat()
    .map(cell => cell.trim())
    .filter(cell => NUMERIC.test(cell))
  const certain = (mark: string): number => {
    const decimal = new RegExp(`^[-+]?[^${mark}]+[${mark}]\\d+$`)
    return numbers.filter(
      cell => decimal.test(cell) && !/^[-+]?[1-9]\d{0,2}[.,]\d{3}$/.test(cell)
    ).length
  }
  const [commas, points] = [certain(','), certain('.')]
  if (commas + points > 0) return commas > points ? ',' : '.'
  return delimiter !== ',' && numbers.some(cell => /^[-+]?\d+,\d+$/.test(cell))
    ? ','
    : '.'
}
