import { QueryClient } from '@tanstack/react-query'

import {
  type Change,
  onChange
} from '/app/domain/changes/services/changeEvents'

export const queryClient = new QueryClient({
  defaultOptions: {
    // Everything is read from the device: no network state applies, and only a change makes it stale.
    queries: {
      networkMode: 'always',
      staleTime: Infinity,
      gcTime: 0,
      retry: false,
      refetchOnWindowFocus: false
    },
    mutations: { networkMode: 'always' }
  }
})

const staleKeys = (change: Change): unknown[][] => {
  const { topic, projectId } = change
  if (topic === 'projects') return [['project', projectId]]
  if (topic === 'items') return [['items', projectId]]
  if (topic === 'drafts') return [['drafts', projectId]]
  return [
    ['layers', projectId],
    ['across', projectId],
    change.topic === 'features'
      ? ['layer', change.layerId]
      : ['drafts', projectId]
  ]
}

onChange(change => {
  for (const queryKey of staleKeys(change)) {
    // A first read that is under way may have missed the change, and invalidating would spare it.
    void queryClient
      .cancelQueries({ queryKey })
      .then(() => queryClient.invalidateQueries({ queryKey }))
  }
})
