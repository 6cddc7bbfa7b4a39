import { useQuery } from '@tanstack/react-query'

import type { SavedArea } from '/app/domain/offline/models/SavedArea'
import { listAreas } from '/app/domain/offline/services/areaFiles'
import { onAreasChange } from '/app/domain/offline/services/downloadStates'
import { queryClient } from '/app/view/data/queryClient'

const NONE: SavedArea[] = []

onAreasChange(projectId => {
  const queryKey = ['savedAreas', projectId]
  void queryClient
    .cancelQueries({ queryKey })
    .then(() => queryClient.invalidateQueries({ queryKey }))
})

export const useSavedAreas = (projectId: string): SavedArea[] =>
  useQuery({
    queryKey: ['savedAreas', projectId],
    queryFn: () => listAreas(projectId)
  }).data ?? NONE
