import type { ReactElement } from 'react'
import { ActivityIndicator } from 'react-native'

import { LARGE_TEXT, useStyles, useTheme } from '/app/theme'
import { type Glyph, Icon } from '/ui/Icon'
import { Text } from '/ui/Text'
import { Touchable } from '/ui/Touchable'

import { makeStyles } from './styles'

const INK = {
  primary: 'onPrimary',
  danger: 'onPrimary',
  secondary: 'text',
  text: 'primary'
} as const

export interface ButtonProps {
  label: string
  onPress: () => void
  variant?: keyof typeof INK
  icon?: Glyph
  disabled?: boolean
  busy?: boolean
  /** Shares the width of a row. */
  grow?: boolean
}

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  busy,
  grow
}: ButtonProps): ReactElement => {
  const styles = useStyles(makeStyles)
  const { colors } = useTheme()
  const ink = disabled ? 'textDisabled' : INK[variant]

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        grow && styles.grow,
        grow && label.includes(' ') && styles.wrapping,
        disabled && variant !== 'text' && styles.disabled
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon glyph={icon} color={ink} size={20} />
      )}
      <Text
        variant="strong"
        maxFontSizeMultiplier={LARGE_TEXT}
        color={ink}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  )
}
