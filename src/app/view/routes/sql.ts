import { lazyView } from './lazyView'
import type { Routes } from './types'

export interface SqlScreens {
  /** `sql` is a query that the user has approved. It runs at once, on the device. */
  sql: { projectId: string; sql?: string }
}

export const sqlRoutes: Routes<unknown, SqlScreens> = {
  screens: { sql: lazyView(() => import('/app/view/Sql'), 'SqlScreen') }
}
