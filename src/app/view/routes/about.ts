import { lazyView } from './lazyView'
import type { Routes } from './types'

export interface AboutScreens {
  about: Record<never, never>
  licences: Record<never, never>
}

export const aboutRoutes: Routes<unknown, AboutScreens> = {
  screens: {
    about: lazyView(() => import('/app/view/About'), 'AboutScreen'),
    licences: lazyView(() => import('/app/view/Licences'), 'LicencesScreen')
  },
  settingsSections: [
    lazyView(() => import('/app/view/About/AboutLink'), 'AboutLink')
  ]
}
