import type { Page } from '@playwright/test'

import {
  answer,
  button,
  createProject,
  expect,
  openLayer,
  openMenu,
  openProject,
  review,
  tap
} from '../support'
import { COLORS, HEAVY_TILE_BYTES, TileServer } from './servers'
import {
  addUrl,
  allow,
  choose,
  drawn,
  enterUrl,
  expectShare,
  fill,
  openOfflineMaps,
  READY,
  submitUrl,
  test
} from './support'

/** At half opacity, over the plain ground. */
const HALF_XYZ = '#e17be4'

const offlineBadge = (page: Page) => page.getByText('Offline', { exact: true })

const zoomIn = async (page: Page) => {
  const asked = page.waitForResponse(/elsewhere/)
  await page.locator('canvas').press('=')
  await asked
  await drawn(page)
}

test('a saved area outlasts a pause, a restart, a full cache, Clear Cache and its server', async ({
  device,
  server
}) => {
  let { page } = device
  await createProject(page)
  await addUrl(page, `${server.url}/heavy.json`)
  await expectShare(page, COLORS.heavy).toBe(1)

  await openOfflineMaps(page)
  await expect(page.getByText('Not saved here')).toBeVisible()
  await review(page, 'not-ready')
  await tap(page, 'Save This Area')
  await expect(page.getByText(/About .* of the .* free/)).toBeVisible()
  await review(page, 'save-area')
  const estimate = await page.getByText(/About .* of the .* free/).innerText()
  const [megabytes, tiles] = [/About ([\d.]+) MB/, /(\d+) tiles/].map(pattern =>
    Number(pattern.exec(estimate)![1])
  )
  expect(megabytes).toBeCloseTo((tiles * HEAVY_TILE_BYTES) / 1e6, 1)
  expect(megabytes).toBeGreaterThan(3)

  // The first commit's dozen tiles lie above this level, and the second's do not.
  server.fault = ({ path }) =>
    path.startsWith('/heavy/13/') ? 'stall' : undefined
  await tap(page, 'Download')
  await expect(page.getByText(/Downloading · 12 of/)).toBeVisible()
  await review(page, 'downloading')
  await tap(page, 'Pause Area 1')
  await expect(page.getByText(/Paused · 12 of/)).toBeVisible()
  await tap(page, 'Resume Area 1')
  await expect(page.getByText(/Downloading · 12 of/)).toBeVisible()

  await device.kill()
  server.fault = () => undefined
  server.requests = []
  page = await device.start()
  await openProject(page)
  await openOfflineMaps(page)
  await expect(page.getByText(READY)).toBeVisible()
  await review(page, 'ready')
  expect(
    server.requests.filter(({ path }) => path.startsWith('/heavy/3/'))
  ).toEqual([])
  await tap(page, 'Close')

  await openMenu(page, 'Settings')
  await choose(page, 'Cache size limit', '5 MB')
  await tap(page, 'Back')
  await addUrl(page, `${server.url}/heavy/{z}/{x}/{y}.png?elsewhere`, {
    'Layer name': 'Elsewhere'
  })
  server.requests = []
  while (server.requests.length * HEAVY_TILE_BYTES < 10e6) await zoomIn(page)
  await openLayer(page, 'Elsewhere', 'Remove')
  await answer(page, 'Remove')
  await page
    .getByRole('region', { name: 'Layers' })
    .getByText('Heavy', { exact: true })
    .tap()
  await tap(page, 'Zoom To')
  await tap(page, 'Close')

  await openMenu(page, 'Settings')
  await expect(page.getByText(/^(4\.\d|5) MB in use/)).toBeVisible()
  await expect(page.getByText(/of which saved areas [\d.]+ MB/)).toBeVisible()
  await review(page, 'settings')
  await tap(page, 'Clear Cache')
  await tap(page, 'Clear Cache')
  await expect(page.getByText(/^0 kB in use/)).toBeVisible()

  await server.stop()
  page = await device.restart()
  await openProject(page)
  await expect(offlineBadge(page)).toBeVisible()
  await expectShare(page, COLORS.heavy).toBe(1)
  await review(page, 'no-signal')

  await openOfflineMaps(page)
  await tap(page, 'Delete Area 1')
  await tap(page, 'Delete')
  await expect(page.getByText('Not saved here')).toBeVisible()
  await expectShare(page, COLORS.heavy).toBe(0)
})

test('a layer stays through a failing, stalling, refusing and absent server, and recovers by itself @long', async ({
  device,
  server
}) => {
  let { page } = device
  const other = await new TileServer().start()
  allow(device, other.url)
  const needsKey =
    (key: string): TileServer['fault'] =>
    ({ headers }) =>
      headers['x-key'] === key ? undefined : 401
  server.fault = needsKey('sesame')
  server.headers = { 'cache-control': 'max-age=0' }

  await createProject(page)
  await enterUrl(page, `${server.url}/xyz/{z}/{x}/{y}.png`, {
    'Layer name': 'Imagery',
    Attribution: '© Flyers'
  })
  await tap(page, 'Add Layer')
  await expect(page.getByRole('alert')).toContainText(
    'Imagery: The server refused access (401)'
  )
  await fill(page, 'Header name', 'X-Key')
  await fill(page, 'Header value', 'sesame')
  await review(page, 'url')

  server.fault = () => undefined
  await fill(
    page,
    'Address',
    `${server.url}/moved/xyz/{z}/{x}/{y}.png?to=${other.url}`
  )
  await tap(page, 'Add Layer')
  await expect(page.getByRole('alert')).toContainText('redirects')
  expect(other.requests.filter(({ headers }) => headers['x-key'])).toEqual([])
  await other.stop()

  server.fault = needsKey('sesame')
  await fill(page, 'Address', `${server.url}/xyz/{z}/{x}/{y}.png`)
  await submitUrl(page)
  await expectShare(page, COLORS.xyz).toBe(1)
  await expect(page.getByText('© Flyers')).toBeVisible()

  const reopen = async () => {
    await tap(page, 'Projects')
    await openProject(page)
  }
  server.fault = () => 'stall'
  await reopen()
  await expectShare(page, COLORS.xyz).toBe(1)

  server.fault = needsKey('renewed')
  await reopen()
  await expect(page.getByRole('alert')).toContainText(
    'Imagery: The server refused access (401)'
  )
  await review(page, 'refused')
  await tap(page, 'Enter header')
  await fill(page, 'X-Key', 'renewed')
  await tap(page, 'Save')
  await expect(page.getByRole('alert')).toBeHidden()

  await device.context.setOffline(true)
  await expect(offlineBadge(page)).toBeVisible()
  await enterUrl(page, `${server.url}/tiles.json`)
  await expect(button(page, 'Add Layer')).toBeDisabled()
  await device.context.setOffline(false)
  await expect(button(page, 'Add Layer')).toBeEnabled()
  await tap(page, 'Close')

  await openOfflineMaps(page)
  await page.getByRole('switch', { name: 'Work offline' }).tap()
  await tap(page, 'Close')
  server.requests = []
  await reopen()
  await expect(offlineBadge(page)).toBeVisible()
  await expectShare(page, COLORS.xyz).toBe(1)
  await tap(page, 'Layers')
  await review(page, 'layers')
  await tap(page, 'Close')
  expect(server.requests).toEqual([])

  await openLayer(page, 'Imagery')
  await page.getByRole('slider', { name: 'Opacity' }).tap()
  await expect(page.getByText('50%')).toBeVisible()
  await tap(page, 'Close')
  server.fault = () => 503
  await openMenu(page, 'Settings')
  await page.getByRole('switch', { name: 'Work offline' }).tap()
  await tap(page, 'Clear Cache')
  await tap(page, 'Clear Cache')
  await expect(page.getByText('Cache cleared')).toBeVisible()
  await tap(page, 'Back')
  await tap(page, 'Layers')
  await choose(page, 'Basemap', 'None')
  await tap(page, 'Close')
  await tap(page, 'Projects')
  await tap(page, 'More for Survey')
  await tap(page, 'Rename')
  await fill(page, 'Project name', 'Renamed')
  await tap(page, 'Rename')
  await expect(page.getByText('Renamed')).toBeVisible()

  page = await device.restart()
  await openProject(page, 'Renamed')
  await expect(page.getByRole('alert')).toContainText(
    'Imagery: The server answered with status 503'
  )
  await expectShare(page, HALF_XYZ).toBe(0)
  server.fault = needsKey('renewed')
  await expectShare(page, HALF_XYZ).toBe(1)
  await expect(page.getByRole('alert')).toBeHidden()
})
