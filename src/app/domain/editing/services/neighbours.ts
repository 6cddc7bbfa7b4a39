import type { Neighbour, Sketch } from '/app/domain/editing/models/Sketch'
import type { Feature } from '/app/domain/features/models/Feature'
import {
  type FeatureShape,
  readFeaturesInBox
} from '/app/domain/features/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { UserError } from '/errors/UserError'
import { wgs84Extent } from '/geo/geometry/extent'
import { pathsOf } from '/geo/geometry/paths'
import type { Geometry, Position } from '/geo/types'

const MOST_NEIGHBOURS = 500
/** In degrees: a few centimetres, for what a reprojection there and back may lose. */
const MARGIN = 5e-7

/** Differs, in all likelihood, for any two different shapes. */
export const fingerprintOf = (geometry: Geometry): number => {
  const number = new Float64Array(1)
  const words = new Int32Array(number.buffer)
  let hash = 0
  for (const path of pathsOf(geometry))
    for (const position of path) {
      for (let axis = 0; axis < position.length; axis++) {
        number[0] = position[axis] as number
        hash = Math.imul(
          Math.imul(hash ^ (words[0] as number), 16777619) ^
            (words[1] as number),
          16777619
        )
      }
    }
  return hash
}

export const shapeFingerprint = (feature: Feature | null): number | null =>
  feature?.geometry ? fingerprintOf(feature.geometry) : null

/** A condition that spares reading the stored shapes, which may be huge, that a sketch stands in for. */
export const exceptSql = (
  featureId: number | null,
  { isCopy, neighbours }: Sketch
): string =>
  `fid NOT IN (${[...(isCopy || featureId === null ? [] : [featureId]), ...neighbours.map(({ id }) => id)].join()})`

/** The layer's features whose boxes meet that of a shape, whether or not a filter hides them. */
export const readNeighbours = async (
  layer: FeatureLayer,
  shape: Geometry,
  whereSql?: string
): Promise<FeatureShape[]> => {
  const box = wgs84Extent(shape, layer.table.crs)
  if (!box) return []
  const found = await readFeaturesInBox(
    layer,
    [box[0] - MARGIN, box[1] - MARGIN, box[2] + MARGIN, box[3] + MARGIN],
    {
      limit: MOST_NEIGHBOURS + 1,
      fieldIds: [],
      whereSql
    }
  )
  if (found.length > MOST_NEIGHBOURS)
    throw new UserError('editing.refused.tooManyNeighbours', {
      max: MOST_NEIGHBOURS
    })
  return found
}

/** Has every other shape of the layer that runs through `place` follow a change made there. */
export const carryNeighbours = async (
  { layer, featureId }: { layer: FeatureLayer; featureId: number | null },
  sketch: Sketch,
  place: Position,
  follow: (neighbour: Geometry) => Geometry
): Promise<Sketch> => {
  const stored = await readNeighbours(
    layer,
    {
      type: 'Point',
      coordinates: place
    },
    exceptSql(featureId, sketch)
  )

  const joining = stored.flatMap(({ id, geometry }): Neighbour[] => {
    const followed = follow(geometry)
    return followed === geometry
      ? []
      : [{ id, geometry: followed, fingerprint: fingerprintOf(geometry) }]
  })

  return {
    ...sketch,
    pieces: sketch.pieces.map(follow),
    neighbours: [
      ...sketch.neighbours.map(neighbour => ({
        ...neighbour,
        geometry: follow(neighbour.geometry)
      })),
      ...joining
    ]
  }
}
