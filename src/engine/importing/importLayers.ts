import {
  findSources,
  openSource,
  type Source,
  sourceError
} from '/engine/formats/findSources'
import type { SourceContext, SourceLayer } from '/engine/formats/types'
import { importLayer, type LayerTask } from '/engine/importing/importLayer'
import { requireCrs } from '/engine/importing/layerCrs'
import type { Job } from '/engine/jobs/jobList'
import type { ImportedLayer, ImportRequest } from '/engine/jobs/types/importing'
import { type Message, UserError } from '/errors/UserError'

interface PlannedLayer extends LayerTask {
  source: Source
  /** About the file as a whole; they go with its first layer. */
  warnings: Message[]
}

const blaming = async <Result>(
  source: Source,
  work: () => Promise<Result>
): Promise<Result> => {
  try {
    return await work()
  } catch (error) {
    throw sourceError(source, error)
  }
}

const layerNamed = (layers: SourceLayer[], name: string): SourceLayer => {
  const layer = layers.find(candidate => candidate.name === name)
  if (layer) return layer
  const names = layers.map(candidate => candidate.name).join(', ')
  throw new UserError('importing.noSuchLayer', { name, names })
}

/** Opens the source, and refuses now what would be refused after a long read. */
const plan = async (
  source: Source,
  { fileName, layerNames }: ImportRequest,
  context: SourceContext
): Promise<PlannedLayer[]> => {
  const { layers, warnings = [] } = await openSource(source, context)
  const chosenCrs = context.options.crs
  const chosen = layerNames?.map(name => layerNamed(layers, name)) ?? layers
  return chosen.map((layer, index) => {
    requireCrs(chosenCrs ?? layer.crs, fileName)
    const own = index === 0 ? warnings : []
    return { source, layer, fileName, chosenCrs, warnings: own }
  })
}

export const importLayers: Job<'importLayers'> = async (
  files,
  params,
  host
) => {
  const sources = findSources(files)
  const requested = params.requests?.map(request => {
    const source = sources.find(({ file }) => file.name === request.fileName)
    if (!source) throw new Error(`${request.fileName} is not among the files`)
    return { source, request }
  })
  const everything = sources.map(source => ({
    source,
    request: { fileName: source.file.name } as ImportRequest
  }))

  const planned: PlannedLayer[] = []
  for (const { source, request } of requested ?? everything) {
    const context = { files, options: request.options ?? {}, host }
    planned.push(
      ...(await blaming(source, () => plan(source, request, context)))
    )
  }

  const stagers: (() => Promise<ImportedLayer>)[] = []
  for (const [index, task] of planned.entries()) {
    const progress = (fraction: number): void =>
      host.progress((index + fraction) / planned.length)
    const { stage, ...written } = await blaming(task.source, () =>
      importLayer(
        task,
        { ...host, progress },
        params.withoutPictures
          ? null
          : picture =>
              host.emit({ type: 'picture', layerIndex: index, picture })
      )
    )
    const warnings = [...task.warnings, ...written.warnings].map(
      ({ key, values }) => ({
        key,
        values: { source: task.fileName, ...values }
      })
    )
    const format = task.source.format!.name
    stagers.push(async () => ({
      ...written,
      format,
      warnings,
      database: await stage()
    }))
  }

  const layers: ImportedLayer[] = []
  for (const stage of stagers) layers.push(await stage())
  return { layers }
}
