import type { Routes } from './types'

export type ServicePanels = Record<never, never>

export type ServiceScreens = Record<never, never>

export const serviceRoutes: Routes<ServicePanels, ServiceScreens> = {}
