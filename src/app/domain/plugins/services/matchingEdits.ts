import type { FeatureEdit } from '/app/domain/features/models/Feature'
import { decodeValue, exactSql } from '/app/domain/features/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import {
  MOST_EDITS,
  type ProposedEdit
} from '/app/domain/plugins/models/Outcome'
import {
  compileFilter,
  compileFormula
} from '/app/domain/table/services/expression/compile'
import { fromSql, scanAll } from '/app/domain/table/services/scanRows'
import { UserError } from '/errors/UserError'
import type { SqlRow } from '/libs/database/types'

import { checkedValue, fieldFinder } from './checkValues'

const refuseMeasure = (): never => {
  throw new UserError('plugins.edits.measure')
}

/** An edit for each feature that a rule matches, and one too many at most. Nothing is written. */
export const matchingEdits = async (
  layer: FeatureLayer,
  rule: Extract<ProposedEdit, { where: string }>,
  signal: AbortSignal
): Promise<FeatureEdit[]> => {
  const { fields } = layer.table
  const findField = fieldFinder(layer.table)
  const targets = Object.entries('set' in rule ? rule.set : {}).map(
    ([name, formula]) => ({
      ...findField(name),
      sql: exactSql(`(${compileFormula(formula, fields, refuseMeasure)})`)
    })
  )
  const rows = {
    layer,
    signal,
    whereSql: compileFilter(rule.where, fields)?.sql
  }
  const columns = targets.map(({ sql }, at) => `, ${sql} AS value${at}`)
  const matches = await scanAll<SqlRow & { id: number }>(
    rows,
    `SELECT fid AS id${columns.join('')} ${fromSql(rows)} ORDER BY fid LIMIT ${MOST_EDITS + 1}`
  )

  return matches.map(({ id, ...row }) => {
    if (rule.action === 'deleteWhere') return { action: 'delete', id }
    const props = targets.map((target, at) => {
      const value = decodeValue(target.field, row[`value${at}`])
      return [target.field.id, checkedValue(target, value)] as const
    })
    return {
      action: 'update',
      id,
      values: { props: Object.fromEntries(props) }
    }
  })
}
