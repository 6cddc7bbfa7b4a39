import { useState } from 'react'

import type { Entry, FormField } from '/app/domain/collecting/models/Answer'
import { plainQuestion } from '/app/domain/collecting/services/layerForm'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import {
  conditionText,
  joinConditions,
  type Operator,
  operatorsFor,
  takesValue
} from '/app/domain/table/services/conditions'
import { valueOfEntry } from '/app/domain/table/services/editCell'
import { compileFilter } from '/app/domain/table/services/expression/compile'
import { ExpressionError } from '/app/domain/table/services/expression/tokens'
import { useTableView } from '/app/view/Table/useTableView'
import { useDiscardQuestion } from '/app/view/useDiscardQuestion'
import { t } from '/locales/translate'

export interface Draft {
  fieldId: string | undefined
  /** Null until the user picks one: the first for the field's type then holds. */
  operator: Operator | null
  entry: Entry
  joiner: 'AND' | 'OR'
  text: string
  onMap: boolean
}

export interface FilterEditor extends Draft {
  formField: FormField | undefined
  operator: Operator
  /** The builder holds a condition that is not yet in the expression. */
  hasCondition: boolean
  entryError: unknown
  textError: unknown
  change: (changes: Partial<Draft>) => void
  addCondition: () => void
  apply: () => void
  clear: () => void
}

export const useFilterEditor = (
  layer: FeatureLayer,
  fieldId?: string
): FilterEditor => {
  const { fields, filter: mapFilter } = layer.table
  const view = useTableView(layer)
  const [draft, setDraft] = useState<Draft>({
    fieldId: fieldId ?? fields[0]?.id,
    operator: null,
    entry: null,
    joiner: 'AND',
    text: view.filter?.text ?? '',
    onMap: mapFilter !== null
  })
  const [errors, setErrors] = useState<{ entry?: unknown; text?: unknown }>({})

  const field = fields.find(({ id }) => id === draft.fieldId)
  // Any value may be looked for, so the form's rules do not apply.
  const formField = field && {
    field,
    question: { ...plainQuestion(field), label: t('table.value') }
  }
  const operator =
    draft.operator ?? operatorsFor(field?.type ?? 'string')[0] ?? 'is'
  const hasCondition = takesValue(operator)
    ? String(draft.entry ?? '').trim() !== ''
    : draft.operator !== null

  const finish = useDiscardQuestion(
    hasCondition || draft.text.trim() !== (view.filter?.text ?? '')
  )

  const change: FilterEditor['change'] = changes => {
    setDraft(now => ({ ...now, ...changes }))
    setErrors({})
  }

  const wholeText = (): string => {
    if (!formField || !hasCondition) return draft.text
    // Its mistakes are shown where it was typed, before more text moves them.
    compileFilter(draft.text, fields)
    const value = takesValue(operator)
      ? valueOfEntry(formField, draft.entry)
      : null
    const condition = conditionText(formField.field, operator, value)
    return joinConditions(draft.text, draft.joiner, condition)
  }

  const attempt = (work: () => Promise<void> | void) => (): void =>
    void Promise.resolve()
      .then(work)
      .catch((error: unknown) =>
        setErrors(
          hasCondition && !(error instanceof ExpressionError)
            ? { entry: error }
            : { text: error }
        )
      )

  const applyText = async (text: string): Promise<void> => {
    await view.setFilter(compileFilter(text, fields), draft.onMap)
    finish()
  }

  return {
    ...draft,
    formField,
    operator,
    hasCondition,
    entryError: errors.entry,
    textError: errors.text,
    change,
    addCondition: attempt(() =>
      change({ text: wholeText(), operator: null, entry: null })
    ),
    apply: attempt(() => applyText(wholeText())),
    clear: attempt(() => applyText(''))
  }
}
