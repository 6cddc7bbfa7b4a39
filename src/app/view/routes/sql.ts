import type { Routes } from './types'

export type SqlPanels = Record<never, never>

export interface SqlScreens {
  sql: { projectId: string }
}

export const sqlRoutes: Routes<SqlPanels, SqlScreens> = {}
