import {
  button,
  createProject,
  expect,
  openLayer,
  openProject,
  review,
  tap,
  test
} from '../support'

test('a fresh install shows the empty state, and offline, projects are made, renamed, copied and deleted', async ({
  newDevice
}) => {
  const device = await newDevice({ serviceWorkers: 'allow' })
  let { page } = device
  await expect(page.getByText('No projects yet')).toBeVisible()
  await expect(button(page, 'Open File')).toBeVisible()
  await review(page, 'projects-empty')
  await device.goOffline()

  await createProject(page, 'Hedges')
  await review(page, 'map-empty')
  await tap(page, 'Projects')
  await tap(page, 'More for Hedges')
  await review(page, 'project-actions')
  await tap(page, 'Rename')
  await page.getByRole('textbox', { name: 'Project name' }).fill('Hedgerows')
  await review(page, 'project-rename')
  await tap(page, 'Rename')
  await tap(page, 'More for Hedgerows')
  await tap(page, 'Duplicate')
  await tap(page, 'More for Hedgerows copy')
  await tap(page, 'Delete')
  await tap(page, 'Cancel')
  await tap(page, 'More for Hedgerows')
  await tap(page, 'Delete')
  await expect(page.getByText('Delete “Hedgerows”?')).toBeVisible()
  await tap(page, 'Delete')
  await expect(button(page, 'More for Hedgerows')).toBeHidden()

  await tap(page, 'Settings')
  await page.getByRole('radio', { name: 'Imperial' }).tap()
  await review(page, 'settings')
  await tap(page, 'Back')
  await tap(page, 'Try a sample')
  await expect(page.getByRole('checkbox', { name: 'Poor' })).toBeVisible()
  await review(page, 'sample')
  await openLayer(page, 'Trees')
  await review(page, 'layer')
  await tap(page, 'Style')
  await review(page, 'style')

  page = await device.restart()
  await expect(page.getByText(/^3 layers · /)).toBeVisible()
  await expect(page.getByText(/^0 layers · /)).toBeVisible()
  await review(page, 'projects')
  await openProject(page, 'Sample tree survey')
  await expect(
    page.getByRole('img', { name: 'Scale bar: 200 ft' })
  ).toBeVisible()
})

test('locate explains a denied permission, and the app goes on', async ({
  newDevice
}) => {
  const { page } = await newDevice({ permissions: [] })
  await createProject(page)
  await tap(page, 'Locate')
  await expect(page.getByText('Location is not allowed')).toBeVisible()
  await tap(page, 'OK')
  await tap(page, 'Layers')
  await expect(page.getByText('No layers yet')).toBeVisible()
  await review(page, 'layers-empty')
})
