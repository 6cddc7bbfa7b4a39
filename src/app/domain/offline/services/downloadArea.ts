import { listLayers } from '/app/domain/layers/services'
import {
  type AreaPart,
  isPartOf,
  type SavedArea
} from '/app/domain/offline/models/SavedArea'
import { isRemoteLayer } from '/app/domain/sources/models/TileLayer'
import { tileFetcher } from '/app/domain/sources/services/fetchTiles'
import { readSecret } from '/app/domain/sources/services/secretHeaders'
import { explainStorageError } from '/app/domain/storage/services/storageError'
import { UserError } from '/errors/UserError'
import { throwIfCancelled } from '/libs/async/cancellable'

import { downloadedTiles, downloadPart } from './downloadPart'
import { checkTileCount, tileCountOf } from './planArea'
import { politeFetch, skippingFaults } from './politeFetch'

export interface AreaProgress {
  tilesDone: number
  tilesTotal: number
}

interface Listener {
  onProgress: (progress: AreaProgress) => void
  onAskedToWait: (until: number) => void
  onPart: (part: AreaPart) => void
}

export const readProgress = async (area: SavedArea): Promise<AreaProgress> => {
  const progress = { tilesDone: 0, tilesTotal: 0 }
  for (const part of area.parts) {
    const count = tileCountOf(part, area.box)
    progress.tilesTotal += count
    progress.tilesDone += area.finishedSourceIds.includes(part.sourceId)
      ? count
      : await downloadedTiles(area, part)
  }
  return progress
}

export const downloadArea = async (
  area: SavedArea,
  signal: AbortSignal,
  listener: Listener
): Promise<void> => {
  const progress = await readProgress(area)
  for (const part of area.parts.filter(
    ({ sourceId }) => !area.finishedSourceIds.includes(sourceId)
  )) {
    throwIfCancelled(signal)
    listener.onPart(part)
    const layers = (await listLayers(area.projectId)).filter(isRemoteLayer)
    const source = layers.find(layer => isPartOf(part, layer))?.source
    if (!source) throw new UserError('offline.reason.layerRemoved')
    // A plan may have come in a package.
    checkTileCount(part, area.box)

    const { origin } = new URL(source.tiles.template ?? source.uri)
    const fetchOnce = tileFetcher(source, await readSecret(source))
    const fetchTile = politeFetch(
      area.hasGaps ? skippingFaults(fetchOnce) : fetchOnce,
      origin,
      signal,
      listener.onAskedToWait
    )
    const others = progress.tilesDone - (await downloadedTiles(area, part))
    await downloadPart(area, part, fetchTile, done => {
      progress.tilesDone = others + done
      listener.onProgress({ ...progress })
    }).catch(explainStorageError)
  }
}
