import Coordinate from 'jsts/org/locationtech/jts/geom/Coordinate.js'
import GeometryFactory from 'jsts/org/locationtech/jts/geom/GeometryFactory.js'
import GeoJSONReader from 'jsts/org/locationtech/jts/io/GeoJSONReader.js'
import GeoJSONWriter from 'jsts/org/locationtech/jts/io/GeoJSONWriter.js'

import type { Geometry, Position } from '/geo/types'

import { mapPositions } from './positions'

/** The members of a JSTS geometry that we use; the library's own types are all `any`. */
export interface JstsGeometry {
  getArea: () => number
  isEmpty: () => boolean
}

const reader = new GeoJSONReader(new GeometryFactory())
const writer = new GeoJSONWriter()

/** Only x and y go in: JSTS cannot read a position with M, and drops a Z of 0. */
export const toJsts = (geometry: Geometry): JstsGeometry =>
  reader.read(
    mapPositions(geometry, position =>
      position.length > 2 ? position.slice(0, 2) : position
    )
  ) as JstsGeometry

export const toCoordinate = (position: Position): Coordinate =>
  new Coordinate(position[0], position[1])

export const fromJsts = (geometry: JstsGeometry): Geometry =>
  writer.write(geometry) as Geometry

/** In the square of the geometry's own unit. */
export const planarArea = (geometry: Geometry): number =>
  toJsts(geometry).getArea()
