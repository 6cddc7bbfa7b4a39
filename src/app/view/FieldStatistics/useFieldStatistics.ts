import { useState } from 'react'

import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import type { Bar, Statistics } from '/app/domain/table/models/Statistics'
import { joinConditions } from '/app/domain/table/services/conditions'
import { compileFilter } from '/app/domain/table/services/expression/compile'
import { readStatistics } from '/app/domain/table/services/statistics'
import { useLayerQuery } from '/app/view/data'
import { goBack } from '/app/view/navigation'
import { useTableView } from '/app/view/Table/useTableView'
import type { FieldDefinition } from '/geo/fields'
import { toastError } from '/ui/Toast'

export type Scope = 'filter' | 'layer'

interface FieldStatistics {
  field: FieldDefinition | undefined
  /** Null when the table shows every row, so that there is no choice. */
  scope: Scope | null
  statistics: Statistics | undefined
  error: Error | null
  setFieldId: (fieldId: string) => void
  setScope: (scope: Scope) => void
  filterTo: (bar: Bar) => void
}

export const useFieldStatistics = (
  layer: FeatureLayer,
  firstFieldId?: string
): FieldStatistics => {
  const { fields } = layer.table
  const view = useTableView(layer)
  const [fieldId, setFieldId] = useState(firstFieldId ?? fields[0]?.id)
  const [scope, setScope] = useState<Scope>('filter')
  const field = fields.find(({ id }) => id === fieldId)
  const whereSql = scope === 'filter' ? view.whereSql : undefined

  const query = useLayerQuery(
    layer,
    ['statistics', fieldId, whereSql],
    async signal =>
      field ? readStatistics({ layer, whereSql, signal }, field) : null
  )

  const filterTo = async ({ filterText }: Bar): Promise<void> => {
    const kept = (whereSql && view.filter?.text) || ''
    const filter = compileFilter(
      joinConditions(kept, 'AND', filterText),
      fields
    )
    goBack()
    if (!whereSql) view.update({ search: '', inView: false, editedOnly: false })
    await view.setFilter(filter)
  }

  return {
    field,
    scope: view.whereSql ? scope : null,
    statistics: (!query.isPlaceholderData && query.data) || undefined,
    error: query.error,
    setFieldId,
    setScope,
    filterTo: bar => void filterTo(bar).catch(toastError)
  }
}
