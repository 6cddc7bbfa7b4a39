import type { ComponentType, ReactElement } from 'react'

import type { Widget } from '/app/domain/collecting/models/Form'
import { rangeMessage } from '/app/domain/collecting/services/checkEntry'
import { labelOf } from '/app/domain/collecting/services/layerForm'
import { hasRange } from '/app/domain/collecting/services/widgets'
import { messageText } from '/locales/translate'

import { ChoiceWidget } from './ChoiceWidget'
import { DateWidget } from './DateWidget'
import { NumberWidget } from './NumberWidget'
import { ReadOnlyWidget } from './ReadOnlyWidget'
import { SwitchWidget } from './SwitchWidget'
import { TextWidget } from './TextWidget'
import type { FieldInputProps, WidgetProps } from './types'

const COMPONENTS: Record<Widget, ComponentType<WidgetProps>> = {
  text: TextWidget,
  longText: TextWidget,
  number: NumberWidget,
  integer: NumberWidget,
  switch: SwitchWidget,
  day: DateWidget,
  dateTime: DateWidget,
  choice: ChoiceWidget,
  multiChoice: ChoiceWidget,
  readOnly: ReadOnlyWidget
}

/** One field, as its layer's form asks for it. */
export const FieldInput = (props: FieldInputProps): ReactElement => {
  const { question } = props.formField
  const Component = COMPONENTS[question.widget]
  // That a count or a length is not negative goes without saying.
  const isObvious = question.min === 0 && question.max === null
  const range =
    hasRange(question.widget) && !isObvious && rangeMessage(question)

  return (
    <Component
      {...props}
      frame={{
        label: labelOf(props.formField),
        hint: question.hint || (range ? messageText(range) : undefined),
        required: question.required,
        error: props.error
      }}
    />
  )
}
