import type { Entry, FormField } from '/app/domain/collecting/models/Answer'
import type { FieldProps } from '/ui/FieldFrame'

export interface FieldInputProps {
  formField: FormField
  /** Read it with `checkEntry` before storing it: a number is still the text that was typed. */
  entry: Entry
  onChange: (entry: Entry) => void
  error?: string | null
  autoFocus?: boolean
  onBlur?: () => void
  /** The keyboard's Enter. */
  onSubmit?: () => void
}

export interface WidgetProps extends FieldInputProps {
  frame: FieldProps
}
