import { formatValue } from '/app/domain/collecting/services/formatValue'
import {
  formFields,
  type FormSource
} from '/app/domain/collecting/services/layerForm'
import type { Props } from '/app/domain/features/models/Feature'

const SUMMARY_VALUES = 3

/** The first few answers on one line, to tell records apart in a list. Empty if there are none. */
export const summarizeProps = (source: FormSource, props: Props): string =>
  formFields(source)
    .filter(({ field }) => field.type !== 'boolean' && field.type !== 'binary')
    .map(({ field }) => formatValue(field.type, props[field.id] ?? null))
    .filter(Boolean)
    .slice(0, SUMMARY_VALUES)
    .join(' · ')
