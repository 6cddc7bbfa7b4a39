import type { Page } from '@playwright/test'

import {
  field,
  landscapePhoto,
  newLayer,
  positionCard,
  save
} from '../collecting/support'
import { pickPlugin, pluginSource } from '../plugins/support'
import { addSlide, openHtmlExport } from '../stories/support'
import { gradient, radio, square } from '../styling/support'
import {
  addData,
  button,
  expect,
  geojsonFile,
  mapDrawn,
  openLayer,
  openMenu,
  pickFiles,
  review,
  tap,
  touchDrag
} from '../support'
import { filterBy } from '../table/tableActions'

export type Steps = Record<string, (page: Page) => Promise<unknown>>

export const download = async (page: Page, action: string) => {
  const started = page.waitForEvent('download')
  await tap(page, action)
  return (await started).path()
}

/** Each starts and ends on the map, with no sheet open. */
export const WITHOUT_PERMISSIONS: Steps = {
  'import, style and label': async page => {
    await addData(page, geojsonFile('plots', gradient(4, 4, square)))
    await openLayer(page, 'plots', 'Style')
    await radio(page, 'Graduated').tap()
    await mapDrawn(page)
    await tap(page, 'Close')
  },
  'filter the table, and export': async page => {
    await openLayer(page, 'plots', 'Attribute Table')
    await filterBy(page, 'value > 50')
    await expect(page.getByText(/8 of 16|8 rows/).first()).toBeVisible()
    await tap(page, 'Back')
    await tap(page, 'Export')
    await download(page, 'Export')
    await tap(page, 'Back')
    await tap(page, 'Close')
  },
  'find and measure': async page => {
    await tap(page, 'Find')
    await field(page, 'Text or coordinates').fill('Ridge')
    await expect(button(page, /Ridge/).first()).toBeVisible()
    await tap(page, 'Close')
    await openMenu(page, 'Measure')
    await expect(page.getByText(/Tap two or more points/)).toBeVisible()
    await page.touchscreen.tap(100, 250)
    await page.touchscreen.tap(250, 300)
    await expect(page.getByText(/bearing/)).toBeVisible()
    await tap(page, 'Close')
  },
  'query with SQL': async page => {
    await openMenu(page, 'SQL')
    await field(page, 'Query').fill('SELECT ST_Buffer(geom, 10) FROM plots')
    await tap(page, 'Run')
    await expect(button(page, 'Add as layer')).toBeVisible()
    await tap(page, 'Back')
  },
  'run a tool': async page => {
    await openMenu(page, 'Tools')
    await tap(page, /^Centroid/)
    await tap(page, 'Run')
    await tap(page, 'Show on map')
  },
  'run a plugin': async page => {
    await openMenu(page, 'Plugins')
    await pickPlugin(
      page,
      pluginSource(`return { type: 'message', text: 'Ran ' + 6 * 7 }`, {
        permissions: [],
        commands: [{ id: 'run', title: 'Try it', params: [] }]
      })
    )
    await tap(page, 'Install')
    await tap(page, 'Try it')
    await tap(page, 'Run')
    await expect(page.getByText('Ran 42')).toBeVisible()
    await tap(page, 'Back')
    await tap(page, 'Back')
  },
  'make a story and a tour, and export HTML': async page => {
    await addSlide(page, 'Plots', '[More](https://example.org)')
    await openMenu(page, 'Tour')
    await tap(page, 'Record')
    await touchDrag(page, [200, 300], [160, 260], 3)
    await tap(page, 'Stop')
    await tap(page, 'Close')
    await openHtmlExport(page)
    await download(page, 'Export HTML')
    await tap(page, 'Back')
    await tap(page, 'Back')
  },
  'read About': async page => {
    await openMenu(page, 'Settings')
    await tap(page, /^About/)
    await review(page, 'about')
    await tap(page, 'Licences')
    await review(page, 'licences')
    await page.getByText('proj4', { exact: true }).tap()
    await expect(page.getByText(/Permission is hereby granted/)).toBeVisible()
    await review(page, 'licence')
    for (const name of ['OK', 'Back', 'Back', 'Back']) await tap(page, name)
  }
}

export const WITH_PERMISSIONS: Steps = {
  'collect with a photo': async page => {
    await newLayer(page, 'Field notes')
    await tap(page, 'Collect')
    await expect(positionCard(page)).toContainText('GPS ±4 m')
    await field(page, 'Name').fill('Old oak')
    await pickFiles(page, 'Take photo', await landscapePhoto(page))
    await expect(page.getByText('Photos: 1 of 5')).toBeVisible()
    await save(page)
  },
  'draw a shape': async page => {
    await tap(page, 'Draw')
    await page
      .getByRole('region', { name: 'Draw' })
      .getByText('plots', { exact: true })
      .tap()
    for (const corner of ['2, 11', '2, 11.1', '2.1, 11']) {
      await tap(page, 'Type')
      await page.getByRole('textbox').fill(corner)
      await tap(page, 'Place')
    }
    await tap(page, 'Save')
    await field(page, 'value').fill('7')
    await tap(page, 'Save')
    await expect(field(page, 'value')).toBeHidden()
  },
  'share a package, and open it': async page => {
    await openMenu(page, 'Share Project')
    const file = await download(page, 'Share Package')
    await tap(page, 'Back')
    await tap(page, 'Projects')
    await review(page, 'projects')
    await pickFiles(page, 'Open File', file)
    await expect(page.getByText(/already on the device/).first()).toBeVisible()
  }
}
