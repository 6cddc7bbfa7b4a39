import iconv from 'iconv-lite'

import { CHUNK_BYTES } from '/engine/formats/text/textChunks'
import type { ReadOptions } from '/engine/jobs/types/importing'
import { resolveCrs } from '/geo/crs/resolve'
import {
  importError,
  importTestFiles,
  inspectTestFiles
} from '/tests/importing'

const read = async (
  content: string | Uint8Array,
  options?: ReadOptions,
  name = 'a.csv'
) => (await importTestFiles({ [name]: content }, options))[0]!

const column = async (cells: string[], options?: ReadOptions) => {
  const { fields, features } = await read(
    ['id;v', ...cells.map(cell => `1;${cell}`)].join('\n'),
    options
  )
  return [fields[1]!.type, ...features.map(({ values }) => values.v)]
}

const bytes = (text: string) => Buffer.from(text, 'latin1')
const ZURICH = {
  geometry: { type: 'Point', coordinates: [8.54, 47.37] },
  values: { name: 'Zürich' }
}

it.each<[string, string | Uint8Array]>([
  ['commas', 'name,lat,lon\nZürich,47.37,8.54'],
  [
    'semicolons and decimal commas',
    'name;Latitude;Longitude\r\nZürich;47,37;8,54\r\n'
  ],
  ['quoted decimal commas', 'name,lat,lng\nZürich,"47,37","8,54"\n'],
  [
    'tabs in UTF-16',
    Buffer.from('\ufeffname\tlat\tlon\r\nZürich\t47.37\t8.54\r\n', 'utf16le')
  ],
  [
    'UTF-16 with no mark',
    Buffer.from('name,lat,lon\nZürich,47.37,8.54\n', 'utf16le')
  ],
  ['Windows-1252', bytes('name,y,x\nZürich,47.37,8.54\n')],
  ['old Macintosh line ends', 'name,lat,lon\rZürich,47.37,8.54\r'],
  ['spaces after the commas', 'lat, lon, name\n47.37, 8.54, Zürich'],
  ['a sep line', 'sep=|\nname|lat|lon\nZürich|47.37|8.54'],
  [
    'title and blank rows',
    'Survey 2025;;;\n;;;\nBy: Ann;May;;\n\nname;lat;lon;\nZürich;47,37;8,54;\n;;;\n'
  ],
  [
    'Darwin Core names',
    'name,decimalLatitude,decimalLongitude\nZürich,47.37,8.54'
  ],
  [
    'units in the names',
    'name,Latitude (°N),Longitude (WGS84)\nZürich,47.37 N,8.54°E'
  ],
  ['WKT', 'name,shape\nZürich,POINT(8.54 47.37)'],
  [
    'hexadecimal WKB',
    'name,the_geom\nZürich,0101000020E610000014AE47E17A1421408FC2F5285CAF4740'
  ],
  [
    'GeoJSON',
    'name,.geo\nZürich,"{""type"":""Point"",""coordinates"":[8.54,47.37]}"'
  ],
  ['both degrees in one column', 'name;geo_point_2d\nZürich;47.37, 8.54']
])('reads a table with %s', async (_, content) => {
  expect((await read(content)).features).toMatchObject([ZURICH])
})

it('knows a table that was saved as .txt', async () => {
  expect(
    (await read('name\tlat\tlon\nZürich\t47.37\t8.54', undefined, 'a.txt'))
      .features
  ).toMatchObject([ZURICH])
})

it.each([
  ['windows-1252', 'Forêt de la Côte, entrée à 5€'],
  [
    'windows-1250',
    'Stará lípa u kostela, která roste na návsi při cestě do Třebíče'
  ],
  [
    'windows-1250',
    'Stary dąb przy drodze do Łodzi, który rośnie na skraju wsi'
  ],
  ['windows-1254', 'Şanlıurfa yolu üzerinde bulunan yaşlı bir çınar ağacı'],
  [
    'windows-1251',
    'Старый дуб на дороге в Москву, который растет на краю села'
  ],
  ['utf-8', 'The oldest of the trees in the park, at the end of the café']
])('finds %s in "%s"', async (encoding, text) => {
  const { features } = await read(iconv.encode(`id;v\n1;${text}`, encoding))
  expect(features[0]!.values.v).toBe(text)
})

it('reads text in the encoding that the user names', async () => {
  for (const encoding of ['windows-1250', 'utf-16le']) {
    const content = iconv.encode('id,v\n1,Plzeň', encoding)
    expect((await read(content, { encoding })).features[0]!.values.v).toBe(
      'Plzeň'
    )
  }
})

it('tells quoted empty text from a null', async () => {
  expect(await column(['""', '', '"a;"";b"', '""'])).toEqual([
    'string',
    '',
    null,
    'a;";b',
    ''
  ])
  expect(await column(['""', '5'])).toEqual(['integer', null, 5])
})

it.each([
  [['2026/07/01 14:30:00+02'], ['datetime', '2026-07-01T12:30:00.000Z']],
  [
    ['1 200', '−3', 'n/a'],
    ['integer', 1200, -3, null]
  ],
  [
    ['7', '007'],
    ['string', '7', '007']
  ],
  [
    ['+3361234', '12'],
    ['string', '+3361234', '12']
  ],
  [
    ['12E3', '1'],
    ['string', '12E3', '1']
  ],
  [
    ['9007199254740993', '', '-3'],
    ['integer', 9007199254740993n, null, -3]
  ],
  [
    ['1.234,5', '2 000,25', 'NA'],
    ['number', 1234.5, 2000.25, null]
  ],
  [
    ['1.234', '5.678'],
    ['number', 1.234, 5.678]
  ],
  [
    ['1e-7', '2.5E3'],
    ['number', 1e-7, 2500]
  ],
  [
    ['TRUE', 'false'],
    ['boolean', 1, 0]
  ],
  [
    ['03/04/2025', '13/04/2025'],
    ['date', '2025-04-03', '2025-04-13']
  ],
  [
    ['3/4/2025', '4/13/2025'],
    ['date', '2025-03-04', '2025-04-13']
  ],
  [['03.04.2025'], ['date', '2025-04-03']],
  [['2026-07-01T14:30+02:00'], ['datetime', '2026-07-01T12:30:00.000Z']],
  [['2026-07-01 14:30'], ['string', '2026-07-01 14:30']]
])('types the column %j', async (cells, expected) => {
  expect(await column(cells)).toEqual(expected)
})

it('asks about dates that could be either way, and keeps them as text until told', async () => {
  const [source] = await inspectTestFiles({ 'a.csv': 'id,day\n1,03/04/2025' })
  expect(source!.csv!.ambiguousDate).toBe('03/04/2025')
  expect(await column(['03/04/2025'])).toEqual(['string', '03/04/2025'])
  expect(await column(['03/04/2025'], { csv: { dayFirst: false } })).toEqual([
    'date',
    '2025-03-04'
  ])
})

it('keeps rows that have no location, and counts them', async () => {
  const layer = await read('lon,lat\n1,2\n,3\nunknown,4')
  expect(layer.features.map(({ geometry }) => !!geometry)).toEqual([
    true,
    false,
    false
  ])
  expect(layer.warnings).toMatchObject([
    { key: 'files.csv.unplaced', values: { count: 2 } }
  ])
})

it('asks for the CRS of grid numbers, and takes the columns that the user names', async () => {
  expect(
    await importError({ 'a.csv': 'Easting,Northing\n530000,180000' })
  ).toMatch(/a.csv does not say which/)
  const { extent } = await read('a,b\n180000,530000', {
    crs: await resolveCrs(27700),
    csv: { geometry: { kind: 'point', x: 1, y: 0 } }
  })
  expect(extent!.slice(0, 2)).toEqual([
    expect.closeTo(-0.12835, 4),
    expect.closeTo(51.50399, 4)
  ])
})

it('opens a table with no locations as one', async () => {
  expect(await read('Plot,Count\nA,3')).toMatchObject({
    geometryFamily: 'none',
    featureCount: 1,
    warnings: []
  })
})

it('names the row of a quotation mark that swallows the rest', async () => {
  expect(await importError({ 'a.csv': 'a,b\n1,2\n3,"four\n5,6' })).toMatch(
    /^Row 3 of a.csv/
  )
})

it('streams long quoted text, and judges encoding and types by the last row too', async () => {
  const note = 'a line, with "quotes"\r\n'.repeat(300)
  const row = `1,"${note.replace(/"/g, '""')}"\r\n`
  const count = Math.ceil((2.5 * CHUNK_BYTES) / row.length)
  const { features } = await read(
    bytes(`code,note\r\n${row.repeat(count)}007,Forêt\r\n`)
  )
  expect(
    features.filter(({ values }) => values.code === '1' && values.note === note)
  ).toHaveLength(count)
  expect(features.at(-1)!.values).toEqual({ code: '007', note: 'Forêt' })
})
