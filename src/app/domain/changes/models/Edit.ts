import type { FeatureValues } from '/app/domain/features/models/Feature'
import type { Message } from '/errors/UserError'

export const EDIT_KINDS = ['edit', 'undo', 'redo', 'resolve'] as const
export type EditKind = (typeof EDIT_KINDS)[number]

/** One saved transaction. An undo or a redo carries the label of the edit that it acts on. */
export interface HistoryEntry {
  revision: number
  kind: EditKind
  label: Message
  /** By the clock of the device that made it: for people alone. */
  time: string
  /** The collector's name; empty if none was set. */
  author: string
  /** False for an edit that came with a package. */
  isLocal: boolean
  /** 0 for a change to the fields or the form. */
  featureCount: number
}

export interface FeatureChange {
  featureId: number
  action: 'create' | 'update' | 'delete' | 'restore'
  /** Only the values that the edit set. `readVersion` gives the whole feature. */
  before: FeatureValues
  after: FeatureValues
}

/** A feature as it was just before, or just after, an edit. */
export interface VersionRef {
  featureId: number
  revision: number
  side: 'before' | 'after'
}

/** The label of what each would act on, or null when there is nothing. */
export interface UndoState {
  undo: Message | null
  redo: Message | null
}
