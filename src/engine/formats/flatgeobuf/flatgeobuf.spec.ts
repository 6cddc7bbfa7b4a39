import fs from 'node:fs'
import path from 'node:path'

import { importTestFiles } from '/tests/importing'

it('reads the days that GDAL stores as midnight as days, and other times as instants', async () => {
  const file = path.join(__dirname, '../../../tests/fixtures/days.fgb')
  const [layer] = await importTestFiles({ 'a.fgb': fs.readFileSync(file) })
  expect(layer!.features.map(({ values }) => values)).toEqual([
    { day: '2026-03-01', at: '2026-07-01T00:00:00.000Z' },
    { day: null, at: '2026-07-01T12:30:00.000Z' }
  ])
})
