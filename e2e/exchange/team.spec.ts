import { execFileSync } from 'node:child_process'
import { readFileSync, writeFileSync } from 'node:fs'

import type { Page } from '@playwright/test'
import { unzipSync } from 'fflate'

import {
  expectUpright,
  field,
  IN_THE_FIELD,
  landscapePhoto,
  openObservation,
  positionCard,
  save,
  startGps
} from '../collecting/support'
import {
  button,
  type Device,
  expect,
  geojsonFile,
  openLayer,
  openMenu,
  openProject,
  pickFiles,
  pixelsOf,
  review,
  tap,
  test
} from '../support'
import { column, openTableOf, setCell } from '../table/tableActions'

const ADDED_GREEN = '#17692f'

const trees = geojsonFile(
  'trees',
  ['Oak', 'Ash', 'Elm'].map((species, index) => ({
    geometry: { type: 'Point', coordinates: [10 + index / 1000, 50] },
    properties: { species, height: 10 + index }
  }))
)

const row = (page: Page, title: string) =>
  page.getByText(title, { exact: true }).last()

/** From the Share Project screen, and back. */
const sharePackage = async (page: Page, kind = 'Whole project') => {
  await row(page, kind).tap()
  const download = page.waitForEvent('download')
  await tap(page, 'Share Package')
  const file = await download
  await expect(page.getByText('Package shared')).toBeVisible()
  await expect(page.getByText(/(is|are) only on this device/)).toBeHidden()
  await tap(page, 'Back')
  return {
    name: file.suggestedFilename(),
    mimeType: 'application/zip',
    buffer: readFileSync(await file.path())
  }
}
type Package = Awaited<ReturnType<typeof sharePackage>>

const openAsNew = async ({ page }: Device, name: string, file: Package) => {
  await tap(page, 'Settings')
  await page.getByRole('textbox', { name: /^Collector/ }).fill(name)
  await tap(page, 'Back')
  await pickFiles(page, 'Open File', file)
  await tap(page, 'Open Project')
  await expect(button(page, 'Layers')).toBeVisible()
}

const collect = async (
  device: Device,
  species: string,
  lonLat: number[],
  orientation: number
) => {
  const { page } = device
  await startGps(device, lonLat)
  await tap(page, 'Collect')
  await expect(positionCard(page)).toContainText('GPS ±4 m')
  await field(page, 'species').fill(species)
  await pickFiles(
    page,
    'Take photo',
    await landscapePhoto(page, { orientation })
  )
  await expect(page.getByText('Photos: 1 of 5')).toBeVisible()
  await save(page)
}

const inTable = async (page: Page, work: () => Promise<unknown>) => {
  await openLayer(page, 'trees', 'Attribute Table')
  await work()
  await leaveTable(page)
}

const leaveTable = async (page: Page) => {
  await tap(page, 'Back')
  await tap(page, 'Close')
}

/** Row ids differ from device to device, and with them the order. */
const expectSpecies = (page: Page, species: string[]) =>
  inTable(page, () =>
    expect
      .poll(async () => (await column(page, 'species').allInnerTexts()).sort())
      .toEqual(species)
  )

const previewMerge = async (page: Page, file: Package) => {
  await openMenu(page, 'Share Project')
  await pickFiles(page, /^Open a package/, file)
  await expect(row(page, 'Merge into “Survey”')).toBeVisible()
  await review(page, 'open-package')
  await row(page, 'Merge into “Survey”').tap()
  return page.getByRole('region', { name: 'Merge' })
}

const finishMerge = async (page: Page) => {
  await tap(page, 'Merge')
  await expect(page.getByRole('region', { name: 'Merge' })).toBeHidden()
}

test('a project goes out to two collectors, and their work is merged back @long', async ({
  newDevice
}, testInfo) => {
  const office = await newDevice()
  await openTableOf(office.page, 'trees', trees)
  await leaveTable(office.page)
  await openMenu(office.page, 'Share Project')
  const handout = await sharePackage(office.page)

  const ana = await newDevice(IN_THE_FIELD)
  await openAsNew(ana, 'Ana', handout)
  await inTable(ana.page, () => setCell(ana.page, 'species', 0, 'Red oak'))
  await collect(ana, 'Yew', [10.0005, 50.0005], 1)
  await openMenu(ana.page, 'Share Project')
  await expect(
    ana.page.getByText('2 edits are only on this device.')
  ).toBeVisible()
  await row(ana.page, 'Changes only').tap()
  await review(ana.page, 'share-project')
  const fromAna = await sharePackage(ana.page, 'Changes only')

  const ben = await newDevice(IN_THE_FIELD)
  await test.step('changes alone, and a torn package, are refused', async () => {
    await pickFiles(ben.page, 'Open File', fromAna)
    await expect(
      ben.page.getByText(/holds only changes to “Survey”/)
    ).toBeVisible()
    await tap(ben.page, 'Back')
    await pickFiles(ben.page, 'Open File', {
      ...handout,
      buffer: handout.buffer.subarray(0, 900)
    })
    await expect(ben.page.getByRole('alert')).toContainText(/damaged/)
    await tap(ben.page, 'Back')
    await expect(ben.page.getByText('No projects yet')).toBeVisible()
  })
  await openAsNew(ben, 'Ben', handout)
  await inTable(ben.page, async () => {
    await setCell(ben.page, 'species', 0, 'Pin oak')
    await setCell(ben.page, 'height', 1, '25')
  })
  await collect(ben, 'Fir', [10.0015, 50.0005], 6)
  await openMenu(ben.page, 'Share Project')
  const fromBen = await sharePackage(ben.page)
  await ben.context.close()

  await test.step('the first package merges by itself, and shows on the map', async () => {
    const { page } = office
    const sheet = await previewMerge(page, fromAna)
    await expect(sheet).toContainText(/1 added\s*1 changed/)
    const clip = {
      x: 0,
      y: 0,
      width: 390,
      height: (await sheet.boundingBox())!.y
    }
    await expect
      .poll(async () => (await pixelsOf(page, [ADDED_GREEN], clip))[0].length)
      .toBeGreaterThan(100)
    await finishMerge(page)
  })

  const mergeBen = async (page: Page) => {
    const sheet = await previewMerge(page, fromBen)
    await expect(button(page, '1 choice left')).toBeDisabled()
    await expect(sheet.getByRole('radio')).toHaveText([
      /Mine.*Red oak.*Ana/,
      /Theirs.*Pin oak.*Ben/
    ])
    await sheet.getByRole('radio').last().tap()
    await review(page, 'merge-conflict')
    await finishMerge(page)
  }

  await test.step('the second asks about the value that both changed, and can be undone after a kill', async () => {
    await mergeBen(office.page)
    await office.kill()
    const page = await office.start()
    await openProject(page)
    await expectSpecies(page, ['Ash', 'Elm', 'Fir', 'Pin oak', 'Yew'])

    await openMenu(page, 'Share Project')
    await row(page, 'Undo the last merge').tap()
    await tap(page, 'Undo Merge')
    await expect(row(page, 'Undo the last merge')).toBeHidden()
    await tap(page, 'Back')
    await expectSpecies(page, ['Ash', 'Elm', 'Red oak', 'Yew'])

    await mergeBen(page)
    await expect(await previewMerge(page, fromBen)).toContainText('Nothing new')
    await tap(page, 'Done')
  })

  await openMenu(office.page, 'Share Project')
  const result = await sharePackage(office.page)

  await test.step('the result goes back with no question, photos included', async () => {
    await previewMerge(ana.page, result)
    await finishMerge(ana.page)
    await expectSpecies(ana.page, ['Ash', 'Elm', 'Fir', 'Pin oak', 'Yew'])
    await openObservation(ana.page, /Fir/)
    await expectUpright(button(ana.page, 'Photo 1 of 1'))
  })

  await test.step('GDAL finds a valid GeoPackage in it', async () => {
    const entries = unzipSync(result.buffer)
    expect(
      Object.keys(entries).filter(name => name.endsWith('.jpg'))
    ).toHaveLength(2)
    const file = testInfo.outputPath('trees.gpkg')
    writeFileSync(file, entries['layers/trees.gpkg'])
    execFileSync('/usr/bin/python3', [
      '-m',
      'osgeo_utils.samples.validate_gpkg',
      '-k',
      '--extra',
      '--warning-as-error',
      file
    ])
    const csv = execFileSync('ogr2ogr', [
      '-f',
      'CSV',
      '/vsistdout/',
      file,
      'features',
      '-spat',
      '10.0009',
      '49',
      '10.0011',
      '51'
    ]).toString()
    expect(csv.replaceAll('"', '').trim().split(/\r?\n/)).toEqual([
      'species,height',
      'Ash,25'
    ])
  })
})
