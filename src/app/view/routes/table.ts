import { MapFilters } from '/app/view/MapFilters'

import { lazyView } from './lazyView'
import type { Routes } from './types'

interface OfLayer {
  projectId: string
  layerId: string
}

export interface TableScreens {
  /** Opens on the row of `featureId`, if that is given. */
  table: OfLayer & { featureId?: number }
  tableFilter: OfLayer & { fieldId?: string }
  fieldStatistics: OfLayer & { fieldId?: string }
  calculateField: OfLayer & { fieldId?: string }
}

export const tableRoutes: Routes<unknown, TableScreens> = {
  screens: {
    table: lazyView(() => import('/app/view/Table'), 'TableScreen'),
    tableFilter: lazyView(
      () => import('/app/view/TableFilter'),
      'TableFilterScreen'
    ),
    fieldStatistics: lazyView(
      () => import('/app/view/FieldStatistics'),
      'FieldStatisticsScreen'
    ),
    calculateField: lazyView(
      () => import('/app/view/CalculateField'),
      'CalculateFieldScreen'
    )
  },
  mapCompanions: [MapFilters]
}
