import Footprints from 'lucide-react-native/icons/footprints'
import { type ReactElement, useState } from 'react'
import { v4 as uuid } from 'uuid'

import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { DEFAULT_TRACK_FILTERS } from '/app/domain/position/models/Track'
import {
  loadRecording,
  resumeRecording
} from '/app/domain/position/services/recorder'
import { useSettings } from '/app/view/data'
import { LengthField } from '/app/view/Position/LengthField'
import { gpsText } from '/app/view/Position/positionText'
import { SettingsShortcut } from '/app/view/Position/SettingsShortcut'
import { useGps } from '/app/view/Position/useGps'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Notice } from '/ui/Notice'
import { NumberField } from '/ui/NumberField'
import { Sheet } from '/ui/Sheet'

export const TrackSetup = ({
  layer
}: {
  layer: FeatureLayer
}): ReactElement => {
  const { units } = useSettings()
  const gps = useGps()
  const { form, geometryFamily } = layer.table
  const usualLimitM =
    form?.accuracyLimitM ?? DEFAULT_TRACK_FILTERS.accuracyLimitM
  const [distanceM, setDistanceM] = useState<number | null>(
    DEFAULT_TRACK_FILTERS.minDistanceM
  )
  const [intervalS, setIntervalS] = useState<number | null>(
    DEFAULT_TRACK_FILTERS.minIntervalS
  )
  const [limitM, setLimitM] = useState<number | null>(usualLimitM)
  // The layer's own limit can be tightened here, and not loosened.
  const accuracyLimitM = Math.min(
    limitM || usualLimitM,
    form?.accuracyLimitM ?? Infinity
  )
  const isDenied = gps.fault === 'denied'
  const isGood = gps.fix && gps.fix.accuracyM <= accuracyLimitM

  const start = (): void => {
    loadRecording({
      id: uuid(),
      layer: { id: layer.id, projectId: layer.projectId },
      shape: geometryFamily === 'polygon' ? 'polygon' : 'line',
      filters: {
        minDistanceM: distanceM ?? 0,
        minIntervalS: intervalS ?? 0,
        accuracyLimitM
      },
      points: [],
      chunkCount: 0
    })
    resumeRecording()
  }

  return (
    <Sheet
      title={t('collecting.track.title')}
      subtitle={layer.name}
      footer={
        <Button
          grow
          icon={Footprints}
          label={t('collecting.track.start')}
          disabled={isDenied}
          onPress={start}
        />
      }
    >
      <Notice
        tone={isGood ? 'success' : 'warning'}
        message={gpsText(gps, accuracyLimitM, units)}
      >
        {isDenied && <SettingsShortcut />}
      </Notice>
      <LengthField
        label={t('collecting.track.minDistance')}
        metres={distanceM}
        onChange={setDistanceM}
      />
      <NumberField
        label={t('collecting.track.minInterval')}
        min={0}
        value={intervalS}
        onChange={setIntervalS}
      />
      <LengthField
        label={t('collecting.designer.accuracyLimit')}
        metres={limitM}
        onChange={setLimitM}
      />
    </Sheet>
  )
}
