import { type ReactElement, useState } from 'react'
import { Platform } from 'react-native'

import { t } from '/locales/translate'
import { TextField, type TextFieldProps } from '/ui/TextField'

interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: number | null
  /** Called only with a whole reading: a number within the limits, or null for a blank. */
  onChange: (value: number | null) => void
  min?: number
  max?: number
}

const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i

/** The number pads of iOS have no minus, and Android lacks this keypad of iOS. */
const SIGNED_KEYPAD =
  Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation'

export const NumberField = ({
  value,
  onChange,
  min = -Infinity,
  max = Infinity,
  error,
  onBlur,
  ...field
}: NumberFieldProps): ReactElement => {
  // While typing, the text leads: "1," and "-" are on their way to a number.
  const [typing, setTyping] = useState<{
    text: string
    problem: string | null
  } | null>(null)

  const read = (text: string): void => {
    const trimmed = text.trim()
    const number = DECIMAL.test(trimmed)
      ? Number(trimmed.replace(',', '.'))
      : NaN
    let problem: string | null = null
    if (trimmed === '') onChange(null)
    else if (!Number.isFinite(number)) problem = t('common.notANumber')
    else if (number < min) problem = t('common.atLeast', { min })
    else if (number > max) problem = t('common.atMost', { max })
    else onChange(number)
    setTyping({ text, problem })
  }

  return (
    <TextField
      keyboardType={min >= 0 ? 'decimal-pad' : SIGNED_KEYPAD}
      {...field}
      value={typing?.text ?? String(value ?? '')}
      error={typing?.problem ?? error}
      onChangeText={read}
      onBlur={event => {
        setTyping(null)
        onBlur?.(event)
      }}
    />
  )
}
