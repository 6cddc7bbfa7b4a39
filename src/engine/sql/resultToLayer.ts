import { type Cell, readCell, ROW } from '/engine/exporting/LayerRows'
import { rawSqlite } from '/engine/formats/rawSqlite'
import type { FeatureSink, SourceValue } from '/engine/formats/types'
import { writeLayer } from '/engine/importing/writeLayer'
import type { Job } from '/engine/jobs/jobList'
import { RESULT_TABLE, type ResultColumn, ROW_ID } from '/engine/jobs/types/sql'
import { wktOf } from '/engine/sql/functions/constructors'
import {
  asGeom,
  isGeom,
  NO_SRID,
  sridOf,
  wkbOf
} from '/engine/sql/geometryValues'
import { Systems } from '/engine/sql/Systems'
import { UserError, withSource } from '/errors/UserError'
import { loadCrsTable } from '/geo/crs/loadTable'
import { WGS84 } from '/geo/crs/wgs84'

const valueOf = ({ type }: ResultColumn, cell: Cell): SourceValue => {
  if (type === 'boolean' && (cell === 0 || cell === 1)) return cell === 1
  if (type === 'geometry' && isGeom(cell)) return wktOf(cell)
  // Servers send an integer past 2^53 as text.
  const isLong = type === 'integer' && typeof cell === 'string'
  return isLong && /^-?\d+$/.test(cell) ? BigInt(cell) : cell
}

export const resultToLayer: Job<'resultToLayer'> = async (
  [file],
  { name, columns, rowCount, systems: known },
  host
) => {
  const { db } = await file!.openDatabase()
  const raw = rawSqlite(host.sqlite)
  const systems = new Systems(await loadCrsTable(), known)
  const shapes = columns.findIndex(({ type }) => type === 'geometry')
  // The new layer numbers its own rows.
  const kept = [...columns.entries()].filter(
    ([at, column]) => at !== shapes && column.name !== ROW_ID
  )

  const read = (sink: FeatureSink, statement: number): void => {
    const cell = (at: number): Cell =>
      readCell(host.sqlite, raw.sqlite3_column_value(statement, at))
    for (const [, column] of kept) {
      const type = column.type === 'geometry' ? 'string' : column.type
      sink.addField(column.name, type ?? undefined)
    }
    let srid: number | undefined
    for (let done = 1; raw.sqlite3_step(statement) === ROW; done++) {
      const shape = cell(shapes)
      if (shape !== null) {
        const geom = asGeom(shape)
        if (srid === undefined) {
          srid = sridOf(geom)
          sink.setCrs(srid === NO_SRID ? 'missing' : systems.crsOf(srid))
        }
        sink.wkb.append(wkbOf(systems.transform(geom, srid)))
      }
      kept.forEach(([at, column], field) =>
        sink.setValue(field, valueOf(column, cell(at)))
      )
      sink.endFeature()
      sink.progress(done / rowCount)
    }
    db.checkRc(raw.sqlite3_reset(statement))
  }

  const rows = db.prepare(`SELECT * FROM ${RESULT_TABLE}`)
  try {
    return await writeLayer(host, {
      name,
      crs: WGS84,
      read: sink => read(sink, rows.pointer!)
    })
  } catch (error) {
    if (!(error instanceof UserError)) throw error
    // An import would offer a choice of CRS. Here the query must name it.
    const key =
      error.key === 'importing.notDegrees' ? 'sql.notDegrees' : error.key
    throw withSource({ key, values: error.values }, name)
  } finally {
    rows.finalize()
  }
}
