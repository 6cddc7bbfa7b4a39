import Images from 'lucide-react-native/icons/images'
import type { ReactElement } from 'react'

import { MAX_PHOTOS } from '/app/domain/collecting/models/Observation'
import { PhotoStrip } from '/app/view/PhotoStrip'
import { t } from '/locales/translate'
import { Chip } from '/ui/Chip'
import { Notice } from '/ui/Notice'
import { Progress } from '/ui/Progress'
import { Row, Stack } from '/ui/Stack'
import { Text } from '/ui/Text'

import type { Photos } from './usePhotos'

interface PhotoSectionProps {
  projectId: string
  photos: Photos
}

export const PhotoSection = ({
  projectId,
  photos: { names, hasRoom, hasCamera, isBusy, error, pick, remove }
}: PhotoSectionProps): ReactElement => (
  <Stack gap="s">
    <Row>
      <Stack grow gap="none">
        <Text variant="label">
          {t('collecting.photos.count', {
            taken: names.length,
            max: MAX_PHOTOS
          })}
        </Text>
        {!hasCamera && (
          <Text variant="small" color="textSecondary">
            {t('collecting.photos.noCamera')}
          </Text>
        )}
      </Stack>
      <Chip
        icon={Images}
        label={t('collecting.photos.pick')}
        disabled={!hasRoom || isBusy}
        onPress={pick}
      />
    </Row>
    <PhotoStrip projectId={projectId} names={names} onRemove={remove} />
    {isBusy && <Progress label={t('collecting.photos.adding')} />}
    {error && (
      <Notice
        tone="error"
        title={t('collecting.photos.failed')}
        message={error}
      />
    )}
  </Stack>
)
