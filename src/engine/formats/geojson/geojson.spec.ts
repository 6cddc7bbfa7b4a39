import fc from 'fast-check'

import { DecimalReader } from '/engine/formats/decimal'
import {
  importError,
  importTestFiles,
  inspectTestFiles
} from '/tests/importing'

const POINT = '{"type":"Point","coordinates":[1,2]}'
const feature = (properties = '{}', geometry = POINT) =>
  `{"type":"Feature","properties":${properties},"geometry":${geometry}}`
const collection = (features: string[], more = '') =>
  `{"type":"FeatureCollection","features":[${features.join(',\n')}]${more}}`
const read = async (text: string | Uint8Array) =>
  (await importTestFiles({ 'a.geojson': text }))[0]!
const column = async (...values: string[]) => {
  const { fields, features } = await read(
    collection(values.map(value => feature(`{"v":${value}}`)))
  )
  return [fields[0]!.type, ...features.map(({ values }) => values.v)]
}

describe('GeoJSON values', () => {
  it.each([
    [
      ['1', 'null', '3000000000'],
      ['integer', 1, null, 3000000000]
    ],
    [
      ['9007199254740993', '-1'],
      ['integer', 9007199254740993n, -1]
    ],
    [
      ['1.0', '2'],
      ['number', 1, 2]
    ],
    [
      ['1e3', 'NaN', '-Infinity'],
      ['number', 1000, null, null]
    ],
    [
      ['true', 'false'],
      ['boolean', 1, 0]
    ],
    [
      ['"007"', '""', '"2026-03-01"'],
      ['string', '007', '', '2026-03-01']
    ],
    [
      ['"\\u00e9\\n\\ud83c\\udf33"', '"<b>é</b>"'],
      ['string', 'é\n🌳', '<b>é</b>']
    ],
    [
      ['{ "a": [9007199254740993, " "] }'],
      ['json', '{"a":[9007199254740993," "]}']
    ],
    [
      ['0.30000000000000004', 'true', '"x"', '[1]'],
      ['string', '0.30000000000000004', 'true', 'x', '[1]']
    ],
    [
      ['0.5', '9007199254740993'],
      ['string', '0.5', '9007199254740993']
    ],
    [['123456789012345678901'], ['string', '123456789012345678901']]
  ])('keeps %j', async (values, expected) => {
    expect(await column(...values)).toEqual(expected)
  })

  it('reads every number as JavaScript does', () => {
    const reader = new DecimalReader()
    const number = fc.double({ noNaN: true, noDefaultInfinity: true })
    const degrees = fc.tuple(
      fc.double({ min: -180, max: 180, noNaN: true }),
      fc.nat(20)
    )
    const text = fc.oneof(
      number.map(String),
      fc.noBias(
        fc.stringMatching(/^[0-9]{1,4}\.[0-9]{13,17}$/, { size: 'max' })
      ),
      fc.constantFrom(
        '9007199254740993',
        '9007199254740995',
        '4503599627370497.5'
      ),
      degrees.map(([value, decimals]) => value.toFixed(decimals))
    )
    fc.assert(
      fc.property(text, written => {
        const bytes = Buffer.from(written)
        return (
          reader.read(bytes, 0, bytes.length) &&
          Object.is(reader.value, Number(written))
        )
      }),
      { seed: 1, numRuns: 5000 }
    )
  })

  it('keeps the order of fields that some features leave out, and tells apart names that differ in case', async () => {
    const { fields } = await read(
      collection([
        feature('{"z":1,"a":1}'),
        feature('{"z":1,"m":1,"a":1,"A":2}')
      ])
    )
    expect(fields.map(({ name }) => name)).toEqual(['z', 'm', 'a', 'A'])
  })

  it("keeps a feature's id, and not the collection's", async () => {
    const { features } = await read(
      `{"id":"all","features":[${feature()},{"id":"way/1","geometry":null}]}`
    )
    expect(features.map(({ values }) => values._feature_id)).toEqual([
      null,
      'way/1'
    ])
  })
})

describe('GeoJSON documents', () => {
  const one = feature('{"name":"Forêt"}')

  it.each<[string, string | Uint8Array]>([
    ['a bare feature', one],
    ['an array', `[${one}]`],
    ['a record separator', `\x1e${one}\n`],
    ['a byte-order mark', `\ufeff${collection([one])}`],
    ['UTF-16', Buffer.from(`\ufeff${collection([one])}`, 'utf16le')],
    ['Windows-1252', Buffer.from(collection([one]), 'latin1')],
    [
      'sorted keys',
      '{"features":[{"geometry":{"coordinates":[1,2],"type":"Point"},"properties":{"name":"Forêt"},"type":"Feature"}],"type":"FeatureCollection"}'
    ],
    [
      'quoted coordinates',
      feature(
        '{"name":"Forêt"}',
        '{"type":"Point","coordinates":["1","2",null]}'
      )
    ]
  ])('reads %s', async (_, text) => {
    expect((await read(text)).features).toEqual([
      { geometry: JSON.parse(POINT), values: { name: 'Forêt' } }
    ])
  })

  it('reads one feature a line, a bare geometry and an empty collection', async () => {
    expect((await read(`${one}\n${one}\n`)).featureCount).toBe(2)
    expect((await read(POINT)).geometryFamily).toBe('point')
    expect(await read(collection([]))).toMatchObject({
      featureCount: 0,
      extent: null
    })
  })

  it('keeps Z, M, empty shapes and nested collections', async () => {
    const geometries = [
      {
        type: 'LineString',
        coordinates: [
          [0, 0, 1, 5],
          [1, 1, 2, 6]
        ]
      },
      { type: 'MultiPolygon', coordinates: [] },
      { type: 'Point', coordinates: [] },
      null,
      {
        type: 'GeometryCollection',
        geometries: [
          { type: 'GeometryCollection', geometries: [JSON.parse(POINT)] }
        ]
      }
    ]
    const layer = await read(
      collection(
        geometries.map(shape => feature('null', JSON.stringify(shape)))
      )
    )
    expect(layer.features.map(({ geometry }) => geometry)).toEqual(geometries)
    expect(layer).toMatchObject({
      hasZ: true,
      hasM: true,
      geometryFamily: 'mixed'
    })
  })

  it('reads values of any length wherever a read ends', async () => {
    const texts = Array.from(
      { length: 700 },
      (_, at) => `é"${'x'.repeat(at % 350 ? at : 200_000)}`
    )
    const { features } = await read(
      collection(
        texts.map(text => feature(JSON.stringify({ text, list: [text] })))
      )
    )
    expect(features.map(({ values }) => values)).toEqual(
      texts.map(text => ({ text, list: JSON.stringify([text]) }))
    )
  })

  it('follows an old crs member, also one after the features, and refuses an unknown one', async () => {
    const utm = [
      feature('{}', '{"type":"Point","coordinates":[400000,5800000]}')
    ]
    const crs = (code: number) =>
      `"crs":{"type":"name","properties":{"name":"urn:ogc:def:crs:EPSG::${code}"}}`
    const { extent } = await read(collection(utm, `,${crs(32633)}`))
    expect(extent![0]).toBeCloseTo(13.532122, 5)
    expect(extent![1]).toBeCloseTo(52.341175, 5)

    const unknown = { 'a.json': `{${crs(999999)},"features":[${utm[0]}]}` }
    const [source] = await inspectTestFiles(unknown)
    expect(source!.layers[0]!.crsProblem!.key).toBe('importing.crsUnknown')
    expect(await importError(unknown)).toMatch(/a\.json .* not known: .*999999/)
    expect(await importError({ 'a.json': collection(utm) })).toMatch(
      /cannot be degrees/
    )
  })

  it.each([
    [collection([one, one]).slice(0, -9), /ends too early, at line 2/],
    [collection([one, `${one},`]), /“]}” was not expected at line 2/],
    [
      feature('{}', '{"type":"Polygon","coordinates":[[1,2]]}'),
      /do not fit their geometry type/
    ],
    [
      feature('{}', '{"type":"Point","coordinates":[1e999,2]}'),
      /Feature 1 .* not a usable number/
    ],
    ['{"type":"Topology","objects":{}}', /“Topology”.* is not a GeoJSON type/],
    ['{"features":[{"attributes":{},"geometry":{"x":1,"y":2}}]}', /Esri JSON/],
    ['{"name":"my-package"}', /JSON but not GeoJSON/],
    [feature(`{"a":${'['.repeat(100_000)}`), /more than 64 levels/],
    [
      feature(JSON.stringify({ ...Array(2000).fill(1) })),
      /limit of 1,900 fields/
    ],
    ['', /is empty/]
  ])('says what is wrong with bad input %#', async (text, message) => {
    const error = await importError({ 'a.geojson': text })
    expect(error).toMatch(message)
    expect(error).toContain('a.geojson')
  })
})
