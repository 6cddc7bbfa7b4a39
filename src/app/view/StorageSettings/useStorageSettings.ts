import { useQuery } from '@tanstack/react-query'

import {
  type ProjectStorage,
  storageByProject
} from '/app/domain/offline/services/storageUse'
import { updateSettings } from '/app/domain/settings/services/settings'
import { useSettings } from '/app/view/data/useSettings'
import { files } from '/libs/files'
import { tileCache } from '/libs/tileCache'
import { t } from '/locales/translate'
import { confirm } from '/ui/Dialog/prompts'
import { toast, toastError } from '/ui/Toast'

const LIMITS_MB = [5, 50, 100, 250, 500, 1000, 2000, 5000]

interface StorageSettingsState {
  limitsMb: number[]
  limitMb: number
  setLimitMb: (limit: number) => void
  cacheBytes: number | undefined
  clearCache: () => void
  projects: ProjectStorage[]
  freeBytes: number | undefined
}

export const useStorageSettings = (): StorageSettingsState => {
  const limitMb = useSettings().cacheLimitMb
  const cache = useQuery({
    queryKey: ['cacheBytes'],
    queryFn: tileCache.usedBytes,
    refetchInterval: 2000
  })
  const projects = useQuery({
    queryKey: ['projectStorage'],
    queryFn: storageByProject
  })
  const free = useQuery({
    queryKey: ['freeBytes'],
    queryFn: () => files.freeBytes()
  })

  const clearCache = async (): Promise<void> => {
    const action = t('offline.settings.clear')
    if (
      !(await confirm({
        title: t('offline.settings.clearTitle'),
        message: t('offline.settings.clearMessage'),
        action
      }))
    )
      return
    await tileCache.clear()
    await cache.refetch()
    toast(t('offline.settings.cleared'))
  }

  return {
    limitsMb: LIMITS_MB,
    limitMb,
    setLimitMb: cacheLimitMb => updateSettings({ cacheLimitMb }),
    cacheBytes: cache.data,
    clearCache: () => void clearCache().catch(toastError),
    projects: projects.data ?? [],
    freeBytes: free.data
  }
}
