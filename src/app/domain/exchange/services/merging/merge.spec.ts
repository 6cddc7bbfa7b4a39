import { readFileSync } from 'node:fs'

import {
  listHistory,
  readVersion,
  setEditAuthor,
  undo
} from '/app/domain/changes/services'
import { listDrafts, saveDraft } from '/app/domain/drafts/services'
import { hasNews, type Side } from '/app/domain/exchange/models/Merge'
import {
  abandonMerge,
  commitMerge,
  readLastMerge,
  undoMerge
} from '/app/domain/exchange/services'
import {
  addField,
  changedFeatureIds,
  deleteField,
  readFeature,
  readFeatureByKey,
  renameField,
  setField
} from '/app/domain/features/services'
import {
  layerDatabase,
  listLayers,
  removeLayer,
  unsentEdits,
  updateLayer
} from '/app/domain/layers/services'
import { photoPath } from '/app/domain/photos/services'
import { projectFolder } from '/app/domain/projects/services'
import { files } from '/libs/files'
import { nativePath } from '/libs/files/nativePath'
import {
  add,
  addTrees,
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
  TAG,
  takePhoto
} from '/tests/survey'
import { handOut, merge, preview, send, sendChanges } from '/tests/team'

const all = (rest: Side) => () => ({ picks: {}, rest })

/** An oak and an ash, with ids 1 and 2, in the office and on Ana's phone. */
const twoCopies = async () => {
  const office = await newSurvey()
  await add(office, { geometry: point(1, 1), props: { [SPECIES]: 'Oak' } })
  await add(office, { geometry: point(2, 2), props: { [SPECIES]: 'Ash' } })
  return { office, ana: await handOut(office) }
}

const layerFiles = async (projectId: string) =>
  (await files.list(`${projectFolder(projectId)}/layers`)).filter(({ name }) =>
    name.endsWith('.gpkg')
  )

afterEach(() => jest.restoreAllMocks())

it('keeps both photos that two people added to one feature, on both devices', async () => {
  const { office, ana } = await twoCopies()
  const bark = await takePhoto(office.projectId, 'bark')
  const leaf = await takePhoto(ana.projectId, 'leaf')
  await change(office, 1, { photos: [bark] })
  await change(ana, 1, { photos: [leaf] })

  await merge(office, await sendChanges(ana), ({ layers }) => ({
    picks: { [layers[0]!.conflicts[0]!.id]: 'both' }
  }))
  await merge(ana, await send(office))
  for (const copy of [office, ana])
    expect((await readFeature(copy, 1))!.photos).toEqual([bark, leaf])
})

it('keeps each new point with its own photo, whichever way two copies are merged', async () => {
  const { office, ana } = await twoCopies()
  for (const [copy, text] of [
    [office, 'Elm'],
    [ana, 'Yew']
  ] as const) {
    await add(copy, {
      geometry: point(3, 3),
      props: { [SPECIES]: text },
      photos: [await takePhoto(copy.projectId, text)]
    })
  }
  const [fromOffice, fromAna] = [await send(office), await sendChanges(ana)]
  await merge(office, fromAna)
  await merge(ana, fromOffice)

  expect(await contentOf(ana)).toEqual(await contentOf(office))
  for (const copy of [office, ana]) {
    const photographed = (await allFeatures(copy)).filter(
      ({ photos }) => photos.length > 0
    )
    expect(photographed.map(({ props }) => props[SPECIES]).sort()).toEqual([
      'Elm',
      'Yew'
    ])
    for (const { props, photos } of photographed) {
      expect(
        readFileSync(nativePath(photoPath(copy.projectId, photos[0]!)), 'utf8')
      ).toBe(props[SPECIES])
    }
  }
})

it('combines different features, fields and layers by itself, and previews them without a change', async () => {
  const { office, ana } = await twoCopies()
  await change(office, 1, { props: { [HEIGHT]: 20 } })
  await addField(office, { name: 'Girth', type: 'number' })
  await change(ana, 1, { props: { [TAG]: '9007199254740993' } })
  await save(ana, { action: 'delete', id: 2 })
  const girth = await addField(ana, { name: 'girth', type: 'string' })
  await add(ana, { geometry: point(5, 5), props: { [girth]: 'wide' } })
  await updateLayer(ana, { name: 'Park trees', visible: false })
  await add(await addTrees(ana.projectId, { name: 'Benches' }), {
    geometry: point(6, 6)
  })
  const before = await contentOf(office)

  const prepared = await preview(office, await sendChanges(ana))
  expect(prepared.layers).toMatchObject([
    {
      counts: { added: 1, changed: 1, deleted: 1, conflict: 0 },
      conflicts: []
    },
    {
      name: 'Benches',
      counts: { added: 1 },
      notes: [{ key: 'exchange.notes.layerAdded' }]
    }
  ])
  expect(prepared.layers[0]!.shapes).toContainEqual({
    outcome: 'deleted',
    geometry: point(2, 2)
  })
  expect(await contentOf(office)).toEqual(before)

  await commitMerge(prepared, { picks: {} })
  const [trees, benches] = await listLayers(office.projectId)
  expect(trees).toMatchObject({
    name: 'Park trees',
    visible: true,
    extent: [1, 1, 5, 5],
    table: { featureCount: 2 }
  })
  expect(
    trees!.table!.fields.slice(3).map(({ name }) => name.toLowerCase())
  ).toEqual(['girth', 'girth (2)'])
  expect(benches!.table!.featureCount).toBe(1)
  expect((await readFeature(office, 1))?.props).toMatchObject({
    [HEIGHT]: 20,
    [TAG]: '9007199254740993'
  })
  expect(await unsentEdits(office)).toBe(2)
})

it.each(['mine', 'theirs'] as const)(
  'asks about a value changed twice whatever the clocks say, and keeps %s',
  async side => {
    const { office, ana } = await twoCopies()
    await change(office, 1, { props: { [SPECIES]: 'Red oak', [HEIGHT]: 5 } })
    setEditAuthor('Ana')
    jest
      .spyOn(Date.prototype, 'toISOString')
      .mockReturnValue('1999-01-01T00:00:00.000Z')
    await change(ana, 1, { props: { [SPECIES]: 'Pin oak', [HEIGHT]: 5 } })
    jest.restoreAllMocks()
    const file = await send(ana)

    await expect(merge(office, file)).rejects.toMatchObject({
      key: 'exchange.errors.undecided'
    })
    const { layers } = await merge(office, file, ({ layers }) => ({
      picks: { [layers[0]!.conflicts[0]!.id]: side }
    }))
    expect(layers[0]!.conflicts).toMatchObject([
      {
        slot: SPECIES,
        mine: { value: { props: { [SPECIES]: 'Red oak' } } },
        theirs: { author: 'Ana', value: { props: { [SPECIES]: 'Pin oak' } } }
      }
    ])
    expect((await readFeature(office, 1))?.props[SPECIES]).toBe(
      side === 'mine' ? 'Red oak' : 'Pin oak'
    )

    const history = await listHistory(office, { featureId: 1 })
    const versions = await Promise.all(
      history.map(({ revision }) =>
        readVersion(office, { featureId: 1, revision, side: 'after' })
      )
    )
    expect(new Set(versions.map(version => version?.props[SPECIES]))).toEqual(
      new Set(['Oak', 'Red oak', 'Pin oak'])
    )

    await merge(ana, await send(office))
    expect(await contentOf(ana)).toEqual(await contentOf(office))
  }
)

it.each(['mine', 'theirs'] as const)(
  'asks about an edit against a delete in both directions, and keeps %s',
  async side => {
    const { office, ana } = await twoCopies()
    await save(
      office,
      { action: 'delete', id: 1 },
      { action: 'update', id: 2, values: { props: { [HEIGHT]: 2 } } }
    )
    await save(
      ana,
      { action: 'update', id: 1, values: { props: { [HEIGHT]: 1 } } },
      { action: 'delete', id: 2 }
    )

    const { layers } = await merge(office, await sendChanges(ana), all(side))
    expect(layers[0]!.conflicts).toMatchObject([
      {
        slot: 'exists',
        mine: { value: null },
        theirs: { value: { props: { [SPECIES]: 'Oak', [HEIGHT]: 1 } } }
      },
      {
        slot: 'exists',
        mine: { value: { props: { [HEIGHT]: 2 } } },
        theirs: { value: null }
      }
    ])
    expect(
      (await allFeatures(office)).map(({ id, props }) => [id, props[HEIGHT]])
    ).toEqual([side === 'mine' ? [2, 2] : [1, 1]])
  }
)

it('keeps a position together with its accuracy', async () => {
  const { office, ana } = await twoCopies()
  const observation = {
    capturedAt: '2026-07-01T12:30:00.000Z',
    accuracyM: 2,
    method: 'gps'
  } as const
  await change(office, 1, { geometry: point(1.1, 1) })
  await change(ana, 1, { geometry: point(1.2, 1), observation })
  const [fromOffice, fromAna] = [await send(office), await send(ana)]

  expect(
    (await merge(office, fromAna, all('mine'))).layers[0]!.conflicts
  ).toHaveLength(1)
  await merge(ana, fromOffice, all('theirs'))
  for (const copy of [office, ana])
    expect(await readFeature(copy, 1)).toMatchObject({
      geometry: point(1.1, 1),
      observation: null
    })
})

it('asks about fields that one side deleted and the other filled, and about names given twice', async () => {
  const { office, ana } = await twoCopies()
  await deleteField(office, HEIGHT)
  await change(office, 1, { props: { [TAG]: 7 } })
  await renameField(office, SPECIES, 'Kind')
  await updateLayer(office, { name: 'A' })
  await change(ana, 1, { props: { [HEIGHT]: 9 } })
  await deleteField(ana, TAG)
  await renameField(ana, SPECIES, 'Taxon')
  await updateLayer(ana, { name: 'B' })

  const { layers } = await merge(office, await send(ana), all('theirs'))
  expect(layers[0]!.conflicts.map(({ kind }) => kind)).toEqual([
    'name',
    'field',
    'field',
    'field'
  ])
  expect(await fresh(office)).toMatchObject({
    name: 'B',
    table: { fields: [{ name: 'Taxon' }, { name: 'Height' }] }
  })
  expect((await readFeature(office, 1))?.props[HEIGHT]).toBe(9)
})

it('settles more conflicts than it lists', async () => {
  const office = await newSurvey()
  await save(
    office,
    ...Array.from({ length: 1200 }, () => ({
      action: 'create' as const,
      values: {}
    }))
  )
  const ana = await handOut(office)
  await setField(office, TAG, { value: 1 }, SAVE)
  await setField(ana, TAG, { value: 2 }, SAVE)

  const { layers } = await merge(
    office,
    await sendChanges(ana),
    ({ layers }) => ({
      picks: { [layers[0]!.conflicts[0]!.id]: 'mine' },
      rest: 'theirs'
    })
  )
  expect(layers[0]).toMatchObject({
    unlisted: 1000,
    counts: { conflict: 1200 }
  })
  expect(
    await (
      await layerDatabase(office)
    ).query(`SELECT ${TAG} AS tag, count(*) AS n FROM features GROUP BY 1`)
  ).toEqual([
    { tag: 1, n: 1 },
    { tag: 2, n: 1199 }
  ])
})

it('never removes or brings back a layer without asking, and asks only once', async () => {
  const { office, ana } = await twoCopies()
  await add(office, {})
  await removeLayer(ana)
  const [fromOffice, fromAna] = [await send(office), await send(ana)]

  await merge(ana, fromOffice, all('mine'))
  await merge(ana, fromOffice)
  expect(await listLayers(ana.projectId)).toEqual([])

  await merge(office, fromAna, all('theirs'))
  expect(await listLayers(office.projectId)).toEqual([])
  await undoMerge(office.projectId)
  await merge(office, fromAna, all('mine'))
  await merge(office, fromAna)
  await merge(ana, await send(office))
  expect((await fresh(ana)).table.featureCount).toBe(3)
})

it('changes nothing the second time, and the first can still be undone and done again', async () => {
  const { office, ana } = await twoCopies()
  await change(office, 1, { props: { [HEIGHT]: 1 } })
  await change(ana, 1, { props: { [HEIGHT]: 2 } })
  await add(ana, { geometry: point(9, 9) })
  await addTrees(ana.projectId, { name: 'Benches' })
  const file = await send(ana)
  const before = await contentOf(office)

  await merge(office, file, all('theirs'))
  const merged = await fresh(office)
  const after = await contentOf(office)
  expect((await merge(office, file)).layers.some(hasNews)).toBe(false)
  expect(await fresh(office)).toEqual(merged)

  await undoMerge(office.projectId)
  expect(await contentOf(office)).toEqual(before)
  expect(await listLayers(office.projectId)).toMatchObject([
    { extent: [1, 1, 2, 2] }
  ])
  expect(await changedFeatureIds(office, merged.table.revision)).toBeNull()
  expect(await readLastMerge(office.projectId)).toBeNull()
  expect(await layerFiles(office.projectId)).toHaveLength(1)

  await merge(office, file, all('theirs'))
  expect(await contentOf(office)).toEqual(after)
})

it('keeps later work when a merge is undone, and refuses if that work builds on the merge', async () => {
  const { office, ana } = await twoCopies()
  const { key } = (await readFeature(
    ana,
    await add(ana, { props: { [SPECIES]: 'Yew' } })
  ))!
  const file = await send(ana)
  await merge(office, file)
  const elm = await add(office, {
    geometry: point(4, 4),
    props: { [SPECIES]: 'Elm' }
  })
  await saveDraft(office, { id: 'd', kind: 'form', content: 1 })
  await merge(ana, await send(office))

  await undoMerge(office.projectId)
  expect(
    (await allFeatures(office)).map(({ id, props }) => [id, props[SPECIES]])
  ).toEqual([
    [1, 'Oak'],
    [2, 'Ash'],
    [elm, 'Elm']
  ])
  expect(await listDrafts(office)).toHaveLength(1)

  await merge(ana, await sendChanges(office))
  await merge(office, await send(ana))
  expect(await contentOf(office)).toEqual(await contentOf(ana))
  await change(office, (await readFeatureByKey(office, key))!.id, {
    props: { [HEIGHT]: 3 }
  })
  await expect(undoMerge(office.projectId)).rejects.toMatchObject({
    key: 'exchange.errors.builtOn'
  })
  expect(await allFeatures(office)).toHaveLength(4)
})

it('loses no save and no draft made during the preview', async () => {
  const { office, ana } = await twoCopies()
  await add(ana, {})
  const file = await send(ana)

  await abandonMerge(await preview(office, file))
  const outdated = await preview(office, file)
  await add(office, {})
  await expect(commitMerge(outdated, { picks: {} })).rejects.toMatchObject({
    key: 'exchange.errors.stale'
  })
  expect(await layerFiles(office.projectId)).toHaveLength(1)

  const prepared = await preview(office, file)
  await saveDraft(office, { id: 'track', kind: 'track', content: [1] })
  await Promise.all([
    commitMerge(prepared, { picks: {} }),
    saveDraft(office, { id: 'more', kind: 'track', content: [2] })
  ])
  expect(await listDrafts(office)).toHaveLength(2)
  expect(await allFeatures(office)).toHaveLength(4)
})

it('leaves a teammate’s later value alone when an own edit is undone', async () => {
  const { office, ana } = await twoCopies()
  await change(office, 1, { props: { [HEIGHT]: 1, [TAG]: 1 } })
  await merge(ana, await send(office))
  await change(ana, 1, { props: { [HEIGHT]: 2 } })
  await merge(office, await send(ana))

  await undo(office)
  expect((await readFeature(office, 1))?.props).toMatchObject({
    [HEIGHT]: 2,
    [TAG]: null
  })
})

it('refuses changes that follow a package it never got, and takes them from an earlier start', async () => {
  const { office, ana } = await twoCopies()
  await add(ana, {})
  await sendChanges(ana)
  await add(ana, {})

  await expect(merge(office, await sendChanges(ana))).rejects.toMatchObject({
    key: 'exchange.errors.gap'
  })
  await merge(office, await sendChanges(ana, -1))
  expect(await allFeatures(office)).toHaveLength(4)
})

it('refuses a copy that tells another story under the same signature', async () => {
  const { office, ana } = await twoCopies()
  await (
    await layerDatabase(ana)
  ).query(`UPDATE gismap_edits SET time = '2020-01-01T00:00:00.000Z'`)
  await expect(merge(office, await send(ana))).rejects.toMatchObject({
    key: 'exchange.errors.diverged'
  })
})
