import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTheme } from '/app/theme'
import { type Glyph, Icon } from '/ui/Icon'
import { Text } from '/ui/Text'
import { type Tone, TONES } from '/ui/tones'

import { styles } from './styles'

interface BadgeProps {
  label: string
  tone?: Tone
  icon?: Glyph
}

export const Badge = ({
  label,
  tone = 'info',
  icon
}: BadgeProps): ReactElement => {
  const { colors } = useTheme()
  const { ink, ground } = TONES[tone]

  return (
    <View style={[styles.badge, { backgroundColor: colors[ground] }]}>
      {icon && <Icon glyph={icon} color={ink} size={16} />}
      <Text variant="label" color={ink}>
        {label}
      </Text>
    </View>
  )
}
