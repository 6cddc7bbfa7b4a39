import fs from 'node:fs'
import path from 'node:path'

import type { Page } from '@playwright/test'

import { writeServiceWorker } from '../../scripts/serviceWorkerPlugin.mjs'
import { button, createProject, expect, tap, test } from '../support'
import { BUILT_APP, startHost } from './host'

/** Whether a newer version was kept. */
const lookForUpdate = (page: Page) =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready
    await registration.update()
    const worker = registration.installing
    if (worker) await new Promise(done => (worker.onstatechange = done))
    return registration.waiting !== null
  })

test('the app offers installing and a backup, and an update waits for the user @long', async ({
  newDevice
}, testInfo) => {
  const folder = testInfo.outputPath('site')
  fs.cpSync(BUILT_APP, folder, { recursive: true })
  const host = await startHost(folder)
  try {
    const device = await newDevice({ url: host.url, serviceWorkers: 'allow' })
    const { page } = device
    await page.waitForFunction(() => navigator.serviceWorker.controller)
    const address = await page
      .locator('link[rel=manifest]')
      .evaluate((link: HTMLLinkElement) => link.href)
    const manifest = await (await fetch(address)).json()
    expect(manifest.display).toBe('standalone')
    expect(new URL(manifest.start_url, address).href).toBe(host.url)
    for (const { src } of manifest.icons)
      expect((await fetch(new URL(src, address))).status).toBe(200)

    await createProject(page)
    await page.reload()
    await expect(page.getByText(/may clear these projects/)).toBeVisible()
    await tap(page, 'Install the app')
    await expect(page.getByText(/Add to Home Screen/)).toBeVisible()
    await tap(page, 'OK')
    await tap(page, 'Back up')
    await tap(page, 'Survey')
    await expect(page.getByRole('heading', { name: /^Share/ })).toBeVisible()
    await tap(page, 'Back')

    await tap(page, 'New Project')
    const name = page.getByRole('textbox', { name: 'Project name' })
    await name.fill('Half typed')

    const rewrite = (file: string, from: string, to: string) =>
      fs.writeFileSync(
        path.join(folder, file),
        String(host.read(file)).replace(from, to)
      )
    rewrite('index.html', '<title>GIS Map', '<title>Next')
    rewrite('icon.svg', '#0061c8', '#000001')
    writeServiceWorker(folder)
    // A host that is midway between two versions still has one old file.
    rewrite('icon.svg', '#000001', '#0061c8')
    device.expectedErrors.push(/integrity|Failed to fetch/)
    expect(await lookForUpdate(page)).toBe(false)
    rewrite('icon.svg', '#0061c8', '#000001')
    expect(await lookForUpdate(page)).toBe(true)

    // The old version goes on with its own files, over a reload too, though the host has none.
    fs.rmSync(folder, { recursive: true })
    await expect(name).toHaveValue('Half typed')
    await tap(page, 'Create')
    await expect(button(page, 'Layers')).toBeVisible()
    host.stop()
    await page.reload()
    await expect(page).toHaveTitle('GIS Map')

    await tap(page, 'Restart now')
    await expect(page).toHaveTitle('Next')
    await expect(page.getByText('Half typed')).toBeVisible()
    expect(await page.evaluate(() => caches.keys())).toHaveLength(1)
  } finally {
    host.stop()
  }
})
