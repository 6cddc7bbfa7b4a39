import {
  ColumnProfile,
  type ColumnReading
} from '/engine/formats/csv/ColumnProfile'
import { MAX_FIELDS } from '/engine/formats/limits'
import { UserError } from '/errors/UserError'

export interface SettledColumn extends ColumnReading {
  name: string
}

/** The columns of a table, from its header and as many rows as it is shown. */
export class TableProfile {
  private readonly columns: ColumnProfile[] = []

  constructor(
    private readonly header: string[],
    private readonly decimalMark: string
  ) {
    this.widenTo(header)
  }

  note(cells: string[]): void {
    if (cells.length > this.columns.length) this.widenTo(cells)
    const count = Math.min(cells.length, this.columns.length)
    for (let index = 0; index < count; index++)
      this.columns[index]!.note(cells[index]!)
  }

  /** Null when no column is in doubt, or another column proves the order. */
  get ambiguousDate(): string | null {
    if (this.provenOrder !== undefined) return null
    return (
      this.columns.find(column => column.ambiguousDate)?.ambiguousDate ?? null
    )
  }

  settle(dayFirst = this.provenOrder): SettledColumn[] {
    return this.columns.map((column, index) => ({
      name:
        this.header[index]?.trim().replace(/^'(?='*[=+\-@])/, '') ||
        `field_${index + 1}`,
      ...column.settle(dayFirst)
    }))
  }

  private get provenOrder(): boolean | undefined {
    return this.columns.find(column => column.dayFirst !== undefined)?.dayFirst
  }

  /** Spreadsheets pad rows with empty cells, which make no column. */
  private widenTo(cells: string[]): void {
    const width = cells.findLastIndex(cell => cell.trim() !== '') + 1
    if (width > MAX_FIELDS)
      throw new UserError('importing.tooManyFields', { limit: MAX_FIELDS })
    while (this.columns.length < width)
      this.columns.push(new ColumnProfile(this.decimalMark))
  }
}
