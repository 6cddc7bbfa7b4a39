import type { Layer } from '/app/domain/layers/models/Layer'
import { layerDatabase } from '/app/domain/layers/services'
import { inStagingFolder } from '/app/domain/storage/services/staging'
import { freeName } from '/geo/gpkg/freeName'
import { FEATURE_TABLE } from '/geo/gpkg/layout'
import { RECORDS_TABLE } from '/geo/gpkg/logLayout'
import { partOf, type WorkOptions } from '/libs/async/work'
import { files } from '/libs/files'
import { stagingPath } from '/libs/files/stagingPath'
import type { NamedFile } from '/libs/files/types'
import { safeFileName } from '/libs/share/safeFileName'
import { zip } from '/libs/zip'

import { packPhotos } from './photoFolder'

/** The photos of a layer's features, or of those that `whereSql` lets through. */
export const listLayerPhotos = async (
  layer: Layer,
  whereSql = '1'
): Promise<string[]> => {
  const db = await layerDatabase(layer)
  const rows = await db.scan<{ name: string }>(
    `SELECT DISTINCT photo.value AS name FROM ${RECORDS_TABLE} AS record, json_each(record.photos) AS photo
      WHERE EXISTS (SELECT 1 FROM ${FEATURE_TABLE} WHERE fid = record.fid AND (${whereSql}\n))`
  )
  return rows.map(row => row.name)
}

/** Takes an export's staged files, and zips them with the photo folder that their paths lead to. */
export const zipWithPhotos = (
  layer: Layer,
  dataFiles: NamedFile[],
  {
    whereSql,
    visitTables = [],
    ...options
  }: WorkOptions & { whereSql?: string; visitTables?: Layer[] } = {}
): Promise<NamedFile & { missingPhotos: number }> =>
  inStagingFolder(async folder => {
    const taken = new Set<string>()
    for (const { name, path } of dataFiles) {
      const safe = safeFileName(name)
      const dot = safe.lastIndexOf('.')
      const free = freeName(safe.slice(0, dot), taken) + safe.slice(dot)
      await files.move(path, `${folder}/${free}`)
    }
    const lists = await Promise.all([
      listLayerPhotos(layer, whereSql),
      ...visitTables.map(table => listLayerPhotos(table))
    ])
    const names = [...new Set(lists.flat())]
    const packed = await packPhotos(
      layer.projectId,
      names,
      folder,
      partOf(options, 0, 0.5)
    )

    const path = `${stagingPath()}.zip`
    await zip.pack(folder, path, partOf(options, 0.5, 1))
    return {
      name: `${layer.name}.zip`,
      path,
      missingPhotos: names.length - packed.length
    }
  })
