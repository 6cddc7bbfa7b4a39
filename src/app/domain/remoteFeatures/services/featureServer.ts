import { z } from 'zod'

import type {
  Download,
  FeatureService
} from '/app/domain/remoteFeatures/models/FeatureService'
import type { UrlRequest } from '/app/domain/sources/models/UrlSource'
import { withParameters } from '/app/domain/sources/services/address'
import { bodyOf } from '/app/domain/sources/services/serverFaults'
import { UserError } from '/errors/UserError'
import { readEsriAnswer } from '/geo/files/esriAnswer'
import { utf8Text } from '/geo/files/utf8Text'
import { http } from '/libs/http'
import { t } from '/locales/translate'

import { PATIENCE_MS } from './answers'
import { downloadPages, type PagedLayer } from './downloadPages'

const MAX_PAGE_SIZE = 5000
/** The lowest default of the servers that do not say. */
const OLD_PAGE_SIZE = 500
/** A pasted query's own filter stays, and so does a token. */
const QUERY_PARAMETER = /^(f|where|out\w+|return\w+|result\w+|orderByFields)=/i

const entries = z
  .array(
    z.object({
      id: z.int(),
      name: z.string(),
      subLayerIds: z.array(z.int()).nullish()
    })
  )
  .default([])
const serviceSchema = z.object({ layers: entries.unwrap(), tables: entries })
const layerSchema = z.object({
  name: z.string(),
  fields: z.array(z.object({ name: z.string(), type: z.string() })),
  hasZ: z.boolean().catch(false),
  maxRecordCount: z.int().positive().catch(OLD_PAGE_SIZE),
  advancedQueryCapabilities: z
    .object({ supportsPagination: z.boolean() })
    .optional()
    .catch(undefined)
})
type Description = z.infer<typeof layerSchema>

const ask = async <Answer>(
  schema: z.ZodType<Answer>,
  address: string,
  { secret, signal }: UrlRequest
): Promise<Answer> => {
  const response = await http.get(address, {
    secret,
    signal,
    timeoutMs: PATIENCE_MS
  })
  const answer = schema.safeParse(readEsriAnswer(utf8Text(bodyOf(response))))
  if (!answer.success) throw new UserError('services.reason.notFeatureServer')
  return answer.data
}

/** The address with `path` in place of any `/query` at its end. */
const below = (address: string, path: string): string =>
  address.replace(/(\/query)?\/?(\?|$)/i, `${path}$2`)

const describing = (address: string): string =>
  withParameters(below(address, ''), { f: 'json' }, QUERY_PARAMETER)

const planPages = async (
  { fields, hasZ, maxRecordCount, advancedQueryCapabilities }: Description,
  request: UrlRequest
): Promise<Pick<PagedLayer, 'total' | 'pageAddress' | 'wholeAddress'>> => {
  const where = new URL(request.address).searchParams.get('where') || '1=1'
  const query = (parameters: object): string =>
    withParameters(
      below(request.address, '/query'),
      { f: 'json', where, ...parameters },
      QUERY_PARAMETER
    )
  const features = (parameters = {}): string =>
    query({ outFields: '*', outSR: 4326, returnZ: hasZ, ...parameters })
  const size = Math.min(maxRecordCount, MAX_PAGE_SIZE)
  const idField = fields.find(({ type }) => type === 'esriFieldTypeOID')?.name

  if (advancedQueryCapabilities?.supportsPagination || !idField) {
    const { count } = await ask(
      z.object({ count: z.int() }),
      query({ returnCountOnly: true }),
      request
    )
    const order = idField && { orderByFields: idField }
    return {
      total: count,
      pageAddress: resultOffset =>
        features({ resultOffset, resultRecordCount: size, ...order }),
      wholeAddress: features()
    }
  }

  // An older server cannot skip rows, but gives all of their ids at once.
  const { objectIds } = await ask(
    z.object({ objectIds: z.array(z.int()).nullable() }),
    query({ returnIdsOnly: true }),
    request
  )
  const ids = (objectIds ?? []).sort((a, b) => a - b)
  return {
    total: ids.length,
    pageAddress: offset => {
      const page = ids.slice(offset, offset + size)
      return page.length > 0
        ? features({
            where: `(${where}) AND ${idField}>=${page[0]} AND ${idField}<=${page.at(-1)}`
          })
        : null
    },
    wholeAddress: features()
  }
}

const downloadLayer = async (request: UrlRequest): Promise<Download> => {
  const layer = await ask(layerSchema, describing(request.address), request)
  return downloadPages(
    {
      name: layer.name,
      format: t('services.types.featureserver'),
      reading: { format: 'esri', fields: layer.fields },
      featureLimit: null,
      ...(await planPages(layer, request))
    },
    request
  )
}

/** Takes the address of a service, of one of its layers, or of a query. */
export const featureServer: FeatureService = async request => {
  const answer = await ask(
    z.union([layerSchema, serviceSchema]),
    describing(request.address),
    request
  )
  const layers =
    'fields' in answer
      ? [{ name: answer.name, address: request.address }]
      : [...answer.layers, ...answer.tables]
          .filter(({ subLayerIds }) => !subLayerIds?.length)
          .map(({ id, name }) => ({
            name,
            address: below(request.address, `/${id}`)
          }))

  return layers.map(({ name, address }) => ({
    name,
    key: '',
    address,
    download: later => downloadLayer({ ...later, address })
  }))
}
