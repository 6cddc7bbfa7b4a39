import X from 'lucide-react-native/icons/x'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { t } from '/locales/translate'
import { IconButton } from '/ui/IconButton'
import { Stack } from '/ui/Stack'

import { styles } from './styles'
import type { WidgetProps } from './types'

/** The way back to no value, for a widget that has no text to delete. */
export const Clearable = ({
  frame,
  entry,
  onChange,
  children
}: WidgetProps & { children: ReactNode }): ReactElement => (
  <View style={styles.clearable}>
    <Stack grow>{children}</Stack>
    {entry !== null && (
      <View style={styles.clear}>
        <IconButton
          icon={X}
          label={t('collecting.widgets.clear', { label: frame.label })}
          onPress={() => onChange(null)}
        />
      </View>
    )}
  </View>
)
