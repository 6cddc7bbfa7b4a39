import type { SourceValue } from '/engine/formats/types'
import { isDay, toInstant } from '/engine/importing/isoTime'
import type { FieldType } from '/geo/fields'

/** What a cell stands for if read one way, or undefined if it cannot be read so. */
type Reading = (text: string) => SourceValue

const MISSING = /^(NA|N\/A|NaN|NULL|#N\/A|#(DIV\/0|VALUE|REF|NUM)!)$/i
const ZONED_TIME = /\d:\d\d(\.\d+)? ?(Z|[+-]\d\d(:?\d\d)?)$/
const LOCAL_DAY = /^(\d{1,2})([-/.])(\d{1,2})\2(\d{4})$/
const SPACES = " \u00a0\u202f'"

// A leading zero or plus sign marks a code or a telephone number.
const readInteger: Reading = text => {
  if (!/^(0|-?[1-9]\d{0,18})$/.test(text)) return undefined
  if (text.length < 16) return Number(text)
  const value = BigInt(text)
  return BigInt.asIntN(64, value) === value ? value : undefined
}

const numberReading = (mark: string, groupMarks: string): Reading => {
  const grouped = groupMarks && `|[1-9]\\d{0,2}(?:[${groupMarks}]\\d{3})+`
  const whole = `(?:0|[1-9]\\d{0,14}${grouped})`
  const pattern = new RegExp(
    `^(?:-?${whole}(?:[eE][-+]\\d+)?|[-+]?(?:${whole}|\\d{16,})?[${mark}]\\d+(?:[eE][-+]?\\d+)?)$`
  )
  const groups = new RegExp(`[${groupMarks}]`, 'g')
  return text => {
    if (!pattern.test(text)) return undefined
    // Most numbers can be read as they stand.
    const value =
      (mark === '.' && Number(text)) ||
      Number(text.replace(groups, '').replace(mark, '.'))
    return Number.isFinite(value) ? value : undefined
  }
}

const localDay =
  (dayFirst: boolean): Reading =>
  text => {
    const [, first, , second, year] = LOCAL_DAY.exec(text) ?? []
    if (!first || !second) return undefined
    const [day, month] = dayFirst ? [first, second] : [second, first]
    const iso = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`
    return isDay(iso) ? iso : undefined
  }
const DAY_FIRST = localDay(true)
const readMonthFirst = localDay(false)
// Nobody who writes dates with points puts the month first.
const MONTH_FIRST: Reading = text =>
  text.includes('.') ? undefined : readMonthFirst(text)

/** GDAL and QGIS write `2026/07/01`. */
const withHyphens = (text: string): string =>
  text.replace(/^(\d{4})\/(\d\d)\/(\d\d)/, '$1-$2-$3')

const readIsoDay: Reading = text => {
  const iso = withHyphens(text)
  return isDay(iso) ? iso : undefined
}

/** In order of preference. A time with no zone is no instant, so it stays text. */
const readingsFor = (mark: string): [FieldType, Reading][] => {
  const otherMark = mark === '.' ? ',' : '.'
  const grouped = new RegExp(
    `^-?[1-9]\\d{0,2}([${SPACES}${otherMark}]\\d{3})+$`
  )
  return [
    [
      'boolean',
      text => (/^(true|false)$/i.test(text) ? text.length === 4 : undefined)
    ],
    [
      'integer',
      text =>
        readInteger(grouped.test(text) ? text.replace(/[^-\d]/g, '') : text)
    ],
    ['number', numberReading(mark, SPACES + otherMark)],
    ['number', numberReading(otherMark, '')],
    ['date', readIsoDay],
    ['date', DAY_FIRST],
    ['date', MONTH_FIRST],
    [
      'datetime',
      text =>
        (ZONED_TIME.test(text) && toInstant(withHyphens(text))) || undefined
    ]
  ]
}

/** An export puts an apostrophe before text that a spreadsheet would run as a formula. */
const asText: Reading = text =>
  /^'+\s*[=+\-@\t\r]/.test(text) ? text.slice(1) : text

/** Word processors and some locales write a minus sign that is not the hyphen. */
const tidy = (cell: string): string => {
  const text = cell.trim()
  return text[0] === '\u2212' ? `-${text.slice(1)}` : text
}

export interface ColumnReading {
  type: FieldType
  read: Reading
}

/** Narrows, cell by cell, the ways in which a whole column can be read. */
export class ColumnProfile {
  private readings: [FieldType, Reading][]
  private hasValues = false
  private twoWayDate: string | null = null

  constructor(decimalMark: string) {
    this.readings = readingsFor(decimalMark)
  }

  note(cell: string): void {
    if (this.readings.length === 0) return
    const text = tidy(cell)
    if (text === '' || MISSING.test(text)) return
    this.hasValues = true
    if (this.readings.some(([, read]) => read(text) === undefined)) {
      this.readings = this.readings.filter(
        ([, read]) => read(text) !== undefined
      )
    }
    if (
      !this.twoWayDate &&
      this.allows(MONTH_FIRST) &&
      DAY_FIRST(text) !== MONTH_FIRST(text)
    ) {
      this.twoWayDate = text
    }
  }

  get ambiguousDate(): string | null {
    return this.allows(DAY_FIRST) && this.allows(MONTH_FIRST)
      ? this.twoWayDate
      : null
  }

  /** The order that this column's dates prove, if they do. */
  get dayFirst(): boolean | undefined {
    const [day, month] = [this.allows(DAY_FIRST), this.allows(MONTH_FIRST)]
    return day === month ? undefined : day
  }

  settle(dayFirst: boolean | undefined): ColumnReading {
    const [type, first] = this.readings[0] ?? []
    if (
      !type ||
      !first ||
      !this.hasValues ||
      (this.ambiguousDate && dayFirst === undefined)
    ) {
      return {
        type: 'string',
        read: cell => (cell === '' ? null : asText(cell))
      }
    }
    const read = this.ambiguousDate && !dayFirst ? MONTH_FIRST : first
    return { type, read: cell => read(tidy(cell)) }
  }

  private allows(reading: Reading): boolean {
    return this.readings.some(([, read]) => read === reading)
  }
}
