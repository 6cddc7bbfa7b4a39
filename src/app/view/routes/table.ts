import type { Routes } from './types'

export type TablePanels = Record<never, never>

export interface TableScreens {
  table: { projectId: string; layerId: string; featureId?: number }
}

export const tableRoutes: Routes<TablePanels, TableScreens> = {}
