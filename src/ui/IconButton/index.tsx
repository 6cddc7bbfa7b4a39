import type { ReactElement } from 'react'

import { useStyles } from '/app/theme'
import { type Glyph, Icon } from '/ui/Icon'
import { Text } from '/ui/Text'
import { Touchable } from '/ui/Touchable'

import { makeStyles } from './styles'

interface IconButtonProps {
  icon: Glyph
  label: string
  onPress: () => void
  /** Shows the label under the icon, as in a toolbar. */
  captioned?: boolean
  /** Gives up its margins, for a row on a small phone. */
  narrow?: boolean
  /** Stands by itself over the map. */
  floating?: boolean
  active?: boolean
  disabled?: boolean
}

export const IconButton = ({
  icon,
  label,
  onPress,
  captioned,
  narrow,
  floating,
  active,
  disabled
}: IconButtonProps): ReactElement => {
  const styles = useStyles(makeStyles)
  const ink = disabled ? 'textDisabled' : active ? 'primary' : 'text'

  return (
    <Touchable
      aria-label={label}
      aria-pressed={active}
      // Phones have no `aria-pressed`.
      accessibilityState={{ selected: active }}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        captioned && styles.captioned,
        narrow && styles.narrow,
        floating && styles.floating,
        active && styles.active
      ]}
    >
      <Icon glyph={icon} color={ink} />
      {captioned && (
        <Text
          variant="caption"
          color={ink}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </Text>
      )}
    </Touchable>
  )
}
