import type { ReactElement } from 'react'

import { type Manifest, PERMISSIONS } from '/app/domain/plugins/models/Plugin'
import { mayUse } from '/app/domain/plugins/services/permissions'
import { t } from '/locales/translate'
import { List, ListItem } from '/ui/List'
import { Section } from '/ui/Section'
import { Text } from '/ui/Text'

export const PermissionList = ({
  plugin
}: {
  plugin: Manifest
}): ReactElement => (
  <Section title={t('plugins.permissionsTitle')}>
    {plugin.permissions.length === 0 ? (
      <Text>{t('plugins.permissions.none')}</Text>
    ) : (
      <List>
        {PERMISSIONS.filter(one => mayUse(plugin, one)).map(one => (
          <ListItem key={one} title={t(`plugins.permissions.${one}`)} />
        ))}
      </List>
    )}
  </Section>
)
