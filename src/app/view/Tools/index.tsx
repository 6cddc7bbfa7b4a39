import type { ReactElement } from 'react'

import { TOOL_GROUPS } from '/app/domain/tools/models/Tool'
import { TOOLS } from '/app/domain/tools/services/catalog'
import { usePanels } from '/app/view/Map/stage'
import { PluginCommands } from '/app/view/Plugins/PluginCommands'
import { t } from '/locales/translate'
import { List, ListItem } from '/ui/List'
import { Section } from '/ui/Section'
import { Sheet } from '/ui/Sheet'

import { RecentRuns } from './RecentRuns'

export const ToolsPanel = (): ReactElement => {
  const { open } = usePanels()

  return (
    <Sheet title={t('map.tools')} size="full">
      {TOOL_GROUPS.map(group => (
        <Section key={group} title={t(`tools.groups.${group}`)}>
          <List>
            {TOOLS.filter(tool => tool.group === group).map(tool => (
              <ListItem
                key={tool.id}
                title={t(tool.name)}
                subtitle={t(tool.summary)}
                onPress={() => open('tool', { toolId: tool.id })}
              />
            ))}
          </List>
        </Section>
      ))}
      <PluginCommands />
      <RecentRuns />
    </Sheet>
  )
}
