import { useFocusEffect } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useCallback, useEffect, useMemo, useState } from 'react'

import { readProject } from '/app/domain/projects/services'
import { useLayers } from '/app/view/data'
import type { ScreenProps } from '/app/view/routes'
import { onSystemBack } from '/libs/systemBack'
import { errorText } from '/locales/translate'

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
        project.data && layers.data
          ? { project: project.data, layers: layers.data }
          : null,
      [project.data, layers.data]
    ),
    error: failure && errorText(failure)
  }
}
