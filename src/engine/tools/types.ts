import type { FeatureSink, SourceLayer } from '/engine/formats/types'
import type { Geos } from '/engine/geos/Geos'
import type { FeatureToolId, FeatureToolParams } from '/engine/jobs/types/tools'
import type { InputLayer } from '/engine/tools/InputLayer'

export interface ToolContext {
  geos: Geos
  layer: InputLayer
  /** The second layer of a tool that takes two. */
  other: InputLayer
}

/** The output is in the first layer's CRS, unless the tool gives `crs`. */
export type FeatureTool<Id extends FeatureToolId> = Partial<
  Pick<SourceLayer, 'crs'>
> & {
  write: (
    sink: FeatureSink,
    context: ToolContext,
    params: FeatureToolParams[Id]
  ) => void
}
