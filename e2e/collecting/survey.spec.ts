import { readFileSync } from 'node:fs'

import {
  button,
  createProject,
  expect,
  openLayer,
  openMenu,
  pickFiles,
  review,
  tap,
  test
} from '../support'
import {
  choose,
  crash,
  expectUpright,
  field,
  landscapePhoto,
  newLayer,
  OFF_THE_GRID,
  openObservation,
  positionCard,
  save,
  startGps
} from './support'

test('a survey made on the device loses nothing when the browser is killed at each step', async ({
  newDevice
}) => {
  const device = await newDevice(OFF_THE_GRID)
  await device.goOffline()
  let { page } = device
  await createProject(page)

  await test.step('make the layer and design its form', async () => {
    await tap(page, 'Collect')
    await review(page, 'collect-empty')
    await tap(page, 'New Layer')
    await choose(page, 'Trees')
    await review(page, 'new-layer')
    await tap(page, 'Create')
    await expect(positionCard(page)).toContainText('Waiting for GPS')
    await review(page, 'collect-waiting')
    await tap(page, 'Close')

    await openLayer(page, 'Trees', 'Form')
    await field(page, 'Accuracy limit').fill('10')
    await tap(page, 'Add field')
    await field(page, 'Field name').fill('Damage')
    await choose(page, 'Multiple choice')
    await field(page, 'Choices').fill('Rot\nSplit\nLean')
    await review(page, 'new-field')
    await tap(page, 'Add')
    await tap(page, 'Move Damage up')
    await tap(page, /^Damage\s*Multiple choice/)
    await page.getByRole('switch', { name: 'Required' }).tap()
    await tap(page, /^Show only if/)
    await choose(page, 'Condition')
    await choose(page, 'Poor')
    await review(page, 'form-item')
    await tap(page, 'Done')
    await expect(
      page.getByText('Multiple choice · Required · Conditional')
    ).toBeVisible()
    await review(page, 'designer')
  })

  page = await crash(device)
  await test.step('fill half of a form, walk on, and open the camera', async () => {
    const gps = await startGps(device, [10.001, 50], 25)
    await tap(page, 'Collect')
    await expect(positionCard(page)).toContainText(
      'GPS is ±25 m, and ±10 m or better is needed'
    )
    await gps.moveTo([10, 50], 4)
    await expect(positionCard(page)).toContainText('GPS ±4 m')
    await review(page, 'collect')
    await field(page, 'Species').fill('Oak')
    await field(page, 'Height (m)').pressSequentially('1,5')
    await gps.moveTo([10, 50.0009], 4)
    await expect(positionCard(page)).toContainText('100 m away')
    const large = { orientation: 6, width: 4000, height: 3000 }
    await pickFiles(page, 'Take photo', await landscapePhoto(page, large))
    await expectUpright(button(page, 'Photo 1 of 1'))
    const camera = page.waitForEvent('filechooser')
    await tap(page, 'Take photo')
    await camera
  })

  page = await crash(device)
  await test.step('take the draft back and save it', async () => {
    await startGps(device, [10, 50.0009])
    await expect(page.getByText('Unsaved draft in Trees')).toBeVisible()
    await review(page, 'draft-offer')
    await tap(page, 'Continue')
    await expect(field(page, 'Species')).toHaveValue('Oak')
    await expect(field(page, 'Height (m)')).toHaveValue('1,5')
    await choose(page, 'Poor')
    await tap(page, 'Save')
    await expect(page.getByRole('alert')).toHaveText('This is required')
    await expect(page.getByRole('alert')).toBeInViewport()
    await review(page, 'collect-error')
    await page.getByRole('checkbox', { name: 'Rot' }).tap()

    const sideways = await landscapePhoto(page, { orientation: 8 })
    await pickFiles(page, 'From gallery', sideways)
    await tap(page, 'Photo 2 of 2')
    await expectUpright(page.getByRole('dialog'))
    await review(page, 'photo-viewer')
    const download = page.waitForEvent('download')
    await tap(page, 'Save to gallery')
    expect(readFileSync(await (await download).path())).toEqual(sideways.buffer)
    await tap(page, 'Close')

    await tap(page, 'Save and next')
    await expect(field(page, 'Number')).toHaveValue('2')
    await expect(positionCard(page)).toContainText('following you')
    await save(page)
  })

  page = await crash(device)
  await test.step('find both trees, and inspect the first', async () => {
    await openMenu(page, 'Observations')
    await expect(page.getByText('Not exported')).toHaveCount(2)
    await expect(page.getByText('Unsaved draft in Trees')).toBeHidden()
    await review(page, 'observations')
    await page.getByText('1 · Oak · 1.5').tap()
    await expect(page.getByText(/50\.0+\D+10\.0+/)).toBeVisible()
    await expectUpright(button(page, 'Photo 2 of 2'))
    await tap(page, 'Add to Inspections')
    await page.getByLabel('Day', { exact: true }).fill('2026-03-01')
    await choose(page, 'Fair')
    await review(page, 'visit')
    await save(page)
  })

  page = await crash(device)
  await openObservation(page, '1 · Oak')
  await expect(page.getByText('2026-03-01 · Fair')).toBeVisible()
  await review(page, 'feature-visits')
})

test('with location and camera denied, the point is placed by hand and the gallery is offered', async ({
  newDevice
}) => {
  const { page } = await newDevice({ permissions: [] })
  await createProject(page)
  await newLayer(page, 'Field notes')

  await tap(page, 'Collect')
  await expect(positionCard(page)).toContainText('Location is turned off')
  await expect(button(page, 'From gallery')).toBeVisible()
  await expect(button(page, 'Take photo')).toBeHidden()
  await field(page, 'Name').fill('Spring')
  await review(page, 'collect-denied')

  await tap(page, 'Close')
  await review(page, 'leave')
  await tap(page, 'Keep editing')
  await tap(page, 'Save')
  await expect(page.getByRole('img', { name: 'Crosshair' })).toBeVisible()
  await review(page, 'place')
  await tap(page, 'Use this point')
  await save(page)

  await openObservation(page, 'Spring')
  await expect(page.getByText(/^Placed by hand/)).toBeVisible()
})
