import type {
  Download,
  FeatureService
} from '/app/domain/remoteFeatures/models/FeatureService'
import type { UrlRequest } from '/app/domain/sources/models/UrlSource'
import { withParameters } from '/app/domain/sources/services/address'
import type {
  ServiceField,
  WfsCapabilities,
  WfsType
} from '/engine/jobs/types/services'
import { percentDecoded } from '/geo/files/percentDecoded'
import { utf8Text } from '/geo/files/utf8Text'
import { engine } from '/libs/engine'
import { files } from '/libs/files'

import { isRejectedRequest, type SaveAnswer, withAnswers } from './answers'
import { downloadPages } from './downloadPages'

const PAGE_SIZE = 10_000
const WGS84_URN = 'urn:ogc:def:crs:EPSG::4326'
const WFS_PARAMETER =
  /^(service|request|(accept)?versions?|type_?names?|outputformat|srsname|count|maxfeatures|startindex|resulttype)=/i

const wfsAddress = (
  address: string,
  parameters: Record<string, string | number>
): string =>
  withParameters(address, { SERVICE: 'WFS', ...parameters }, WFS_PARAMETER)

/** For what a server need not offer. */
const orElse =
  <Value>(fallback: Value) =>
  (error: unknown): Value => {
    if (isRejectedRequest(error)) return fallback
    throw error
  }

const countFeatures = async (
  address: string,
  save: SaveAnswer
): Promise<number | null> => {
  const head = await files.read((await save(address)).path, {
    offset: 0,
    length: 8000
  })
  const count = /number(?:Matched|OfFeatures)=["'](\d+)/.exec(
    utf8Text(head)
  )?.[1]
  return count ? Number(count) : null
}

const downloadType = (
  { version, featureLimit }: WfsCapabilities,
  type: WfsType,
  request: UrlRequest
): Promise<Download> =>
  withAnswers(request, async save => {
    const isVersion2 = version.startsWith('2')
    const ask = (REQUEST: string, parameters = {}): string =>
      wfsAddress(request.address, {
        VERSION: version,
        REQUEST,
        [isVersion2 ? 'TYPENAMES' : 'TYPENAME']: type.name,
        ...parameters
      })
    const SRSNAME = type.srsName ?? WGS84_URN
    const fields = await save(
      ask('DescribeFeatureType', { TYPENAME: type.name })
    )
      .then(file =>
        engine.run('readWfsFields', [file], null, { signal: request.signal })
      )
      .catch(orElse<ServiceField[]>([]))

    return downloadPages(
      {
        name: type.title,
        format: `WFS ${version}`,
        reading: { format: 'gml', type: { ...type, srsName: SRSNAME }, fields },
        total: await countFeatures(
          ask('GetFeature', { RESULTTYPE: 'hits' }),
          save
        ).catch(orElse(null)),
        featureLimit,
        // STARTINDEX is not part of WFS 1.1, but the common servers take it.
        pageAddress: STARTINDEX =>
          ask('GetFeature', {
            SRSNAME,
            STARTINDEX,
            [isVersion2 ? 'COUNT' : 'MAXFEATURES']: PAGE_SIZE
          }),
        wholeAddress: ask('GetFeature', { SRSNAME })
      },
      request
    )
  })

/** Takes the newest version that the server has, unless the address names 1.1. */
export const wfs: FeatureService = request =>
  withAnswers(request, async save => {
    const { address, signal } = request
    const ACCEPTVERSIONS = /[?&]version=1\.1/i.test(address)
      ? '1.1.0'
      : '2.0.0,1.1.0'
    const file = await save(
      wfsAddress(address, { REQUEST: 'GetCapabilities', ACCEPTVERSIONS })
    )
    const capabilities = await engine.run('readWfsCapabilities', [file], null, {
      signal
    })
    const wanted = percentDecoded(
      /[?&]typenames?=([^&]+)/i.exec(address)?.[1] ?? ''
    )
    const named = capabilities.types.filter(({ name }) => name === wanted)

    return (named.length > 0 ? named : capabilities.types).map(type => ({
      name: type.title,
      key: type.name,
      download: later => downloadType(capabilities, type, later)
    }))
  })
