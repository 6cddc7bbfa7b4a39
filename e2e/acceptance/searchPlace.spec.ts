import type { Page } from '@playwright/test'

import { fill } from '../offline/support'
import { test } from '../services/support'
import {
  createProject,
  expect,
  mapDrawn,
  pixelsOf,
  review,
  tap
} from '../support'

const MARKER = '#ffd400'
const PLACES = [
  { display_name: 'Central Station, Amsterdam', lon: '4.9003', lat: '52.3789' },
  { display_name: 'Central Station, Sydney', lon: '151.2063', lat: '-33.8832' }
]

const openSearch = async (page: Page) => {
  await tap(page, 'Add Data')
  await page.getByRole('tab', { name: 'Search place' }).tap()
}

const search = async (page: Page) => {
  await fill(page, 'Place or address', 'Central Station')
  await tap(page, 'Search')
}

const setKey = async (page: Page, key: string) => {
  await page.getByLabel('Geocoder key').fill(key)
  await tap(page, 'Back')
}

test(
  'a search places a marker, and one that fails leaves the map unchanged',
  { tag: '@long' },
  async ({ device, server }) => {
    server.documents['/search'] = query =>
      query.get('key') === 'valid' ? JSON.stringify(PLACES) : 403
    const { page } = device
    const markerPixels = async () => (await pixelsOf(page, [MARKER]))[0].length
    await createProject(page)
    await openSearch(page)
    await review(page, 'no-geocoder')
    await tap(page, 'Open Settings')
    await fill(page, 'Geocoder address', `${server.url}/search`)
    await setKey(page, 'expired')
    await search(page)
    await expect(page.getByRole('alert')).toHaveText('Geocoder key rejected')

    await tap(page, 'Open Settings')
    await setKey(page, 'valid')
    await search(page)
    await expect(page.getByText('Central Station, Sydney')).toBeVisible()
    await review(page, 'places')
    await tap(page, 'Central Station, Amsterdam')
    await expect(
      page.getByRole('region', { name: 'Central Station, Amsterdam' })
    ).toContainText(/52\.3789.*4\.9003/)
    await expect.poll(markerPixels).toBeGreaterThan(50)
    await review(page, 'marker')
    await tap(page, 'Close')
    await expect.poll(markerPixels).toBe(0)

    await mapDrawn(page)
    const picture = () =>
      page.screenshot({ clip: { x: 0, y: 150, width: 300, height: 600 } })
    const before = await picture()
    await device.context.setOffline(true)
    await openSearch(page)
    await search(page)
    await expect(page.getByRole('alert')).toHaveText('Geocoder unreachable')
    await tap(page, 'Close')
    await expect.poll(async () => (await picture()).equals(before)).toBe(true)
  }
)
