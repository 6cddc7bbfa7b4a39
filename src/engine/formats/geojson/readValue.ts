import { asciiText } from '/engine/formats/decimal'
import {
  type JsonCursor,
  OPEN_ARRAY,
  OPEN_OBJECT,
  QUOTE
} from '/engine/formats/geojson/JsonCursor'
import type { FeatureSink } from '/engine/formats/types'

/** Moves the next JSON value into a field. */
export const readValue = (
  cursor: JsonCursor,
  sink: FeatureSink,
  field: number
): void => {
  const byte = cursor.peek()
  if (byte === QUOTE) {
    cursor.scanString()
    if (cursor.isPlain) {
      sink.setUtf8(field, cursor.bytes, cursor.stringStart, cursor.stringEnd)
    } else sink.setValue(field, cursor.stringText())
  } else if (byte === OPEN_OBJECT || byte === OPEN_ARRAY) {
    sink.setJson(field, cursor.valueText())
  } else {
    const start = cursor.at
    if (!cursor.takesNumber()) return sink.setValue(field, cursor.word())
    const { value, isInteger } = cursor.decimal
    if (!isInteger) sink.setFloat(field, value)
    else if (Number.isSafeInteger(value)) sink.setValue(field, value)
    else sink.setValue(field, BigInt(asciiText(cursor.bytes, start, cursor.at)))
  }
}
