import { inBoxSql } from '/app/domain/features/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { inChunks } from '/app/domain/storage/services/sql'
import type { Selection } from '/app/domain/table/models/TableView'
import type { FieldDefinition } from '/geo/fields'
import { EDITED_SQL } from '/geo/gpkg/logLayout'

import { escapeLike, LIKE_ESCAPE, likeSql } from './expression/like'

/** SQLite limits how long one chain of ORs may be. */
const TESTS_PER_GROUP = 100

/** Turning a million numbers into text is slow, so it is done only when they could match. */
const couldHold = ({ type }: FieldDefinition, words: string): boolean => {
  if (type === 'string' || type === 'json') return true
  if (type === 'boolean' || type === 'binary') return false
  return /^[\d.:-]+$/.test(words)
}

const searchSql = (fields: FieldDefinition[], words: string): string => {
  const like = likeSql(`%${escapeLike(words)}%`, LIKE_ESCAPE)
  const tests = fields
    .filter(field => couldHold(field, words))
    .map(({ id }) => `${id} ${like}`)
  return (
    inChunks(tests, TESTS_PER_GROUP)
      .map(group => `(${group.join(' OR ')})`)
      .join(' OR ') || '0'
  )
}

/** A condition on the feature table, or undefined for every row. */
export const selectionSql = (
  layer: FeatureLayer,
  { filter, search, inBox, editedOnly }: Selection
): string | undefined =>
  [
    inBox && inBoxSql(layer, inBox),
    editedOnly && EDITED_SQL,
    filter?.sql,
    search.trim() && searchSql(layer.table.fields, search.trim())
  ]
    .flatMap(sql => (sql ? `(${sql})` : []))
    .join(' AND ') || undefined
