import type { AsyncBuffer, FileMetaData, ParquetParsers } from 'hyparquet'

import { decodeUtf8, isUtf8 } from '/engine/formats/codePages'
import { layerNameOf } from '/engine/formats/fileNames'
import { type Column, columnsOf } from '/engine/formats/geoparquet/columns'
import {
  arrowGeometry,
  findGeoColumn,
  type GeoColumn
} from '/engine/formats/geoparquet/geoColumn'
import { MAX_FEATURES } from '/engine/formats/limits'
import { damagedPart } from '/engine/formats/shapefile/FileWindow'
import type {
  FeatureSink,
  SourceValue,
  VectorFormat
} from '/engine/formats/types'
import type { InputFile } from '/engine/host/types'
import { UserError } from '/errors/UserError'
import { WGS84 } from '/geo/crs/wgs84'

const asIs = <Value>(value: Value): Value => value

/** WKB goes to the layer byte for byte. */
const PARSERS: Partial<ParquetParsers> = {
  geometryFromBytes: asIs,
  geographyFromBytes: asIs,
  jsonFromBytes: bytes => bytes && decodeUtf8(bytes)
}

const bufferOf = (file: InputFile): AsyncBuffer => ({
  byteLength: file.size,
  slice: (start, end = file.size) => {
    if (start < 0 || end > file.size)
      throw new RangeError('a part lies outside the file')
    return file.read(start, end - start).slice().buffer
  }
})

/** What the library says of a broken file means nothing to its reader. */
const orDamaged = <Result>(
  reading: Promise<Result>,
  file: InputFile
): Promise<Result> =>
  reading.catch((error: unknown) => {
    console.warn(error)
    throw damagedPart(file)
  })

const valueAt = (row: object, { path, type }: Column): SourceValue => {
  const value = path.reduce<unknown>(
    (parent, key) => (parent as Record<string, unknown> | null)?.[key],
    row
  )
  // Older writers do not mark their text as text.
  const isText =
    value instanceof Uint8Array &&
    (type === 'string' ||
      (!value.includes(0) && isUtf8(value, 0, value.length)))
  return isText ? decodeUtf8(value) : (value as SourceValue)
}

/** One row group at a time. */
const readRows = async (
  file: InputFile,
  metadata: FileMetaData,
  geo: GeoColumn | null,
  columns: Column[],
  sink: FeatureSink
): Promise<void> => {
  const { parquetReadObjects } = await import('hyparquet')
  const { compressors } = await import('hyparquet-compressors')
  for (const { path, type } of columns) sink.addField(path.join('.'), type)

  let rowStart = 0
  for (const group of metadata.row_groups) {
    const rowEnd = rowStart + Number(group.num_rows)
    if (rowEnd > metadata.num_rows)
      throw new RangeError('it has more rows than it declares')
    const options = {
      metadata,
      compressors,
      rowStart,
      rowEnd,
      parsers: PARSERS,
      utf8: false
    }
    for (const row of await orDamaged(
      parquetReadObjects({ file: bufferOf(file), ...options }),
      file
    )) {
      const shape: unknown = geo && row[geo.name]
      if (shape instanceof Uint8Array) sink.wkb.append(shape)
      sink.add(
        geo && shape && !(shape instanceof Uint8Array)
          ? arrowGeometry(shape, geo.encoding)
          : null,
        columns.map(column => valueAt(row, column))
      )
    }
    rowStart = rowEnd
    sink.progress(rowEnd / Number(metadata.num_rows))
  }
}

export const geoParquet: VectorFormat = {
  name: 'GeoParquet',
  extensions: ['parquet', 'geoparquet'],
  mimeTypes: ['application/vnd.apache.parquet'],
  recognises: ({ text }) => text.startsWith('PAR1'),
  // A row group is read whole, and some writers make only one.
  streams: false,
  open: async file => {
    const { parquetMetadataAsync, parquetSchema } = await import('hyparquet')
    const metadata = await orDamaged(
      parquetMetadataAsync(bufferOf(file), {
        parsers: PARSERS,
        geoparquet: false
      }),
      file
    )
    if (metadata.num_rows > MAX_FEATURES) {
      throw new UserError('importing.tooManyFeatures', { limit: MAX_FEATURES })
    }
    const schema = parquetSchema(metadata)
    const geo = await findGeoColumn(metadata, schema)
    const columns = schema.children
      .filter(
        ({ element }) =>
          element.name !== geo?.name && element.name !== geo?.covering
      )
      .flatMap(columnsOf)

    return {
      layers: [
        {
          name: layerNameOf(file.name),
          crs: geo?.crs ?? WGS84,
          featureCount: Number(metadata.num_rows),
          geometryFamily: geo ? undefined : 'none',
          read: sink => readRows(file, metadata, geo, columns, sink)
        }
      ]
    }
  }
}
