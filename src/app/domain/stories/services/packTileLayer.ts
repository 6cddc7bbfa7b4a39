import { projectFolder } from '/app/domain/projects/services'
import type { TileLayer } from '/app/domain/sources/models/TileLayer'
import { tileMapLayers } from '/app/domain/sources/services/tileStyle'
import { partOf, type WorkOptions } from '/libs/async/work'
import { engine } from '/libs/engine'
import { files } from '/libs/files'
import type { PageLayer } from '/viewer/standalone/document'

import { MAX_PAGE_BYTES, type PageParts } from './PageParts'

/** Takes a layer of tiles that the project holds in a file. */
export const packTileLayer = async (
  { id, name, visible, opacity, projectId, source }: TileLayer,
  parts: PageParts,
  options: WorkOptions
): Promise<PageLayer> => {
  const { content, tileSize, maxZoom, attribution } = source.tiles
  const file = {
    name,
    path: `${projectFolder(projectId)}/${source.cachedPath}`
  }
  const size = (await files.size(file.path)) ?? 0

  // Tiles are compressed already, so a large archive is refused without being read.
  if (size > 2 * MAX_PAGE_BYTES)
    await parts.add(id, async () => ({ file: null, size: (size * 4) / 3 }))
  else if (source.type !== 'mbtiles') await parts.addFile(id, file, options)
  else {
    const { path } = await engine.run(
      'convertMbtiles',
      [file],
      { maxZoom },
      partOf(options, 0, 0.3)
    )
    await parts.addFile(id, parts.own(path), partOf(options, 0.3, 1))
  }

  return {
    id,
    name,
    visible,
    attribution,
    data: { type: 'archive', part: id, content, tileSize },
    mapLayers: tileMapLayers(source.tiles, {
      idPrefix: id,
      opacity,
      scheme: 'light'
    }),
    legend: { entries: [] }
  }
}
