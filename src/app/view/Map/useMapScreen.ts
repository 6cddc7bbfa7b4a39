import { useFocusEffect } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useCallback, useEffect, useMemo, useState } from 'react'

import { readProject } from '/app/domain/projects/services'
import { useLayers } from '/app/view/data'
import type { ScreenProps } from '/app/view/routes'
import { onSystemBack } from '/libs/systemBack'
import { errorText } from '/locales/translate'
import { useSignal } from '/ui/signal'

import type { OpenProject } from './stage/contexts'
import { createStage, type Stage } from './stage/createStage'

interface MapScreenState {
  stage: Stage
  openProject: OpenProject | null
  error: string | null
}

export const useMapScreen = ({
  projectId,
  panel
}: ScreenProps['map']): MapScreenState => {
  const [stage] = useState(createStage)
  const { panels } = stage
  const project = useQuery({
    queryKey: ['project', projectId],
    queryFn: () => readProject(projectId)
  })
  const layers = useLayers(projectId)
  const presentedIds = useSignal(stage.presentation)?.visibleLayerIds
  const shownLayers = useMemo(
    () =>
      presentedIds
        ? layers.data?.map(layer => {
            const visible = presentedIds.includes(layer.id)
            return visible === layer.visible ? layer : { ...layer, visible }
          })
        : layers.data,
    [layers.data, presentedIds]
  )

  useEffect(() => {
    if (panel) panels.start(panel.name, panel.props)
  }, [panel, panels])

  useFocusEffect(
    useCallback(
      () =>
        onSystemBack(() => {
          const handled = panels.entries.get().length > 0
          if (handled) panels.leave(panels.close)
          return handled
        }),
      [panels]
    )
  )

  const failure = project.error ?? layers.error
  return {
    stage,
    openProject: useMemo(
      () =>
        project.data && shownLayers
          ? { project: project.data, layers: shownLayers }
          : null,
      [project.data, shownLayers]
    ),
    error: failure && errorText(failure)
  }
}
