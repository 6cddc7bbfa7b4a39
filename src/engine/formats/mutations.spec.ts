import fc from 'fast-check'
import { serialize } from 'flatgeobuf/lib/mjs/geojson.js'

import { UserError } from '/errors/UserError'
import { WGS84 } from '/geo/crs/wgs84'
import { FLAT } from '/geo/gpkg/wkbTypes'
import { writeWkb } from '/geo/gpkg/writeWkb'
import type { Geometry } from '/geo/types'
import { DXF, GEOARROW, GPX, KML } from '/tests/formatExamples'
import { blobSql, geoPackageOf } from '/tests/geoPackages'
import { importTestFiles, type TestFiles } from '/tests/importing'
import { dbf, partsRecord, shapefileOf } from '/tests/shapefiles'

const RUNS = Number(process.env.MUTATION_RUNS ?? 150)

const shell = [0, 0, 0, 9, 9, 9, 0, 0]
const hole = [1, 2, 3, 8, 1, 8, 1, 2]
const geometry: Geometry = {
  type: 'GeometryCollection',
  geometries: [
    {
      type: 'MultiPolygon',
      coordinates: [
        [
          [
            [0, 0],
            [1, 0.5],
            [1, 1],
            [0, 0]
          ]
        ]
      ]
    },
    { type: 'Point', coordinates: [1e-3, -2] }
  ]
}
const properties = { text: 'é\n', number: -1.5, nested: { list: [true, null] } }
const row = `(${blobSql(writeWkb(geometry, FLAT))}, 'é', '2026-03-01')`

const FLATGEOBUF = serialize({
  type: 'FeatureCollection',
  features: [1, 2].map(size => ({
    type: 'Feature',
    properties: { name: 'é', size },
    geometry: {
      type: 'MultiPolygon',
      coordinates: [
        [
          [
            [0, 0],
            [size, 0],
            [1, 1],
            [0, 0]
          ]
        ]
      ]
    }
  }))
})

const VALID: [string, TestFiles][] = [
  ['GeoParquet', { 'a.parquet': GEOARROW }],
  [
    'GeoJSON',
    {
      'a.geojson': JSON.stringify({
        type: 'FeatureCollection',
        features: [1, 2].map(id => ({
          type: 'Feature',
          id,
          properties,
          geometry
        }))
      })
    }
  ],
  [
    'Shapefile',
    shapefileOf(
      [partsRecord(15, [shell, hole], [shell, hole]), partsRecord(5, [shell])],
      dbf(
        [
          { name: 'text', length: 4 },
          { name: 'n', kind: 'N', length: 4 },
          { name: 'day', kind: 'D', length: 8 }
        ],
        [
          ['é', '12', '20260301'],
          ['b', '', '']
        ]
      )
    )
  ],
  [
    'GeoPackage',
    {
      'a.gpkg': geoPackageOf(
        'a TEXT, b DATE',
        `INSERT INTO t (geom, a, b) VALUES ${Array(40).fill(row).join()}`
      )
    }
  ],
  [
    'CSV',
    {
      'a.csv':
        'id;name;day;WKT\n1,5;"é ""x"" y";13/01/2026;POLYGON ((0 0, 1 0, 1 1, 0 0))\n2;b;;POINT Z (1 2 3)\n'
    }
  ],
  ['KML', { 'a.kml': KML }],
  ['GPX', { 'a.gpx': GPX }],
  ['FlatGeobuf', { 'a.fgb': FLATGEOBUF }],
  ['DXF', { 'a.dxf': DXF }]
]

const mutation = fc.record({
  file: fc.noBias(fc.nat()),
  at: fc.noBias(fc.nat()),
  kind: fc.constantFrom(
    'overwrite',
    'overwrite',
    'overwrite',
    'insert',
    'remove',
    'cut'
  ),
  bytes: fc.oneof(
    fc.uint8Array({ minLength: 1, maxLength: 4 }),
    fc
      .constantFrom(
        '\xff\xff\xff\xff',
        '\xff\xff\xff\x7f',
        '\0\0\0\0',
        '[',
        '{',
        '"',
        '\\'
      )
      .map(text => Buffer.from(text, 'latin1'))
  )
})

describe.each(VALID)('a damaged %s', (_, valid) => {
  beforeAll(() => jest.spyOn(console, 'warn').mockImplementation())

  it('is read whole, or refused with a reason of its own', async () => {
    const names = Object.keys(valid)
    let refused = 0
    await fc.assert(
      fc.asyncProperty(
        fc.array(mutation, { minLength: 1, maxLength: 3 }),
        async mutations => {
          const files = { ...valid }
          for (const { file, at, kind, bytes } of mutations) {
            const name = names[file % names.length]!
            const old = Buffer.from(files[name]!)
            const start = at % (old.length + 1)
            files[name] = Buffer.concat([
              old.subarray(0, start),
              ...(kind === 'remove' || kind === 'cut' ? [] : [bytes]),
              ...(kind === 'cut'
                ? []
                : [
                    old.subarray(start + (kind === 'insert' ? 0 : bytes.length))
                  ])
            ])
          }
          try {
            for (const layer of await importTestFiles(
              files,
              'a.dxf' in files ? { crs: WGS84 } : undefined
            )) {
              expect(layer.features).toHaveLength(layer.featureCount)
            }
          } catch (error) {
            refused++
            expect(error).toBeInstanceOf(UserError)
            // What a reader did not foresee arrives as JavaScript's own words.
            expect((error as Error).message).not.toMatch(
              /undefined|is not a function|bounds|Invalid \w+ (array )?length/
            )
          }
        }
      ),
      { seed: 1, numRuns: RUNS }
    )
    expect(refused).toBeGreaterThan(RUNS / 10)
  })
})
