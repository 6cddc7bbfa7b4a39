import { ByteBuffer } from 'flatbuffers'
import { Feature } from 'flatgeobuf/lib/mjs/flat-geobuf/feature.js'
import { Header } from 'flatgeobuf/lib/mjs/flat-geobuf/header.js'
import {
  fromByteBuffer,
  type HeaderMeta
} from 'flatgeobuf/lib/mjs/header-meta.js'
import { calcTreeSize } from 'flatgeobuf/lib/mjs/packedrtree.js'

import { layerNameOf } from '/engine/formats/fileNames'
import {
  fieldTypeOf,
  readProperties
} from '/engine/formats/flatgeobuf/readProperties'
import { writeGeometry } from '/engine/formats/flatgeobuf/writeGeometry'
import { MAX_FEATURE_MB, MAX_FIELDS } from '/engine/formats/limits'
import { damagedPart, FileWindow } from '/engine/formats/shapefile/FileWindow'
import { sourceCrsOf } from '/engine/formats/sourceCrs'
import type {
  FeatureSink,
  SourceCrs,
  VectorFormat
} from '/engine/formats/types'
import type { InputFile } from '/engine/host/types'
import { UserError } from '/errors/UserError'
import { findCrs } from '/geo/crs/resolve'
import type { Dimensions } from '/geo/gpkg/wkbTypes'

const MAGIC_BYTES = 8

interface Meta extends HeaderMeta, Dimensions {
  name: string | null
  /** The offset of the first feature. */
  start: number
}

/** Refuses a length that lies, where the library would trust it. */
class CheckedBuffer extends ByteBuffer {
  override __vector_len(offset: number): number {
    const length = super.__vector_len(offset)
    if (length < 0 || length > this.capacity())
      throw new RangeError('a list runs past its record')
    return length
  }
}

/** A wrong offset anywhere in a record ends as one of these errors. */
const checked = <Result>(file: InputFile, read: () => Result): Result => {
  try {
    return read()
  } catch (error) {
    throw /^(Range|Type)Error$/.test((error as Error).name)
      ? damagedPart(file)
      : error
  }
}

/** A copy with its size prefix, which keeps its numbers aligned. */
const readRecord = (window: FileWindow, offset: number): CheckedBuffer => {
  const prefix = window.load(offset, 4)
  const length = 4 + window.view.getUint32(prefix, true)
  if (length > MAX_FEATURE_MB << 20 && offset + length <= window.file.size) {
    throw new UserError('importing.featureTooLarge', { limit: MAX_FEATURE_MB })
  }
  const start = window.load(offset, length)
  return new CheckedBuffer(window.bytes.slice(start, start + length))
}

const crsOf = async ({ crs }: HeaderMeta): Promise<SourceCrs> => {
  const code = crs?.code || crs?.code_string
  const label = code ? `${crs.org ?? 'EPSG'}:${code}` : null
  const source = crs?.wkt ?? label
  return (await findCrs(label)) ?? (source ? sourceCrsOf(source) : 'missing')
}

const readHeader = (window: FileWindow): Meta => {
  const record = readRecord(window, MAGIC_BYTES)
  const header = Header.getSizePrefixedRootAsHeader(
    new CheckedBuffer(record.bytes())
  )
  if (header.columnsLength() > MAX_FIELDS) {
    throw new UserError('importing.tooManyFields', { limit: MAX_FIELDS })
  }
  const meta = {
    ...fromByteBuffer(record),
    hasZ: header.hasZ(),
    hasM: header.hasM()
  }
  const { featuresCount, indexNodeSize } = meta
  const indexBytes =
    indexNodeSize > 0 && featuresCount > 0
      ? calcTreeSize(featuresCount, indexNodeSize)
      : 0
  const start = MAGIC_BYTES + record.capacity() + indexBytes

  return { ...meta, name: header.name(), start }
}

const MIDNIGHT = /^\d{4}-\d\d-\d\d(T00:00:00)?$/

/** The format has no type for days, so GDAL stores them as midnight with no zone. */
const findDayColumns = (window: FileWindow, meta: Meta): number[] => {
  const columns = meta.columns ?? []
  let days = columns.flatMap((column, index) =>
    fieldTypeOf(column) === 'datetime' ? [index] : []
  )
  for (let at = meta.start; at < window.file.size && days.length > 0;) {
    const record = readRecord(window, at)
    const feature = Feature.getSizePrefixedRootAsFeature(record)
    const values = readProperties(feature.propertiesArray(), columns)
    days = days.filter(
      index => !values[index] || MIDNIGHT.test(values[index] as string)
    )
    at += record.capacity()
  }
  return days
}

const readFeatures = (
  window: FileWindow,
  meta: Meta,
  sink: FeatureSink
): void => {
  const columns = meta.columns ?? []
  const days = findDayColumns(window, meta)
  for (const [index, column] of columns.entries())
    sink.addField(
      column.name,
      days.includes(index) ? 'date' : fieldTypeOf(column)
    )

  let count = 0
  for (let offset = meta.start; offset < window.file.size; count++) {
    const record = readRecord(window, offset)
    const feature = Feature.getSizePrefixedRootAsFeature(record)
    const geometry = feature.geometry()
    if (geometry)
      writeGeometry(
        sink.wkb,
        geometry,
        meta.geometryType,
        meta,
        record.capacity()
      )
    const values = readProperties(feature.propertiesArray(), columns)
    for (const index of days)
      values[index] &&= (values[index] as string).slice(0, 10)
    sink.add(null, values)
    offset += record.capacity()
    sink.progress(offset / window.file.size)
  }
  if (count < meta.featuresCount) {
    throw damagedPart(window.file)
  }
}

export const flatGeobuf: VectorFormat = {
  name: 'FlatGeobuf',
  extensions: ['fgb'],
  mimeTypes: ['application/vnd.flatgeobuf'],
  recognises: ({ text }) => /^fgb.fgb/s.test(text),
  streams: true,
  open: async file => {
    const window = new FileWindow(file)
    const meta = checked(file, () => readHeader(window))
    const { name, featuresCount, hasZ, hasM } = meta

    return {
      layers: [
        {
          name: name || layerNameOf(file.name),
          crs: await crsOf(meta),
          featureCount: featuresCount || undefined,
          hasZ,
          hasM,
          read: sink => checked(file, () => readFeatures(window, meta, sink))
        }
      ]
    }
  }
}
