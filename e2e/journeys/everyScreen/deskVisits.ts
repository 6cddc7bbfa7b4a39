import { createRequire } from 'node:module'

import { writeArrayBuffer } from 'geotiff'

import type * as Solids from '../../../src/tests/solids'
import { field } from '../../collecting/support'
import { fileOf } from '../../files/support'
import { download } from '../../reach/localFeatures'
import { tapPixel } from '../../sources/rasterSupport'
import {
  addData,
  button,
  expect,
  mapDrawn,
  openLayer,
  openMenu,
  pickFiles,
  tap,
  touchDrag
} from '../../support'
import { taps, type Visits } from './visit'

// Jest shares that module, so it loads as CommonJS.
const { groundPoints, lasFile }: typeof Solids = createRequire(import.meta.url)(
  '../../../src/tests/solids'
)

const slope = () =>
  writeArrayBuffer(
    Array.from({ length: 256 }, (_, at) => at),
    {
      width: 16,
      height: 16,
      ModelPixelScale: [0.0002, 0.0002, 0],
      ModelTiepoint: [0, 0, 0, 2.442, 48.832, 0],
      GeographicTypeGeoKey: 4326,
      GTModelTypeGeoKey: 2
    }
  )

export const DESK_VISITS: Visits = {
  'query and run a tool': async (page, see) => {
    await openMenu(page, 'SQL')
    await see('sql')
    await field(page, 'Query').fill('SELECT * FROM trees')
    await tap(page, 'Run')
    await expect(button(page, 'Add as layer')).toBeVisible()
    await see('sql-result')
    await tap(page, 'Back')
    await openMenu(page, 'Tools')
    await see('tools')
    await tap(page, /^Buffer/)
    await see('tool')
    await tap(page, 'Close')
  },
  'tell a story': async (page, see) => {
    await openMenu(page, 'Story')
    await see('story-empty')
    await tap(page, 'Add slide')
    await field(page, 'Title').fill('The north wood')
    await field(page, 'Text').fill('Most of the **old oaks** stand here.')
    await see('slide')
    await tap(page, 'Save')
    await button(page, 'Play').waitFor()
    await see('story')
    await tap(page, 'Play')
    await see('story-player')
    await tap(page, 'Close')
    await openMenu(page, 'Tour')
    await tap(page, 'Record')
    await touchDrag(page, [200, 300], [190, 280], 2)
    await see('tour-recorder')
    await tap(page, 'Stop')
    await see('tours')
    await tap(page, 'Close')
    await openMenu(page, 'Export')
    await tap(page, /^Export as HTML/)
    await see('export-html')
    await taps(page, 'Back', 'Back')
  },
  'share and merge': async (page, see) => {
    await openMenu(page, 'Share Project')
    await see('share')
    const file = await download(page, 'Share Package')
    await pickFiles(page, /^Open a package/, file)
    await button(page, /^Merge into/).waitFor()
    await see('open-package')
    await tap(page, /^Merge into/)
    await button(page, 'Done').waitFor()
    await see('merge')
    await tap(page, 'Done')
  },
  'plugins and settings': async (page, see) => {
    await openMenu(page, 'Plugins')
    await see('plugins')
    await page.getByRole('switch').first().tap()
    await tap(page, 'Ask about the layers')
    await see('plugin-command')
    await taps(page, 'Back', 'Back')
    await openMenu(page, 'Settings')
    await see('settings')
    await tap(page, /^Add.*connection/i)
    await see('connection')
    await taps(page, 'Back', /^About/)
    await see('about')
    await tap(page, 'Licences')
    await see('licences')
    await taps(page, 'Back', 'Back', 'Back')
  },
  rasters: async (page, see) => {
    await addData(page, fileOf('slope.tif', new Uint8Array(await slope())))
    await mapDrawn(page)
    await tapPixel(page)
    await see('pixel')
    await tap(page, 'Close')
    await openLayer(page, 'slope', 'Style')
    await see('raster-style')
    await tap(page, 'Close')
  },
  '3D': async (page, see) => {
    await addData(page, fileOf('ground.las', lasFile(groundPoints(), 25832)))
    await openLayer(page, 'ground')
    await tap(page, 'Show in 3D')
    await see('point-cloud')
    await taps(page, 'Close', '2D view')
  }
}
