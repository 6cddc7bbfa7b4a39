import { geoJson } from '/engine/formats/geojson'
import { geoPackage } from '/engine/formats/geopackage'
import { shapefile } from '/engine/formats/shapefile'
import type { VectorFormat } from '/engine/formats/types'

/** The first format that recognises a file's content reads it. */
export const formatList: VectorFormat[] = [geoJson, shapefile, geoPackage]
