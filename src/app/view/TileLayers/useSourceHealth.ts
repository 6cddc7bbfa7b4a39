import { skipToken, useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'

import type { Layer } from '/app/domain/layers/models/Layer'
import { isLiveLayer } from '/app/domain/sources/models/TileLayer'
import {
  checkSource,
  type SourceHealth
} from '/app/domain/sources/services/checkSource'
import { queryClient } from '/app/view/data/queryClient'
import { useViewport } from '/app/view/Map/stage'

import { useIsOffline } from './useIsOffline'

/** While the map moves, a working server is checked at most this often. */
const WORKING_MS = 60_000
const RECHECK_MS = {
  working: false,
  silent: 8000,
  failing: 8000,
  refused: 60_000
} as const

const keyOf = (sourceId: string): unknown[] => ['sourceHealth', sourceId]

/** Checks again, unless the last check is under `ageMs` old. */
export const recheckSource = (sourceId: string, ageMs = 0): void => {
  const queryKey = keyOf(sourceId)
  if (
    Date.now() - (queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0) <
    ageMs
  )
    return
  void queryClient.refetchQueries({ queryKey }, { cancelRefetch: false })
}

/** Null for a file, for a hidden layer, and until the first answer. Offline, every server is silent. */
export const useSourceHealth = (layer: Layer): SourceHealth | null => {
  const { source, visible } = layer
  const isRemote = isLiveLayer(layer)
  const isOffline = useIsOffline()
  const camera = useViewport()?.camera
  const isChecked = isRemote && visible && !isOffline

  const { data } = useQuery({
    queryKey: keyOf(source.id),
    queryFn:
      isChecked && camera
        ? ({ signal }) => checkSource(source, camera, signal)
        : skipToken,
    refetchInterval: ({ state }) => RECHECK_MS[state.data?.state ?? 'working']
  })
  useEffect(
    () => recheckSource(source.id, WORKING_MS),
    [source.id, camera, isChecked]
  )

  if (isRemote && isOffline) return { state: 'silent' }
  return isChecked ? (data ?? null) : null
}
