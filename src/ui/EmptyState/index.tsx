import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { useStyles } from '/app/theme'
import { type Glyph, Icon } from '/ui/Icon'
import { Text } from '/ui/Text'

import { makeStyles } from './styles'

interface EmptyStateProps {
  icon?: Glyph
  /** In place of an icon. */
  picture?: ReactNode
  title: string
  message?: string
  /** Buttons for what to do next. */
  children?: ReactNode
}

export const EmptyState = ({
  icon,
  picture,
  title,
  message,
  children
}: EmptyStateProps): ReactElement => {
  const styles = useStyles(makeStyles)

  return (
    <View style={styles.state}>
      {picture}
      {icon && (
        <View style={styles.disc}>
          <Icon glyph={icon} color="primary" size={32} />
        </View>
      )}
      <Text role="heading" aria-level={2} variant="title" align="center">
        {title}
      </Text>
      {!!message && (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  )
}
