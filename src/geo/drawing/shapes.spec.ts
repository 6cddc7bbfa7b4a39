import fc from 'fast-check'

import { clipPaths } from './clipPaths'
import { ClusterGrid } from './ClusterGrid'
import { doubleArea } from './flatPaths'
import { interiorPoint } from './interiorPoint'
import { boxHolds, padBox } from './viewBoxes'

const runs = { seed: 1, numRuns: 200 }

/** A ring around the origin, which cannot cross itself. */
const star = fc
  .array(fc.integer({ min: 5, max: 100 }), { minLength: 4, maxLength: 30 })
  .map(radii =>
    radii.flatMap((radius, index) => {
      const angle = (2 * Math.PI * index) / radii.length
      return [radius * Math.cos(angle), radius * Math.sin(angle)]
    })
  )

it('keeps the area of a ring that is clipped in two', () =>
  fc.assert(
    fc.property(
      star,
      fc.integer({ min: -100, max: 100 }),
      fc.constantFrom(0 as const, 1 as const),
      (ring, at, axis) => {
        const halves = [
          ...clipPaths([ring], true, { axis, min: -200, max: at }),
          ...clipPaths([ring], true, { axis, min: at, max: 200 })
        ]
        expect(
          halves.reduce((sum, half) => sum + doubleArea(half), 0)
        ).toBeCloseTo(doubleArea(ring))
      }
    ),
    runs
  ))

it('breaks a line that leaves a band and comes back', () => {
  expect(
    clipPaths([[0, 0, 20, 0, 20, 5, -20, 5]], false, {
      axis: 0,
      min: -10,
      max: 10
    })
  ).toEqual([
    [0, 0, 10, 0],
    [10, 5, -10, 5]
  ])
})

it('anchors a label inside a polygon whose centre is not', () => {
  const [x, y] = interiorPoint([
    [0, 0, 10, 0, 10, 10, 0, 10],
    [1, 1, 7, 1, 7, 9, 1, 9]
  ])
  expect([x, y]).toEqual([8.5, 5])
})

it('puts each point in exactly one cluster', () =>
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.nat(2000), fc.nat(2000)), {
        maxLength: 300,
        size: 'max'
      }),
      points => {
        const grid = new ClusterGrid(100, points.length)
        points.forEach(([x, y], index) => grid.add(x, y, 1, 1, index))
        const founders = [...grid.member.subarray(0, grid.length)].map(
          index => points[index]!
        )

        expect(grid.finish().count.reduce((sum, count) => sum + count, 0)).toBe(
          points.length
        )
        const gaps = founders.flatMap(([x, y], index) =>
          founders
            .slice(0, index)
            .map(other => Math.hypot(other[0] - x, other[1] - y))
        )
        expect(Math.min(...gaps)).toBeGreaterThan(100)
      }
    ),
    { ...runs, numRuns: 40 }
  ))

it('pads and compares views across the antimeridian', () => {
  const padded = padBox([179, -1, 179.9, 1], 0.5)
  expect(padded[2]).toBeCloseTo(-179.65)
  expect(boxHolds(padded, [-180, -1, -179.8, 1])).toBe(true)
  expect(boxHolds(padded, [179.5, -1, -179.5, 1])).toBe(false)
  expect(
    boxHolds(padBox([-170, -80, 170, 80], 0.5), [100, -85, -100, 85])
  ).toBe(true)
})
