import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useStyles } from '/app/theme'
import { type Glyph, Icon } from '/ui/Icon'
import { Text } from '/ui/Text'
import { Touchable } from '/ui/Touchable'

import { makeStyles } from './styles'

interface SegmentedProps<Value> {
  /** For screen readers. */
  label: string
  options: readonly { value: Value; label: string; icon?: Glyph }[]
  value: Value
  onChange: (value: Value) => void
  /** The segments switch between views. */
  tabs?: boolean
}

export const Segmented = <Value extends string | number>({
  label,
  options,
  value,
  onChange,
  tabs
}: SegmentedProps<Value>): ReactElement => {
  const styles = useStyles(makeStyles)

  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={styles.group}
    >
      {options.map(option => {
        const selected = option.value === value
        const ink = selected ? 'primary' : 'text'
        return (
          <Touchable
            key={option.value}
            {...(tabs
              ? { role: 'tab', 'aria-selected': selected }
              : { role: 'radio', 'aria-checked': selected })}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            {option.icon && <Icon glyph={option.icon} color={ink} size={18} />}
            <Text
              variant={selected ? 'label' : 'small'}
              color={ink}
              align="center"
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}
