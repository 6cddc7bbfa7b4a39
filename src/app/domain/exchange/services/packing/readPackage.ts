import { strFromU8 } from 'fflate'

import { hasSeen } from '/app/domain/changes/models/Versions'
import {
  contentFolder,
  type Manifest,
  manifestSchema,
  MAX_MANIFEST_BYTES,
  PACKAGE_FORMAT,
  type PackedLayer,
  type ReceivedPackage,
  receivedPath
} from '/app/domain/exchange/models/Manifest'
import { MANIFEST_NAME } from '/app/domain/exchange/models/packageNames'
import { packedPhotoPath } from '/app/domain/exchange/services/photoFolder'
import type { LayerRecord } from '/app/domain/layers/models/LayerRecord'
import {
  liveFields,
  readLayerState,
  readVersions
} from '/app/domain/layers/services/layerState'
import { isPhotoWhole } from '/app/domain/photos/services/photoFiles'
import { isNewerFormat } from '/app/domain/storage/services/migrate'
import { clearStaging } from '/app/domain/storage/services/staging'
import { diskFault } from '/app/domain/storage/services/storageError'
import { compileFilter } from '/app/domain/table/services/expression/compile'
import { Cancelled, UserError } from '/errors/UserError'
import { eachInLanes } from '/libs/async/eachInLanes'
import { eachInTurn } from '/libs/async/eachInTurn'
import { partOf, type WorkOptions } from '/libs/async/work'
import { databases } from '/libs/database'
import type { Queryable } from '/libs/database/types'
import { files } from '/libs/files'
import { stagingPath } from '/libs/files/stagingPath'
import type { NamedFile } from '/libs/files/types'
import { zip } from '/libs/zip'

import { checkChangesFile, checkLayerFile } from './checkDatabase'

/** Whatever fails inside `check`, short of the disk, is the package's fault. */
export const blaming = <Result>(
  part: string,
  check: () => Promise<Result>
): Promise<Result> =>
  check().catch((cause: unknown) => {
    if (cause instanceof Cancelled || isNewerFormat(cause)) throw cause
    if (cause instanceof UserError && cause.key.startsWith('exchange.'))
      throw cause
    throw (
      diskFault(cause) ??
      Object.assign(new UserError('exchange.errors.damaged', { part }), {
        cause
      })
    )
  })

const readManifest = async (path: string): Promise<Manifest> => {
  const size = await files.size(path)
  if (size === null) throw new UserError('exchange.errors.notPackage')

  return blaming(MANIFEST_NAME, async () => {
    if (size > MAX_MANIFEST_BYTES) throw new Error('size')
    const json = JSON.parse(strFromU8(await files.read(path))) as {
      format?: unknown
    }
    if (Number(json.format) > PACKAGE_FORMAT)
      throw new UserError('storage.newerFormat')
    return manifestSchema.parse(json)
  })
}

/** No SQL from a package is ever run: a filter is compiled again from its text, or dropped. */
const ownFilter = async (
  db: Queryable,
  text: string
): Promise<LayerRecord['filter']> => {
  const fields = liveFields(await readLayerState(db))
  try {
    return compileFilter(text, fields)
  } catch {
    return null
  }
}

const checkLayer = async (
  received: ReceivedPackage,
  { record, data }: PackedLayer
): Promise<void> => {
  const filterText = record.filter?.text ?? ''
  record.filter = null
  if (!data?.file) {
    if (data && !hasSeen(data.since, data.versions)) throw new Error('versions')
    return
  }
  const plainPath = `${contentFolder(received)}/${data.file.path}`
  if ((await files.hash(plainPath)) !== data.file.sha256) {
    throw new UserError('exchange.errors.altered', { name: record.name })
  }
  await databases.importFile(plainPath, receivedPath(received, record.id))
  await files.remove(plainPath)

  const db = await databases.open(receivedPath(received, record.id))
  await (data.kind === 'whole' ? checkLayerFile(db) : checkChangesFile(db))
  if (data.kind === 'whole') record.filter = await ownFilter(db, filterText)
  const logged = { ...data.since, ...(await readVersions(db)) }
  if (!hasSeen(logged, data.versions) || !hasSeen(data.versions, logged))
    throw new Error('versions')
}

const checkContent = async (
  received: ReceivedPackage,
  options: WorkOptions
): Promise<void> => {
  const { layers, photos, files: largeFiles } = received.manifest
  const folder = contentFolder(received)
  await eachInTurn(layers, partOf(options, 0, 0.6), layer =>
    blaming(layer.record.name, () => checkLayer(received, layer))
  )
  await eachInLanes(photos, partOf(options, 0.6, 1), async name => {
    if (!(await isPhotoWhole(packedPhotoPath(folder, name), name)))
      throw new UserError('exchange.errors.photoDamaged')
  })
  for (const part of largeFiles) {
    if ((await files.size(`${folder}/${part}`)) === null)
      throw new UserError('exchange.errors.damaged', { part })
  }
}

export const discardPackage = ({
  folder
}: Pick<ReceivedPackage, 'folder'>): Promise<void> => clearStaging(folder)

/** Unpacks a package into staging and checks all of it. No project is touched. */
export const readPackage = async (
  file: Pick<NamedFile, 'path'>,
  options: WorkOptions = {}
): Promise<ReceivedPackage> => {
  const folder = stagingPath()
  try {
    await zip.unpack(
      file.path,
      contentFolder({ folder }),
      partOf(options, 0, 0.4)
    )
    const received = {
      folder,
      manifest: await readManifest(
        `${contentFolder({ folder })}/${MANIFEST_NAME}`
      )
    }
    await checkContent(received, partOf(options, 0.4, 1))
    return received
  } catch (error) {
    await discardPackage({ folder })
    if (!(error instanceof UserError && error.key === 'device.zipDamaged'))
      throw error
    throw (
      diskFault(error.values?.reason) ?? new UserError('exchange.errors.torn')
    )
  }
}
