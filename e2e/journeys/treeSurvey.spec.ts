import { readFileSync, writeFileSync } from 'node:fs'

import type { Page } from '@playwright/test'
import { unzipSync } from 'fflate'

import {
  choose,
  field,
  IN_THE_FIELD,
  landscapePhoto,
  newLayer,
  OFF_THE_GRID,
  openObservation,
  positionCard,
  save,
  startGps
} from '../collecting/support'
import { COLORS, TileServer } from '../offline/servers'
import { allow, expectShare, fill, READY } from '../offline/support'
import {
  button,
  createProject,
  type Device,
  expect,
  openLayer,
  openMenu,
  openProject,
  pickFiles,
  review,
  tap,
  test
} from '../support'
import { readWithGdal, validateGeoPackage } from './gdal'

const SPECIES = ['Oak', 'Ash', 'Elm']

/** Five rows of six, and a last one for the second device. */
const TREES = Array.from({ length: 31 }, (_, index) => ({
  lonLat: [10 + (index % 6) / 5000, 50 + Math.floor(index / 6) / 10_000],
  Tag: `T-${String(index + 1).padStart(3, '0')}`,
  Species: SPECIES[Math.floor(index / 11)],
  diameter: 20 + index
}))
type Tree = (typeof TREES)[number]
type Photo = Awaited<ReturnType<typeof landscapePhoto>>

/** Bytes after a JPEG's end change no pixel, and tell each photo from the others. */
const marked = (photo: Photo, mark: string) => ({
  ...photo,
  buffer: Buffer.concat([photo.buffer, Buffer.from(`#${mark}`)])
})

const addPhoto = async (page: Page, photo: Photo, count: number) => {
  await pickFiles(page, 'Take photo', photo)
  await expect(page.getByText(`Photos: ${count} of 5`)).toBeVisible()
}

const collect = async (device: Device, trees: Tree[], photo: Photo) => {
  const { page } = device
  const gps = await startGps(device, trees[0].lonLat)
  await tap(page, 'Collect')
  for (const tree of trees) {
    const [lon, lat] = tree.lonLat.map(degrees => degrees.toFixed(6))
    await expect(field(page, 'Tag')).toHaveValue(tree.Tag)
    await gps.moveTo(tree.lonLat)
    await expect(positionCard(page)).toContainText(
      new RegExp(`${lat}\\D+${lon}`)
    )
    // The form remembers the species of the last tree.
    if ((await field(page, 'Species').inputValue()) !== tree.Species)
      await field(page, 'Species').fill(tree.Species)
    await field(page, 'Diameter (cm)').fill(String(tree.diameter))
    await addPhoto(page, marked(photo, tree.Tag), 1)
    if (tree === trees.at(-1)) await save(page)
    else await tap(page, 'Save and next')
  }
}

/** Finds a tree by its tag, does some work from its sheet, and closes that. */
const atTree = async (page: Page, tag: string, work: () => Promise<void>) => {
  await tap(page, 'Find')
  await page.getByRole('textbox').fill(tag)
  await tap(page, new RegExp(tag))
  await work()
  await expect(button(page, 'Edit shape')).toBeVisible()
  await tap(page, 'Close')
}

const correct = (page: Page, tag: string, diameter: number, photo?: Photo) =>
  atTree(page, tag, async () => {
    await tap(page, 'Edit')
    await field(page, 'Diameter (cm)').fill(String(diameter))
    if (photo) await addPhoto(page, photo, 2)
    await save(page)
  })

const download = async (page: Page, buttonName: string) => {
  const started = page.waitForEvent('download')
  await tap(page, buttonName)
  const file = await started
  return {
    name: file.suggestedFilename(),
    mimeType: 'application/zip',
    buffer: readFileSync(await file.path())
  }
}

const shareProject = async (page: Page) => {
  await openMenu(page, 'Share Project')
  const file = await download(page, 'Share Package')
  await tap(page, 'Back')
  return file
}

test('thirty trees are surveyed offline, corrected, merged with a second device’s work and read by GDAL @long', async ({
  newDevice
}, testInfo) => {
  test.slow()
  const ana = await newDevice(OFF_THE_GRID)
  const server = await new TileServer().start()
  allow(ana, server.url)
  let { page } = ana
  const photo = await landscapePhoto(page)

  await test.step('make the form', async () => {
    await createProject(page)
    await newLayer(page, 'Trees')
    await openLayer(page, 'Trees', 'Form')
    await tap(page, 'Add field')
    await field(page, 'Field name').fill('Tag')
    await tap(page, 'Add')
    await tap(page, /^Tag/)
    await choose(page, 'Next number')
    await field(page, 'First number').fill('T-001')
    await review(page, 'first-number')
    await tap(page, 'Done')
    await expect(page.getByText('Text · Next number')).toBeVisible()
    await tap(page, 'Back')
    await tap(page, 'Close')
  })

  await test
    .step('save a basemap of the site, and go offline', async () => {
      await startGps(ana, TREES[0].lonLat)
      await tap(page, 'Locate')
      await expect(
        page.getByRole('img', { name: /^Scale bar: \d+ m$/ })
      ).toBeVisible()
      await tap(page, 'Locate')
      await openMenu(page, 'Offline Maps')
      await tap(page, 'Add a map')
      await page.getByRole('tab', { name: 'URL' }).tap()
      await fill(page, 'Address', `${server.url}/xyz/{z}/{x}/{y}.png`)
      await tap(page, 'Add Layer')
      await tap(page, 'Save This Area')
      for (let level = 0; level < 2; level++) await tap(page, 'Decrease Detail')
      await tap(page, 'Download')
      await expect(page.getByText(READY)).toBeVisible({ timeout: 60_000 })
      await ana.goOffline()
    })
    .finally(() => server.stop())

  const reopen = async (started: Promise<Page>) => {
    page = await started
    await openProject(page)
    await expect(page.getByText('Offline', { exact: true })).toBeVisible()
    await expectShare(page, COLORS.xyz).toBeGreaterThan(0.8)
  }

  await test.step('collect thirty trees with photos, over a restart and a kill', async () => {
    await reopen(ana.restart())
    await collect(ana, TREES.slice(0, 15), photo)
    await ana.kill()
    await reopen(ana.start())
    await collect(ana, TREES.slice(15, 30), photo)
    await review(page, 'thirty-trees')
  })

  const handout = await shareProject(page)

  await test.step('correct two values and a position, and record a visit', async () => {
    await correct(page, 'T-003', 103, marked(photo, 'Ana'))
    await correct(page, 'T-020', 120)
    await atTree(page, 'T-007', async () => {
      await tap(page, 'Edit shape')
      await tap(page, 'Type')
      await page.getByRole('textbox').fill('50.00012, 9.99995')
      await tap(page, 'Place')
      await tap(page, 'Save')
      await tap(page, 'Add to Inspections')
      await choose(page, 'Poor')
      await save(page)
    })
  })

  const fromBen =
    await test.step('a second device adds a tree, and corrects one of the same', async () => {
      const ben = await newDevice(IN_THE_FIELD)
      allow(ben, server.url)
      await pickFiles(ben.page, 'Open File', handout)
      await tap(ben.page, 'Open Project')
      await collect(ben, TREES.slice(30), photo)
      await correct(ben.page, 'T-003', 203, marked(photo, 'Ben'))
      const file = await shareProject(ben.page)
      await ben.context.close()
      return file
    })

  await test.step('merge it, with their value and both photos', async () => {
    await openMenu(page, 'Share Project')
    await pickFiles(page, /^Open a package/, fromBen)
    await page.getByText('Merge into “Survey”').tap()
    const sheet = page.getByRole('region', { name: 'Merge' })
    await expect(sheet).toContainText(/1 added\s*1 feature in conflict/)
    await sheet.getByRole('radio', { name: /^Theirs 203/ }).tap()
    await choose(page, 'Keep both')
    await review(page, 'merge-both')
    await tap(page, 'Merge')
    await expect(sheet).toBeHidden()
    await openObservation(page, /^31 · /)
    await tap(page, 'Close')
  })

  await test.step('export, and open the result with GDAL', async () => {
    await openLayer(page, 'Trees', 'Export')
    await expect(page.getByText(/33 photos[^]*Inspections/)).toBeVisible()
    await review(page, 'export-trees')
    const entries = unzipSync((await download(page, 'Export')).buffer)
    const [trees, visits] = ['Trees', 'Inspections'].map(name => {
      const file = testInfo.outputPath(`${name}.gpkg`)
      writeFileSync(file, entries[`${name}.gpkg`])
      validateGeoPackage(file)
      return readWithGdal(file, `SELECT * FROM ${name}`)
    })

    const corrections: Record<string, object> = {
      'T-003': { diameter: 203, photos: ['T-003', 'Ana', 'Ben'] },
      'T-007': {
        lonLat: [9.99995, 50.00012],
        method: 'manual',
        accuracy: null
      },
      'T-020': { diameter: 120 }
    }
    const rounded = (lonLat: number[]) =>
      lonLat.map(degrees => Number(degrees.toFixed(9)))
    expect(
      trees.map(({ geometry, properties }) => ({
        Tag: properties.Tag,
        Species: properties.Species,
        lonLat: rounded(geometry.coordinates),
        diameter: properties['Diameter (cm)'],
        method: properties.position_method,
        accuracy: properties.accuracy_m,
        photos: [1, 2, 3, 4, 5]
          .flatMap(place => properties[`photo_${place}`] ?? [])
          .map(name => Buffer.from(entries[name]).toString().split('#').at(-1))
      }))
    ).toEqual(
      TREES.map(tree => ({
        ...tree,
        lonLat: rounded(tree.lonLat),
        method: 'gps',
        accuracy: 4,
        photos: [tree.Tag],
        ...corrections[tree.Tag]
      }))
    )
    expect(visits).toMatchObject([
      {
        properties: {
          Condition: 'Poor',
          parent_key: trees[6].properties.feature_key
        }
      }
    ])
  })
})
