import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { useTheme } from '/app/theme'
import { Icon } from '/ui/Icon'
import { Text } from '/ui/Text'
import { type Tone, TONES } from '/ui/tones'

import { styles } from './styles'

interface NoticeProps {
  tone?: Tone
  title?: string
  message: string
  /** Buttons for what to do about it. */
  children?: ReactNode
}

/** An inline error, warning or note. */
export const Notice = ({
  tone = 'info',
  title,
  message,
  children
}: NoticeProps): ReactElement => {
  const { colors } = useTheme()
  const { ink, ground, glyph } = TONES[tone]

  return (
    <View style={[styles.notice, { backgroundColor: colors[ground] }]}>
      <View
        accessible
        role={tone === 'error' ? 'alert' : 'status'}
        style={styles.line}
      >
        <Icon glyph={glyph} color={ink} size={20} />
        <View style={styles.texts}>
          {!!title && <Text variant="label">{title}</Text>}
          <Text variant="small">{message}</Text>
        </View>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  )
}
