import { Children, type ReactElement, type ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'

import { space, useHasLargeText } from '/app/theme'

interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none'
  /** Takes the free room of its parent. */
  grow?: boolean
}

/** Children one under another. */
export const Stack = ({
  gap = 'm',
  grow,
  style,
  ...props
}: StackProps): ReactElement => (
  <View
    style={[
      { gap: gap === 'none' ? 0 : space[gap] },
      grow && { flex: 1 },
      style
    ]}
    {...props}
  />
)

/** Children side by side. */
export const Row = ({
  gap = 's',
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }): ReactElement => (
  <Stack
    gap={gap}
    style={[
      {
        flexDirection: 'row',
        alignItems: 'center',
        flexWrap: wrap ? 'wrap' : 'nowrap'
      },
      style
    ]}
    {...props}
  />
)

/** Fields that share a row equally, or stand one under another when the text is large. */
export const FieldRow = ({
  children
}: {
  children: ReactNode
}): ReactElement =>
  useHasLargeText() ? (
    <Stack>{children}</Stack>
  ) : (
    <Row>
      {Children.map(children, child => (
        <Stack grow>{child}</Stack>
      ))}
    </Row>
  )
