import {
  expectUpright,
  field,
  landscapePhoto,
  newLayer,
  OFF_THE_GRID,
  openObservation,
  positionCard,
  save,
  startGps
} from '../collecting/support'
import {
  button,
  createProject,
  expect,
  openProject,
  pickFiles,
  review,
  tap,
  test
} from '../support'

test('a point collected offline with two photos is there after a restart', async ({
  newDevice
}) => {
  const device = await newDevice(OFF_THE_GRID)
  await device.goOffline()
  let { page } = device
  await startGps(device, [10, 50])
  await createProject(page)
  await newLayer(page, 'Field notes')

  await tap(page, 'Collect')
  await expect(positionCard(page)).toContainText('GPS ±4 m')
  await field(page, 'Name').fill('Old oak')
  await pickFiles(page, 'Take photo', await landscapePhoto(page))
  await pickFiles(
    page,
    'From gallery',
    await landscapePhoto(page, { orientation: 6 })
  )
  await expect(page.getByText('Photos: 2 of 5')).toBeVisible()
  await review(page, 'collect-photos')
  await save(page)

  page = await device.restart()
  await openProject(page)
  await openObservation(page, 'Old oak')
  await expect(page.getByText(/GPS ±4 m/)).toBeVisible()
  await expectUpright(button(page, 'Photo 1 of 2'))
  await expectUpright(button(page, 'Photo 2 of 2'))
})
