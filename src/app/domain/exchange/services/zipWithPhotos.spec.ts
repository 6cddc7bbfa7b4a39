import { readFileSync } from 'node:fs'

import { strFromU8, unzipSync } from 'fflate'

import { shareLayer } from '/app/domain/exporting/services/exportLayer'
import { unsentEdits } from '/app/domain/layers/services'
import { device } from '/tests/device'
import {
  add,
  addTrees,
  allFeatures,
  fresh,
  HEIGHT,
  newSurvey,
  point,
  save,
  takePhoto
} from '/tests/survey'

it('exports the chosen features with their photos, by relative path, and how each was captured', async () => {
  const layer = await newSurvey()
  const observation = {
    capturedAt: '2026-07-01T12:30:00.000Z',
    accuracyM: 3.5,
    method: 'gps'
  } as const
  const record = async (height: number, ...texts: string[]) => {
    const photos = []
    for (const text of texts)
      photos.push(await takePhoto(layer.projectId, text))
    return add(layer, {
      geometry: point(10, 50),
      props: { [HEIGHT]: height },
      observation,
      photos
    })
  }
  await record(20, 'bark', 'leaf')
  await record(2, 'filtered out')
  await save(layer, { action: 'delete', id: await record(30, 'deleted') })

  await shareLayer(await fresh(layer), {
    format: 'geojson',
    withPhotos: true,
    whereSql: `${HEIGHT} > 10`
  })
  const entries = unzipSync(readFileSync(device.shared.at(-1)!))
  const { features } = JSON.parse(strFromU8(entries['Trees.geojson']!))

  expect(features).toMatchObject([
    {
      properties: {
        Height: 20,
        accuracy_m: 3.5,
        captured_at: observation.capturedAt,
        photo_3: null
      }
    }
  ])
  expect(
    ['photo_1', 'photo_2'].map(column =>
      strFromU8(entries[features[0].properties[column]]!)
    )
  ).toEqual(['bark', 'leaf'])
  expect(Object.keys(entries)).toHaveLength(3)
  expect(await unsentEdits(layer)).toBe(4)
})

it('takes a layer’s visits along, with their photos and the keys that join them', async () => {
  const layer = await newSurvey()
  const visits = await addTrees(layer.projectId, {
    geometryFamily: 'none',
    parentLayerId: layer.id
  })
  await add(layer, { geometry: point(10, 50) })
  const [tree] = await allFeatures(layer)
  const photos = [await takePhoto(layer.projectId, 'rot')]
  await add(visits, { parentKey: tree!.key, photos })

  await shareLayer(await fresh(layer), {
    format: 'geojson',
    withPhotos: true,
    visitTables: [await fresh(visits)]
  })
  const entries = unzipSync(readFileSync(device.shared.at(-1)!))
  const [parent, visit] = ['Trees.geojson', 'Trees (2).geojson'].map(
    name => JSON.parse(strFromU8(entries[name]!)).features[0].properties
  )
  expect([parent.feature_key, visit.parent_key]).toEqual([tree!.key, tree!.key])
  expect(strFromU8(entries[visit.photo_1]!)).toBe('rot')
  expect(await unsentEdits(visits)).toBe(0)
})
