import type { ColumnMeta } from 'flatgeobuf/lib/mjs/column-meta.js'
import { ColumnType } from 'flatgeobuf/lib/mjs/flat-geobuf/column-type.js'

import { decodeUtf8 } from '/engine/formats/codePages'
import type { SourceValue } from '/engine/formats/types'
import type { FieldType } from '/geo/fields'
import { viewOf } from '/geo/files/viewOf'

type Fixed = [
  type: FieldType,
  bytes: number,
  read: (view: DataView, at: number) => SourceValue
]

const FIXED: Partial<Record<ColumnType, Fixed>> = {
  [ColumnType.Bool]: ['boolean', 1, (view, at) => view.getUint8(at) !== 0],
  [ColumnType.Byte]: ['integer', 1, (view, at) => view.getInt8(at)],
  [ColumnType.UByte]: ['integer', 1, (view, at) => view.getUint8(at)],
  [ColumnType.Short]: ['integer', 2, (view, at) => view.getInt16(at, true)],
  [ColumnType.UShort]: ['integer', 2, (view, at) => view.getUint16(at, true)],
  [ColumnType.Int]: ['integer', 4, (view, at) => view.getInt32(at, true)],
  [ColumnType.UInt]: ['integer', 4, (view, at) => view.getUint32(at, true)],
  [ColumnType.Long]: ['integer', 8, (view, at) => view.getBigInt64(at, true)],
  [ColumnType.ULong]: ['integer', 8, (view, at) => view.getBigUint64(at, true)],
  [ColumnType.Float]: ['number', 4, (view, at) => view.getFloat32(at, true)],
  [ColumnType.Double]: ['number', 8, (view, at) => view.getFloat64(at, true)]
}

const SIZED: Partial<Record<ColumnType, FieldType>> = {
  [ColumnType.Json]: 'json',
  [ColumnType.DateTime]: 'datetime',
  [ColumnType.Binary]: 'binary'
}

export const fieldTypeOf = ({ type }: ColumnMeta): FieldType =>
  FIXED[type]?.[0] ?? SIZED[type] ?? 'string'

/** The library's own reader rounds 64-bit integers. */
export const readProperties = (
  bytes: Uint8Array | null,
  columns: ColumnMeta[]
): SourceValue[] => {
  const values: SourceValue[] = []
  if (!bytes) return values
  const view = viewOf(bytes)
  for (let at = 0; at + 2 < bytes.length;) {
    const index = view.getUint16(at, true)
    const type = columns[index]?.type
    if (type === undefined) throw new RangeError(`no column ${index}`)
    const fixed = FIXED[type]
    if (fixed) {
      values[index] = fixed[2](view, at + 2)
      at += 2 + fixed[1]
    } else {
      const start = at + 6
      at = start + view.getUint32(at + 2, true)
      if (at > bytes.length)
        throw new RangeError('a value runs past its feature')
      const value = bytes.subarray(start, at)
      values[index] = type === ColumnType.Binary ? value : decodeUtf8(value)
    }
  }
  return values
}
