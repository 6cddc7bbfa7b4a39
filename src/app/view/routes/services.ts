import type { ConnectionKind } from '/app/domain/connections/models/Connection'

import { lazyView } from './lazyView'
import type { Routes } from './types'

export interface ServiceScreens {
  /** With no id, a new connection of that kind. */
  connection: { kind: ConnectionKind; connectionId?: string }
}

export const serviceRoutes: Routes<unknown, ServiceScreens> = {
  screens: {
    connection: lazyView(
      () => import('/app/view/Connections'),
      'ConnectionScreen'
    )
  },
  settingsSections: [
    lazyView(() => import('/app/view/GeocoderSettings'), 'GeocoderSettings'),
    lazyView(
      () => import('/app/view/Connections/ConnectionSettings'),
      'ConnectionSettings'
    )
  ]
}
