import { destination } from '/geo/measure'
import type { Box, LonLat, Position } from '/geo/types'

const ORIGIN: LonLat = [2.4335, 48.8305]

/** Metres east and north of the middle of an imaginary park. */
const at = (east: number, north: number): LonLat =>
  destination(destination(ORIGIN, east, 90), north, 0)

const trace = (...metres: number[]): Position[] =>
  metres.flatMap((east, index) =>
    index % 2 === 0 ? [at(east, metres[index + 1] ?? 0)] : []
  )

const ring = (...metres: number[]): Position[][] => [
  trace(...metres, ...metres.slice(0, 2))
]

export const PARK_EXTENT: Box = [...at(-130, -190), ...at(130, 190)]

export const PLOTS = {
  wood: ring(-120, 40, -20, 20, 30, 60, 110, 50, 120, 150, 40, 185, -95, 165),
  meadow: ring(-120, 40, -125, -70, -40, -95, 10, -50, -20, 20),
  orchard: ring(-20, 20, 10, -50, 115, -75, 110, 50, 30, 60),
  marsh: ring(
    -125,
    -70,
    -90,
    -170,
    20,
    -185,
    105,
    -150,
    115,
    -75,
    10,
    -50,
    -40,
    -95
  )
}

export const TRAIL = Array.from({ length: 41 }, (_, step) =>
  at(70 * Math.sin(step / 5.2) - 10, -185 + step * 9)
)

/** A sunflower spiral: evenly spread, with no rows to see. */
export const TREES = Array.from({ length: 60 }, (_, index) => {
  const reach = Math.sqrt((index + 0.5) / 60)
  return at(
    105 * reach * Math.cos(index * 2.4),
    160 * reach * Math.sin(index * 2.4)
  )
})
