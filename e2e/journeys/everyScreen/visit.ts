import type { Page } from '@playwright/test'

import { tap } from '../../support'

/** Checks what is on the screen, under that name. */
export type See = (name: string) => Promise<void>

/** Each starts and ends on the sample project's map, with no sheet open. */
export type Visits = Record<string, (page: Page, see: See) => Promise<void>>

export const taps = async (page: Page, ...names: (string | RegExp)[]) => {
  for (const name of names) await tap(page, name)
}

export const tapRole = (
  page: Page,
  role: 'radio' | 'tab',
  name: string | RegExp
) => page.getByRole(role, { name, exact: true }).last().tap()
