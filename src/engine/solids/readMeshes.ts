import type { InputFile } from '/engine/host/types'
import type { Job } from '/engine/jobs/jobList'
import { UserError } from '/errors/UserError'
import { isGlb } from '/geo/solids/detectSolid'
import { cutShort, viewOf } from '/geo/solids/lasHeader'

import { describeModel } from './describeModel'
import { describeTileSet } from './describeTileSet'

const GLB_HEAD_BYTES = 20
/** The 3D view holds a model whole, in memory and on the GPU. */
const MAX_MB = 250

const jsonBytes = (file: InputFile): Uint8Array => {
  const head = file.read(0, GLB_HEAD_BYTES)
  if (!isGlb(head)) return file.read(0, file.size)
  const view = viewOf(head)
  if (head.length < GLB_HEAD_BYTES || view.getUint32(8, true) > file.size)
    throw cutShort()
  return file.read(
    GLB_HEAD_BYTES,
    Math.min(view.getUint32(12, true), file.size)
  )
}

const parse = (bytes: Uint8Array): unknown => {
  try {
    return JSON.parse(new TextDecoder().decode(bytes))
  } catch {
    return null
  }
}

export const readMeshes: Job<'readMeshes'> = async ([file], { kind }) => {
  if (file!.size > MAX_MB * 1e6)
    throw new UserError('scene.reason.tooLarge', { limit: MAX_MB })
  const describe = kind === 'model' ? describeModel : describeTileSet
  return describe(parse(jsonBytes(file!)), file!.name)
}
