import type { ReactElement } from 'react'

import type { Layer } from '/app/domain/layers/models/Layer'
import {
  isRemoteLayer,
  type TileLayer
} from '/app/domain/sources/models/TileLayer'

import { OfflineBadge } from './OfflineBadge'
import { SourceFault } from './SourceFault'
import { useSourceHealth } from './useSourceHealth'

const RemoteStatus = ({ layer }: { layer: TileLayer }): ReactElement => {
  const health = useSourceHealth(layer)
  return health?.state === 'silent' ? (
    <OfflineBadge />
  ) : (
    <SourceFault layer={layer} health={health} />
  )
}

/** For a layer's row: the Offline badge, or its server's error. Nothing for any other layer. */
export const TileLayerStatus = ({
  layer
}: {
  layer: Layer
}): ReactElement | null =>
  isRemoteLayer(layer) ? <RemoteStatus layer={layer} /> : null
