import type { Layer } from '/app/domain/layers/models/Layer'
import type { Solid } from '/geo/solids/Solid'
import type { Box } from '/geo/types'
import { messageText, t } from '/locales/translate'

import { describeRasters, type RasterFacts } from './rasterInfo'
import { findLayers, type Input, readLayers } from './readLayers'
import { describeSolids } from './solidInfo'
import { describeTileArchive } from './tileArchiveInfo'

export interface FileInfo {
  layers: {
    name: string
    kind: Layer['kind']
    count: number | null
    extent: Box | null
    /** For a point cloud, a 3D tile set or a model. */
    solid?: Solid & { format: string }
    raster?: RasterFacts
    /** For a tile archive. */
    tiles?: {
      format: string
      minZoom: number
      maxZoom: number
      vectorLayers: string[]
    }
  }[]
  warnings: string[]
}

/** For files that the vector readers do not take. Each gives null for a file that is not its own. */
const describers: ((file: string) => Promise<FileInfo | null>)[] = [
  describeTileArchive
]

const describeFlatLayers = async (input: Input): Promise<FileInfo> => {
  const rasters = await describeRasters(input)
  if (rasters.layers.length > 0 && rasters.rest.length === 0)
    return { layers: rasters.layers, warnings: [] }
  const rest = { ...input, files: rasters.rest }
  const { layers, warnings } = await readLayers(rest, await findLayers(rest))
  return {
    layers: [
      ...layers.map(({ name, featureCount, extent }) => ({
        name,
        kind: 'vector' as const,
        count: featureCount,
        extent
      })),
      ...rasters.layers
    ],
    warnings: [...new Set(warnings.map(messageText))]
  }
}

export const describeFile = async (input: Input): Promise<FileInfo> => {
  for (const describe of describers) {
    const info = await describe(input.file)
    if (info) return info
  }
  const solids = await describeSolids(input)
  if (!solids) return describeFlatLayers(input)
  // An archive may hold other layers too, but mostly the rest is tiles and textures.
  const others = await describeFlatLayers(input).catch(() => null)
  return {
    layers: [...solids.layers, ...(others?.layers ?? [])],
    warnings: []
  }
}

/** One line for each layer, in columns that tabs divide. */
export const infoLines = ({ layers }: FileInfo): string[] =>
  layers.map(({ name, kind, count, extent, raster, tiles, solid }) =>
    [
      name,
      kind,
      count,
      extent?.map(edge => edge.toFixed(6)).join(' ') ?? t('files.cli.noExtent'),
      ...(raster ? [t('rasters.info', raster)] : []),
      ...(tiles ? [t('offline.archiveInfo', tiles)] : []),
      ...(solid ? [solid.format] : [])
    ].join('\t')
  )
