import type { Entries } from '/app/domain/collecting/models/Answer'
import { checkEntry } from '/app/domain/collecting/services/checkEntry'
import {
  formFields,
  type FormSource,
  itemId
} from '/app/domain/collecting/services/layerForm'
import { visibleItems } from '/app/domain/collecting/services/visibility'
import type { Props } from '/app/domain/features/models/Feature'
import type { Message } from '/errors/UserError'

export interface CheckedForm {
  /** The values to write. */
  props: Props
  /** By field id, in the form's order. */
  errors: Record<string, Message>
}

const shownIds = (source: FormSource, entries: Entries): Set<string> =>
  new Set(visibleItems(source, entries).map(itemId))

/**
 * With `stored`, the entries are changes to a saved feature: a value that nobody touched is
 * neither judged nor rewritten, and a hidden one is cleared only if these changes hid it.
 */
export const checkForm = (
  source: FormSource,
  entries: Entries,
  stored?: Props
): CheckedForm => {
  const shown = shownIds(source, { ...stored, ...entries })
  const shownBefore = stored && shownIds(source, stored)
  const checked: CheckedForm = { props: {}, errors: {} }

  for (const formField of formFields(source)) {
    const { id } = formField.field
    const before = stored?.[id] ?? null
    const entry = entries[id] === undefined ? before : entries[id]

    if (!shown.has(id)) {
      if (before !== null && shownBefore?.has(id)) checked.props[id] = null
    } else if (before === null || entry !== before) {
      const { value, error } = checkEntry(formField, entry)
      if (error) checked.errors[id] = error
      else if (value !== before) checked.props[id] = value
    }
  }
  return checked
}
