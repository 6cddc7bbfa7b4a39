import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { Layer } from '/app/domain/layers/models/Layer'
import { isLiveLayer } from '/app/domain/sources/models/TileLayer'
import { t } from '/locales/translate'
import { Badge } from '/ui/Badge'

import { OfflineBadge } from './OfflineBadge'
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
  if (!health || health.state === 'working') return null
  if (health.state === 'silent')
    return (
      <View>
        <OfflineBadge />
      </View>
    )
  return isBrief ? (
    <View>
      <Badge tone="error" label={t('offline.status.error')} />
    </View>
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
