import type { ReactElement } from 'react'

import type { Layer } from '/app/domain/layers/models/Layer'
import { isLiveLayer } from '/app/domain/sources/models/TileLayer'

import { HealthBadge } from './HealthBadge'
import { SourceFault } from './SourceFault'
import { useSourceHealth } from './useSourceHealth'

const RemoteStatus = ({
  layer,
  isBrief
}: {
  layer: Layer
  isBrief?: boolean
}): ReactElement | null => {
  const health = useSourceHealth(layer)
  return isBrief || health?.state === 'silent' ? (
    <HealthBadge health={health} />
  ) : (
    <SourceFault layer={layer} health={health} />
  )
}

/** The Offline badge, or the server's error. Nothing for a layer that needs no server. */
export const TileLayerStatus = ({
  layer
}: {
  layer: Layer
}): ReactElement | null =>
  isLiveLayer(layer) ? <RemoteStatus layer={layer} /> : null

/** The same in one word, for a row of a list. */
export const TileLayerBadge = ({
  layer
}: {
  layer: Layer
}): ReactElement | null =>
  isLiveLayer(layer) ? <RemoteStatus isBrief layer={layer} /> : null
