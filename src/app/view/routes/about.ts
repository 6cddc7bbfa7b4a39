import { lazyView } from './lazyView'
import type { Routes } from './types'

export type AboutPanels = Record<never, never>

export interface AboutScreens {
  about: Record<never, never>
  licences: Record<never, never>
}

export const aboutRoutes: Routes<AboutPanels, AboutScreens> = {
  screens: {
    about: lazyView(() => import('/app/view/About'), 'AboutScreen'),
    licences: lazyView(() => import('/app/view/Licences'), 'LicencesScreen')
  },
  settingsSections: [
    lazyView(() => import('/app/view/About/AboutLink'), 'AboutLink')
  ]
}
