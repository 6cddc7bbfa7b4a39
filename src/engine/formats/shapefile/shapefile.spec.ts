import { resolveCrs } from '/geo/crs/resolve'
import {
  importError,
  importTestFiles,
  inspectTestFiles,
  type TestFiles
} from '/tests/importing'
import {
  dbf,
  type DbfColumn,
  nullRecord,
  partsRecord,
  pointRecord,
  shapefileOf
} from '/tests/shapefiles'

const point = pointRecord(1, 10, 50)
const read = async (files: TestFiles) => (await importTestFiles(files))[0]!
const geometries = async (...records: Buffer[]) =>
  (await read(shapefileOf(records))).features.map(({ geometry }) => geometry)

/** Clockwise. */
const square = (min: number, max: number) => [
  min,
  min,
  min,
  max,
  max,
  max,
  max,
  min,
  min,
  min
]
const pairs = (flat: number[]) =>
  flat.flatMap((x, at) => (at % 2 ? [] : [[x, flat[at + 1]!]]))
const reversed = (flat: number[]) => pairs(flat).reverse().flat()

describe('Shapefile parts', () => {
  it.each(['shp', 'shx', 'dbf'])('names a missing .%s', async extension => {
    const { [`a.${extension}`]: _, ...files } = shapefileOf([point])
    expect(await importError(files)).toContain(
      `is missing its .${extension} file`
    )
  })

  it('finds parts in any letter case and order, and ignores what came with them', async () => {
    const files = shapefileOf([point])
    const sources = await inspectTestFiles({
      'data/ROADS.DBF': files['a.dbf']!,
      'data/roads.shx': files['a.shx']!,
      'data/Roads.Shp': files['a.shp']!,
      'data/Roads.shp.xml': '<?xml version="1.0"?><metadata/>',
      '__MACOSX/data/._Roads.shp': 'x'
    })
    expect(sources).toMatchObject([
      {
        fileName: 'data/Roads.Shp',
        error: null,
        layers: [{ name: 'Roads', featureCount: 1 }]
      }
    ])
  })

  it('assumes WGS 84 with no .prj, unless the numbers cannot be degrees', async () => {
    expect((await read(shapefileOf([point]))).warnings).toMatchObject([
      { key: 'importing.crsMissing' }
    ])

    const london = shapefileOf([pointRecord(1, 530000, 180000)])
    expect(await importError(london)).toMatch(
      /cannot be degrees \(such as 530000, 180000\)/
    )
    const crs = await resolveCrs('EPSG:27700')
    const [chosen] = await importTestFiles(london, { crs })
    for (const layer of [
      chosen!,
      await read({ ...london, 'a.prj': crs.wkt })
    ]) {
      expect(layer.extent![0]).toBeCloseTo(-0.12835, 4)
      expect(layer.extent![1]).toBeCloseTo(51.50399, 4)
      expect(layer.warnings).toEqual([])
    }
  })

  it('names the part that was cut short', async () => {
    const files = shapefileOf([point, point])
    for (const name of ['a.shp', 'a.dbf']) {
      expect(
        await importError({ ...files, [name]: files[name]!.slice(0, -3) })
      ).toContain(`${name} is damaged`)
    }
  })

  it('skips deleted rows, and warns when rows and shapes differ in number', async () => {
    const table = dbf([{ name: 'n' }], [['a'], ['b']], { deleted: [0] })
    const layer = await read(shapefileOf([point, nullRecord, point], table))
    expect(
      layer.features.map(({ geometry, values }) => [geometry?.type, values.n])
    ).toEqual([
      [undefined, 'b'],
      ['Point', null]
    ])
    expect(layer.warnings.map(({ key }) => key)).toContain(
      'importing.shapefileCountsDiffer'
    )
  })
})

describe('Shapefile values', () => {
  const HOEHE = [0x48, 0xf6, 0x68, 0x65]
  const FORET = [0x46, 0x6f, 0x72, 0xea, 0x74]
  const MOSCOW = [0xcc, 0xee, 0xf1, 0xea, 0xe2, 0xe0]

  it.each<[string, number, number[], string]>([
    ['1252', 0, FORET, 'Forêt'],
    ['', 0x57, [0x80, 0x92], '€’'],
    ['', 0, FORET, 'Forêt'],
    ['', 0x02, [0x88], 'ê'],
    ['', 0x13, [0x93, 0x8c, 0x8b, 0x9e], '東京'],
    ['', 0x57, [...Buffer.from('Žilina')], 'Žilina'],
    ['ANSI 1251\r\n', 0x57, MOSCOW, 'Москва'],
    ['88592', 0, [0xa9], 'Š'],
    ['936', 0, [0xb1, 0xb1, 0xbe, 0xa9], '北京'],
    ['UTF-8', 0, [...Buffer.from('東京')].slice(0, 5), '東']
  ])(
    'with a .cpg of %j and language byte %d reads %j as %s',
    async (cpg, languageByte, bytes, text) => {
      const table = dbf([{ name: 'name' }], [[bytes]], { languageByte })
      const layer = await read({
        ...shapefileOf([point], table),
        ...(cpg && { 'a.cpg': cpg })
      })
      expect(layer.features[0]!.values).toEqual({ name: text })
    }
  )

  it('decodes names too, and lets the user correct the encoding', async () => {
    const files = shapefileOf(
      [point],
      dbf([{ name: HOEHE }], [[MOSCOW]], { languageByte: 3 })
    )
    expect((await read(files)).fields[0]!.name).toBe('Höhe')
    const [layer] = await importTestFiles(files, { encoding: 'windows-1251' })
    expect(Object.values(layer!.features[0]!.values)).toEqual(['Москва'])
  })

  it.each<[Omit<DbfColumn, 'name'>, string[], unknown[]]>([
    [
      { kind: 'N' },
      ['  9007199254740993', '', '****', '+4'],
      ['integer', 9007199254740993n, null, null, 4]
    ],
    [{ kind: 'N' }, ['1', '2.5'], ['number', 1, 2.5]],
    [
      { kind: 'F', decimals: 2 },
      ['1,5', '-.5', '1.2e+003', '-1.#IND'],
      ['number', 1.5, -0.5, 1200, null]
    ],
    [{ kind: 'L', length: 1 }, ['T', 'n', '?'], ['boolean', 1, 0, null]],
    [
      { kind: 'D', length: 8 },
      ['20260301', '00000000', ''],
      ['date', '2026-03-01', null, null]
    ],
    [{ kind: 'D', length: 8 }, ['20260230'], ['string', '2026-02-30']],
    [{}, ['007', '', 'a\0junk'], ['string', '007', null, 'a']]
  ])('keeps a column %j of %j', async (column, cells, expected) => {
    const table = dbf(
      [{ name: 'v', ...column }],
      cells.map(cell => [cell])
    )
    const { fields, features } = await read(
      shapefileOf(
        cells.map(() => point),
        table
      )
    )
    expect([
      fields[0]!.type,
      ...features.map(({ values }) => values.v)
    ]).toEqual(expected)
  })
})

describe('Shapefile shapes', () => {
  const [shore, lake, island, pond] = [
    square(0, 9),
    reversed(square(1, 8)),
    square(2, 7),
    reversed(square(3, 4))
  ]

  it.each([
    ['as the format says', (ring: number[]) => ring],
    ['the wrong way round', reversed]
  ])(
    'gives each hole to the shell around it when rings wind %s',
    async (_, wind) => {
      const rings = [pond, shore, island, lake].map(wind)
      const [a, b, c, d] = rings.map(pairs)
      expect(await geometries(partsRecord(5, rings))).toEqual([
        {
          type: 'MultiPolygon',
          coordinates: [
            [b, d],
            [c, a]
          ]
        }
      ])
    }
  )

  it('keeps Z and M, and leaves out an M that holds no data', async () => {
    const line = [0, 0, 1, 1]
    expect(
      await geometries(
        partsRecord(
          13,
          [line],
          [
            [5, 6],
            [7, 8]
          ]
        ),
        partsRecord(
          13,
          [line],
          [
            [5, 6],
            [-1e39, -1e39]
          ]
        ),
        partsRecord(13, [line], [[5, 6]])
      )
    ).toMatchObject([
      {
        coordinates: [
          [0, 0, 5, 7],
          [1, 1, 6, 8]
        ]
      },
      {
        coordinates: [
          [0, 0, 5],
          [1, 1, 6]
        ]
      },
      {
        coordinates: [
          [0, 0, 5],
          [1, 1, 6]
        ]
      }
    ])
    expect(await read(shapefileOf([pointRecord(21, 1, 2, 3)]))).toMatchObject({
      hasZ: false,
      hasM: true
    })
  })

  it('reads a triangle strip as polygons', async () => {
    const [shape] = await geometries(
      partsRecord(31, [[0, 0, 0, 1, 1, 0, 1, 1]], [[1, 2, 3, 4]], [0])
    )
    expect(shape).toEqual({
      type: 'MultiPolygon',
      coordinates: [
        [
          [
            [0, 0, 1],
            [0, 1, 2],
            [1, 0, 3],
            [0, 0, 1]
          ]
        ],
        [
          [
            [0, 1, 2],
            [1, 0, 3],
            [1, 1, 4],
            [0, 1, 2]
          ]
        ]
      ]
    })
  })
})
