import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import Play from 'lucide-react-native/icons/play'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'

import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { EmptyState } from '/ui/EmptyState'
import { IconButton } from '/ui/IconButton'
import { List, ListItem } from '/ui/List'
import { Notice } from '/ui/Notice'
import { Sheet } from '/ui/Sheet'
import { Text } from '/ui/Text'

import { useStory } from './useStory'

export const StoryPanel = (): ReactElement => {
  const { slides, error, layerCount, add, edit, play, showMenu } = useStory()
  const hasSlides = !!slides?.length

  const footer = slides && (
    <>
      <Button
        grow
        variant={hasSlides ? 'secondary' : 'primary'}
        icon={Plus}
        label={t('stories.addSlide')}
        onPress={add}
      />
      {hasSlides && (
        <Button
          grow
          icon={Play}
          label={t('stories.play')}
          onPress={() => play(0)}
        />
      )}
    </>
  )

  return (
    <Sheet title={t('stories.title')} footer={footer}>
      {error && <Notice tone="error" message={error} />}
      {slides?.length === 0 && (
        <EmptyState
          title={t('stories.emptyTitle')}
          message={t('stories.emptyMessage')}
        />
      )}
      {hasSlides && (
        <List>
          {slides.map((slide, index) => (
            <ListItem
              key={slide.id}
              title={slide.title}
              subtitle={t('stories.layerCount', {
                count: layerCount(slide)
              })}
              leading={
                <Text variant="strong" color="primary">
                  {index + 1}
                </Text>
              }
              trailing={
                <IconButton
                  icon={EllipsisVertical}
                  label={t('common.moreFor', { name: slide.title })}
                  onPress={() => showMenu(slide)}
                />
              }
              onPress={() => edit(slide)}
            />
          ))}
        </List>
      )}
    </Sheet>
  )
}
