import { gzipSync } from 'node:zlib'

import { button, createProject, expect, mapDrawn, test } from '../support'
import { startHost } from './host'

const BUDGET_BYTES = 1_000_000
const NOT_FOR_PROJECTS = /maplibre|basemap|engine\.worker|\/(fr|es)-/

test('start-up loads only what Projects needs, under a megabyte gzipped @long', async ({
  newDevice
}) => {
  const host = await startHost()
  const checkLoaded = (name: string) => {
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
    await page.waitForLoadState('networkidle')
    checkLoaded('First start')

    await createProject(page)
    await mapDrawn(page)

    // With projects to open, the map gets ready from the first frame on. Holding that back leaves the start-up.
    await page.addInitScript('requestAnimationFrame = () => 0')
    await page.goto('about:blank')
    host.requested.length = 0
    await page.goto(host.url)
    await expect(page.getByText(/^0 layers/)).toBeVisible()
    await page.waitForLoadState('networkidle')
    checkLoaded('With a project')
  } finally {
    host.stop()
  }
})
