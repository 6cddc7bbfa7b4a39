import type { LonLat } from '/geo/types'

import { lazyView } from './lazyView'
import type { Routes } from './types'

export interface FindPanels {
  find: { text?: string }
  /** A marked place, with its coordinates in every format. */
  place: { lonLat: LonLat; name?: string }
  measure: Record<never, never>
}

export const findRoutes: Routes<FindPanels> = {
  panels: {
    find: lazyView(() => import('/app/view/Find'), 'FindPanel'),
    place: lazyView(() => import('/app/view/Find/Place'), 'PlacePanel'),
    measure: lazyView(() => import('/app/view/Measure'), 'MeasurePanel')
  },
  settingsSections: [
    lazyView(
      () => import('/app/view/Coordinates/CoordinateSettings'),
      'CoordinateSettings'
    )
  ]
}
