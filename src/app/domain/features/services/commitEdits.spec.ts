import { onChange } from '/app/domain/changes/services/changeEvents'
import { listDrafts, saveDraft } from '/app/domain/drafts/services'
import { markSent, unsentEdits } from '/app/domain/layers/services'
import { WGS84 } from '/geo/crs/wgs84'
import {
  add,
  addTrees,
  allFeatures,
  change,
  fresh,
  HEIGHT,
  newSurvey,
  point,
  SAVE,
  save,
  SPECIES,
  TAG
} from '/tests/survey'

import {
  changedFeatureIds,
  commitEdits,
  listObservations,
  readChildren,
  readFeature,
  readFeatureByKey,
  readFeaturesInBox
} from '.'

it('saves a feature with its totals, and removes its draft in the same step', async () => {
  const layer = await newSurvey({ hasZ: true })
  const observation = {
    capturedAt: '2026-07-01T12:30:00.000Z',
    accuracyM: 3,
    method: 'gps'
  } as const
  await saveDraft(layer, { id: 'd', kind: 'form', content: { typed: 'Oa' } })
  const topics: string[] = []
  const stop = onChange(({ topic }) => topics.push(topic))

  const values = {
    geometry: point(10, 50, 100),
    props: { [SPECIES]: 'Oak', [HEIGHT]: 12 },
    observation
  }
  const [id] = await commitEdits(layer, [{ action: 'create', values }], {
    ...SAVE,
    draftId: 'd'
  })
  stop()

  expect(await readFeature(layer, id!)).toMatchObject({
    ...values,
    dirty: true,
    photos: []
  })
  expect(await fresh(layer)).toMatchObject({
    extent: [10, 50, 10, 50],
    table: { featureCount: 1, vertexCount: 1, revision: 1 }
  })
  expect(await listDrafts(layer)).toEqual([])
  expect(topics).toEqual(['features', 'drafts'])
})

it('keeps every digit of a 64-bit integer, and tells null from 0 and empty text', async () => {
  const layer = await newSurvey()
  const id = await add(layer, {
    props: { [TAG]: '9007199254740993', [HEIGHT]: 0, [SPECIES]: '' }
  })
  await change(layer, id, { props: { [HEIGHT]: null } })
  const other = await add(layer, {
    props: { [TAG]: 3000000000, [SPECIES]: '007' }
  })

  expect((await readFeature(layer, id))?.props).toEqual({
    [TAG]: '9007199254740993',
    [HEIGHT]: null,
    [SPECIES]: ''
  })
  expect((await readFeature(layer, other))?.props).toMatchObject({
    [TAG]: 3000000000,
    [SPECIES]: '007'
  })
})

it('saves none of the edits, and keeps the draft, when one is refused', async () => {
  const layer = await newSurvey()
  await saveDraft(layer, { id: 'd', kind: 'form', content: 1 })
  const good = { action: 'create', values: { geometry: point(1, 1) } } as const
  const refusals = {
    'storage.wrongType': {
      action: 'create',
      values: { props: { [TAG]: '12 m' } }
    },
    'storage.badPosition': {
      action: 'create',
      values: { geometry: point(Infinity, 1) }
    },
    'storage.wrongGeometry': {
      action: 'create',
      values: {
        geometry: { type: 'LineString', coordinates: [] as number[][] }
      }
    },
    'storage.featureGone': { action: 'delete', id: 99 }
  } as const

  for (const [key, edit] of Object.entries(refusals)) {
    await expect(
      commitEdits(layer, [good, edit], { ...SAVE, draftId: 'd' })
    ).rejects.toMatchObject({ key })
  }
  expect(await allFeatures(layer)).toEqual([])
  expect(await listDrafts(layer)).toHaveLength(1)
})

it('never reuses an id, and logs nothing for a save that changes nothing', async () => {
  const layer = await newSurvey()
  const first = await add(layer, { props: { [HEIGHT]: 2 } })
  await change(layer, first, { props: { [HEIGHT]: 2 } })
  expect((await fresh(layer)).table.revision).toBe(1)

  await save(layer, { action: 'delete', id: first })
  const second = await add(layer, {})
  expect(second).toBeGreaterThan(first)
  expect(await changedFeatureIds(layer, 2)).toEqual([second])
  expect(await changedFeatureIds(layer, 0, 1)).toBeNull()
})

it.each([3, 2000])(
  'shrinks the extent of %i points when an outlier goes',
  async count => {
    const layer = await newSurvey()
    await save(
      layer,
      ...Array.from({ length: count }, (_, index) => ({
        action: 'create' as const,
        values: { geometry: point(10 + index / (count - 1), 50) }
      }))
    )
    const outlier = await add(layer, { geometry: point(-70, -30) })
    expect((await fresh(layer)).extent).toEqual([-70, -30, 11, 50])

    await save(layer, { action: 'delete', id: outlier })
    expect((await fresh(layer)).extent).toEqual([10, 50, 11, 50])
  }
)

it('finds features by box across the antimeridian and in a projected layer', async () => {
  const fiji = await newSurvey()
  const ids = [
    await add(fiji, { geometry: point(179.99, -16.8) }),
    await add(fiji, { geometry: point(-179.99, -16.8) })
  ]
  await add(fiji, { geometry: point(178, -16.8) })
  const found = await readFeaturesInBox(
    await fresh(fiji),
    [179.9, -17, -179.9, -16],
    { limit: 10 }
  )
  expect(found.map(({ id }) => id)).toEqual(ids)
  expect((await fresh(fiji)).extent).toEqual([178, -16.8, -179.99, -16.8])

  const utm = await newSurvey({
    crs: {
      ...WGS84,
      code: 'EPSG:25832',
      proj: '+proj=utm +zone=32 +ellps=GRS80'
    }
  })
  await add(utm, { geometry: point(500000, 5540000) })
  const inBox = async (box: [number, number, number, number]) =>
    readFeaturesInBox(await fresh(utm), box, { limit: 5, fieldIds: [] })
  expect(await inBox([8.99, 50.01, 9.01, 50.02])).toEqual([
    { id: 1, geometry: point(500000, 5540000), props: {} }
  ])
  expect(await inBox([-180, -90, 180, 90])).toHaveLength(1)
  expect(await inBox([9.1, 50.01, 9.2, 50.02])).toEqual([])
  expect(await inBox([100, -1, 101, 1])).toEqual([])
})

it('counts a save made during an export as unsent', async () => {
  const layer = await newSurvey()
  const sent = await add(layer, {})
  const { revision } = (await fresh(layer)).table
  const later = await add(layer, {})
  await markSent(layer, revision)

  expect(await unsentEdits(layer)).toBe(1)
  expect(
    (await allFeatures(layer)).map(({ id, dirty }) => [id, dirty])
  ).toEqual([
    [sent, false],
    [later, true]
  ])
})

it('lists observations and child records, the newest first and without the deleted', async () => {
  const trees = await newSurvey()
  const visits = await addTrees(trees.projectId, {
    geometryFamily: 'none',
    parentLayerId: trees.id
  })
  const tree = (await readFeature(trees, await add(trees, {})))!
  const ids = []
  for (const parentKey of [tree.key, tree.key, 'other', tree.key])
    ids.push(await add(visits, { parentKey }))
  await save(visits, { action: 'delete', id: ids[1]! })

  expect((await readChildren(visits, tree.key)).map(({ id }) => id)).toEqual([
    ids[3],
    ids[0]
  ])
  const [newest] = await listObservations(visits, { limit: 1 })
  expect(
    (await listObservations(visits, { limit: 5, before: newest })).map(
      ({ id }) => id
    )
  ).toEqual([ids[2], ids[0]])
  expect(await readFeatureByKey(trees, tree.key)).toEqual(tree)
})
