import { type ReactElement, useRef } from 'react'
import type { TextInput } from 'react-native'

import {
  MAX_BODY_LENGTH,
  MAX_TITLE_LENGTH
} from '/app/domain/stories/models/Slide'
import type { PanelProps } from '/app/view/routes'
import { SlideText } from '/app/view/Story/SlideText'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Notice } from '/ui/Notice'
import { Section } from '/ui/Section'
import { Sheet } from '/ui/Sheet'
import { Stack } from '/ui/Stack'
import { Switch } from '/ui/Switch'
import { TextField } from '/ui/TextField'

import { useSlideEditor } from './useSlideEditor'

export const SlidePanel = (props: PanelProps['slide']): ReactElement => {
  const { draft, layers, titleError, task, change, showLayer, save } =
    useSlideEditor(props)
  const titleField = useRef<TextInput>(null)

  const footer = (
    <Stack grow gap="s">
      {task.error && <Notice tone="error" message={task.error} />}
      <Button
        busy={task.running}
        label={t('common.save')}
        onPress={() => save() || titleField.current?.focus()}
      />
    </Stack>
  )

  return (
    <Sheet
      title={t(props.isNew ? 'stories.slide.new' : 'stories.slide.edit')}
      subtitle={t('stories.slide.viewHint')}
      footer={footer}
    >
      <TextField
        ref={titleField}
        required
        label={t('stories.slide.title')}
        value={draft.title}
        error={titleError}
        maxLength={MAX_TITLE_LENGTH}
        onChangeText={title => change({ title })}
      />
      <TextField
        multiline
        label={t('stories.slide.body')}
        hint={t('stories.slide.bodyHint')}
        value={draft.body}
        maxLength={MAX_BODY_LENGTH}
        onChangeText={body => change({ body })}
      />
      {layers.length > 0 && (
        <Section title={t('stories.slide.layers')}>
          <Stack gap="none">
            {layers.map(({ id, name }) => (
              <Switch
                key={id}
                label={name}
                value={draft.visibleLayerIds.includes(id)}
                onChange={isShown => showLayer(id, isShown)}
              />
            ))}
          </Stack>
        </Section>
      )}
      {draft.body.trim() !== '' && (
        <Section title={t('stories.slide.preview')}>
          <SlideText markdown={draft.body} />
        </Section>
      )}
    </Sheet>
  )
}
