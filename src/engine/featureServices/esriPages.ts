import { arcgisToGeoJSON } from '@terraformer/arcgis'

import type { SourceValue } from '/engine/formats/types'
import type { InputFile } from '/engine/host/types'
import type { EsriReading } from '/engine/jobs/types/services'
import { UserError } from '/errors/UserError'
import { WGS84 } from '/geo/crs/wgs84'
import type { FieldType } from '/geo/fields'
import { readEsriAnswer } from '/geo/files/esriAnswer'
import { boundingBox } from '/geo/geometry/positions'
import type { Geometry } from '/geo/types'

import type { ServicePages } from './ServicePages'

interface EsriFeature {
  attributes?: Record<string, SourceValue>
  geometry?: Parameters<typeof arcgisToGeoJSON>[0] | null
}

const FIELD_TYPES: [RegExp, FieldType][] = [
  [/(OID|Integer)$/, 'integer'],
  [/(Single|Double)$/, 'number'],
  [/DateOnly$/, 'date'],
  [/(Date|TimestampOffset)$/, 'datetime']
]

const scanFeatures = (
  page: InputFile,
  visit: (feature: EsriFeature) => void
): void => {
  const answer = readEsriAnswer(
    new TextDecoder().decode(page.read(0, page.size))
  )
  if (!Array.isArray(answer?.features))
    throw new UserError('services.reason.notFeatures')
  for (const feature of answer.features) visit(feature as EsriFeature)
}

/** An empty shape comes as no paths, or as a point whose x is "NaN". */
const geometryOf = ({ geometry }: EsriFeature): Geometry | null => {
  const converted = geometry && arcgisToGeoJSON(geometry)
  return converted?.type && boundingBox(converted) ? converted : null
}

/** For answers in WGS 84. */
export const esriPages = (reading: EsriReading): ServicePages<EsriFeature> => {
  const fields = reading.fields
    .filter(({ type }) => !/(Geometry|Blob|Raster)$/.test(type))
    .map(({ name, type }) => ({
      name,
      type: FIELD_TYPES.find(([pattern]) => pattern.test(type))?.[1] ?? 'string'
    }))
  const instants = new Set(
    fields.filter(({ type }) => type === 'datetime').map(({ name }) => name)
  )

  return {
    crs: WGS84,
    fields,
    scan: scanFeatures,
    read: feature => ({
      geometry: geometryOf(feature),
      values: Object.entries(feature.attributes ?? {}).map(([name, value]) => [
        name,
        typeof value === 'number' && instants.has(name)
          ? new Date(value)
          : value
      ])
    })
  }
}
