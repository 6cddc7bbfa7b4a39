import AppWindow from 'lucide-react-native/icons/app-window'
import DatabaseZap from 'lucide-react-native/icons/database-zap'
import { type ReactNode, useSyncExternalStore } from 'react'

import { storageStatus } from '/libs/storageStatus'
import { t } from '/locales/translate'
import { EmptyState } from '/ui/EmptyState'

const ICONS = { otherTab: AppWindow, notLasting: DatabaseZap }

/** Shows the app only where what it saves will be kept. */
export const StorageGate = ({
  children
}: {
  children: ReactNode
}): ReactNode => {
  const status = useSyncExternalStore(
    storageStatus.subscribe,
    storageStatus.current
  )
  if (status === 'starting') return null
  if (status === 'ready') return children

  return (
    <EmptyState
      icon={ICONS[status]}
      title={t(`platform.${status}.title`)}
      message={t(`platform.${status}.message`)}
    />
  )
}
