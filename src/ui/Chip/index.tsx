import type { ReactElement } from 'react'

import { useStyles } from '/app/theme'
import { type Glyph, Icon } from '/ui/Icon'
import { Text } from '/ui/Text'
import { Touchable } from '/ui/Touchable'

import { makeStyles } from './styles'

interface ChipProps {
  label: string
  onPress: () => void
  /** Leave it out for a chip that is only an action. */
  selected?: boolean
  role?: 'radio' | 'checkbox'
  icon?: Glyph
  disabled?: boolean
}

export const Chip = ({
  label,
  onPress,
  selected,
  role = 'checkbox',
  icon,
  disabled
}: ChipProps): ReactElement => {
  const styles = useStyles(makeStyles)
  const ink = selected ? 'onPrimary' : disabled ? 'textDisabled' : 'text'

  return (
    <Touchable
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon glyph={icon} color={ink} size={18} />}
      <Text variant="small" color={ink} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}
