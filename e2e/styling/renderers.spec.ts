import {
  addData,
  button,
  choose,
  createProject,
  expect,
  geojsonFile,
  mapDrawn,
  openLayer,
  openProject,
  pixelsOf,
  review,
  tap,
  test,
  touchDrag
} from '../support'
import {
  colorsWestToEast,
  gradient,
  legendClasses,
  OPEN_MAP,
  point,
  radio,
  square
} from './support'

const tab = (page, name: string) => page.getByRole('tab', { name }).tap()
const countOf = async (page, color: string, tolerance = 6) =>
  (await pixelsOf(page, [color], OPEN_MAP, tolerance))[0].length

/** Closes the sheet, and finds the legend's colours on the map in the legend's order. */
const expectLegendOnMap = async (page, count: number, tolerance?: number) => {
  await tap(page, 'Close')
  await expect.poll(async () => (await legendClasses(page)).length).toBe(count)
  const colors = (await legendClasses(page)).map(({ color }) => color)
  await expect
    .poll(() => colorsWestToEast(page, colors, OPEN_MAP, tolerance))
    .toEqual(colors)
  return colors
}

test('each renderer draws its legend’s colours close up, live, undoably and for good', async ({
  device
}) => {
  let { page } = device
  await createProject(page)
  await addData(page, geojsonFile('wells', gradient(12, 12, point)))

  await openLayer(page, 'wells', 'Style')
  await tap(page, /^Colour: /)
  await radio(page, 'Teal').tap()
  await expect.poll(() => countOf(page, '#12b5cb')).toBeGreaterThan(500)
  await review(page, 'single')
  await tap(page, 'Undo')
  await expect.poll(() => countOf(page, '#12b5cb')).toBe(0)
  await tap(page, 'Redo')
  await tab(page, 'Symbol')
  const asDots = await expect
    .poll(() => countOf(page, '#12b5cb'))
    .toBeGreaterThan(500)
    .then(() => countOf(page, '#12b5cb'))
  await radio(page, 'Square').tap()
  await expect.poll(() => countOf(page, '#12b5cb')).toBeGreaterThan(asDots * 2)
  await review(page, 'symbol')
  await radio(page, 'Circle').tap()

  await tab(page, 'Renderer')
  await radio(page, 'Heatmap').tap()
  await expect.poll(() => countOf(page, '#12b5cb')).toBe(0)
  await choose(page, 'Weight field', 'value')
  await expect
    .poll(() => colorsWestToEast(page, ['#feb856', '#fb7336'], OPEN_MAP, 22))
    .toEqual(['#feb856', '#fb7336'])
  await review(page, 'heatmap')

  await radio(page, 'Categorized').tap()
  await expect(button(page, 'Field: zone')).toBeVisible()
  await expect(page.getByText('48 features')).toHaveCount(3)
  const [coast, plain, ridge] = await expectLegendOnMap(page, 3)
  await page.getByRole('checkbox', { name: 'Plain' }).tap()
  await expect
    .poll(() => colorsWestToEast(page, [coast, plain, ridge]))
    .toEqual([coast, ridge])
  await review(page, 'legend')

  await openLayer(page, 'wells', 'Style')
  await radio(page, 'Graduated').tap()
  await radio(page, 'Equal interval').tap()
  await tap(page, /^Colour ramp: /)
  await review(page, 'ramps')
  await page.getByText('Red to blue').tap()
  await tap(page, 'Reverse the ramp')
  const histogram = page.getByRole('img', { name: /^Histogram/ })
  await histogram.scrollIntoViewIfNeeded()
  const box = (await histogram.boundingBox())!
  await touchDrag(
    page,
    [box.x + box.width * 0.2, box.y + 60],
    [box.x + box.width * 0.3, box.y + 60]
  )
  await expect(page.getByText('0 – 30')).toBeVisible()
  await review(page, 'breaks')
  await choose(page, 'Colour ramp', 'Viridis')
  const colors = await expectLegendOnMap(page, 5)

  page = await device.restart()
  await openProject(page)
  expect((await legendClasses(page))[0]).toEqual({
    label: '0 – 30',
    color: colors[0]
  })
  await expect.poll(() => colorsWestToEast(page, colors)).toEqual(colors)
})

test('an overview of many polygons shows the legend’s colours in their places @long', async ({
  device: { page }
}) => {
  await createProject(page)
  await addData(page, geojsonFile('parcels', gradient(180, 180, square)))
  await openLayer(page, 'parcels', 'Style')
  await radio(page, 'Graduated').tap()
  await expect(button(page, 'Field: value')).toBeVisible()
  await expectLegendOnMap(page, 5)
  await review(page, 'overview')

  await openLayer(page, 'parcels', 'Style')
  await radio(page, 'Categorized').tap()
  await expect(page.getByText('10,800 features')).toHaveCount(3)
  await expectLegendOnMap(page, 3)
})

test('many points show their classes, their heat and their clusters in an overview @long', async ({
  device: { page }
}) => {
  await createProject(page)
  await addData(page, geojsonFile('stems', gradient(240, 240, point)))
  await openLayer(page, 'stems', 'Style')
  await radio(page, 'Categorized').tap()
  await expect(button(page, 'Field: zone')).toBeVisible()
  await expectLegendOnMap(page, 3, 30)

  await openLayer(page, 'stems', 'Style')
  await radio(page, 'Heatmap').tap()
  await expect.poll(() => countOf(page, '#fee08c', 25)).toBeGreaterThan(20_000)
  await review(page, 'heat-overview')
  await radio(page, 'Cluster').tap()
  await expect.poll(() => countOf(page, '#fee08c', 25)).toBeLessThan(2000)
  await tap(page, 'Close')
  await mapDrawn(page)
  await review(page, 'clusters')

  const scale = page.getByRole('img', { name: /^Scale bar/ })
  const before = await scale.getAttribute('aria-label')
  const [pixels] = await pixelsOf(page, ['#e0561b'], OPEN_MAP)
  const [x, y] = pixels[Math.floor(pixels.length / 2)]
  await page.touchscreen.tap(x, y)
  await expect(scale).not.toHaveAttribute('aria-label', before!)
})

test('labels show offline, and scripts with no glyphs never hide the features', async ({
  device: { page }
}) => {
  const names = ['Αθήνα', '東京', 'Lyon']
  await createProject(page)
  await addData(
    page,
    geojsonFile(
      'towns',
      names
        .map((name, index) => ({
          geometry: square(10 + index, 3, 0.9),
          properties: { name, fill: '#00aa55' }
        }))
        .concat([{ geometry: square(11, 1.5, 0.9), properties: {} as any }])
    )
  )
  await openLayer(page, 'towns', 'Style')
  await tab(page, 'Symbol')
  for (let step = 0; step < 8; step++) await tap(page, 'Increase Fill opacity')
  await tab(page, 'Labels')
  await choose(page, 'Label field', 'name')
  await tap(page, /^Label colour: /)
  await page.getByRole('textbox', { name: 'Hex code' }).fill('#ff00ff')
  await review(page, 'labels')
  await tap(page, 'Close')

  const whole = { x: 0, y: 125, width: 390, height: 540 }
  const thirds = async (color: string, tolerance: number) =>
    [
      ...new Set(
        (await pixelsOf(page, [color], whole, tolerance))[0].map(([x]) =>
          Math.floor(x / 130)
        )
      )
    ].sort()
  await expect.poll(() => thirds('#00aa55', 6)).toEqual([0, 1, 2])
  await expect
    .poll(() => thirds('#ff00ff', 70))
    .toEqual(expect.arrayContaining([0, 2]))
})
