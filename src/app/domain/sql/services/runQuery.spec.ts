import { createFeatureLayer } from '/app/domain/layers/services'
import type { QueryResult } from '/app/domain/sql/models/QueryResult'
import { Cancelled } from '/errors/UserError'
import { resolveCrs } from '/geo/crs/resolve'
import { transformFor } from '/geo/crs/transform'
import { mapPositions } from '/geo/geometry/positions'
import { readWkt } from '/geo/geometry/wkt'
import type { GeometryFamily } from '/geo/types'
import { engine } from '/libs/engine'
import { errorText } from '/locales/translate'
import { allFeatures, newSurvey, point, save } from '/tests/survey'

import { addResultAsLayer, readResultPage } from './results'
import { runLocalQuery } from './runQuery'

const ENDLESS =
  'WITH RECURSIVE n(i) AS (VALUES (1) UNION ALL SELECT i + 1 FROM n) SELECT max(i) FROM n'
const CUSTOM = '+proj=tmerc +lat_0=50 +lon_0=0 +datum=WGS84 +units=ft'

let projectId: string

/** The shapes are given in WGS 84. */
const addLayer = async (
  name: string,
  geometryFamily: GeometryFamily,
  code: string,
  shapes: Record<string, string>
) => {
  const crs = await resolveCrs(code)
  const layer = await createFeatureLayer(projectId, {
    name,
    geometryFamily,
    crs,
    fields: [
      { id: 'f1', name: 'name', type: 'string' },
      { id: 'f2', name: 'geom', type: 'boolean' }
    ]
  })
  await save(
    layer,
    ...Object.entries(shapes).map(([f1, wkt]) => ({
      action: 'create' as const,
      values: {
        geometry: mapPositions(
          readWkt(wkt)!.geometry,
          transformFor(crs).fromWgs84
        ),
        props: { f1, f2: true }
      }
    }))
  )
}

const cellsOf = async (result: QueryResult, page = 0) =>
  (await readResultPage(result, page)).map(({ cells }) => Object.values(cells))
const rows = async (sql: string) => cellsOf(await runLocalQuery(projectId, sql))
const refusal = (sql: string) => rows(sql).then(() => null, errorText)

beforeAll(async () => {
  ;({ projectId } = await newSurvey())
  await addLayer('pts', 'point', 'EPSG:4326', {
    inside: 'POINT(-1.5 53)',
    near: 'POINT(-1.5 53.101)',
    east: 'POINT(179.99 -16.8)',
    west: 'POINT(-179.99 -16.8)'
  })
  const zone =
    'POLYGON((-1.6 52.9, -1.4 52.9, -1.4 53.1, -1.6 53.1, -1.6 52.9))'
  await addLayer(`Bob's "zones"`, 'polygon', 'EPSG:27700', { zone })
  await addLayer('feet', 'polygon', CUSTOM, { zone })
  await addLayer('FEET', 'point', CUSTOM.replace('=50', '=40'), {
    far: 'POINT(-1.5 53)'
  })
})

it.each([`"Bob's ""zones"""`, 'feet'])(
  'joins %s to points in another CRS, the same with and without the index',
  async table => {
    const name = table === 'feet' ? 'feet' : `Bob''s "zones"`
    const join = (on: string) =>
      rows(`SELECT p.name FROM ${table} z JOIN pts p ON ${on} ORDER BY 1`)
    for (const [test, metres, names] of [
      ['ST_Contains(z.geom, p.geom)', 0, [['inside']]],
      ['ST_DWithin(p.geom, z.geom, 120)', 120, [['inside'], ['near']]]
    ] as const) {
      for (const index of [
        '1',
        `p.rowid IN nearby('pts', z.geom, ${metres})`,
        `z.rowid IN nearby('${name}', p.geom, ${metres})`
      ])
        expect(await join(`${index} AND ${test}`)).toEqual(names)
    }
  }
)

it('tells apart two systems with no code, and two layers of one name', async () => {
  expect(
    await rows(`SELECT b.name, b."geom (2)", ST_Within(b.geom, a.geom),
      round(ST_Area(a.geom) / 1e6) FROM feet a, "FEET (2)" b`)
  ).toEqual([['far', true, 1, 299]])
})

it('measures, buffers and searches across the antimeridian', async () => {
  expect(
    await rows(`SELECT round(ST_Distance(a.geom, b.geom)),
        ST_Intersects(ST_Buffer(a.geom, 2200), b.geom), ST_Intersects(ST_Buffer(a.geom, 2100), b.geom)
      FROM pts a JOIN pts b ON b.rowid IN nearby('pts', a.geom, 2200)
      WHERE a.name = 'east' AND b.name = 'west'`)
  ).toEqual([[2132, 1, 0]])
})

it('pages in order, past a comment and a semicolon', async () => {
  const result = await runLocalQuery(
    projectId,
    `-- counts down
    WITH RECURSIVE n(i) AS (VALUES (1) UNION ALL SELECT i + 1 FROM n LIMIT 52)
    SELECT i, i * 0.5, NULL, x'0102' FROM n ORDER BY i DESC; /* done */`
  )
  expect(result.rowCount).toBe(52)
  expect(await cellsOf(result, 1)).toEqual([
    [2, 1, null, 2],
    [1, 0.5, null, 2]
  ])
})

it.each([
  ['UPDATE pts SET name = 1', /cannot change/],
  ['WITH x AS (SELECT 1) DELETE FROM pts', /cannot change/],
  ['WITH pts AS (SELECT 1) DELETE FROM layer0.features', /cannot change/],
  ['PRAGMA hard_heap_limit = 1', /cannot change/],
  ['SELECT 1; DROP VIEW pts', /one query at a time/],
  ['SELECT nme FROM pts', /^The query failed: no such column: nme$/],
  ['SELECT ST_Area(name) FROM pts', /geometry was expected, not “inside”/],
  ['SELECT ST_Union(name) FROM pts', /geometry was expected/],
  ['SELECT ST_X(geom) FROM feet', /point was expected/],
  ['SELECT ST_Intersects(geom, ST_Point(1, 2)) FROM pts', /no SRID/],
  ['SELECT ST_Transform(geom, 123456) FROM pts', /SRID 123456 is not/],
  ['SELECT ST_Area(ST_Point(500000, 5540000, 4326))', /no place/],
  ["SELECT 1 FROM pts WHERE rowid IN nearby('x', geom)", /“x” is not one/]
])('refuses %s', async (sql, reason) => {
  expect(await refusal(sql)).toMatch(reason)
})

it('stops at the time limit or when cancelled, and then runs the next query', async () => {
  await expect(
    runLocalQuery(projectId, ENDLESS, undefined, 50).catch(errorText)
  ).resolves.toMatch(/stopped after/)

  const control = new AbortController()
  const cancelled = runLocalQuery(projectId, ENDLESS, control.signal)
  control.abort()
  await expect(cancelled).rejects.toBeInstanceOf(Cancelled)
  expect(await rows('SELECT count(*) FROM pts')).toEqual([[4]])
})

it('makes a layer in the CRS of the result, with the types of its columns', async () => {
  const result = await runLocalQuery(
    projectId,
    `SELECT *, 2.0 AS two, ST_Point(1, 2) AS other FROM feet`
  )
  const { layer } = await addResultAsLayer(projectId, result, 'Copy')

  expect(layer.table.crs.proj).toBe(CUSTOM)
  expect(layer.extent![0]).toBeCloseTo(-1.6, 2)
  expect(layer.table.fields.map(({ name, type }) => `${name} ${type}`)).toEqual(
    ['name string', 'geom (2) boolean', 'two number', 'other string']
  )
  const [feature] = await allFeatures(layer)
  expect(Object.values(feature!.props)).toEqual(['zone', true, 2, 'POINT(1 2)'])
})

it.each([
  ['EWKT', 'SRID=25832;POINT(500000 5540000)', point(500000, 5540000), 0],
  [
    'EWKB',
    '0101000020E6100000000000000000F03F0000000000000040',
    point(1, 2),
    0
  ],
  ['GeoJSON', point(1, 2, 3), point(1, 2, 3), 0],
  ['WKT, with a warning about its CRS,', 'POINT (1 2)', point(1, 2), 1]
])('finds %s in a server’s rows', async (_, shape, geometry, warningCount) => {
  const { database, ...stored } = await engine.run('storeRows', [], {
    columns: ['label', 'shape'].map(name => ({ name, type: null })),
    rows: [['POINT of view', shape], ['none']]
  })
  const result = { ...stored, path: database.path, isTruncated: false }
  const { layer, warnings } = await addResultAsLayer(
    projectId,
    result,
    'Remote'
  )

  expect(await allFeatures(layer)).toMatchObject([
    { geometry, props: { f1: 'POINT of view' } },
    { geometry: null }
  ])
  expect(warnings).toHaveLength(warningCount)
})

it('makes no layer of metres that have no SRID', async () => {
  const result = await runLocalQuery(
    projectId,
    'SELECT ST_Point(530000, 180000)'
  )
  await expect(
    addResultAsLayer(projectId, result, 'Grid').catch(errorText)
  ).resolves.toMatch(/cannot be degrees.*ST_SetSRID/)
})

it('joins ten layers, and refuses an eleventh', async () => {
  const names = [...'abcdefghijk'].map(letter => `plot_${letter}`)
  for (const name of names)
    await addLayer(name, 'point', 'EPSG:4326', { one: 'POINT (1 2)' })
  const join = (count: number) =>
    runLocalQuery(projectId, `SELECT 1 FROM ${names.slice(0, count).join()}`)

  expect((await join(10)).rowCount).toBe(1)
  expect(await join(11).catch(errorText)).toBe(
    'A query can name at most 10 layers.'
  )
})
