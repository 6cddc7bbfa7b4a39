export interface Camera {
  lon: number
  lat: number
  /** 0 to 22, on 512-point tiles. */
  zoom: number
  /** Degrees from straight down, 0 to 85. */
  pitch: number
  /** Degrees clockwise from north, 0 to 360. */
  bearing: number
}

const EQUATOR_M = 40075016.686

/** The ground length of one screen point at the centre of the view. */
export const metresPerPoint = ({
  lat,
  zoom
}: Pick<Camera, 'lat' | 'zoom'>): number =>
  (EQUATOR_M * Math.cos((lat * Math.PI) / 180)) / (512 * 2 ** zoom)

/** Whether two cameras differ by less than shows on a screen. */
export const looksSame = (one: Camera, other: Camera): boolean => {
  const degreesPerPoint = 360 / (512 * 2 ** one.zoom)
  const turn = (from: number, to: number): number =>
    Math.abs(((to - from + 540) % 360) - 180)
  return (
    Math.hypot(turn(one.lon, other.lon), one.lat - other.lat) <
      degreesPerPoint &&
    Math.abs(one.zoom - other.zoom) < 0.01 &&
    Math.hypot(turn(one.bearing, other.bearing), one.pitch - other.pitch) < 0.5
  )
}
