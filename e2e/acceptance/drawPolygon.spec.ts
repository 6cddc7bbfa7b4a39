import { named, near, Site, square } from '../editing/Site'
import { expect, review, tap, test } from '../support'

test('three taps make a closed polygon, and one that crosses itself is refused', async ({
  device: { page }
}) => {
  const site = new Site(page)
  await site.load('plots', [
    named('A', 'Polygon', [square(0, 90, 10)]),
    named('B', 'Polygon', [square(90, 0, 10)])
  ])

  await site.draw('plots')
  await site.tap([10, 20], [60, 60], [60, 20], [10, 60])
  await expect(site.editor).toContainText('4 vertices')
  await tap(page, 'Save')
  await expect(page.getByRole('alert')).toContainText(
    'The polygon crosses itself'
  )
  const mark = (await page
    .getByRole('img', { name: 'The problem is here' })
    .boundingBox())!
  expect([mark.x + mark.width / 2, mark.y + mark.height / 2]).toEqual(
    site.pixel([35, 40]).map(n => expect.closeTo(n, -0.6))
  )
  await review(page, 'draw-refused')
  await tap(page, 'Close')
  await tap(page, 'Discard')

  await site.draw('plots')
  await site.tap([20, 30], [70, 30], [70, 70])
  await expect(site.editor).toContainText(
    /1,2\d\d m² · 1[67]\d(\.\d)? m · 3 vertices/
  )
  await review(page, 'draw')
  await site.saveAs('C')

  const plots = await site.stored('plots')
  expect(plots.map(({ name }) => name)).toEqual(['A', 'B', 'C'])
  const [ring] = plots[2].coordinates
  expect(ring).toEqual([
    near([20, 30]),
    near([70, 30]),
    near([70, 70]),
    ring[0]
  ])
})
