import { strFromU8 } from 'fflate'
import { v4 as uuid } from 'uuid'

import type { Layer } from '/app/domain/layers/models/Layer'
import type { Source } from '/app/domain/sources/models/Source'
import type { UrlRequest } from '/app/domain/sources/models/UrlSource'
import type { FindOffers } from '/app/domain/sources/models/UrlType'
import { hostOf } from '/app/domain/sources/services/address'
import { remoteRanges } from '/app/domain/sources/services/fetchTiles'
import { bodyOf } from '/app/domain/sources/services/serverFaults'
import { createUrlSource } from '/app/domain/sources/services/urlSource'
import { inStagingFolder } from '/app/domain/storage/services/staging'
import { UserError } from '/errors/UserError'
import { partNamesFor, pathOf } from '/geo/solids/partNames'
import { engine } from '/libs/engine'
import { files } from '/libs/files'
import type { NamedFile } from '/libs/files/types'
import { http } from '/libs/http'

import {
  addPointCloud,
  addSolidLayer,
  addStoredSolid,
  type SolidTarget
} from './addSolidLayer'
import { storeParts } from './importSolids'
import { readCloud } from './readCloud'
import { withQueryOf } from './remoteTileSet'
import { solidName } from './solidName'

type AddFromUrl = (
  target: SolidTarget,
  request: UrlRequest,
  /** Names a new file in staging, which is deleted afterwards. */
  scratchPath: () => string
) => Promise<Layer>

/** Where a COPC file names its first record. */
const COPC_MARK = { offset: 377, length: 4 }

const download = async (
  { address, secret, signal, onProgress }: UrlRequest,
  toPath: string
): Promise<NamedFile> => {
  bodyOf(await http.get(address, { secret, signal, onProgress, toPath }))
  return { name: pathOf(address), path: toPath }
}

const addCloud: AddFromUrl = async (target, request, scratchPath) => {
  const { address, secret, signal, onProgress } = request
  const readRange = remoteRanges(address, secret, signal)
  // Whatever is wrong with the server, the download will say.
  const isRemote = await readRange(COPC_MARK.offset, COPC_MARK.length).then(
    mark => strFromU8(mark, true) === 'copc',
    () => false
  )
  const whole = isRemote ? null : await download(request, scratchPath())
  const cloud = await readCloud(target.name, {
    signal,
    onProgress,
    isRemote,
    provide: async ({ range }) => {
      if (!range) return whole?.path ?? null
      const path = scratchPath()
      await files.write(path, await readRange(range.offset, range.length))
      return path
    }
  })
  return addPointCloud(target, cloud)
}

const addModel: AddFromUrl = async (target, request, scratchPath) => {
  const main = await download(request, scratchPath())
  const { signal } = request
  const read = await engine.run(
    'readMeshes',
    [main],
    { kind: 'model' },
    { signal }
  )
  const parts = [main]
  for (const reference of new Set(read.references)) {
    const [name] = partNamesFor(main.name, reference)
    if (!name)
      throw new UserError('scene.reason.foreignPart', { name: reference })
    const address = withQueryOf(request.address, reference)
    const { path } = await download({ ...request, address }, scratchPath())
    parts.push({ name, path })
  }
  return addStoredSolid(target, read, folder =>
    storeParts(parts, folder, { signal })
  )
}

const addTileSet: AddFromUrl = async (target, request, scratchPath) => {
  const root = await download(request, scratchPath())
  const { signal } = request
  return addSolidLayer(
    target,
    await engine.run('readMeshes', [root], { kind: 'tiles3d' }, { signal })
  )
}

const ADDERS = {
  pointcloud: addCloud,
  gltf: addModel,
  tiles3d: addTileSet
} satisfies Partial<Record<Source['type'], AddFromUrl>>

export type SolidUrlType = keyof typeof ADDERS

/** A tile set is read from its server as the view moves. The others are kept on the device. */
export const solidOffers =
  (type: SolidUrlType): FindOffers =>
  async ({ address }) => [
    {
      name: solidName(pathOf(address)) || hostOf(address),
      add: async ({ projectId, name }, request) => {
        const secret = type === 'tiles3d' ? request.secret : null
        const source = await createUrlSource(type, '', { ...request, secret })
        return inStagingFolder(folder =>
          ADDERS[type](
            { projectId, name, source },
            request,
            () => `${folder}/${uuid()}`
          )
        )
      }
    }
  ]
