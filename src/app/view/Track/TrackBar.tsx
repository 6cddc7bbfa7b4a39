import ChevronDown from 'lucide-react-native/icons/chevron-down'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'

import {
  pauseRecording,
  type Recording,
  resumeRecording
} from '/app/domain/position/services/recorder'
import { space } from '/app/theme'
import { useSettings } from '/app/view/data'
import { gpsText } from '/app/view/Position/positionText'
import { location } from '/libs/location'
import { t } from '/locales/translate'
import { Bar } from '/ui/Bar'
import { Button } from '/ui/Button'
import { IconButton } from '/ui/IconButton'
import { Notice } from '/ui/Notice'
import { Row, Stack } from '/ui/Stack'
import { Text } from '/ui/Text'

import { recordingText } from './recordingText'
import { useTrackBar } from './useTrackBar'

export const TrackBar = ({
  recording
}: {
  recording: Recording
}): ReactElement => {
  const { units } = useSettings()
  const { gps, isBusy, error, finish, discard, hide } = useTrackBar(recording)
  const { track, isPaused } = recording

  return (
    <Bar label={t('collecting.track.title')}>
      <Row>
        <Stack grow gap="none" style={{ paddingLeft: space.s }}>
          <Text variant="title">{recordingText(recording, units)}</Text>
          <Text variant="small" color="textSecondary">
            {t('collecting.track.points', { count: track.points.length })}
            {' · '}
            {gpsText(gps, track.filters.accuracyLimitM, units)}
          </Text>
        </Stack>
        <IconButton
          icon={Trash}
          label={t('collecting.track.discard')}
          onPress={discard}
        />
        <IconButton
          icon={ChevronDown}
          label={t('collecting.track.hide')}
          onPress={hide}
        />
      </Row>
      {error && <Notice tone="error" message={error} />}
      {!location.worksInBackground && !isPaused && (
        <Notice message={t('collecting.track.stayOpen')} />
      )}
      <Row>
        <Button
          grow
          variant="secondary"
          icon={isPaused ? Play : Pause}
          label={t(
            isPaused ? 'collecting.track.resume' : 'collecting.track.pause'
          )}
          disabled={isBusy}
          onPress={isPaused ? resumeRecording : pauseRecording}
        />
        <Button
          grow
          label={t('collecting.track.finish')}
          busy={isBusy}
          onPress={finish}
        />
      </Row>
    </Bar>
  )
}
