import {
  findSources,
  openSource,
  type Source,
  sourceError
} from '/engine/formats/findSources'
import type { SourceContext } from '/engine/formats/types'
import { crsProblem } from '/engine/importing/layerCrs'
import type { Job } from '/engine/jobs/jobList'
import type { InspectedSource } from '/engine/jobs/types/importing'

const inspectSource = async (
  source: Source,
  context: SourceContext
): Promise<InspectedSource> => {
  const fileName = source.file.name
  const unread: InspectedSource = {
    fileName,
    sizeBytes: source.file.size,
    format: source.format?.name ?? null,
    error: null,
    layers: [],
    streams: source.format?.streams ?? true,
    warnings: [],
    csv: null
  }
  try {
    const { layers, warnings, csv } = await openSource(source, context)
    return {
      ...unread,
      layers: layers.map(({ name, featureCount, geometryFamily, crs }) => ({
        name,
        featureCount: featureCount ?? null,
        geometryFamily: geometryFamily ?? null,
        crsProblem: crsProblem(context.options.crs ?? crs, fileName)
      })),
      warnings: warnings ?? [],
      csv: csv ?? null
    }
  } catch (error) {
    const { key, values } = sourceError(source, error)
    return { ...unread, error: { key, values } }
  }
}

export const inspectFiles: Job<'inspectFiles'> = async (
  files,
  params,
  host
) => {
  const sources: InspectedSource[] = []
  for (const source of findSources(files)) {
    const options = params.options?.[source.file.name] ?? {}
    sources.push(await inspectSource(source, { files, options, host }))
  }
  return { sources }
}
