import Footprints from 'lucide-react-native/icons/footprints'
import { type ReactElement, useMemo } from 'react'

import { walkedParts } from '/app/domain/position/services/trackShape'
import { useSettings } from '/app/view/data'
import { useMapSources, usePanels } from '/app/view/Map/stage'
import { markerSource } from '/app/view/Position/markerSource'
import { useHasPanel } from '/app/view/Position/useHasPanel'
import { Chip } from '/ui/Chip'
import { Row } from '/ui/Stack'

import { recordingText } from './recordingText'
import { useRecording } from './useRecording'

/** Draws the track being recorded, and leads back to its controls. */
export const TrackCompanion = (): ReactElement | null => {
  const { units } = useSettings()
  const panels = usePanels()
  const hasPanel = useHasPanel()
  const recording = useRecording()
  const points = recording?.track.points

  useMapSources(
    'highlight',
    useMemo(() => {
      const tip = points?.at(-1)
      if (!points || !tip) return []
      const coordinates = walkedParts(points).map(part =>
        part.map(point => point.lonLat)
      )
      return [
        markerSource('track', [
          { type: 'MultiLineString', coordinates },
          { type: 'Point', coordinates: tip.lonLat }
        ])
      ]
    }, [points])
  )

  if (!recording || hasPanel) return null
  return (
    <Row pointerEvents="box-none">
      <Chip
        icon={Footprints}
        label={recordingText(recording, units)}
        onPress={() => panels.open('recordTrack', {})}
      />
    </Row>
  )
}
