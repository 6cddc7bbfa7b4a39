import type { ByteWriter } from '/engine/formats/ByteWriter'
import type { EngineHost, InputFile } from '/engine/host/types'
import type { CsvPreview } from '/engine/jobs/types/csv'
import type { ReadOptions } from '/engine/jobs/types/importing'
import type { Message } from '/errors/UserError'
import type { FieldType } from '/geo/fields'
import type { Crs, Geometry, GeometryFamily } from '/geo/types'

/**
 * Days and instants are ISO 8601 text, or a `Date`. An integer past 2^53 is a bigint.
 * Any other object or array is stored as JSON. `NaN` and `undefined` are null.
 */
export type SourceValue =
  | null
  | undefined
  | string
  | number
  | bigint
  | boolean
  | Date
  | Uint8Array
  | object

/**
 * Takes a layer's features in file order. Declare the fields, then call `add` for each feature.
 * A reader in a hurry builds the feature in place instead, and ends it with `endFeature`.
 */
export interface FeatureSink {
  /**
   * Gives the field's index, counted from 0. It may be called between or within features.
   * With no `type`, the values decide. A value that does not fit widens the field, at most to text.
   */
  addField: (name: string, type?: FieldType) => number
  /** Puts these fields first, in this order. */
  orderFields: (fields: number[]) => void
  /** `values` are by field index. A third ordinate is Z, unless `thirdIsM`; a fourth is M. */
  add: (
    geometry: Geometry | null,
    values: readonly SourceValue[],
    thirdIsM?: boolean
  ) => void

  /** Append the current feature's ISO WKB here, in either byte order, or nothing for no geometry. */
  readonly wkb: ByteWriter
  /** A field that is not set is null. */
  setValue: (field: number, value: SourceValue) => void
  /** A number written with a decimal point, which makes the field's type `number` even if whole. */
  setFloat: (field: number, value: number) => void
  setJson: (field: number, text: string) => void
  /** Plain text that is valid UTF-8 already, so that no string need be made. */
  setUtf8: (
    field: number,
    bytes: Uint8Array,
    start: number,
    end: number
  ) => void
  endFeature: () => void

  /** For a file that names its CRS after its features. */
  setCrs: (crs: SourceCrs) => void
  /** A key is reported once. */
  warn: (warning: Message) => void
  /** How much of the layer has been read, from 0 to 1. */
  progress: (fraction: number) => void
}

/**
 * - `missing`: the file should name one and does not. WGS 84 is assumed, with a warning.
 * - `unknown`: the user must choose. `name` is what the file calls it, if anything.
 *
 * Whatever is said here, the user's choice wins, and numbers that cannot be degrees are refused.
 */
export type SourceCrs = Crs | 'missing' | { unknown: string | null }

export interface SourceLayer {
  /** Unique within its file. */
  name: string
  crs: SourceCrs
  /** What is known without reading the features. It also describes an empty layer. */
  featureCount?: number
  geometryFamily?: GeometryFamily
  hasZ?: boolean
  hasM?: boolean
  read: (sink: FeatureSink) => void | Promise<void>
  /**
   * For a format that can skip values cheaply. `read` then gives only shapes, so that the picture
   * comes sooner, and this goes through the same features again for their values.
   */
  readValues?: (sink: FeatureSink) => void | Promise<void>
}

export interface OpenedSource {
  layers: SourceLayer[]
  warnings?: Message[]
  csv?: CsvPreview
}

export interface SourceContext {
  /** Every file that was picked with this one, for formats that come in parts. */
  files: InputFile[]
  options: ReadOptions
  host: Pick<EngineHost, 'sqlite'>
}

export interface FileHead {
  /** The first 4 kB. */
  bytes: Uint8Array
  /** The same as text, with no byte-order mark or leading white space. */
  text: string
}

export interface VectorFormat {
  /** As people know it, such as `GeoJSON`. */
  name: string
  /** Lower case, with no dot. Like `mimeTypes`, they count only when no format knows the content. */
  extensions: string[]
  mimeTypes: string[]
  /** True only when the content leaves no doubt. */
  recognises: (head: FileHead) => boolean
  /** Files that differ only in extension are one dataset, named after the first of `extensions`. */
  inParts?: boolean
  /** False when the whole file is held in memory, so that a large one deserves a warning. */
  streams: boolean
  /** Should be quick: it runs once to inspect and once more to import. Throws `UserError`. */
  open: (
    file: InputFile,
    context: SourceContext
  ) => OpenedSource | Promise<OpenedSource>
}
