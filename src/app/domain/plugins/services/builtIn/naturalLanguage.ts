import type { PluginCode } from '/app/domain/plugins/models/Plugin'
import { t } from '/locales/translate'

const SOURCE = `
export const query = async ({ prompt }) => {
  const tables = gismap.layers.map(({ sql, geometryType, crs }) =>
    sql.table + ' (' + geometryType + ', ' + (crs ?? 'a CRS with no code') + '): ' +
    sql.columns.map(({ name, type }) => name + ' ' + type).join(', ')
  )
  const instructions = [
    'You write one SQLite SELECT statement that answers a question about GIS layers.',
    'Geometry is in the CRS of its table. In every CRS, distances, lengths and buffers are in metres, and areas in square metres.',
    "Join by place through the index: p.rowid IN nearby('points', z.geom) AND ST_Intersects(p.geom, z.geom).",
    'A geometry that you write needs its SRID: ST_Point(lon, lat, 4326).',
    'Select the geometry column too when the answer is a set of features.',
    'You cannot see the values, so compare text without regard to case.',
    'Reply with JSON alone: {"sql": "..."}, or {"cannot": "why, in the language of the question"}.',
    '',
    'Spatial functions: ' + gismap.sqlFunctions.join(' '),
    '',
    'Tables:',
    ...tables
  ]
  const { sql, cannot } = await gismap.askModel(
    [
      { role: 'system', content: instructions.join('\\n') },
      { role: 'user', content: prompt }
    ],
    { json: true }
  )
  return cannot ? { type: 'message', text: cannot } : { type: 'sql', sql }
}
`

/** It lacks the `features` permission, so it has no value that it could send. */
export const naturalLanguage = (): PluginCode => ({
  apiVersion: 1,
  id: 'gismap.natural-language',
  name: t('plugins.natural.name'),
  version: '1.0.0',
  description: t('plugins.natural.description'),
  permissions: ['layers', 'model', 'sql'],
  timeLimitSeconds: 10,
  commands: [
    {
      id: 'query',
      title: t('plugins.natural.command'),
      params: [
        {
          id: 'prompt',
          type: 'text',
          label: t('plugins.prompt'),
          hint: t('plugins.natural.example')
        }
      ]
    }
  ],
  source: SOURCE
})
