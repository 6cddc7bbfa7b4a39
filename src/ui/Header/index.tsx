import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import X from 'lucide-react-native/icons/x'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { MOST_CHROME_SCALE } from '/app/theme'
import { t } from '/locales/translate'
import { IconButton } from '/ui/IconButton'
import { Text } from '/ui/Text'

import { styles } from './styles'

export interface HeaderProps {
  title: string
  subtitle?: string
  onBack?: () => void
  onClose?: () => void
  /** Icon buttons, after the title. */
  actions?: ReactNode
}

export const Header = ({
  title,
  subtitle,
  onBack,
  onClose,
  actions
}: HeaderProps): ReactElement => (
  <View style={styles.header}>
    {onBack && (
      <IconButton icon={ArrowLeft} label={t('common.back')} onPress={onBack} />
    )}
    <View style={[styles.titles, !onBack && styles.indented]}>
      <Text
        role="heading"
        variant="title"
        maxFontSizeMultiplier={MOST_CHROME_SCALE}
        numberOfLines={2}
      >
        {title}
      </Text>
      {!!subtitle && (
        <Text
          variant="small"
          color="textSecondary"
          numberOfLines={2}
          maxFontSizeMultiplier={MOST_CHROME_SCALE}
        >
          {subtitle}
        </Text>
      )}
    </View>
    {actions}
    {onClose && (
      <IconButton icon={X} label={t('common.close')} onPress={onClose} />
    )}
  </View>
)
