import X from 'lucide-react-native/icons/x'
import type { ReactElement, ReactNode } from 'react'

import { t } from '/locales/translate'
import { IconButton } from '/ui/IconButton'
import { Row, Stack } from '/ui/Stack'
import { Text } from '/ui/Text'

interface BarHeadingProps {
  title: string
  status: string
  closeLabel?: string
  onClose: () => void
  /** Icon buttons, after the title. */
  children: ReactNode
}

export const BarHeading = ({
  title,
  status,
  closeLabel = t('common.close'),
  onClose,
  children
}: BarHeadingProps): ReactElement => (
  <Row gap="xs">
    <IconButton icon={X} label={closeLabel} onPress={onClose} />
    <Stack grow gap="none">
      <Text role="heading" variant="label" numberOfLines={1}>
        {title}
      </Text>
      <Text
        aria-live="polite"
        variant="small"
        color="textSecondary"
        numberOfLines={2}
      >
        {status}
      </Text>
    </Stack>
    {children}
  </Row>
)
