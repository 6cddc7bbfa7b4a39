import { existsSync } from 'node:fs'

import { expect, test } from '@playwright/test'

import { SAMPLES } from '../files/support'
import { hasPostgis, type Postgis, startPostgis } from '../support/postgis'
import { type Case, CASES, JOINS, SAMPLE_TABLES } from './postgisCases'
import { startSqlEngine } from './sqlEngine'

type Engine = Awaited<ReturnType<typeof startSqlEngine>>

const hexOf = (geom: string) => `nullif(hex(ST_AsBinary(${geom})), '')`
const shapeFrom = (hex: unknown, srid: unknown = 0) =>
  hex === null ? 'NULL::geometry' : `ST_GeomFromWKB('\\x${hex}', ${srid})`

const copyTables = async (engine: Engine, postgis: Postgis) => {
  // Some samples define a CRS with no code, which gets a number of the app's own.
  for (const [srid, { proj }] of Object.entries(await engine.systems())) {
    postgis.execute(
      `INSERT INTO spatial_ref_sys VALUES (${srid}, 'app', ${srid}, NULL, '${proj}') ON CONFLICT DO NOTHING`
    )
  }
  for (const table of Object.keys(SAMPLE_TABLES)) {
    const rows = await engine.rows(
      `SELECT rowid, ${hexOf('geom')}, ST_SRID(geom) FROM ${table}`
    )
    const values = rows.map(
      ([id, hex, srid]) => `(${id}, ${shapeFrom(hex, srid)})`
    )
    postgis.execute(
      `CREATE TABLE ${table} (rowid, geom) AS VALUES ${values.join()}`
    )
  }
}

const selectIn = (postgis: Postgis, expressions: string[], from: string) =>
  postgis
    .rows(
      `SELECT ${expressions.map((sql, at) => `${sql} AS c${at}`).join()} FROM ${from}`
    )
    .map(row =>
      Object.values(row).map(value =>
        typeof value === 'boolean' ? Number(value) : value
      )
    )

const agree = (ours: unknown, theirs: unknown, tolerance: number) =>
  typeof ours === 'number' && typeof theirs === 'number'
    ? Math.abs(ours - theirs) <= tolerance * Math.abs(theirs) + 1e-9
    : ours === theirs

const compareValues = async (
  engine: Engine,
  postgis: Postgis,
  { values = [], from, inPostgis = sql => sql, tolerance = 1e-9 }: Case
) => {
  if (values.length === 0) return []
  const ours = await engine.rows(`SELECT ${values.join()} FROM ${from}`)
  const theirs = selectIn(postgis, values.map(inPostgis), from)
  expect(theirs.length, from).toBeGreaterThan(0)
  expect(ours.length, from).toBe(theirs.length)
  return values.flatMap((sql, at) => {
    const row = ours.findIndex(
      (cells, n) => !agree(cells[at], theirs[n][at], tolerance)
    )
    const shown = (value: unknown) => String(value).slice(0, 200)
    return row < 0
      ? []
      : `${sql} FROM ${from}, row ${row}: ${shown(ours[row][at])} against ${shown(theirs[row][at])}`
  })
}

/** The same type, size and vertices, in whatever order. */
const SAME_SHAPE = `a IS NULL AND b IS NULL OR ST_IsEmpty(a) AND ST_IsEmpty(b) OR
  GeometryType(a) = GeometryType(b) AND ST_HausdorffDistance(a, b) < 1e-7
  AND abs(ST_Area(a) - ST_Area(b)) <= 1e-9 * ST_Area(b) + 1e-12`

const compareShapes = async (
  engine: Engine,
  postgis: Postgis,
  { shapes = [], from }: Case
) => {
  if (shapes.length === 0) return []
  const ours = await engine.rows(
    `SELECT ${shapes.map(hexOf).join()} FROM ${from}`
  )
  const theirs = selectIn(
    postgis,
    shapes.map(sql => `encode(ST_AsBinary(${sql}::geometry), 'hex')`),
    from
  )
  expect(ours.length, from).toBe(theirs.length)
  const pairs = ours.flatMap((cells, row) =>
    cells.flatMap((hex, at) =>
      String(hex).toLowerCase() === String(theirs[row][at])
        ? []
        : `(${at}, ${shapeFrom(hex)}, ${shapeFrom(theirs[row][at])})`
    )
  )
  if (pairs.length === 0) return []
  return postgis
    .rows(
      `SELECT DISTINCT ON (at) at, left(ST_AsText(a), 200) a, left(ST_AsText(b), 200) b
      FROM (VALUES ${pairs.join()}) v(at, a, b) WHERE (${SAME_SHAPE}) IS NOT TRUE`
    )
    .map(
      ({ at, a, b }) => `${shapes[Number(at)]} FROM ${from}: ${a} against ${b}`
    )
}

test(
  'the spatial functions and joins agree with PostGIS on the sample files',
  { tag: '@services' },
  async () => {
    test.skip(!hasPostgis, 'PostGIS is not installed')
    test.skip(!existsSync(SAMPLES), 'The sample files are absent')
    const engine = await startSqlEngine(SAMPLE_TABLES)
    const postgis = await startPostgis()
    try {
      await copyTables(engine, postgis)
      const differences: string[] = []
      for (const item of CASES) {
        differences.push(
          ...(await compareValues(engine, postgis, item)),
          ...(await compareShapes(engine, postgis, item))
        )
      }
      expect.soft(differences).toEqual([])

      for (const [a, b, ours, metres, theirs] of JOINS) {
        const from = (on: string) => `${a} a JOIN ${b} b ON ${on} ORDER BY 1, 2`
        const pairs = selectIn(postgis, ['a.rowid', 'b.rowid'], from(theirs))
        const indexed = `b.rowid IN nearby('${b}', a.geom, ${metres}) AND ${ours}`
        expect(pairs.length, `${a} and ${b}`).toBeGreaterThan(0)
        expect
          .soft(
            await engine.rows(`SELECT a.rowid, b.rowid FROM ${from(indexed)}`),
            `${a} and ${b}`
          )
          .toEqual(pairs)
      }
    } finally {
      postgis.stop()
      engine.stop()
    }
  }
)
