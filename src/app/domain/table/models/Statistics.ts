import type { FieldValue } from '/geo/fields'

/** One bar of a chart, with the filter expression that finds exactly its rows. */
export type Bar = { count: number; filterText: string } & (
  { value: FieldValue } | { from: FieldValue; below: FieldValue }
)

export interface Statistics {
  /** Rows that have a value. */
  count: number
  nulls: number
  unique: number
  min: FieldValue
  max: FieldValue
  /** Null for text, and where there are no values. */
  spread: {
    mean: FieldValue
    median: FieldValue
    /** Of a sample (n − 1), so null for one value. In days for dates. */
    deviation: number | null
  } | null
  bars: Bar[]
}
