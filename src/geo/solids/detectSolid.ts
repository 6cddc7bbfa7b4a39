import { strFromU8 } from 'fflate'

import { isLas } from './lasHeader'
import type { Solid } from './Solid'

export const SOLID_HEAD_BYTES = 4096

export const isGlb = (head: Uint8Array): boolean =>
  strFromU8(head.subarray(0, 4), true) === 'glTF'

/** By content first. JSON keys come in any order, so there the name may have to decide. */
export const solidKindOf = (
  name: string,
  head: Uint8Array
): Solid['kind'] | null => {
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
