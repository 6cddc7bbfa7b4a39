import type { Routes } from './types'

export type AboutPanels = Record<never, never>

export type AboutScreens = Record<never, never>

export const aboutRoutes: Routes<AboutPanels, AboutScreens> = {}
