import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js'

import { UserError } from '/errors/UserError'
import type { FieldDefinition, FieldType, FieldValue } from '/geo/fields'
import type { SqlValue } from '/libs/database/types'

const SAFE = Number.MAX_SAFE_INTEGER
const INT64_LIMIT = BigInt('9223372036854775808')

/** Reads an integer beyond 2^53 as its text, and anything else as it is. */
export const exactSql = (sql: string): string =>
  `CASE WHEN typeof(${sql}) = 'integer' AND ${sql} NOT BETWEEN -${SAFE} AND ${SAFE} THEN CAST(${sql} AS TEXT) ELSE ${sql} END`

/** The expression to select a field with. Pass what it gives to `decodeValue`. */
export const selectValueSql = ({
  id,
  type
}: Pick<FieldDefinition, 'id' | 'type'>): string =>
  type === 'integer' ? exactSql(id) : id

export const decodeValue = (
  { type }: Pick<FieldDefinition, 'type'>,
  value: SqlValue | undefined
): FieldValue => {
  if (value === null || value === undefined) return null
  if (typeof value === 'object') return bytesToHex(value)
  return type === 'boolean' && typeof value === 'number' ? value !== 0 : value
}

const isInt64 = (value: FieldValue): boolean =>
  typeof value === 'string'
    ? /^-?\d{1,19}$/.test(value) &&
      BigInt(value) < INT64_LIMIT &&
      BigInt(value) >= -INT64_LIMIT
    : Number.isSafeInteger(value)

const isText = (value: FieldValue): boolean => typeof value === 'string'

const FITS: Record<FieldType, (value: FieldValue) => boolean> = {
  string: isText,
  json: isText,
  date: isText,
  datetime: isText,
  number: Number.isFinite,
  integer: isInt64,
  boolean: value => typeof value === 'boolean',
  binary: value =>
    typeof value === 'string' &&
    /^[0-9a-f]*$/i.test(value) &&
    value.length % 2 === 0
}

export const wrongType = (
  field: Pick<FieldDefinition, 'name'>,
  value: FieldValue
): UserError =>
  new UserError('storage.wrongType', {
    field: field.name,
    value: String(value).slice(0, 40)
  })

/** The value to bind. Refuses one that SQLite would quietly turn into something else. */
export const encodeValue = (
  field: Omit<FieldDefinition, 'id'>,
  value: FieldValue
): SqlValue => {
  if (value === null) return null
  if (!FITS[field.type](value)) throw wrongType(field, value)
  if (typeof value === 'boolean') return Number(value)
  return field.type === 'binary' ? hexToBytes(String(value)) : value
}

export const integerSql = (bound: string): string => `CAST(${bound} AS INTEGER)`

/** Drivers differ in how they bind a number, and a large integer is bound as text. */
export const storedValueSql =
  (type: FieldType) =>
  (bound: string): string => {
    if (type === 'integer' || type === 'boolean') return integerSql(bound)
    return type === 'number' ? `CAST(${bound} AS REAL)` : bound
  }
