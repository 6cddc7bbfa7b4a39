import InteriorPointArea from 'jsts/org/locationtech/jts/algorithm/InteriorPointArea.js'
import PointInArea from 'jsts/org/locationtech/jts/algorithm/locate/SimplePointInAreaLocator.js'
import Overlay from 'jsts/org/locationtech/jts/operation/overlay/snap/SnapIfNeededOverlayOp.js'
import Polygonizer from 'jsts/org/locationtech/jts/operation/polygonize/Polygonizer.js'

import { fromJsts, type JstsGeometry, toJsts } from '/geo/geometry/jsts'
import { type Part, partsOf, pathsOf } from '/geo/geometry/paths'
import type { Geometry, Position } from '/geo/types'

// Polygon overlays in the plane. Results have x and y alone; `restoreOrdinates` gives back the rest.

const polygonsOf = (result: JstsGeometry): Part[] =>
  result.isEmpty()
    ? []
    : partsOf(fromJsts(result)).filter(part => part.kind === 'polygon')

const togetherInJsts = (polygons: Part[]): JstsGeometry =>
  toJsts({
    type: 'MultiPolygon',
    coordinates: polygons.map(({ paths }) => paths)
  })

/** Within each list, no two polygons overlap or share an edge. */
export const unionOf = (some: Part[], others: Part[]): Part[] =>
  polygonsOf(
    Overlay.union(togetherInJsts(some), togetherInJsts(others)) as JstsGeometry
  )

export const differenceOf = (polygon: Geometry, others: Geometry[]): Part[] =>
  polygonsOf(
    others.reduce(
      (rest, other) => Overlay.difference(rest, toJsts(other)) as JstsGeometry,
      toJsts(polygon)
    )
  )

/** The faces into which a line cuts a polygon; the polygon alone where it cuts nothing off. */
export const facesOf = (polygon: Geometry, line: Position[]): Part[] => {
  const polygonizer = new Polygonizer()
  polygonizer.add(
    Overlay.union(
      toJsts({ type: 'MultiLineString', coordinates: pathsOf(polygon) }),
      toJsts({ type: 'LineString', coordinates: line })
    )
  )
  const whole = toJsts(polygon)
  const faces = polygonizer.getPolygons() as { toArray: () => JstsGeometry[] }
  return faces
    .toArray()
    .filter(face =>
      PointInArea.isContained(InteriorPointArea.getInteriorPoint(face), whole)
    )
    .flatMap(polygonsOf)
}
