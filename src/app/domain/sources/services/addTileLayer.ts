import type { Layer } from '/app/domain/layers/models/Layer'
import { addSourceLayer } from '/app/domain/layers/services'
import { MAX_NAME_LENGTH } from '/app/domain/projects/models/Project'
import type { TileSource } from '/app/domain/sources/models/TileLayer'

export const addTileLayer = (
  projectId: string,
  name: string,
  source: Omit<TileSource, 'status' | 'error'>
): Promise<Layer> =>
  addSourceLayer(projectId, {
    name: name.slice(0, MAX_NAME_LENGTH),
    kind: source.tiles.content,
    extent: source.tiles.bounds,
    source: { ...source, status: 'ready', error: null }
  })
