import { bytesToHex } from '@noble/hashes/utils.js'

import type { Cell } from '/engine/exporting/LayerRows'
import type { FieldType } from '/geo/fields'

/** A whole value of a number field gets a decimal point, so that its type is read back. */
export const cellText = (cell: NonNullable<Cell>, type: FieldType): string => {
  if (cell instanceof Uint8Array) return bytesToHex(cell)
  if (typeof cell === 'string') return cell
  if (type === 'boolean') return String(cell !== 0)
  const text = String(cell)
  return type === 'number' && /^-?\d+$/.test(text) ? `${text}.0` : text
}
