import fs from 'node:fs'

import { zipSync } from 'fflate'

import {
  button,
  createProject,
  expect,
  openMenu,
  pickFiles,
  review,
  tap,
  test
} from '../support'
import {
  addFiles,
  choose,
  chooseCrs,
  expectCorner,
  fileOf,
  pointShapefile
} from './support'

const LONDON = [-0.12835, 51.50399]
const PARTS = pointShapefile(530000, 180000)

test('names the missing part of a Shapefile, and asks for the CRS of one that cannot be degrees', async ({
  device: { page }
}) => {
  await pickFiles(
    page,
    'Open File',
    ['a.shp', 'a.shx'].map(name => fileOf(name, PARTS[name]))
  )
  await expect(page.getByRole('alert')).toContainText(
    'a.shp is missing its .dbf file'
  )
  await review(page, 'add-error')
  await tap(page, 'Close')
  await expect(page.getByText('No projects yet')).toBeVisible()

  await pickFiles(page, 'Open File', fileOf('site.zip', zipSync(PARTS)))
  await expect(page.getByRole('alert')).toContainText(
    'site.zip/a.shp cannot be degrees'
  )
  await expect(button(page, 'Add layer')).toBeDisabled()
  await tap(page, /^Coordinate system/)
  await review(page, 'crs')
  await chooseCrs(page, '27700')
  await tap(page, 'Add layer')
  await expectCorner(page, 'a', LONDON)
})

test('corrects a spreadsheet’s CSV in the preview, exports it, and takes a dropped table', async ({
  device: { page }
}) => {
  const csv =
    'Tree survey;;;;\r\n\r\nCode;Site;Seen;A;B\r\n007;Forêt <b>;03/04/2025;180000,0;530000,0\r\n012;=1+1;05/06/2025;180100,5;530100,5\r\n'
  await createProject(page)
  await addFiles(page, fileOf('trees.csv', Buffer.from(csv, 'latin1')))
  await expect(page.getByRole('group', { name: 'Preview' })).toContainText(
    'Forêt <b>'
  )
  await expect(
    page.getByText('Does 03/04/2025 begin with the day')
  ).toBeVisible()
  await expect(button(page, 'Add layer')).toBeDisabled()
  await choose(page, 'Date order', 'Day first')
  await expect(page.getByRole('group', { name: 'Preview' })).toContainText(
    'SeenDate'
  )
  await page.getByRole('radio', { name: 'Coordinates' }).tap()
  await choose(page, 'Longitude or easting', /^B$/)
  await expect(button(page, 'Longitude or easting: B')).toBeVisible()
  await choose(page, 'Latitude or northing', /^A$/)
  await expect(button(page, 'Latitude or northing: A')).toBeVisible()
  await review(page, 'csv')
  await tap(page, /^Coordinate system/)
  await chooseCrs(page, '27700')
  await tap(page, 'Add layer')

  await openMenu(page, 'Export')
  const exported = async (format: string) => {
    await page.getByRole('radio', { name: format }).tap()
    const download = page.waitForEvent('download')
    await tap(page, 'Export')
    const file = await download
    await expect(
      page.getByText(`Exported 2 features to ${file.suggestedFilename()}`)
    ).toBeVisible()
    return fs.readFileSync(await file.path())
  }
  expect(String(await exported('CSV'))).toMatch(
    /^\ufefflongitude,latitude,Code,Site,Seen,A,B\r\n-0\.1283\d+,51\.5039\d+,007,Forêt <b>,2025-04-03,.*\r\n.*,'=1\+1,/
  )
  const geoPackage = await exported('GeoPackage')
  await review(page, 'export')
  await tap(page, 'Back')

  const drop = async (name: string, bytes: Buffer) => {
    const dataTransfer = await page.evaluateHandle(
      ([name, bytes]) => {
        const transfer = new DataTransfer()
        transfer.items.add(new File([new Uint8Array(bytes)], name))
        return transfer
      },
      [name, [...bytes]] as const
    )
    await page.dispatchEvent('body', 'drop', { dataTransfer })
  }
  await tap(page, 'Projects')
  await expect(button(page, 'New Project')).toBeVisible()
  await drop('renamed.bin', geoPackage)
  await expectCorner(page, 'trees', LONDON)
  await drop('plots.csv', Buffer.from('Plot,Count\nA,3\n'))
  await tap(page, 'Add layer')
  await expect(button(page, 'Count: 3')).toBeVisible()
})
