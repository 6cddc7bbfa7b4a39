import {
  button,
  expect,
  openLayer,
  review,
  tap,
  test,
  touchDrag
} from '../support'
import { at, named, near, Site, square } from './Site'

test('lines keep their heights, and take vertices from the crosshair, the GPS and the keyboard', async ({
  newDevice
}) => {
  const [longitude, latitude] = at([90, 30])
  const { page, context } = await newDevice({ permissions: ['geolocation'] })
  const site = new Site(page)
  const slope = [
    [0, 100, 100],
    [40, 90, 110],
    [70, 100, 120]
  ].map(at)
  await site.load('paths', [
    named('Slope', 'LineString', slope),
    named(
      'Level',
      'LineString',
      [
        [60, 0, 7],
        [100, 0, 7]
      ].map(at)
    )
  ])

  await site.edit([20, 95], [0, 100])
  await tap(page, 'Vertex 2')
  // The grip lies under the vertex, so the vertex follows it without a jump.
  const [x, y] = await site.handle('Drag the selected vertex')
  await touchDrag(
    page,
    [x, y],
    [x, y + site.pixel([40, 80])[1] - site.pixel([40, 90])[1]],
    4
  )
  await tap(page, 'Next vertex')
  await site.tool('Continue the line', [90, 80])
  await site.save()

  await site.draw('paths')
  await site.tap([1, 99])
  await expect(
    page.getByRole('img', { name: 'Snapped to a vertex of paths' })
  ).toBeVisible()
  await site.type([10, 40])
  await tap(page, 'GPS')
  await context.setGeolocation({ longitude, latitude, accuracy: 3 })
  await expect(site.editor).toContainText('3 vertices')

  const before = await site.handle('Vertex 2')
  await touchDrag(page, [300, 200], [270, 160])
  await expect.poll(() => site.handle('Vertex 2')).not.toEqual(before)
  await site.anchor('Vertex 2', [10, 40])
  await review(page, 'draw-aiming')
  await tap(page, 'Add vertex')
  await site.anchor('Vertex 2', [10, 40])
  const aimed = site.place([195, 422])
  await site.saveAs('Walked')

  const [changed, , walked] = await site.stored('paths')
  expect(changed.coordinates).toEqual([
    slope[0],
    near([40, 80, 110]),
    slope[2],
    near([90, 80, 120])
  ])
  expect(walked.coordinates).toEqual([
    slope[0],
    near([10, 40, 100]),
    [longitude, latitude, 100],
    near([...aimed, 100])
  ])
})

test('features are moved, duplicated, selected, merged, deleted and restored, by touch and by mouse and keyboard', async ({
  device: { page }
}) => {
  const site = new Site(page)
  await site.load('plots', [
    named('A', 'Polygon', [square(0, 80, 20)]),
    named('B', 'Polygon', [square(20, 80, 20)]),
    named('C', 'Polygon', [square(70, 80, 20)]),
    named('D', 'Polygon', [square(80, 0, 20)])
  ])

  await site.edit([80, 90], [70, 80])
  await site.tool('Move')
  await site.drag('Whole shape', [80, 60])
  await tap(page, 'Save')
  await tap(page, 'Edit shape')
  await site.anchor('Vertex 1', [70, 50])
  await site.tool('Duplicate')
  await site.tap([40, 62])
  await site.save()

  await openLayer(page, 'plots', 'Select')
  const selection = page.getByRole('region', { name: 'Select Features' })
  const select = async (...places: number[][]) => {
    await expect(selection).toContainText('Tap features on the map')
    for (const [index, place] of places.entries()) {
      await site.tapFeature(place)
      await expect(selection).toContainText(`${index + 1} selected`)
    }
  }
  await select([30, 90], [10, 90])
  await review(page, 'select')
  await tap(page, 'Merge')
  await page.getByRole('dialog').getByRole('button', { name: 'Merge' }).tap()
  await expect(page.getByText('2 features merged')).toBeVisible()

  await select([80, 60], [40, 62])
  await tap(page, 'Set field')
  await page.getByRole('textbox', { name: 'name' }).fill('Pair')
  await review(page, 'set-field')
  await tap(page, 'Set on 2 features')
  await expect(selection).toContainText('Tap features on the map')

  await tap(page, 'All in view')
  await expect(selection).toContainText('5 selected')
  await tap(page, 'Delete')
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).tap()
  await expect(page.getByText('5 features deleted')).toBeVisible()
  await page.keyboard.press('Control+z')
  await expect(page.getByText('Undone: Delete 5 features')).toBeVisible()
  await select([90, 10])
  await page.keyboard.press('Delete')
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).tap()
  await expect(page.getByText('Feature deleted')).toBeVisible()
  await tap(page, 'Close')

  await tap(page, 'History')
  await tap(page, /^Delete a feature/)
  await tap(page, 'Restore')
  await tap(page, /^Set “name” on 2 features/)
  await button(page, /^Pair/).first().tap()
  await expect(page.getByText(/Before: C\s+After: Pair/)).toBeVisible()
  await review(page, 'history-change')
  await tap(page, 'Restore before')
  await expect(button(page, /^Restore an earlier version/)).toHaveCount(2)
  await tap(page, 'Close')

  await site.edit([90, 10], [80, 0])
  await page.mouse.move(
    ...((await site.handle('Vertex 4')) as [number, number])
  )
  await page.mouse.down()
  await page.mouse.move(...(site.pixel([70, 30]) as [number, number]), {
    steps: 3
  })
  await page.mouse.up()
  for (const [key, vertices] of [
    ['Delete', 3],
    ['Control+z', 4],
    ['Control+Shift+z', 3],
    ['Control+z', 4]
  ] as const) {
    await page.keyboard.press(key)
    await expect(site.editor).toContainText(`${vertices} vertices`)
  }
  await page.keyboard.press('Enter')
  await expect(site.editor).toBeHidden()
  await tap(page, 'Close')

  const [merged, moved, restored, copy] = await site.stored('plots')
  expect([merged, moved, restored, copy].map(({ name }) => name)).toEqual([
    'B',
    'C',
    'D',
    'Pair'
  ])
  expect(merged.coordinates[0]).toHaveLength(7)
  expect(merged.coordinates[0]).toEqual(
    expect.arrayContaining([...square(0, 80, 20), ...square(20, 80, 20)])
  )
  expect(moved.coordinates[0].slice(0, 3)).toEqual([
    near([70, 50]),
    near([90, 50]),
    near([90, 70])
  ])
  expect(copy.coordinates[0].slice(0, 3)).toEqual([
    near([30, 52]),
    near([50, 52]),
    near([50, 72])
  ])
  expect(restored.coordinates[0]).toEqual(
    square(80, 0, 20).with(3, near([70, 30]))
  )

  await test.step('handles stay on their vertices when the map is turned and tilted', async () => {
    await page.mouse.move(250, 560)
    await page.mouse.down({ button: 'right' })
    await page.mouse.move(330, 500, { steps: 3 })
    await page.mouse.up({ button: 'right' })
    await site.draw('plots')
    await tap(page, 'Snap')
    await site.drawn()
    await page.touchscreen.tap(70, 180)
    expect(await site.handle('Vertex 1')).toEqual([
      expect.closeTo(70, 0),
      expect.closeTo(180, 0)
    ])
  })
})
