import { readdirSync } from 'node:fs'

import type { Page } from '@playwright/test'
import { PNG } from 'pngjs'

import {
  createProject,
  expect,
  pickFiles,
  pixelsOf,
  review,
  tap
} from '../support'
import { COLORS } from './servers'
import {
  addUrl,
  choose,
  drawn,
  enterUrl,
  expectShare,
  hasSamples,
  SAMPLES,
  submitUrl,
  test
} from './support'

const MAP = { x: 0, y: 160, width: 320, height: 480 }

const sampleFile = (id: string) =>
  `${SAMPLES}/${id}/${readdirSync(`${SAMPLES}/${id}`).find(name => name.endsWith('tiles'))}`

/** With no basemap, an empty map has a single colour. */
const colorCount = async (page: Page) => {
  const { data } = PNG.sync.read(await page.screenshot({ clip: MAP }))
  return new Set(new Uint32Array(new Uint8Array(data).buffer)).size
}

const hide = async (page: Page, name: string) => {
  await tap(page, 'Layers')
  await tap(page, `Hide ${name}`)
  await tap(page, 'Close')
  await expect.poll(() => colorCount(page)).toBe(1)
}

const createBareProject = async (page: Page) => {
  await createProject(page)
  await tap(page, 'Layers')
  await choose(page, 'Basemap', 'None')
  await tap(page, 'Close')
  await expect.poll(() => colorCount(page)).toBe(1)
}

test('every sample archive draws from its file, and one from a server', async ({
  device,
  server
}) => {
  test.skip(!hasSamples, 'The sample files are absent')
  const { page } = device
  await createBareProject(page)
  const expectPicture = async (color: string) => {
    await expect
      .poll(async () => (await pixelsOf(page, [color], MAP, 12))[0].length)
      .toBeGreaterThan(200)
  }

  for (const [id, color] of [
    ['mbtiles/geography-class-jpeg', '#e0f0ff'],
    ['mbtiles/world-cities-vector', '#d1495b'],
    ['pmtiles/toner-raster', '#000000'],
    ['pmtiles/florence-vector', '#cfe3c0']
  ]) {
    const file = sampleFile(id)
    await tap(page, 'Add Data')
    await pickFiles(page, 'Choose files', file)
    await expectPicture(color)
    await review(page, id.replace('/', '-'))
    await hide(page, /([^/]*)\.\w+$/.exec(file)![1])
  }

  server.files['/florence.pmtiles'] = sampleFile('pmtiles/florence-vector')
  await addUrl(page, `${server.url}/florence.pmtiles`)
  await expectPicture('#cfe3c0')
  await expect(page.getByText(/© OpenStreetMap/)).toBeVisible()
})

test('TMS, vector and hosted tiles draw in the layers’ order, over a basemap of tiles', async ({
  device,
  server
}) => {
  const { page } = device
  await createBareProject(page)
  await addUrl(page, `${server.url}/tms/{z}/{x}/{-y}.png`, {
    'Layer name': 'Rows'
  })
  await expectShare(page, COLORS.north).toBe(1)
  await expectShare(page, COLORS.south, {
    x: 20,
    y: 560,
    width: 200,
    height: 40
  }).toBe(1)

  await enterUrl(page, `${server.url}/xyz/{z}/{x}/{y}.png`, {
    'Layer name': 'Ground'
  })
  await page.getByRole('switch', { name: 'Use as basemap' }).tap()
  await submitUrl(page)
  await drawn(page)
  await expectShare(page, COLORS.north).toBe(1)
  await tap(page, 'Layers')
  await tap(page, 'Hide Rows')
  await tap(page, 'Close')
  await expectShare(page, COLORS.xyz).toBe(1)

  // The plots' fill, once and then twice over the basemap.
  await addUrl(page, `${server.url}/tiles.json`)
  await expectShare(page, '#d01aa7').toBeGreaterThan(0.9)
  await addUrl(page, `${server.url}/VectorTileServer`)
  await expectShare(page, '#d02a8c').toBeGreaterThan(0.9)
  await expect(page.getByText('© Plot makers · County')).toBeVisible()
})
