import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { Plugin } from '/app/domain/plugins/models/Plugin'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Dialog } from '/ui/Dialog'
import { ask } from '/ui/Dialog/prompts'
import { List } from '/ui/List'
import { Row } from '/ui/Stack'
import { Switch } from '/ui/Switch'
import { Text } from '/ui/Text'

import { CommandItem } from './CommandItem'
import { PermissionList } from './PermissionList'
import { styles } from './styles'

interface PluginCardProps {
  plugin: Plugin
  onEnable: (enabled: boolean) => void
  onRemove: () => void
}

const showPermissions = (plugin: Plugin): void =>
  void ask<null>(close => (
    <Dialog title={plugin.name} onClose={() => close(null)}>
      <PermissionList plugin={plugin} />
    </Dialog>
  ))

export const PluginCard = ({
  plugin,
  onEnable,
  onRemove
}: PluginCardProps): ReactElement => (
  <List>
    <View style={styles.card}>
      <Switch
        label={plugin.name}
        hint={plugin.description}
        value={plugin.enabled}
        onChange={onEnable}
      />
      <Row wrap gap="none">
        <Text variant="small" color="textSecondary" style={styles.origin}>
          {plugin.isBuiltIn
            ? t('plugins.builtIn')
            : t('plugins.version', { version: plugin.version })}
        </Text>
        <Button
          variant="text"
          label={t('plugins.permissionsTitle')}
          onPress={() => showPermissions(plugin)}
        />
        {!plugin.isBuiltIn && (
          <Button
            variant="text"
            label={t('common.remove')}
            onPress={onRemove}
          />
        )}
      </Row>
    </View>
    {plugin.enabled &&
      plugin.commands.map(command => (
        <CommandItem key={command.id} {...{ plugin, command }} />
      ))}
  </List>
)
