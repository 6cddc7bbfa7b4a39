import Puzzle from 'lucide-react-native/icons/puzzle'
import type { ReactElement } from 'react'

import type { Command, Plugin } from '/app/domain/plugins/models/Plugin'
import { openProjectId, openScreen } from '/app/view/navigation'
import { t } from '/locales/translate'
import { ListItem } from '/ui/List'

interface CommandItemProps {
  plugin: Plugin
  command: Command
  subtitle?: string
}

export const CommandItem = ({
  plugin,
  command,
  subtitle
}: CommandItemProps): ReactElement => {
  const projectId = openProjectId()
  const ids = { pluginId: plugin.id, commandId: command.id }

  return (
    <ListItem
      icon={Puzzle}
      title={command.title}
      subtitle={projectId ? subtitle : t('plugins.openProject')}
      disabled={!projectId}
      onPress={() =>
        projectId && openScreen('pluginCommand', { projectId, ...ids })
      }
    />
  )
}
