/** Which ordinates follow x and y in a position, in this order. */
export interface Dimensions {
  hasZ: boolean
  hasM: boolean
}

export const FLAT: Dimensions = { hasZ: false, hasM: false }

export const WKB_CODES = {
  Point: 1,
  LineString: 2,
  Polygon: 3,
  MultiPoint: 4,
  MultiLineString: 5,
  MultiPolygon: 6,
  GeometryCollection: 7
} as const
