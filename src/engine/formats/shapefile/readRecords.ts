import { MAX_FEATURE_MB } from '/engine/formats/limits'
import { ReadAgain } from '/engine/formats/ReadAgain'
import type { DbfHeader } from '/engine/formats/shapefile/dbfHeader'
import { DbfReader } from '/engine/formats/shapefile/DbfReader'
import { damagedPart, FileWindow } from '/engine/formats/shapefile/FileWindow'
import { ShapeWriter } from '/engine/formats/shapefile/ShapeWriter'
import type { FeatureSink } from '/engine/formats/types'
import type { InputFile } from '/engine/host/types'
import { UserError } from '/errors/UserError'

export const FILE_HEADER_BYTES = 100
/** Both an index entry and a record's header are two big-endian numbers. */
export const ENTRY_BYTES = 8
const DELETED = 0x2a
const NO_ROW = -1

export interface Shapefile {
  shp: InputFile
  shx: InputFile
  dbf: InputFile
  table: DbfHeader
  shapeCount: number
  encoding: string | null
  /** Deleted rows are rare, so the picture does not wait for the table until one is met. */
  hasDeletedRows: boolean
}

const rowCountOf = ({ table }: Shapefile): number =>
  table.fields.length > 0 ? table.recordCount : 0

/** Calls `read` for each record that is not deleted, and ends its feature. */
const forEachRecord = (
  source: Shapefile,
  rows: FileWindow | null,
  sink: FeatureSink,
  read: (record: number, rowAt: number) => void
): void => {
  const { firstRecord, recordBytes } = source.table
  const rowCount = rowCountOf(source)
  const count = Math.max(source.shapeCount, rowCount)
  for (let record = 0; record < count; record++) {
    if (record % 4096 === 0) sink.progress(record / count)
    const rowAt =
      rows && record < rowCount
        ? rows.load(firstRecord + record * recordBytes, recordBytes)
        : NO_ROW
    if (rowAt !== NO_ROW && rows!.bytes[rowAt] === DELETED) {
      if (source.hasDeletedRows) continue
      source.hasDeletedRows = true
      throw new ReadAgain()
    }
    read(record, rowAt)
    sink.endFeature()
  }
}

export const readValues = (source: Shapefile, sink: FeatureSink): void => {
  const { dbf, table, shapeCount: shapes, encoding } = source
  const window = new FileWindow(dbf)
  const reader = new DbfReader(window, table, encoding, sink)
  const rows = rowCountOf(source)
  if (table.fields.length > 0 && rows !== shapes) {
    sink.warn({
      key: 'importing.shapefileCountsDiffer',
      values: { shapes, rows }
    })
  }
  forEachRecord(source, window, sink, (record, rowAt) => {
    if (rowAt !== NO_ROW) reader.read(record, rowAt)
  })
}

export const readShapes = (source: Shapefile, sink: FeatureSink): void => {
  const { shp, shx, dbf, shapeCount } = source
  const index = new FileWindow(shx)
  const shapes = new FileWindow(shp)
  const writer = new ShapeWriter(sink.wkb)

  // An index that names the same bytes again and again would otherwise fill the disk.
  let unreadBytes = shp.size
  const readShape = (record: number): void => {
    if (record >= shapeCount) return
    const entry = index.load(
      FILE_HEADER_BYTES + ENTRY_BYTES * record,
      ENTRY_BYTES
    )
    const offset = 2 * index.view.getUint32(entry)
    if (offset === 0 || index.view.getUint32(entry + 4) === 0) return
    if (offset < FILE_HEADER_BYTES) throw damagedPart(shx)

    const header = shapes.load(offset, ENTRY_BYTES)
    const length = 2 * shapes.view.getUint32(header + 4)
    unreadBytes -= length
    if (length < 4 || unreadBytes < 0) throw damagedPart(shp)
    if (length > MAX_FEATURE_MB << 20) {
      throw new UserError('importing.featureTooLarge', {
        limit: MAX_FEATURE_MB
      })
    }
    const at = shapes.load(offset + ENTRY_BYTES, length)
    if (!writer.write(shapes.view, at, at + length)) throw damagedPart(shp)
  }

  forEachRecord(
    source,
    source.hasDeletedRows ? new FileWindow(dbf) : null,
    sink,
    readShape
  )
}
