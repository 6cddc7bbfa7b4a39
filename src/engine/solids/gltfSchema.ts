import { z } from 'zod'

const numbers = z.array(z.number())
const indexes = z.array(z.int()).default([])
const listOf = <Shape extends z.ZodRawShape>(
  shape: Shape
): z.ZodDefault<z.ZodArray<z.ZodObject<Shape>>> =>
  z.array(z.object(shape)).default([])

export const gltfSchema = z.object({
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
    bufferView: z.int().optional(),
    byteOffset: z.int().default(0),
    count: z.int(),
    componentType: z.int(),
    normalized: z.boolean().default(false),
    min: numbers.optional(),
    max: numbers.optional()
  }),
  bufferViews: listOf({
    buffer: z.int(),
    byteOffset: z.int().default(0),
    byteStride: z.int().optional()
  }),
  buffers: listOf({ uri: z.string().optional() }),
  images: listOf({ uri: z.string().optional() })
})

export type Gltf = z.infer<typeof gltfSchema>
