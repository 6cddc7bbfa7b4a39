import { csv } from '/engine/formats/csv'
import { dxf } from '/engine/formats/dxf'
import { flatGeobuf } from '/engine/formats/flatgeobuf'
import { geoJson } from '/engine/formats/geojson'
import { geoPackage } from '/engine/formats/geopackage'
import { geoParquet } from '/engine/formats/geoparquet'
import { gpx } from '/engine/formats/gpx'
import { kml } from '/engine/formats/kml'
import { shapefile } from '/engine/formats/shapefile'
import type { VectorFormat } from '/engine/formats/types'

/** The first format that recognises a file's content reads it. */
export const formatList: VectorFormat[] = [
  geoJson,
  shapefile,
  geoPackage,
  kml,
  gpx,
  flatGeobuf,
  geoParquet,
  dxf,
  csv
]
