import type {
  ImportPlan,
  PlannedSource
} from '/app/domain/importing/models/ImportPlan'
import {
  CRS_ERROR_KEYS,
  type InspectedSource,
  type ReadOptions
} from '/engine/jobs/types/importing'
import { UserError } from '/errors/UserError'
import type { WorkOptions } from '/libs/async/work'
import { engine } from '/libs/engine'
import type { NamedFile } from '/libs/files/types'

const layerNames = ({ layers }: InspectedSource): string[] =>
  layers.map(({ name }) => name)

/** Looks into the files, and chooses all of their layers. */
export const planImport = async (
  unpacked: NamedFile[],
  { signal }: WorkOptions
): Promise<ImportPlan> => {
  const { sources } = await engine.run('inspectFiles', unpacked, {}, { signal })
  return {
    files: unpacked,
    sources: sources.map(source => ({
      ...source,
      options: {},
      chosenLayers: layerNames(source)
    }))
  }
}

export const changeSource = (
  plan: ImportPlan,
  fileName: string,
  change: (source: PlannedSource) => Partial<PlannedSource>
): ImportPlan => ({
  ...plan,
  sources: plan.sources.map(source =>
    source.fileName === fileName ? { ...source, ...change(source) } : source
  )
})

/** Reads the start of one file again, the way the user says. */
export const previewWith = async (
  plan: ImportPlan,
  fileName: string,
  options: ReadOptions,
  { signal }: WorkOptions
): Promise<ImportPlan> => {
  const { sources } = await engine.run(
    'inspectFiles',
    plan.files.filter(({ name }) => name === fileName),
    { options: { [fileName]: options } },
    { signal }
  )
  return changeSource(plan, fileName, () => ({
    ...sources[0],
    options,
    chosenLayers: sources.flatMap(layerNames)
  }))
}

/** The plan with a question added, if choosing a CRS can mend the failure; otherwise null. */
export const askingForCrs = (
  plan: ImportPlan,
  error: unknown
): ImportPlan | null => {
  if (!(error instanceof UserError) || !CRS_ERROR_KEYS.includes(error.key))
    return null
  const { key, values } = error
  return changeSource(plan, String(values?.source), ({ layers, options }) => ({
    layers: layers.map(layer => ({ ...layer, crsProblem: { key, values } })),
    options: { ...options, crs: undefined }
  }))
}
