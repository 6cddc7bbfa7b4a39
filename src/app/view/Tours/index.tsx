import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import Play from 'lucide-react-native/icons/play'
import Video from 'lucide-react-native/icons/video'
import type { ReactElement } from 'react'

import { tourStore } from '/app/domain/stories/services/tours'
import { useProjectItems } from '/app/view/data'
import { useOpenProject, usePanels } from '/app/view/Map/stage'
import { useOpenIn3d } from '/app/view/Story/useOpenIn3d'
import { errorText, t } from '/locales/translate'
import { Button } from '/ui/Button'
import { EmptyState } from '/ui/EmptyState'
import { IconButton } from '/ui/IconButton'
import { List, ListItem } from '/ui/List'
import { Notice } from '/ui/Notice'
import { Sheet } from '/ui/Sheet'
import { toastError } from '/ui/Toast'

import { showTourMenu } from './tourActions'

export const ToursPanel = (): ReactElement => {
  const projectId = useOpenProject().project.id
  const { open } = usePanels()
  const openIn3d = useOpenIn3d()
  const { data: tours, error } = useProjectItems(tourStore, projectId)

  return (
    <Sheet
      title={t('stories.tours.title')}
      footer={
        <Button
          grow
          icon={Video}
          label={t('stories.tours.record')}
          onPress={() => open('tourRecorder', {})}
        />
      }
    >
      {error && <Notice tone="error" message={errorText(error)} />}
      {tours?.length === 0 && (
        <EmptyState
          title={t('stories.tours.emptyTitle')}
          message={t('stories.tours.emptyMessage')}
        />
      )}
      {!!tours?.length && (
        <List>
          {tours.map(tour => (
            <ListItem
              key={tour.id}
              icon={Play}
              title={tour.name}
              subtitle={t('stories.tours.seconds', {
                seconds: tour.durationMs / 1000
              })}
              trailing={
                <IconButton
                  icon={EllipsisVertical}
                  label={t('common.moreFor', { name: tour.name })}
                  onPress={() =>
                    void showTourMenu(projectId, tour).catch(toastError)
                  }
                />
              }
              onPress={() =>
                openIn3d(!!tour.is3d, () => open('tourPlayer', { tour }))
              }
            />
          ))}
        </List>
      )}
    </Sheet>
  )
}
