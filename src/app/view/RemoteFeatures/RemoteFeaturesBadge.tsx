import type { ReactElement } from 'react'

import type { Layer } from '/app/domain/layers/models/Layer'
import { HealthBadge } from '/app/view/TileLayers/HealthBadge'

import { useRefreshHealth } from './refreshHealth'

export const RemoteFeaturesBadge = ({
  layer
}: {
  layer: Layer
}): ReactElement => <HealthBadge health={useRefreshHealth(layer)} />
