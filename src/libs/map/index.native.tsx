import {
  Camera,
  Layer,
  type LayerProps,
  Map
} from '@maplibre/maplibre-react-native'
import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { BUNDLED_FOLDER, groundLayers } from './basemap'
import { BASE_LAYER_ID, baseStyle } from './baseStyle'
import { fileUrl, installBundledAssets } from './bundledAssets.native'
import { MAX_CAMERA_ZOOM } from './framing'
import { MountedSource } from './MountedSource.native'
import { isLabel, mountedLayerId } from './mounts'
import type { MapScene, MapViewProps } from './types'
import { useNativeMap } from './useNativeMap.native'

/** Shapes go in under it and labels over it, so that no layer waits for a later source. */
const LABEL_FLOOR = {
  id: 'label-floor',
  type: 'background',
  layout: { visibility: 'none' }
} as const

/** The phone's map cannot change owner, so only its files are made ready. */
export const prepareMap: (sample: MapScene) => Promise<void> =
  installBundledAssets

/** Fills its parent. */
export const MapView = (props: MapViewProps): ReactElement => {
  const { native, hasAssets, mounts, events } = useNativeMap(props)
  // A new style would reload everything.
  const [style] = useState(() =>
    JSON.stringify(baseStyle(fileUrl(BUNDLED_FOLDER)))
  )
  const [{ lon, lat, ...angles }] = useState(props.initialCamera)
  const [ground, grid] = groundLayers(props)

  const topLayerBefore = (index: number, amongLabels: boolean): string =>
    mounts
      .slice(0, index)
      .flatMap(mount =>
        mount.layers
          .filter(layer => isLabel(layer) === amongLabels)
          .map(layer => mountedLayerId(mount, layer))
      )
      .pop() ?? (amongLabels ? LABEL_FLOOR : grid).id

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => (native.size = nativeEvent.layout)}
    >
      {hasAssets && (
        <Map
          ref={map => void (native.map = map)}
          testID="map"
          mapStyle={style}
          attribution={false}
          logo={false}
          compass={false}
          scaleBar={false}
          {...events}
        >
          <Camera
            ref={mover => void (native.mover = mover)}
            initialViewState={{ ...angles, center: [lon, lat] }}
            maxZoom={MAX_CAMERA_ZOOM}
          />
          <Layer {...(ground as LayerProps)} afterId={BASE_LAYER_ID} />
          <Layer {...(grid as LayerProps)} afterId={ground.id} />
          <Layer {...LABEL_FLOOR} afterId={grid.id} />
          {mounts.map((mount, index) => (
            <MountedSource
              key={mount.mountId}
              mount={mount}
              below={{
                shapes: topLayerBefore(index, false),
                labels: topLayerBefore(index, true)
              }}
            />
          ))}
        </Map>
      )}
    </View>
  )
}
