import { z } from 'zod'

import { solidLookSchema, terrainEncodingSchema } from '/geo/solids/Solid'

export const RENDERERS = [
  'single',
  'categorized',
  'graduated',
  'heatmap',
  'cluster'
] as const
export const METHODS = ['equal', 'quantile', 'natural', 'manual'] as const
export const DASHES = ['solid', 'dashed', 'dotted'] as const
export const MARKERS = [
  'circle',
  'square',
  'triangle',
  'diamond',
  'star',
  'cross',
  'pin',
  'flag',
  'tree',
  'house',
  'drop',
  'bolt'
] as const
export const MIN_CLASSES = 2
export const MAX_CLASSES = 12
export const MAX_ZOOM = 24

const color = z.string().regex(/^#[0-9a-f]{6}$/i)
const zoomRange = z.tuple([z.number().min(0), z.number().max(MAX_ZOOM)])

const categorySchema = z.object({
  value: z.union([z.string(), z.number(), z.boolean()]),
  label: z.string(),
  color,
  visible: z.boolean()
})

export const STRETCHES = ['percent', 'minMax', 'none', 'manual'] as const

/** Bands count from 0. The ramp is the style's own. */
const rasterStyleSchema = z.object({
  mode: z.enum(['rgb', 'ramp', 'palette']),
  rgb: z.tuple([z.int().min(0), z.int().min(0), z.int().min(0)]),
  band: z.int().min(0),
  stretch: z.enum(STRETCHES),
  /** The ends of a manual stretch. */
  range: z.tuple([z.number(), z.number()])
})

/** Every key has a default, so a style stored before a key existed still opens. */
export const styleSchema = z.object({
  renderer: z.enum(RENDERERS).default('single'),
  /** A field id: the classified field, or the heatmap's weight. */
  field: z.string().nullable().default(null),
  classes: z.int().min(MIN_CLASSES).max(MAX_CLASSES).default(5),
  method: z.enum(METHODS).default('quantile'),
  ramp: z.array(color).default([]),
  rampName: z.string().default('viridis'),
  rampReversed: z.boolean().default(false),
  /** From the minimum to the maximum: one more than there are classes. */
  breaks: z.array(z.number()).default([]),
  hiddenClasses: z.array(z.int()).default([]),
  varies: z.enum(['color', 'size']).default('color'),
  categories: z.array(categorySchema).default([]),
  /** Values outside the categories. */
  other: z
    .object({ color, visible: z.boolean() })
    .default({ color: '#8d939c', visible: true }),
  /** Nulls. */
  missing: z
    .object({ color, visible: z.boolean() })
    .default({ color: '#c9ccd1', visible: true }),
  /** Ids of the fields that hold the colours, line widths and fill opacities a file brought. */
  ownColors: z
    .object({
      fill: z.string().nullable(),
      stroke: z.string().nullable(),
      marker: z.string().nullable(),
      width: z.string().nullish(),
      fillOpacity: z.string().nullish()
    })
    .nullable()
    .default(null),
  color: color.default('#1f78d1'),
  outlineColor: color.default('#ffffff'),
  outlineWidth: z.number().min(0).max(20).default(1),
  lineWidth: z.number().min(0).max(20).default(2.5),
  dash: z.enum(DASHES).default('solid'),
  fillOpacity: z.number().min(0).max(1).default(1),
  marker: z.enum(MARKERS).default('circle'),
  /** A marker's width, in screen points. */
  size: z.number().min(1).max(64).default(12),
  heatRadius: z.number().min(1).max(100).default(24),
  heatIntensity: z.number().positive().default(1),
  /** What one feature adds to the heatmap at intensity 1, worked out from the data. */
  heatScale: z.number().positive().default(1),
  /** How much closer the points lie than an even spread over the extent, worked out from the data. */
  heatCrowding: z.number().min(1).default(1),
  clusterRadius: z.number().min(20).max(160).default(60),
  zoomRange: zoomRange.default([0, MAX_ZOOM]),
  /** For a point cloud, a 3D tile set or a model. */
  solid: solidLookSchema.optional(),
  /** Set on a raster that gives the 3D view its relief. */
  terrain: terrainEncodingSchema.optional(),
  labelField: z.string().nullable().default(null),
  labelSize: z.int().min(6).max(48).default(13),
  labelColor: color.default('#1d212a'),
  labelHalo: z.number().min(0).max(4).default(1.5),
  labelHaloColor: color.default('#ffffff'),
  labelDecimals: z.int().min(0).max(8).nullable().default(null),
  labelZoomRange: zoomRange.default([0, MAX_ZOOM]),
  raster: rasterStyleSchema.optional()
})

export type Style = z.infer<typeof styleSchema>
export type RasterStyle = z.infer<typeof rasterStyleSchema>
export type Category = Style['categories'][number]
export type Renderer = Style['renderer']
