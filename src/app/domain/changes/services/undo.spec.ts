import fc from 'fast-check'

import {
  addField,
  deleteField,
  readFeature,
  renameField,
  setField
} from '/app/domain/features/services'
import { layerDatabase } from '/app/domain/layers/services'
import { blobBox } from '/geo/gpkg/blob'
import {
  add,
  allFeatures,
  change,
  contentOf,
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
  listFeatureChanges,
  listHistory,
  readVersion,
  redo,
  restoreVersion,
  undo,
  undoState
} from '.'

it('gives back every earlier state on undo and every later one on redo, with the index in step', async () => {
  const steps = fc.array(
    fc.tuple(fc.nat(7), fc.nat(50), fc.integer({ min: -80, max: 80 })),
    { minLength: 8, maxLength: 14 }
  )
  await fc.assert(
    fc.asyncProperty(steps, async plan => {
      const layer = await newSurvey()
      const snapshot = async () => {
        const db = await layerDatabase(layer)
        const shapes = await db.query<{ fid: number; geom: Uint8Array }>(
          'SELECT fid, geom FROM features WHERE geom NOT NULL'
        )
        expect(
          await db.query(
            'SELECT id, minx, miny FROM rtree_features_geom ORDER BY id'
          )
        ).toEqual(
          shapes.map(({ fid, geom }) => ({
            id: fid,
            minx: blobBox(geom)![0],
            miny: blobBox(geom)![1]
          }))
        )
        return {
          content: await contentOf(layer),
          extent: (await fresh(layer)).extent
        }
      }
      const states = [await snapshot()]

      for (const [index, [kind, pick, n]] of plan.entries()) {
        const { table } = await fresh(layer)
        const features = await allFeatures(layer)
        const id = features[pick % features.length]?.id
        const field = table.fields[pick % table.fields.length]!
        if (kind <= 1 || !id)
          await add(layer, { geometry: point(n, pick), props: { [HEIGHT]: n } })
        else if (kind === 2)
          await change(layer, id, {
            geometry: n % 5 ? point(pick, n) : null,
            props: { [TAG]: n }
          })
        else if (kind === 3) await save(layer, { action: 'delete', id })
        else if (kind === 4)
          await addField(layer, { name: `New ${index}`, type: 'integer' })
        else if (kind === 5)
          await renameField(layer, field.id, `Renamed ${index}`)
        else if (kind === 6 && table.fields.length > 1)
          await deleteField(layer, field.id)
        else await setField(layer, field.id, { valueSql: `fid + ${n}` }, SAVE)
        if ((await fresh(layer)).table.revision > table.revision)
          states.push(await snapshot())
      }

      for (const state of states.slice(0, -1).reverse()) {
        await undo(layer)
        expect(await snapshot()).toEqual(state)
      }
      expect(await undo(layer)).toBeNull()
      for (const state of states.slice(1)) {
        await redo(layer)
        expect(await snapshot()).toEqual(state)
      }
    }),
    { numRuns: 12, seed: 7 }
  )
}, 60_000)

it('drops what could be redone once something new is saved, but keeps it in history', async () => {
  const layer = await newSurvey()
  await addField(layer, { name: 'Girth', type: 'number' })
  await undo(layer)
  expect(await undoState(layer)).toEqual({
    undo: null,
    redo: { key: 'storage.labels.addField', values: { name: 'Girth' } }
  })

  await add(layer, {})
  expect(await undoState(layer)).toEqual({ undo: SAVE.label, redo: null })
  expect(
    (await listHistory(layer)).map(({ kind, featureCount }) => [
      kind,
      featureCount
    ])
  ).toEqual([
    ['edit', 1],
    ['undo', 0],
    ['edit', 0]
  ])
})

it('shows and restores any version of a feature, a deleted one too', async () => {
  const layer = await newSurvey()
  const id = await add(layer, {
    geometry: point(1, 1),
    props: { [SPECIES]: 'Oak' }
  })
  await change(layer, id, { props: { [SPECIES]: 'Ash' } })
  await change(layer, id, { geometry: point(2, 2), props: { [HEIGHT]: 9 } })
  await save(layer, { action: 'delete', id })
  await add(layer, {})

  expect(
    (await listHistory(layer, { featureId: id, before: 4 })).map(
      entry => entry.revision
    )
  ).toEqual([3, 2, 1])
  expect(await listFeatureChanges(layer, 2)).toEqual([
    {
      featureId: id,
      action: 'update',
      before: { props: { [SPECIES]: 'Oak' } },
      after: { props: { [SPECIES]: 'Ash' } }
    }
  ])
  expect(await listFeatureChanges(layer, 4, { featureId: id })).toMatchObject([
    { action: 'delete' }
  ])
  expect(
    await readVersion(layer, { featureId: id, revision: 1, side: 'before' })
  ).toBeNull()
  expect(
    await readVersion(layer, { featureId: id, revision: 4, side: 'before' })
  ).toMatchObject({
    geometry: point(2, 2),
    props: { [SPECIES]: 'Ash', [HEIGHT]: 9 }
  })

  await restoreVersion(layer, { featureId: id, revision: 2, side: 'before' })
  expect(await readFeature(layer, id)).toMatchObject({
    geometry: point(1, 1),
    props: { [SPECIES]: 'Oak', [HEIGHT]: null }
  })
  await undo(layer)
  expect(await readFeature(layer, id)).toBeNull()
})

it('sets a field from an expression as one step, and refuses a result that does not fit', async () => {
  const layer = await newSurvey()
  for (const species of ['1.5', '9007199254740993', 'Oak'])
    await add(layer, { props: { [SPECIES]: species } })
  const tags = async () =>
    (await allFeatures(layer)).map(({ props }) => props[TAG])

  await expect(
    setField(layer, TAG, { valueSql: SPECIES }, SAVE)
  ).rejects.toMatchObject({ values: { value: 'Oak' } })
  expect(await tags()).toEqual([null, null, null])

  expect(
    await setField(layer, TAG, { valueSql: SPECIES, whereSql: 'fid < 3' }, SAVE)
  ).toBe(2)
  expect(await tags()).toEqual([2, '9007199254740993', null])
  await setField(layer, TAG, { values: [[3, 7]] }, SAVE)
  await setField(layer, TAG, { value: 5 }, SAVE)
  await undo(layer)
  expect(await tags()).toEqual([2, '9007199254740993', 7])
})
