import {
  expect,
  geojsonFile,
  openMenu,
  pickFiles,
  pixelsOf,
  review,
  tap,
  test
} from '../support'

const MARKER = '#e000e0'
const posts = geojsonFile(
  'Posts',
  [179.99, -179.99].map(lon => ({
    geometry: { type: 'Point', coordinates: [lon, -16.8] },
    properties: { 'marker-color': MARKER }
  }))
)

test('measures between features across the antimeridian, and an area in the chosen units', async ({
  device: { page }
}) => {
  await pickFiles(page, 'Open File', posts)
  await openMenu(page, 'Measure')
  const readout = page
    .getByRole('region', { name: 'Measure' })
    .getByRole('status')
  await expect(readout).toContainText('Tap two or more points')

  let pixels: number[][] = []
  await expect(async () => {
    pixels = (await pixelsOf(page, [MARKER]))[0].sort((a, b) => a[0] - b[0])
    expect(pixels.at(-1)![0] - pixels[0][0]).toBeGreaterThan(150)
  }).toPass()
  // At the edge of each marker: the exact distance comes from snapping.
  for (const [x, y] of [pixels[0], pixels.at(-1)!])
    await page.touchscreen.tap(x, y)
  await expect(readout).toContainText('2.13 km')
  await expect(readout).toContainText('bearing 90°')

  await page.getByRole('radio', { name: 'Area' }).tap()
  await tap(page, 'Type point')
  await page.getByRole('textbox', { name: 'Coordinates' }).fill('16.79 S 180 E')
  await tap(page, 'Place')
  await expect(readout).toContainText('1.18 km²')
  await review(page, 'measure')
  await tap(page, 'Undo')
  await expect(readout).toContainText('Tap three or more corners')
  await tap(page, 'Close')

  await openMenu(page, 'Settings')
  await page.getByRole('radio', { name: /^Imperial/ }).tap()
  await tap(page, 'Back')
  await openMenu(page, 'Measure')
  await tap(page, 'Add point')
  await page.touchscreen.tap(pixels[0][0], pixels[0][1])
  await expect(readout).toContainText(/[\d,]+ ft/)
})
