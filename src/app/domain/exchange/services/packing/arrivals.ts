import { v4 as uuid } from 'uuid'

import {
  contentFolder,
  type ReceivedPackage
} from '/app/domain/exchange/models/Manifest'
import { unpackPhotos } from '/app/domain/exchange/services/photoFolder'
import type { LayerRecord } from '/app/domain/layers/models/LayerRecord'
import { projectFolder } from '/app/domain/storage/services/paths'
import type { WorkOptions } from '/libs/async/work'
import { files } from '/libs/files'
import { t } from '/locales/translate'

/**
 * A package's layer as this device stores it. Its source gets a new id, so that it cannot borrow a
 * secret that is stored here for another address.
 */
export const arrivedRecord = (
  { manifest }: ReceivedPackage,
  record: LayerRecord,
  fileId: string | null
): LayerRecord => {
  const { cachedPath } = record.source
  const lacksFile =
    cachedPath !== null &&
    !manifest.files.some(
      path => path === cachedPath || path.startsWith(`${cachedPath}/`)
    )
  return {
    ...record,
    fileId,
    source: {
      ...record.source,
      id: uuid(),
      ...(lacksFile && {
        cachedPath: null,
        status: 'error',
        error: t('exchange.fileLeftOut')
      })
    }
  }
}

/** Before the commit that names them. A file that the project has already is never replaced. */
export const unpackFiles = async (
  projectId: string,
  received: ReceivedPackage,
  options: WorkOptions
): Promise<void> => {
  const folder = contentFolder(received)
  await unpackPhotos(projectId, received.manifest.photos, folder, options)
  for (const path of received.manifest.files) {
    const target = `${projectFolder(projectId)}/${path}`
    if ((await files.size(target)) === null)
      await files.move(`${folder}/${path}`, target)
  }
}
