import type {
  FeatureSink,
  SourceLayer,
  SourceValue
} from '/engine/formats/types'
import type { InputFile } from '/engine/host/types'
import { WGS84 } from '/geo/crs/wgs84'
import type { FieldType } from '/geo/fields'
import { freeName } from '/geo/gpkg/freeName'
import type { Geometry } from '/geo/types'

export type NamedValue = [name: string, type: FieldType, value: SourceValue]

export interface FeatureRecord {
  /** The same in every scan of a file. */
  layerKey: string | number
  layerName: string
  geometry: Geometry | null
  /** An undefined value makes no field. */
  values: NamedValue[]
}

export type Scan = (
  emit: (record: FeatureRecord) => void,
  progress: (fraction: number) => void
) => void

/** A smaller file is scanned once for all its layers, and a larger one again for each. */
const HELD_FILE_BYTES = 32 << 20

const writerTo = (
  sink: FeatureSink,
  leading: string[]
): [add: (record: FeatureRecord) => void, end: () => void] => {
  const fields = new Map<string, number>()
  const add = ({ geometry, values }: FeatureRecord): void => {
    const row: SourceValue[] = []
    for (const [name, type, value] of values) {
      if (value === undefined) continue
      if (!fields.has(name)) fields.set(name, sink.addField(name, type))
      row[fields.get(name)!] = value
    }
    sink.add(geometry, row)
  }
  return [
    add,
    () => sink.orderFields(leading.flatMap(name => fields.get(name) ?? []))
  ]
}

/** The layers of a WGS 84 file whose features may come in any order. `leading` fields go first. */
export const recordLayers = (
  file: InputFile,
  scan: Scan,
  leading: string[]
): SourceLayer[] => {
  const isHeld = file.size <= HELD_FILE_BYTES
  const found = new Map<
    string | number,
    { name: string; count: number; held: FeatureRecord[] }
  >()
  scan(
    record => {
      const layer = found.get(record.layerKey) ?? {
        name: record.layerName,
        count: 0,
        held: []
      }
      found.set(record.layerKey, layer)
      layer.count++
      if (isHeld) layer.held.push(record)
    },
    () => undefined
  )

  const names = new Set<string>()
  return [...found].map(([key, { name, count, held }]) => ({
    name: freeName(name, names),
    crs: WGS84,
    featureCount: count,
    read: sink => {
      const [add, end] = writerTo(sink, leading)
      if (isHeld) held.forEach(add)
      else scan(record => record.layerKey === key && add(record), sink.progress)
      end()
    }
  }))
}

/** Text that is not the number it should be is kept, and widens its field. */
export const typedValue = (
  text: string | undefined,
  type: FieldType
): SourceValue => {
  if (text === undefined || (type !== 'string' && text.trim() === ''))
    return text && null
  if (type === 'boolean' && /^(1|0|true|false)$/i.test(text))
    return /1|true/i.test(text)
  if (type === 'integer' && /^\s*-?\d+\s*$/.test(text)) return BigInt(text)
  const isNumeric = type === 'integer' || type === 'number'
  return isNumeric && Number.isFinite(Number(text)) ? Number(text) : text
}
