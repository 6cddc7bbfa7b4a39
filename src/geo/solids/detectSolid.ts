import { strFromU8 } from 'fflate'

import { isLas } from './lasHeader'
import { folderOf } from './partNames'
import type { Solid } from './Solid'

export const SOLID_HEAD_BYTES = 4096

export const isGlb = (head: Uint8Array): boolean =>
  strFromU8(head.subarray(0, 4), true) === 'glTF'

/** By content first. JSON keys come in any order, so there the name may have to decide. */
const solidKindOf = (name: string, head: Uint8Array): Solid['kind'] | null => {
  if (isLas(head)) return 'pointcloud'
  if (isGlb(head)) return 'model'
  const text = strFromU8(head, true)
  if (/^[^{]{0,10}{/.test(text)) {
    if (/"type"\s*:\s*"Feature/.test(text)) return null
    if (/"(geometricError|boundingVolume)"\s*:/.test(text)) return 'tiles3d'
    if (/"(accessors|bufferViews)"\s*:/.test(text)) return 'model'
  }
  if (/\.la[sz]$/i.test(name)) return 'pointcloud'
  if (/\.(gltf|glb)$/i.test(name)) return 'model'
  return /(^|\/)tileset\.json$/i.test(name) ? 'tiles3d' : null
}

export interface FoundSolid<File> {
  file: File
  kind: Solid['kind']
}

/** Nothing that is named so is opened to find out, since a tile set may have thousands. */
const NEVER_MAIN =
  /\.(b3dm|i3dm|pnts|cmpt|subtree|bin|png|jpe?g)$|(^|\/)(__MACOSX\/|\._)/i

/** Within a folder, the name that a root has by custom comes first. */
const rankOf = (name: string): number =>
  name.split('/').length * 2 - Number(/(^|\/)tileset\.json$/i.test(name))

/** The main files. The models and tile sets that lie with a tile set's root, or below it, are its tiles. */
export const findSolids = async <File extends { name: string }>(
  files: File[],
  readHead: (file: File) => Promise<Uint8Array>
): Promise<FoundSolid<File>[]> => {
  const found: FoundSolid<File>[] = []
  const tileFolders: string[] = []
  const isTile = ({ name }: File): boolean =>
    /\.(glb|gltf|json)$/i.test(name) &&
    tileFolders.some(folder => name.startsWith(folder))

  for (const file of [...files].sort(
    (a, b) => rankOf(a.name) - rankOf(b.name)
  )) {
    if (NEVER_MAIN.test(file.name) || isTile(file)) continue
    const kind = solidKindOf(file.name, await readHead(file))
    if (kind) found.push({ file, kind })
    if (kind === 'tiles3d') tileFolders.push(folderOf(file.name))
  }
  return found.filter(({ file, kind }) => kind !== 'model' || !isTile(file))
}
