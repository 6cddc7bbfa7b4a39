import path from 'node:path'

import { button, createProject, expect, tap, test } from '../support'
import { addFiles, chooseCrs, SAMPLES, vectorSamples } from './support'

// Positions, fields and values are checked on the same engine in src/engine/formats/samples.spec.ts.
test('opens every published sample through Add Data, a format at a time', async ({
  device: { page }
}) => {
  test.skip(vectorSamples.length === 0, `No samples in ${SAMPLES}`)
  test.setTimeout(360_000)

  for (const format of new Set(
    vectorSamples.map(({ id }) => id.split('/')[0])
  )) {
    const samples = vectorSamples.filter(({ id }) =>
      id.startsWith(`${format}/`)
    )
    const layers = samples.flatMap(sample => sample.layers)
    await createProject(page, format)
    await addFiles(
      page,
      samples.flatMap(({ files }) =>
        files.map(file => path.join(SAMPLES, file))
      )
    )

    const add = button(page, `Add ${layers.length} layers`)
    const added = page.getByText(`Added ${layers.length} layers`)
    await expect(add.or(added).first()).toBeVisible({ timeout: 90_000 })
    for (
      const unplaced = button(page, 'Coordinate system: Choose…');
      (await unplaced.count()) > 0;
    ) {
      await unplaced.first().tap()
      await chooseCrs(page, '3857')
    }
    if (await add.isVisible()) await add.tap()
    await expect(added).toBeVisible({ timeout: 90_000 })
    if (await button(page, 'Done').isVisible()) await tap(page, 'Done')

    await tap(page, 'Layers')
    const list = page.getByRole('region', { name: 'Layers' })
    // How many features a drawing has depends on how its blocks are unfolded.
    for (const { name, count } of layers.filter(
      ({ count }) => format !== 'dxf' || count < 100
    )) {
      const row = list
        .getByRole('button')
        .filter({ has: page.getByText(name, { exact: true }) })
      await expect(
        row.filter({ hasText: `${count.toLocaleString('en')} ` }).first()
      ).toBeAttached()
    }
    await tap(page, 'Close')
    await tap(page, 'Projects')
    await expect(button(page, 'New Project')).toBeVisible()
  }
})
