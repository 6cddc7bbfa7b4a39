import type { FeatureEdit } from '/app/domain/features/models/Feature'
import type { FeatureLayer, Layer } from '/app/domain/layers/models/Layer'
import type { ImportedLayer } from '/engine/jobs/types/importing'

/** Exactly what leaves the device, but for the key. */
export interface Request {
  method: 'GET' | 'POST'
  url: string
  body: string | null
  hasKey: boolean
}

export interface EditProposal {
  kind: 'edits'
  /** As it was when the edits were worked out. */
  layer: FeatureLayer
  edits: FeatureEdit[]
}

/** What the user must allow before it happens. */
export type Proposal =
  | { kind: 'request'; request: Request }
  | { kind: 'sql'; sql: string }
  | EditProposal
  | { kind: 'layer'; layer: ImportedLayer }

export interface RunControls {
  signal: AbortSignal
  /** Resolves once the user allows it, and rejects otherwise. */
  approve: (proposal: Proposal) => Promise<void>
}

export type RunResult =
  | { kind: 'message'; text: string }
  /** Approved, and yet to be run. */
  | { kind: 'sql'; sql: string }
  | { kind: 'edited'; layer: FeatureLayer; count: number }
  | { kind: 'added'; layer: Layer }
