import { field, landscapePhoto, save } from '../../collecting/support'
import {
  button,
  expect,
  mapDrawn,
  openLayer,
  openMenu,
  pickFiles,
  tap
} from '../../support'
import { column, fieldMenu, tableMenu } from '../../table/tableActions'
import { tapRole, taps, type Visits } from './visit'

export const FIELD_VISITS: Visits = {
  'view and style': async (page, see) => {
    await mapDrawn(page)
    await see('map')
    await tap(page, 'More')
    await see('more')
    await taps(page, 'Close', 'Layers')
    await see('layers')
    await tap(page, /^Trees/)
    await see('layer')
    await tap(page, 'Style')
    await see('style')
    await taps(page, 'Back', 'History')
    await see('history')
    await taps(page, 'Back', 'Select')
    await see('select')
    await taps(page, 'Close', 'Close')
  },
  'add data': async (page, see) => {
    await tap(page, 'Add Data')
    await see('add-file')
    await tapRole(page, 'tab', 'URL')
    await see('add-url')
    await tapRole(page, 'tab', 'Search place')
    await see('add-place')
    await tapRole(page, 'tab', 'File')
    await pickFiles(page, 'Choose files', {
      name: 'wells.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from('name,a,b\nOld well,2.433,48.83\n')
    })
    await expect(page.getByText('Old well')).toBeVisible()
    await see('add-csv')
    await tap(page, 'Close')
  },
  'find a feature and change its shape': async (page, see) => {
    await tap(page, 'Find')
    await field(page, 'Text or coordinates').fill('Orchard')
    await expect(page.getByText('Orchard').first()).toBeVisible()
    await see('find')
    await tap(page, /Orchard/)
    await button(page, 'Edit shape').waitFor()
    await see('feature')
    await tap(page, 'Edit shape')
    await see('edit-shape')
    await tap(page, 'Tools')
    await see('edit-tools')
    await taps(page, 'Close', 'Close', 'Close', 'Draw')
    await see('draw')
    await tap(page, 'Close')
  },
  collect: async (page, see) => {
    await tap(page, 'Collect')
    await tapRole(page, 'radio', 'Oak')
    await see('collect')
    await pickFiles(page, 'Take photo', await landscapePhoto(page))
    await tap(page, 'Photo 1 of 1')
    await see('photo')
    await tap(page, 'Close')
    await save(page)
    await openMenu(page, 'Observations')
    await see('observations')
    await tap(page, 'Close')
  },
  'design a form': async (page, see) => {
    await openMenu(page, 'New Layer')
    await see('new-layer')
    await tap(page, 'Close')
    await openLayer(page, 'Trees', 'Form')
    await see('form-designer')
    await tap(page, /^Species/)
    await see('form-item')
    await taps(page, 'Done', 'Back', 'Close')
  },
  'use the table': async (page, see) => {
    await openLayer(page, 'Trees', 'Attribute Table')
    await column(page, 'Species').first().waitFor()
    await see('table')
    await column(page, 'Species').first().tap()
    await see('cell')
    await taps(page, 'Close', 'Filter')
    await see('filter')
    await tap(page, 'Back')
    await fieldMenu(page, 'Condition', 'Field Statistics')
    await see('statistics')
    await tap(page, 'Back')
    await fieldMenu(page, 'Species', 'Calculate Field')
    await see('calculate')
    await tap(page, 'Back')
    await tableMenu(page, 'Add field')
    await see('add-field')
    await taps(page, 'Close', 'Back', 'Export')
    await see('export')
    await taps(page, 'Back', 'Close')
  },
  'find the way': async (page, see) => {
    for (const entry of ['Record Track', 'Measure', 'Offline Maps', 'Go To']) {
      await openMenu(page, entry)
      await see(entry.toLowerCase().replace(' ', '-'))
      if (entry !== 'Go To') await tap(page, 'Close')
    }
    await page.getByRole('textbox').fill('48.8315N 2.4335E')
    await tap(page, 'Start')
    await see('going')
    await taps(page, 'Stop', 'Find')
    await field(page, 'Text or coordinates').fill('48.8305N 2.4335E')
    await tap(page, /48/)
    await see('place')
    await tap(page, 'Close')
  }
}
