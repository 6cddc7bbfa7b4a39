/** What one feature costs to read and draw, beside its vertices, in vertices. */
export const FEATURE_LOAD = 10

const SMALL_LAYER_LOAD = 100_000

/** A line or polygon smaller than this many screen points is drawn as a dot. */
export const DOT_SIZE = 2

/** From here on points are not clustered, so that those at one address can be tapped. */
export const UNCLUSTERED_ZOOM = 19

interface Counts {
  featureCount: number
  vertexCount: number
}

export const loadOf = ({ featureCount, vertexCount }: Counts): number =>
  featureCount * FEATURE_LOAD + vertexCount

/** A small layer can be drawn from its exact geometry at every zoom, with no overview. */
export const isSmallLayer = (counts: Counts): boolean =>
  loadOf(counts) <= SMALL_LAYER_LOAD
