import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { SourceHealth } from '/app/domain/sources/services/checkSource'
import { t } from '/locales/translate'
import { Badge } from '/ui/Badge'

import { OfflineBadge } from './OfflineBadge'

export const HealthBadge = ({
  health
}: {
  health: SourceHealth | null
}): ReactElement | null =>
  !health || health.state === 'working' ? null : (
    <View>
      {health.state === 'silent' ? (
        <OfflineBadge />
      ) : (
        <Badge tone="error" label={t('offline.status.error')} />
      )}
    </View>
  )
