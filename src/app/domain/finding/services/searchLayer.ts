import { formatValue } from '/app/domain/collecting/services/formatValue'
import { formFields, labelOf } from '/app/domain/collecting/services/layerForm'
import type { Feature } from '/app/domain/features/models/Feature'
import { readFeatures } from '/app/domain/features/services'
import {
  containsSql,
  equalsSql,
  fold,
  searchWords
} from '/app/domain/finding/services/searchSql'
import { featureTitle } from '/app/domain/inspecting/services/describeFeature'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { scanAll, scanOne } from '/app/domain/table/services/scanRows'
import { FEATURE_TABLE } from '/geo/gpkg/layout'

export const MOST_MATCHES = 20
/** Short scans show the first matches at once, and never keep a save waiting. */
const CHUNK_ROWS = 25_000
const EXCERPT_LENGTH = 100

export interface Match {
  featureId: number
  title: string
  /** The field that matched, unless the title is it. */
  field: { label: string; excerpt: string } | null
}

export interface LayerMatches {
  /** Whole values first. */
  matches: Match[]
  hasMore: boolean
}

const describe = (
  layer: FeatureLayer,
  feature: Feature,
  text: string
): Match => {
  const title = featureTitle(layer, feature)
  const word = searchWords(text).find(each => !fold(title).includes(each))
  const values = formFields(layer.table).map(formField => {
    const stored = feature.props[formField.field.id] ?? null
    const at = word ? fold(String(stored ?? '')).indexOf(word) : -1
    return { formField, stored, at, isWhole: fold(String(stored)) === word }
  })
  const found =
    values.find(({ isWhole }) => isWhole) ?? values.find(({ at }) => at >= 0)
  if (!found) return { featureId: feature.id, title, field: null }

  const shown = formatValue(found.formField.field.type, found.stored)
  const from = found.at > EXCERPT_LENGTH / 2 ? found.at - 20 : 0
  const excerpt = `${from > 0 ? '…' : ''}${shown.slice(from, from + EXCERPT_LENGTH)}`
  return {
    featureId: feature.id,
    title,
    field: { label: labelOf(found.formField), excerpt }
  }
}

/** Reports the best matches so far whenever they change. */
export const searchLayer = async (
  layer: FeatureLayer,
  text: string,
  signal: AbortSignal,
  report: (found: LayerMatches) => void
): Promise<void> => {
  const rows = { layer, signal }
  const [contains, equals] = [containsSql, equalsSql].map(sql =>
    sql(layer.table.fields, text)
  )
  const { last } = await scanOne<{ last: number | null }>(
    rows,
    `SELECT max(fid) AS last FROM ${FEATURE_TABLE}`
  )
  const whole: number[] = []
  const partial: number[] = []

  let after = 0
  while (
    after < (last ?? 0) &&
    whole.length <= MOST_MATCHES &&
    !signal.aborted
  ) {
    // Once the list is full, only a whole value can still get into it.
    const isFull = partial.length > MOST_MATCHES
    const limit = MOST_MATCHES + 1
    const found = await scanAll<{ fid: number; isWhole: number | null }>(
      rows,
      `SELECT fid, ${equals} AS isWhole FROM ${FEATURE_TABLE}
       WHERE fid > ? AND fid <= ? AND ${isFull ? equals : contains} ORDER BY fid LIMIT ${limit}`,
      [after, after + CHUNK_ROWS]
    )
    after = found[limit - 1]?.fid ?? after + CHUNK_ROWS
    if (found.length === 0) continue

    for (const { fid, isWhole } of found) (isWhole ? whole : partial).push(fid)
    const ids = [...whole, ...partial]
    const features = await readFeatures(layer, ids.slice(0, MOST_MATCHES))
    report({
      matches: features
        .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
        .map(feature => describe(layer, feature, text)),
      hasMore: ids.length > MOST_MATCHES
    })
  }
}
