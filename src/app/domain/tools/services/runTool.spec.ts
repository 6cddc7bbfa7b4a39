import { EventEmitter, once } from 'node:events'
import { createServer, type RequestListener, type Server } from 'node:http'
import type { AddressInfo } from 'node:net'

import { v4 as uuid } from 'uuid'

import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { listLayers, updateLayer } from '/app/domain/layers/services'
import { createProject } from '/app/domain/projects/services'
import { updateSettings } from '/app/domain/settings/services/settings'
import type { ParamValues } from '/app/domain/tools/models/Param'
import { toolById } from '/app/domain/tools/services/catalog'
import { runTool } from '/app/domain/tools/services/runTool'
import { toolRuns } from '/app/domain/tools/services/toolRuns'
import { widthOf } from '/geo/geometry/extent'
import { areaOf } from '/geo/measure/geodesic'
import { addShapes, fieldId, rowsOf, toolOutput } from '/tests/analysis'
import { add, newSurvey, point, SPECIES, TAG } from '/tests/survey'

let projectId: string
let pair: FeatureLayer
let server: Server | undefined

beforeAll(async () => {
  projectId = (await createProject('Tools')).id
  pair = await addShapes(projectId, 'pair', [
    ['POINT(179.99 -16.8)'],
    ['POINT(-179.99 -16.8)']
  ])
})
afterEach(() => server?.close().closeAllConnections())

const serve = async (answer: RequestListener) => {
  server = createServer(answer).listen(0, '127.0.0.1')
  await once(server, 'listening')
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`
}

const output = (
  toolId: string,
  layer: FeatureLayer,
  params: ParamValues = {}
) =>
  toolOutput(layer.projectId, {
    toolId,
    params: { layer: layer.id, ...params },
    location: 'device'
  })

it('keeps buffers at the antimeridian local, and true in size', async () => {
  const buffers = await output('buffer', pair, { distanceM: 2000 })

  expect(buffers.name).toBe('pair – Buffer')
  expect(widthOf(buffers.extent!)).toBeLessThan(0.06)
  for (const { geometry } of await rowsOf(buffers))
    expect(areaOf(geometry) / (Math.PI * 2000 ** 2)).toBeCloseTo(1, 2)
  const [centre] = await rowsOf(await output('centroid', buffers))
  expect(centre!.geometry).toEqual(
    point(expect.closeTo(179.99, 5), expect.closeTo(-16.8, 5))
  )
})

it('carries values and heights over exactly, and takes only what the filter shows', async () => {
  const trees = await newSurvey({ hasZ: true })
  for (const [x, species] of [
    [1, 'Oak'],
    [1, 'Ash'],
    [9, 'Oak']
  ] as const) {
    await add(trees, {
      geometry: point(x, 1, 120),
      props: { [SPECIES]: species, [TAG]: '9007199254740993' }
    })
  }
  await updateLayer(trees, {
    filter: { text: 'oaks', sql: `${SPECIES} = 'Oak'` }
  })
  const plots = await addShapes(trees.projectId, 'plots', [
    // This ring crosses itself.
    ['POLYGON((0 0, 4 2, 4 0, 0 2, 0 0))', { Species: 'Mixed', wet: true }]
  ])

  expect(
    await rowsOf(await output('intersect', trees, { overlay: plots.id }))
  ).toEqual([
    {
      geometry: point(1, 1, 120),
      Species: 'Oak',
      Height: null,
      Tag: '9007199254740993',
      Species_2: 'Mixed',
      wet: true
    }
  ])
})

it('routes over shared vertices, from the nearest point of a line', async () => {
  const roads = await addShapes(projectId, 'roads', [
    ['LINESTRING(179.9 0, 180 0)'],
    ['LINESTRING(-180 0, -179.9 0)'],
    ['LINESTRING(179.9 0, 179.95 1, 180 0)'],
    ['LINESTRING(179.97 -0.5, 179.97 0.5)']
  ])
  const start = [179.91, -0.001]
  const [route] = await rowsOf(
    await output('shortestPath', roads, { start, end: [-179.95, 0] })
  )

  expect(route!.length_m).toBeCloseTo(0.14 * 111_319.49, 1)
  expect(route!.start_gap_m).toBeCloseTo(110.6, 1)
  await expect(
    output('shortestPath', roads, { start, end: [179.97, -0.5] })
  ).rejects.toThrow('No lines connect')
})

it('leaves no layer after a failed or a cancelled run, and records both', async () => {
  const before = await listLayers(projectId)
  const buffer = (distanceM: number) =>
    ({
      toolId: 'buffer',
      params: { layer: pair.id, distanceM },
      location: 'device'
    }) as const
  const stop = new AbortController()

  await runTool(projectId, buffer(-5))
  await runTool(projectId, buffer(2e6))
  await runTool(projectId, buffer(5), {
    signal: stop.signal,
    onProgress: () => stop.abort()
  })

  expect((await toolRuns.list(projectId)).slice(-3)).toMatchObject([
    { status: 'failed', error: expect.stringContaining('no features') },
    { status: 'failed', error: 'Distance (m): At most 1000000' },
    { status: 'cancelled', outputLayerId: null }
  ])
  expect(await listLayers(projectId)).toEqual(before)
})

it('geocodes each address once, and keeps the rows that fail with their reason', async () => {
  const asked: string[] = []
  const url = await serve((request, response) => {
    const query = new URL(request.url!, url).searchParams.get('q')!
    asked.push(query)
    response.statusCode = query === 'Busy' ? 503 : 200
    const found = [{ display_name: 'Mill Lane, Ely', lon: '0.26', lat: '52.4' }]
    response.end(JSON.stringify(query === 'Mill & Co' ? found : []))
  })
  updateSettings({ geocoderUrl: url })
  const addresses = ['Mill & Co', 'Nowhere', null, 'Busy', 'Mill & Co']
  const table = await addShapes(
    projectId,
    'homes',
    addresses.map(address => [null, { address }])
  )
  const params = { field: fieldId(table, 'address'), perSecond: 100 }
  const homes = await output('geocode', table, params)

  expect(asked).toEqual(['Mill & Co', 'Nowhere', 'Busy'])
  expect((await rowsOf(homes)).map(row => row.geometry)).toEqual([
    point(0.26, 52.4),
    null,
    null,
    null,
    point(0.26, 52.4)
  ])
  expect(await toolById('geocode').readFindings!(homes)).toEqual({
    warning: expect.stringContaining('3 rows'),
    facts: [
      { label: 'Row 2', value: 'Not found' },
      { label: 'Row 3', value: 'No address' },
      { label: 'Row 4', value: expect.stringContaining('503') }
    ]
  })

  server!.close().closeAllConnections()
  await expect(output('geocode', table, params)).rejects.toThrow(
    'Geocoder unreachable'
  )
})

describe('with a stand-in for the Python engine', () => {
  const connect = async (state: object, onCall?: (call: string) => void) => {
    const url = await serve((request, response) => {
      onCall?.(`${request.method} ${request.url}`)
      const answer = request.method === 'GET' ? state : { id: 'a1' }
      request.resume().on('end', () => response.end(JSON.stringify(answer)))
    })
    const connection = {
      id: uuid(),
      name: '',
      url,
      user: '',
      allowsWrites: false
    }
    updateSettings({ connections: [{ ...connection, kind: 'python' }] })
  }
  const centroid = (signal?: AbortSignal) =>
    runTool(
      projectId,
      { toolId: 'centroid', params: { layer: pair.id }, location: 'python' },
      { signal }
    )

  it('stops the run and removes the input there when cancelled', async () => {
    const stop = new AbortController()
    const deleted: string[] = []
    const news = new EventEmitter()
    const cleared = once(news, 'cleared')
    await connect({ status: 'running', progress: 10 }, call => {
      if (call === 'GET /runs/a1') stop.abort()
      if (call.startsWith('DELETE') && deleted.push(call) === 2)
        news.emit('cleared')
    })

    expect((await centroid(stop.signal)).status).toBe('cancelled')
    await cleared
    expect(deleted.sort()).toEqual(['DELETE /inputs/a1', 'DELETE /runs/a1'])
  })

  it.each([
    [
      { status: 'failed', error: 'Out of memory' },
      'Python engine: Out of memory'
    ],
    [
      { status: 'done', outputUrl: 'https://other.invalid/out' },
      'another server'
    ],
    [{ status: 'lost' }, 'not understood']
  ])('fails on %j, with the reason', async (state, reason) => {
    await connect({ progress: 50, ...state })
    expect(await centroid()).toMatchObject({
      status: 'failed',
      error: expect.stringContaining(reason)
    })
  })

  it('fails when it is unreachable', async () => {
    await connect({})
    server!.close()
    const { status, error } = await centroid()
    expect(status).toBe('failed')
    expect(error).toMatch(/^Python engine: .*reach/)
  })
})
