import type { FeatureLayer, Layer } from '/app/domain/layers/models/Layer'
import type { LayerValues } from '/app/domain/layers/services'
import type { StagedFile } from '/engine/jobs/types'
import type { ImportedLayer } from '/engine/jobs/types/importing'
import type { Message } from '/errors/UserError'
import type { WorkOptions } from '/libs/async/work'

import type { Inputs, Params } from './Param'

export const TOOL_GROUPS = [
  'vector',
  'raster',
  'spectral',
  'network',
  'geocoding',
  'statistics'
] as const

/** Still in staging: the run adds it to the project, or discards it. */
export type ToolOutput = { features: ImportedLayer } | { geoTiff: StagedFile }

/** What an output says, as text for people. */
export interface Findings {
  warning?: string
  facts: { label: string; value: string | null }[]
}

export interface Tool<Declared extends Params = Params> {
  /** The Python engine knows the tool and its parameters by the same names. */
  id: string
  group: (typeof TOOL_GROUPS)[number]
  name: Message['key']
  summary: Message['key']
  /** In the order of the form. The first is the layer that the output is named after. */
  params: Declared
  onDevice: (
    inputs: Inputs<Declared>,
    options: WorkOptions
  ) => Promise<ToolOutput>
  /** How the new layer looks, wherever it was made. */
  present?: (layer: Layer) => LayerValues
  readFindings?: (layer: FeatureLayer) => Promise<Findings>
}

/** Gives `onDevice` the types of its own parameters. */
export const defineTool = <const Declared extends Params>(
  tool: Tool<Declared>
): Tool => tool as unknown as Tool
