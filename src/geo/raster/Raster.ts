import { z } from 'zod'

const RASTER_FORMATS = ['GeoTIFF', 'GeoPackage', 'Zarr'] as const
export const DATA_TYPES = [
  'uint8',
  'int8',
  'uint16',
  'int16',
  'uint32',
  'int32',
  'float32',
  'float64'
] as const

/** Of a sample of the pixels, as stored. `low` and `high` leave out 2% at each end. */
const bandStatsSchema = z.object({
  min: z.number(),
  max: z.number(),
  low: z.number(),
  high: z.number(),
  /** The values found in a band with a palette. */
  values: z.array(z.int()).optional()
})

/** All that the app knows of a raster without opening it. Bands count from 0. */
export const rasterSchema = z.object({
  format: z.enum(RASTER_FORMATS),
  /** The tile table or the variable, in a format that holds several. */
  part: z.string(),
  width: z.int().min(1),
  height: z.int().min(1),
  crs: z.object({
    name: z.string(),
    code: z.string().nullable(),
    proj: z.string(),
    wkt: z.string()
  }),
  /** As in GDAL: x, its steps by column and by row, then y and its steps, from the first pixel's outer corner. */
  transform: z.tuple([
    z.number(),
    z.number(),
    z.number(),
    z.number(),
    z.number(),
    z.number()
  ]),
  bandCount: z.int().min(1).max(1_000_000),
  /** Shorter than the bands, or with empty names, where the file gives none. */
  bandNames: z.array(z.string()),
  dataType: z.enum(DATA_TYPES),
  /** NaN and the infinities are nodata anyway. */
  nodata: z.number().nullable(),
  /** For each band, or the first for all: a value is the stored one times `scale`, plus `offset`. */
  scaling: z.array(
    z.object({ scale: z.number(), offset: z.number(), unit: z.string() })
  ),
  /** The bands that the file calls red, green and blue. */
  colorBands: z.tuple([z.int(), z.int(), z.int()]).nullable(),
  /** 0 in this band is transparent. A mask comes after the last band. */
  alphaBand: z.int().nullable(),
  /** The file's colours by value, as `#rrggbb`. Black ones are left out. */
  palette: z.record(z.string(), z.string()).nullable(),
  /** Of the first bands; the others go by the first's. */
  stats: z.array(bandStatsSchema).min(1),
  /** How many overview files the app has made for it. */
  madeOverviews: z.int().min(0).max(16)
})

export type Raster = z.infer<typeof rasterSchema>
export type BandStats = z.infer<typeof bandStatsSchema>
export type DataType = Raster['dataType']
export type Scaling = Raster['scaling'][number]

export const statsOf = ({ stats }: Raster, band: number): BandStats =>
  stats[band] ?? stats[0]!

export const scalingOf = (
  { scaling }: Pick<Raster, 'scaling'>,
  band: number
): Scaling => scaling[band] ?? scaling[0] ?? { scale: 1, offset: 0, unit: '' }

export const realValue = ({ scale, offset }: Scaling, stored: number): number =>
  stored * scale + offset
