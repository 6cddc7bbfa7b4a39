import { waitFor } from '@testing-library/react-native'

import { isFinished } from '/app/domain/offline/models/SavedArea'
import {
  createProject,
  deleteProject,
  projectFolder
} from '/app/domain/projects/services'
import type { TileLayer } from '/app/domain/sources/models/TileLayer'
import {
  addUrlLayer,
  discoverLayers
} from '/app/domain/sources/services/addUrlLayer'
import type { Box } from '/geo/types'
import { files } from '/libs/files'
import { mbtiles } from '/libs/mbtiles'
import { device } from '/tests/device'
import { HEAVY_TILE_BYTES, TileServer } from '/tests/tileServer'

import { archivePath, listAreas, readArea } from './areaFiles'
import { downloadKey, downloadStates } from './downloadStates'
import { meanTileBytes, partFor, tileCountOf } from './planArea'
import { readinessOf } from './readiness'
import {
  allowDownloads,
  deleteArea,
  pauseArea,
  resumeArea,
  resumeWithGaps,
  saveArea
} from './savedAreas'

const BOX: Box = [9, 49, 11, 51]
const PATIENCE = { timeout: 30_000, interval: 20 }

let server: TileServer
let layer: TileLayer

beforeEach(async () => {
  server = await new TileServer().start()
  const request = {
    address: `${server.url}/heavy/{z}/{x}/{y}.png`,
    secret: null,
    near: { lon: 10, lat: 50, zoom: 3 }
  }
  const [offer] = await discoverLayers('xyz', request)
  layer = (await addUrlLayer(
    (await createProject('Survey')).id,
    request,
    offer!
  )) as TileLayer
  server.requests = []
  await allowDownloads(true)
})

afterEach(async () => {
  await allowDownloads(false)
  await deleteProject(layer.projectId)
  await server.stop()
})

const save = (detail: number, box = BOX) =>
  saveArea(layer.projectId, {
    name: 'Valley',
    box,
    parts: [partFor(layer, detail)]
  })
type Area = Awaited<ReturnType<typeof save>>
const stateOf = (area: Area) => downloadStates.get()[downloadKey(area)]
const finished = (area: Area) =>
  waitFor(
    async () =>
      expect([isFinished((await readArea(area))!), stateOf(area)]).toEqual([
        true,
        undefined
      ]),
    PATIENCE
  )
const savedTiles = (area: Area) =>
  mbtiles.read(archivePath(area, layer.sourceId), query =>
    query<{ path: string }>(
      "SELECT '/heavy/' || zoom_level || '/' || tile_column || '/' || ((1 << zoom_level) - 1 - tile_row) || '.png' AS path FROM tiles"
    )
  )

it('pauses, stays paused over a reconnect, and resumes without asking again for what it has', async () => {
  const count = tileCountOf(partFor(layer, 7), BOX)
  server.fault = () => (server.requests.length > 12 ? 'stall' : undefined)
  const area = await save(7)
  await waitFor(
    () =>
      expect(stateOf(area)?.progress).toEqual({
        tilesDone: 12,
        tilesTotal: count
      }),
    PATIENCE
  )
  expect(device.isAwake).toBe(true)

  await pauseArea(area)
  await allowDownloads(false)
  await allowDownloads(true)
  expect([stateOf(area), device.isAwake]).toEqual([undefined, false])
  const first = server.requests.slice(0, 12).map(request => request.path)
  server.fault = ({ path }) => (first.includes(path) ? 403 : undefined)
  await resumeArea(area)
  await finished(area)

  const paths = (await savedTiles(area)).map(row => row.path)
  expect(paths).toHaveLength(count)
  expect(new Set(paths)).toEqual(
    new Set(server.requests.map(request => request.path))
  )
  expect(
    await files.size(`${projectFolder(layer.projectId)}/downloads`)
  ).toBeFalsy()
})

it('waits as long as Retry-After asks, rides out a failure, and skips a missing tile', async () => {
  server.headers = { 'retry-after': '1' }
  server.fault = ({ path }) =>
    path.startsWith('/heavy/1/')
      ? 404
      : { 1: 429, 3: 503 }[server.requests.length]
  const area = await save(1)
  await finished(area)

  const retry = server.requests.findLast(
    request => request.path === server.requests[0]!.path
  )!
  expect(retry.at - server.requests[0]!.at).toBeGreaterThanOrEqual(990)
  expect(await savedTiles(area)).toEqual(
    expect.arrayContaining([
      { path: '/heavy/0/0/0.png' },
      { path: '/heavy/2/2/1.png' }
    ])
  )
  expect(await savedTiles(area)).toHaveLength(2)
})

it('stops at a refusal, naming the layer, and leaves nothing when deleted', async () => {
  server.fault = () => 401
  const area = await save(3)
  await waitFor(
    () =>
      expect(stateOf(area)?.error?.text).toMatch(/^127.0.0.1:\d+: .*\(401\)/),
    PATIENCE
  )
  await deleteArea(area)

  expect(await listAreas(layer.projectId)).toEqual([])
  expect(
    await files.size(`${projectFolder(layer.projectId)}/downloads`)
  ).toBeFalsy()
})

it('goes on without failing tiles only when told to, and then is not called ready', async () => {
  server.fault = ({ path }) => (path.startsWith('/heavy/1/') ? 403 : undefined)
  const area = await save(1)
  await waitFor(
    () => expect(stateOf(area)?.error?.canSkip).toBe(true),
    PATIENCE
  )
  await resumeWithGaps(area)
  await finished(area)

  expect(await savedTiles(area)).toHaveLength(2)
  expect(
    readinessOf(layer, await listAreas(layer.projectId), { box: BOX, zoom: 1 })
  ).toBe('gaps')
})

it('estimates from real tiles, and refuses an area past the limit before any request', async () => {
  await expect(save(18)).rejects.toThrow('offline.save.tooManyTiles')
  expect(server.requests).toEqual([])
  expect(await meanTileBytes(layer.source, partFor(layer, 9), BOX)).toBe(
    HEAVY_TILE_BYTES
  )
})

it('says whether a view is ready', async () => {
  const readiness = async (box: Box, zoom: number) =>
    readinessOf(layer, await listAreas(layer.projectId), { box, zoom })
  expect(await readiness(BOX, 4)).toBe('notSaved')
  await allowDownloads(false)
  const area = await save(4)
  expect(await readiness(BOX, 4)).toBe('unfinished')
  await allowDownloads(true)
  await finished(area)

  expect(
    await Promise.all([
      readiness(BOX, 4),
      readiness(BOX, 6),
      readiness([9, 49, 30, 51], 4),
      readiness([60, 0, 61, 1], 4)
    ])
  ).toEqual(['saved', 'coarse', 'partly', 'notSaved'])
})
