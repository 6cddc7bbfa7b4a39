import fc from 'fast-check'

import { planarArea } from '/geo/geometry/jsts'
import { pathsOf } from '/geo/geometry/paths'
import { distanceBetween, interpolate } from '/geo/geometry/segments'
import { validateGeometry } from '/geo/geometry/validateGeometry'
import type { Geometry, Position } from '/geo/types'
import { line, merged, polygon, square } from '/tests/shapes'

import { addHole } from './addHole'
import { addPart } from './addPart'
import { continueLine } from './continueLine'
import { deleteVertex } from './deleteVertex'
import { insertVertex } from './insertVertex'
import { moveShape } from './moveShape'
import { moveVertex } from './moveVertex'
import { removeHole } from './removeHole'
import { removePart } from './removePart'
import { reshape } from './reshape'
import { followDelete, followMove } from './sharedBoundary'
import { splitShape } from './splitShape'
import { trimOverlaps } from './trimOverlaps'

const at = (index: number, path = 0, part = 0) => ({ part, path, index })
const measured = (ring: Position[]) =>
  ring.map(([x, y]) => [x!, y!, 100 + x!, y!])
const positionsOf = (...shapes: Geometry[]) => shapes.flatMap(pathsOf).flat()

describe('vertices', () => {
  const slope = line([0, 0, 10, 1], [2, 0, 20, 2], [4, 0, 0, 3])

  it('moves one and keeps every Z and M, unless the new place has a height', () => {
    expect(moveVertex(slope, at(1), [2, 5])).toEqual(
      line([0, 0, 10, 1], [2, 5, 20, 2], [4, 0, 0, 3])
    )
    expect(
      moveVertex(
        { type: 'Point', coordinates: [10, 50, 100] },
        at(0),
        [11, 51, 120]
      )
    ).toEqual({ type: 'Point', coordinates: [11, 51, 120] })
  })

  it('keeps a ring closed when its first vertex moves or goes', () => {
    expect(moveVertex(polygon(square(0, 0, 2)), at(0), [-1, -1])).toEqual(
      polygon([
        [-1, -1],
        [2, 0],
        [2, 2],
        [0, 2],
        [-1, -1]
      ])
    )
    expect(deleteVertex(polygon(square(0, 0, 2)), at(0))).toEqual(
      polygon([
        [2, 0],
        [2, 2],
        [0, 2],
        [2, 0]
      ])
    )
  })

  it('inserts at a midpoint, on the closing edge too', () => {
    expect(pathsOf(insertVertex(slope, at(0)))[0]![1]).toEqual([1, 0, 15, 1.5])
    expect(
      pathsOf(insertVertex(polygon(square(0, 0, 2)), at(3)))[0]!.slice(3)
    ).toEqual([
      [0, 2],
      [0, 1],
      [0, 0]
    ])
  })

  it('refuses to delete a vertex that the shape needs', () => {
    expect(() => deleteVertex(line([0, 0], [1, 1]), at(0))).toThrow(
      'tooFew.line'
    )
    expect(() =>
      deleteVertex(deleteVertex(polygon(square(0, 0, 2)), at(0)), at(0))
    ).toThrow('tooFew.polygon')
  })

  it('continues a line from either end, and from nowhere else', () => {
    const short = line([0, 0, 5], [1, 0, 6])
    expect(continueLine(short, at(1), [[2, 0]])).toEqual(
      line([0, 0, 5], [1, 0, 6], [2, 0, 6])
    )
    expect(
      continueLine(short, at(0), [
        [-1, 0],
        [-2, 0]
      ])
    ).toEqual(line([-2, 0, 5], [-1, 0, 5], [0, 0, 5], [1, 0, 6]))
    expect(() => continueLine(slope, at(1), [[9, 9]])).toThrow('notAnEnd')
  })

  it('moves a whole shape in x and y alone', () => {
    expect(moveShape(slope, [2, 0], [3, 1])).toEqual(
      line([1, 1, 10, 1], [3, 1, 20, 2], [5, 1, 0, 3])
    )
  })
})

describe('holes and parts', () => {
  const three: Geometry = {
    type: 'MultiPolygon',
    coordinates: [[square(0, 0, 4)], [square(5, 0, 4)], [square(10, 0, 4)]]
  }

  it('cuts a hole in the part that holds it, and removes it again', () => {
    const holed = addHole(three, square(6, 1, 1).slice(0, 4))
    expect(holed).toHaveProperty('coordinates.1', [
      square(5, 0, 4),
      square(6, 1, 1)
    ])
    expect(removeHole(holed, null)).toEqual(three)
    expect(() => removeHole(three, null)).toThrow('noHoles')
    expect(() => addHole(three, square(3, 1, 3).slice(0, 4))).toThrow(
      'holeNotInside'
    )
  })

  it('removes one part and leaves the others unchanged', () => {
    expect(removePart(three, at(0, 0, 1))).toEqual({
      type: 'MultiPolygon',
      coordinates: [[square(0, 0, 4)], [square(10, 0, 4)]]
    })
    expect(() => removePart(polygon(square(0, 0, 1)), at(0))).toThrow(
      'onlyPart'
    )
  })

  it('adds a part that stands clear of the others', () => {
    const one = polygon(square(0, 0, 4))
    expect(addPart(one, polygon(square(5, 0, 4)))).toEqual({
      type: 'MultiPolygon',
      coordinates: [[square(0, 0, 4)], [square(5, 0, 4)]]
    })
    expect(() => addPart(one, polygon(square(3, 3, 4)))).toThrow('partOverlaps')
  })
})

describe('split, reshape, merge and trim', () => {
  it('splits a polygon with a hole, larger piece first, with Z and M along the cut', () => {
    const pieces = splitShape(
      polygon(measured(square(0, 0, 10)), measured(square(6, 6, 1))),
      [
        [3, -1],
        [3, 11]
      ]
    )
    expect(pieces.map(planarArea)).toEqual([69, 30])
    expect(positionsOf(...pieces)).toEqual(measured(positionsOf(...pieces)))
  })

  it('splits a line at each crossing', () => {
    expect(
      splitShape(line([0, 0, 0], [4, 0, 8], [10, 0, 8]), [
        [1, -1],
        [1, 1],
        [4, 1],
        [4, -1]
      ])
    ).toEqual([
      line([4, 0, 8], [10, 0, 8]),
      line([1, 0, 2], [4, 0, 8]),
      line([0, 0, 0], [1, 0, 2])
    ])
  })

  it('says why a line that stops inside splits nothing', () => {
    expect(() =>
      splitShape(polygon(square(0, 0, 10)), [
        [3, -1],
        [3, 5]
      ])
    ).toThrow('splitMisses')
  })

  it.each([
    [
      'outwards',
      [
        [2, 1],
        [2, -2],
        [4, -2],
        [4, 1]
      ],
      104
    ],
    [
      'inwards',
      [
        [4, -1],
        [4, 2],
        [2, 2],
        [2, -1]
      ],
      96
    ],
    [
      'across the first vertex',
      [
        [-1, 3],
        [3, -1]
      ],
      98
    ],
    [
      'from vertex to vertex',
      [
        [0, 0],
        [-2, 5],
        [0, 10]
      ],
      110
    ]
  ])('reshapes a polygon %s', (_, drawn, area) => {
    const result = reshape(polygon(measured(square(0, 0, 10))), drawn)
    expect(planarArea(result)).toBe(area)
    expect(positionsOf(result).every(position => position.length === 4)).toBe(
      true
    )
    expect(positionsOf(result)).toContainEqual([10, 10, 110, 10])
  })

  it('reshapes a line and keeps its direction', () => {
    expect(
      reshape(line([0, 0], [5, 0], [8, 0]), [
        [6, -1],
        [6, 1],
        [2, 1],
        [2, -1]
      ])
    ).toEqual(line([0, 0], [2, 0], [2, 1], [6, 1], [6, 0], [8, 0]))
    expect(() =>
      reshape(line([0, 0], [8, 0]), [
        [2, -1],
        [2, 1]
      ])
    ).toThrow('reshapeMisses')
  })

  it('dissolves polygons, joins lines and gathers points', () => {
    const both = merged([
      polygon(measured(square(0, 0, 2))),
      polygon(measured(square(2, 0, 2)))
    ])
    expect([both.type, planarArea(both)]).toEqual(['Polygon', 8])
    expect(positionsOf(both)).toEqual(measured(positionsOf(both)))
    expect(
      merged([line([0, 0], [1, 0]), line([3, 0], [2, 0]), line([2, 0], [1, 0])])
    ).toEqual(line([0, 0], [1, 0], [2, 0], [3, 0]))
    expect(
      merged([
        { type: 'Point', coordinates: [0, 0] },
        { type: 'Point', coordinates: [1, 1] }
      ]).type
    ).toBe('MultiPoint')
    expect(() =>
      merged([line([0, 0], [1, 0]), polygon(square(0, 0, 1))])
    ).toThrow('mergeKinds')
  })

  it('trims a polygon to the space that its neighbours leave', () => {
    const neighbours = [polygon(square(0, 0, 4)), polygon(square(0, 4, 4))]
    expect(planarArea(trimOverlaps(polygon(square(3, 2, 4)), neighbours))).toBe(
      12
    )
    expect(() => trimOverlaps(polygon(square(1, 3, 2)), neighbours)).toThrow(
      'fullyCovered'
    )
  })
})

describe('a neighbour', () => {
  const neighbour = polygon(measured(square(2, 0, 2)))

  it('follows a shared vertex and keeps its own Z and M', () => {
    expect(
      positionsOf(followMove(neighbour, [2, 2], [3, 3, 7], []))[3]
    ).toEqual([3, 3, 102, 2])
    expect(followMove(neighbour, [9, 9], [3, 3], [[2, 2]])).toBe(neighbour)
  })

  it('gains the vertices that lay on its edge', () => {
    const followed = followMove(
      polygon(square(2, 0, 2)),
      [2, 1],
      [3, 1],
      [
        [2, 0.5],
        [2, 2]
      ]
    )
    expect(followed).toEqual(
      polygon([
        [2, 0],
        [4, 0],
        [4, 2],
        [2, 2],
        [3, 1],
        [2, 0.5],
        [2, 0]
      ])
    )
  })

  it('loses a vertex only where it shares both edges', () => {
    const bent = insertVertex(neighbour, at(3))
    expect(
      followDelete(
        bent,
        [2, 1],
        [
          [2, 0],
          [2, 2]
        ]
      )
    ).toEqual(neighbour)
    expect(
      followDelete(
        bent,
        [2, 2],
        [
          [2, 1],
          [0, 2]
        ]
      )
    ).toBe(bent)
  })
})

describe('for any shape', () => {
  const options = { seed: 7, numRuns: 60 }
  const share = fc.integer({ min: 1, max: 999 }).map(n => n / 1000)
  const star = fc
    .array(fc.integer({ min: 200, max: 1000 }), { minLength: 4, maxLength: 24 })
    .map(radii => {
      const ring = radii.map((radius, index) => {
        const angle = (2 * Math.PI * index) / radii.length
        return [
          10 + (radius * Math.cos(angle)) / 1e6,
          50 + (radius * Math.sin(angle)) / 1e6,
          index
        ]
      })
      return [...ring, ring[0]!]
    })
  const blade = fc
    .tuple(share, fc.array(fc.tuple(share, share), { maxLength: 4 }))
    .map(([y, bends]) => [
      [9.998, 49.999 + y / 500],
      ...bends.map(([u, v]) => [9.999 + u / 500, 49.999 + v / 500]),
      [10.0000001, 50.0000001],
      [10.002, 50.0003]
    ])
  const totalArea = (shapes: Geometry[]) =>
    shapes.reduce((sum, shape) => sum + planarArea(shape), 0)

  it('splitting keeps the area and every vertex, and merging gives the area back', () => {
    fc.assert(
      fc.property(star, blade, (ring, cut) => {
        const area = planarArea(polygon(ring))
        const pieces = splitShape(polygon(ring), cut)
        expect(totalArea(pieces) / area).toBeCloseTo(1, 8)
        expect(pieces.map(validateGeometry).filter(Boolean)).toEqual([])
        expect(positionsOf(...pieces)).toEqual(expect.arrayContaining(ring))
        expect(planarArea(merged(pieces)) / area).toBeCloseTo(1, 8)
      }),
      options
    )
  })

  it('a cut whose ends were snapped onto edges splits it', () => {
    fc.assert(
      fc.property(star, share, share, (ring, first, second) => {
        const cut = [
          interpolate(ring[0]!, ring[1]!, first),
          [10, 50],
          interpolate(ring[2]!, ring[3]!, second)
        ]
        expect(splitShape(polygon(ring), cut)).toHaveLength(2)
      }),
      options
    )
  })

  it('splitting a line keeps its length', () => {
    const length = (shapes: Geometry[]) =>
      shapes
        .flatMap(pathsOf)
        .flatMap(path =>
          path.slice(1).map((to, i) => distanceBetween(path[i]!, to))
        )
        .reduce((a, b) => a + b)
    fc.assert(
      fc.property(star, blade, (ring, cut) => {
        expect(
          length(splitShape(line(...ring), cut)) / length([line(...ring)])
        ).toBeCloseTo(1, 8)
      }),
      options
    )
  })

  it('a neighbour that follows an inserted vertex leaves no gap or overlap', () => {
    fc.assert(
      fc.property(share, share, (x, y) => {
        const [a, b] = [
          [10.1, 50.3],
          [10.13, 50.71]
        ] as [Position, Position]
        const left = insertVertex(polygon([a, b, [9, 50.5], a]), at(0))
        const right = polygon([b, a, [11, 50.5], b])
        const to = [10 + x / 5, 50.45 + y / 10]
        const moved = [
          moveVertex(left, at(1), to),
          followMove(right, positionsOf(left)[1]!, to, [a, b])
        ]
        expect(totalArea(moved)).toBeCloseTo(totalArea([left, right]), 12)
      }),
      options
    )
  })
})
