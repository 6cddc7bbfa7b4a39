import type { Page } from '@playwright/test'

import {
  createProject,
  expect,
  openMenu,
  openProject,
  review,
  tap,
  test
} from '../support'
import { FIELD_COLORS, hasMapServer, startMapServer } from './mapServer'
import {
  allow,
  choose,
  downloadArea,
  enterUrl,
  expectShare,
  openOfflineMaps,
  READY,
  submitUrl
} from './support'

const addWms = async (page: Page, address: string, layer: string) => {
  await enterUrl(page, address)
  await tap(page, 'Add Layer')
  await choose(page, 'Layer', layer)
  await review(page, 'wms')
  await submitUrl(page)
}

/** The border between the fields lies down the middle of the screen. */
const expectBothFields = async (page: Page) => {
  await expectShare(page, FIELD_COLORS.west, {
    x: 60,
    y: 370,
    width: 130,
    height: 60
  }).toBe(1)
  await expectShare(page, FIELD_COLORS.east, {
    x: 200,
    y: 370,
    width: 110,
    height: 60
  }).toBe(1)
}

test(
  'layers of a real WMS draw in place, and their saved area does once it has stopped',
  { tag: '@services' },
  async ({ device }) => {
    test.skip(
      !hasMapServer,
      'MapServer is not installed: run npm run test:services'
    )
    const server = await startMapServer()
    let { page } = device
    allow(device, server.url)
    try {
      await createProject(page)
      await addWms(
        page,
        `${server.url}/wms?map=farm&VERSION=1.1.1`,
        `Field ${FIELD_COLORS.east}`
      )
      await expectShare(page, FIELD_COLORS.east).toBeGreaterThan(0.5)
      await tap(page, 'Layers')
      await tap(page, `Hide Field ${FIELD_COLORS.east}`)
      await tap(page, 'Close')

      await addWms(page, `${server.url}/wms?map=farm`, 'Farm')
      await expectBothFields(page)
      await expect(page.getByText('© The farm')).toBeVisible()
      await openOfflineMaps(page)
      await downloadArea(page)
      await expect(page.getByText(READY)).toBeVisible({ timeout: 120_000 })
      await tap(page, 'Close')
    } finally {
      await server.stop()
    }

    await openMenu(page, 'Settings')
    await tap(page, 'Clear Cache')
    await tap(page, 'Clear Cache')
    await expect(page.getByText('Cache cleared')).toBeVisible()
    page = await device.restart()
    await openProject(page)
    await expect(page.getByText('Offline', { exact: true })).toBeVisible()
    await expectBothFields(page)
  }
)
