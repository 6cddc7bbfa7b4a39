import { GEOARROW } from '/tests/formatExamples'
import { importTestFiles } from '/tests/importing'

it('reads GeoArrow shapes, with heights and nulls', async () => {
  const [layer] = await importTestFiles({ 'a.parquet': GEOARROW })
  const ring = [
    [10, 50, 1],
    [11, 50, 2],
    [11, 51, 3],
    [10, 50, 1]
  ]
  expect(layer!.features).toEqual([
    {
      geometry: { type: 'MultiPolygon', coordinates: [[ring]] },
      values: { name: 'Forêt' }
    },
    { geometry: null, values: { name: null } }
  ])
})
