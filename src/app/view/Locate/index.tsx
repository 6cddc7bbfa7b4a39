import Locate from 'lucide-react-native/icons/locate'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import type { ReactElement } from 'react'

import { t } from '/locales/translate'
import { IconButton } from '/ui/IconButton'

import { useLocate } from './useLocate'

export const LocateButton = (): ReactElement => {
  const { mode, onPress } = useLocate()
  return (
    <IconButton
      floating
      icon={mode === 'off' ? Locate : LocateFixed}
      active={mode === 'following'}
      label={t('map.locate.label')}
      onPress={onPress}
    />
  )
}
