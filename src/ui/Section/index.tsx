import type { ReactElement, ReactNode } from 'react'

import { Stack } from '/ui/Stack'
import { Text } from '/ui/Text'

interface SectionProps {
  title: string
  children: ReactNode
}

export const Section = ({ title, children }: SectionProps): ReactElement => (
  <Stack gap="s">
    <Text role="heading" aria-level={2} variant="label" color="textSecondary">
      {title}
    </Text>
    <Stack>{children}</Stack>
  </Stack>
)
