import { execFileSync } from 'node:child_process'
import fs from 'node:fs'

import BetterSqlite from 'better-sqlite3'
import fc from 'fast-check'

import { runJobInNode } from '/engine/host/node/runJobInNode'
import type { ExportedLayer, ExportFormat } from '/engine/jobs/types/exporting'
import type { Geometry } from '/geo/types'
import { importTestFiles, type ReadLayer, testFolder } from '/tests/importing'

const exported = async (
  format: ExportFormat,
  layers: (ReadLayer & Partial<ExportedLayer>)[]
) => {
  const inputs = layers.map(({ name, database }) => ({
    name,
    path: database.path
  }))
  const { file } = await runJobInNode(
    'exportLayers',
    inputs,
    { format, layers },
    { folder: testFolder }
  )
  const path = `${file.path}.${format}`
  fs.renameSync(file.path, path)
  return path
}
const imported = async (name: string, content: string | Uint8Array) =>
  (await importTestFiles({ [name]: content }))[0]!
const roundTrip = async (layer: ReadLayer, format: ExportFormat) =>
  imported(`a.${format}`, fs.readFileSync(await exported(format, [layer])))
const contentOf = ({ fields, features, crs, hasZ, hasM }: ReadLayer) => ({
  fields,
  features,
  crs,
  hasZ,
  hasM
})

const collection = (
  features: { geometry?: Geometry | null; properties: object }[],
  more = {}
) =>
  JSON.stringify(
    {
      type: 'FeatureCollection',
      ...more,
      features: features.map(feature => ({
        type: 'Feature',
        geometry: null,
        ...feature
      }))
    },
    (_, value) => (typeof value === 'bigint' ? `<<${value}>>` : value)
  ).replace(/"<<(-?\d+)>>"/g, '$1')

const degrees = (limit: number) =>
  fc.double({ min: -limit, max: limit, noNaN: true }).map(value => value + 0)
const geometries = (hasZ: boolean): fc.Arbitrary<Geometry> => {
  const position = fc.tuple(
    degrees(180),
    degrees(90),
    ...(hasZ ? [degrees(9000)] : [])
  )
  const list = <Item>(item: fc.Arbitrary<Item>, minLength = 1) =>
    fc.array(item, { minLength, maxLength: 3 })
  const rings = list(list(position, 3).map(ring => [...ring, ring[0]!]))
  const simple = fc.oneof(
    ...Object.entries({
      Point: position,
      MultiPoint: list(position),
      LineString: list(position, 2),
      MultiLineString: list(list(position, 2)),
      Polygon: rings,
      MultiPolygon: list(rings)
    }).map(([type, coordinates]) =>
      (coordinates as fc.Arbitrary<unknown>).map(
        value => ({ type, coordinates: value }) as Geometry
      )
    )
  )
  return fc.oneof(
    simple,
    list(simple).map((members): Geometry => ({
      type: 'GeometryCollection',
      geometries: members
    }))
  )
}
const text = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.constantFrom('', '007', '=1+1', "'-5", ' a;b\t', '"\r\n,', '<b>')
)
const maybe = <Value>(value: fc.Arbitrary<Value>) =>
  fc.option(value, { freq: 4 })
const geoJsonFiles = fc.boolean().chain(hasZ =>
  fc
    .array(
      fc.record({
        geometry: maybe(geometries(hasZ)),
        properties: fc.record({
          'Höhe "m"': maybe(fc.oneof(degrees(1e30), fc.integer())),
          fid: maybe(fc.bigInt({ min: -(2n ** 63n), max: 2n ** 63n - 1n })),
          geom: maybe(text),
          checked: maybe(fc.boolean()),
          nested: maybe(fc.record({ list: fc.array(text), flag: fc.boolean() }))
        })
      }),
      { minLength: 1, maxLength: 5 }
    )
    .map(features => collection(features))
)

it.each(['gpkg', 'geojson'] as const)(
  'changes nothing from import to %s to import',
  format =>
    fc.assert(
      fc.asyncProperty(geoJsonFiles, async file => {
        const layer = await imported('a.geojson', file)
        expect(contentOf(await roundTrip(layer, format))).toEqual(
          contentOf(layer)
        )
      }),
      { seed: 1, numRuns: 30 }
    )
)

it('keeps shapes and values through CSV, and changes nothing in a layer that came from one', () =>
  fc.assert(
    fc.asyncProperty(geoJsonFiles, async file => {
      const layer = await imported(
        'a.geojson',
        file.replaceAll('"properties":{', '"properties":{"note":"-",')
      )
      const table = await roundTrip(layer, 'csv')
      const kept = ({ features }: ReadLayer) =>
        features.map(({ geometry, values }) => [
          geometry,
          values.fid,
          values['Höhe "m"'],
          values.checked,
          values.nested,
          values.geom === '' || values.geom === null ? values.geom : 'text',
          values.note
        ])
      expect(kept(table)).toEqual(kept(layer))
      expect(contentOf(await roundTrip(table, 'csv'))).toEqual(contentOf(table))
    }),
    { seed: 1, numRuns: 30 }
  ))

it('keeps days and instants, and writes formulas as text and negative numbers as numbers', async () => {
  const layer = await imported(
    'a.csv',
    'lat,lon,=name,day,at\n50,-1.5,=SUM(A1),2026-03-01,2026-07-01T14:30+02:00\n51,-2,@x;-1,,'
  )
  expect(fs.readFileSync(await exported('csv', [layer]), 'utf8')).toBe(
    `\ufefflat,lon,'=name,day,at\r\n50,-1.5,'=SUM(A1),2026-03-01,2026-07-01T12:30:00.000Z\r\n51,-2.0,"'@x;-1",,\r\n`
  )
  expect(contentOf(await roundTrip(layer, 'gpkg'))).toEqual(contentOf(layer))
  expect(contentOf(await roundTrip(layer, 'csv'))).toEqual(contentOf(layer))
  // JSON has no type for them, so they come back as the same ISO text.
  expect((await roundTrip(layer, 'geojson')).features).toEqual(layer.features)
})

const inBritain = () =>
  imported(
    'Plots "A".geojson',
    collection(
      [1, 2, 3].map(n => ({
        geometry: { type: 'Point', coordinates: [530000 + n / 3, 180000] },
        properties: { n, name: '', Name: 'b', tags: [n] }
      })),
      { crs: { type: 'name', properties: { name: 'EPSG:27700' } } }
    )
  )

it('writes only what the filter shows, in WGS 84', async () => {
  const path = await exported('geojson', [
    { ...(await inBritain()), whereSql: 'f1 = 1' }
  ])
  expect(JSON.parse(fs.readFileSync(path, 'utf8')).features).toMatchObject([
    {
      properties: { n: 1, name: '', tags: [1] },
      geometry: {
        coordinates: [expect.closeTo(-0.12835, 4), expect.closeTo(51.50399, 4)]
      }
    }
  ])
})

const blobs = (file: string, table: string) => {
  const db = new BetterSqlite(file, { readonly: true })
  const rows = db.prepare(`SELECT geom FROM ${table}`).all()
  db.close()
  return rows
}

const PYTHON = '/usr/bin/python3'
const withGdal = fs.existsSync('/usr/lib/python3/dist-packages/osgeo')
  ? it
  : it.skip
const VALIDATE_AND_EDIT = `
import sys
from osgeo import ogr
from osgeo_utils.samples.validate_gpkg import check
ogr.UseExceptions()
validate = lambda: check(sys.argv[1], extra_checks=True, warning_as_error=True)
validate()
package = ogr.Open(sys.argv[1], 1)
layer = package.GetLayer(0)
moved = layer.GetFeature(1)
moved.SetGeometry(ogr.CreateGeometryFromWkt('POINT (1 1)'))
layer.SetFeature(moved)
moved.SetFID(-1)
layer.CreateFeature(moved)
layer.DeleteFeature(2)
layer.SetSpatialFilterRect(0, 0, 2, 2)
print(layer.GetSpatialRef().GetAuthorityCode(None), ogr.GeometryTypeToName(layer.GetGeomType()), sorted(f.GetFID() for f in layer))
layer = package = None
validate()`

withGdal(
  'writes a GeoPackage in its own CRS, bit for bit, that GDAL validates and edits',
  async () => {
    const layer = await inBritain()
    const others = [
      await imported('notes.csv', 'a,b\n1,x'),
      await imported('features.csv', 'WKT\n"LINESTRING M (0 0 1, 1 1 2)"')
    ]
    const path = await exported('gpkg', [layer, ...others])
    expect(blobs(path, '"Plots ""A"""')).toEqual(
      blobs(layer.database.path, 'features')
    )

    const simple = await exported('gpkg', [
      { ...layer, name: 'My plots' },
      ...others
    ])
    expect(
      execFileSync(PYTHON, ['-c', VALIDATE_AND_EDIT, simple], {
        encoding: 'utf8'
      })
    ).toBe('27700 Point [1, 4]\n')
  }
)

const WRITE_EMPTY_POINT = `
import sys
from osgeo import ogr, osr
system = osr.SpatialReference()
system.ImportFromEPSG(4326)
package = ogr.GetDriverByName('GPKG').CreateDataSource(sys.argv[1])
layer = package.CreateLayer('t', system, ogr.wkbPoint)
feature = ogr.Feature(layer.GetLayerDefn())
feature.SetGeometry(ogr.CreateGeometryFromWkt('POINT EMPTY'))
layer.CreateFeature(feature)
layer = package = None`

// GDAL's validator refuses these bytes in its own files too: it reads the flag from the wrong bit.
withGdal('writes an empty point byte for byte as GDAL does', async () => {
  const source = `${testFolder}/empty.gpkg`
  execFileSync(PYTHON, ['-c', WRITE_EMPTY_POINT, source])
  const layer = await imported('a.gpkg', fs.readFileSync(source))
  expect(blobs(await exported('gpkg', [layer]), 't')).toEqual(
    blobs(source, 't')
  )
})
