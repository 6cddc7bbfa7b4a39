/** What one feature costs to read and draw, beside its vertices, in vertices. */
export const FEATURE_LOAD = 10

const SMALL_LAYER_LOAD = 100_000

/** A line or polygon smaller than this many screen points is drawn as a dot. */
export const DOT_SIZE = 2

/** From here on points are not clustered, so that those at one address can be tapped. */
export const UNCLUSTERED_ZOOM = 19

/** A small layer is always drawn from its exact geometry, and needs no overview. */
export const isSmallLayer = (counts: {
  featureCount: number
  vertexCount: number
}): boolean =>
  counts.featureCount * FEATURE_LOAD + counts.vertexCount <= SMALL_LAYER_LOAD
