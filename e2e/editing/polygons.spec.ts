import {
  button,
  expect,
  openLayer,
  openProject,
  pickFiles,
  review,
  tap,
  test
} from '../support'
import { planarArea } from './area'
import { at, named, near, Site, square } from './Site'

test('vertices, holes, parts, splits and reshapes are edited by touch, and all else stays exact', async ({
  device: { page }
}) => {
  const site = new Site(page)
  await site.load('plots', [
    named('Dragged', 'Polygon', [square(0, 72, 28)]),
    { id: 'parcel-7', ...named('Split', 'Polygon', [square(72, 72, 28)]) },
    named('Holed', 'Polygon', [square(0, 36, 28), square(9, 45, 10)]),
    named('Reshaped', 'Polygon', [square(40, 30, 36)]),
    named('Three', 'MultiPolygon', [
      [square(0, 0, 16)],
      [square(26, 0, 16)],
      [square(52, 0, 16)]
    ])
  ])

  await test.step('drag, snap, insert and delete vertices, with undo and redo', async () => {
    await site.edit([14, 86], [0, 72])
    const still = await site.handle('Vertex 1')
    await site.drag('Vertex 3', [70, 98])
    await site.drag('Midpoint 1', [14, 65.5])
    await expect(site.editor).toContainText('5 vertices')
    await review(page, 'edit-shape')
    expect(await site.handle('Vertex 1')).toEqual(still)
    await tap(page, 'Vertex 5')
    await tap(page, 'Delete vertex')
    await expect(site.editor).toContainText('4 vertices')
    await tap(page, 'Undo')
    await expect(site.editor).toContainText('5 vertices')
    await tap(page, 'Redo')
    await tap(page, 'Tools')
    await expect(page.getByText('This shape has no holes.')).toBeVisible()
    await review(page, 'edit-tools')
    await tap(page, 'Close')
    await site.save()
  })

  await test.step('split', async () => {
    await site.edit([90, 80], [72, 72])
    await site.tool('Split', [92, 108], [92, 64])
    await site.save()
  })

  await test.step('change a value of a polygon with a hole, then remove the hole', async () => {
    await site.tapFeature([4, 40])
    await tap(page, 'Edit')
    await page.getByRole('textbox', { name: 'name' }).fill('Filled')
    await tap(page, 'Save')
    await tap(page, 'Edit shape')
    await site.anchor('Vertex 1, hole 1', [9, 45])
    await site.tool('Remove a hole')
    await site.save()
    await site.tapFeature([14, 50])
    await expect(page.getByRole('heading', { name: 'Filled' })).toBeVisible()
    await tap(page, 'Close')
  })

  await test.step('reshape, and add a hole', async () => {
    await site.edit([58, 48], [40, 30])
    await site.tool('Reshape', [70, 40], [90, 48], [70, 56])
    await site.tool('Add a hole', [48, 38], [62, 38], [48, 56])
    await site.save()
  })

  await test.step('remove a part, and add one', async () => {
    await site.edit([8, 8], [0, 0])
    await tap(page, 'Vertex 3, part 2')
    await site.tool('Remove a part')
    await site.tool('Add a part', [78, 8], [94, 8], [86, 22])
    await site.save()
  })

  const plots = await site.stored('plots')
  const [dragged, kept, filled, reshaped, three, cutOff] = plots
  const [a, b] = square(0, 72, 28)
  expect(dragged.coordinates).toEqual([
    [a, [near([14, 64])[0], at([14, 64])[1]], b, at([72, 100]), a]
  ])

  expect([kept, cutOff]).toMatchObject([
    { id: 'parcel-7', name: 'Split' },
    { id: undefined, name: 'Split' }
  ])
  expect(kept.coordinates[0]).toEqual(
    expect.arrayContaining([
      at([72, 72]),
      at([72, 100]),
      near([92, 72]),
      near([92, 100])
    ])
  )
  expect(
    (planarArea(kept) + planarArea(cutOff)) /
      planarArea({ coordinates: [square(72, 72, 28)] })
  ).toBeCloseTo(1, 8)

  expect(filled).toMatchObject({
    name: 'Filled',
    coordinates: [square(0, 36, 28)]
  })

  const [c, d, e, f] = square(40, 30, 36)
  expect(reshaped.coordinates).toEqual([
    [c, d, near([76, 42.4]), near([90, 48]), near([76, 53.6]), e, f, c],
    [near([48, 38]), near([62, 38]), near([48, 56]), near([48, 38])]
  ])
  expect(three.coordinates).toEqual([
    [square(0, 0, 16)],
    [square(52, 0, 16)],
    [[near([78, 8]), near([94, 8]), near([86, 22]), near([78, 8])]]
  ])

  await test.step('both pieces come back from the export', async () => {
    await tap(page, 'Add Data')
    await pickFiles(page, 'Choose files', {
      name: 'again.geojson',
      mimeType: 'application/geo+json',
      buffer: Buffer.from(site.exported.replace('"plots"', '"again"'))
    })
    await expect(page.getByText('Added again')).toBeVisible()
    expect(await site.stored('again')).toEqual(plots)
  })
})

test('a half-drawn shape outlives a kill, and shared boundaries are kept and undone after a restart', async ({
  device
}) => {
  const site = new Site(device.page)
  const plots = [
    named('West', 'Polygon', [square(0, 70, 30)]),
    named('East', 'Polygon', [square(30, 70, 30)]),
    named('Far', 'Polygon', [square(90, 0, 10)])
  ]
  await site.load('plots', plots)

  await site.draw('plots')
  await site.tap([40, 50], [80, 50], [80, 85], [40, 85])
  await expect(site.editor).toContainText('4 vertices')
  await tap(site.page, 'Tools')
  await site.page.getByRole('switch', { name: 'Avoid overlaps' }).tap()
  await tap(site.page, 'Close')
  await device.kill()

  const page = (site.page = await device.start())
  await openProject(page)
  await expect(
    page.getByText('You have an unfinished shape in plots.')
  ).toBeVisible()
  await review(page, 'draft-offer')
  await tap(page, 'Resume')
  await expect(site.editor).toContainText('4 vertices')
  await site.anchor('Vertex 1', [40, 50])
  await tap(page, 'Tools')
  const avoidOverlaps = page.getByRole('switch', { name: 'Avoid overlaps' })
  // The setting is not data, and may not have reached the disk before the kill.
  if (!(await avoidOverlaps.isChecked())) await avoidOverlaps.tap()
  await tap(page, 'Close')
  await site.saveAs('Trimmed')

  await site.edit([15, 85], [0, 70])
  await site.drag('Vertex 2', [22, 58])
  await site.save()

  const [west, east, , trimmed] = await site.stored('plots')
  expect(west.coordinates[0][1]).toEqual(near([22, 58]))
  expect(east.coordinates[0]).toEqual([
    west.coordinates[0][1],
    ...square(30, 70, 30).slice(1, 4),
    west.coordinates[0][1]
  ])
  expect(trimmed.coordinates[0]).toHaveLength(7)
  expect(trimmed.coordinates[0]).toEqual(
    expect.arrayContaining([
      at([60, 70]),
      near([40, 70]),
      near([60, 85]),
      near([80, 50])
    ])
  )

  site.page = await device.restart()
  await openProject(site.page)
  await openLayer(site.page, 'plots', 'History')
  await tap(site.page, 'Undo')
  await expect(button(site.page, /^Undone: Change a shape/)).toBeVisible()
  await review(site.page, 'history')
  await tap(site.page, 'Close')
  expect(
    (await site.stored('plots'))
      .slice(0, 3)
      .map(({ coordinates }) => coordinates)
  ).toEqual(plots.map(({ geometry }) => geometry.coordinates))
})
