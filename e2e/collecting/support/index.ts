import type { Locator, Page } from '@playwright/test'

import {
  button,
  type Device,
  expect,
  openMenu,
  openProject,
  pixelsOf,
  tap
} from '../../support'
import { GRASS, SKY } from './photos'

export * from './gps'
export * from './photos'

export const IN_THE_FIELD = { permissions: ['geolocation', 'camera'] }
export const OFF_THE_GRID = {
  ...IN_THE_FIELD,
  serviceWorkers: 'allow' as const
}

export const field = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true }).last()

export const choose = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).last().tap()

export const positionCard = (page: Page) =>
  page.getByRole('group', { name: 'Position' })

export const newLayer = async (page: Page, template: string) => {
  await openMenu(page, 'New Layer')
  await choose(page, template)
  await tap(page, 'Create')
  await expect(button(page, 'Collect')).toBeVisible()
}

/** Saves the open form, and waits for it to close. */
export const save = async (page: Page) => {
  await tap(page, 'Save')
  await expect(button(page, 'From gallery')).toBeHidden()
}

export const openObservation = async (page: Page, title: string | RegExp) => {
  await openMenu(page, 'Observations')
  await page
    .getByRole('region', { name: 'Observations' })
    .getByText(title)
    .first()
    .tap()
  await expect(button(page, 'Edit')).toBeVisible()
}

/** Kills the browser with no warning, and opens the project again. */
export const crash = async (device: Device) => {
  await device.kill()
  const page = await device.start()
  await openProject(page)
  return page
}

/** Looks at the pixels: the sky of a `landscapePhoto` must be above its grass. */
export const expectUpright = (photo: Locator) =>
  expect(async () => {
    const clip = (await photo.boundingBox())!
    const [sky, grass] = await pixelsOf(photo.page(), [SKY, GRASS], clip)
    expect(Math.min(sky.length, grass.length)).toBeGreaterThan(500)
    expect(sky.at(-1)![1]).toBeLessThan(grass[0][1])
  }).toPass({ timeout: 30_000 })
