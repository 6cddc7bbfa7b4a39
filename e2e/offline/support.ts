import { existsSync } from 'node:fs'

import type { Page } from '@playwright/test'

import { SAMPLES } from '../files/support'
import {
  button,
  type Device,
  expect,
  openMenu,
  pixelsOf,
  tap,
  test as base
} from '../support'
import { TileServer } from './servers'

export { SAMPLES }
export const hasSamples = existsSync(SAMPLES)

/** Lets the app reach a server, and the browser log the requests that the test makes fail. */
export const allow = (device: Device, url: string) => {
  device.origins.push(url)
  device.expectedErrors.push(/Failed to load resource/)
}

export const test = base.extend<{ server: TileServer }>({
  server: async ({ device }, provide) => {
    const server = await new TileServer().start()
    allow(device, server.url)
    await provide(server)
    await server.stop()
  }
})

export const fill = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(text)

export const choose = async (page: Page, field: string, option: string) => {
  await tap(page, new RegExp(`^${field}: `))
  await page
    .getByRole('radio')
    .filter({ has: page.getByText(option, { exact: true }) })
    .last()
    .tap()
}

export const enterUrl = async (
  page: Page,
  address: string,
  options: Record<string, string> = {}
) => {
  await tap(page, 'Add Data')
  await page.getByRole('tab', { name: 'URL' }).tap()
  await fill(page, 'Address', address)
  if (Object.keys(options).length > 0)
    await tap(page, 'Header and more options')
  for (const [name, text] of Object.entries(options))
    await fill(page, name, text)
}

export const submitUrl = async (page: Page) => {
  await tap(page, 'Add Layer')
  await expect(button(page, 'Layers')).toBeVisible()
}

export const addUrl = async (...form: Parameters<typeof enterUrl>) => {
  await enterUrl(...form)
  await submitUrl(form[0])
}

/** A part of a phone's map that no control or half-height sheet covers. */
export const MIDDLE = { x: 20, y: 240, width: 280, height: 80 }

/** Polls how much of a part of the screen has a colour, from 0 to 1. */
export const expectShare = (page: Page, color: string, clip = MIDDLE) =>
  expect.poll(
    async () =>
      (await pixelsOf(page, [color], clip))[0].length /
      (clip.width * clip.height),
    { message: `the share of ${color}` }
  )

export const drawn = (page: Page) =>
  expect(page.getByTestId('map')).toHaveAttribute('aria-busy', 'false')

export const openOfflineMaps = (page: Page) => openMenu(page, 'Offline Maps')

export const downloadArea = async (page: Page) => {
  await tap(page, 'Save This Area')
  await expect(page.getByText(/About .* of the .* free/)).toBeVisible()
  await tap(page, 'Download')
}

export const READY = 'Yes. The area on screen works with no signal.'
