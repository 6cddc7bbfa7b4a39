import Camera from 'lucide-react-native/icons/camera'
import type { ReactElement } from 'react'

import { useStyles } from '/app/theme'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Icon } from '/ui/Icon'
import { Notice } from '/ui/Notice'
import { Row, Stack } from '/ui/Stack'
import { Touchable } from '/ui/Touchable'

import { makeStyles } from './styles'
import type { Photos } from './usePhotos'
import type { Saving } from './useSaving'

interface FormFooterProps {
  saving: Saving
  photos: Photos
  offersNext: boolean
  draftError: string | null
}

/** All that one observation needs is under the thumb, and so is any failure to store it. */
export const FormFooter = ({
  saving,
  photos,
  offersNext,
  draftError
}: FormFooterProps): ReactElement => {
  const styles = useStyles(makeStyles)
  const isBusy = saving.isBusy || photos.isBusy
  const canTake = photos.hasRoom && !isBusy
  const error = saving.error ?? draftError

  return (
    <Stack grow gap="s">
      {error && (
        <Notice
          tone="error"
          title={t(
            saving.error
              ? 'collecting.form.failed'
              : 'collecting.form.draftFailed'
          )}
          message={error}
        />
      )}
      <Row>
        {photos.hasCamera && (
          <Touchable
            aria-label={t('collecting.photos.take')}
            disabled={!canTake}
            onPress={photos.take}
            style={styles.camera}
          >
            <Icon glyph={Camera} color={canTake ? 'text' : 'textDisabled'} />
          </Touchable>
        )}
        {offersNext && (
          <Button
            grow
            variant="secondary"
            label={t('collecting.form.saveAndNext')}
            disabled={isBusy}
            onPress={() => saving.save('next')}
          />
        )}
        <Button
          grow
          label={t('common.save')}
          disabled={isBusy}
          onPress={() => saving.save('close')}
        />
      </Row>
    </Stack>
  )
}
