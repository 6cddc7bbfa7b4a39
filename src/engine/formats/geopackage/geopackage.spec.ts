import { execFileSync } from 'node:child_process'

import { FLAT } from '/geo/gpkg/wkbTypes'
import { writeWkb } from '/geo/gpkg/writeWkb'
import { blobSql, geoPackageOf } from '/tests/geoPackages'
import {
  importError,
  importTestFiles,
  inspectTestFiles
} from '/tests/importing'

const read = async (columns: string, sql: string) =>
  (await importTestFiles({ 'a.gpkg': geoPackageOf(columns, sql) }))[0]!

/** GDAL's WKB for each text, big-endian. */
const wkbOf = (...texts: string[]): Buffer[] =>
  execFileSync('/usr/bin/python3', [
    '-c',
    'import sys\nfrom osgeo import ogr\nfor t in sys.argv[1:]: print(ogr.CreateGeometryFromWkt(t).ExportToIsoWkb(ogr.wkbXDR).hex())',
    ...texts
  ])
    .toString()
    .trim()
    .split('\n')
    .map(hex => Buffer.from(hex, 'hex'))

const point = blobSql(writeWkb({ type: 'Point', coordinates: [1, 2] }, FLAT))

describe('GeoPackage', () => {
  it.each([
    [
      'INTEGER',
      '(9007199254740993), (NULL)',
      ['integer', 9007199254740993n, null]
    ],
    ['MEDIUMINT', `(1), ('n/a')`, ['string', '1', 'n/a']],
    ['BOOLEAN', '(1), (0)', ['boolean', 1, 0]],
    ['FLOAT', '(1), (0.1)', ['number', 1, 0.1]],
    ['TEXT(3)', `(''), ('é')`, ['string', '', 'é']],
    ['BLOB', `(x'00ff')`, ['binary', Uint8Array.of(0, 255)]],
    ['DATE', `('2026-03-01'), ('')`, ['date', '2026-03-01', null]],
    [
      'DATETIME',
      `('2026-07-01T14:30:00+02:00'), ('2026-07-01 14:30')`,
      ['datetime', '2026-07-01T12:30:00.000Z', '2026-07-01T14:30:00.000Z']
    ],
    ['DATETIME', `('last spring')`, ['string', 'last spring']]
  ])('keeps a %s column of %s', async (type, rows, expected) => {
    const { fields, features } = await read(
      `"a ""b" ${type}`,
      `INSERT INTO t ("a ""b") VALUES ${rows}`
    )
    expect([
      fields[0]!.type,
      ...features.map(({ values }) => values['a "b'])
    ]).toEqual(expected)
  })

  it('is known by its content, and lists its tables for the user to choose from', async () => {
    const file = geoPackageOf(
      '',
      `INSERT INTO t (geom) VALUES (${point});
       CREATE TABLE visits (id INTEGER PRIMARY KEY, note TEXT);
       CREATE TABLE layer_styles (id INTEGER PRIMARY KEY);
       INSERT INTO gpkg_contents (table_name, data_type)
         VALUES ('visits', 'attributes'), ('layer_styles', 'attributes'), ('gone', 'features')`
    )
    expect(await inspectTestFiles({ 'renamed.json': file })).toMatchObject([
      {
        format: 'GeoPackage',
        layers: [
          { name: 't', featureCount: 1 },
          { name: 'visits', featureCount: 0, geometryFamily: 'none' }
        ]
      }
    ])
  })

  it('reads a view, and warns of edits left in a side file', async () => {
    const file = geoPackageOf(
      'n INTEGER',
      `INSERT INTO t (geom, n) VALUES (${point}, 1), (NULL, 2);
       CREATE VIEW v AS SELECT geom, n FROM t WHERE n = 1;
       INSERT INTO gpkg_contents (table_name, data_type) VALUES ('v', 'features');
       INSERT INTO gpkg_geometry_columns VALUES ('v', 'geom', 'POINT', 4326, 0, 0)`
    )
    const [table, view] = await importTestFiles({
      'a.gpkg': file,
      'a.gpkg-wal': 'x'
    })
    expect(table!.warnings).toMatchObject([{ key: 'importing.logNotRead' }])
    expect(view!.features).toEqual([table!.features[0]])
  })

  it('reads curves as lines and polygons, and says so when an arc was straightened', async () => {
    const [plain, arcs] = wkbOf(
      'MULTISURFACE Z (CURVEPOLYGON Z (COMPOUNDCURVE Z ((0 0 1, 1 0 2), (1 0 2, 1 1 3, 0 0 1))))',
      'CIRCULARSTRING (-1 0, 0 1, 1 0, 2 -1, 3 0)'
    ).map(wkb => `INSERT INTO t (geom) VALUES (${blobSql(wkb)})`)

    expect(await read('', plain!)).toMatchObject({
      warnings: [],
      features: [
        {
          geometry: {
            type: 'MultiPolygon',
            coordinates: [
              [
                [
                  [0, 0, 1],
                  [1, 0, 2],
                  [1, 1, 3],
                  [0, 0, 1]
                ]
              ]
            ]
          }
        }
      ]
    })
    const { features, warnings } = await read('', arcs!)
    const line = (features[0]!.geometry as GeoJSON.LineString).coordinates as [
      number,
      number
    ][]
    expect(warnings[0]!.key).toBe('importing.arcsStraightened')
    expect(line.length).toBeGreaterThan(80)
    for (const [x, y] of line) {
      expect(y).toBeCloseTo(
        x <= 1 ? Math.sqrt(1 - x * x) : -Math.sqrt(1 - (x - 2) ** 2),
        6
      )
    }
  })

  it.each([
    [
      'DROP TABLE gpkg_geometry_columns; DROP TABLE gpkg_contents',
      /not a GeoPackage/
    ],
    ['DROP TABLE t', /no vector layers/],
    [
      `INSERT INTO t (geom) VALUES (x'47500001e610000001020000ffffffff')`,
      /damaged/
    ],
    [
      `INSERT INTO gpkg_spatial_ref_sys VALUES ('Mine', 7, 'NONE', 7, 'LOCAL_CS["Site grid"]', NULL); UPDATE gpkg_geometry_columns SET srs_id = 7`,
      /not known: Site grid/
    ]
  ])('says what is wrong after %s', async (sql, message) => {
    expect(await importError({ 'a.gpkg': geoPackageOf('', sql) })).toMatch(
      message
    )
  })
})
