import { type ReactElement, useState } from 'react'

import { walkableLayers } from '/app/domain/collecting/services/collectLayers'
import { LayerChoice } from '/app/view/Collect/LayerChoice'
import { useOpenProject, usePanels } from '/app/view/Map/stage'
import { showOnMap } from '/app/view/navigation'
import type { CollectingPanels } from '/app/view/routes/collecting'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Notice } from '/ui/Notice'
import { Sheet } from '/ui/Sheet'

import { TrackBar } from './TrackBar'
import { TrackSetup } from './TrackSetup'
import { useRecording } from './useRecording'

export const RecordTrackPanel = ({
  layerId
}: CollectingPanels['recordTrack']): ReactElement => {
  const panels = usePanels()
  const { project, layers: all } = useOpenProject()
  const recording = useRecording()
  const [chosenId, setChosenId] = useState(layerId)
  const layers = walkableLayers(all)
  const layer = layers.find(({ id }) => id === chosenId)

  if (recording) {
    const { projectId } = recording.track.layer
    return projectId === project.id ? (
      <TrackBar recording={recording} />
    ) : (
      <Sheet title={t('collecting.track.title')}>
        <Notice message={t('collecting.track.elsewhere')} />
        <Button
          label={t('collecting.track.show')}
          onPress={() =>
            showOnMap(projectId, { name: 'recordTrack', props: {} })
          }
        />
      </Sheet>
    )
  }
  return layer ? (
    <TrackSetup layer={layer} />
  ) : (
    <LayerChoice
      title={t('collecting.track.title')}
      emptyTitle={t('collecting.track.emptyTitle')}
      layers={layers}
      onChoose={({ id }) => setChosenId(id)}
      onNewLayer={() => panels.replace('newLayer', { next: 'recordTrack' })}
    />
  )
}
