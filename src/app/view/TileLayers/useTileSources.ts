import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useEffect, useEffectEvent, useMemo, useState } from 'react'

import { readinessOf } from '/app/domain/offline/services/readiness'
import {
  copiesToDraw,
  openSavedCopies
} from '/app/domain/offline/services/savedCopies'
import type { TileLayer } from '/app/domain/sources/models/TileLayer'
import { openTiles } from '/app/domain/sources/services/tileData'
import { tileMapLayers } from '/app/domain/sources/services/tileStyle'
import { useTheme } from '/app/theme'
import { type OrderedSource, useViewport } from '/app/view/Map/stage'
import type { MapData } from '/libs/map/types'
import { t } from '/locales/translate'
import { toast } from '/ui/Toast'

import { useSavedAreas } from './useSavedAreas'
import { recheckSource, useSourceHealth } from './useSourceHealth'

const AFTER_FAULT_MS = 3000

/** Counts the times that a server has come back. The map never asks twice for a tile that failed. */
const useRecoveries = (isDown: boolean): number => {
  const [seen, setSeen] = useState({ isDown, count: 0 })
  if (seen.isDown !== isDown)
    setSeen({ isDown, count: seen.count + (isDown ? 0 : 1) })
  return seen.count
}

const useLiveTiles = (
  layer: TileLayer,
  recoveries: number
): { id: string; data: MapData } | null => {
  const [live, setLive] = useState<{ id: string; data: MapData } | null>(null)
  const open = useEffectEvent(() =>
    openTiles(layer, () => recheckSource(layer.sourceId, AFTER_FAULT_MS)).catch(
      () => {
        toast(
          t('offline.sourceFailed', {
            name: layer.name,
            reason: t('offline.reason.damagedArchive')
          }),
          { tone: 'error' }
        )
        return null
      }
    )
  )
  useEffect(() => {
    let isCurrent = true
    const opening = open()
    void opening.then(
      tiles =>
        isCurrent &&
        setLive(tiles && { id: `live${recoveries}`, data: tiles.data })
    )
    return () => {
      isCurrent = false
      void opening.then(tiles => tiles?.release())
    }
  }, [layer.sourceId, recoveries])
  return live
}

export const useTileSources = (layer: TileLayer): OrderedSource[] => {
  const { id, sourceId, projectId, opacity, order } = layer
  const { tiles } = layer.source
  const isTerrain = layer.style.terrain !== undefined
  const { scheme } = useTheme()
  const viewport = useViewport()
  const health = useSourceHealth(layer)
  const live = useLiveTiles(
    layer,
    useRecoveries(health !== null && health.state !== 'working')
  )

  const areas = useSavedAreas(projectId)
  const { data: saved } = useQuery({
    queryKey: [
      'savedCopies',
      projectId,
      id,
      areas.map(area => [area.id, area.finishedSourceIds])
    ],
    queryFn: () => openSavedCopies({ id, sourceId }, areas),
    placeholderData: keepPreviousData
  })
  const drawn = copiesToDraw(layer, {
    isServerWorking: health?.state === 'working',
    isViewSaved:
      viewport !== null &&
      readinessOf(layer, areas, {
        box: viewport.bounds,
        zoom: viewport.camera.zoom
      }) === 'saved'
  })

  return useMemo(
    () =>
      [
        ...(drawn !== 'live' && saved ? saved : []),
        ...(drawn !== 'saved' && live ? [live] : [])
      ].map(copy => {
        const idPrefix = `tiles-${id}-${copy.id}`
        return {
          id: idPrefix,
          order,
          data: copy.data,
          // The colours of terrain tiles are heights, and no picture.
          layers: isTerrain
            ? []
            : tileMapLayers(tiles, { idPrefix, opacity, scheme })
        }
      }),
    [drawn, saved, live, id, order, tiles, opacity, scheme, isTerrain]
  )
}
