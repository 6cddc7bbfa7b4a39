import type { Layer } from '/app/domain/layers/models/Layer'
import {
  type AreaPart,
  isPartOf,
  type SavedArea
} from '/app/domain/offline/models/SavedArea'
import {
  isLiveLayer,
  isRemoteLayer,
  isTileLayer
} from '/app/domain/sources/models/TileLayer'
import { clipToBounds, coveredShare } from '/geo/tiles/coverage'
import { boxOf, levelFor } from '/geo/tiles/grid'
import type { Box } from '/geo/types'

import { rangesOf } from './planArea'

/** `outside` means that the layer has nothing here, online or not. */
export type Readiness =
  | 'onDevice'
  | 'saved'
  | 'outside'
  | 'unfinished'
  | 'gaps'
  | 'coarse'
  | 'partly'
  | 'notSaved'
  | 'damaged'

export const isReady = (readiness: Readiness): boolean =>
  ['onDevice', 'saved', 'outside'].includes(readiness)

/** Less than a line of pixels along one edge may be missing. */
const WHOLE = 0.998

interface SavedPart {
  area: SavedArea
  part: AreaPart
}

export const savedPartsOf = (
  layer: Pick<Layer, 'id' | 'sourceId'>,
  areas: SavedArea[]
): (SavedPart & { isFinished: boolean })[] =>
  areas.flatMap(area =>
    area.parts
      .filter(part => isPartOf(part, layer))
      .map(part => ({
        area,
        part,
        isFinished: area.finishedSourceIds.includes(part.sourceId)
      }))
  )

/** Whole tiles are saved, so a part reaches a little past its area's frame. */
const shareUnder = (box: Box, saved: SavedPart[]): number =>
  coveredShare(
    box,
    saved.flatMap(({ area, part }) =>
      rangesOf(part, area.box).slice(-1).map(boxOf)
    )
  )

/** Whether a layer will draw `box` at `zoom` with no signal. The cache never counts, as it may be evicted. */
export const readinessOf = (
  layer: Layer,
  areas: SavedArea[],
  { box, zoom }: { box: Box; zoom: number }
): Readiness => {
  if (!isTileLayer(layer)) {
    if (isLiveLayer(layer)) return 'notSaved'
    return layer.source.status === 'error' ? 'damaged' : 'onDevice'
  }
  const { tiles } = layer.source
  const wanted = clipToBounds(box, tiles.bounds)
  if (!wanted) return 'outside'
  if (!isRemoteLayer(layer)) return 'onDevice'

  const planned = savedPartsOf(layer, areas)
  const finished = planned.filter(saved => saved.isFinished)
  const isSharp = ({ part }: SavedPart): boolean =>
    part.tiles.maxZoom >= levelFor(tiles, zoom)
  const sharp = finished.filter(isSharp)
  if (
    shareUnder(
      wanted,
      sharp.filter(({ area }) => !area.hasGaps)
    ) >= WHOLE
  )
    return 'saved'
  if (shareUnder(wanted, sharp) >= WHOLE) return 'gaps'
  if (shareUnder(wanted, planned.filter(isSharp)) >= WHOLE) return 'unfinished'
  const share = shareUnder(wanted, finished)
  if (share >= WHOLE) return 'coarse'
  return share > 1 - WHOLE ? 'partly' : 'notSaved'
}
