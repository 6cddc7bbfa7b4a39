import type { Dialect } from '/engine/formats/csv/csvRows'
import { guessGeometry } from '/engine/formats/csv/geometryColumns'
import {
  guessDecimalMark,
  guessHeaderRow,
  sampleRows
} from '/engine/formats/csv/guessLayout'
import { TableProfile } from '/engine/formats/csv/TableProfile'
import { detectEncoding } from '/engine/formats/text/detectEncoding'
import { textChunks } from '/engine/formats/text/textChunks'
import type { InputFile } from '/engine/host/types'
import type { CsvPreview } from '/engine/jobs/types/csv'
import type { ReadOptions } from '/engine/jobs/types/importing'
import { UserError } from '/errors/UserError'

const SAMPLE_ROWS = 2000
const MIN_SAMPLE_LINES = 3
const MAX_SAMPLE_LENGTH = 16 << 20
const PREVIEW_ROWS = 5
const PREVIEW_CELL_LENGTH = 80

export interface Table {
  dialect: Dialect
  header: string[]
  /** The first rows of data. */
  rows: string[][]
  preview: CsvPreview
}

/** One chunk, or more where a single row is longer than that. */
const readStart = (
  file: InputFile,
  encoding: string
): [text: string, isWhole: boolean] => {
  let start = ''
  for (const { text, isLast } of textChunks(file, encoding)) {
    start += text
    const hasLines =
      start.split(/[\r\n]+/, MIN_SAMPLE_LINES + 1).length > MIN_SAMPLE_LINES
    if (isLast || hasLines || start.length > MAX_SAMPLE_LENGTH)
      return [start, isLast]
  }
  return [start, true]
}

/** Guesses from the start of the file all that the user has not said. */
export const openTable = (file: InputFile, options: ReadOptions): Table => {
  const chosen = options.csv ?? {}
  const encoding = options.encoding ?? detectEncoding(file)
  const [text, isWhole] = readStart(file, encoding)
  if (!options.encoding && text.slice(0, 4096).split('\0').length > 8) {
    throw new UserError('files.csv.notText')
  }

  const { dialect, rows: all } = sampleRows(text, isWhole, chosen.delimiter)
  if (all.length === 0) throw new UserError('files.csv.noRows')
  const headerRow = chosen.headerRow ?? guessHeaderRow(all)
  const header = all[headerRow - 1] ?? []
  const rows = all.slice(headerRow, headerRow + SAMPLE_ROWS)
  const decimalMark =
    chosen.decimalMark ?? guessDecimalMark(rows, dialect.delimiter)

  const profile = new TableProfile(header, decimalMark)
  for (const cells of rows) profile.note(cells)
  const columns = profile
    .settle(chosen.dayFirst)
    .map(({ name, type }) => ({ name, type }))
  const geometry =
    chosen.geometry ??
    guessGeometry(
      columns.map(({ name }) => name),
      rows
    )

  return {
    dialect,
    header,
    rows,
    preview: {
      layout: {
        delimiter: dialect.delimiter,
        headerRow,
        geometry,
        decimalMark
      },
      encoding,
      columns,
      rows: rows
        .slice(0, PREVIEW_ROWS)
        .map(cells =>
          cells
            .slice(0, columns.length)
            .map(cell => cell.slice(0, PREVIEW_CELL_LENGTH))
        ),
      ambiguousDate: profile.ambiguousDate
    }
  }
}
