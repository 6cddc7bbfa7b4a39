import QuickLRU from 'quick-lru'

import type { Geom } from '/engine/sql/geometryValues'
import { viewOf } from '/geo/files/viewOf'

const MOST_KEPT = 64
/** The header, which holds the CRS and the box. */
const KEY_BYTES = 40

const keyOf = (geom: Geom): number => {
  let key = geom.length
  for (let at = Math.min(KEY_BYTES, geom.length); at-- > 4;)
    key = (Math.imul(key, 31) + geom[at]!) | 0
  return key >> 1
}

const isSame = (kept: DataView, geom: Geom): boolean => {
  if (kept.byteLength !== geom.length) return false
  const view = viewOf(geom)
  let at = 0
  for (; at + 4 <= geom.length; at += 4)
    if (kept.getInt32(at, true) !== view.getInt32(at, true)) return false
  for (; at < geom.length; at++)
    if (kept.getUint8(at) !== geom[at]) return false
  return true
}

/** Work done on a geometry, kept because a join brings the same one again and again. */
export class GeomCache<Value> {
  private readonly entries: QuickLRU<number, { bytes: DataView; value: Value }>

  constructor(
    private readonly make: (geom: Geom) => Value,
    private readonly release?: (value: Value) => void
  ) {
    this.entries = new QuickLRU({
      maxSize: MOST_KEPT,
      onEviction: (_, { value }) => release?.(value)
    })
  }

  get(geom: Geom): Value {
    const key = keyOf(geom)
    const known = this.entries.get(key)
    if (known && isSame(known.bytes, geom)) return known.value

    const value = this.make(geom)
    if (known) {
      this.entries.delete(key)
      this.release?.(known.value)
    }
    this.entries.set(key, { bytes: new DataView(geom.slice().buffer), value })
    return value
  }

  clear(): void {
    for (const { value } of this.entries.values()) this.release?.(value)
    this.entries.clear()
  }
}
