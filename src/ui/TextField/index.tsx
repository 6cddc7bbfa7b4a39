import { type ReactElement, type ReactNode, type Ref, useState } from 'react'
import { TextInput, type TextInputProps, View } from 'react-native'

import { useStyles, useTheme } from '/app/theme'
import { FieldFrame, type FieldProps } from '/ui/FieldFrame'

import { makeStyles } from './styles'

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>
  /** A unit or a button, at the end of the field. */
  trailing?: ReactNode
}

export const TextField = ({
  label,
  hint,
  error,
  required,
  trailing,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement => {
  const styles = useStyles(makeStyles)
  const { colors } = useTheme()
  const [focused, setFocused] = useState(false)

  return (
    <FieldFrame {...{ label, hint, error, required, focused }}>
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        placeholderTextColor={colors.placeholder}
        style={[styles.input, input.multiline && styles.multiline]}
        onFocus={event => {
          setFocused(true)
          onFocus?.(event)
        }}
        onBlur={event => {
          setFocused(false)
          onBlur?.(event)
        }}
        {...input}
      />
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </FieldFrame>
  )
}
