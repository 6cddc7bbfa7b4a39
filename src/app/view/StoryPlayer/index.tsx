import { type ReactElement, useEffect, useRef } from 'react'
import { type ScrollView, View } from 'react-native'

import { Key, useKeyedLayers } from '/app/view/Legend/Keys'
import type { PanelProps } from '/app/view/routes'
import { SlideText } from '/app/view/Story/SlideText'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Facts } from '/ui/Facts'
import { Sheet } from '/ui/Sheet'

import { useStoryPlayer } from './useStoryPlayer'

export const StoryPlayer = (
  props: PanelProps['storyPlayer']
): ReactElement | null => {
  const { slide, index, inspected, dismiss, show } = useStoryPlayer(props)
  const keyed = useKeyedLayers()
  const count = props.slides.length
  const scroller = useRef<ScrollView>(null)
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false })
  }, [slide, inspected])

  if (!slide) return null
  if (inspected)
    return (
      <Sheet
        scrollRef={scroller}
        title={inspected.title}
        subtitle={inspected.layerName}
        onBack={undefined}
        onClose={dismiss}
        footer={
          <Button
            grow
            label={t('stories.page.backToStory')}
            onPress={dismiss}
          />
        }
      >
        {inspected.facts.length > 0 && <Facts facts={inspected.facts} />}
      </Sheet>
    )

  const footer = (
    <>
      <Button
        grow
        variant="secondary"
        disabled={index === 0}
        label={t('stories.page.previous')}
        onPress={() => show(index - 1)}
      />
      <Button
        grow
        label={t(
          index + 1 < count ? 'stories.page.next' : 'stories.page.finish'
        )}
        onPress={() => show(index + 1)}
      />
    </>
  )
  return (
    <Sheet
      scrollRef={scroller}
      title={slide.title}
      subtitle={t('stories.page.slideOf', { number: index + 1, total: count })}
      footer={footer}
    >
      <SlideText markdown={slide.body} />
      {keyed.length > 0 && (
        <View role="group" aria-label={t('styling.legend')}>
          {keyed.map(layer => (
            <Key key={layer.id} readOnly layer={layer} />
          ))}
        </View>
      )}
    </Sheet>
  )
}
