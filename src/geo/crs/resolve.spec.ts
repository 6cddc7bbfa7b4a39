import { distanceAndBearing } from '/geo/measure'
import type { Crs, LonLat } from '/geo/types'

import checkPoints from './checkPoints.generated.json'
import { findCrs, localizeCrs, resolveCrs } from './resolve'
import { searchCrs } from './search'
import { transformFor } from './transform'

const metresOff = async (
  crs: Crs,
  position: number[],
  [lon, lat]: number[]
) => {
  const local = await localizeCrs(crs, [lon!, lat!, lon!, lat!])
  const found = transformFor(local).toWgs84(position) as LonLat
  return distanceAndBearing(found, [lon!, lat!]).distanceM
}

describe.each(checkPoints)('$code', ({ code, lonLat, position, ...texts }) => {
  const { id, ...anonymous } = texts.projjson
  it.each(
    Object.entries({
      code: id.code,
      esri: texts.esri,
      wkt2: texts.wkt2,
      projjson: texts.projjson,
      'projjson without its code': anonymous
    })
  )('lands where PROJ puts it, from %s', async (_, source) => {
    const crs = await resolveCrs(source)
    expect(await metresOff(crs, position, lonLat)).toBeLessThan(2)
  })

  it('is known again by the WKT that it is exported with', async () => {
    expect((await resolveCrs((await resolveCrs(code)).wkt)).code).toBe(code)
  })
})

it.each([
  'epsg:32633',
  'urn:ogc:def:crs:EPSG::32633',
  'urn:ogc:def:crs:EPSG:6.6:32633',
  'http://www.opengis.net/def/crs/EPSG/0/32633',
  'http://www.opengis.net/gml/srs/epsg.xml#32633',
  '+init=epsg:32633',
  { type: 'name', properties: { name: 'EPSG:32633' } },
  { type: 'EPSG', properties: { code: 32633 } }
])('reads the code in %j', async source => {
  expect((await resolveCrs(source)).code).toBe('EPSG:32633')
})

it.each([
  ['urn:ogc:def:crs:OGC:1.3:CRS84', 'EPSG:4326'],
  ['EPSG:4979', 'EPSG:4326'],
  ['EPSG:7405', 'EPSG:27700'],
  ['EPSG:900913', 'EPSG:3857'],
  ['EPSG:102100', 'EPSG:3857']
])('places %s as %s', async (source, code) => {
  expect((await resolveCrs(source)).code).toBe(code)
})

it('gives a custom grid the shift of the datum that it names', async () => {
  const grid = checkPoints.find(({ code }) => code === 'EPSG:27700')!
  const crs = await resolveCrs(grid.esri.replace('400000.0', '0.0'))
  const [x, y] = grid.position
  expect(crs.code).toBeNull()
  expect(await metresOff(crs, [x! - 400000, y!], grid.lonLat)).toBeLessThan(2)
})

it.each([
  'EPSG:999999',
  'LOCAL_CS["Site",UNIT["metre",1]]',
  'PROJCS["cut sho',
  '+proj=nothing',
  ''
])('does not know %j', async source => {
  expect(await findCrs(source)).toBeNull()
  await expect(resolveCrs(source)).rejects.toMatchObject({
    key: 'files.crs.unknown'
  })
})

it('searches by code and by name, with local systems first', async () => {
  expect((await searchCrs('2056'))[0]?.name).toBe('CH1903+ / LV95')
  expect((await searchCrs('british national'))[0]?.code).toBe('EPSG:27700')
  expect((await searchCrs('wgs84 utm', [13.4, 52.5]))[0]?.code).toBe(
    'EPSG:32633'
  )
})
