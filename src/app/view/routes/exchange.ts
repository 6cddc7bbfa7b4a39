import type { NamedFile } from '/libs/files/types'

import type { Routes } from './types'

export type ExchangePanels = Record<never, never>

export interface ExchangeScreens {
  sharePackage: { projectId: string }
  openPackage: { file: NamedFile }
}

export const exchangeRoutes: Routes<ExchangePanels, ExchangeScreens> = {}
