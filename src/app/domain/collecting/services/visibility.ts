import type { Entries, FormField } from '/app/domain/collecting/models/Answer'
import type { Condition, FormItem } from '/app/domain/collecting/models/Form'
import { splitChoices } from '/app/domain/collecting/services/choices'
import {
  formFields,
  formOf,
  type FormSource,
  itemId
} from '/app/domain/collecting/services/layerForm'
import { parseValue } from '/app/domain/collecting/services/parseValue'
import type { FieldValue } from '/geo/fields'

const holds = (
  { operator, value: entry }: Condition,
  { field, question }: FormField,
  value: FieldValue
): boolean => {
  if (operator === 'filled') return value !== null
  if (operator === 'blank') return value === null

  const wanted = parseValue(field.type, entry).value ?? null
  if (operator === 'is' || operator === 'isNot') {
    const matches =
      question.widget === 'multiChoice'
        ? splitChoices(wanted).some(one => splitChoices(value).includes(one))
        : value === wanted
    return matches === (operator === 'is')
  }
  if (value === null || wanted === null) return false
  return operator === 'above' ? value > wanted : value < wanted
}

/** The items to show for these entries. A hidden field counts as blank for the items below it. */
export const visibleItems = (
  source: FormSource,
  entries: Entries
): FormItem[] => {
  const asked = new Map(formFields(source).map(one => [one.field.id, one]))
  const hidden = new Set<string>()
  let sectionShown = true

  const isMet = (condition: Condition | null): boolean => {
    const other = condition && asked.get(condition.fieldId)
    if (!condition || !other) return true
    const { id, type } = other.field
    const entry = hidden.has(id) ? null : (entries[id] ?? null)
    return holds(condition, other, parseValue(type, entry).value ?? null)
  }

  return formOf(source).items.filter(item => {
    if (item.kind === 'section') return (sectionShown = isMet(item.showIf))
    const shown = sectionShown && isMet(item.showIf)
    if (!shown) hidden.add(item.fieldId)
    return shown
  })
}

/** The fields that an item may depend on: those above it, so that no two can hide each other. */
export const conditionFields = (
  source: FormSource,
  item: FormItem
): FormField[] => {
  const ids = formOf(source).items.map(itemId)
  const above = ids.slice(0, ids.indexOf(itemId(item)))
  return formFields(source).filter(
    ({ field }) => above.includes(field.id) || field.id === item.showIf?.fieldId
  )
}
