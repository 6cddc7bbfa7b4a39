import { lazyView } from './lazyView'
import type { Routes } from './types'

export interface PluginScreens {
  plugins: Record<never, never>
  pluginCommand: { projectId: string; pluginId: string; commandId: string }
}

export const pluginRoutes: Routes<unknown, PluginScreens> = {
  screens: {
    plugins: lazyView(() => import('/app/view/Plugins'), 'PluginsScreen'),
    pluginCommand: lazyView(
      () => import('/app/view/PluginCommand'),
      'PluginCommandScreen'
    )
  },
  settingsSections: [
    lazyView(() => import('/app/view/Plugins/PluginsLink'), 'PluginsLink')
  ]
}
