import Puzzle from 'lucide-react-native/icons/puzzle'
import type { ReactElement } from 'react'

import { openScreen } from '/app/view/navigation'
import { t } from '/locales/translate'
import { List, ListItem } from '/ui/List'

export const PluginsLink = (): ReactElement => (
  <List>
    <ListItem
      icon={Puzzle}
      title={t('plugins.title')}
      subtitle={t('plugins.settingsHint')}
      onPress={() => openScreen('plugins', {})}
    />
  </List>
)
