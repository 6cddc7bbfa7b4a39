import { runJobInNode } from '/engine/host/node/runJobInNode'
import type { JobFile } from '/engine/jobs/types'
import type {
  ImportedLayer,
  InspectedSource,
  ReadOptions
} from '/engine/jobs/types/importing'
import { type Message, UserError } from '/errors/UserError'

/** What the command line says of its input. */
export interface Input {
  file: string
  files: JobFile[]
  options: ReadOptions
  layerName: string | undefined
  /** For scratch files. It is deleted when the command ends. */
  folder: string
}

export const layerNamesIn = (sources: InspectedSource[]): string[] =>
  sources.flatMap(({ layers }) => layers.map(({ name }) => name))

/** The sources, with the wanted layers alone. A file that cannot be read is fatal unless another can. */
export const findLayers = async ({
  file,
  files,
  options,
  layerName,
  folder
}: Input): Promise<InspectedSource[]> => {
  const byFile = Object.fromEntries(files.map(({ name }) => [name, options]))
  const { sources } = await runJobInNode(
    'inspectFiles',
    files,
    { options: byFile },
    { folder }
  )
  const names = layerNamesIn(sources)
  if (names.length === 0) {
    const { key, values }: Message = sources[0]?.error ?? {
      key: 'importing.noLayers',
      values: { source: file }
    }
    throw new UserError(key, values)
  }
  if (layerName === undefined) return sources

  const source = sources.find(({ layers }) =>
    layers.some(({ name }) => name === layerName)
  )
  if (!source)
    throw new UserError('importing.noSuchLayer', {
      source: file,
      name: layerName,
      names: names.join(', ')
    })
  return [
    {
      ...source,
      layers: source.layers.filter(({ name }) => name === layerName)
    }
  ]
}

export const readLayers = async (
  { files, options, folder }: Input,
  sources: InspectedSource[]
): Promise<{ layers: ImportedLayer[]; warnings: Message[] }> => {
  const requests = sources
    .filter(({ error }) => !error)
    .map(source => ({
      fileName: source.fileName,
      layerNames: layerNamesIn([source]),
      options
    }))
  const { layers } = await runJobInNode(
    'importLayers',
    files,
    { requests, withoutPictures: true },
    { folder }
  )
  return {
    layers,
    warnings: [
      ...sources.flatMap(({ error }) => error ?? []),
      ...layers.flatMap(({ warnings }) => warnings)
    ]
  }
}
