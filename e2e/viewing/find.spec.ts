import {
  button,
  expect,
  geojsonFile,
  openMenu,
  pickFiles,
  review,
  tap,
  test
} from '../support'

const stations = geojsonFile(
  'Stations',
  Array.from({ length: 30 }, (_, index) => ({
    geometry: {
      type: 'Point',
      coordinates: [-0.12835 + (29 - index) / 100, 51.50399]
    },
    properties: {
      name: index === 29 ? 'Café Zürich' : `Dock ${index}`,
      area: 'Westminster'
    }
  }))
)

test('finds features by their attributes, and places by coordinates in any format', async ({
  device: { page }
}) => {
  await pickFiles(page, 'Open File', stations)
  await openMenu(page, 'Settings')
  await tap(page, /^Coordinate format/)
  await page.getByRole('radio', { name: 'National grid' }).tap()
  await page
    .getByRole('textbox', { name: 'Name or EPSG code' })
    .fill('british nat')
  await page.getByRole('radio', { name: 'EPSG:27700' }).tap()
  await expect(button(page, /^Coordinate format: OSGB36/)).toBeVisible()
  await tap(page, 'Back')

  await tap(page, 'Find')
  const box = page.getByRole('textbox', { name: 'Text or coordinates' })
  await box.fill('westmin')
  await expect(page.getByText('These are the first 20 matches')).toBeVisible()
  await review(page, 'find')
  await box.fill('nowhere')
  await expect(page.getByText(/^Nothing matches/)).toBeVisible()
  await box.fill('zurich cafe')
  await tap(page, 'Café Zürich')
  await expect(page.getByRole('region', { name: 'Café Zürich' })).toContainText(
    /(530000|529999)\.\d\d, (180000|179999)\.\d\d/
  )
  await tap(page, 'Back')
  await expect(box).toHaveValue('zurich cafe')

  await box.fill('433653 344859')
  await tap(page, /^53\.0000\d+° N, 1\.(4999|5000)\d+° W$/)
  await expect(page.getByRole('region', { name: 'Coordinates' })).toContainText(
    /30U XD \d{5} \d{5}/
  )
  await review(page, 'place')
})
