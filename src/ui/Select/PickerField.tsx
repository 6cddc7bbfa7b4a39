import ChevronDown from 'lucide-react-native/icons/chevron-down'
import type { ReactElement, ReactNode } from 'react'

import { t } from '/locales/translate'
import { FieldFrame, type FieldProps } from '/ui/FieldFrame'
import { type Glyph, Icon } from '/ui/Icon'
import { Text } from '/ui/Text'
import { Touchable } from '/ui/Touchable'

import { styles } from './styles'

interface PickerFieldProps extends FieldProps {
  /** The chosen value; null shows a prompt to choose. */
  text: string | null
  leading?: ReactNode
  icon?: Glyph
  onPress: () => void
}

/** A field whose value is chosen somewhere else, such as in a dialog. */
export const PickerField = ({
  text,
  leading,
  icon = ChevronDown,
  onPress,
  ...frame
}: PickerFieldProps): ReactElement => {
  const shown = text ?? t('common.choose')
  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={`${frame.label}: ${shown}`}
        onPress={() => onPress()}
        style={styles.control}
      >
        {leading}
        <Text
          color={text === null ? 'textSecondary' : 'text'}
          numberOfLines={2}
          style={styles.value}
        >
          {shown}
        </Text>
        <Icon glyph={icon} color="textSecondary" size={20} />
      </Touchable>
    </FieldFrame>
  )
}
