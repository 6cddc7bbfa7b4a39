/**
 * GeoJSON geometry. A position is x, y, then Z if the layer has it, then M if the layer has it.
 * Stored geometry is in its layer's CRS.
 */
export type { Geometry, Position } from 'geojson'

/** WGS 84 degrees. */
export type LonLat = [lon: number, lat: number]

/** In a WGS 84 extent that crosses the antimeridian, `minX` is greater than `maxX`. */
export type Box = [minX: number, minY: number, maxX: number, maxY: number]

/** Single and multi-part geometries share a family. `none` is an attribute-only table. */
export const GEOMETRY_FAMILIES = [
  'point',
  'line',
  'polygon',
  'mixed',
  'none'
] as const
export type GeometryFamily = (typeof GEOMETRY_FAMILIES)[number]

export interface Crs {
  name: string
  /** Such as `EPSG:27700`; null where the file gave only a definition. */
  code: string | null
  /** A proj4 definition with its datum shift, so that a layer needs no CRS table to be drawn. */
  proj: string
  /** The definition that goes into a GeoPackage. */
  wkt: string
}
