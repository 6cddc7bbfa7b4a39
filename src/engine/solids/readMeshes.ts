import type { Job } from '/engine/jobs/jobList'
import { UserError } from '/errors/UserError'
import { parseJson } from '/geo/files/parseJson'
import { viewOf } from '/geo/files/viewOf'
import { isGlb } from '/geo/solids/detectSolid'
import { cutShort } from '/geo/solids/lasHeader'

import { describeModel } from './describeModel'
import { describeTileSet } from './describeTileSet'

const GLB_HEAD_BYTES = 20
const CHUNK_HEAD_BYTES = 8
/** The 3D view holds a model whole, in memory and on the GPU. */
const MAX_MB = 250

const split = (
  bytes: Uint8Array
): { json: Uint8Array; binary: DataView | null } => {
  if (!isGlb(bytes)) return { json: bytes, binary: null }
  const view = viewOf(bytes)
  if (bytes.length < GLB_HEAD_BYTES || view.getUint32(8, true) > bytes.length)
    throw cutShort()
  const end = GLB_HEAD_BYTES + view.getUint32(12, true)
  return {
    json: bytes.subarray(GLB_HEAD_BYTES, end),
    binary: viewOf(bytes.subarray(end + CHUNK_HEAD_BYTES))
  }
}

export const readMeshes: Job<'readMeshes'> = async ([file], { kind }) => {
  if (file!.size > MAX_MB * 1e6)
    throw new UserError('scene.reason.tooLarge', { limit: MAX_MB })
  const { json, binary } = split(file!.read(0, file!.size))
  const parsed = parseJson(new TextDecoder().decode(json))
  return kind === 'model'
    ? describeModel(parsed, file!.name, binary)
    : describeTileSet(parsed, file!.name)
}
