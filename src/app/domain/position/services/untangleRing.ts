import Overlay from 'jsts/org/locationtech/jts/operation/overlay/snap/SnapIfNeededOverlayOp.js'
import Polygonizer from 'jsts/org/locationtech/jts/operation/polygonize/Polygonizer.js'

import { restoreOrdinates } from '/geo/edits/ordinates'
import { fromJsts, type JstsGeometry, toJsts } from '/geo/geometry/jsts'
import { pathsOf } from '/geo/geometry/paths'
import type { Geometry } from '/geo/types'

/**
 * A walked outline often crosses itself, where GPS wandered or the walker passed the start.
 * Gives the largest area that it encloses with its share of all of them, or null if there is none.
 */
export const untangleRing = (
  polygon: Geometry
): { geometry: Geometry; share: number } | null => {
  const outline = toJsts({
    type: 'MultiLineString',
    coordinates: pathsOf(polygon)
  })
  const polygonizer = new Polygonizer()
  polygonizer.add(Overlay.union(outline, outline))
  const faces = (
    polygonizer.getPolygons() as { toArray: () => JstsGeometry[] }
  ).toArray()
  const [largest] = faces.sort((a, b) => b.getArea() - a.getArea())
  if (!largest) return null

  const flat: Geometry = {
    type: 'Polygon',
    coordinates: pathsOf(fromJsts(largest)).slice(0, 1)
  }
  const total = faces.reduce((sum, face) => sum + face.getArea(), 0)
  return {
    geometry: restoreOrdinates(flat, [polygon]),
    share: toJsts(flat).getArea() / total
  }
}
