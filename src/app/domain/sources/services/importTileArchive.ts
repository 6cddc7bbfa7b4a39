import { v4 as uuid } from 'uuid'

import type { Layer } from '/app/domain/layers/models/Layer'
import { projectFolder } from '/app/domain/projects/services'
import { UserError } from '/errors/UserError'
import { describeMbtiles, isMbtiles } from '/geo/tiles/mbtiles'
import { describePmtiles, openPmtiles } from '/geo/tiles/pmtiles'
import {
  ARCHIVE_SIGNATURE_BYTES,
  archiveTypeOf,
  type TileArchive
} from '/geo/tiles/TileArchive'
import { files } from '/libs/files'
import type { NamedFile } from '/libs/files/types'

import { addTileLayer } from './addTileLayer'
import { readSqliteFile } from './readSqliteFile'
import { namingSource } from './serverFaults'

const typeOf = async (
  path: string
): Promise<ReturnType<typeof archiveTypeOf>> =>
  archiveTypeOf(
    await files.read(path, { offset: 0, length: ARCHIVE_SIGNATURE_BYTES })
  )

const describe = async (
  path: string,
  type: 'pmtiles' | 'mbtiles'
): Promise<TileArchive> => {
  try {
    if (type === 'mbtiles') return await readSqliteFile(path, describeMbtiles)
    const archive = openPmtiles((offset, length) =>
      files.read(path, { offset, length })
    )
    return await describePmtiles(archive, (await files.size(path)) ?? 0)
  } catch (error) {
    throw error instanceof UserError
      ? error
      : new UserError('offline.reason.damagedArchive')
  }
}

export const isTileArchive = async ({
  name,
  path
}: NamedFile): Promise<boolean> => {
  const type = await typeOf(path)
  if (type !== 'mbtiles') return type === 'pmtiles'
  return (
    /\.mbtiles$/i.test(name) ||
    readSqliteFile(path, isMbtiles).catch(() => false)
  )
}

/** Reads only the file's index and a tile or two, then moves it into the project. */
export const importTileArchive = async (
  projectId: string,
  file: NamedFile
): Promise<Layer> => {
  const type = (await typeOf(file.path)) ?? 'pmtiles'
  const { tiles } = await describe(file.path, type).catch(
    namingSource(file.name)
  )
  const id = uuid()
  const cachedPath = `files/${id}.${type}`
  const path = `${projectFolder(projectId)}/${cachedPath}`
  try {
    await files.move(file.path, path).catch(namingSource(file.name))
    return await addTileLayer(projectId, file.name.replace(/(.)\.\w+$/, '$1'), {
      id,
      type,
      uri: file.name,
      format: type === 'mbtiles' ? 'MBTiles' : 'PMTiles',
      headers: [],
      cachedPath,
      tiles
    })
  } catch (error) {
    await files.remove(path)
    throw error
  }
}
