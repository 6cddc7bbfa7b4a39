import fs from 'node:fs'
import path from 'node:path'

import BetterSqlite from 'better-sqlite3'

import { runJobInNode } from '/engine/host/node/runJobInNode'
import { resolveCrs } from '/geo/crs/resolve'
import { transformFor } from '/geo/crs/transform'
import type { Geometry, Position } from '/geo/types'
import {
  importError,
  importTestFiles,
  testFolder,
  writeTestFiles
} from '/tests/importing'

jest.mock('/engine/formats/limits', () => ({
  ...jest.requireActual('/engine/formats/limits'),
  MAX_HELD_MB: 2
}))

const file = (
  geometries: (Geometry | null)[],
  properties: (index: number) => object = () => ({})
) => ({
  'a.geojson': JSON.stringify({
    features: geometries.map((geometry, index) => ({
      geometry,
      properties: properties(index)
    }))
  })
})
const point = (...coordinates: Position): Geometry => ({
  type: 'Point',
  coordinates
})
const line = (...coordinates: Position[]): Geometry => ({
  type: 'LineString',
  coordinates
})
const scatter = (index: number): Position => [
  Math.sin(index) * 170,
  Math.cos(index * 7) * 80
]

describe('importing a layer', () => {
  it.each([1, 51, 52, 3000])(
    'indexes %d shapes in an R-tree that SQLite accepts and can change',
    async count => {
      const shapes = Array.from({ length: count }, (_, index) =>
        index % 3
          ? line(scatter(index), scatter(index + 0.01))
          : point(...scatter(index))
      )
      const [layer] = await importTestFiles(file([null, ...shapes]))
      const db = new BetterSqlite(layer!.database.path)
      const value = (sql: string, ...params: number[]) =>
        db.prepare(sql).pluck().get(params)
      const check = () => value(`SELECT rtreecheck('rtree_features_geom')`)

      expect(check()).toBe('ok')
      expect(value('PRAGMA integrity_check')).toBe('ok')
      expect(value('SELECT count(*) FROM rtree_features_geom')).toBe(count)
      const missed = shapes.filter((_, index) => {
        const [x, y] = scatter(index)
        const sql =
          'SELECT 1 FROM rtree_features_geom WHERE minx <= ? AND maxx >= ? AND miny <= ? AND maxy >= ? AND +id = ?'
        return !value(sql, x!, x!, y!, y!, index + 2)
      })
      expect(missed).toEqual([])

      db.exec(
        'INSERT INTO rtree_features_geom VALUES (9999, 0, 1, 0, 1); DELETE FROM rtree_features_geom WHERE id % 2 = 0'
      )
      expect(check()).toBe('ok')
      db.close()
    }
  )

  it('keeps on disk what outgrows memory, and still settles types by the last row', async () => {
    const count = 600
    const properties = (index: number) => ({
      code: index + 1 < count ? index : 'last',
      text: String(index).padEnd(10_000, '.')
    })
    const [layer] = await importTestFiles(
      file(
        Array.from({ length: count }, (_, index) => point(...scatter(index))),
        properties
      )
    )
    expect(layer!.features).toEqual(
      Array.from({ length: count }, (_, index) => ({
        geometry: point(...scatter(index)),
        values: { ...properties(index), code: String(properties(index).code) }
      }))
    )
    const db = new BetterSqlite(layer!.database.path)
    expect(
      db.prepare(`SELECT 1 FROM sqlite_master WHERE name = 'batches'`).get()
    ).toBeUndefined()
    db.close()
  })

  it.each<[string, Geometry[], number[]]>([
    [
      'islands on both sides of it',
      [point(179.99, -16.8), point(-179.99, -16.7)],
      [179.99, -16.8, -179.99, -16.7]
    ],
    ['a line drawn past it', [line([170, 0], [190, 1])], [170, 0, -170, 1]],
    [
      'a line across the whole map',
      [line([-179, 0], [179, 1])],
      [-179, 0, 179, 1]
    ],
    [
      'places all over the world',
      [point(-170, 0), point(-10, 0), point(160, 1)],
      [-170, 0, 160, 1]
    ]
  ])(
    'finds the extent, as to the antimeridian, of %s',
    async (_, shapes, extent) => {
      expect((await importTestFiles(file(shapes)))[0]!.extent).toEqual(extent)
    }
  )

  it('finds an extent across the antimeridian in a national grid', async () => {
    const crs = await resolveCrs('EPSG:3460')
    const { fromWgs84 } = transformFor(crs)
    const shape = line(fromWgs84([179, -17]), fromWgs84([-179.5, -16]))
    const [layer] = await importTestFiles(file([shape]), { crs })
    expect(layer!.extent).toEqual(
      [179, -17, -179.5, -16].map(edge => expect.closeTo(edge, 4))
    )
  })

  it('leaves nothing behind when a later file fails, and reports progress in order', async () => {
    const folder = path.join(testFolder, 'staging')
    const good = file([point(1, 2)])
    const files = writeTestFiles({
      ...good,
      'b.geojson': good['a.geojson'].slice(0, -2)
    })
    const seen: number[] = []
    await expect(
      runJobInNode(
        'importLayers',
        files,
        {},
        { folder, onProgress: fraction => seen.push(fraction) }
      )
    ).rejects.toMatchObject({ values: { source: 'b.geojson' } })
    expect(fs.readdirSync(folder)).toEqual([])
    expect(seen.length).toBeGreaterThan(1)
    expect(seen).toEqual([...seen].sort())
  })

  it("gives a large layer's picture before it writes the features", async () => {
    const points = Array.from({ length: 12_000 }, (_, at) =>
      point(...scatter(at))
    )
    let progress = 0
    const pictures: object[] = []
    const { layers } = await runJobInNode(
      'importLayers',
      writeTestFiles(file(points)),
      {},
      {
        folder: testFolder,
        onProgress: fraction => (progress = fraction),
        onEvent: ({ picture }) =>
          pictures.push({ picture, isEarly: progress < 0.5 })
      }
    )
    expect(pictures).toEqual([{ picture: layers[0]!.overview, isEarly: true }])
    expect(layers[0]!.overview!.file.size).toBeGreaterThan(10_000)
  })

  it('names the formats that it opens when a file is none of them', async () => {
    expect(
      await importError({ 'photo.jpg': Uint8Array.of(0xff, 0xd8, 0xff) })
    ).toMatch(/photo\.jpg .* GeoJSON, Shapefile/)
  })
})
