import { readdirSync } from 'node:fs'
import path from 'node:path'

import type { Page } from '@playwright/test'

import { fill, hasSamples, SAMPLES } from '../offline/support'
import { mapPixels, openExported, openHtmlExport } from '../stories/support'
import { legendClasses, radio } from '../styling/support'
import {
  addData,
  choose,
  expect,
  openLayer,
  openMenu,
  pickFiles,
  review,
  tap,
  test
} from '../support'

const SECTORS = path.join(SAMPLES, 'shapefile/olinda-latin1-no-cpg')
const SCENE = path.join(SAMPLES, 'geotiff/landsat-six-bands/L7_ETMs.tif')
const RASTERS = ['L7_ETMs – NDVI', 'L7_ETMs']
const RESULTS = ['Crowded – Buffer', 'Crowded']

const LOWEST_CLASS = '#fde725'
/** The red of open water in NDVI. */
const SEA = '#ec5c3b'

const SLIDES = [
  { title: 'People', hidden: [...RESULTS, ...RASTERS], shows: [LOWEST_CLASS] },
  { title: 'Crowding', hidden: [], shows: [LOWEST_CLASS, SEA] },
  { title: 'Greenery', hidden: [...RESULTS, 'olinda1'], shows: [SEA] }
]

const play = async (page: Page, start: string) => {
  await tap(page, start)
  for (const [index, { title, shows }] of SLIDES.entries()) {
    await expect(page.getByRole('region', { name: title })).toContainText(
      `Slide ${index + 1} of 3`
    )
    await expect
      .poll(async () => {
        const colors = [LOWEST_CLASS, SEA]
        const pixels = await mapPixels(page, colors, 12)
        return colors.filter((_, at) => pixels[at].length > 300)
      })
      .toEqual(shows)
    if (index === 0) {
      await expect(page.getByText('1,070 – 2,259').last()).toBeVisible()
      await review(page, `analysis-${start}`)
    }
    await page.screenshot({})
    await tap(page, index < 2 ? 'Next' : 'Finish')
  }
}

test.skip(!hasSamples, 'needs the sample files')

test('an analyst classifies, queries, buffers, computes NDVI, and tells it in one HTML file @long', async ({
  device
}, testInfo) => {
  const { page } = device

  await test.step('classify census sectors by population', async () => {
    const parts = readdirSync(SECTORS).map(name => path.join(SECTORS, name))
    await pickFiles(page, 'Open File', parts)
    await openLayer(page, 'olinda1', 'Style')
    await radio(page, 'Graduated').tap()
    await expect(page.getByText('V014', { exact: true })).toBeVisible()
    await tap(page, 'Close')
    const classes = await legendClasses(page)
    expect(classes).toHaveLength(5)
    expect(classes[0]).toEqual({ label: '9 – 544', color: LOWEST_CLASS })
  })

  await test.step('query the most crowded, of which GDAL counts 12', async () => {
    await openMenu(page, 'SQL')
    await fill(page, 'Query', 'SELECT * FROM olinda1 WHERE V014 > 1500')
    await tap(page, 'Run')
    await tap(page, 'Add as layer')
    await fill(page, 'Name', 'Crowded')
    await tap(page, 'Add')
    await expect(page.getByRole('region', { name: 'Crowded' })).toContainText(
      '12 features'
    )
    await tap(page, 'Close')
  })

  await test.step('buffer them', async () => {
    await openMenu(page, 'Tools')
    await tap(page, /^Buffer/)
    await fill(page, 'Distance (m)', '300')
    await tap(page, 'Run')
    await expect(
      page.getByText('Added “Crowded – Buffer”, with 12 features')
    ).toBeVisible()
    await tap(page, 'Show on map')
  })

  await test.step('compute NDVI', async () => {
    await addData(page, SCENE)
    await openMenu(page, 'Tools')
    await tap(page, /^NDVI/)
    await choose(page, 'Red band', 'Band 3')
    await choose(page, 'Near-infrared band', 'Band 4')
    await tap(page, 'Run')
    await tap(page, 'Show on map')
  })

  await test.step('make three slides and play them', async () => {
    await openMenu(page, 'Story')
    for (const { title, hidden } of SLIDES) {
      await tap(page, 'Add slide')
      await fill(page, 'Title', title)
      await fill(page, 'Text', 'Olinda, by **census sector**.')
      for (const name of hidden)
        await page.getByRole('switch', { name, exact: true }).tap()
      await tap(page, 'Save')
    }
    await play(page, 'Play')
    await tap(page, 'Close')
  })

  await test.step('export HTML, and play it from the disk', async () => {
    await openHtmlExport(page)
    const { viewer, requests } = await openExported(device, testInfo)
    await play(viewer, 'Play story')
    expect(requests).toEqual([])
  })
})
