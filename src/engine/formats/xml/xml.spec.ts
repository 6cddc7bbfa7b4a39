import { GPX, KML } from '/tests/formatExamples'
import { importError, importTestFiles } from '/tests/importing'

it('reads each KML folder as a layer, with types, times and colours', async () => {
  const [site, plots] = await importTestFiles({ 'renamed.xml': KML })
  expect(site).toMatchObject({
    name: 'Site',
    warnings: [{ key: 'files.kml.linksSkipped' }]
  })
  expect(site!.features).toEqual([
    {
      geometry: { type: 'Point', coordinates: [10, 50, 7] },
      values: {
        name: 'Fish & chips',
        description: 'Open late',
        timestamp: '2026-07-01T12:30:00.000Z',
        tag: 9007199254740993n
      }
    }
  ])
  expect(plots!.features).toEqual([
    {
      geometry: {
        type: 'Polygon',
        coordinates: [
          [
            [0, 0],
            [4, 0],
            [4, 4],
            [0, 0]
          ],
          [
            [2, 1],
            [3, 1],
            [3, 2],
            [2, 1]
          ]
        ]
      },
      values: {
        name: null,
        stroke: '#ff0000',
        fill: '#00ff00',
        'fill-opacity': 0.5
      }
    },
    {
      geometry: null,
      values: {
        name: 'Nowhere',
        stroke: null,
        fill: null,
        'fill-opacity': null
      }
    }
  ])
})

it('reads the width of a KML line', async () => {
  const [layer] = await importTestFiles({
    'a.kml': `<kml><Placemark><Style><LineStyle><width>4.5</width></LineStyle></Style>
      <LineString><coordinates>0,0 1,1</coordinates></LineString></Placemark></kml>`
  })
  expect(layer!.features[0]!.values).toEqual({ 'stroke-width': 4.5 })
})

it('reads the encoding that the document declares, and expands no entity', async () => {
  const text = `<?xml version="1.0" encoding="windows-1251"?><!DOCTYPE kml [<!ENTITY a "secret">]>
    <kml><Placemark><name>Äîì &a;</name></Placemark></kml>`
  const [layer] = await importTestFiles({
    'a.kml': Buffer.from(text, 'latin1')
  })
  expect(layer!.features[0]!.values.name).toBe('Дом &a;')
})

it('keeps the segments, heights and times of a GPX track', async () => {
  const [waypoints, tracks] = await importTestFiles({ 'a.gpx': GPX })
  expect(waypoints!.features[0]!.values).toEqual({
    ele: 7,
    name: '007',
    Depth: '3'
  })
  expect(tracks!.features).toEqual([
    {
      geometry: {
        type: 'MultiLineString',
        coordinates: [
          [
            [10, 50, 1],
            [10, 51, 2]
          ],
          [
            [10, 52, 3],
            [10, 53, 4]
          ]
        ]
      },
      values: {
        name: 'Walk',
        start_time: '2026-07-01T10:00:00.000Z',
        end_time: '2026-07-01T11:00:00.000Z'
      }
    }
  ])
})

it.each([
  [KML.slice(0, 600), /ends too early/],
  [KML.replace('10, 50', 'ten, 50'), /not numbers: “ten,50,7”/],
  [`<kml>${'<Folder>'.repeat(100_000)}`, /nests more than 64/],
  ['<kml><NetworkLink/></kml>', /only image overlays or links/]
])('refuses a broken document with its reason (%#)', async (text, reason) => {
  expect(await importError({ 'a.kml': text })).toMatch(reason)
})

it('leaves a KML polygon unfilled where its style says so', async () => {
  const hollow = KML.replace('<PolyStyle>', '<PolyStyle><fill>0</fill>')
  const [, plots] = await importTestFiles({ 'a.kml': hollow })
  expect(plots!.features[0]!.values.fill).toBe('transparent')
})
