import type { ReactElement } from 'react'

import { t } from '/locales/translate'
import { List } from '/ui/List'
import { Section } from '/ui/Section'

import { CommandItem } from './CommandItem'
import { usePluginList } from './queries'

/** The commands of the plugins that are on, for the catalog of tools. */
export const PluginCommands = (): ReactElement | null => {
  const plugins = usePluginList().data?.filter(({ enabled }) => enabled)
  if (!plugins?.length) return null

  return (
    <Section title={t('plugins.title')}>
      <List>
        {plugins.flatMap(plugin =>
          plugin.commands.map(command => (
            <CommandItem
              key={`${plugin.id} ${command.id}`}
              subtitle={plugin.name}
              {...{ plugin, command }}
            />
          ))
        )}
      </List>
    </Section>
  )
}
