import path from 'node:path'

import { button, expect, pickFiles, tap, test } from '../support'
import { chooseCrs, SAMPLES, vectorSamples } from './support'

// Positions, fields and values are checked on the same engine in src/engine/formats/samples.spec.ts.
test('opens every published sample through Add Data @long', async ({
  device: { page }
}) => {
  test.skip(vectorSamples.length === 0, `No samples in ${SAMPLES}`)
  test.slow()
  const patience = { timeout: 180_000 }
  const layers = vectorSamples.flatMap(sample => sample.layers)
  await pickFiles(
    page,
    'Open File',
    vectorSamples.flatMap(({ files }) =>
      files.map(file => path.join(SAMPLES, file))
    )
  )

  const add = button(page, `Add ${layers.length} layers`)
  await expect(add).toBeDisabled(patience)
  const drawings = vectorSamples.filter(({ id }) => id.startsWith('dxf/'))
  const unplaced = page.getByLabel('Coordinate system: Choose…')
  for (let left = drawings.length; left > 0; left--) {
    await expect(unplaced).toHaveCount(left)
    await unplaced.first().tap()
    await chooseCrs(page, '3857')
  }
  await add.tap()
  await expect(page.getByText(`Added ${layers.length} layers`)).toBeVisible(
    patience
  )
  await expect(
    page.getByText(/counties.shp names no coordinate system/)
  ).toBeAttached()
  await tap(page, 'Done')

  await tap(page, 'Layers')
  const list = page.getByRole('region', { name: 'Layers' })
  const seen = new Set<string>()
  // The floor plan's count depends on how its blocks are unfolded.
  const wanted = layers
    .filter(({ bboxNative, count }) => !bboxNative || count < 1000)
    .map(({ name, count }) => `${name}${count.toLocaleString('en')} `)
  await expect(async () => {
    const rows = list.getByText(/^[\d,]+ (feature|row)/)
    await rows.last().scrollIntoViewIfNeeded()
    seen.add((await list.textContent()) ?? '')
    expect(
      wanted.filter(row => ![...seen].some(text => text.includes(row)))
    ).toEqual([])
  }).toPass(patience)
})
