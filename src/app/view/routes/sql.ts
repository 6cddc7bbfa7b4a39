import { lazyView } from './lazyView'
import type { Routes } from './types'

export type SqlPanels = Record<never, never>

export interface SqlScreens {
  /** `sql` is a query that the user has approved. It runs at once, on the device. */
  sql: { projectId: string; sql?: string }
}

export const sqlRoutes: Routes<SqlPanels, SqlScreens> = {
  screens: { sql: lazyView(() => import('/app/view/Sql'), 'SqlScreen') }
}
