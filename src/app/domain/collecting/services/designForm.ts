import { v4 as uuid } from 'uuid'

import type { Entry } from '/app/domain/collecting/models/Answer'
import {
  type Form,
  type FormItem,
  questionSchema
} from '/app/domain/collecting/models/Form'
import type { FieldPlan } from '/app/domain/collecting/models/Template'
import { formOf, itemId } from '/app/domain/collecting/services/layerForm'
import { parseValue } from '/app/domain/collecting/services/parseValue'
import { TYPE_BY_WIDGET } from '/app/domain/collecting/services/widgets'
import { addField } from '/app/domain/features/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import type { LayerRef } from '/app/domain/layers/models/LayerRecord'
import { readFeatureLayer, updateLayer } from '/app/domain/layers/services'
import { createQueue } from '/libs/async/queue'

const inTurn = createQueue()

/** Each change starts from the stored form, so quick taps never undo one another. */
export const changeForm = (
  layer: LayerRef,
  change: (form: Form) => Partial<Form>
): Promise<void> =>
  inTurn(async () => {
    const { table } = await readFeatureLayer(layer.projectId, layer.id)
    const form = formOf(table)
    await updateLayer(layer, { form: { ...form, ...change(form) } })
  })

const replaceItem = (layer: LayerRef, item: FormItem): Promise<void> =>
  changeForm(layer, ({ items }) => ({
    items: items.map(other => (itemId(other) === itemId(item) ? item : other))
  }))

/** Typed values are stored as values, so that the form means the same in every language. */
export const saveItem = (
  layer: FeatureLayer,
  item: FormItem
): Promise<void> => {
  const read = (fieldId: string, entry: Entry): Entry => {
    const field = layer.table.fields.find(({ id }) => id === fieldId)
    return (field && parseValue(field.type, entry).value) ?? null
  }
  const { showIf } = item
  return replaceItem(layer, {
    ...item,
    ...(item.kind === 'field' && {
      defaultValue: read(item.fieldId, item.defaultValue)
    }),
    showIf: showIf && { ...showIf, value: read(showIf.fieldId, showIf.value) }
  })
}

export const moveItem = (
  layer: LayerRef,
  id: string,
  step: 1 | -1
): Promise<void> =>
  changeForm(layer, form => {
    const items = [...form.items]
    const from = items.findIndex(item => itemId(item) === id)
    if (from >= 0 && items[from + step])
      items.splice(from + step, 0, ...items.splice(from, 1))
    return { items }
  })

export const addSection = (layer: LayerRef, label: string): Promise<void> =>
  changeForm(layer, ({ items }) => ({
    items: [...items, { kind: 'section', id: uuid(), label, showIf: null }]
  }))

export const removeSection = (layer: LayerRef, id: string): Promise<void> =>
  changeForm(layer, ({ items }) => ({
    items: items.filter(item => itemId(item) !== id)
  }))

export const addPlannedField = async (
  layer: LayerRef,
  plan: FieldPlan
): Promise<void> => {
  const fieldId = await addField(layer, {
    name: plan.name,
    type: TYPE_BY_WIDGET[plan.widget]
  })
  await replaceItem(layer, questionSchema.parse({ ...plan, fieldId }))
}
