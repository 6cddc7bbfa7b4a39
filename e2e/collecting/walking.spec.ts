import {
  button,
  createProject,
  expect,
  openMenu,
  review,
  tap,
  test
} from '../support'
import {
  crash,
  field,
  IN_THE_FIELD,
  openObservation,
  save,
  startGps
} from './support'

/** About 11 m. */
const STEP = 0.0001

test('a track survives a kill with its gap, and Go To leads back to its start', async ({
  newDevice
}) => {
  const device = await newDevice(IN_THE_FIELD)
  let { page } = device
  let gps = await startGps(device, [10, 50])
  const walk = async (from: number, pointsBefore: number) => {
    for (const step of [0, 1, 2]) {
      await gps.moveTo([10, from + step * STEP])
      await expect(
        page.getByText(`${pointsBefore + step + 1} point`)
      ).toBeVisible()
    }
  }

  await createProject(page)
  await openMenu(page, 'Record Track')
  await tap(page, 'New Layer')
  await tap(page, 'Create')
  await expect(page.getByText(/GPS now ±4 m/)).toBeVisible()
  await review(page, 'track-setup')
  await tap(page, 'Start recording')
  await expect(page.getByText(/Keep this page open/)).toBeVisible()
  await walk(50, 0)
  await review(page, 'track')
  await tap(page, 'Hide and keep recording')
  await expect(button(page, 'Recording · 22 m')).toBeVisible()
  await review(page, 'track-hidden')

  page = await crash(device)
  gps = await startGps(device, [10, 50.009])
  await tap(page, 'Continue')
  await expect(page.getByText('Paused · 22 m')).toBeVisible()
  await tap(page, 'Resume')
  await walk(50.009, 3)
  await tap(page, 'Finish')
  await field(page, 'Name').fill('Ridge path')
  await save(page)

  await openObservation(page, 'Ridge path')
  await expect(page.getByText('44.5 m')).toBeVisible()
  await tap(page, 'Close')
  await expect(button(page, 'Continue')).toBeHidden()

  await openMenu(page, 'Go To')
  await page.getByRole('textbox').fill('50N 10E')
  await tap(page, 'Start')
  await expect(page.getByText('1.02 km · 180° S')).toBeVisible()
  await review(page, 'go-to')
  await gps.moveTo([10, 50.00002])
  await expect(page.getByText('You have arrived')).toBeVisible()
  await review(page, 'arrived')
})
