import { readFileSync } from 'node:fs'

import { Site } from '../editing/Site'
import {
  button,
  expect,
  geojsonFile,
  openLayer,
  openProject,
  pixelsOf,
  review,
  tap,
  test
} from '../support'
import {
  choose,
  column,
  expectFigures,
  fieldMenu,
  filterBy,
  openTableOf,
  setCell,
  tableMenu,
  textbox
} from './tableActions'

const SPECIES = ['Oak', 'Ash', 'Érable', '', null]

const LAYER_COLOR = '#e0561b'

/** Each species stands in a row of its own. */
const trees = geojsonFile(
  'trees',
  Array.from({ length: 120 }, (_, index) => ({
    geometry: {
      type: 'Point',
      coordinates: [10 + index / 100, 50 + (index % 5) / 10]
    },
    properties: {
      species: SPECIES[index % 5],
      height: index === 0 ? null : index + 0.5,
      planted: `${1990 + (index % 30)}-03-01`,
      note: `Seen from the north side of the lane, visit ${index}`,
      ...Object.fromEntries([1, 2, 3, 4, 5].map(n => [`girth ${n}`, n * index]))
    }
  }))
)

test('rows are paged, sorted, searched and filtered, and lead to the map and back', async ({
  device: { page }
}) => {
  await openTableOf(page, 'trees', trees)
  const heights = column(page, 'height')
  await expect(page.getByText('120 rows', { exact: true })).toBeVisible()
  await expect(heights).toHaveCount(50)
  await expect(column(page, 'species').nth(3)).toHaveText('empty text')
  await expect(column(page, 'species').nth(4)).toHaveText('null')
  await review(page, 'table')

  await test.step('the header and the first column stay in view', async () => {
    await page.mouse.move(200, 500)
    await page.mouse.wheel(5000, 5000)
    await expect(column(page, 'girth 5').last()).toBeInViewport()
    await expect(button(page, 'girth 5')).toBeInViewport()
    await expect(button(page, 'Show row 50 on the map')).toBeInViewport()
    await page.mouse.wheel(-5000, 0)
  })

  await test.step('numbers sort as numbers, with nulls last', async () => {
    await fieldMenu(page, 'height', 'Sort descending')
    await expect(heights.first()).toHaveText('119.5')
    await expect(heights.first()).toBeInViewport()
    await tap(page, 'Page 1 of 3')
    await textbox(page, 'Page number').fill('3')
    await tap(page, 'Go')
    await expect(heights).toHaveCount(20)
    await expect(heights.nth(10)).toHaveText('9.5')
    await expect(heights.last()).toHaveText('null')
  })

  await test.step('a row leads to its feature, and back', async () => {
    await tap(page, 'Show row 8 on the map')
    await tap(page, 'Show in Table')
    const marked = page.locator('[role=row][aria-selected=true]')
    await expect(marked).toContainText('7.5')
    await expect(marked).toBeInViewport()
    await page.getByRole('checkbox', { name: 'In view' }).tap()
    await expect(page.getByText('1 of 120 rows')).toBeVisible()
    await page.getByRole('checkbox', { name: 'In view' }).tap()
  })

  await test.step('search ignores case in any script', async () => {
    await textbox(page, 'Search rows').fill('éRA')
    await expect(page.getByText('24 of 120 rows')).toBeVisible()
    await textbox(page, 'Search rows').fill('baobab')
    await expect(page.getByText('No rows match')).toBeVisible()
    await review(page, 'table-no-match')
    await tap(page, 'Show all rows')
  })

  await test.step('a mistake names its place, and the builder adds a condition', async () => {
    await filterBy(page, 'height > 60 AND specie IS NULL')
    await expect(page.getByText(/^At character 17: no field/)).toBeVisible()
    await review(page, 'filter-mistake')
    await textbox(page, 'Filter expression').fill('height > 60')
    await tap(page, 'Oak')
    await page.getByRole('switch', { name: 'Apply to the map' }).tap()
    await tap(page, 'Apply')
    await expect(page.getByText('12 of 120 rows')).toBeVisible()
    await expect(button(page, "height > 60 AND species = 'Oak'")).toBeVisible()
    await review(page, 'table-filtered')
  })

  await test.step('a bar of the statistics filters to its rows', async () => {
    await fieldMenu(page, 'height', 'Field Statistics')
    await expectFigures(page, {
      Count: '12',
      Min: '60.5',
      Max: '115.5',
      Mean: '88',
      Median: '88',
      'Std. deviation (sample)': '18.0278'
    })
    await review(page, 'statistics')
    await choose(page, 'Field', 'planted')
    await page.getByRole('radio', { name: 'Whole layer' }).tap()
    await expectFigures(page, { Min: '1990-03-01', 'Unique values': '30' })
    await review(page, 'statistics-days')
    await choose(page, 'Field', 'species')
    await expectFigures(page, { Nulls: '24' })
    await review(page, 'statistics-categories')
    await tap(page, 'Ash: 24')
    await expect(page.getByText('24 of 120 rows')).toBeVisible()
  })

  await test.step('the map shows a badge and fewer features until its filter is cleared', async () => {
    await tap(page, 'Back')
    await review(page, 'map-badge')
    await tap(page, 'Close')
    await openLayer(page, 'trees', 'Zoom To')
    const rowsDrawn = async () => {
      const [pixels] = await pixelsOf(page, [LAYER_COLOR])
      return pixels.filter(
        ([, y], at) => at === 0 || y - pixels[at - 1][1] > 10
      ).length
    }
    await expect.poll(rowsDrawn).toBe(1)
    await tap(page, 'Filtered: trees')
    await expect(textbox(page, 'Filter expression')).toHaveValue(
      "species = 'Ash'"
    )
    await tap(page, 'Clear')
    await expect.poll(rowsDrawn).toBe(5)
    await expect(button(page, 'Filtered: trees')).toBeHidden()
  })
})

test('cells and fields are edited, calculated and undone, and every digit is kept', async ({
  device
}) => {
  let { page } = device
  const file = geojsonFile(
    'plots',
    ['BIG', 2, 3].map((tag, x) => ({
      properties: { tag, depth: 1.5 },
      geometry: {
        type: 'Polygon',
        coordinates: [
          [
            [x, 0],
            [x + 1, 0],
            [x + 1, 1],
            [x, 1],
            [x, 0]
          ]
        ]
      }
    }))
  )
  file.buffer = Buffer.from(
    String(file.buffer).replace('"BIG"', '9007199254740993')
  )
  await page.setViewportSize({ width: 700, height: 844 })
  await openTableOf(page, 'plots', file)

  await test.step('a blank is null, and stays out of the mean', async () => {
    await column(page, 'depth').first().tap()
    await textbox(page, 'depth').fill('deep')
    await tap(page, 'Save')
    await expect(page.getByText(/^Enter a number/)).toBeVisible()
    await review(page, 'cell')
    await tap(page, 'Close')
    await tap(page, 'Discard')
    await setCell(page, 'depth', 0, '')
    await page.getByRole('checkbox', { name: 'Edited' }).tap()
    await expect(page.getByText('1 of 3 rows')).toBeVisible()
    await page.getByRole('checkbox', { name: 'Edited' }).tap()
    await expect(column(page, 'depth')).toHaveCount(3)
    await setCell(page, 'depth', 1, '0')
    await setCell(page, 'depth', 2, '10')
    await expect(column(page, 'depth')).toHaveText(['null', '0', '10'])
    await fieldMenu(page, 'depth', 'Field Statistics')
    await expectFigures(page, { Count: '2', Nulls: '1', Mean: '5' })
    await tap(page, 'Back')
    await setCell(page, 'tag', 1, '4000000000')
  })

  const odd = `km² "x"; 'é'`
  await test.step('a field of any name is calculated over the filtered rows', async () => {
    await tableMenu(page, 'Add field')
    await textbox(page, 'Field name').fill(odd)
    await page.getByRole('radio', { name: 'Decimal number' }).tap()
    await review(page, 'add-field')
    await tap(page, 'Add')
    await filterBy(page, 'depth IS NOT NULL')
    await fieldMenu(page, odd, 'Calculate Field')
    await page.getByRole('radio', { name: 'Expression' }).tap()
    await textbox(page, 'Expression').fill('round($area / 1e6, 1) + depth')
    await expect(page.getByText('Sets the 2 filtered rows')).toBeVisible()
    await expect(page.getByText('12318.8')).toBeVisible()
    await review(page, 'calculate')
    await tap(page, 'Apply')
    await tap(page, 'Remove the filter')
    await expect(column(page, odd)).toHaveText(['null', '12308.8', '12318.8'])
  })

  await fieldMenu(page, odd, 'Rename field')
  await textbox(page, 'Field name').fill('size')
  await tap(page, 'Rename')
  await fieldMenu(page, 'size', 'Delete field')
  await tap(page, 'Delete')
  await expect(column(page, 'size')).toHaveCount(0)

  page = await device.restart({ viewport: { width: 700, height: 844 } })
  await openProject(page)
  await openLayer(page, 'plots', 'Attribute Table')
  await expect(column(page, 'tag')).toHaveText([
    '9007199254740993',
    '4000000000',
    '3'
  ])
  await tap(page, 'Undo')
  await expect(column(page, 'size')).toHaveText(['null', '12308.8', '12318.8'])
  await tap(page, 'Undo')
  await expect(column(page, odd)).toHaveCount(3)
  await tap(page, 'Undo')
  await expect(column(page, odd)).toHaveText(['null', 'null', 'null'])

  page =
    await test.step('a new row takes a number beyond 32 bits', async () => {
      const page = await device.restart()
      await openProject(page)
      await new Site(page).draw('plots')
      for (const [x, y] of [
        [100, 200],
        [250, 200],
        [250, 300]
      ])
        await page.touchscreen.tap(x, y)
      await expect(page.getByText(/3 vertices/)).toBeVisible()
      await tap(page, 'Save')
      await textbox(page, 'tag').fill('3000000000')
      await tap(page, 'Save')
      await expect(textbox(page, 'tag')).toBeHidden()
      return page
    })

  await openLayer(page, 'plots', 'Attribute Table')
  await filterBy(page, 'tag > 3')
  await tableMenu(page, 'Export these rows')
  await page.getByRole('radio', { name: /^CSV/ }).tap()
  const download = page.waitForEvent('download')
  await tap(page, 'Export')
  const csv = readFileSync(await (await download).path(), 'utf8')
  expect(csv.trim().split('\n')).toEqual([
    expect.stringContaining('tag'),
    expect.stringContaining('9007199254740993'),
    expect.stringContaining('4000000000'),
    expect.stringContaining('3000000000')
  ])
})
