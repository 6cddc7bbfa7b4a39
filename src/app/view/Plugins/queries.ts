import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import type { Plugin } from '/app/domain/plugins/models/Plugin'
import { listPlugins } from '/app/domain/plugins/services/installedPlugins'
import {
  type ModelEndpoint,
  readModelEndpoint
} from '/app/domain/plugins/services/modelEndpoint'
import { queryClient } from '/app/view/data/queryClient'

export const usePluginList = (): UseQueryResult<Plugin[]> =>
  useQuery({ queryKey: ['plugins', 'list'], queryFn: listPlugins })

/** Null while none is set up, and undefined while loading. */
export const useModelEndpoint = (): ModelEndpoint | null | undefined =>
  useQuery({ queryKey: ['plugins', 'model'], queryFn: readModelEndpoint }).data

export const refreshPlugins = (): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: ['plugins'] })
