import { type ReactElement, useEffect, useState } from 'react'

import type { Layer } from '/app/domain/layers/models/Layer'
import {
  isLiveLayer,
  isTileLayer,
  type TileLayer
} from '/app/domain/sources/models/TileLayer'
import { useSettings } from '/app/view/data/useSettings'
import { useMapSources, useOpenProject } from '/app/view/Map/stage'

import { Attribution } from './Attribution'
import { OfflineBadge } from './OfflineBadge'
import { SourceFault } from './SourceFault'
import { useIsOffline } from './useIsOffline'
import { useSourceHealth } from './useSourceHealth'
import { useTileSources } from './useTileSources'

interface DrawnLayerProps {
  layer: TileLayer
  isBasemap: boolean
}

const DrawnLayer = ({ layer, isBasemap }: DrawnLayerProps): null => {
  useMapSources(isBasemap ? 'basemap' : 'layers', useTileSources(layer))
  return null
}

interface WatchedLayerProps {
  layer: Layer
  countSilent: (update: (count: number) => number) => void
}

const WatchedLayer = ({
  layer,
  countSilent
}: WatchedLayerProps): ReactElement => {
  const health = useSourceHealth(layer)
  const isSilent = health?.state === 'silent'
  useEffect(() => {
    if (!isSilent) return
    countSilent(count => count + 1)
    return () => countSilent(count => count - 1)
  }, [isSilent, countSilent])

  return <SourceFault layer={layer} health={health} />
}

/** Draws the project's tile layers, and says over the map whose they are and which servers fail. */
export const TileLayers = (): ReactElement => {
  const { project, layers } = useOpenProject()
  const { forceOffline } = useSettings()
  const [silentCount, countSilent] = useState(0)
  const isOffline = useIsOffline()
  const hasDownloads = layers.some(
    ({ visible, source }) => visible && source.remote
  )
  const shown = layers.filter(isTileLayer).filter(layer => layer.visible)

  return (
    <>
      {(forceOffline || silentCount > 0 || (isOffline && hasDownloads)) && (
        <OfflineBadge />
      )}
      {shown.map(layer => {
        const isBasemap = project.basemap === layer.id
        return (
          <DrawnLayer
            key={`${layer.id}${isBasemap}`}
            layer={layer}
            isBasemap={isBasemap}
          />
        )
      })}
      {layers
        .filter(layer => layer.visible && isLiveLayer(layer))
        .map(layer => (
          <WatchedLayer
            key={layer.id}
            layer={layer}
            countSilent={countSilent}
          />
        ))}
      <Attribution layers={shown} />
    </>
  )
}
