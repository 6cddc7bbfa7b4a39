import {
  decodeValue,
  exactSql,
  type FieldSource,
  readFeature,
  setField
} from '/app/domain/features/services'
import { CONVERT_SQL } from '/app/domain/features/services/setField'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { layerJobFile } from '/app/domain/layers/services'
import { lockedKey } from '/app/domain/layers/services/lockedKey'
import { UserError } from '/errors/UserError'
import type { FieldDefinition, FieldValue } from '/geo/fields'
import { FEATURE_TABLE, GEOMETRY_COLUMN } from '/geo/gpkg/layout'
import { type MeasureName, SHAPE_MEASURES } from '/geo/measure/shapeMeasures'
import type { SqlValue } from '/libs/database/types'
import { engine } from '/libs/engine'

import { compileFormula } from './expression/compile'
import { fromSql, scanAll } from './scanRows'

const PREVIEW_ROWS = 3

export interface Calculation {
  layer: FeatureLayer
  field: FieldDefinition
  whereSql?: string
}

interface Controls {
  signal?: AbortSignal
  onProgress?: (fraction: number) => void
}

/** The value as the field would store it. */
const storedSql = ({ type }: FieldDefinition, valueSql: string): string =>
  `(SELECT ${exactSql('value')} FROM (
    SELECT ${CONVERT_SQL[type] ?? 'raw'} AS value FROM (SELECT ${valueSql} AS raw LIMIT 1) LIMIT 1))`

/** Shapes are measured by the engine, since the app's SQLite takes no functions of ours. */
const measure = async (
  { layer, field, whereSql = '1' }: Calculation,
  valueSql: string,
  controls: Controls
): Promise<FieldSource> => {
  const { crs, hasZ } = layer.table
  const values: [number, FieldValue][] = []
  await engine.run(
    'measureRows',
    [await layerJobFile(layer)],
    { valueSql: storedSql(field, valueSql), whereSql, space: { crs, hasZ } },
    {
      ...controls,
      onEvent: piece => {
        for (const [id, value] of piece)
          values.push([id, decodeValue(field, value)])
      }
    }
  )
  return { values }
}

const store = async (
  { layer, field }: Calculation,
  source: FieldSource,
  controls: Controls
): Promise<number> => {
  if (!layer.editable) throw new UserError(lockedKey(layer))
  return setField(layer, field.id, source, {
    ...controls,
    label: { key: 'table.labels.calculate', values: { name: field.name } }
  })
}

/** These two make one edit, and give how many rows changed. */
export const fillField = (
  calculation: Calculation,
  value: FieldValue,
  controls: Controls = {}
): Promise<number> =>
  store(calculation, { value, whereSql: calculation.whereSql }, controls)

export const calculateField = async (
  calculation: Calculation,
  formula: string,
  { signal, onProgress }: Controls = {}
): Promise<number> => {
  const { layer, whereSql } = calculation
  let usesShapes = false
  const valueSql = compileFormula(formula, layer.table.fields, name => {
    usesShapes = true
    return `measure('${name}', ${GEOMETRY_COLUMN})`
  })
  if (!usesShapes)
    return store(calculation, { valueSql, whereSql }, { signal, onProgress })

  const half = (done: number): Controls => ({
    signal,
    onProgress: fraction => onProgress?.((done + fraction) / 2)
  })
  const measured = await measure(calculation, valueSql, half(0))
  return store(calculation, measured, half(1))
}

/** What the formula gives in the first rows. Nothing is changed. */
export const previewFormula = async (
  calculation: Calculation,
  formula: string,
  signal?: AbortSignal
): Promise<{ id: number; value: FieldValue }[]> => {
  const { layer, field } = calculation
  const rows = { ...calculation, signal }
  const ids = await scanAll<{ id: number }>(
    rows,
    `SELECT fid AS id ${fromSql(rows)} LIMIT ${PREVIEW_ROWS}`
  )
  const previews = ids.map(async ({ id }) => {
    const geometry = (await readFeature(layer, id))?.geometry
    const params: SqlValue[] = []
    const measured = (name: MeasureName): string => {
      params.push(geometry ? SHAPE_MEASURES[name](geometry, layer.table) : null)
      return 'CAST(? AS REAL)'
    }
    const valueSql = compileFormula(formula, layer.table.fields, measured)
    const [row] = await scanAll<{ value: SqlValue }>(
      rows,
      `SELECT ${storedSql(field, valueSql)} AS value FROM ${FEATURE_TABLE} WHERE fid = ${id}`,
      params
    )
    return { id, value: decodeValue(field, row?.value) }
  })
  return Promise.all(previews)
}
