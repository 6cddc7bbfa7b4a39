import { strFromU8 } from 'fflate'

import type {
  Download,
  FeatureService
} from '/app/domain/remoteFeatures/models/FeatureService'
import type { Shortfall } from '/app/domain/remoteFeatures/models/RemoteCopy'
import type { UrlRequest } from '/app/domain/sources/models/UrlSource'
import { fileNameIn } from '/app/domain/sources/services/address'
import type { ImportedLayer } from '/engine/jobs/types/importing'
import { UserError } from '/errors/UserError'
import { partOf } from '/libs/async/work'
import { engine } from '/libs/engine'
import { files } from '/libs/files'

import { withAnswers } from './answers'

const EDGE_BYTES = 4000

/** A GeoJSON address may be an API's first page, which says so before or after its features. */
const statedShortfall = async (
  path: string,
  { format, featureCount }: ImportedLayer
): Promise<Shortfall> => {
  if (format !== 'GeoJSON') return null
  const size = (await files.size(path)) ?? 0
  const edges = await Promise.all(
    [0, Math.max(0, size - EDGE_BYTES)].map(offset =>
      files.read(path, { offset, length: EDGE_BYTES })
    )
  )
  const text = edges.map(bytes => strFromU8(bytes, true)).join()
  const total = Number(
    /"(?:numberMatched|totalFeatures)"\s*:\s*(\d+)/.exec(text)?.[1]
  )
  if (total > featureCount) return { limit: 'server', total }
  const hasMore = /"exceededTransferLimit"\s*:\s*true|"rel"\s*:\s*"next"/.test(
    text
  )
  return hasMore && total !== featureCount
    ? { limit: 'server', total: null }
    : null
}

const downloadFile = (request: UrlRequest): Promise<Download> =>
  withAnswers(request, async save => {
    const { address } = request
    const { path } = await save(address, partOf(request, 0, 0.5).onProgress)
    const { layers } = await engine.run(
      'importLayers',
      [{ name: fileNameIn(address), path }],
      { withoutPictures: true },
      partOf(request, 0.5, 1)
    )
    const [imported] = layers
    if (!imported || layers.length > 1)
      throw new UserError('services.reason.severalLayers')
    return { imported, shortfall: await statedShortfall(path, imported) }
  })

/** GeoJSON, FlatGeobuf and GeoParquet, told apart by their content. */
export const featureFile: FeatureService = ({ address }) =>
  Promise.resolve([
    {
      name: fileNameIn(address).replace(/(?<=.)\.[a-z]+$/i, ''),
      key: '',
      download: downloadFile
    }
  ])
