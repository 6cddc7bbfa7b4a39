import { layerDatabase } from '/app/domain/layers/services'
import {
  DEFAULT_TRACK_FILTERS,
  type Track,
  type TrackPoint
} from '/app/domain/position/models/Track'
import { WGS84 } from '/geo/crs/wgs84'
import { planarArea } from '/geo/geometry/jsts'
import { validateGeometry } from '/geo/geometry/validateGeometry'
import { DRAFTS_TABLE } from '/geo/gpkg/logLayout'
import type { Fix } from '/libs/location/types'
import { fixAt } from '/tests/fixes'
import { newSurvey } from '/tests/survey'

import { discardTrack, listTracks, storeChunk } from './trackDrafts'
import { advanceTrack, tipAfter } from './trackFilter'
import { trackGeometry, walkedLength, walkedParts } from './trackShape'
import { untangleRing } from './untangleRing'

const FLAT = { crs: WGS84, hasZ: false, hasM: false }

const record = (fixes: Fix[], filters = {}): TrackPoint[] => {
  const points = new Set<TrackPoint>()
  let tip = tipAfter([])
  for (const fix of fixes) {
    tip = advanceTrack(tip, fix, { ...DEFAULT_TRACK_FILTERS, ...filters }, 0)
    if (tip.last) points.add(tip.last)
  }
  return [...points]
}
const walk = (fromM: number, fromS: number) =>
  [0, 1, 2, 3, 4].map(step => fixAt(fromM + step * 5, fromS + step * 4))
const partSizes = (fixes: Fix[]) =>
  walkedParts(record(fixes)).map(part => part.length)

it('never draws a gap as walked', () => {
  const points = record([...walk(0, 0), ...walk(1000, 616)])
  expect(trackGeometry({ shape: 'line', points }, FLAT)).toMatchObject({
    type: 'MultiLineString',
    coordinates: [{ length: 5 }, { length: 5 }]
  })
  expect(walkedLength(points)).toBeCloseTo(40)
})

it('counts a stretch of poor fixes as a gap, and standing still as none', () => {
  const poor = [30, 60, 90].map(step =>
    fixAt(step * 2, step, { accuracyM: 80 })
  )
  expect(partSizes([...walk(0, 0), ...poor, ...walk(200, 100)])).toEqual([5, 5])
  expect(partSizes([...walk(0, 0), ...walk(25, 600)])).toEqual([10])
})

it('filters by distance and by time, and ignores a replay', () => {
  expect(record(walk(0, 0), { minDistanceM: 8 })).toHaveLength(3)
  expect(record(walk(0, 0), { minIntervalS: 16 })).toHaveLength(2)
  expect(record([...walk(0, 0), fixAt(0, 0)])).toHaveLength(5)
})

it('refuses a shape with too few points', () => {
  const points = record(walk(0, 0))
  expect(() =>
    trackGeometry({ shape: 'line', points: points.slice(0, 1) }, FLAT)
  ).toThrow('tooShort')
  expect(() =>
    trackGeometry({ shape: 'polygon', points: points.slice(0, 2) }, FLAT)
  ).toThrow('tooShort')
})

it('cuts off the loop made by walking past the start, and keeps the heights', () => {
  const ring = [
    [-1, 0],
    [10, 0],
    [10, 10],
    [0, 10],
    [0, -1],
    [-1, 0]
  ].map(xy => [...xy, 7])
  const { geometry, share } = untangleRing({
    type: 'Polygon',
    coordinates: [ring]
  })!
  expect(validateGeometry(geometry)).toBeNull()
  expect(planarArea(geometry)).toBe(100)
  expect(share).toBeCloseTo(100 / 100.5)
  expect(
    (geometry as any).coordinates[0].map((position: number[]) => position[2])
  ).toEqual([7, 7, 7, 7, 7])
})

it('recovers the rest of a track whose middle is damaged, with a gap there', async () => {
  const layer = await newSurvey({ geometryFamily: 'line' })
  const track: Track = {
    id: 'walk',
    layer,
    shape: 'line',
    filters: DEFAULT_TRACK_FILTERS,
    points: [],
    chunkCount: 0
  }
  for (const index of [0, 1, 2])
    await storeChunk(track, index, record(walk(index * 25, index * 20)))
  await (
    await layerDatabase(layer)
  ).query(`UPDATE ${DRAFTS_TABLE} SET content = '{"poi' WHERE id = 'walk/1'`)

  const [left] = await listTracks(layer)
  expect(left).toMatchObject({ isDamaged: true, track: { chunkCount: 3 } })
  expect(walkedParts(left!.track.points).map(part => part.length)).toEqual([
    5, 5
  ])

  await discardTrack(track)
  expect(await listTracks(layer)).toEqual([])
})
