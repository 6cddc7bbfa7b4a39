import { pathToFileURL } from 'node:url'

import type { Page, TestInfo } from '@playwright/test'

import { fill } from '../offline/support'
import { point } from '../styling/support'
import {
  type Device,
  expect,
  geojsonFile,
  openMenu,
  pixelsOf,
  tap
} from '../support'

export const TOWNS = [
  { name: 'Lisbon', color: '#d000d0', at: point(-9.14, 38.72) },
  { name: 'Cairo', color: '#00c8c8', at: point(31.24, 30.04) },
  { name: 'Suva', color: '#ff8000', at: point(178.44, -18.14) }
]

export const townFile = (
  { name, color, at }: (typeof TOWNS)[number],
  note = 'A capital'
) =>
  geojsonFile(name, [
    { geometry: at, properties: { name, note, 'marker-color': color } }
  ])

/** The pixels of the map itself, without the swatches of a sheet over it. */
export const mapPixels = async (
  page: Page,
  colors: string[],
  tolerance?: number
) => {
  const sheet = await page
    .getByRole('region')
    .last()
    .boundingBox({ timeout: 100 })
    .catch(() => null)
  const { width, height } = page.viewportSize()!
  return pixelsOf(
    page,
    colors,
    { x: 0, y: 0, width, height: Math.floor(sheet?.y || height) },
    tolerance
  )
}

/** Waits until the map shows that town's marker and no other's, at rest. Gives where. */
export const expectTown = async (page: Page, name: string) => {
  let place: number[] = []
  await expect
    .poll(
      async () => {
        const pixels = await mapPixels(
          page,
          TOWNS.map(({ color }) => color)
        )
        const seen = pixels.flatMap((own, index) =>
          own.length > 20 ? TOWNS[index].name : []
        )
        const before = place.join()
        const all = pixels.flat()
        place = all[all.length >> 1] ?? []
        return place.join() === before ? seen : 'moving'
      },
      { intervals: [200] }
    )
    .toEqual([name])
  return place as [number, number]
}

/** From the map with no sheet open, and back to it. */
export const addSlide = async (page: Page, title: string, text: string) => {
  await openMenu(page, 'Story')
  await tap(page, 'Add slide')
  await fill(page, 'Title', title)
  await fill(page, 'Text', text)
  await tap(page, 'Save')
  await expect(page.getByRole('region', { name: 'Story' })).toContainText(title)
  await tap(page, 'Close')
}

export const openHtmlExport = async (page: Page) => {
  await openMenu(page, 'Export')
  await tap(page, /^Export as HTML/)
}

/** Exports, cuts the network, and opens the file from the disk. `requests` lists what it then asks of any. */
export const openExported = async (
  { page, context }: Device,
  testInfo: TestInfo
) => {
  const file = testInfo.outputPath('map.html')
  const download = page.waitForEvent('download', { timeout: 120_000 })
  await tap(page, 'Export HTML')
  await (await download).saveAs(file)
  await expect(page.getByText(/^Exported .*\.html/)).toBeVisible()

  await context.setOffline(true)
  const viewer = await context.newPage()
  const address = pathToFileURL(file).href
  const requests: string[] = []
  viewer.on('request', request => {
    const url = request.url()
    if (url !== address && !/^(blob|data):/.test(url)) requests.push(url)
  })
  await viewer.goto(address)
  return { viewer, file, requests }
}
