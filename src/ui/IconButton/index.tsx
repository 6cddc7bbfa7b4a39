import type { ReactElement } from 'react'

import { MOST_CHROME_SCALE, useStyles } from '/app/theme'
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
  /** Is the view's main action, where its label has no room. */
  filled?: boolean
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
  filled,
  active,
  disabled
}: IconButtonProps): ReactElement => {
  const styles = useStyles(makeStyles)
  const usualInk = filled ? 'onPrimary' : active ? 'primary' : 'text'
  const ink = disabled ? 'textDisabled' : usualInk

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
        // Only a caption of several words can wrap.
        captioned && label.includes(' ') && styles.shrinking,
        narrow && styles.narrow,
        floating && styles.floating,
        filled && styles.filled,
        active && styles.active
      ]}
    >
      <Icon glyph={icon} color={ink} />
      {captioned && (
        <Text
          variant="caption"
          color={ink}
          numberOfLines={2}
          align="center"
          maxFontSizeMultiplier={MOST_CHROME_SCALE}
          style={styles.caption}
        >
          {label}
        </Text>
      )}
    </Touchable>
  )
}
