import { mkdirSync, writeFileSync } from 'node:fs'

import { button, expect, tap, test } from '../support'
import {
  column,
  fieldMenu,
  filterBy,
  openTableOf,
  textbox
} from './tableActions'

const ROWS = 300_000
const WORDS = ['qua', 'quo', 'qxz', 'elm', 'fir']

const rankOf = (index: number) => (index * 7919) % ROWS

const csvOf = () => {
  const others = Array.from({ length: 28 }, (_, index) => `c${index}`)
  const rest = others.map((_, index) => (index % 2 ? index : 'ab')).join()
  const lines = Array.from(
    { length: ROWS },
    (_, index) =>
      `${WORDS[index % 5]},${rankOf(index)},${rest},${index / 1e6},50`
  )
  return [`word,rank,${others.join()},lon,lat`, ...lines].join('\n')
}

test('300,000 rows of 30 fields sort, and quick typing shows only the last search @long', async ({
  device: { page }
}, testInfo) => {
  mkdirSync(testInfo.outputDir, { recursive: true })
  const file = testInfo.outputPath('wide.csv')
  writeFileSync(file, csvOf())
  await openTableOf(page, 'wide', file, 'Add layer')
  const ranks = column(page, 'rank')
  await expect(page.getByText('300,000 rows')).toBeVisible()

  await fieldMenu(page, 'rank', 'Sort descending')
  await expect(ranks.first()).toHaveText('299999')
  await tap(page, 'Last page')
  await expect(ranks.last()).toHaveText('0')
  await tap(page, 'Page 6,000 of 6,000')
  await textbox(page, 'Page number').fill('3001')
  await tap(page, 'Go')
  await expect(ranks.first()).toHaveText('149999')

  // Each pause is long enough to start a search that the next letter must replace.
  await textbox(page, 'Search rows').pressSequentially('quo', { delay: 260 })
  await expect(textbox(page, 'Search rows')).toHaveValue('quo')
  await expect(page.getByText('60,000 of 300,000 rows')).toBeVisible()
  await expect(column(page, 'word')).toHaveText(Array(50).fill('quo'))
  await tap(page, 'Clear the search')

  const costly = `length(${'replace('.repeat(12)}word${", 'q', 'qq')".repeat(12)})`
  await filterBy(page, Array(10).fill(costly).join(' + ') + ' < 0')
  await tap(page, 'Cancel')
  await expect(
    page.getByText('Stopped before all rows were found')
  ).toBeVisible()
  await tap(page, 'Show all rows')
  await expect(ranks.first()).toHaveText('299999')
  await expect(button(page, 'Page 1 of 6,000')).toBeVisible()
})
