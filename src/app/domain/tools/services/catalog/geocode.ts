import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { layerDatabase } from '/app/domain/layers/services'
import { defineTool, type Findings } from '/app/domain/tools/models/Tool'
import { runFeatureTool } from '/app/domain/tools/services/featureTool'
import {
  lookUpAddresses,
  readAddresses
} from '/app/domain/tools/services/lookUpAddresses'
import { FEATURE_TABLE, ID_COLUMN } from '/geo/gpkg/layout'
import { GEOMETRY_FAMILIES } from '/geo/types'
import { partOf } from '/libs/async/work'
import { t } from '/locales/translate'

const LOOKING_UP = 0.95
const FAILURES_LISTED = 20

const readFailures = async (layer: FeatureLayer): Promise<Findings> => {
  const id = layer.table.fields
    .filter(({ name }) => name.startsWith('geocode_error'))
    .at(-1)?.id
  if (!id) return { facts: [] }
  const db = await layerDatabase(layer)
  const rows = await db.scan<{ number: number; reason: string; total: number }>(
    `SELECT ${ID_COLUMN} AS number, ${id} AS reason, count(*) OVER () AS total
     FROM ${FEATURE_TABLE} WHERE ${id} IS NOT NULL LIMIT ${FAILURES_LISTED}`
  )
  return {
    warning: rows[0] && t('tools.geocode.failed', { count: rows[0].total }),
    facts: rows.map(({ number, reason }) => ({
      label: t('tools.geocode.row', { number }),
      value: String(reason)
    }))
  }
}

export const geocode = defineTool({
  id: 'geocode',
  group: 'geocoding',
  name: 'tools.geocode.name',
  summary: 'tools.geocode.summary',
  params: {
    layer: {
      kind: 'features',
      label: 'tools.geocode.layer',
      families: GEOMETRY_FAMILIES
    },
    field: {
      kind: 'field',
      of: 'layer',
      label: 'tools.geocode.field',
      hint: 'tools.geocode.fieldHint',
      types: ['string', 'integer']
    },
    perSecond: {
      kind: 'number',
      label: 'tools.geocode.perSecond',
      hint: 'tools.geocode.perSecondHint',
      min: 0.1,
      max: 100,
      initial: 1
    }
  },
  onDevice: async ({ layer, field, perSecond }, options) => {
    const results = await lookUpAddresses(
      await readAddresses(layer, field, options),
      perSecond,
      partOf(options, 0, LOOKING_UP)
    )
    return runFeatureTool(
      'geocode',
      [layer],
      { fieldId: field.id, results, blank: t('tools.geocode.blank') },
      partOf(options, LOOKING_UP, 1)
    )
  },
  readFindings: readFailures
})
