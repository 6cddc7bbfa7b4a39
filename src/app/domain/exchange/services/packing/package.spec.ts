import { createHash } from 'node:crypto'
import { readFileSync, rmSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import BetterSqlite from 'better-sqlite3'
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
import { v4 as uuid } from 'uuid'

import { listHistory, restoreVersion } from '/app/domain/changes/services'
import { formSchema } from '/app/domain/collecting/models/Form'
import { listDrafts, saveDraft } from '/app/domain/drafts/services'
import { MANIFEST_NAME } from '/app/domain/exchange/models/packageNames'
import { readPackage, writePackage } from '/app/domain/exchange/services'
import { isPackage } from '/app/domain/exchange/services/isPackage'
import {
  addField,
  deleteField,
  readFeature
} from '/app/domain/features/services'
import {
  addSourceLayer,
  layerDatabase,
  layerJobFile,
  listLayers,
  unsentEdits,
  updateLayer
} from '/app/domain/layers/services'
import { photoPath } from '/app/domain/photos/services'
import {
  listProjects,
  projectFolder,
  readProject
} from '/app/domain/projects/services'
import type { Source } from '/app/domain/sources/models/Source'
import { files } from '/libs/files'
import { nativePath } from '/libs/files/nativePath'
import type { NamedFile } from '/libs/files/types'
import { phone } from '/tests/phone'
import {
  add,
  addTrees,
  change,
  contentOf,
  fresh,
  HEIGHT,
  newSurvey,
  point,
  SPECIES,
  TAG,
  takePhoto
} from '/tests/survey'
import { handOut, merge, open, send, sendChanges } from '/tests/team'

type Entries = Record<string, Uint8Array>

const entriesOf = (file: NamedFile): Entries =>
  unzipSync(readFileSync(nativePath(file.path)))

const zipOf = async (entries: Entries): Promise<NamedFile> => {
  const file = { name: 'renamed.zip', path: `incoming/${uuid()}` }
  await files.write(file.path, zipSync(entries))
  return file
}

const withManifest = (
  entries: Entries,
  edit: (manifest: any) => unknown
): Entries => {
  const manifest = JSON.parse(strFromU8(entries[MANIFEST_NAME]!))
  edit(manifest)
  return { ...entries, [MANIFEST_NAME]: strToU8(JSON.stringify(manifest)) }
}

const inDatabase = <Result>(
  bytes: Uint8Array,
  work: (db: BetterSqlite.Database) => Result
): [Result, Uint8Array] => {
  const file = path.join(phone.folder('desk'), uuid())
  writeFileSync(file, bytes)
  const db = new BetterSqlite(file)
  const result = work(db)
  db.close()
  return [result, readFileSync(file)]
}

/** Changes the first layer's database and corrects its checksum, as a careful forger would. */
const withSql = (entries: Entries, sql: string): Entries => {
  const name = Object.keys(entries).find(entry =>
    /\.(gpkg|sqlite)$/.test(entry)
  )!
  const [, bytes] = inDatabase(entries[name]!, db => db.exec(sql))
  return withManifest({ ...entries, [name]: bytes }, manifest => {
    manifest.layers[0].data.file.sha256 = createHash('sha256')
      .update(bytes)
      .digest('hex')
  })
}

const tiles = (values: Partial<Source>) => ({
  name: 'Tiles',
  kind: 'raster' as const,
  extent: null,
  source: {
    id: uuid(),
    type: 'xyz',
    uri: '',
    format: '',
    headers: [],
    cachedPath: null,
    status: 'ready',
    error: null,
    ...values
  } as Source
})

it('restores a project whole: features, form, style, history and photos', async () => {
  const layer = await newSurvey({ hasZ: true, name: '../Bäume: "alt"' })
  const [first, second] = [
    await takePhoto(layer.projectId, 'first'),
    await takePhoto(layer.projectId, 'second')
  ]
  const id = await add(layer, {
    geometry: point(10, 50, 100),
    props: { [TAG]: '9007199254740993', [HEIGHT]: 0.1 + 0.2 },
    photos: [first]
  })
  await change(layer, id, { photos: [second] })
  for (const name of [SPECIES, 'fid', 'say "hi"; --'])
    await addField(layer, { name, type: 'string' })
  await deleteField(layer, SPECIES)
  await updateLayer(layer, {
    style: { ...layer.style, color: '#00ff00' },
    form: formSchema.parse({ accuracyLimitM: 5 })
  })
  await saveDraft(layer, { id: 'd', kind: 'form', content: 1 })

  const file = await send(layer)
  expect(await isPackage({ ...file, name: 'attachment.zip' })).toBe(true)
  const copy = { id: layer.id, projectId: await open(file) }

  expect(await contentOf(copy)).toEqual(await contentOf(layer))
  expect(await fresh(copy)).toMatchObject({
    name: layer.name,
    style: { color: '#00ff00' },
    extent: [10, 50, 10, 50]
  })
  expect((await listHistory(copy)).map(entry => entry.label)).toEqual(
    (await listHistory(layer)).map(entry => entry.label)
  )
  expect([
    await unsentEdits(layer),
    await unsentEdits(copy),
    await listDrafts(copy)
  ]).toEqual([0, 0, []])
  const [original, restored] = [
    await readProject(layer.projectId),
    await readProject(copy.projectId)
  ]
  expect(restored).toMatchObject({
    name: 'Survey (2)',
    lineageId: original.lineageId
  })
  expect(restored.replicaId).not.toBe(original.replicaId)

  await restoreVersion(copy, { featureId: id, revision: 1, side: 'after' })
  expect((await readFeature(copy, id))?.photos).toEqual([first])
  expect(
    readFileSync(nativePath(photoPath(copy.projectId, first)), 'utf8')
  ).toBe('first')
})

it('packs layers as GeoPackages with their real column names, and changes without the rest', async () => {
  const layer = await newSurvey()
  await add(layer, {
    geometry: point(1, 1),
    props: { [SPECIES]: 'Oak' },
    photos: [await takePhoto(layer.projectId, 'old')]
  })
  const whole = entriesOf(await send(layer))
  const [rows] = inDatabase(whole['layers/Trees.gpkg']!, db =>
    db.prepare('SELECT Species, Height FROM features').all()
  )
  expect(rows).toEqual([{ Species: 'Oak', Height: null }])

  const photo = await takePhoto(layer.projectId, 'new')
  await add(layer, { photos: [photo] })
  const names = Object.keys(entriesOf(await sendChanges(layer))).filter(
    name => !name.endsWith('/')
  )
  expect(names.sort()).toEqual([
    'changes/Trees.sqlite',
    MANIFEST_NAME,
    `photos/${photo}`
  ])
})

it('holds no secrets, and brings large files only by choice', async () => {
  const { projectId } = await newSurvey()
  const remote = await addSourceLayer(
    projectId,
    tiles({
      uri: 'https://me:hunter2@example.org/{z}/{x}/{y}?style=a&api_key=hunter2',
      headers: ['Authorization']
    })
  )
  await addSourceLayer(
    projectId,
    tiles({ type: 'pmtiles', cachedPath: 'files/aerial.pmtiles' })
  )
  await files.write(
    `${projectFolder(projectId)}/files/aerial.pmtiles`,
    new Uint8Array(9)
  )

  const small = await writePackage(projectId, {
    kind: 'project',
    withFiles: false
  })
  expect(small.warnings).toEqual([
    { key: 'exchange.warnings.secret', values: { name: 'Tiles' } }
  ])
  expect(
    Object.values(entriesOf(small.file)).some(bytes =>
      Buffer.from(bytes).includes('hunter2')
    )
  ).toBe(false)
  const [address, archive] = await listLayers(await open(small.file))
  expect(address!.source.uri).toBe(
    'https://example.org/{z}/{x}/{y}?style=a&api_key='
  )
  expect(address!.sourceId).not.toBe(remote.sourceId)
  expect(archive!.source).toMatchObject({ status: 'error', cachedPath: null })

  const full = await open(await send({ projectId }))
  expect(await files.size(`${projectFolder(full)}/files/aerial.pmtiles`)).toBe(
    9
  )
})

it('backs up the rest, and says so, when layers are damaged and a photo is lost', async () => {
  const damaged = await newSurvey()
  const whole = await addTrees(damaged.projectId, { name: 'Whole' })
  const photo = await takePhoto(whole.projectId, 'lost')
  await add(whole, { photos: [photo] })
  rmSync(nativePath(photoPath(whole.projectId, photo)))
  const file = await layerJobFile(damaged)
  await (await layerDatabase(damaged)).close()
  writeFileSync(nativePath(file.path), 'x'.repeat(5000))

  const rotten = await addTrees(damaged.projectId, { name: 'Rotten' })
  await add(rotten, { props: { [SPECIES]: 'x'.repeat(40_000) } })
  const rottenPath = nativePath((await layerJobFile(rotten)).path)
  await (await layerDatabase(rotten)).close()
  const bytes = readFileSync(rottenPath)
  writeFileSync(
    rottenPath,
    bytes.fill(0xff, bytes.length - 30_000, bytes.length - 20_000)
  )
  expect((await fresh(rotten)).table.featureCount).toBe(1)

  const written = await writePackage(whole.projectId, {
    kind: 'project',
    withFiles: false
  })
  expect(written.warnings.map(({ key }) => key)).toEqual([
    'exchange.warnings.damagedLayer',
    'exchange.warnings.damagedLayer',
    'exchange.warnings.missingPhotos'
  ])
  expect(await listLayers(await open(written.file))).toMatchObject([
    { name: 'Whole', table: { featureCount: 1 } }
  ])
})

describe('a package that is not what it should be', () => {
  let good: Entries
  beforeAll(async () => {
    const layer = await newSurvey()
    await add(layer, {
      geometry: point(1, 1),
      photos: [await takePhoto(layer.projectId, 'photo')]
    })
    good = entriesOf(await send(layer))
  })

  const photoName = (entries: Entries) =>
    Object.keys(entries).find(name => name.endsWith('.jpg'))!
  const cases: Record<
    string,
    [key: string, spoil: (entries: Entries) => Entries]
  > = {
    'has no manifest': ['notPackage', () => ({ 'a.txt': strToU8('a') })],
    'is from a newer app': [
      'newerFormat',
      entries => withManifest(entries, manifest => (manifest.format = 2))
    ],
    'has a layer from a newer app': [
      'newerFormat',
      entries => withSql(entries, 'UPDATE gismap_state SET format = 2')
    ],
    'has an entry outside itself': [
      'zipUnsafe',
      entries => ({ ...entries, '../../projects/x': strToU8('x') })
    ],
    'names a file outside the project': [
      'damaged',
      entries =>
        withManifest(entries, manifest => manifest.files.push('files/../../x'))
    ],
    'points a source outside the project': [
      'damaged',
      entries =>
        withManifest(
          entries,
          manifest =>
            (manifest.layers[0].record.source.cachedPath = 'files/../layers')
        )
    ],
    'names a photo outside the project': [
      'damaged',
      entries =>
        withSql(
          entries,
          `UPDATE gismap_records SET photos = '["../../catalog.sqlite"]'`
        )
    ],
    'has SQL for a slot': [
      'damaged',
      entries =>
        withSql(
          entries,
          `UPDATE gismap_changes SET slot = 'f1; DROP TABLE features' WHERE slot = 'geom'`
        )
    ],
    'has SQL for a column': [
      'damaged',
      entries =>
        withSql(
          entries,
          `ALTER TABLE gismap_deleted RENAME COLUMN f1 TO "a) --"`
        )
    ],
    'has an endless view for a table': [
      'damaged',
      entries =>
        withSql(
          entries,
          'DROP TABLE gismap_state; CREATE VIEW gismap_state AS WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i FROM n) SELECT max(i) AS format FROM n'
        )
    ],
    'claims edits that it lacks': [
      'damaged',
      entries =>
        withManifest(
          entries,
          manifest => (manifest.layers[0].data.versions[uuid()] = 5)
        )
    ],
    'was edited in another program': [
      'altered',
      entries => ({
        ...withSql(entries, `UPDATE gpkg_contents SET description = 'x'`),
        [MANIFEST_NAME]: entries[MANIFEST_NAME]!
      })
    ],
    'has a torn photo': [
      'photoDamaged',
      entries => ({ ...entries, [photoName(entries)]: strToU8('pho') })
    ]
  }

  it.each(Object.entries(cases))(
    'is refused, leaving nothing behind, when it %s',
    async (_, [key, spoil]) => {
      const file = await zipOf(spoil(good))
      const before = [await files.list('staging'), await files.list('projects')]
      await expect(readPackage(file)).rejects.toMatchObject({
        key: expect.stringMatching(`\\.${key}$`)
      })
      expect([
        await files.list('staging'),
        await files.list('projects')
      ]).toEqual(before)
    }
  )

  it('never runs its triggers or the SQL of its filter', async () => {
    const armed = withSql(
      good,
      'CREATE TRIGGER bomb AFTER UPDATE ON gismap_state BEGIN DELETE FROM gismap_records; END'
    )
    const projectId = await open(
      await zipOf(
        withManifest(
          armed,
          manifest =>
            (manifest.layers[0].record.filter = {
              text: 'Height > 5',
              sql: 'evil()'
            })
        )
      )
    )
    const [layer] = await listLayers(projectId)
    await add(layer!, {})

    expect((await readFeature(layer!, 1))?.photos).toHaveLength(1)
    expect(layer!.table!.filter?.sql).toMatch(/^\(?f2 > 5\)?$/)
  })

  it('merges no layer when one of them cannot be merged', async () => {
    const office = await newSurvey()
    const benches = await addTrees(office.projectId, { name: 'Benches' })
    const ana = await handOut(office)
    await add(ana, {})
    await add({ ...ana, id: benches.id }, { geometry: point(1, 1) })
    await (
      await layerDatabase({ ...ana, id: benches.id })
    ).query(`UPDATE gismap_changes SET new_value = x'4750' WHERE slot = 'geom'`)
    const before = await listProjects()

    await expect(
      merge(
        office,
        (
          await writePackage(ana.projectId, {
            kind: 'project',
            withFiles: false
          })
        ).file
      )
    ).rejects.toMatchObject({ values: { part: 'Benches' } })
    expect(await listProjects()).toEqual(before)
    expect((await fresh(office)).table.featureCount).toBe(0)
  })
})
