import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { HEIGHT, newSurvey, point, save, SPECIES, TAG } from '/tests/survey'

import { type LayerMatches, MOST_MATCHES, searchLayer } from './searchLayer'

let layer: FeatureLayer
beforeAll(async () => {
  layer = await newSurvey()
  const rows = [
    ...Array.from(
      { length: 40 },
      (_, index) => ['Oak', 1.5, 1200 + index] as const
    ),
    ...['Érable à Zürich', 'ДУБ', '100% a_b', "it's [x]*"].map(
      name => [name, 7.25, null] as const
    ),
    ['Ash', null, 12] as const
  ]
  await save(
    layer,
    ...rows.map(([species, height, tag]) => ({
      action: 'create' as const,
      values: {
        geometry: point(10, 50),
        props: { [SPECIES]: species, [HEIGHT]: height, [TAG]: tag }
      }
    }))
  )
})

const search = async (text: string, signal = new AbortController().signal) => {
  let last: LayerMatches = { matches: [], hasMore: false }
  await searchLayer(layer, text, signal, found => (last = found))
  return last
}

it.each([
  ['zurich erable', 'Érable à Zürich'],
  ['ZÜR 7.25', 'Érable à Zürich'],
  ['дуб', 'ДУБ'],
  ['%', '100% a_b'],
  ['_', '100% a_b'],
  ["'s [x]*", "it's [x]*"]
])('finds %s, whatever the case, accents and signs', async (text, title) => {
  expect((await search(text)).matches.map(match => match.title)).toEqual([
    title
  ])
})

it('puts a whole value before any number of partial ones, and names its field', async () => {
  const { matches, hasMore } = await search('12')
  expect(matches).toHaveLength(MOST_MATCHES)
  expect(matches[0]).toMatchObject({
    title: 'Ash',
    field: { label: 'Tag', excerpt: '12' }
  })
  expect(hasMore).toBe(true)
})

it('stops when it is cancelled', async () => {
  await expect(search('oak', AbortSignal.abort())).rejects.toMatchObject({
    name: 'Cancelled'
  })
})
