import QuickLRU from 'quick-lru'

import { changedFeatureIds } from '/app/domain/features/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { layerDatabase } from '/app/domain/layers/services'
import { JSON_LIST } from '/app/domain/storage/services/sql'
import type { Category } from '/app/domain/styling/models/Style'
import { FEATURE_TABLE } from '/geo/gpkg/layout'
import type { SqlValue } from '/libs/database/types'

interface Finding {
  revision: number
  /** One feature that passed the test, if any did. */
  fid: number | undefined
}

const findings = new QuickLRU<string, Finding>({ maxSize: 200 })

/** After an edit, only the edited features and the one found before need a look. */
const hasFeature = async (
  layer: FeatureLayer,
  test: string,
  params: SqlValue[],
  signal?: AbortSignal
): Promise<boolean> => {
  const database = await layerDatabase(layer)
  const find = async (ids?: number[]): Promise<number | undefined> => {
    const [row] = await database.scan<{ fid: number }>(
      `SELECT fid FROM ${FEATURE_TABLE} WHERE ${test} ${ids ? `AND fid IN ${JSON_LIST}` : ''} LIMIT 1`,
      ids ? [...params, JSON.stringify(ids)] : params,
      { signal }
    )
    return row?.fid
  }
  const findSince = async (last: Finding): Promise<number | undefined> =>
    last.fid === undefined
      ? find((await changedFeatureIds(layer, last.revision)) ?? undefined)
      : ((await find([last.fid])) ?? find())

  const key = JSON.stringify([layer.projectId, layer.id, test, params])
  const last = findings.get(key)
  const fid = await (last ? findSince(last) : find())
  findings.set(key, { revision: layer.table.revision, fid })
  return fid !== undefined
}

/** Whether any feature has a null, and whether any has a value outside `values`. */
export const readLeftovers = async (
  layer: FeatureLayer,
  fieldId: string,
  values: Category['value'][] | null,
  signal?: AbortSignal
): Promise<{ missing: boolean; other: boolean }> => {
  const listed = values?.map(value =>
    typeof value === 'boolean' ? Number(value) : value
  )
  return {
    missing: await hasFeature(layer, `${fieldId} IS NULL`, [], signal),
    other:
      !!listed &&
      (await hasFeature(
        layer,
        `${fieldId} NOT NULL AND ${fieldId} NOT IN (${listed.map(() => '?').join()})`,
        listed,
        signal
      ))
  }
}
