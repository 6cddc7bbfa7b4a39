// The fixtures were written by the first release. Never make them again: add others for a new version.
import { readFileSync } from 'node:fs'
import path from 'node:path'

import { unzipSync } from 'fflate'

import { listHistory, undo } from '/app/domain/changes/services'
import { listDrafts } from '/app/domain/drafts/services'
import { readChildren } from '/app/domain/features/services'
import type { LayerRef } from '/app/domain/layers/models/LayerRecord'
import { listLayers } from '/app/domain/layers/services'
import { photoPath } from '/app/domain/photos/services'
import { listProjects, prepareStorage } from '/app/domain/projects/services'
import { files } from '/libs/files'
import { allFeatures, point } from '/tests/survey'
import { merge, open } from '/tests/team'

const fixture = (name: string) =>
  new Uint8Array(
    readFileSync(
      path.join(__dirname, '../../../../tests/fixtures/format1', name)
    )
  )

const receive = async (name: string) => {
  await files.write(`incoming/${name}`, fixture(name))
  return { name, path: `incoming/${name}` }
}

const speciesIn = async (layer: LayerRef) =>
  (await allFeatures(layer)).map(({ props }) => props.f1)

it('opens a stored project of format 1, and goes on working in it', async () => {
  for (const [name, bytes] of Object.entries(unzipSync(fixture('stored.zip'))))
    await files.write(name, bytes)
  await prepareStorage()
  const [project] = await listProjects()
  expect(project).toMatchObject({
    name: 'Park',
    layerCount: 2,
    unsentEdits: 2,
    fault: null
  })

  const [trees, visits] = await listLayers(project!.id)
  expect(trees).toMatchObject({
    style: { color: '#228833' },
    extent: [10, 50, 13, 51],
    table: {
      fields: [{ name: 'species' }, { name: 'tag' }],
      form: { accuracyLimitM: 10, items: [{ required: true }] }
    }
  })
  const yew = (await allFeatures(trees!)).at(-1)!
  expect(yew).toMatchObject({
    geometry: point(13, 51),
    props: { fa: '9007199254740993' },
    observation: { accuracyM: 3 }
  })
  expect(await files.size(photoPath(project!.id, yew.photos[0]!))).toBe(3)
  expect(await readChildren(visits!, yew.key)).toMatchObject([
    { props: { f2: 4.5 } }
  ])
  expect(await listDrafts(trees!)).toMatchObject([
    { content: { typed: 'Bee' } }
  ])
  expect((await listHistory(trees!)).map(({ author }) => author)).toEqual(
    Array(6).fill('Ana')
  )

  await undo(trees!)
  await undo(trees!)
  await merge(trees!, await receive('changes.gismap'))
  expect(await speciesIn(trees!)).toEqual(['Oak', 'Ash', 'Elm', 'Yew', 'Fir'])
})

it('restores a package of format 1', async () => {
  const [trees] = await listLayers(await open(await receive('whole.gismap')))
  expect(await speciesIn(trees!)).toEqual(['Oak', 'Ash', 'Elm', 'Yew'])
})
