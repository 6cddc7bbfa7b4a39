import { hexToBytes } from '@noble/hashes/utils.js'

import type { Cell } from '/engine/exporting/LayerRows'
import type { Job } from '/engine/jobs/jobList'
import { RESULT_TABLE, type ResultColumn } from '/engine/jobs/types/sql'
import {
  type Geom,
  geomFromGeoJson,
  geomFromWkb,
  geomFromWkt
} from '/engine/sql/geometryValues'
import { createResultTable } from '/engine/sql/resultFile'
import { FIELD_TYPES } from '/geo/fields'

const HEX_WKB = /^0[01][0-9a-f]{16,}$/i

const readGeometry = (value: unknown): Geom | null => {
  if (typeof value !== 'string') return geomFromGeoJson(value)
  if (!HEX_WKB.test(value)) return geomFromWkt(value)
  try {
    return geomFromWkb(hexToBytes(value))
  } catch {
    return null
  }
}

/** Null unless every value is a geometry. */
const readGeometries = (values: unknown[]): Cell[] | null => {
  const geoms: Cell[] = []
  for (const value of values) {
    const geom = value === null ? null : readGeometry(value)
    if (value !== null && !geom) return null
    geoms.push(geom)
  }
  return geoms
}

const cellOf = (value: unknown): Cell => {
  if (value === null || typeof value === 'string') return value
  if (typeof value === 'boolean') return Number(value)
  return typeof value === 'number' ? value : JSON.stringify(value)
}

const readColumn = (
  declared: string | null,
  values: unknown[]
): Pick<ResultColumn, 'type'> & { cells: Cell[] } => {
  const first = values.find(value => value !== null)
  const mayBeGeometry =
    declared === 'geometry' || (declared === null && first !== undefined)
  const geoms = mayBeGeometry && readGeometries(values)
  if (geoms) return { type: 'geometry', cells: geoms }

  const named = typeof first === 'boolean' ? 'boolean' : declared
  return {
    // JSON has no bytes, so a server's binary values are text here.
    type: FIELD_TYPES.find(type => type === named && type !== 'binary') ?? null,
    cells: values.map(cellOf)
  }
}

export const storeRows: Job<'storeRows'> = async (
  _,
  { columns, rows },
  host
) => {
  const read = columns.map(({ type }, at) =>
    readColumn(
      type,
      rows.map(row => row[at] ?? null)
    )
  )
  const { db, stageAsDatabase } = await host.createDatabase()
  createResultTable(db, columns.length)
  db.transaction(() => {
    const insert = db.prepare(
      `INSERT INTO ${RESULT_TABLE} VALUES (${columns.map(() => '?').join()})`
    )
    try {
      for (const at of rows.keys())
        insert.bind(read.map(({ cells }) => cells[at]!)).stepReset()
    } finally {
      insert.finalize()
    }
  })
  return {
    columns: columns.map(({ name }, at) => ({ name, type: read[at]!.type })),
    rowCount: rows.length,
    systems: {},
    database: await stageAsDatabase()
  }
}
