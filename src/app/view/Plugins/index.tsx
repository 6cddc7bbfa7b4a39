import FileUp from 'lucide-react-native/icons/file-up'
import Server from 'lucide-react-native/icons/server'
import type { ReactElement } from 'react'

import { hostOf } from '/app/domain/sources/services/address'
import { goBack } from '/app/view/navigation'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { List, ListItem } from '/ui/List'
import { Notice } from '/ui/Notice'
import { Screen } from '/ui/Screen'
import { Text } from '/ui/Text'

import { editModelEndpoint } from './ModelDialog'
import { PluginCard } from './PluginCard'
import { useModelEndpoint } from './queries'
import { usePlugins } from './usePlugins'

export const PluginsScreen = (): ReactElement => {
  const { plugins, error, install, enable, remove } = usePlugins()
  const endpoint = useModelEndpoint()

  return (
    <Screen
      ground
      title={t('plugins.title')}
      onBack={goBack}
      footer={
        <Button
          grow
          icon={FileUp}
          label={t('plugins.install.action')}
          onPress={install}
        />
      }
    >
      {error !== null && <Notice tone="error" message={error} />}
      <Text variant="small" color="textSecondary">
        {t('plugins.about')}
      </Text>
      {plugins?.map(plugin => (
        <PluginCard
          key={plugin.id}
          plugin={plugin}
          onEnable={enabled => enable(plugin, enabled)}
          onRemove={() => remove(plugin)}
        />
      ))}
      {endpoint !== undefined && (
        <List>
          <ListItem
            icon={Server}
            title={t('plugins.model.title')}
            subtitle={
              endpoint
                ? `${endpoint.model} · ${hostOf(endpoint.url)}`
                : t('plugins.model.notSet')
            }
            onPress={() => editModelEndpoint(endpoint)}
          />
        </List>
      )}
    </Screen>
  )
}
