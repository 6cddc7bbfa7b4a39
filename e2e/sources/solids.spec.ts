import { readFileSync } from 'node:fs'
import path from 'node:path'

import type { Page } from '@playwright/test'
import { zipSync } from 'fflate'
import { PNG } from 'pngjs'

import { addUrl } from '../offline/support'
import {
  addData,
  answer,
  button,
  createProject,
  expect,
  geojsonFile,
  mapDrawn,
  openLayer,
  pickFiles,
  pixelsOf,
  review,
  tap,
  test
} from '../support'
import {
  asFile,
  colorCount,
  expectDrawn,
  GROUND_BROWN,
  groundPoints,
  hasSamples,
  lasFile,
  MIDDLE,
  SAMPLES,
  solidSamples,
  squareModel,
  startSolidServer
} from './solidSupport'

const FIRST_LAYER_COLOR = '#e0561b'

/** A case of several files, as the zip that it would be downloaded in. */
const sampleFile = ({ id, files }: any) => {
  const read = (file: string) => readFileSync(`${SAMPLES}/${file}`)
  if (files.length === 1) return asFile(path.basename(files[0]), read(files[0]))
  const entries = files.map((file: string) => [
    path.relative(id, file),
    read(file)
  ])
  return asFile(
    `${path.basename(id)}.zip`,
    Buffer.from(zipSync(Object.fromEntries(entries)))
  )
}

const picture = async (page: Page) =>
  PNG.sync.read(await page.screenshot({ clip: MIDDLE })).data

const changedPixels = (before: Buffer, after: Buffer) =>
  before.filter((green, at) => at % 4 === 1 && Math.abs(green - after[at]) > 12)
    .length

const removeOpenLayer = async (page: Page) => {
  await tap(page, 'Remove')
  await answer(page, 'Remove')
  await tap(page, 'Close')
}

/** What each sample is called, and how much of it is drawn when all of it is in view. */
const SHOWN: Record<string, [name: string, triangles?: number]> = {
  'las/autzen-utm': ['autzen-utm'],
  'las/autzen-feet-laz': ['autzen_trim'],
  'las/bmx-track-las14': ['autzen-bmx-2023'],
  'las/ellipsoid-copc': ['ellipsoid'],
  '3d-tiles/city-blocks': ['city-blocks', 5 * 120],
  '3d-tiles/instanced-trees': ['instanced-trees', 25 * 2076],
  '3d-tiles/implicit-quadtree': ['implicit-quadtree', 32 * 2],
  'gltf/milk-truck-glb': ['CesiumMilkTruck', 3624],
  'gltf/bus-with-side-files': ['bus-with-side-files', 2752]
}

test(
  'draws every sample cloud, tile set and model, in its place',
  { tag: '@long' },
  async ({ device: { page } }) => {
    test.skip(!hasSamples, 'The sample files are not there')
    await createProject(page)
    await tap(page, '3D view')

    for (const sample of ['pointcloud', 'tiles3d', 'model'].flatMap(
      solidSamples
    )) {
      const [name, triangles] = SHOWN[sample.id]
      await addData(page, sampleFile(sample))
      await expectDrawn(
        page,
        triangles ? 'triangles' : 'points',
        triangles ?? sample.count
      )
      const withIt = await picture(page)
      if (process.env.SCREENSHOTS)
        await page.screenshot({
          path: `${process.env.SCREENSHOTS}/sample-${name}.png`
        })

      await openLayer(page, name)
      if (sample.bboxWgs84) {
        const text = await page
          .getByText(/^-?[\d.]+(, -?[\d.]+){3}$/)
          .innerText()
        text
          .split(', ')
          .forEach((edge, at) =>
            expect(Number(edge)).toBeCloseTo(sample.bboxWgs84[at], 4)
          )
      }
      await removeOpenLayer(page)
      await expectDrawn(page, triangles ? 'triangles' : 'points', 0)
      expect(changedPixels(withIt, await picture(page)), name).toBeGreaterThan(
        50
      )
    }
  }
)

test(
  'shows the same layers in 3D, and a footprint in 2D',
  { tag: '@long' },
  async ({ device: { page } }) => {
    await createProject(page)
    await addData(
      page,
      geojsonFile('Well', [
        {
          properties: { depth: 42 },
          geometry: { type: 'Point', coordinates: [9.00069, 50.01276] }
        }
      ])
    )
    await tap(page, 'Add Data')
    await pickFiles(
      page,
      'Choose files',
      asFile('ground.las', lasFile(groundPoints()))
    )
    await expect(
      page.getByText(/does not say which coordinate system/)
    ).toBeVisible()
    await tap(page, 'Choose')
    await page.getByRole('dialog').getByRole('textbox').fill('25832')
    await page.getByText('EPSG:25832', { exact: true }).tap()
    await expect(page.getByRole('region', { name: 'Add Data' })).toBeHidden()
    await mapDrawn(page)
    await review(page, 'footprint')
    const scale = await page.getByRole('img', { name: /^Scale/ }).innerText()

    await openLayer(page, 'ground')
    await tap(page, 'Show in 3D')
    await page.getByRole('radio', { name: 'Class' }).tap()
    await review(page, 'cloud-details')
    await tap(page, 'Close')
    await expectDrawn(page, 'points', 10_000)
    await expect(page.getByRole('region', { name: 'Legend' })).toContainText(
      'Ground'
    )
    await expect(page.getByRole('img', { name: /^Scale/ })).toHaveText(scale)
    await expect
      .poll(() => colorCount(page, GROUND_BROWN))
      .toBeGreaterThan(10_000)
    await review(page, 'cloud-classes')

    await openLayer(page, 'Well', 'Zoom To')
    await tap(page, 'Close')
    await openLayer(page, 'ground')
    await removeOpenLayer(page)
    await expectDrawn(page, 'points', 0)
    const [well] = await pixelsOf(page, [FIRST_LAYER_COLOR], MIDDLE)
    await page.touchscreen.tap(...(well[well.length >> 1] as [number, number]))
    await expect(page.getByText('42', { exact: true }).first()).toBeVisible()
    await tap(page, 'Close')

    await addData(
      page,
      Object.entries(squareModel()).map(([name, bytes]) => asFile(name, bytes))
    )
    await expectDrawn(page, 'triangles', 2)
    const tilted = await colorCount(page, '#ff00ff')
    await page.frameLocator('iframe').locator('canvas').focus()
    for (let step = 0; step < 4; step++)
      await page.keyboard.press('Shift+ArrowUp')
    await mapDrawn(page)
    await expect
      .poll(() => colorCount(page, '#ff00ff'))
      .toBeLessThan(tilted / 4)
    await review(page, 'horizon')
    await openLayer(page, 'square')
    await review(page, 'model-details')
    await tap(page, 'Close')

    await tap(page, '2D view')
    await expect(page.locator('iframe')).toHaveCount(0)
    await mapDrawn(page)
    expect(await colorCount(page, '#ff00ff')).toBe(0)
    await expect(button(page, '3D view')).toBeVisible()
  }
)

test(
  'reads a tile set, a model, a cloud and terrain from addresses',
  { tag: '@long' },
  async ({ device }) => {
    test.skip(!hasSamples, 'The sample files are not there')
    const { page } = device
    const server = await startSolidServer({
      'ground.las': lasFile(groundPoints(), 25832)
    })
    device.origins.push(server.url)
    device.expectedErrors.push(/Failed to load resource/)
    server.state.key = 'open'
    const add = (address: string) =>
      addUrl(page, server.url + address, {
        'Header name': 'X-Key',
        'Header value': 'open'
      })
    await createProject(page)
    await tap(page, '3D view')

    await add('/3d-tiles/city-blocks/tileset.json?v=2')
    await expectDrawn(page, 'triangles', 600)
    expect(server.state.requests.at(-1)).toMatchObject({
      url: expect.stringMatching(/\.b3dm\?v=2$/),
      key: 'open'
    })
    await add('/gltf/bus-with-side-files/scene.gltf')
    await expect
      .poll(
        () =>
          server.state.requests.filter(({ url }) => url.endsWith('.png')).length
      )
      .toBe(2)
    await add('/las/ellipsoid-copc/ellipsoid.copc.laz')
    await expectDrawn(page, 'points', 100_000)
    expect(
      server.state.requests.filter(
        ({ url, range }) => url.endsWith('.laz') && !range
      )
    ).toEqual([])

    // The cloud is at 300 m, and so is the plain. On terrain, a metre lower is out of sight.
    await add('/ground.las')
    await add('/terrarium/{z}/{x}/{y}.png')
    await openLayer(page, new URL(server.url).host)
    await page.getByRole('switch', { name: 'Use as terrain in 3D' }).tap()
    await review(page, 'terrain-details')
    await tap(page, 'Close')
    await openLayer(page, 'ground', 'Zoom To')
    await page.getByRole('radio', { name: 'Class' }).tap()
    const lift = page.getByRole('textbox', { name: 'Raise by (m)' })
    await lift.fill('1')
    await expect
      .poll(() => colorCount(page, GROUND_BROWN))
      .toBeGreaterThan(3000)
    await lift.fill('-1')
    await expect.poll(() => colorCount(page, GROUND_BROWN)).toBeLessThan(400)
    await tap(page, 'Close')

    await tap(page, '2D view')
    await openLayer(page, new URL(server.url).host)
    await removeOpenLayer(page)
    await server.stop()
    await openLayer(page, 'city-blocks', 'Zoom To')
    await tap(page, 'Show in 3D')
    await tap(page, 'Close')
    await expect(page.getByText('Offline', { exact: true })).toBeVisible()
    // The tiles from the cache, and the bus that was put among them.
    await expectDrawn(page, 'triangles', 600 + 2752)

    server.state.key = 'changed'
    await server.start()
    await expect(page.getByText(/^city-blocks: .*403/)).toBeVisible()
    await server.stop()
  }
)

test(
  'raises terrain from an elevation raster',
  { tag: '@long' },
  async ({ device: { page } }) => {
    test.skip(!hasSamples, 'The sample files are not there')
    const [dem] = solidSamples('raster').filter(
      ({ id }) => id === 'geotiff/dem-swiss-float'
    )
    await createProject(page)
    await addData(page, `${SAMPLES}/${dem.files[0]}`)
    await tap(page, '3D view')
    await expectDrawn(page, 'points', 0)
    const flat = await picture(page)

    await openLayer(page, path.parse(dem.files[0]).name)
    await page.getByRole('switch', { name: 'Use as terrain in 3D' }).tap()
    await tap(page, 'Close')
    await expect
      .poll(async () => changedPixels(flat, await picture(page)))
      .toBeGreaterThan(5000)
    await mapDrawn(page)
    await review(page, 'terrain')
  }
)
