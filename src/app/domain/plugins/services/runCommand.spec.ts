import { readFileSync } from 'node:fs'

import { undo } from '/app/domain/changes/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { listLayers, updateLayer } from '/app/domain/layers/services'
import type { Input, PluginCode } from '/app/domain/plugins/models/Plugin'
import type { Proposal } from '/app/domain/plugins/models/Proposal'
import { Cancelled } from '/errors/UserError'
import { WGS84 } from '/geo/crs/wgs84'
import { errorText } from '/locales/translate'
import { completion, pluginSource, ScriptedServer } from '/tests/plugins'
import {
  addTrees,
  allFeatures,
  change,
  contentOf,
  HEIGHT,
  newSurvey,
  point,
  save,
  SPECIES,
  TAG
} from '/tests/survey'

import { assistedEditing } from './builtIn/assistedEditing'
import { naturalLanguage } from './builtIn/naturalLanguage'
import { findReplaced } from './installedPlugins'
import { saveModelEndpoint } from './modelEndpoint'
import { parsePlugin } from './readPlugin'
import { runCommand } from './runCommand'

const server = new ScriptedServer()
const KEY = 'key-of-the-user'
const BIG = '9007199254740993'
let layer: FeatureLayer
let asked: Proposal[]
let decide: (proposal: Proposal) => Promise<unknown>

const deny = () => Promise.reject(new Cancelled())

/** Gives the result, or the error as the user reads it. */
const run = (
  code: PluginCode,
  input: Input = {},
  commandIndex = 0
): Promise<any> =>
  runCommand(
    {
      projectId: layer.projectId,
      plugin: { ...code, enabled: true, isBuiltIn: false },
      command: code.commands[commandIndex]!,
      input: { layerId: layer.id, ...input }
    },
    {
      signal: new AbortController().signal,
      approve: async proposal => {
        asked.push(proposal)
        await decide(proposal)
      }
    }
  ).catch(error => (error instanceof Cancelled ? 'denied' : errorText(error)))

const runBody = (body: string, ...permissions: string[]) =>
  run(parsePlugin(pluginSource(body, { permissions })))

const says = async (expression: string, ...permissions: string[]) => {
  const result = await runBody(
    `return { type: 'message', text: JSON.stringify(${expression}) }`,
    ...permissions
  )
  return typeof result === 'string' ? result : JSON.parse(result.text)
}

const propose = (...edits: object[]) =>
  runBody(
    `return { type: 'edits', layerId, edits: ${JSON.stringify(edits)} }`,
    'edit'
  )

const valuesOf = async (fieldId: string) =>
  (await allFeatures(layer)).map(({ props }) => props[fieldId])

beforeAll(() => server.start())
afterAll(() => server.stop())
beforeEach(async () => {
  asked = []
  decide = async () => undefined
  server.requests = []
  layer = await newSurvey()
  await save(
    layer,
    ...[
      ['Quercus', 10, BIG],
      ['Fraxinus', 30, null],
      ['Quercus', 25, null]
    ].map(([species, height, tag], at) => ({
      action: 'create' as const,
      values: {
        geometry: point(10 + at, 50 + at),
        props: { [SPECIES]: species!, [HEIGHT]: height!, [TAG]: tag! }
      }
    }))
  )
})

describe('a plugin file', () => {
  it.each([
    ['export const run = 1', /not a plugin/],
    ['/* gismap-plugin { nope } */', /not valid JSON/],
    [pluginSource('', { permissions: ['files'] }), /permissions\.0/],
    [pluginSource('', { apiVersion: 2 }), /apiVersion/],
    [pluginSource('', { id: naturalLanguage().id }), /built-in/]
  ])('is refused with its fault named: %#', async (source, message) => {
    const install = async () => findReplaced(parsePlugin(source))
    expect(await install().catch(errorText)).toMatch(message)
  })
})

describe('the sandbox', () => {
  it('has no network, storage or page, and keeps nothing between runs', async () => {
    await says('(globalThis.kept = 1)')
    expect(
      await says(`['fetch', 'XMLHttpRequest', 'WebSocket', 'importScripts', 'indexedDB', 'navigator', 'document',
        'postMessage', 'process', 'require', 'std', 'os', 'kept'].filter(name => name in Function('return this')())`)
    ).toEqual([])
    expect(await runBody(`await import('node:fs')`)).toMatch(/plugin failed/)
  })

  it('stops a plugin that fills its memory, recurses, throws or waits for ever', async () => {
    expect(
      await runBody('for (const all = []; ; ) all.push(new Uint8Array(4e6))')
    ).toMatch(/more than 128 MB/)
    expect(
      await runBody('const deeper = () => deeper() + 1; deeper()')
    ).toMatch(/stack/)
    expect(await runBody('throw new Error("No luck")')).toMatch(
      /No luck \(plugin\.js:3\)/
    )
    expect(await runBody('await new Promise(() => {})')).toMatch(/never come/)
  })

  it('shows only what the permissions allow, and only the chosen layer’s features', async () => {
    const other = await addTrees(layer.projectId)
    const features = (id: string) => `[...gismap.features('${id}')]`
    expect(await says('gismap.layers')).toEqual([])
    expect(await says(features(layer.id), 'layers')).toMatch(/may not read/)
    expect(await says(features(other.id), 'features')).toMatch(/may not read/)
    expect((await says(features(layer.id), 'features'))[0]).toEqual({
      type: 'Feature',
      id: 1,
      geometry: point(10, 50),
      properties: { Species: 'Quercus', Height: 10, Tag: BIG }
    })
  })
})

describe('a network call', () => {
  const twice = () => `[
    await gismap.fetch('${server.url}/a?at=' + Date.now() + Math.random()),
    await gismap.fetch('${server.url}/b', { body: { at: new Date() } })]`

  it('is made once, after its own approval, and never carries the model’s key', async () => {
    await saveModelEndpoint({ url: server.url, model: 'small' }, KEY)
    server.replies = [{ body: 1 }, { status: 404, body: 2 }]
    expect(await says(twice(), 'network')).toEqual([
      { status: 200, text: '1' },
      { status: 404, text: '2' }
    ])
    expect(server.requests).toHaveLength(2)
    expect(asked.map(({ request }: any) => request)).toEqual(
      server.requests.map(({ path, body, authorization }) => ({
        method: body ? 'POST' : 'GET',
        url: server.url + path,
        body: body ? JSON.stringify(JSON.parse(body), null, 2) : null,
        hasKey: authorization !== undefined
      }))
    )
    expect(server.requests[1]?.authorization).toBeUndefined()
  })

  it('is not made without the permission or the approval, and follows no redirect', async () => {
    expect(await says(twice())).toMatch(/lacks the “network” permission/)
    decide = deny
    expect(await says(twice(), 'network')).toBe('denied')
    expect(server.requests).toEqual([])

    decide = async () => undefined
    server.replies = [{ status: 302, headers: { location: '/elsewhere' } }]
    expect(await says(twice(), 'network')).toMatch(/redirects/)
    expect(server.requests).toHaveLength(1)
  })
})

describe('edits', () => {
  const fell = { action: 'deleteWhere', where: 'height > 20' }

  it('are one step of undo, and rules see the layer as it was', async () => {
    const before = await contentOf(layer)
    const result = await propose(
      { action: 'updateWhere', where: 'TRUE', set: { height: 'height * 3' } },
      { action: 'deleteWhere', where: 'height = 30' },
      { action: 'update', id: 2, properties: { Tag: 5 } },
      { action: 'create', geometry: point(1, 2), properties: { Height: 1 } }
    )
    expect(result).toMatchObject({ kind: 'edited', count: 4 })
    expect(await valuesOf(HEIGHT)).toEqual([30, 75, 1])
    await undo(layer)
    expect(await contentOf(layer)).toEqual(before)
  })

  it('go from WGS 84 into the layer’s CRS', async () => {
    const proj = '+proj=utm +zone=32 +datum=WGS84 +units=m'
    layer = await newSurvey({ crs: { ...WGS84, code: 'EPSG:32632', proj } })
    await propose({ action: 'create', geometry: point(9, 50.012316) })
    expect((await allFeatures(layer))[0]?.geometry).toEqual(
      point(expect.closeTo(500_000, 0), expect.closeTo(5_540_000, 0))
    )
  })

  it('change nothing when they are unfit, not allowed, denied or overtaken', async () => {
    const before = await contentOf(layer)
    for (const [edit, message] of [
      [{ action: 'update', id: 1, properties: { Girth: 1 } }, /no field named/],
      [{ action: 'update', id: 1, properties: { Tag: 'x' } }, /suit Tag/],
      [{ action: 'create', geometry: point(500_000, 1) }, /not a longitude/],
      [
        { action: 'deleteWhere', where: '1; DROP TABLE features' },
        /cannot be used/
      ],
      [{ action: 'deleteWhere', where: ' ' }, /edits\.1\.where/]
    ] as const)
      expect(await propose(fell, edit)).toMatch(message)
    expect(
      await runBody(`return { type: 'edits', layerId, edits: [] }`)
    ).toMatch(/lacks the “edit” permission/)
    expect(asked).toEqual([])

    decide = deny
    expect(await propose(fell)).toBe('denied')
    expect(await contentOf(layer)).toEqual(before)

    decide = () => change(layer, 2, { props: { [HEIGHT]: 3 } })
    expect(await propose(fell)).toMatch(/changed meanwhile/)
    await updateLayer(layer, { editable: false })
    expect(await propose(fell)).toMatch(/locked/)
    expect(await valuesOf(HEIGHT)).toEqual([10, 3, 25])
  })
})

it('runs both commands of the example plugin', async () => {
  const example = parsePlugin(
    readFileSync('examples/survey-helpers.plugin.js', 'utf8')
  )
  await run(example, { field: 'Tag', first: 100 })
  expect(await valuesOf(TAG)).toEqual([102, 101, 100])

  decide = deny
  await run(example, {}, 1)
  expect(await listLayers(layer.projectId)).toHaveLength(1)
  decide = async () => undefined
  expect((await run(example, {}, 1)).layer).toMatchObject({
    name: 'Box of Trees',
    extent: [10, 50, 12, 52]
  })
})

describe('the AI plugins', () => {
  beforeEach(() =>
    saveModelEndpoint({ url: `${server.url}/chat`, model: 'small' }, KEY)
  )

  it('send fields and types, and values only when asked to', async () => {
    const sql = 'SELECT * FROM Trees'
    const nothing = completion({ cannot: 'No such field' })
    server.replies = [
      completion(
        `<think>{</think>Here:\n\`\`\`json\n{"sql": "${sql}"}\n\`\`\``
      ),
      nothing,
      nothing
    ]
    const prompt = 'All of them'
    expect(await run(naturalLanguage(), { prompt })).toEqual({
      kind: 'sql',
      sql
    })
    await run(assistedEditing(), { prompt, withSamples: false })
    expect(await run(assistedEditing(), { prompt, withSamples: true })).toEqual(
      {
        kind: 'message',
        text: 'No such field'
      }
    )

    for (const { body, authorization } of server.requests) {
      expect(body).toMatch(/Height\W+number/)
      expect(authorization).toBe(`Bearer ${KEY}`)
    }
    expect(server.requests.map(({ body }) => body.includes('Quercus'))).toEqual(
      [false, false, true]
    )
    expect(JSON.stringify(asked)).not.toContain(KEY)
  })

  it('explain each answer that is of no use', async () => {
    const failure = (status: number, message: string) => ({
      status,
      body: { error: { message } }
    })
    for (const [reply, message] of [
      [completion('Sorry, what?'), /could not be understood/],
      [completion({ query: 1 }), /cannot be used.* sql: /],
      [completion('{"sql', { finish_reason: 'length' }), /cut off/],
      [
        completion('', { message: { refusal: 'Not that' } }),
        /declined.*Not that/
      ],
      [{ body: '<html>' }, /did not answer as a chat-completions API/],
      [failure(401, KEY), /refused the key \(401\)\.$/],
      [failure(404, 'No such model'), /404\. No such model/]
    ] as const) {
      server.replies = [reply]
      expect(await run(naturalLanguage(), { prompt: 'Hm' })).toMatch(message)
    }
  })

  it('do not take the key along to another server', async () => {
    const other = await new ScriptedServer().start()
    await saveModelEndpoint({ url: other.url, model: 'small' }, '')
    await run(naturalLanguage(), { prompt: 'Hm' })
    await other.stop()
    expect(other.requests).toMatchObject([{ authorization: undefined }])
  })
})
