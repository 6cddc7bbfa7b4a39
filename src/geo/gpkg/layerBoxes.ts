import { transformFor } from '/geo/crs/transform'
import { wrapLongitude } from '/geo/geometry/longitude'
import { boundingBox, mapPositions } from '/geo/geometry/positions'
import { boxOutline } from '/geo/gpkg/boxes'
import type { Box, Crs } from '/geo/types'

const EVERYWHERE: Box = [-1e38, -1e38, 1e38, 1e38]
/** How far a side may bulge between two points of its outline. */
const BULGE = 0.02

const splitAtAntimeridian = ([west, south, east, north]: Box): Box[] => {
  if (east - west >= 360) return [[-180, south, 180, north]]
  const [from, to] = [wrapLongitude(west), wrapLongitude(east)]
  return from <= to
    ? [[from, south, to, north]]
    : [
        [from, south, 180, north],
        [-180, south, to, north]
      ]
}

/** A projection may mean nothing far from its data, so only the part over the layer is reprojected. */
const overlaps = (boxes: Box[], extent: Box): Box[] =>
  splitAtAntimeridian(extent)
    .flatMap(own =>
      boxes.map((box): Box => [
        Math.max(box[0], own[0] - 1),
        Math.max(box[1], own[1] - 1),
        Math.min(box[2], own[2] + 1),
        Math.min(box[3], own[3] + 1)
      ])
    )
    .filter(box => box[0] <= box[2] && box[1] <= box[3])

/** The boxes to look up in the index of a layer with this CRS and WGS 84 extent. */
export const layerBoxes = (
  crs: Crs,
  extent: Box | null,
  wgs84Box: Box
): Box[] => {
  const { isIdentity, fromWgs84 } = transformFor(crs)
  const boxes = splitAtAntimeridian(wgs84Box)
  if (isIdentity) {
    // A shape that crosses the antimeridian is stored with longitudes past 180.
    return boxes.flatMap(([west, south, east, north]) =>
      [0, 360, -360].map((turn): Box => [
        west + turn,
        south,
        east + turn,
        north
      ])
    )
  }
  const near = extent ? overlaps(boxes, extent) : []
  return (near.length > 0 ? near : boxes).map(box => {
    const own = boundingBox(mapPositions(boxOutline(box), fromWgs84))
    if (!own?.every(Number.isFinite))
      return near.length > 0 ? EVERYWHERE : [1e38, 1e38, 1e38, 1e38]
    const margin = BULGE * Math.max(own[2] - own[0], own[3] - own[1])
    return [own[0] - margin, own[1] - margin, own[2] + margin, own[3] + margin]
  })
}
