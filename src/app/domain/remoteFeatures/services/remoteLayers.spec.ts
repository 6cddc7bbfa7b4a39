import { existsSync, readdirSync, readFileSync } from 'node:fs'

import { undoMerge } from '/app/domain/exchange/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { listLayers, updateLayer } from '/app/domain/layers/services'
import { createProject } from '/app/domain/projects/services'
import {
  addUrlLayer,
  discoverLayers
} from '/app/domain/sources/services/addUrlLayer'
import { guessUrlType } from '/app/domain/sources/services/urlTypes'
import { transformFor } from '/geo/crs/transform'
import { errorText } from '/locales/translate'
import { FeatureServer, hydrants, koopLayer } from '/tests/featureServers'
import { SAMPLES } from '/tests/samples'
import { polygon, square } from '/tests/shapes'
import { allFeatures, fresh } from '/tests/survey'
import { merge, open, send } from '/tests/team'

import { refreshLayer } from './remoteLayers'

const server = new FeatureServer()
let projectId: string

beforeAll(() => server.start())
afterAll(() => server.stop())
beforeEach(async () => {
  Object.assign(server, { documents: {}, requests: [] })
  projectId = (await createProject('Survey')).id
})

const add = async (link: string): Promise<FeatureLayer> => {
  const request = {
    address: server.url + link,
    secret: null,
    near: { lon: 0, lat: 0, zoom: 0 }
  }
  const offers = await discoverLayers(guessUrlType(link)!, request)
  return (await addUrlLayer(projectId, request, offers.at(-1)!)) as FeatureLayer
}

const rowsOf = async (layer: FeatureLayer): Promise<any[]> =>
  (await allFeatures(layer)).map(({ geometry, props }) => ({
    geometry,
    ...Object.fromEntries(
      layer.table.fields.map(({ id, name }) => [name, props[id]])
    )
  }))

describe('a feature server', () => {
  it('gives all 2,500 rows though it sends 1,000 a request', async () => {
    server.layers = [
      koopLayer('Other', hydrants(1)),
      koopLayer('Hydrants', hydrants(2500))
    ]

    const layer = await add('/FeatureServer')
    const rows = await rowsOf(layer)

    expect(layer).toMatchObject({
      name: 'Hydrants',
      editable: false,
      source: {
        uri: `${server.url}/FeatureServer/1`,
        remote: { shortfall: null }
      }
    })
    expect(rows.map(({ id }) => id)).toEqual(
      hydrants(2500).map((_, index) => index + 1)
    )
    expect(rows[0]).toEqual({
      id: 1,
      name: 'Hydrant 1',
      checked: '2026-07-01T12:30:00.000Z',
      geometry: { type: 'Point', coordinates: [10, 50] }
    })
  })

  it('is read by ranges of ids when it cannot skip rows, keeping a pasted filter', async () => {
    server.layers = [koopLayer('Hydrants', hydrants(30))]
    const fields = [{ name: 'id', type: 'esriFieldTypeOID' }]
    server.documents['/FeatureServer/0'] = () =>
      JSON.stringify({ name: 'Old', fields, maxRecordCount: 10 })

    const layer = await add('/FeatureServer/0/query?where=id%3E5&f=geojson')

    expect(layer.table.featureCount).toBe(25)
    expect(server.requests.at(-1)!.searchParams.get('where')).toBe(
      '(id>5) AND id>=26 AND id<=30'
    )
  })

  it('keeps holes, and a feature with no shape', async () => {
    const plot = {
      type: 'Feature',
      properties: { id: 1 },
      geometry: polygon(square(10, 50, 3), square(11, 51, 1).reverse())
    }
    server.layers = [
      koopLayer('Plots', [
        plot,
        { ...plot, properties: { id: 2 }, geometry: null }
      ])
    ]

    const [first, second] = await rowsOf(await add('/FeatureServer/0'))

    expect([
      first.geometry.type,
      first.geometry.coordinates.length,
      second.geometry
    ]).toEqual(['Polygon', 2, null])
  })

  it('adds nothing when a later page fails, and reports a refusal sent with status 200', async () => {
    server.layers = [koopLayer('Hydrants', hydrants(5), { maxRecordCount: 2 })]
    server.documents['/FeatureServer/0/query'] = query =>
      query.get('resultOffset') === '2' ? 503 : undefined!
    expect(await add('/FeatureServer/0').catch(errorText)).toBe(
      'Hydrants: The server answered with status 503.'
    )

    server.documents['/FeatureServer/0'] = () =>
      '{"error":{"code":499,"message":"Token Required"}}'
    expect(await add('/FeatureServer/0').catch(errorText)).toMatch(
      /refused access \(499\)/
    )
    expect(await listLayers(projectId)).toEqual([])
  })
})

describe('a WFS', () => {
  const serve = (
    crs: string,
    members: string[],
    { total = members.length, box = '8 49,10 53' } = {}
  ) => {
    const [lower, upper] = box.split(',')
    const answers: Record<string, string> = {
      GetCapabilities: `<WFS_Capabilities version="1.1.0"><FeatureTypeList><FeatureType><Name>a:text</Name><DefaultSRS>${crs}</DefaultSRS>
        <WGS84BoundingBox><LowerCorner>${lower}</LowerCorner><UpperCorner>${upper}</UpperCorner></WGS84BoundingBox></FeatureType></FeatureTypeList></WFS_Capabilities>`,
      DescribeFeatureType: `<schema><complexType><sequence><element name="geom" type="gml:GeometryPropertyType"/>
        <element name="big" type="xsd:long"/><element name="day" type="xsd:date"/></sequence></complexType></schema>`,
      // It ignores STARTINDEX.
      GetFeature: `<wfs:FeatureCollection numberOfFeatures="${total}"><gml:featureMembers>${members.map(member => `<a:text>${member}</a:text>`).join('')}</gml:featureMembers></wfs:FeatureCollection>`
    }
    server.documents['/wfs'] = query => answers[query.get('REQUEST')!]!
  }
  const at = (position: string): string =>
    `<a:geom><gml:Point><gml:pos>${position}</gml:pos></gml:Point></a:geom>`

  it.each([
    ['urn:ogc:def:crs:EPSG::4326', '50.012316 9'],
    ['urn:ogc:def:crs:OGC:1.3:CRS84', '9 50.012316'],
    ['http://www.opengis.net/def/crs/EPSG/0/25832', '500000 5540000'],
    ['urn:x-ogc:def:crs:EPSG:31467', '5541776 3500074'],
    ['EPSG:4326', '9 50.012316'],
    // These two break their promise, which their extent shows.
    ['EPSG:4326', '50.012316 9'],
    ['urn:ogc:def:crs:EPSG::4326', '9 50.012316']
  ])('in %s places “%s” at the same spot', async (crs, position) => {
    serve(crs, [at(position)])

    const layer = await add('/wfs')
    const [{ geometry }] = await rowsOf(layer)

    expect(transformFor(layer.table.crs).toWgs84(geometry.coordinates)).toEqual(
      [expect.closeTo(9, 3), expect.closeTo(50.012316, 3)]
    )
  })

  it('reads surfaces, arcs, heights and exact values', async () => {
    const ring = (list: string): string =>
      `<gml:LinearRing><gml:posList>${list}</gml:posList></gml:LinearRing>`
    serve('EPSG:25832', [
      `<a:geom><gml:MultiSurface srsDimension="3"><gml:surfaceMember><gml:Surface><gml:patches><gml:PolygonPatch>
        <gml:exterior>${ring('0 0 5 9 0 5 0 9 5 0 0 5')}</gml:exterior><gml:interior>${ring('1 1 5 1 2 5 2 1 5 1 1 5')}</gml:interior>
        </gml:PolygonPatch></gml:patches></gml:Surface></gml:surfaceMember></gml:MultiSurface></a:geom>
        <a:big>9007199254740993</a:big><a:day>2026-03-01Z</a:day><a:text>007</a:text>`,
      `<a:geom><gml:Curve><gml:segments><gml:Arc><gml:posList>0 0 1 1 2 0</gml:posList></gml:Arc>
        <gml:LineStringSegment><gml:posList>2 0 3 0</gml:posList></gml:LineStringSegment></gml:segments></gml:Curve></a:geom><a:big/>`
    ])

    const [surface, curve] = await rowsOf(await add('/wfs'))

    expect(surface).toMatchObject({
      big: '9007199254740993',
      day: '2026-03-01',
      text: '007'
    })
    expect(
      surface.geometry.coordinates[0].map((path: number[][]) => path[1])
    ).toEqual([
      [9, 0, 5],
      [1, 2, 5]
    ])
    expect(curve.big).toBeNull()
    const arc: number[][] = curve.geometry.coordinates.slice(0, -1)
    expect(arc.length).toBeGreaterThan(40)
    for (const [x, y] of arc) expect(Math.hypot(x! - 1, y!)).toBeCloseTo(1)
  })

  it('that cannot page gives each feature once, and says how many are missing', async () => {
    serve('EPSG:4326', [at('9 50'), at('9 51')], { total: 7 })

    expect(await add('/wfs')).toMatchObject({
      table: { featureCount: 2 },
      source: { remote: { shortfall: { limit: 'server', total: 7 } } }
    })
  })

  it('has its exception reported, as has a page that is no WFS', async () => {
    server.documents['/wfs'] = () =>
      '<ows:ExceptionReport><ows:Exception><ows:ExceptionText>No such map</ows:ExceptionText></ows:Exception></ows:ExceptionReport>'
    expect(await add('/wfs').catch(errorText)).toMatch(
      /The server reports “No such map”$/
    )

    server.documents['/wfs'] = () =>
      '<!doctype html><html><meta charset="utf-8"><p>Sign in'
    expect(await add('/wfs').catch(errorText)).toMatch(/is not from a WFS/)
  })
})

describe('a file at an address', () => {
  const serve = (features: object[], more = {}): void => {
    server.documents['/hydrants.geojson'] = () =>
      JSON.stringify({ type: 'FeatureCollection', features, ...more })
  }

  ;(existsSync(SAMPLES) ? it : it.skip).each([
    ['flatgeobuf/countries', 'FlatGeobuf', 179],
    ['geoparquet/specification-example', 'GeoParquet', 5]
  ])('opens the sample %s', async (id, format, featureCount) => {
    const name = readdirSync(`${SAMPLES}/${id}`).find(file =>
      /fgb|parquet/.test(file)
    )!
    server.documents[`/${name}`] = () =>
      readFileSync(`${SAMPLES}/${id}/${name}`)

    expect(await add(`/${name}`)).toMatchObject({
      source: { format },
      table: { featureCount }
    })
  })

  it('says when it is only the first page of an API', async () => {
    serve(hydrants(10), { numberMatched: 40 })

    expect((await add('/hydrants.geojson')).source.remote!.shortfall).toEqual({
      limit: 'server',
      total: 40
    })
  })

  it('keeps its style over a refresh unless its fields moved, and its features if that fails', async () => {
    serve(hydrants(3))
    const layer = await add('/hydrants.geojson')
    const field = layer.table.fields[1]!.id
    await updateLayer(layer, { style: { ...layer.style, labelField: field } })

    serve(hydrants(5))
    expect(await refreshLayer(layer, {})).toEqual({ wasReset: false })
    server.documents['/hydrants.geojson'] = () =>
      '{"type":"FeatureCollection","features":[{'
    await expect(refreshLayer(layer, {})).rejects.toThrow('jsonEndsEarly')
    expect(await fresh(layer)).toMatchObject({
      style: { labelField: field },
      table: { featureCount: 5 }
    })

    serve([{ ...hydrants(1)[0], properties: { id: 1, owner: 'Town' } }])
    expect(await refreshLayer(layer, {})).toEqual({ wasReset: true })
    expect((await fresh(layer)).style.labelField).toBeNull()
  })

  it('travels in a package, and copies that were refreshed apart still merge', async () => {
    const theirs = { projectId: await open(await send({ projectId })) }
    serve(hydrants(3))
    const layer = await add('/hydrants.geojson')
    await refreshLayer(layer, {})
    await merge(theirs, await send(layer))
    serve(hydrants(4))
    await refreshLayer((await listLayers(theirs.projectId))[0]!, {})

    await merge(layer, await send(theirs))

    expect(await fresh(layer)).toMatchObject({
      editable: false,
      table: { featureCount: 3 }
    })
    expect(await fresh({ ...theirs, id: layer.id })).toMatchObject({
      editable: false,
      table: { featureCount: 4 }
    })
    await undoMerge(theirs.projectId)
    expect(await listLayers(theirs.projectId)).toEqual([])
  })
})
