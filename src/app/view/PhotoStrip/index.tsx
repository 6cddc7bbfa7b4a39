import { type ReactElement, useState } from 'react'

import { t } from '/locales/translate'
import { Row } from '/ui/Stack'
import { Touchable } from '/ui/Touchable'

import { Photo } from './Photo'
import { PhotoViewer } from './PhotoViewer'

const THUMBNAIL = 64

interface PhotoStripProps {
  projectId: string
  names: string[]
  /** Adds Remove to the viewer. */
  onRemove?: (name: string) => void
}

/** Thumbnails that open a viewer. Nothing at all without photos. */
export const PhotoStrip = ({
  projectId,
  names,
  onRemove
}: PhotoStripProps): ReactElement | null => {
  const [shown, setShown] = useState<string | null>(null)
  if (names.length === 0) return null

  const remove =
    onRemove &&
    ((name: string): void => {
      setShown(null)
      onRemove(name)
    })

  return (
    <Row wrap>
      {names.map((name, index) => (
        <Touchable
          key={name}
          aria-label={t('collecting.photos.numbered', {
            number: index + 1,
            total: names.length
          })}
          onPress={() => setShown(name)}
        >
          <Photo projectId={projectId} name={name} size={THUMBNAIL} />
        </Touchable>
      ))}
      {shown && names.includes(shown) && (
        <PhotoViewer
          projectId={projectId}
          names={names}
          name={shown}
          onShow={setShown}
          onRemove={remove}
        />
      )}
    </Row>
  )
}
