import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm'

import type { ByteWriter } from '/engine/formats/ByteWriter'
import { release } from '/engine/formats/release'
import type { BatchStore } from '/engine/importing/BatchStore'
import type { GeometrySummary } from '/engine/importing/GeometrySummary'
import { writeFeatures } from '/engine/importing/writeFeatures'
import { writeRtree } from '/engine/importing/writeRtree'
import type { ImportedLayer } from '/engine/jobs/types/importing'
import { geoPackageSchema, srsIdOf } from '/geo/gpkg/schema'

/** Larger pages mean fewer calls to the file system, and these are still cheap to edit. */
export const beginLayerFile = (db: Database): void => {
  db.exec(`PRAGMA page_size = 16384; PRAGMA journal_mode = OFF;
    PRAGMA synchronous = OFF; PRAGMA cache_size = -8000; BEGIN`)
}

export const writeLayerFile = (
  sqlite: Sqlite3Static,
  db: Database,
  layer: Pick<ImportedLayer, 'crs' | 'hasZ' | 'hasM' | 'fields'>,
  { box, ids, boxes }: GeometrySummary,
  store: BatchStore,
  onWritten: (count: number) => void
): void => {
  for (const { sql, params } of geoPackageSchema(layer)) {
    db.exec({ sql, bind: params })
  }
  const { fields, crs } = layer
  writeFeatures({ sqlite, db, fields, srsId: srsIdOf(crs) }, store, onWritten)
  store.close()

  const words = ({
    bytes,
    length
  }: ByteWriter): [ArrayBufferLike, 0, number] => [bytes.buffer, 0, length / 4]
  writeRtree(
    sqlite,
    db,
    new Uint32Array(...words(ids)),
    new Float32Array(...words(boxes))
  )
  for (const { bytes } of [ids, boxes]) release(bytes)
  if (box) {
    db.exec({
      sql: 'UPDATE gpkg_contents SET min_x = ?, min_y = ?, max_x = ?, max_y = ?',
      bind: box
    })
  }
  db.exec('COMMIT; PRAGMA shrink_memory')
}
