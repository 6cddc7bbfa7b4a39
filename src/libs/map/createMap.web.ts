import 'maplibre-gl/dist/maplibre-gl.css'

import { type CameraOptions, MapLibreMap } from 'maplibre-gl'

import type { Camera } from '/geo/camera'
import { longitudeNear } from '/geo/geometry/longitude'
import type { LonLat } from '/geo/types'

import { basemapSources, groundLayers } from './basemap'
import { baseStyle } from './baseStyle'
import { cameraControls, MAX_CAMERA_ZOOM } from './framing'
import { mountedLayerIds, nextMounts } from './mounts'
import { BUNDLED_ASSETS } from './protocols.web'
import { type Scene, syncScene } from './syncScene.web'
import type { MapController, MapScene, MapViewProps, Viewport } from './types'
import { squareAround, toViewport } from './viewport'

const MAX_PITCH_3D = 85

export interface BrowserMap {
  map: MapLibreMap
  controller: MapController
  /** Starts afresh inside another element, with the graphics, workers and basemap that it has. */
  moveInto: (host: HTMLElement, props: MapViewProps) => void
  /** Drops its owner's sources and listeners, and waits inside `host`. */
  park: (host: HTMLElement) => void
  update: (props: MapViewProps) => void
  remove: () => void
}

const viewportOf = (map: MapLibreMap): Viewport => {
  const [southWest, northEast] = map.getBounds().toArray()
  return toViewport({
    center: map.getCenter().toArray(),
    zoom: map.getZoom(),
    pitch: map.getPitch(),
    bearing: map.getBearing(),
    bounds: [...southWest, ...northEast]
  })
}

const cameraOptions = ({ lon, lat, ...angles }: Camera): CameraOptions => ({
  ...angles,
  center: [lon, lat]
})

const controllerOf = (map: MapLibreMap, scene: () => Scene): MapController => ({
  ...cameraControls({
    size: () => ({
      width: map.getContainer().clientWidth,
      height: map.getContainer().clientHeight
    }),
    camera: () => viewportOf(map).camera,
    keepsPitch: map.getMaxPitch() === MAX_PITCH_3D,
    ease: (camera, duration, motion) => {
      const move = { ...cameraOptions(camera), duration }
      if (motion === 'fly') map.flyTo(move)
      else if (motion === 'ease') map.easeTo(move)
      // Steps of a path would be jumps if the device's wish for less motion applied to them.
      else map.easeTo({ ...move, easing: share => share, essential: true })
    }
  }),
  project: async ([lon, lat]) => {
    const { x, y } = map.project([longitudeNear(lon, map.getCenter().lng), lat])
    return [x, y]
  },
  unproject: async (point): Promise<LonLat> =>
    map.unproject(point).wrap().toArray(),
  featuresAt: async (point, radius, layerIds) => {
    const layers = mountedLayerIds(scene().mounts, layerIds)
    if (layers.length === 0) return []
    return map
      .queryRenderedFeatures(squareAround(point, radius), { layers })
      .map(({ id, geometry, properties }) => ({
        type: 'Feature',
        id,
        geometry,
        properties
      }))
  }
})

const withoutListeners = ({
  initialCamera,
  basemap,
  scheme,
  sources
}: MapViewProps): MapScene => ({ initialCamera, basemap, scheme, sources })

export const createMap = (
  host: HTMLElement,
  firstProps: MapViewProps,
  { is3d = false } = {}
): BrowserMap => {
  const container = host.appendChild(document.createElement('div'))
  container.style.height = '100%'
  const map = new MapLibreMap({
    ...cameraOptions(firstProps.initialCamera),
    container,
    style: baseStyle(BUNDLED_ASSETS),
    minZoom: 0,
    maxZoom: MAX_CAMERA_ZOOM,
    ...(is3d && { maxPitch: MAX_PITCH_3D }),
    attributionControl: false,
    fadeDuration: 0,
    validateStyle: import.meta.env.DEV,
    // Like the phone's map, magnify a source's last tiles instead of cutting them up.
    zoomLevelsToOverscale: undefined
  })

  let props = firstProps
  let scene: Scene = { ground: [], mounts: [] }
  let hasStyle = false

  const show = (next: Scene): void => {
    syncScene(map, scene, next)
    scene = next
  }
  const showProps = (): void =>
    show({
      ground: groundLayers(props),
      mounts: nextMounts(scene.mounts, [
        ...basemapSources(props),
        ...props.sources
      ])
    })
  const retireReplaced = (isReady: (mountId: string) => boolean): void => {
    const mounts = scene.mounts.filter(
      ({ replacedBy }) => !replacedBy || !isReady(replacedBy)
    )
    if (mounts.length < scene.mounts.length) show({ ...scene, mounts })
  }
  const setBusy = (busy: boolean): void =>
    container.parentElement?.setAttribute('aria-busy', String(busy))
  const settle = (): void => props.onSettle?.(viewportOf(map))

  setBusy(true)
  map.once('style.load', () => {
    hasStyle = true
    showProps()
    settle()
  })
  map.on('sourcedata', ({ tile, sourceId }) => {
    if (tile) retireReplaced(id => id === sourceId && map.isSourceLoaded(id))
  })
  map.on('dataloading', () => setBusy(true))
  map.on('movestart', () => setBusy(true))
  map.on('idle', () => {
    retireReplaced(() => true)
    setBusy(false)
    props.onIdle?.()
  })
  map.on('move', ({ originalEvent }) =>
    props.onMove?.(viewportOf(map), originalEvent !== undefined)
  )
  map.on('moveend', settle)
  // A tile that fails is drawn as missing; whoever added its source reports why.
  map.on('error', event => {
    if (!('tile' in event)) console.error(event.error)
  })
  map.on('click', ({ lngLat, point }) =>
    props.onPress?.({
      lonLat: lngLat.wrap().toArray(),
      point: [point.x, point.y]
    })
  )

  return {
    map,
    controller: controllerOf(map, () => scene),
    moveInto: (nextHost, next) => {
      // Neither the last owner nor the next hears of the jump.
      props = withoutListeners(next)
      nextHost.append(container)
      map.resize().jumpTo(cameraOptions(next.initialCamera))
      props = next
      if (!hasStyle) return
      showProps()
      // By then its owner holds the controller.
      queueMicrotask(settle)
    },
    park: nextHost => {
      props = { ...withoutListeners(props), sources: [] }
      nextHost.append(container)
      map.stop()
      if (hasStyle) showProps()
    },
    update: next => {
      const changed = (['sources', 'basemap', 'scheme'] as const).some(
        key => next[key] !== props[key]
      )
      props = next
      if (hasStyle && changed) showProps()
    },
    remove: () => {
      if (hasStyle) show({ ground: [], mounts: [] })
      map.remove()
    }
  }
}
