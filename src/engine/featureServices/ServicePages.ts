import type { SourceCrs, SourceValue } from '/engine/formats/types'
import type { InputFile } from '/engine/host/types'
import type { FieldType } from '/geo/fields'
import type { Geometry } from '/geo/types'

export interface ServiceFeature {
  geometry: Geometry | null
  values: [name: string, value: SourceValue][]
}

/** The reader of one layer's pages. `Raw` is a feature as the server wrote it. */
export interface ServicePages<Raw> {
  crs: SourceCrs
  fields: { name: string; type: FieldType }[]
  scan: (page: InputFile, visit: (raw: Raw) => void) => void
  /** Sees the layer's first features before any is read. */
  prepare?: (first: Raw[]) => void
  read: (raw: Raw) => ServiceFeature
}
