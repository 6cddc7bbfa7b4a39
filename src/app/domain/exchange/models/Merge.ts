import type { Versions } from '/app/domain/changes/models/Versions'
import type { Form } from '/app/domain/collecting/models/Form'
import { MAX_PHOTOS } from '/app/domain/collecting/models/Observation'
import type { Feature } from '/app/domain/features/models/Feature'
import type { LayerRecord } from '/app/domain/layers/models/LayerRecord'
import type { FieldRecord } from '/app/domain/layers/models/LayerState'
import type { Message } from '/errors/UserError'
import type { FieldDefinition } from '/geo/fields'
import type { Geometry } from '/geo/types'

import type { ReceivedPackage } from './Manifest'

export type Side = 'mine' | 'theirs'

/** Only two lists of photos can both be kept. */
export type Choice = Side | 'both'

export interface Version<Value> {
  value: Value
  /** Who made it and when, by their clock, where that is known. */
  author?: string
  time?: string
}

type Between<Kind, Value, More = unknown> = More & {
  /** The same if the merge is prepared again. */
  id: string
  kind: Kind
  mine: Version<Value>
  theirs: Version<Value>
}

export type Conflict =
  /** One slot of a feature; in `exists`, the side that deleted it has null. */
  | Between<
      'feature',
      Feature | null,
      { slot: string; fields: FieldDefinition[] }
    >
  | Between<'field', FieldRecord>
  /** Null for the form made from the fields. */
  | Between<'form', Form | null>
  | Between<'name', string>
  | Between<'style', LayerRecord['style']>
  /** Whether the layer is in the project. */
  | Between<'layer', boolean>

/** `rest` settles every conflict that has no pick of its own, the unlisted ones included. */
export interface Choices {
  picks: Record<string, Choice>
  rest?: Side
}

export const OUTCOMES = ['added', 'changed', 'deleted', 'conflict'] as const
export type Outcome = (typeof OUTCOMES)[number]

export interface MergePreview {
  counts: Record<Outcome, number>
  /** In WGS 84, up to a limit. */
  shapes: { outcome: Outcome; geometry: Geometry }[]
  /** What happens to the layer itself, its fields and its form. */
  notes: Message[]
  /** Up to a limit; `unlisted` counts the others. */
  conflicts: Conflict[]
  unlisted: number
}

export const emptyPreview = (): MergePreview => ({
  counts: { added: 0, changed: 0, deleted: 0, conflict: 0 },
  shapes: [],
  notes: [],
  conflicts: [],
  unlisted: 0
})

/** What a merge will do to one layer. Nothing of it shows in the project until it is committed. */
export interface LayerMerge extends MergePreview {
  layerId: string
  name: string
  mine: LayerRecord | null
  theirs: LayerRecord
  /** The layer's next file, already written. */
  fileId: string | null
  /** The edits that it had here when the merge was prepared, if the merge depends on them. */
  versions: Versions | null
  /** It cannot be merged, and a note says why. */
  isSkipped: boolean
}

export interface PreparedMerge {
  projectId: string
  received: ReceivedPackage
  layers: LayerMerge[]
}

export const hasNews = ({ fileId, notes, conflicts }: LayerMerge): boolean =>
  fileId !== null || notes.length > 0 || conflicts.length > 0

export const choiceFor = (
  id: string,
  { picks, rest }: Choices
): Choice | undefined => picks[id] ?? rest

export const canKeepBoth = (conflict: Conflict): boolean =>
  conflict.kind === 'feature' &&
  conflict.slot === 'photos' &&
  new Set(
    [conflict.mine, conflict.theirs].flatMap(({ value }) => value?.photos ?? [])
  ).size <= MAX_PHOTOS

export const countUndecided = (
  { layers }: PreparedMerge,
  choices: Choices
): number =>
  choices.rest
    ? 0
    : layers.reduce(
        (sum, { conflicts, unlisted }) =>
          sum +
          unlisted +
          conflicts.filter(({ id }) => !choices.picks[id]).length,
        0
      )
