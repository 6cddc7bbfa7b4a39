import type { ReactElement } from 'react'

import type { ToolRun } from '/app/domain/tools/models/ToolRun'
import { isTool, toolById } from '/app/domain/tools/services/catalog'
import { toolRuns } from '/app/domain/tools/services/toolRuns'
import { useProjectItems } from '/app/view/data'
import { useOpenProject, usePanels } from '/app/view/Map/stage'
import { deviceLocale, t } from '/locales/translate'
import { Badge } from '/ui/Badge'
import { List, ListItem } from '/ui/List'
import { Section } from '/ui/Section'
import type { Tone } from '/ui/tones'

const TONES: Partial<Record<ToolRun['status'], Tone>> = {
  done: 'success',
  failed: 'error'
}

const whenAndWhere = ({ startedAt, location }: ToolRun): string =>
  t('tools.runs.summary', {
    location: t(`tools.location.${location}`),
    time: new Date(startedAt).toLocaleString(deviceLocale, {
      dateStyle: 'medium',
      timeStyle: 'short'
    })
  })

export const RecentRuns = (): ReactElement | null => {
  const { open } = usePanels()
  const { project } = useOpenProject()
  const runs = (useProjectItems(toolRuns, project.id).data ?? [])
    .filter(({ toolId }) => isTool(toolId))
    .reverse()
  if (runs.length === 0) return null

  return (
    <Section title={t('tools.runs.title')}>
      <List>
        {runs.map(run => (
          <ListItem
            key={run.id}
            title={t(toolById(run.toolId).name)}
            subtitle={whenAndWhere(run)}
            badge={
              <Badge
                label={t(`tools.status.${run.status}`)}
                tone={TONES[run.status]}
              />
            }
            onPress={() => open('tool', { toolId: run.toolId, run })}
          />
        ))}
      </List>
    </Section>
  )
}
