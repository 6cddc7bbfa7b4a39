import type { Form, FormItem } from '/app/domain/collecting/models/Form'
import { itemId } from '/app/domain/collecting/services/layerForm'
import type { FieldDefinition } from '/geo/fields'
import { messageText, t } from '/locales/translate'

import { rangeMessage } from './checkEntry'
import { itemSummary } from './itemSummary'

/** Every setting of an item, in the designer's words. */
const settingsOf = (item: FormItem): string[] => {
  const settings = itemSummary(item).split(' · ')
  if (item.showIf)
    settings.push(
      `${t(`collecting.operators.${item.showIf.operator}`)} ${item.showIf.value ?? ''}`.trim()
    )
  if (item.kind === 'section') return settings
  const range = rangeMessage(item)
  return [
    ...settings,
    item.hint,
    item.pattern,
    range ? messageText(range) : '',
    String(item.defaultValue ?? ''),
    ...item.choices
  ].filter(Boolean)
}

/** What sets a form apart from another version of it, a line for each item or rule. */
export const formDifferences = (
  form: Form,
  other: Form | null,
  fields: FieldDefinition[]
): string[] => {
  const lines = form.items.flatMap(item => {
    const id = itemId(item)
    const twin = other?.items.find(one => itemId(one) === id)
    if (JSON.stringify(item) === JSON.stringify(twin)) return []
    const name =
      item.label ||
      (fields.find(field => field.id === id)?.name ??
        t('collecting.designer.newField'))
    const shared = twin ? settingsOf(twin) : []
    const own = settingsOf(item).filter(one => !shared.includes(one))
    return own.length > 0 ? `${name}: ${own.join(', ')}` : name
  })
  if (
    form.accuracyLimitM !== null &&
    form.accuracyLimitM !== other?.accuracyLimitM
  )
    lines.push(
      `${t('collecting.designer.accuracyLimit')}: ${form.accuracyLimitM} m`
    )
  if (form.positionOptional && !other?.positionOptional)
    lines.push(t('collecting.designer.positionOptional'))

  const count = form.items.filter(({ kind }) => kind === 'field').length
  return [t('exchange.conflicts.questions', { count }), ...lines]
}
