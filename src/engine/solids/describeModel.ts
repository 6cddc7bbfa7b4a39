import { Box3, Matrix4, Quaternion, Vector3 } from 'three'
import { z } from 'zod'

import type { ReadMeshes } from '/engine/jobs/types/scene'
import { UserError } from '/errors/UserError'

const numbers = z.array(z.number())
const indexes = z.array(z.int()).default([])
const listOf = <Shape extends z.ZodRawShape>(
  shape: Shape
): z.ZodDefault<z.ZodArray<z.ZodObject<Shape>>> =>
  z.array(z.object(shape)).default([])

const gltfSchema = z.object({
  asset: z.object({ version: z.string().startsWith('2') }),
  scene: z.int().default(0),
  scenes: listOf({ nodes: indexes }),
  nodes: listOf({
    children: indexes,
    mesh: z.int().optional(),
    matrix: numbers.length(16).optional(),
    translation: numbers.default([0, 0, 0]),
    rotation: numbers.default([0, 0, 0, 1]),
    scale: numbers.default([1, 1, 1])
  }),
  meshes: listOf({
    primitives: listOf({
      attributes: z.object({ POSITION: z.int().optional() }),
      indices: z.int().optional(),
      mode: z.int().default(4)
    })
  }),
  accessors: listOf({
    count: z.int(),
    componentType: z.int(),
    normalized: z.boolean().default(false),
    min: numbers.optional(),
    max: numbers.optional()
  }),
  buffers: listOf({ uri: z.string().optional() }),
  images: listOf({ uri: z.string().optional() })
})

type Gltf = z.infer<typeof gltfSchema>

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

/** From the bounds that each accessor must declare, so that no mesh is decoded. */
const measure = (gltf: Gltf): { box: Box3; triangleCount: number } => {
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
      if (!positions?.min || !positions.max) continue
      const { min, max, normalized, componentType } = positions
      const divisor = (normalized && FULL_SCALES[componentType]) || 1
      const corner = (at: number[]): Vector3 =>
        new Vector3().fromArray(at).divideScalar(divisor)
      box.union(new Box3(corner(min), corner(max)).applyMatrix4(matrix))
      const { count } = gltf.accessors[part.indices ?? -1] ?? positions
      triangleCount += trianglesIn(part.mode, count)
    }
  }
  return { box, triangleCount }
}

export const describeModel = (json: unknown, mainFile: string): ReadMeshes => {
  const gltf = gltfSchema.safeParse(json).data
  if (!gltf) throw new UserError('scene.reason.notModel')
  const { box, triangleCount } = measure(gltf)
  if (box.isEmpty()) throw new UserError('scene.reason.noMeshes')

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
