import { createRequire } from 'node:module'

import type { Page } from '@playwright/test'

import type * as Servers from '../../src/tests/featureServers'
import { allow, fill } from '../offline/support'
import { button, choose, expect, review, tap, test as base } from '../support'

// Jest shares that module, so it loads as CommonJS, whose names an import cannot see.
export const { FeatureServer, hydrants, koopLayer }: typeof Servers =
  createRequire(import.meta.url)('../../src/tests/featureServers')

export const test = base.extend<{ server: Servers.FeatureServer }>({
  server: async ({ device }, provide) => {
    const server = await new FeatureServer().start()
    allow(device, server.url)
    await provide(server)
    await server.stop()
  }
})

/** From Settings, and back to it. With no `kind` it is the Python engine. */
export const addConnection = async (
  page: Page,
  {
    kind,
    url,
    user,
    password
  }: { kind?: string; url: string; user: string; password: string }
) => {
  await tap(page, kind ? 'Add Connection' : 'Add Python Engine')
  if (kind) await choose(page, 'Kind', kind)
  await fill(page, 'URL', url)
  await fill(page, 'User', user)
  await page.getByLabel('Password', { exact: true }).fill(password)
  await tap(page, 'Test')
  await expect(page.getByText('The connection works.')).toBeVisible()
  await review(page, 'connection')
  await tap(page, 'Save')
  await expect(button(page, 'Add Connection')).toBeVisible()
}
