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
