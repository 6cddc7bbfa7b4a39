import Info from 'lucide-react-native/icons/info'
import type { ReactElement } from 'react'

import { openScreen } from '/app/view/navigation'
import { t } from '/locales/translate'
import { List, ListItem } from '/ui/List'

export const AboutLink = (): ReactElement => (
  <List>
    <ListItem
      icon={Info}
      title={t('about.title')}
      subtitle={t('about.summary')}
      onPress={() => openScreen('about', {})}
    />
  </List>
)
