import type { ReactElement } from 'react'

import type { FormField } from '/app/domain/collecting/models/Answer'
import { plainQuestion } from '/app/domain/collecting/services/layerForm'
import { FieldInput } from '/app/view/FieldInput'
import type { FieldInputProps } from '/app/view/FieldInput/types'

/** Asks for one value of a field, with its widget and none of its rules. */
export const SampleInput = ({
  label,
  formField: { field, question },
  ...input
}: FieldInputProps & { label: string }): ReactElement => {
  const plain = plainQuestion(field)
  const sample: FormField = {
    field,
    question: {
      ...plain,
      label,
      widget: question.widget === 'readOnly' ? plain.widget : question.widget,
      choices: question.choices,
      required: question.widget === 'switch'
    }
  }
  return <FieldInput formField={sample} {...input} />
}
