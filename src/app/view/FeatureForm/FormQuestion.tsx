import { memo, type ReactElement, useState } from 'react'
import { View } from 'react-native'

import type { Entry, FormField } from '/app/domain/collecting/models/Answer'
import { FieldInput } from '/app/view/FieldInput'

import type { FormScroll } from './useFormScroll'

interface FormQuestionProps extends FormField {
  entry: Entry
  error: string | null
  /** Otherwise the error shows only once the field has been left with one. */
  showsError: boolean
  onChange: (fieldId: string, entry: Entry) => void
  register?: FormScroll['register']
}

const Question = ({
  field,
  question,
  entry,
  error,
  showsError,
  onChange,
  register
}: FormQuestionProps): ReactElement => {
  const [wasLeft, setWasLeft] = useState(false)
  return (
    <View ref={register?.(field.id)} collapsable={false}>
      <FieldInput
        formField={{ field, question }}
        entry={entry}
        error={showsError || wasLeft ? error : null}
        onChange={next => onChange(field.id, next)}
        onBlur={() => error && setWasLeft(true)}
      />
    </View>
  )
}

/** Memoized, so that a keystroke draws one field of a long form. */
export const FormQuestion = memo(Question)
