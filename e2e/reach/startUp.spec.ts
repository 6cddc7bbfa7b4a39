import { gzipSync } from 'node:zlib'

import type { Page } from '@playwright/test'

import { button, createProject, expect, mapDrawn, test } from '../support'
import { startHost } from './host'

const BUDGET_BYTES = 1_000_000
const NOT_FOR_PROJECTS = /maplibre|basemap|engine\.worker|\/es-/

test('start-up loads only what Projects needs, under a megabyte gzipped @long', async ({
  newDevice
}) => {
  const host = await startHost()
  const checkLoaded = async (page: Page, name: string) => {
    await page.evaluate(() => document.fonts.ready)
    await page.waitForLoadState('networkidle')
    const files = [...new Set(host.requested.splice(0))]
    const bytes = files.reduce(
      (sum, file) => sum + gzipSync(host.read(file)).length,
      0
    )
    console.log(`${name}: ${files.length} files, ${bytes} bytes gzipped`)
    expect(files.filter(file => NOT_FOR_PROJECTS.test(file))).toEqual([])
    expect(bytes, files.join('\n')).toBeLessThan(BUDGET_BYTES)
  }
  try {
    const device = await newDevice({ url: host.url })
    const { page } = device
    await expect(button(page, 'New Project')).toBeVisible()
    expect(host.requested.join()).not.toContain('/fr-')
    await checkLoaded(page, 'First start')

    await createProject(page)
    await mapDrawn(page)

    // With projects to open, the map gets ready from the first frame on. Holding that back leaves the start-up.
    await page.addInitScript('requestAnimationFrame = () => 0')
    await page.goto('about:blank')
    host.requested.length = 0
    await page.goto(host.url)
    await expect(page.getByText(/^0 layers/)).toBeVisible()
    await checkLoaded(page, 'With a project')

    const { page: french } = await newDevice({ url: host.url, locale: 'fr-CA' })
    await expect(french.locator('html')).toHaveAttribute('lang', 'fr')
    await expect(french.getByRole('button')).toHaveCount(4)
    expect(host.requested.join()).toContain('/fr-')
    await checkLoaded(french, 'In French')
  } finally {
    host.stop()
  }
})
