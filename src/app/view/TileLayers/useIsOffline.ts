import { useSyncExternalStore } from 'react'

import { useSettings } from '/app/view/data/useSettings'
import { network } from '/libs/network'

export const useIsOffline = (): boolean => {
  const isConnected = useSyncExternalStore(
    network.subscribe,
    network.isConnected
  )
  return useSettings().forceOffline || !isConnected
}
