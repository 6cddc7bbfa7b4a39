import type { FieldType } from '/geo/fields'

export const CSV_DELIMITERS = ['\t', ';', '|', ','] as const

/** Columns count from 0. A `shape` column holds WKT, hexadecimal WKB, GeoJSON or a pair of degrees. */
export type CsvGeometry =
  | { kind: 'point'; x: number; y: number }
  | { kind: 'shape'; column: number }
  | { kind: 'none' }

export interface CsvLayout {
  delimiter: string
  /** The row with the column names, counting rows that are not blank from 1; 0 when there is none. */
  headerRow: number
  geometry: CsvGeometry
  decimalMark: '.' | ','
}

/** What the user corrected in the preview. What is left out is guessed. */
export interface CsvOptions extends Partial<CsvLayout> {
  /** For dates such as 03/04/2025. Without it, those that could be either stay text. */
  dayFirst?: boolean
}

export interface CsvPreview {
  layout: CsvLayout
  encoding: string
  /** Judged by the start of the file. */
  columns: { name: string; type: FieldType }[]
  rows: string[][]
  /** A date that could have its day or its month first, where no other date settles it. */
  ambiguousDate: string | null
}
