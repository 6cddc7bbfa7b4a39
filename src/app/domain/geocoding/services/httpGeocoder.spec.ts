import { errorText } from '/locales/translate'
import { FeatureServer } from '/tests/featureServers'
import { TileServer } from '/tests/tileServer'

import { httpGeocoder } from './httpGeocoder'

const server = new FeatureServer()
beforeAll(() => server.start())
afterAll(() => server.stop())

const search = (answer: unknown, link = '/search') => {
  server.documents['/search'] = () =>
    typeof answer === 'number' ? answer : JSON.stringify(answer)
  return httpGeocoder(server.url + link).search('A & B', 'k$&y')
}
const features = (...list: object[]) => ({
  type: 'FeatureCollection',
  features: list
})
const point = { type: 'Point', coordinates: [4.9, 52.4] }

it.each([
  [
    'Nominatim',
    [
      { display_name: 'Dam, Amsterdam', lon: '4.9', lat: '52.4' },
      { lon: '', lat: '' }
    ]
  ],
  [
    'labelled GeoJSON',
    features({
      geometry: point,
      properties: { name: 'Dam', label: 'Dam, Amsterdam' }
    })
  ],
  [
    'GeoJSON with a name in parts',
    features({
      geometry: point,
      properties: { name: 'Dam', city: 'Amsterdam', state: 'Amsterdam' }
    })
  ],
  [
    'GeoJSON with an area',
    features({
      geometry: { type: 'Polygon', coordinates: [] },
      bbox: [4.8, 52.3, 5, 52.5],
      place_name: 'Dam, Amsterdam'
    })
  ]
])('reads an answer shaped as %s', async (_, answer) => {
  expect(await search(answer)).toEqual([
    {
      name: 'Dam, Amsterdam',
      lon: expect.closeTo(4.9),
      lat: expect.closeTo(52.4)
    }
  ])
})

it('sends the query and the key as text, under their own names or where the address marks them', async () => {
  await search([], '/search?format=json')
  await search([], '/search?text={query}&api_key={key}')

  expect(
    server.requests.slice(-2).map(url => Object.fromEntries(url.searchParams))
  ).toEqual([
    { format: 'json', q: 'A & B', key: 'k$&y' },
    { text: 'A & B', api_key: 'k$&y' }
  ])
})

it('tells a rejected key from an answer that is not places', async () => {
  expect(await search(403).catch(errorText)).toBe('Geocoder key rejected')
  await expect(search({ results: [] })).rejects.toThrow('notUnderstood')
  await expect(search([{ lon: 500000, lat: 5540000 }])).rejects.toThrow(
    'notUnderstood'
  )
})

it('gives up after ten seconds', async () => {
  const silent = await new TileServer().start()
  silent.fault = () => 'stall'
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask']
  })
  const outcome = jest.fn()
  void httpGeocoder(silent.url).search('Dam', '').catch(errorText).then(outcome)

  await jest.advanceTimersByTimeAsync(9999)
  expect(outcome).not.toHaveBeenCalled()
  await jest.advanceTimersByTimeAsync(1)
  expect(outcome).toHaveBeenCalledWith('Geocoder unreachable')
  jest.useRealTimers()
  await silent.stop()
})
