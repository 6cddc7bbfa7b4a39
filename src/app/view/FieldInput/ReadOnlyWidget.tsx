import type { ReactElement } from 'react'

import { formatValue } from '/app/domain/collecting/services/formatValue'
import { t } from '/locales/translate'
import { Stack } from '/ui/Stack'
import { Text } from '/ui/Text'

import type { WidgetProps } from './types'

export const ReadOnlyWidget = ({
  formField,
  frame,
  entry
}: WidgetProps): ReactElement => (
  <Stack gap="none">
    <Text variant="small" color="textSecondary">
      {frame.label}
    </Text>
    <Text>{formatValue(formField.field.type, entry) || t('common.none')}</Text>
    {!!frame.error && (
      <Text role="alert" variant="small" color="error">
        {frame.error}
      </Text>
    )}
  </Stack>
)
