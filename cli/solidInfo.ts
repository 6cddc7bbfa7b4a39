import { solidName } from '/app/domain/scene/services/solidName'
import { runJobInNode } from '/engine/host/node/runJobInNode'
import type { JobFile } from '/engine/jobs/types'
import { UserError, withSource } from '/errors/UserError'
import {
  findSolids,
  type FoundSolid,
  SOLID_HEAD_BYTES
} from '/geo/solids/detectSolid'
import type { Solid } from '/geo/solids/Solid'
import { errorText } from '/locales/translate'

import type { FileInfo } from './info'
import { readHead } from './inputFiles'
import type { Input } from './readLayers'

const countOf = (solid: Solid): number | null => {
  if (solid.kind === 'pointcloud') return solid.pointCount
  return solid.kind === 'model' ? solid.triangleCount : solid.tileCount
}

const describe = async (
  { file, kind }: FoundSolid<JobFile>,
  { folder, options: { crs } }: Input
): Promise<FileInfo['layers'][number]> => {
  const source = file.name
  const host = { folder, provide: async () => file.path }
  try {
    const { solid, format, extent } = await (kind === 'pointcloud'
      ? runJobInNode('readPointCloud', [], { source, crs }, host)
      : runJobInNode('readMeshes', [file], { kind }, host))
    const name = solidName(source)
    return {
      name,
      kind,
      count: countOf(solid),
      extent,
      solid: { format, ...solid }
    }
  } catch (error) {
    if (error instanceof UserError && !error.key.startsWith('scene.'))
      throw withSource(error, source)
    throw new UserError('files.inSource', { source, reason: errorText(error) })
  }
}

/** The count is of a cloud's points, a tile set's tiles or a model's triangles. */
export const describeSolids = async (
  input: Input
): Promise<FileInfo | null> => {
  const layers: FileInfo['layers'] = []
  const solids = await findSolids(input.files, async ({ path }) =>
    readHead(path, SOLID_HEAD_BYTES)
  )
  for (const found of solids) layers.push(await describe(found, input))
  return layers.length > 0 ? { layers, warnings: [] } : null
}
