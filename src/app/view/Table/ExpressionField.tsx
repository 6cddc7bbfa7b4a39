import type { ReactElement } from 'react'

import { ExpressionError } from '/app/domain/table/services/expression/tokens'
import { space } from '/app/theme'
import { errorText } from '/locales/translate'
import { Stack } from '/ui/Stack'
import { Text } from '/ui/Text'
import { TextField } from '/ui/TextField'

const CONTEXT = 24
const FAULT = { textDecorationLine: 'underline' } as const
const QUOTE = { paddingHorizontal: space.m }

interface ExpressionFieldProps {
  label: string
  hint: string
  text: string
  error: unknown
  onChange: (text: string) => void
}

/** A field for an expression, which points at a mistake in it. */
export const ExpressionField = ({
  text,
  error,
  onChange,
  ...frame
}: ExpressionFieldProps): ReactElement => {
  const place = error instanceof ExpressionError ? error.place : null

  return (
    <Stack gap="xs">
      <TextField
        {...frame}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        value={text}
        error={error ? errorText(error) : null}
        onChangeText={onChange}
      />
      {place && (
        <Text aria-hidden variant="small" numberOfLines={3} style={QUOTE}>
          {place.start > CONTEXT && '…'}
          {text.slice(Math.max(0, place.start - CONTEXT), place.start)}
          <Text variant="label" color="error" style={FAULT}>
            {text.slice(place.start, place.end) || ' ? '}
          </Text>
          {text.slice(place.end, place.end + CONTEXT)}
        </Text>
      )}
    </Stack>
  )
}
