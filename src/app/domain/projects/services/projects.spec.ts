import { readFileSync, rmSync, writeFileSync } from 'node:fs'

import { listDrafts, saveDraft } from '/app/domain/drafts/services'
import {
  duplicateLayer,
  layerDatabase,
  layerJobFile,
  listLayers,
  removeLayer,
  reorderLayers,
  updateLayer
} from '/app/domain/layers/services'
import { photoPath } from '/app/domain/photos/services'
import { catalogDatabase } from '/app/domain/storage/services/catalog'
import { markDiscard } from '/app/domain/storage/services/discards'
import { type Format, migrate } from '/app/domain/storage/services/migrate'
import { databases } from '/libs/database'
import { files } from '/libs/files'
import { nativePath } from '/libs/files/nativePath'
import {
  add,
  addTrees,
  allFeatures,
  contentOf,
  fresh,
  newSurvey,
  point,
  takePhoto
} from '/tests/survey'

import {
  createProject,
  deleteProject,
  duplicateProject,
  listProjects,
  prepareStorage,
  projectDatabase,
  projectFolder,
  readProject,
  renameProject
} from '.'

const summaryOf = async (id: string) =>
  (await listProjects()).find(project => project.id === id)

it('lists a project with its layers, its unsent edits and the time of its last save', async () => {
  const layer = await newSurvey()
  await renameProject(layer.projectId, '  Park ')
  await add(layer, {})
  const [feature] = await allFeatures(layer)

  expect(await summaryOf(layer.projectId)).toEqual({
    id: layer.projectId,
    name: 'Park',
    layerCount: 1,
    unsentEdits: 1,
    updatedAt: feature!.updatedAt,
    fault: null
  })
  await expect(createProject(' ')).rejects.toMatchObject({
    key: 'storage.projectName'
  })
})

it('lists a project again without opening its layers, and still counts the next save', async () => {
  const layer = await newSurvey()
  await add(layer, {})
  await listProjects()

  const open = jest.spyOn(databases, 'open')
  expect(await summaryOf(layer.projectId)).toMatchObject({ unsentEdits: 1 })
  expect(open.mock.calls.filter(([path]) => path.includes(layer.id))).toEqual(
    []
  )
  open.mockRestore()

  await add(layer, {})
  expect(await summaryOf(layer.projectId)).toMatchObject({ unsentEdits: 2 })
})

it('lets go of the spare copies of settled photos as more are taken, but not of a broken one', async () => {
  const { projectId } = await newSurvey()
  const broken = await takePhoto(projectId, 'first')
  await takePhoto(projectId, 'second')
  const recent = await takePhoto(projectId, 'third')
  const db = await projectDatabase(projectId)
  await db.query('UPDATE fresh_photos SET stored_at = 0 WHERE name <> ?', [
    recent
  ])
  writeFileSync(nativePath(photoPath(projectId, broken)), '')

  const last = await takePhoto(projectId, 'fourth')
  const copies = await db.query('SELECT name FROM fresh_photos ORDER BY rowid')
  expect(copies.map(({ name }) => name)).toEqual([broken, recent, last])
})

it('duplicates a project into an independent copy of the same lineage', async () => {
  const layer = await newSurvey()
  const photo = await takePhoto(layer.projectId, 'oak')
  await add(layer, { geometry: point(1, 2), photos: [photo] })
  const original = await readProject(layer.projectId)
  const content = await contentOf(layer)

  const copy = await duplicateProject(original.id)
  await deleteProject(original.id)

  expect(copy).toMatchObject({
    name: 'Survey copy',
    lineageId: original.lineageId
  })
  expect(copy.replicaId).not.toBe(original.replicaId)
  expect(await contentOf({ id: layer.id, projectId: copy.id })).toEqual(content)
  expect(await files.size(photoPath(copy.id, photo))).toBe(3)
  expect(await summaryOf(original.id)).toBeUndefined()
  expect(await files.size(projectFolder(original.id))).toBeNull()
})

it('updates, reorders, duplicates and removes layers from a stale copy', async () => {
  const first = await newSurvey()
  await add(first, {})
  await updateLayer(first, { name: 'Oaks' })
  await updateLayer(first, { opacity: 0.5 })
  const copy = await duplicateLayer(first)
  const visits = await addTrees(first.projectId, {
    name: 'Visits',
    parentLayerId: first.id
  })
  await reorderLayers(first.projectId, [visits.id, copy.id])
  const { path } = await layerJobFile(first)
  await removeLayer(first)

  expect(await listLayers(first.projectId)).toMatchObject([
    { name: 'Visits', order: 0, table: { parentLayerId: null } },
    { name: 'Oaks copy', order: 1, opacity: 0.5, table: { featureCount: 1 } }
  ])
  expect(await databases.exists(path)).toBe(false)
  await expect(add(first, {})).rejects.toMatchObject({
    key: 'storage.layerGone'
  })
})

it('reports a damaged layer file and keeps it, and the rest of the project works', async () => {
  const damaged = await newSurvey()
  const whole = await addTrees(damaged.projectId)
  const { path } = await layerJobFile(damaged)
  await (await layerDatabase(damaged)).close()
  writeFileSync(
    nativePath(path),
    'not a database, but somebody’s week of work'.repeat(40)
  )
  const bytes = readFileSync(nativePath(path))

  await prepareStorage()
  await add(whole, {})
  expect(await listLayers(damaged.projectId)).toMatchObject([
    {
      table: null,
      editable: false,
      source: { status: 'error', error: expect.stringContaining('damaged') }
    },
    { table: { featureCount: 1 } }
  ])
  expect(readFileSync(nativePath(path))).toEqual(bytes)
})

it('refuses a newer project and a newer layer without changing them', async () => {
  const layer = await newSurvey()
  const { path } = await layerJobFile(layer)
  const db = await layerDatabase(layer)
  await db.query('UPDATE gismap_state SET format = 99')
  await db.close()
  await expect(add(layer, {})).rejects.toMatchObject({
    key: 'storage.newerFormat'
  })
  expect((await listLayers(layer.projectId))[0]?.source.error).toContain(
    'newer'
  )

  const project = await projectDatabase(layer.projectId)
  await project.batch([markDiscard(path), { sql: 'PRAGMA user_version = 99' }])
  await project.close()
  const file = nativePath(`${projectFolder(layer.projectId)}/project.sqlite`)
  const bytes = readFileSync(file)
  await prepareStorage()

  expect(await summaryOf(layer.projectId)).toMatchObject({ fault: 'newer' })
  expect(readFileSync(file)).toEqual(bytes)
  expect(await databases.exists(path)).toBe(true)
})

it('runs the missing migrations in order, and none of them if one fails', async () => {
  const db = await databases.open('old.sqlite', { create: true })
  await db.batch([
    { sql: 'CREATE TABLE steps (name)' },
    { sql: 'PRAGMA user_version = 2' }
  ])
  const formatOf = (...values: string[]): Format => ({
    migrations: values.map(
      value => tx => tx.batch([{ sql: `INSERT INTO steps VALUES (${value})` }])
    ),
    readVersion: async tx =>
      Number((await tx.query('PRAGMA user_version'))[0]!.user_version),
    writeVersion: (tx, version) => tx.query(`PRAGMA user_version = ${version}`)
  })

  await expect(migrate(db, formatOf('2', '3', 'broken'))).rejects.toThrow()
  await migrate(db, formatOf('2', '3', '4'))
  await migrate(db, formatOf('2', '3', '4'))
  expect(await db.query('SELECT name FROM steps')).toEqual([
    { name: 3 },
    { name: 4 }
  ])
})

it('at start-up sweeps only what was marked unfinished, and mends a torn photo', async () => {
  const layer = await newSurvey()
  const folder = projectFolder(layer.projectId)
  const [torn, missing] = [
    await takePhoto(layer.projectId, 'torn'),
    await takePhoto(layer.projectId, 'gone')
  ]
  writeFileSync(nativePath(photoPath(layer.projectId, torn)), 'to')
  rmSync(nativePath(photoPath(layer.projectId, missing)))
  await files.write(`${folder}/layers/unknown.bin`, new Uint8Array(1))
  const halfMade = await createProject('Half made')
  await (
    await catalogDatabase()
  ).batch([markDiscard(projectFolder(halfMade.id))])

  await prepareStorage()

  expect(
    readFileSync(nativePath(photoPath(layer.projectId, torn)), 'utf8')
  ).toBe('torn')
  expect(
    readFileSync(nativePath(photoPath(layer.projectId, missing)), 'utf8')
  ).toBe('gone')
  expect(await files.size(`${folder}/layers/unknown.bin`)).toBe(1)
  expect(await files.size(projectFolder(halfMade.id))).toBeNull()
  expect(await files.list('staging')).toEqual([])
})

it('flags a damaged draft and still gives the others', async () => {
  const layer = await newSurvey()
  await saveDraft(layer, { id: 'a', kind: 'shape', content: [[1, 2]] })
  await saveDraft(layer, { id: 'b', kind: 'shape', content: [] })
  await (
    await layerDatabase(layer)
  ).query(`UPDATE gismap_drafts SET content = '[[1,' WHERE id = 'b'`)

  expect(await listDrafts(layer)).toMatchObject([
    { id: 'a', content: [[1, 2]], isDamaged: false },
    { id: 'b', content: null, isDamaged: true }
  ])
})

it('says what to do on a full disk, and saves once there is room', async () => {
  const layer = await newSurvey()
  const db = await layerDatabase(layer)
  const values = { props: { f1: 'x'.repeat(100_000) } }
  await db.query('PRAGMA max_page_count = 1')
  await expect(add(layer, values)).rejects.toMatchObject({
    key: expect.stringMatching(/diskFull/)
  })

  await db.query('PRAGMA max_page_count = 100000')
  await add(layer, values)
  expect((await fresh(layer)).table).toMatchObject({
    featureCount: 1,
    revision: 1
  })
})
