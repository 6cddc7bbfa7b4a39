import { z } from 'zod'

import type { Layer } from '/app/domain/layers/models/Layer'
import { tileSetSchema } from '/geo/tiles/TileSet'

export const MAX_TILES_PER_LAYER = 50_000

/** Written once, before the download begins. */
export const areaPlanSchema = z.object({
  name: z.string(),
  createdAt: z.iso.datetime(),
  /** WGS 84. */
  box: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  /** One a source. `tiles.maxZoom` is the deepest level that is saved. */
  parts: z.array(
    z.object({
      sourceId: z.uuid(),
      layerId: z.uuid(),
      name: z.string(),
      tiles: tileSetSchema
    })
  )
})

export type AreaPlan = z.infer<typeof areaPlanSchema>
export type AreaPart = AreaPlan['parts'][number]

export interface AreaRef {
  projectId: string
  id: string
}

export interface SavedArea extends AreaRef, AreaPlan {
  /** The sources whose tiles are all there. */
  finishedSourceIds: string[]
  isPaused: boolean
  /** The user chose to go on without the tiles that the server fails to give. */
  hasGaps: boolean
  bytes: number
}

export const isFinished = (area: SavedArea): boolean =>
  area.parts.every(part => area.finishedSourceIds.includes(part.sourceId))

/** A duplicated layer keeps its source's id, and one that arrives in a package keeps its own. */
export const isPartOf = (
  part: AreaPart,
  layer: Pick<Layer, 'id' | 'sourceId'>
): boolean => part.sourceId === layer.sourceId || part.layerId === layer.id
