import type { ReactElement } from 'react'

import { entryText } from '/app/domain/collecting/services/formatValue'
import { TextField } from '/ui/TextField'

import type { WidgetProps } from './types'

export const TextWidget = ({
  formField: { question },
  frame,
  entry,
  autoFocus,
  onChange,
  onBlur,
  onSubmit
}: WidgetProps): ReactElement => {
  const text = entryText(entry)
  const isProse = question.widget === 'longText'
  // A one-line input would drop the line breaks of an imported value.
  const multiline = isProse || text.includes('\n')

  return (
    <TextField
      {...frame}
      value={text}
      multiline={multiline}
      autoFocus={autoFocus}
      // Species and asset codes are in no dictionary.
      autoCorrect={isProse}
      autoComplete="off"
      autoCapitalize={question.pattern ? 'none' : 'sentences'}
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={multiline ? undefined : onSubmit}
    />
  )
}
