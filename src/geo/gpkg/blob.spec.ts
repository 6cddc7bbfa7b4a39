import fc from 'fast-check'

import { boundingBox, mapPositions } from '/geo/geometry/positions'
import type { Geometry } from '/geo/types'

import { blobBox, decodeGeometry, encodeGeometry } from './blob'
import { readWkb } from './readWkb'
import { FLAT } from './wkbTypes'

const bytes = (hex: string): Uint8Array =>
  Uint8Array.from(Buffer.from(hex.replace(/ /g, ''), 'hex'))

const geometries = (ordinates: number): fc.Arbitrary<Geometry> => {
  const position = fc.array(
    fc.double({ noNaN: true, noDefaultInfinity: true }),
    { minLength: ordinates, maxLength: ordinates }
  )
  const list = <Item>(item: fc.Arbitrary<Item>) =>
    fc.array(item, { maxLength: 3 })
  const of = (type: string, coordinates: fc.Arbitrary<unknown>) =>
    coordinates.map(value => ({ type, coordinates: value }) as Geometry)
  const simple = fc.oneof(
    of('Point', fc.oneof(position, fc.constant([]))),
    of('MultiPoint', list(position)),
    of('LineString', list(position)),
    of('MultiLineString', list(list(position))),
    of('Polygon', list(list(position))),
    of('MultiPolygon', list(list(list(position))))
  )
  return fc.oneof(
    simple,
    list(simple).map((members): Geometry => ({
      type: 'GeometryCollection',
      geometries: members
    }))
  )
}

it.each([
  [false, false],
  [true, false],
  [false, true],
  [true, true]
])('gives back every bit, with Z %s and M %s', (hasZ, hasM) => {
  fc.assert(
    fc.property(geometries(2 + Number(hasZ) + Number(hasM)), geometry => {
      const blob = encodeGeometry(geometry, { srsId: 4326, hasZ, hasM })
      expect(decodeGeometry(blob)).toEqual(geometry)
      expect(decodeGeometry(blob, FLAT)).toEqual(
        mapPositions(geometry, position => position.slice(0, 2))
      )
      expect(blobBox(blob)).toEqual(boundingBox(geometry))
    }),
    { seed: 1 }
  )
})

it('writes the bytes that the standard lays down', () => {
  expect(
    encodeGeometry(
      { type: 'Point', coordinates: [1, 2, 3] },
      { srsId: 4326, hasZ: true, hasM: false }
    )
  ).toEqual(
    bytes(
      '4750 00 01 e6100000 01 e9030000 000000000000f03f 0000000000000040 0000000000000840'
    )
  )
})

it('reads big-endian and PostGIS WKB, and never takes an M for a Z', () => {
  const measured = bytes(
    '00 60000001 000010e6 3ff0000000000000 4000000000000000 4008000000000000'
  )
  expect(readWkb(measured)).toEqual({ type: 'Point', coordinates: [1, 2, 3] })
  expect(readWkb(measured, { hasZ: true, hasM: true })).toEqual({
    type: 'Point',
    coordinates: [1, 2, 0, 3]
  })
})

it('refuses damaged and curved geometries', () => {
  expect(() => readWkb(bytes('01 02000000 ffffff7f'))).toThrow(
    'geometryDamaged'
  )
  expect(() => readWkb(bytes('01 01000000 0000'))).toThrow('geometryDamaged')
  expect(() => decodeGeometry(bytes('0001'))).toThrow('geometryDamaged')
  expect(() => readWkb(bytes('01 08000000 00000000'))).toThrow('geometryCurved')
})
