import { createHash } from 'node:crypto'

import { runJobInNode } from '/engine/host/node/runJobInNode'
import { importTestFiles, testFolder } from '/tests/importing'

const noise = (seed: number): string =>
  createHash('shake256', { outputLength: 1500 })
    .update(String(seed))
    .digest('base64')

it('refuses a layer by a sample of all its rows, and never for heavy first ones', async () => {
  // The first tenth is 3 MB that does not compress. The rest is 27 MB that does.
  const rows = Array.from(
    { length: 15_000 },
    (_, row) => `9,50,${row < 1500 ? noise(row) : 'a'.repeat(2000)}`
  )
  const [layer] = await importTestFiles({
    'notes.csv': ['lon,lat,note', ...rows].join('\n')
  })
  const pack = (room: number) =>
    runJobInNode(
      'packFeatures',
      [{ name: 'notes', path: layer!.database.path }],
      { part: 'notes', room, layer: { ...layer!, name: 'notes' } },
      { folder: testFolder }
    )

  const packed = await pack(4.5e6)
  expect(packed.file).not.toBeNull()

  const refused = await pack(2e6)
  expect(refused.file).toBeNull()
  expect(refused.size / packed.size).toBeCloseTo(1, 1)
})
