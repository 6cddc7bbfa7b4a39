import { useEffect } from 'react'

import { allowDownloads } from '/app/domain/offline/services/savedAreas'
import { forgetUnusedSecrets } from '/app/domain/sources/services/secretHeaders'
import { useSettings } from '/app/view/data/useSettings'
import { tileCache } from '/libs/tileCache'
import { toastError } from '/ui/Toast'

import { useIsOffline } from './useIsOffline'

/** Keeps the tile cache and the downloads in step with the settings and the connection. */
export const OfflineUpkeep = (): null => {
  const isOffline = useIsOffline()
  const limitBytes = useSettings().cacheLimitMb * 1e6

  useEffect(() => {
    tileCache.configure({ limitBytes, isOffline }).catch(toastError)
  }, [limitBytes, isOffline])

  useEffect(() => {
    allowDownloads(!isOffline).catch(toastError)
    return () => void allowDownloads(false)
  }, [isOffline])

  useEffect(() => {
    // A project that cannot be read may still need its header, so then all are kept.
    forgetUnusedSecrets().catch(() => undefined)
  }, [])

  return null
}
