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
import { FileWindow } from '/engine/formats/shapefile/FileWindow'
import { sourceCrsOf } from '/engine/formats/sourceCrs'
import type {
  FeatureSink,
  SourceCrs,
  VectorFormat
} from '/engine/formats/types'
import { UserError } from '/errors/UserError'
import { findCrs } from '/geo/crs/resolve'
import type { Dimensions } from '/geo/gpkg/wkbTypes'

const MAGIC_BYTES = 8

/** Refuses a length that lies, where the library would trust it. */
class CheckedBuffer extends ByteBuffer {
  override __vector_len(offset: number): number {
    const length = super.__vector_len(offset)
    if (length < 0 || length > this.capacity())
      throw new RangeError('a list runs past its record')
    return length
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

const readFeatures = (
  window: FileWindow,
  start: number,
  meta: HeaderMeta & Dimensions,
  sink: FeatureSink
): void => {
  const columns = meta.columns ?? []
  for (const column of columns) sink.addField(column.name, fieldTypeOf(column))

  let count = 0
  for (let offset = start; offset < window.file.size; count++) {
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
    sink.add(null, readProperties(feature.propertiesArray(), columns))
    offset += record.capacity()
    sink.progress(offset / window.file.size)
  }
  if (count < meta.featuresCount) {
    throw new UserError('importing.shapefileDamaged', {
      part: window.file.name
    })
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
    const { featuresCount, indexNodeSize, hasZ, hasM } = meta
    const indexBytes =
      indexNodeSize > 0 && featuresCount > 0
        ? calcTreeSize(featuresCount, indexNodeSize)
        : 0
    const start = MAGIC_BYTES + record.capacity() + indexBytes

    return {
      layers: [
        {
          name: header.name() || layerNameOf(file.name),
          crs: await crsOf(meta),
          featureCount: featuresCount || undefined,
          hasZ,
          hasM,
          read: sink => readFeatures(window, start, meta, sink)
        }
      ]
    }
  }
}
