import type { Connection } from '/app/domain/connections/models/Connection'

export interface Settings {
  /** For new projects; each project then keeps its own. */
  basemap: 'world' | 'none'
  units: 'metric' | 'imperial'
  collectorName: string
  /** `decimal`, `dms`, `utm`, `mgrs`, or a CRS code such as `EPSG:27700`. */
  coordinateFormat: string
  /** Taken off GPS altitudes, in metres. */
  antennaHeightM: number
  cacheLimitMb: number
  forceOffline: boolean
  snapping: boolean
  sharedBoundaries: boolean
  trimOverlaps: boolean
  legendOpen: boolean
  /** Empty until the user gives one. */
  geocoderUrl: string
  connections: Connection[]
}

export const DEFAULT_SETTINGS: Settings = {
  basemap: 'world',
  units: 'metric',
  collectorName: '',
  coordinateFormat: 'decimal',
  antennaHeightM: 0,
  cacheLimitMb: 500,
  forceOffline: false,
  snapping: true,
  sharedBoundaries: true,
  trimOverlaps: false,
  legendOpen: true,
  geocoderUrl: '',
  connections: []
}
