import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { MOST_CHROME_SCALE, useStyles } from '/app/theme'
import { Text } from '/ui/Text'

import { makeStyles } from './styles'

export interface FieldProps {
  label: string
  hint?: string
  error?: string | null
  required?: boolean
}

interface FieldFrameProps extends FieldProps {
  focused?: boolean
  children: ReactNode
}

/** The outline, label and message that every field shares. */
export const FieldFrame = ({
  label,
  hint,
  error,
  required,
  focused,
  children
}: FieldFrameProps): ReactElement => {
  const styles = useStyles(makeStyles)
  const ink = error ? 'error' : 'textSecondary'

  return (
    <View style={styles.field}>
      <View
        style={[
          styles.box,
          focused && styles.focused,
          !!error && styles.invalid
        ]}
      >
        {children}
        <Text
          aria-hidden
          variant="caption"
          maxFontSizeMultiplier={MOST_CHROME_SCALE}
          color={focused && !error ? 'primary' : ink}
          numberOfLines={1}
          style={styles.label}
        >
          {required ? `${label} *` : label}
        </Text>
      </View>
      {!!(error || hint) && (
        <Text
          role={error ? 'alert' : undefined}
          variant="small"
          color={ink}
          style={styles.note}
        >
          {error || hint}
        </Text>
      )}
    </View>
  )
}
