import {
  keepPreviousData,
  skipToken,
  useQuery,
  type UseQueryResult
} from '@tanstack/react-query'

import type { Layer } from '/app/domain/layers/models/Layer'
import type { ItemStore } from '/app/domain/projects/services/projectItems'

type Read<Result> = (signal: AbortSignal) => Promise<Result>

/**
 * Reads from a layer, again whenever its features, its fields or `key` change. The last result
 * stays while the next loads, and a read that nobody waits for is aborted.
 */
export const useLayerQuery = <Result>(
  layer: Pick<Layer, 'id' | 'projectId' | 'table'> | undefined,
  key: unknown[],
  read: Read<Result>
): UseQueryResult<Result> =>
  useQuery({
    queryKey: [
      'layer',
      layer?.id,
      layer?.projectId,
      layer?.table?.fields,
      ...key
    ],
    queryFn: layer ? ({ signal }) => read(signal) : skipToken,
    placeholderData: keepPreviousData
  })

/** Reads across a project's layers, or from their drafts, again whenever those change. */
export const useProjectQuery = <Result>(
  scope: 'across' | 'drafts',
  projectId: string,
  key: unknown[],
  read: Read<Result>
): UseQueryResult<Result> =>
  useQuery({
    queryKey: [scope, projectId, ...key],
    queryFn: ({ signal }) => read(signal),
    placeholderData: keepPreviousData
  })

export const useProjectItems = <Item>(
  store: ItemStore<Item>,
  projectId: string
): UseQueryResult<Item[]> =>
  useQuery({
    queryKey: ['items', projectId, store.kind],
    queryFn: () => store.list(projectId)
  })
