import { readFileSync } from 'node:fs'

import { layerPosition } from '/app/domain/position/services/layerPosition'
import { device } from '/tests/device'
import { polygon } from '/tests/shapes'
import { add, allFeatures, fresh, newSurvey, point } from '/tests/survey'

import { shareLayer } from './exportLayer'

it('stores and exports no Z where none was measured, and keeps a measured 0', async () => {
  const layer = await newSurvey({ hasZ: true })
  for (const altitudeM of [120, undefined, 0]) {
    const position = layerPosition(layer.table, [10, 50], altitudeM)
    await add(layer, { geometry: point(...position) })
  }
  const exported = async (format: 'geojson' | 'csv') => {
    await shareLayer(await fresh(layer), { format })
    return readFileSync(device.shared.at(-1)!, 'utf8')
  }

  const shapes = [point(10, 50, 120), point(10, 50), point(10, 50, 0)].map(
    geometry => ({ geometry })
  )
  expect(await allFeatures(layer)).toMatchObject(shapes)
  expect(JSON.parse(await exported('geojson')).features).toMatchObject(shapes)
  expect((await exported('csv')).match(/POINT.*\)/g)).toEqual([
    'POINT Z (10 50 120)',
    'POINT (10 50)',
    'POINT Z (10 50 0)'
  ])
})

it('gives a vertex with no Z that of the one before, and keeps the ring closed', async () => {
  const layer = await newSurvey({ hasZ: true, geometryFamily: 'polygon' })
  const ring = (...heights: number[][]) =>
    [
      [0, 0],
      [1, 0],
      [1, 1],
      [0, 1],
      [0, 0]
    ].map((place, index) => [...place, ...heights[index]!])
  await add(layer, { geometry: polygon(ring([], [5], [7], [], [])) })

  expect((await allFeatures(layer))[0]!.geometry).toEqual(
    polygon(ring([5], [5], [7], [7], [5]))
  )
})
