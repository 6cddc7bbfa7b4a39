import type { Routes } from './types'

export type PluginPanels = Record<never, never>

export type PluginScreens = Record<never, never>

export const pluginRoutes: Routes<PluginPanels, PluginScreens> = {}
