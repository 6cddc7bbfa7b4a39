import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Download from 'lucide-react-native/icons/download'
import Trash from 'lucide-react-native/icons/trash'
import { type ReactElement, useState } from 'react'

import { photoPath } from '/app/domain/photos/services'
import { useTask } from '/app/view/data'
import { Overlay } from '/libs/overlay'
import { photos } from '/libs/photos'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { IconButton } from '/ui/IconButton'
import { Notice } from '/ui/Notice'
import { Screen } from '/ui/Screen'
import { Row } from '/ui/Stack'

import { ZoomablePhoto } from './ZoomablePhoto'

interface PhotoViewerProps {
  projectId: string
  names: string[]
  name: string
  onShow: (name: string | null) => void
  onRemove?: (name: string) => void
}

export const PhotoViewer = ({
  projectId,
  names,
  name,
  onShow,
  onRemove
}: PhotoViewerProps): ReactElement => {
  const task = useTask()
  const [savedName, setSavedName] = useState<string | null>(null)
  const index = names.indexOf(name)
  const title = t('collecting.photos.numbered', {
    number: index + 1,
    total: names.length
  })
  const close = (): void => onShow(null)

  const saveToGallery = (): void =>
    void task.run(async () => {
      await photos.saveToGallery({ name, path: photoPath(projectId, name) })
      setSavedName(name)
    })

  const stepButton = (step: 1 | -1): ReactElement => (
    <IconButton
      icon={step > 0 ? ChevronRight : ChevronLeft}
      label={t(`collecting.photos.${step > 0 ? 'next' : 'previous'}`)}
      disabled={!names[index + step]}
      onPress={() => onShow(names[index + step] ?? name)}
    />
  )

  return (
    <Overlay label={title} onClose={close}>
      <Screen
        fill
        title={title}
        onClose={close}
        actions={
          onRemove && (
            <IconButton
              icon={Trash}
              label={t('collecting.photos.remove')}
              onPress={() => onRemove(name)}
            />
          )
        }
        footer={
          <Row grow>
            {stepButton(-1)}
            <Button
              grow
              variant="secondary"
              icon={Download}
              label={t('collecting.photos.toGallery')}
              busy={task.running}
              onPress={saveToGallery}
            />
            {stepButton(1)}
          </Row>
        }
      >
        <ZoomablePhoto key={name} projectId={projectId} name={name} />
        {task.error && <Notice tone="error" message={task.error} />}
        {savedName === name && (
          <Notice tone="success" message={t('collecting.photos.inGallery')} />
        )}
      </Screen>
    </Overlay>
  )
}
