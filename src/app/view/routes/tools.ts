import type { Routes } from './types'

export type ToolPanels = Record<never, never>

export interface ToolScreens {
  tools: { projectId: string }
}

export const toolRoutes: Routes<ToolPanels, ToolScreens> = {}
