import type { InspectedSource, ReadOptions } from '/engine/jobs/types/importing'
import type { NamedFile } from '/libs/files/types'

/** A file that holds layers, with the user's answers about it. */
export interface PlannedSource extends InspectedSource {
  options: ReadOptions
  chosenLayers: string[]
}

export interface ImportPlan {
  /** Every picked file, with archives unpacked. */
  files: NamedFile[]
  sources: PlannedSource[]
}
