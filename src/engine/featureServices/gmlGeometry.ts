import { positionOf } from '/engine/formats/xml/positionOf'
import { child, type XmlElement } from '/engine/formats/xml/streamElements'
import { straightenArcs, type Xy } from '/engine/importing/straightenCurves'
import { UserError } from '/errors/UserError'
import { combineGeometries } from '/geo/geometry/combine'
import type { Geometry, Position } from '/geo/types'

const LINE = /^(LineString|LinearRing|Curve|CompositeCurve)$/
const POLYGON = /^(Polygon|PolygonPatch|Triangle|Rectangle)$/
const COLLECTION =
  /^(Multi(Point|LineString|Curve|Polygon|Surface|Geometry|Solid)|(Composite|Polyhedral|Triangulated)?Surface|Solid|Shell|Tin)$/
const UNREADABLE =
  /^(Circle|ArcByCenterPoint|CircleByCenterPoint|ArcByBulge|ArcStringByBulge|CubicSpline|BSpline|Bezier|Clothoid|OrientableCurve)$/

export const isGmlGeometry = ({ name }: XmlElement): boolean =>
  name === 'Point' || [LINE, POLYGON, COLLECTION].some(kind => kind.test(name))

const dimensionOf = ({ attributes }: XmlElement, inherited: number): number =>
  Math.max(2, Number(attributes.srsDimension) || inherited)

const wordsOf = ({ text }: XmlElement): string[] => text.match(/\S+/g) ?? []

const listedPositions = (list: XmlElement, dimension: number): Position[] => {
  const words = wordsOf(list)
  return Array.from({ length: Math.ceil(words.length / dimension) }, (_, at) =>
    positionOf(words.slice(at * dimension, (at + 1) * dimension))
  )
}

/** Each segment of a curve starts where the last one ends. */
const joinSegments = (segments: Position[][]): Position[] =>
  segments.flatMap((segment, at) =>
    segment.length > 1 &&
    String(segment[0]) === String(segments[at - 1]?.at(-1))
      ? segment.slice(1)
      : segment
  )

const pathOf = (element: XmlElement, inherited: number): Position[] => {
  const { name, children } = element
  const dimension = dimensionOf(element, inherited)
  if (name === 'posList') return listedPositions(element, dimension)
  if (name === 'pos') return [positionOf(wordsOf(element))]
  if (name === 'coordinates')
    return wordsOf(element).map(tuple => positionOf(tuple.split(',')))
  if (UNREADABLE.test(name))
    throw new UserError('services.reason.gmlGeometry', { name })
  const path = joinSegments(children.map(part => pathOf(part, dimension)))
  return /^Arc(String)?$/.test(name) ? straightenArcs(path as Xy[]) : path
}

const membersOf = ({ children }: XmlElement, dimension: number): Geometry[] =>
  children.flatMap(part =>
    isGmlGeometry(part)
      ? (readGmlGeometry(part, dimension) ?? [])
      : membersOf(part, dimension)
  )

/** GML 2 and 3, with the axes as they are written. Null for an empty geometry. */
export const readGmlGeometry = (
  element: XmlElement,
  inherited = 2
): Geometry | null => {
  const { name } = element
  const dimension = dimensionOf(element, inherited)
  if (COLLECTION.test(name))
    return combineGeometries(membersOf(element, dimension))
  if (POLYGON.test(name)) {
    const outline =
      child(element, 'exterior') ?? child(element, 'outerBoundaryIs')
    const holes = element.children.filter(ring =>
      /^(interior|innerBoundaryIs)$/.test(ring.name)
    )
    return outline
      ? {
          type: 'Polygon',
          coordinates: [outline, ...holes].map(ring => pathOf(ring, dimension))
        }
      : null
  }
  const path = pathOf(element, dimension)
  if (!path[0]) return null
  return name === 'Point'
    ? { type: 'Point', coordinates: path[0] }
    : { type: 'LineString', coordinates: path }
}
