import type { ReactElement, ReactNode } from 'react'

import type { FieldProps } from '/ui/FieldFrame'
import { Row, Stack } from '/ui/Stack'
import { Text } from '/ui/Text'

interface ChipGroupProps extends FieldProps {
  role: 'radiogroup' | 'group'
  children: ReactNode
}

export const ChipGroup = ({
  label,
  hint,
  error,
  required,
  role,
  children
}: ChipGroupProps): ReactElement => {
  const ink = error ? 'error' : 'textSecondary'
  return (
    <Stack gap="xs">
      <Text variant="small" color={ink}>
        {required ? `${label} *` : label}
      </Text>
      <Row wrap role={role} aria-label={label}>
        {children}
      </Row>
      {!!(error || hint) && (
        <Text role={error ? 'alert' : undefined} variant="small" color={ink}>
          {error || hint}
        </Text>
      )}
    </Stack>
  )
}
