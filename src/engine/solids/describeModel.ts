import { Box3 } from 'three/src/math/Box3.js'
import { Matrix4 } from 'three/src/math/Matrix4.js'
import { Quaternion } from 'three/src/math/Quaternion.js'
import { Vector3 } from 'three/src/math/Vector3.js'

import type { ReadMeshes } from '/engine/jobs/types/scene'
import { UserError } from '/errors/UserError'

import { type Gltf, gltfSchema } from './gltfSchema'

const FLOAT = 5126
/** What a normalized accessor's integers are divided by, by component type. */
const FULL_SCALES: Record<number, number> = {
  5120: 127,
  5121: 255,
  5122: 32767,
  5123: 65535
}

const trianglesIn = (mode: number, count: number): number =>
  mode === 4 ? Math.floor(count / 3) : mode > 4 ? Math.max(0, count - 2) : 0

const matrixOf = (node: Gltf['nodes'][number]): Matrix4 =>
  node.matrix
    ? new Matrix4().fromArray(node.matrix)
    : new Matrix4().compose(
        new Vector3().fromArray(node.translation),
        new Quaternion().fromArray(node.rotation),
        new Vector3().fromArray(node.scale)
      )

/** Exact where the vertices lie plainly in the file. Otherwise from their declared bounds, which are loose once turned. */
const boundsOf = (
  { bufferViews, buffers }: Gltf,
  positions: Gltf['accessors'][number],
  matrix: Matrix4,
  binary: DataView | null
): Box3 => {
  const { count, componentType, normalized, min, max } = positions
  const view = bufferViews[positions.bufferView ?? -1]
  const box = new Box3()
  if (
    binary &&
    componentType === FLOAT &&
    view?.buffer === 0 &&
    !buffers[0]?.uri
  ) {
    const stride = view.byteStride || 12
    const start = view.byteOffset + positions.byteOffset
    if (
      stride < 12 ||
      start < 0 ||
      start + (count - 1) * stride + 12 > binary.byteLength
    )
      throw new UserError('scene.reason.notModel')
    const vertex = new Vector3()
    const float = (at: number): number => binary.getFloat32(at, true)
    for (let at = start; at < start + count * stride; at += stride)
      box.expandByPoint(
        vertex.set(float(at), float(at + 4), float(at + 8)).applyMatrix4(matrix)
      )
    return box
  }
  if (!min || !max) return box
  const divisor = (normalized && FULL_SCALES[componentType]) || 1
  const corner = (at: number[]): Vector3 =>
    new Vector3().fromArray(at).divideScalar(divisor)
  return box.set(corner(min), corner(max)).applyMatrix4(matrix)
}

const measure = (
  gltf: Gltf,
  binary: DataView | null
): { box: Box3; triangleCount: number } => {
  const box = new Box3()
  let triangleCount = 0
  // A model has y up and faces z. On the map z is up, and it faces south.
  const upright = new Matrix4().makeRotationX(Math.PI / 2)
  const roots = gltf.scenes[gltf.scene]?.nodes ?? []
  const waiting = roots.map(index => ({ index, parent: upright }))
  const seen = new Set<number>()

  for (const { index, parent } of waiting) {
    const node = gltf.nodes[index]
    if (!node || seen.has(index)) throw new UserError('scene.reason.notModel')
    seen.add(index)
    const matrix = matrixOf(node).premultiply(parent)
    for (const child of node.children)
      waiting.push({ index: child, parent: matrix })

    for (const part of gltf.meshes[node.mesh ?? -1]?.primitives ?? []) {
      const positions = gltf.accessors[part.attributes.POSITION ?? -1]
      if (!positions) continue
      box.union(boundsOf(gltf, positions, matrix, binary))
      const { count } = gltf.accessors[part.indices ?? -1] ?? positions
      triangleCount += trianglesIn(part.mode, count)
    }
  }
  return { box, triangleCount }
}

export const describeModel = (
  json: unknown,
  mainFile: string,
  binary: DataView | null
): ReadMeshes => {
  const gltf = gltfSchema.safeParse(json).data
  if (!gltf) throw new UserError('scene.reason.notModel')
  const { box, triangleCount } = measure(gltf, binary)
  if (box.isEmpty() || !isFinite(box.min.distanceTo(box.max)))
    throw new UserError('scene.reason.noMeshes')

  const { version } = gltf.asset
  return {
    solid: {
      kind: 'model',
      mainFile,
      version,
      localBox: [box.min.toArray(), box.max.toArray()],
      heights: [box.min.z, box.max.z],
      triangleCount
    },
    format: `glTF ${version}`,
    extent: null,
    references: [...gltf.buffers, ...gltf.images].flatMap(({ uri }) =>
      uri && !uri.startsWith('data:') ? [uri] : []
    )
  }
}
