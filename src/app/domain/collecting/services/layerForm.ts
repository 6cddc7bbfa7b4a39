import type { FormField } from '/app/domain/collecting/models/Answer'
import {
  type Form,
  type FormItem,
  formSchema,
  type Question,
  questionSchema
} from '/app/domain/collecting/models/Form'
import { WIDGETS_BY_TYPE } from '/app/domain/collecting/services/widgets'
import type { FieldDefinition } from '/geo/fields'

/** The part of a layer's table that a form is made from. */
export interface FormSource {
  fields: FieldDefinition[]
  form: Form | null
}

export const plainQuestion = ({ id, type }: FieldDefinition): Question =>
  questionSchema.parse({ fieldId: id, widget: WIDGETS_BY_TYPE[type][0] })

export const itemId = (item: FormItem): string =>
  item.kind === 'field' ? item.fieldId : item.id

const alignedForm = ({ fields, form }: FormSource): Form => {
  const designed = form ?? formSchema.parse({})
  const fieldIds = new Set(fields.map(field => field.id))
  const kept = designed.items
    .filter(item => item.kind === 'section' || fieldIds.has(item.fieldId))
    .map(item =>
      item.showIf && !fieldIds.has(item.showIf.fieldId)
        ? { ...item, showIf: null }
        : item
    )
  const asked = new Set(kept.map(itemId))
  const added = fields.filter(field => !asked.has(field.id)).map(plainQuestion)
  return { ...designed, items: [...kept, ...added] }
}

/** A form is asked for several times at each keystroke, and its questions must stay the same objects. */
const known = new WeakMap<FormSource, Form>()

/** The designed form, brought in line with the fields: new ones are added and deleted ones go. */
export const formOf = (source: FormSource): Form => {
  const form = known.get(source) ?? alignedForm(source)
  known.set(source, form)
  return form
}

/** Every field with its question, in the form's order. */
export const formFields = (source: FormSource): FormField[] => {
  const fields = new Map(source.fields.map(field => [field.id, field]))
  return formOf(source).items.flatMap(question => {
    const field = fields.get(itemId(question))
    return field && question.kind === 'field' ? [{ field, question }] : []
  })
}

export const labelOf = ({ field, question }: FormField): string =>
  question.label || field.name
