import { z } from 'zod'

/** How many points a cloud keeps, and how many the 3D view draws in all. */
export const POINT_BUDGET = 2_000_000

const triple = z.tuple([z.number(), z.number(), z.number()])
const range = z.tuple([z.number(), z.number()])

/** Least and greatest east, north and up, in metres from the thing's own origin. */
const localBoxSchema = z.tuple([triple, triple])

const pointCloudSchema = z.object({
  kind: z.literal('pointcloud'),
  pointCount: z.int(),
  keptCount: z.int(),
  hasColor: z.boolean(),
  /** By ASPRS class, of the points that were read. */
  classCounts: z.record(z.string(), z.int()),
  crsName: z.string(),
  /** Longitude and latitude of the place that the stored points are measured from. */
  origin: range,
  /** In metres. */
  heights: range
})

const meshes = {
  /** The tile set's or the model's own file, as it was named when it was picked. */
  mainFile: z.string(),
  version: z.string(),
  /** Set on what has no place on the Earth, and is put where the user says. */
  localBox: localBoxSchema.nullable(),
  /** In metres. */
  heights: range
}

const tileSetSchema = z.object({
  kind: z.literal('tiles3d'),
  ...meshes,
  /** Null where the root file does not list them all. */
  tileCount: z.int().nullable()
})

const modelSchema = z.object({
  kind: z.literal('model'),
  ...meshes,
  triangleCount: z.int()
})

/** What is known of a point cloud, a 3D tile set or a model without opening it. */
export const solidSchema = z.discriminatedUnion('kind', [
  pointCloudSchema,
  tileSetSchema,
  modelSchema
])

export const POINT_COLORINGS = ['color', 'height', 'class'] as const

export const solidLookSchema = z.object({
  coloring: z.enum(POINT_COLORINGS).default('height'),
  /** In screen points. */
  pointSize: z.number().min(1).max(12).default(3),
  /** Metres above where it would otherwise stand. */
  lift: z.number().default(0),
  /** These place what has a `localBox`. */
  lon: z.number().default(0),
  lat: z.number().default(0),
  /** Degrees clockwise. */
  heading: z.number().default(0),
  scale: z.number().positive().default(1)
})

/** Where a layer's heights are: in a raster's first band, or in the colours of its tiles. */
export const terrainEncodingSchema = z.enum(['values', 'mapbox', 'terrarium'])

export type Solid = z.infer<typeof solidSchema>
export type PointCloud = z.infer<typeof pointCloudSchema>
export type TileSet3d = z.infer<typeof tileSetSchema>
export type Model = z.infer<typeof modelSchema>
export type LocalBox = z.infer<typeof localBoxSchema>
export type SolidLook = z.infer<typeof solidLookSchema>
export type TerrainEncoding = z.infer<typeof terrainEncodingSchema>

export const localBoxOf = (solid: Solid): LocalBox | null =>
  solid.kind === 'pointcloud' ? null : solid.localBox
