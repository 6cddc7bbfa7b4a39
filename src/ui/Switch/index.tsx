import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useStyles } from '/app/theme'
import { Text } from '/ui/Text'
import { Touchable } from '/ui/Touchable'

import { makeStyles } from './styles'

interface SwitchProps {
  label: string
  hint?: string
  value: boolean
  onChange: (value: boolean) => void
  disabled?: boolean
}

/** The whole row is the target, which a gloved thumb needs. */
export const Switch = ({
  label,
  hint,
  value,
  onChange,
  disabled
}: SwitchProps): ReactElement => {
  const styles = useStyles(makeStyles)

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text color={disabled ? 'textDisabled' : 'text'}>{label}</Text>
        {!!hint && (
          <Text variant="small" color="textSecondary">
            {hint}
          </Text>
        )}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  )
}
