import { distanceAndBearing } from '/geo/measure'
import type { Fix } from '/libs/location/types'
import { fixAt, START } from '/tests/fixes'

import { averageFixes } from './averaging'
import { applyOffset, captureFix } from './capture'
import { isFresh, readFix } from './freshness'
import {
  AVERAGE_FIXES,
  followFix,
  holdPosition,
  type Positioning,
  startPositioning
} from './positioning'

const northOf = ({ lonLat }: { lonLat: number[] }) =>
  distanceAndBearing([10, 50], lonLat).distanceM
const after = (state: Positioning, ...fixes: (Fix | null)[]) =>
  fixes.reduce((before, fix) => followFix(before, fix, 0), state)

describe('the age of a fix', () => {
  const now = START + 120_000

  it('is that of its own time, however often it is replayed', () => {
    const first = readFix(fixAt(0), null, now)
    expect(isFresh(first, now)).toBe(false)
    expect(isFresh(readFix(fixAt(0), first, now + 1000), now + 1000)).toBe(
      false
    )
    expect(isFresh(readFix(fixAt(0, 119), first, now), now)).toBe(true)
  })

  it('is not hidden by two old fixes that arrive together', () => {
    const first = readFix(fixAt(0), null, now)
    expect(isFresh(readFix(fixAt(0, 1), first, now + 5), now)).toBe(false)
  })

  it('survives a wrong clock, once fixes advance in step with it', () => {
    const first = readFix(fixAt(0), null, now)
    const second = readFix(fixAt(0, 1), first, now + 1000)
    expect(isFresh(second, now + 1000)).toBe(true)
    expect(isFresh(second, now + 12_000)).toBe(false)
  })
})

describe('the position of a form', () => {
  it('takes a better fix of the same place, and no fix of another', () => {
    const rough = after(
      startPositioning('settling'),
      fixAt(0, 0, { accuracyM: 30 })
    )
    expect(northOf(after(rough, fixAt(12, 1)).capture!)).toBeCloseTo(12)
    expect(after(rough, fixAt(100, 1), null)).toBe(rough)
  })

  it('follows the walk to the next thing until the form is touched', () => {
    const walking = after(
      startPositioning('following'),
      fixAt(0),
      fixAt(40, 30)
    )
    expect(
      northOf(after(holdPosition(walking), fixAt(100, 60)).capture!)
    ).toBeCloseTo(40)
    expect(after(walking, null).capture).toBeNull()
  })

  it('stops averaging by itself, and counts a repeated fix once', () => {
    const fixes = Array.from({ length: AVERAGE_FIXES + 5 }, (_, second) =>
      fixAt(second % 2, second)
    )
    const state = after(
      startPositioning('averaging'),
      ...fixes.flatMap(fix => [fix, fix])
    )
    expect(state.mode).toBe('held')
    expect(state.capture!.observation.fixCount).toBe(AVERAGE_FIXES)
    expect(northOf(state.capture!)).toBeCloseTo(0.5)
  })
})

describe('an average', () => {
  it('leaves out a jump, and claims no more accuracy than its fixes had', () => {
    const { lonLat, observation } = averageFixes(
      [fixAt(1), fixAt(2, 1), fixAt(60, 2), fixAt(3, 3)],
      0
    )
    expect(northOf({ lonLat })).toBeCloseTo(2)
    expect(observation).toMatchObject({
      method: 'averaged',
      fixCount: 3,
      accuracyM: 4,
      capturedAt: '2026-07-01T12:30:03.000Z'
    })
  })

  it('leans to the more accurate fix', () => {
    expect(
      northOf(
        averageFixes(
          [fixAt(0, 0, { accuracyM: 1 }), fixAt(5, 1, { accuracyM: 2 })],
          0
        )
      )
    ).toBeCloseTo(1)
  })

  it('stays put on the antimeridian', () => {
    const [east, west] = [179.99999, -179.99999].map(lon =>
      fixAt(0, 0, { lonLat: [lon, -16.8] })
    )
    expect(Math.abs(averageFixes([east!, west!], 0).lonLat[0])).toBeCloseTo(
      180,
      6
    )
  })
})

it('takes the antenna off the altitude and records its datum, only where there is one', () => {
  expect(
    captureFix(fixAt(0, 0, { altitudeM: 121.8 }), 1.8).observation
  ).toMatchObject({
    altitudeM: 120,
    altitudeDatum: 'seaLevel',
    antennaHeightM: 1.8
  })
  expect(captureFix(fixAt(0), 1.8).observation).not.toHaveProperty('altitudeM')
})

it('offsets by distance and bearing, without the altitude of where the collector stood', () => {
  const stood = captureFix(fixAt(0, 0, { altitudeM: 100 }), 0)
  const { lonLat, observation } = applyOffset(stood, {
    distanceM: 71.696,
    bearing: 90
  })
  // A thousandth of a degree of longitude at 50° N.
  expect(lonLat[0]).toBeCloseTo(10.001, 7)
  expect(observation).toEqual({
    method: 'offset',
    accuracyM: 4,
    capturedAt: '2026-07-01T12:30:00.000Z',
    offsetDistanceM: 71.696,
    offsetBearing: 90
  })
})
