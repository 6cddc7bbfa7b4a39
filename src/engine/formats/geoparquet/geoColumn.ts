import type { FileMetaData, SchemaTree } from 'hyparquet'

import { sourceCrsOf } from '/engine/formats/sourceCrs'
import type { SourceCrs } from '/engine/formats/types'
import { WGS84 } from '/geo/crs/wgs84'
import { readWkt } from '/geo/geometry/wkt'
import type { Geometry, Position } from '/geo/types'

interface GeoMetadata {
  primary_column?: string
  columns?: Record<
    string,
    {
      encoding?: string
      crs?: object | string | null
      covering?: { bbox?: { xmin?: string[] } }
    }
  >
}

export interface GeoColumn {
  name: string
  /** `WKB`, or a GeoArrow type such as `multipolygon`. */
  encoding: string
  crs: SourceCrs
  /** The column of boxes that only serves as an index. */
  covering: string | undefined
}

const valueOf = (metadata: FileMetaData, name: string): string | undefined =>
  metadata.key_value_metadata?.find(({ key }) => key === name)?.value

/** By the `geo` metadata, or else by Parquet's own geometry type. Null for a plain table. */
export const findGeoColumn = async (
  metadata: FileMetaData,
  schema: SchemaTree
): Promise<GeoColumn | null> => {
  const geo = JSON.parse(valueOf(metadata, 'geo') ?? '{}') as GeoMetadata
  const typed = schema.children.find(({ element }) =>
    /^GEO/.test(element.logical_type?.type ?? '')
  )?.element
  const name = geo.primary_column ?? typed?.name
  if (!name) return null

  const column = geo.columns?.[name]
  const typedCrs = (typed?.logical_type as { crs?: string } | undefined)?.crs
    ?.replace(/^srid:/, '')
    .replace(
      /^projjson:(.*)/,
      (_, key: string) => valueOf(metadata, key) ?? key
    )
  const crs = column ? column.crs : typedCrs
  return {
    name,
    encoding: column?.encoding ?? 'WKB',
    // No `crs` member means WGS 84, and a null one that nobody knows.
    crs:
      crs === undefined
        ? WGS84
        : crs === null
          ? 'missing'
          : await sourceCrsOf(crs),
    covering: column?.covering?.bbox?.xmin?.[0]
  }
}

const ARROW_TYPES = [
  'Point',
  'LineString',
  'Polygon',
  'MultiPoint',
  'MultiLineString',
  'MultiPolygon'
]

type Nested = Position | Nested[]

const coordinatesOf = (value: unknown): Nested => {
  if (Array.isArray(value))
    return typeof value[0] === 'number'
      ? (value as Position)
      : value.map(coordinatesOf)
  const { x, y, z } = value as { x: number; y: number; z?: number }
  return z === undefined ? [x, y] : [x, y, z]
}

/** WKT, or GeoArrow, which keeps positions as structs or lists in nested lists. */
export const arrowGeometry = (value: unknown, encoding: string): Geometry => {
  if (typeof value === 'string') {
    const shape = readWkt(value)
    if (!shape) throw new TypeError('a geometry is not valid WKT')
    return shape.geometry
  }
  const type = ARROW_TYPES.find(
    name =>
      name.toLowerCase() === encoding.toLowerCase().replace('geoarrow.', '')
  )
  if (!type) throw new TypeError(`unknown geometry encoding ${encoding}`)
  return { type, coordinates: coordinatesOf(value) } as Geometry
}
