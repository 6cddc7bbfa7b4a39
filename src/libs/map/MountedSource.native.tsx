import {
  GeoJSONSource,
  ImageSource,
  Layer,
  type LayerProps,
  RasterSource,
  VectorSource
} from '@maplibre/maplibre-react-native'
import { memo, type ReactElement, useMemo, useState } from 'react'

import { fileUrl } from './bundledAssets.native'
import { exactLayer } from './exactLayer.native'
import {
  cornersOf,
  GEOJSON_MAX_ZOOM,
  isLabel,
  type Mount,
  mountedLayerId
} from './mounts'
import type { MapLayer } from './types'

interface StackedLayerProps {
  id: string
  layer: MapLayer
  below: string
  /** Set by the source that holds the layer. */
  source?: string
}

/** Takes its place once. Later layers go in above their own neighbour, so it stays right. */
const StackedLayer = memo(
  ({ id, layer, below, source }: StackedLayerProps): ReactElement => {
    const [afterId] = useState(below)
    return (
      <Layer
        {...({ ...exactLayer(layer), id, source, afterId } as LayerProps)}
      />
    )
  }
)

/** Android keeps the last value of a key that is dropped, so such a layer is made anew. */
const shapeOf = (layer: MapLayer): string =>
  [layer, layer.paint, layer.layout]
    .flatMap(part => Object.entries(part ?? {}))
    .filter(([, value]) => value !== undefined)
    .map(([key]) => key)
    .sort()
    .join()

interface MountedSourceProps {
  mount: Mount
  /** The ids of the layers under this source's first shape and its first label. */
  below: { shapes: string; labels: string }
}

export const MountedSource = ({
  mount,
  below
}: MountedSourceProps): ReactElement => {
  const { mountId, data } = mount
  // The library would stringify the features again on every change of paint.
  const json = useMemo(
    () => (data.type === 'geojson' ? JSON.stringify(data.features) : ''),
    [data]
  )
  const idsBelow = mount.layers.map((layer, index) => {
    const previous = mount.layers
      .slice(0, index)
      .filter(other => isLabel(other) === isLabel(layer))
      .pop()
    return previous && mountedLayerId(mount, previous)
  })
  const layers = mount.layers.map((layer, index) => (
    <StackedLayer
      key={[layer.id, layer.type, idsBelow[index], shapeOf(layer)].join(' ')}
      id={mountedLayerId(mount, layer)}
      layer={layer}
      below={idsBelow[index] ?? below[isLabel(layer) ? 'labels' : 'shapes']}
    />
  ))

  if (data.type === 'geojson') {
    return (
      <GeoJSONSource id={mountId} data={json} maxzoom={GEOJSON_MAX_ZOOM}>
        {layers}
      </GeoJSONSource>
    )
  }

  if (data.type === 'image') {
    return (
      <ImageSource
        id={mountId}
        url={fileUrl(data.path)}
        coordinates={cornersOf(data.box)}
      >
        {layers}
      </ImageSource>
    )
  }

  const address =
    data.type === 'archive'
      ? { url: `pmtiles://${fileUrl(data.path)}` }
      : {
          tiles: [data.template],
          scheme: data.scheme,
          minzoom: data.minZoom,
          maxzoom: data.maxZoom
        }
  return data.content === 'raster' ? (
    <RasterSource id={mountId} tileSize={data.tileSize ?? 256} {...address}>
      {layers}
    </RasterSource>
  ) : (
    <VectorSource id={mountId} {...address}>
      {layers}
    </VectorSource>
  )
}
