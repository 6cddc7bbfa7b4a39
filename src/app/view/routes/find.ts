import type { Routes } from './types'

export interface FindPanels {
  find: Record<never, never>
  measure: Record<never, never>
}

export type FindScreens = Record<never, never>

export const findRoutes: Routes<FindPanels, FindScreens> = {}
