import type { Layer } from '/app/domain/layers/models/Layer'
import { removeLayer } from '/app/domain/layers/services'
import { fileSource } from '/app/domain/sources/services/fileSource'
import { namingSource } from '/app/domain/sources/services/serverFaults'
import type { ReadMeshes } from '/engine/jobs/types/scene'
import { UserError } from '/errors/UserError'
import {
  findSolids,
  type FoundSolid,
  SOLID_HEAD_BYTES
} from '/geo/solids/detectSolid'
import { folderOf, partNamesFor, storedName } from '/geo/solids/partNames'
import { eachInTurn } from '/libs/async/eachInTurn'
import type { WorkOptions } from '/libs/async/work'
import { engine } from '/libs/engine'
import { files } from '/libs/files'
import type { NamedFile } from '/libs/files/types'

import {
  addPointCloud,
  addStoredSolid,
  type SolidTarget
} from './addSolidLayer'
import { type AskForCrs, readCloud } from './readCloud'
import { solidName } from './solidName'

const TILE_SET_PART =
  /\.(b3dm|i3dm|pnts|cmpt|glb|gltf|bin|subtree|json|png|jpe?g|webp|ktx2)$/i
/** What comes along with downloads, and would otherwise be reported as of no known format. */
const PAPERWORK =
  /(^|\/)(__MACOSX\/|\.)|(^|\/)[^/]*(readme|licen[cs]e|attribution|credits)[^/]*$|\.(png|jpe?g|pdf|html?|lax)$/i

const referencedParts = (
  main: NamedFile,
  { references }: ReadMeshes,
  offered: NamedFile[]
): NamedFile[] => {
  const byName = new Map(
    offered.map(file => [file.name.normalize().toLowerCase(), file])
  )
  return references.map(reference => {
    const [part] = partNamesFor(main.name, reference).flatMap(
      name => byName.get(name.normalize().toLowerCase()) ?? []
    )
    if (!part)
      throw new UserError('scene.reason.missingPart', { name: reference })
    return part
  })
}

/** Copies, since two models may share a texture. */
export const storeParts = async (
  parts: NamedFile[],
  folder: string,
  options: WorkOptions
): Promise<void> => {
  await eachInTurn(parts, options, ({ name, path }) =>
    files.copy(path, `${folder}/${storedName(name)}`)
  )
}

const importSolid = async (
  projectId: string,
  { file, kind }: FoundSolid<NamedFile>,
  offered: NamedFile[],
  { askForCrs, ...controls }: WorkOptions & { askForCrs: AskForCrs }
): Promise<{ layer: Layer; parts: NamedFile[] }> => {
  const target: SolidTarget = {
    projectId,
    name: solidName(file.name),
    source: fileSource(file.name, '')
  }
  if (kind === 'pointcloud') {
    const provide = async (): Promise<string> => file.path
    const cloud = await readCloud(
      file.name,
      { ...controls, provide },
      askForCrs
    )
    return { layer: await addPointCloud(target, cloud), parts: [file] }
  }

  const read = await engine.run('readMeshes', [file], { kind }, controls)
  // A tile set's tiles name further files, which only drawing them would show.
  const beside = offered.filter(
    ({ name }) =>
      kind === 'tiles3d' &&
      name.startsWith(folderOf(file.name)) &&
      TILE_SET_PART.test(name)
  )
  const parts = [
    ...new Set([file, ...referencedParts(file, read, offered), ...beside])
  ]
  const layer = await addStoredSolid(target, read, folder =>
    storeParts(parts, folder, controls)
  )
  return { layer, parts }
}

/** Adds each point cloud, 3D tile set and model among the files, or none, and gives back the other files. */
export const importSolids = async (
  projectId: string,
  offered: NamedFile[],
  controls: WorkOptions & { askForCrs: AskForCrs }
): Promise<{ layers: Layer[]; rest: NamedFile[] }> => {
  const found = await findSolids(offered, ({ path }) =>
    files.read(path, { offset: 0, length: SOLID_HEAD_BYTES })
  )
  const layers: Layer[] = []
  const taken = new Set<NamedFile>()
  try {
    for (const solid of found) {
      const { layer, parts } = await importSolid(
        projectId,
        solid,
        offered,
        controls
      ).catch(namingSource(solid.file.name))
      layers.push(layer)
      for (const part of parts) taken.add(part)
    }
  } catch (error) {
    for (const layer of layers) await removeLayer(layer)
    throw error
  }
  const isSpent = (file: NamedFile): boolean =>
    taken.has(file) || (found.length > 0 && PAPERWORK.test(file.name))
  return { layers, rest: offered.filter(file => !isSpent(file)) }
}
