import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'

import BetterSqlite from 'better-sqlite3'
import { zipSync } from 'fflate'

import { unsentEdits } from '/app/domain/layers/services'
import { press, renderApp, see } from '/tests/app'
import { device } from '/tests/device'
import { KML } from '/tests/formatExamples'
import { add, newSurvey, point, TAG } from '/tests/survey'

it('exports saved points through the share sheet, and adds one layer of a KMZ, on the phone', async () => {
  const trees = await newSurvey()
  for (const tag of ['9007199254740993', 3000000000, null]) {
    await add(trees, { geometry: point(10, 50), props: { [TAG]: tag } })
  }
  await renderApp()
  await press(/^Survey/)
  await press('More')
  await press(/^Export/)
  await see('3 features')
  await press('Export')
  await see('Exported 3 features to Trees.gpkg')

  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'elsewhere-'))
  fs.copyFileSync(device.shared[0]!, path.join(folder, 'copy.gpkg'))
  const db = new BetterSqlite(path.join(folder, 'copy.gpkg'))
  expect(db.pragma('integrity_check', { simple: true })).toBe('ok')
  expect(
    db.prepare('SELECT Tag FROM Trees').safeIntegers().pluck().all()
  ).toEqual([9007199254740993n, 3000000000n, null])
  expect(fs.readdirSync(folder)).toEqual(['copy.gpkg'])
  db.close()
  expect(await unsentEdits(trees)).toBe(0)

  const kmz = path.join(folder, 'site.kmz')
  fs.writeFileSync(
    kmz,
    zipSync({ 'doc.kml': Buffer.from(KML), 'icon.png': Buffer.from('PNG') })
  )
  device.filesToPick.push([kmz])
  await press('Back')
  await press('Add Data')
  await press('Choose files')
  await press('Site', 'switch')
  await press('Add layer')
  await see('Added Plots')
  await see(/links to other files in site.kmz\/doc.kml were left out/)
  fs.rmSync(folder, { recursive: true })
})
