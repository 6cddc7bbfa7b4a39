import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { SAMPLES } from '../files/support'
import {
  colorsWestToEast,
  gradient,
  legendClasses,
  point,
  radio
} from '../styling/support'
import {
  addData,
  createProject,
  expect,
  geojsonFile,
  openLayer,
  openProject,
  pickFiles,
  pixelsOf,
  review,
  tap,
  test
} from '../support'

test('100 points appear, fit the map, fill the table and take four equal classes', async ({
  device: { page }
}) => {
  await createProject(page)
  await addData(page, geojsonFile('pts', gradient(10, 10, point)))
  await expect
    .poll(async () => {
      const xs = (await pixelsOf(page, ['#e0561b']))[0].map(([x]) => x)
      return xs.length > 0 && Math.min(...xs) < 60 && Math.max(...xs) > 330
    })
    .toBe(true)

  await openLayer(page, 'pts', 'Attribute Table')
  await expect(page.getByText(/100 rows/)).toBeVisible()
  await tap(page, 'Back')
  await tap(page, 'Style')
  await radio(page, 'Graduated').tap()
  await radio(page, 'Equal interval').tap()
  await tap(page, 'Decrease Classes')
  await review(page, 'graduated')
  await tap(page, 'Close')

  const classes = await legendClasses(page)
  expect(classes.map(({ label }) => label)).toEqual([
    '0 – 25',
    '25 – 50',
    '50 – 75',
    '75 – 100'
  ])
  const colors = classes.map(({ color }) => color)
  expect(new Set(colors).size).toBe(4)
  await expect.poll(() => colorsWestToEast(page, colors)).toEqual(colors)
})

test('real files open in the right place, take a style and outlive a restart', async ({
  device
}) => {
  test.skip(!existsSync(SAMPLES), 'The sample files are not beside the project')
  const ids = ['london-cycle-hire', 'seoul-roads', 'river-web-mercator'].map(
    name => `geojson/${name}`
  )
  const cases = JSON.parse(
    readFileSync(`${SAMPLES}/expected.json`, 'utf8')
  ).filter(({ id }) => ids.includes(id))
  const drawnInGreen = () =>
    expect
      .poll(
        async () =>
          (await pixelsOf(device.page, ['#11916a'], undefined, 20))[0].length
      )
      .toBeGreaterThan(300)
  expect(cases).toHaveLength(3)

  for (const { files, layers } of cases) {
    const { page } = device
    await pickFiles(page, 'Open File', `${SAMPLES}/${files[0]}`)
    await tap(page, 'Layers')
    await page.getByText(new RegExp(`^${layers[0].count} features?$`)).tap()
    const extent = await page
      .getByRole('button', { name: /^Extent/ })
      .innerText()
    extent
      .split('\n')
      .at(-1)!
      .split(', ')
      .forEach((degrees, side) =>
        expect(Number(degrees)).toBeCloseTo(layers[0].bboxWgs84[side], 4)
      )
    await tap(page, 'Style')
    await tap(page, /^Colour: /)
    await radio(page, 'Green').tap()
    await tap(page, 'Close')
    await drawnInGreen()
    await review(page, path.parse(files[0]).name)
    await tap(page, 'Projects')
  }

  const page = await device.restart()
  for (const { files } of cases) {
    await openProject(page, path.parse(files[0]).name)
    await drawnInGreen()
    await tap(page, 'Projects')
  }
})
