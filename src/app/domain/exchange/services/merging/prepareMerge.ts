import { v4 as uuid } from 'uuid'

import type { ReceivedPackage } from '/app/domain/exchange/models/Manifest'
import type { PreparedMerge } from '/app/domain/exchange/models/Merge'
import { readAllRecords } from '/app/domain/layers/services/layerRecords'
import { readProjectRecord } from '/app/domain/projects/services/projectRecord'
import {
  finishUnused,
  markDiscard
} from '/app/domain/storage/services/discards'
import { layerFilePath } from '/app/domain/storage/services/paths'
import { projectDatabase } from '/app/domain/storage/services/projectFile'
import { inProjectTurn } from '/app/domain/storage/services/turns'
import { UserError } from '/errors/UserError'
import { eachInTurn } from '/libs/async/eachInTurn'
import type { WorkOptions } from '/libs/async/work'

import { prepareLayer } from './prepareLayer'

/** Works the merge out in new layer files. The project stays as it is, and saves go on. */
export const prepareMerge = (
  projectId: string,
  received: ReceivedPackage,
  options: WorkOptions = {}
): Promise<PreparedMerge> =>
  inProjectTurn(projectId, async () => {
    const db = await projectDatabase(projectId)
    if (
      (await readProjectRecord(db)).lineageId !==
      received.manifest.project.lineageId
    ) {
      throw new UserError('exchange.errors.otherProject')
    }
    const records = await readAllRecords(db)
    const paths: string[] = []
    const reserveFile = async (): Promise<string> => {
      const fileId = uuid()
      paths.push(layerFilePath(projectId, fileId))
      await db.batch([markDiscard(layerFilePath(projectId, fileId))])
      return fileId
    }

    try {
      const layers = await eachInTurn(
        received.manifest.layers,
        options,
        (packed, part) =>
          prepareLayer(
            { projectId, received, reserveFile },
            packed,
            records.find(({ id }) => id === packed.record.id),
            part
          )
      )
      return { projectId, received, layers: layers.flat() }
    } catch (error) {
      await finishUnused(db, paths)
      throw error
    }
  })

/** Deletes the prepared files that no commit has put to use. It never fails, and is safe at any time. */
export const abandonMerge = ({
  projectId,
  layers
}: PreparedMerge): Promise<void> =>
  inProjectTurn(projectId, async () =>
    finishUnused(
      await projectDatabase(projectId),
      layers.flatMap(({ fileId }) =>
        fileId ? layerFilePath(projectId, fileId) : []
      )
    )
  ).catch(() => undefined)
