import { useState } from 'react'

import type { Entry, FormField } from '/app/domain/collecting/models/Answer'
import { formFields } from '/app/domain/collecting/services/layerForm'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import {
  calculateField,
  fillField,
  previewFormula
} from '/app/domain/table/services/calculate'
import { valueOfEntry } from '/app/domain/table/services/editCell'
import { compileFormula } from '/app/domain/table/services/expression/compile'
import { countRows } from '/app/domain/table/services/scanInParts'
import { type Task, useLayerQuery, useTask } from '/app/view/data'
import { useTableView } from '/app/view/Table/useTableView'
import { countText } from '/app/view/Table/valueText'
import { useDiscardQuestion } from '/app/view/useDiscardQuestion'
import type { FieldValue } from '/geo/fields'
import { t } from '/locales/translate'
import { toast } from '/ui/Toast'

export interface Draft {
  fieldId: string | undefined
  mode: 'value' | 'formula'
  entry: Entry
  formula: string
}

export interface Calculator extends Draft {
  formField: FormField | undefined
  isFiltered: boolean
  /** Undefined while they are being counted. */
  rowCount: number | undefined
  preview: { id: number; value: FieldValue }[]
  /** A mistake in the value or the formula. It shows once Apply was tried. */
  mistake: unknown
  task: Task
  change: (changes: Partial<Draft>) => void
  apply: () => void
}

export const useCalculator = (
  layer: FeatureLayer,
  fieldId?: string
): Calculator => {
  const { whereSql } = useTableView(layer)
  const task = useTask()
  const [mistake, setMistake] = useState<unknown>()
  const [draft, setDraft] = useState<Draft>({
    fieldId,
    mode: 'value',
    entry: null,
    formula: ''
  })
  const formField = formFields(layer.table).find(
    ({ field }) => field.id === draft.fieldId
  )
  const calculation = formField && { layer, field: formField.field, whereSql }
  const formula = draft.mode === 'formula' ? draft.formula : ''

  const finish = useDiscardQuestion(formula !== '' || draft.entry !== null)

  const count = useLayerQuery(layer, ['count', whereSql], signal =>
    countRows({ layer, whereSql, signal })
  )
  const preview = useLayerQuery(
    layer,
    ['preview', draft.fieldId, formula, whereSql],
    async signal =>
      calculation && formula ? previewFormula(calculation, formula, signal) : []
  )

  const apply = (): void => {
    if (!calculation) return
    let value: FieldValue = null
    try {
      if (draft.mode === 'value') value = valueOfEntry(formField, draft.entry)
      else compileFormula(formula, layer.table.fields, name => name)
    } catch (error) {
      return setMistake(error)
    }
    void task.run(async controls => {
      const changed = await (draft.mode === 'value'
        ? fillField(calculation, value, controls)
        : calculateField(calculation, formula, controls))
      toast(
        t('table.calculate.done', { count: changed, all: countText(changed) })
      )
      finish()
    })
  }

  return {
    ...draft,
    formField,
    isFiltered: whereSql !== undefined,
    rowCount: count.data,
    preview: preview.data ?? [],
    mistake,
    task,
    change: changes => {
      setDraft(now => ({ ...now, ...changes }))
      setMistake(undefined)
      task.clearError()
    },
    apply
  }
}
