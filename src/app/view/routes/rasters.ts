import type { Routes } from './types'

export type RasterPanels = Record<never, never>

export type RasterScreens = Record<never, never>

export const rasterRoutes: Routes<RasterPanels, RasterScreens> = {}
