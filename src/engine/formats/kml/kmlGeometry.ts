import { positionOf } from '/engine/formats/xml/positionOf'
import {
  child,
  children,
  type XmlElement
} from '/engine/formats/xml/streamElements'
import { combineGeometries } from '/geo/geometry/combine'
import { isSamePlace } from '/geo/geometry/paths'
import type { Geometry, Position } from '/geo/types'

/** People put spaces after the commas, and commas at the ends, and Google Earth lets them. */
const coordinatesOf = (element: XmlElement | undefined): Position[] =>
  (child(element, 'coordinates')?.text ?? '')
    .replace(/\s+/g, ' ')
    .replace(/ ?, ?/g, ',')
    .split(' ')
    .filter(Boolean)
    .flatMap(tuple => {
      const ordinates = tuple.split(',').filter(Boolean)
      const isRun = ordinates.length > 3 && ordinates.length % 3 === 0
      return Array.from(
        { length: isRun ? ordinates.length / 3 : 1 },
        (_, index) => positionOf(ordinates.slice(index * 3, index * 3 + 3))
      )
    })

const ringsOf = (polygon: XmlElement, boundary: string): Position[][] =>
  children(polygon, boundary)
    .flatMap(element => children(element, 'LinearRing').map(coordinatesOf))
    .filter(ring => ring.length > 0)
    .map(ring =>
      isSamePlace(ring[0]!, ring.at(-1)!) ? ring : [...ring, ring[0]!]
    )

const point = ([coordinates]: Position[]): Geometry | null =>
  coordinates ? { type: 'Point', coordinates } : null

const line = (coordinates: Position[]): Geometry | null =>
  coordinates.length > 1
    ? { type: 'LineString', coordinates }
    : point(coordinates)

const geometryOf = (element: XmlElement): Geometry | null => {
  switch (element.name) {
    case 'Point':
      return point(coordinatesOf(element))
    case 'LineString':
    case 'LinearRing':
      return line(coordinatesOf(element))
    case 'Polygon': {
      const outer = ringsOf(element, 'outerBoundaryIs')
      const coordinates = [...outer, ...ringsOf(element, 'innerBoundaryIs')]
      return outer.length > 0 ? { type: 'Polygon', coordinates } : null
    }
    case 'Track':
      return line(
        children(element, 'coord')
          .filter(({ text }) => text.trim())
          .map(({ text }) => positionOf(text.trim().split(/[\s,]+/)))
      )
    case 'Model': {
      const location = child(element, 'Location')
      const ordinates = ['longitude', 'latitude'].map(
        name => child(location, name)?.text
      )
      return location ? point([positionOf(ordinates)]) : null
    }
    case 'MultiGeometry':
    case 'MultiTrack':
      return combineGeometries(geometriesIn(element))
    default:
      return null
  }
}

export const geometriesIn = (parent: XmlElement): Geometry[] =>
  parent.children.flatMap(element => geometryOf(element) ?? [])
