import { type ReactElement, useEffect, useMemo } from 'react'

import type { SolidLayer } from '/app/domain/scene/models/SolidLayer'
import { footprintSource } from '/app/domain/scene/services/footprints'
import { useMapSources } from '/app/view/Map/stage'
import { useSourceHealth } from '/app/view/TileLayers/useSourceHealth'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Notice } from '/ui/Notice'
import { useSignal } from '/ui/signal'

import { retrySolid, solidFaults } from './solidFaults'
import { useIs3d } from './useIs3d'
import { useShownSolids } from './useShownSolids'

const Footprint = ({ layer }: { layer: SolidLayer }): null => {
  useMapSources(
    'layers',
    useMemo(() => {
      const source = footprintSource(layer)
      return source ? [{ ...source, order: layer.order }] : []
    }, [layer])
  )
  return null
}

const SolidFault = ({ layer }: { layer: SolidLayer }): ReactElement | null => {
  const { id, name } = layer
  const reason = useSignal(solidFaults)[id]
  const health = useSourceHealth(layer)
  const isServerDown = health !== null && health.state !== 'working'
  // The view never asks twice for a tile that failed.
  useEffect(() => {
    if (!isServerDown) retrySolid(id)
  }, [isServerDown, id])

  // A server that is down has its own notice.
  return reason === undefined || isServerDown ? null : (
    <Notice tone="error" message={t('offline.sourceFailed', { name, reason })}>
      <Button
        variant="text"
        label={t('common.retry')}
        onPress={() => retrySolid(id)}
      />
    </Notice>
  )
}

/** In 2D it draws the footprints. In 3D it says which layers cannot be drawn. */
export const SolidLayers = (): ReactElement => {
  const Part = useIs3d() ? SolidFault : Footprint
  return (
    <>
      {useShownSolids().map(layer => (
        <Part key={layer.id} layer={layer} />
      ))}
    </>
  )
}
