import { strToU8 } from 'fflate'

import { FILE_PATH } from '/app/domain/exchange/models/Manifest'
import {
  areaPlanSchema,
  isFinished,
  type SavedArea
} from '/app/domain/offline/models/SavedArea'
import { listAreas } from '/app/domain/offline/services/areaFiles'
import { listFileTree } from '/app/domain/storage/services/fileTree'
import { projectFolder } from '/app/domain/storage/services/paths'
import { eachInTurn } from '/libs/async/eachInTurn'
import type { WorkOptions } from '/libs/async/work'
import { files } from '/libs/files'

import { tilesWithoutSecrets } from './withoutSecrets'

const AREAS = 'files/areas/'

/** The bytes that `packLargeFiles` would add, at most. */
export const largeFilesSize = async (projectId: string): Promise<number> =>
  (await files.size(`${projectFolder(projectId)}/files`)) ?? 0

/** An area's plan repeats the addresses of its layers. */
const planWithoutSecrets = (area: SavedArea): Uint8Array => {
  const parts = area.parts.map(part => ({
    ...part,
    tiles: tilesWithoutSecrets(part.tiles)
  }))
  return strToU8(JSON.stringify(areaPlanSchema.parse({ ...area, parts })))
}

/** Copies tile archives, rasters and finished saved areas, and gives their paths. */
export const packLargeFiles = async (
  projectId: string,
  folder: string,
  options: WorkOptions
): Promise<string[]> => {
  const areas = (await listAreas(projectId)).filter(isFinished)
  const areaOf = (path: string): SavedArea | undefined =>
    areas.find(({ id }) => path.startsWith(`${AREAS}${id}/`))
  const paths = (await listFileTree(`${projectFolder(projectId)}/files`))
    .map(path => `files/${path}`)
    .filter(
      path => FILE_PATH.test(path) && (!path.startsWith(AREAS) || areaOf(path))
    )

  await eachInTurn(paths, options, path => {
    const area = path.endsWith('.json') && areaOf(path)
    return area
      ? files.write(`${folder}/${path}`, planWithoutSecrets(area))
      : files.copy(`${projectFolder(projectId)}/${path}`, `${folder}/${path}`)
  })
  return paths
}
