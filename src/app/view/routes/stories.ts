import type { Routes } from './types'

export interface StoryPanels {
  story: Record<never, never>
  tours: Record<never, never>
}

export type StoryScreens = Record<never, never>

export const storyRoutes: Routes<StoryPanels, StoryScreens> = {}
