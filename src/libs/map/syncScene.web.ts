import type {
  GeoJSONSource,
  LayerSpecification,
  MapLibreMap,
  SourceSpecification
} from 'maplibre-gl'

import {
  cornersOf,
  GEOJSON_MAX_ZOOM,
  isLabel,
  type Mount,
  mountedLayerId
} from './mounts'
import { closeArchive, imageUrl, openArchive } from './protocols.web'

export const sourceSpec = ({
  mountId,
  data
}: Pick<Mount, 'mountId' | 'data'>): SourceSpecification => {
  if (data.type === 'geojson') {
    return { type: 'geojson', data: data.features, maxzoom: GEOJSON_MAX_ZOOM }
  }
  if (data.type === 'image') {
    const coordinates = cornersOf(data.box)
    return { type: 'image', url: imageUrl(data.path), coordinates }
  }
  const kind =
    data.content === 'raster'
      ? { type: data.content, tileSize: data.tileSize ?? 256 }
      : { type: data.content }
  if (data.type === 'archive') {
    return { ...kind, url: openArchive(mountId, data.path) }
  }
  return {
    ...kind,
    tiles: [data.template],
    scheme: data.scheme ?? 'xyz',
    minzoom: data.minZoom ?? 0,
    maxzoom: data.maxZoom ?? 22,
    ...(data.bounds && { bounds: data.bounds })
  }
}

const layerSpecs = (mounts: Mount[]): LayerSpecification[] =>
  mounts
    .flatMap(mount =>
      mount.layers.map(
        layer =>
          ({
            ...layer,
            id: mountedLayerId(mount, layer),
            source: mount.mountId
          }) as LayerSpecification
      )
    )
    .sort((a, b) => Number(isLabel(a)) - Number(isLabel(b)))

/** With the keys that were dropped, as undefined. The map itself skips values that are equal. */
const entriesSince = (before = {}, after = {}): [never, never][] =>
  Object.keys({ ...before, ...after }).map(key => [
    key as never,
    after[key as never]
  ])

const updateLayer = (
  map: MapLibreMap,
  before: LayerSpecification,
  layer: LayerSpecification
): void => {
  for (const [key, value] of entriesSince(before.paint, layer.paint)) {
    map.setPaintProperty(layer.id, key, value)
  }
  for (const [key, value] of entriesSince(before.layout, layer.layout)) {
    map.setLayoutProperty(layer.id, key, value)
  }
  if (layer.type !== 'background') map.setFilter(layer.id, layer.filter)
  if (before.minzoom !== layer.minzoom || before.maxzoom !== layer.maxzoom) {
    map.setLayerZoomRange(layer.id, layer.minzoom ?? 0, layer.maxzoom ?? 24)
  }
}

const syncLayers = (
  map: MapLibreMap,
  before: LayerSpecification[],
  layers: LayerSpecification[]
): void => {
  const types = new Map(layers.map(layer => [layer.id, layer.type]))
  const kept = new Map<string, LayerSpecification>()
  for (const layer of before) {
    if (types.get(layer.id) === layer.type) kept.set(layer.id, layer)
    else map.removeLayer(layer.id)
  }

  const keptOrder = [...kept.keys()]
  let above: string | undefined
  for (const layer of layers.toReversed()) {
    const old = kept.get(layer.id)
    if (!old) map.addLayer(layer, above)
    else {
      if (keptOrder.pop() !== layer.id) map.moveLayer(layer.id, above)
      if (JSON.stringify(old) !== JSON.stringify(layer)) {
        updateLayer(map, old, layer)
      }
    }
    above = layer.id
  }
}

export interface Scene {
  ground: LayerSpecification[]
  mounts: Mount[]
}

/** Changes only what differs, so that a new colour reloads nothing. */
export const syncScene = (
  map: MapLibreMap,
  before: Scene,
  scene: Scene
): void => {
  const left = new Map(before.mounts.map(mount => [mount.mountId, mount]))
  for (const mount of scene.mounts) {
    const old = left.get(mount.mountId)
    left.delete(mount.mountId)
    if (!old) map.addSource(mount.mountId, sourceSpec(mount))
    else if (old.data !== mount.data && mount.data.type === 'geojson') {
      void map
        .getSource<GeoJSONSource>(mount.mountId)
        ?.setData(mount.data.features)
    }
  }

  syncLayers(
    map,
    [...before.ground, ...layerSpecs(before.mounts)],
    [...scene.ground, ...layerSpecs(scene.mounts)]
  )

  for (const mountId of left.keys()) {
    map.removeSource(mountId)
    closeArchive(mountId)
  }
}
