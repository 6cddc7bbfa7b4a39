import type { Geometry } from 'flatgeobuf/lib/mjs/flat-geobuf/geometry.js'
import { GeometryType } from 'flatgeobuf/lib/mjs/flat-geobuf/geometry-type.js'

import type { ByteWriter } from '/engine/formats/ByteWriter'
import { MAX_NESTING } from '/engine/formats/limits'
import type { Dimensions } from '/geo/gpkg/wkbTypes'

const {
  Point,
  LineString,
  Polygon,
  MultiPoint,
  MultiLineString,
  MultiPolygon,
  CircularString,
  TIN,
  Triangle
} = GeometryType

/** The types whose members are runs of their own coordinates, and the type of those members. */
const MEMBERS: Partial<Record<GeometryType, GeometryType>> = {
  [MultiLineString]: LineString,
  [TIN]: Triangle
}

/** FlatGeobuf numbers its types as WKB does, so curves and surfaces pass through too. */
export const writeGeometry = (
  wkb: ByteWriter,
  root: Geometry,
  layerType: GeometryType,
  { hasZ, hasM }: Dimensions,
  featureBytes: number
): void => {
  // Parts that point at each other could otherwise unfold without end.
  const limit = wkb.length + featureBytes * 4
  const begin = (type: GeometryType): void => {
    if (wkb.length > limit)
      throw new RangeError('a geometry is larger than its feature')
    wkb.uint8(1)
    wkb.uint32(type + (hasZ ? 1000 : 0) + (hasM ? 2000 : 0))
  }

  const write = (
    geometry: Geometry,
    type: GeometryType,
    depth: number
  ): void => {
    if (depth > MAX_NESTING)
      throw new RangeError('a geometry is nested too deep')
    const xy = geometry.xyArray() ?? []
    const [z, m] = [geometry.zArray(), geometry.mArray()]
    const count = xy.length >> 1
    const ends =
      geometry.endsLength() > 0
        ? [...geometry.endsArray()!]
        : count > 0
          ? [count]
          : []
    if (
      ends.some((end, index) => end > count || end < (ends[index - 1] ?? 0))
    ) {
      throw new RangeError('a ring runs past its coordinates')
    }
    const position = (at: number): void => {
      wkb.float64(xy[at * 2] ?? NaN)
      wkb.float64(xy[at * 2 + 1] ?? NaN)
      if (hasZ) wkb.float64(z?.[at] ?? 0)
      if (hasM) wkb.float64(m?.[at] ?? 0)
    }
    const path = (from: number, to: number): void => {
      wkb.uint32(to - from)
      for (let at = from; at < to; at++) position(at)
    }

    begin(type)
    if (type === Point) return position(0)
    if (type === LineString || type === CircularString) return path(0, count)
    if (type === MultiPoint) {
      wkb.uint32(count)
      for (let at = 0; at < count; at++) {
        begin(Point)
        position(at)
      }
    } else if (type === Polygon || type === Triangle || type in MEMBERS) {
      wkb.uint32(ends.length)
      ends.forEach((end, index) => {
        const member = MEMBERS[type]
        if (member) begin(member)
        if (member === Triangle) wkb.uint32(1)
        path(ends[index - 1] ?? 0, end)
      })
    } else {
      wkb.uint32(geometry.partsLength())
      for (let index = 0; index < geometry.partsLength(); index++) {
        const part = geometry.parts(index)!
        write(part, type === MultiPolygon ? Polygon : part.type(), depth + 1)
      }
    }
  }
  write(root, layerType || root.type(), 0)
}
