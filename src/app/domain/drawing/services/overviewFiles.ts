import { strFromU8, strToU8 } from 'fflate'
import { v4 as uuid } from 'uuid'

import {
  type Overview,
  overviewSchema
} from '/app/domain/drawing/models/Overview'
import type { LayerRef } from '/app/domain/layers/models/LayerRecord'
import { overviewFolder } from '/app/domain/layers/services'
import type { StagedOverview } from '/engine/jobs/types/drawing'
import { files } from '/libs/files'

import { usefulOverviews } from './chooseOverview'

const pathOf = (layer: LayerRef, name: string): string =>
  `${overviewFolder(layer.projectId, layer.id)}/${name}`

/** Null for one that a crash left short, or that another version wrote. It can be cut again. */
const readOverview = async (
  layer: LayerRef,
  fileName: string
): Promise<Overview | null> => {
  try {
    const stored = overviewSchema.parse(
      JSON.parse(strFromU8(await files.read(pathOf(layer, fileName))))
    )
    const path = pathOf(layer, `${stored.name}.pmtiles`)
    return (await files.size(path)) === stored.size ? { ...stored, path } : null
  } catch {
    return null
  }
}

const fileNames = async (layer: LayerRef): Promise<string[]> =>
  (await files.list(overviewFolder(layer.projectId, layer.id))).map(
    ({ name }) => name
  )

/** The newest first. */
export const listOverviews = async (layer: LayerRef): Promise<Overview[]> => {
  const descriptions = (await fileNames(layer)).filter(name =>
    name.endsWith('.json')
  )
  const overviews = await Promise.all(
    descriptions.map(name => readOverview(layer, name))
  )
  return overviews
    .filter(overview => overview !== null)
    .sort((a, b) => b.serial - a.serial)
}

/** Deletes what newer overviews have replaced, apart from `shown`, and gives the rest. */
export const pruneOverviews = async (
  layer: LayerRef,
  overviews: Overview[],
  shown: Overview | null
): Promise<Overview[]> => {
  const useful = usefulOverviews(overviews)
  const kept = overviews.filter(
    overview => useful.includes(overview) || overview === shown
  )

  for (const fileName of await fileNames(layer)) {
    if (!kept.some(({ name }) => fileName.startsWith(name)))
      await files.remove(pathOf(layer, fileName))
  }
  return kept
}

/** The description is written last, so an archive that has one is whole. */
export const storeOverview = async (
  layer: LayerRef,
  { file, maxZoom, exactZoom, isComplete }: StagedOverview,
  origin: Pick<
    Overview,
    'recipe' | 'classSql' | 'isSpare' | 'revision' | 'serial'
  >,
  transfer: 'move' | 'copy'
): Promise<Overview> => {
  const stored = {
    format: 1 as const,
    name: uuid(),
    size: file.size,
    maxZoom,
    exactZoom,
    isComplete,
    ...origin
  }
  const path = pathOf(layer, `${stored.name}.pmtiles`)
  await files[transfer](file.path, path)
  await files.write(
    pathOf(layer, `${stored.name}.json`),
    strToU8(JSON.stringify(stored))
  )
  return { ...stored, path }
}
