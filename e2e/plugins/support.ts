import { createRequire } from 'node:module'

import type { Page } from '@playwright/test'

import type * as Plugins from '../../src/tests/plugins'
import {
  addData,
  createProject,
  type Device,
  expect,
  geojsonFile,
  openLayer,
  openMenu,
  pickFiles,
  tap
} from '../support'
import { column } from '../table/tableActions'

// Jest shares that module, so it loads as CommonJS, whose names an import cannot see.
export const { completion, pluginSource, ScriptedServer }: typeof Plugins =
  createRequire(import.meta.url)('../../src/tests/plugins')

const TREES = [
  ['Quercus', 10],
  ['Fraxinus', 30],
  ['Quercus', 25]
].map(([species, height], at) => ({
  geometry: { type: 'Point', coordinates: [10 + at / 100, 50 + at / 100] },
  properties: { species, height }
}))

/** Opens Plugins over a project with three trees, and gives a server that the app may reach. */
export const openPlugins = async (device: Device) => {
  const server = await new ScriptedServer().start()
  device.origins.push(server.url)
  await createProject(device.page)
  await addData(device.page, geojsonFile('trees', TREES))
  await openMenu(device.page, 'Plugins')
  return server
}

export const pickPlugin = (page: Page, source: string) =>
  pickFiles(page, 'Install from file', {
    name: 'plugin.js',
    mimeType: 'text/javascript',
    buffer: Buffer.from(source)
  })

/** Goes back from a command to the map, and checks the heights in the table. */
export const expectHeights = async (page: Page, heights: string[]) => {
  await tap(page, 'Back')
  await tap(page, 'Back')
  await openLayer(page, 'trees', 'Attribute Table')
  await expect(column(page, 'height')).toHaveText(heights)
}
