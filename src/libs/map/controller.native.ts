import type { CameraRef, MapRef } from '@maplibre/maplibre-react-native'
import type { Feature } from 'geojson'

import type { Camera } from '/geo/camera'
import { longitudeNear, wrapLongitude } from '/geo/geometry/longitude'

import { cameraControls, type MapSize } from './framing'
import { type Mount, mountedLayerIds } from './mounts'
import type { MapController } from './types'
import { squareAround } from './viewport'

/** What the view keeps up to date for its controller. */
export interface NativeMap {
  map: MapRef | null
  mover: CameraRef | null
  camera: Camera
  size: MapSize
  mounts: Mount[]
  /** Null once the native view exists; until then, the calls that wait for it. */
  waiting: (() => void)[] | null
}

/** Android gives every id as text, and an empty one for none. */
const numberedId = (id: Feature['id']): Feature['id'] =>
  id === '' ? undefined : /^-?\d+$/.test(String(id)) ? Number(id) : id

export const nativeController = (native: NativeMap): MapController => {
  const whenReady = (call: () => void): void =>
    void (native.waiting ? native.waiting.push(call) : call())
  const readyMap = (): Promise<MapRef> =>
    new Promise(resolve => whenReady(() => native.map && resolve(native.map)))

  const controls = cameraControls({
    size: () => native.size,
    camera: () => native.camera,
    ease: ({ lon, lat, ...rest }, duration, easing) =>
      native.mover?.easeTo({ ...rest, center: [lon, lat], duration, easing })
  })

  return {
    moveTo: (...move) => whenReady(() => controls.moveTo(...move)),
    fitBounds: (...move) => whenReady(() => controls.fitBounds(...move)),
    project: async ([lon, lat]) =>
      (await readyMap()).project([longitudeNear(lon, native.camera.lon), lat]),
    unproject: async point => {
      const [lon, lat] = await (await readyMap()).unproject(point)
      return [wrapLongitude(lon), lat]
    },
    featuresAt: async (point, radius, layerIds) => {
      const map = await readyMap()
      const layers = mountedLayerIds(native.mounts, layerIds)
      // An empty list would ask for every layer.
      if (layers.length === 0) return []
      const found = await map.queryRenderedFeatures(
        squareAround(point, radius),
        { layers }
      )
      return found.map(({ id, ...feature }) => ({
        ...feature,
        id: numberedId(id)
      }))
    }
  }
}
