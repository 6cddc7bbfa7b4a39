import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement } from 'react'

import { t } from '/locales/translate'
import { Badge } from '/ui/Badge'

export const OfflineBadge = (): ReactElement => (
  <Badge tone="warning" icon={WifiOff} label={t('offline.status.offline')} />
)
