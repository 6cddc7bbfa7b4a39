/** What a user can see of one layer. Everything is known by a name that is used only once. */
export interface SeenLayer {
  fields: string[]
  features: Record<
    string,
    { x: number; values: Record<string, string>; photos: string[] }
  >
  /** Each draft's photo, by draft id. */
  drafts: Record<string, string>
}
export type SeenProject = Record<string, SeenLayer>
export type Seen = Record<string, SeenProject>

export interface Inspection {
  seen: Seen
  /** What is wrong inside the files, whatever was saved. */
  faults: string[]
}

type InLayer<Details> = Details & { project: string; layer: string }

export type MergeStep = { do: 'merge'; project: string; changesOnly: boolean }

export type Step =
  | {
      do: 'createProject' | 'deleteProject' | 'handOut' | 'undoMerge'
      project: string
    }
  | MergeStep
  | InLayer<{ do: 'createLayer' | 'removeLayer' | 'undo' }>
  | InLayer<{ do: 'import'; count: number }>
  /** The draft and its photo take the name of the feature to be. */
  | InLayer<{ do: 'draft'; name: string }>
  | InLayer<{ do: 'collect'; name: string; x: number }>
  | InLayer<{
      do: 'edit'
      names: string[]
      field: string
      value: string
      x: number
    }>
  | InLayer<{ do: 'delete'; name: string }>
  | InLayer<{ do: 'addField' | 'deleteField'; field: string }>
  | InLayer<{ do: 'renameField' | 'setField'; field: string; value: string }>

/** Every layer starts with these two fields. `name` tells its features apart and is never changed. */
export const NAME_FIELD = 'name'
export const FIRST_FIELD = 'note'

/** The teammate's copy of a project, on the same device. */
export const mateOf = (project: string): string => `${project} (2)`

export const importedNames = (layer: string, count: number): string[] =>
  Array.from({ length: count }, (_, index) => `${layer}-${index}`)

/** The app's side of the test, in the page or in the phone's process. */
export interface Workload {
  start: (options: { brokenCommit: boolean }) => Promise<void>
  /** Gives the error's text, or null for an acknowledgement. */
  perform: (step: Step) => Promise<string | null>
  /** Does the first part of a merge ahead, so that a fault can be aimed at its commit. */
  previewMerge: (step: MergeStep) => Promise<void>
  inspect: () => Promise<Inspection>
}
