import type { Routes } from './types'

export interface OfflinePanels {
  offlineMaps: Record<never, never>
}

export type OfflineScreens = Record<never, never>

export const offlineRoutes: Routes<OfflinePanels, OfflineScreens> = {}
