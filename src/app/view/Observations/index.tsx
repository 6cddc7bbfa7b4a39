import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import { type ReactElement, useState } from 'react'

import { newestObservations } from '/app/domain/collecting/services/projectObservations'
import { isFeatureLayer } from '/app/domain/layers/models/Layer'
import { useProjectQuery } from '/app/view/data'
import { DraftList } from '/app/view/DraftOffer/DraftList'
import { useOpenProject, usePanels } from '/app/view/Map/stage'
import { errorText, t } from '/locales/translate'
import { Button } from '/ui/Button'
import { EmptyState } from '/ui/EmptyState'
import { List, ListItem } from '/ui/List'
import { Notice } from '/ui/Notice'
import { Progress } from '/ui/Progress'
import { Sheet } from '/ui/Sheet'

import { RecordRow } from './RecordRow'

const PAGE = 30

export const ObservationsPanel = (): ReactElement => {
  const panels = usePanels()
  const { project, layers } = useOpenProject()
  const [limit, setLimit] = useState(PAGE)
  const { data, error, isPending } = useProjectQuery(
    'across',
    project.id,
    ['observations', limit, layers.map(layer => layer.id)],
    () => newestObservations(layers.filter(isFeatureLayer), limit + 1)
  )

  return (
    <Sheet title={t('collecting.observations.title')}>
      <DraftList />
      {isPending && <Progress />}
      {error && <Notice tone="error" message={errorText(error)} />}
      {data?.length === 0 && (
        <EmptyState
          icon={ClipboardList}
          title={t('collecting.observations.emptyTitle')}
          message={t('collecting.observations.emptyMessage')}
        >
          <Button
            label={t('collecting.collect.title')}
            onPress={() => panels.replace('collect', {})}
          />
        </EmptyState>
      )}
      {data && data.length > 0 && (
        <List>
          {data.slice(0, limit).map(({ layer, feature }) => (
            <RecordRow
              key={`${layer.id}/${feature.id}`}
              detailed
              layer={layer}
              feature={feature}
            />
          ))}
          {data.length > limit && (
            <ListItem
              title={t('collecting.observations.more')}
              onPress={() => setLimit(limit + PAGE)}
            />
          )}
        </List>
      )}
    </Sheet>
  )
}
