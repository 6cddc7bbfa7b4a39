import type { Layer } from '/app/domain/layers/models/Layer'
import type { SourceHealth } from '/app/domain/sources/services/checkSource'
import { useIsOffline } from '/app/view/TileLayers/useIsOffline'
import { createSignal, useSignal } from '/ui/signal'

const lastRefreshes = createSignal<Record<string, SourceHealth>>({})

export const noteRefresh = ({ id }: Layer, health: SourceHealth): void =>
  lastRefreshes.set({ ...lastRefreshes.get(), [id]: health })

/** The features are on the device, so their server is not polled: its state is what the last refresh found. */
export const useRefreshHealth = ({ id }: Layer): SourceHealth | null => {
  const health = useSignal(lastRefreshes)[id] ?? null
  return useIsOffline() ? { state: 'silent' } : health
}
