import Square from 'lucide-react-native/icons/square'
import type { ReactElement } from 'react'

import { space } from '/app/theme'
import { t } from '/locales/translate'
import { Bar } from '/ui/Bar'
import { Button } from '/ui/Button'
import { Notice } from '/ui/Notice'
import { Row, Stack } from '/ui/Stack'
import { Text } from '/ui/Text'

import { useRecorder } from './useRecorder'

export const TourRecorder = (): ReactElement => {
  const { seconds, error, stop } = useRecorder()
  return (
    <Bar label={t('stories.tours.recorder')}>
      {error && <Notice tone="error" message={error} />}
      <Row gap="m" style={{ paddingLeft: space.s }}>
        <Stack grow gap="none">
          <Text variant="strong" color="error">
            {t('stories.tours.recording', { seconds })}
          </Text>
          <Text variant="small" color="textSecondary">
            {t('stories.tours.recordingHint')}
          </Text>
        </Stack>
        <Button icon={Square} label={t('stories.page.stop')} onPress={stop} />
      </Row>
    </Bar>
  )
}
