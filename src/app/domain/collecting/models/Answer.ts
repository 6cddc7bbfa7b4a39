import type { Message } from '/errors/UserError'
import type { FieldDefinition, FieldValue } from '/geo/fields'

import type { Question } from './Form'

/** A field together with the way that the form asks for it. */
export interface FormField {
  field: FieldDefinition
  question: Question
}

/** What a widget holds: a stored value, or text as it was typed, such as `1,` on the way to `1,5`. */
export type Entry = FieldValue

/** By field id. */
export type Entries = Record<string, Entry>

/** An entry once it is read: the value to store, or why there is none. */
export type Answer =
  | { value: FieldValue; error?: undefined }
  | { value?: undefined; error: Message }
