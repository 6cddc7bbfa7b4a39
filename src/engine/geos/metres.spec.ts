import { bufferMetres } from '/engine/geos/bufferMetres'
import { distanceMetres } from '/engine/geos/distanceMetres'
import type { Geos } from '/engine/geos/Geos'
import { loadGeos } from '/engine/geos/loadGeos'
import { resolveCrs } from '/geo/crs/resolve'
import { transformFor } from '/geo/crs/transform'
import { WGS84 } from '/geo/crs/wgs84'
import { partsOf, pathsOf } from '/geo/geometry/paths'
import { mapPositions } from '/geo/geometry/positions'
import { readWkt } from '/geo/geometry/wkt'
import { areaOf } from '/geo/measure/geodesic'
import type { Geometry } from '/geo/types'

let geos: Geos
beforeAll(async () => {
  geos = await loadGeos()
})

const shape = (wkt: string) => readWkt(wkt)!.geometry
/** Of the 32-sided figure that stands for a circle. */
const discArea = (radius: number) => 16 * radius ** 2 * Math.sin(Math.PI / 16)
const isValid = (geometry: Geometry) =>
  geos.scope(() => geos.api.GEOSisValid(geos.fromGeometry(geometry)) === 1)

it.each([
  ['EPSG:4326', 'POINT(10 0)', 1],
  ['EPSG:4326', 'POINT(10 80)', 1],
  ['EPSG:4326', 'POINT(179.99 -16.8)', 2],
  ['EPSG:4326', 'POINT(-179.99 -16.8)', 2],
  ['EPSG:4326', 'POINT(30 89.99)', 1],
  ['EPSG:3857', 'POINT(10 70)', 1],
  ['EPSG:3857', 'POINT(179.99 -16.8)', 2],
  ['EPSG:2263', 'POINT(-74 40.7)', 1],
  ['EPSG:3031', 'POINT(179.99 -80)', 1]
])('buffers by true metres in %s at %s', async (code, wkt, parts) => {
  const crs = await resolveCrs(code)
  const { fromWgs84, toWgs84 } = transformFor(crs)
  const point = mapPositions(shape(wkt), fromWgs84)
  const buffer = bufferMetres(geos, point, crs, 2000)

  expect(partsOf(buffer)).toHaveLength(parts)
  expect(isValid(buffer)).toBe(true)
  expect(areaOf(mapPositions(buffer, toWgs84)) / discArea(2000)).toBeCloseTo(
    1,
    2
  )
})

it.each([
  ['LINESTRING(-120 49, -95 49, -60 70)', 500],
  ['POLYGON((0 40, 40 40, 40 60, 0 60, 0 40))', 20_000],
  ['POLYGON((0 40, 40 40, 40 60, 0 60, 0 40))', -20_000]
])('keeps the width along all of %s', (wkt, metres) => {
  const edges: Geometry = {
    type: 'MultiLineString',
    coordinates: pathsOf(shape(wkt))
  }
  const outline = pathsOf(bufferMetres(geos, shape(wkt), WGS84, metres)).flat()
  const step = Math.ceil(outline.length / 5)
  for (const coordinates of outline.filter((_, at) => at % step === 0)) {
    const point: Geometry = { type: 'Point', coordinates }
    const width = distanceMetres(geos, point, edges, WGS84)
    expect(Math.abs(width / Math.abs(metres) - 1)).toBeLessThan(0.006)
  }
})

it('leaves nothing of a line or a small polygon that is shrunk', () => {
  for (const wkt of [
    'LINESTRING(0 0, 1 1)',
    'POLYGON((0 0, 0.001 0, 0 0.001, 0 0))'
  ])
    expect(pathsOf(bufferMetres(geos, shape(wkt), WGS84, -500))).toEqual([])
})

it.each([
  ['POINT(179.99 -16.8)', 'POINT(-179.99 -16.8)'],
  ['POINT(179.99 -16.8)', 'LINESTRING(-179.99 -17, -179.99 -16, -170 -16)'],
  [
    'LINESTRING(170 -16.8, 179.99 -16.8)',
    'LINESTRING(-179.99 -16.8, -170 -16.8)'
  ]
])('measures across the antimeridian from %s to %s', (a, b) => {
  expect(distanceMetres(geos, shape(a), shape(b), WGS84)).toBeCloseTo(2132, 0)
})
