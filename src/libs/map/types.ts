import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec'
import type { FeatureCollection } from 'geojson'
import type { Ref } from 'react'

import type { Camera } from '/geo/camera'
import type { Box, LonLat } from '/geo/types'

type WithoutSource<Layer> = Layer extends { source: string }
  ? Omit<Layer, 'source'>
  : never

/** A style-spec layer. Its id is unique on the map; the adapter adds its source. `metadata.isLabel` draws it on top. */
export type MapLayer = WithoutSource<LayerSpecification>

export type MapData =
  | { type: 'geojson'; features: FeatureCollection }
  /** A PNG of the file store, on a Web Mercator grid. Its box does not cross the antimeridian. */
  | { type: 'image'; path: string; box: Box }
  /** A PMTiles archive of the file store. It never changes while it is mounted. */
  | {
      type: 'archive'
      path: string
      content: 'vector' | 'raster'
      tileSize?: number
    }
  | {
      type: 'tiles'
      template: string
      scheme?: 'xyz' | 'tms'
      content: 'vector' | 'raster'
      tileSize?: number
      minZoom?: number
      maxZoom?: number
      bounds?: Box
    }

/** Compared by identity, so keep `data` and `layers` the same objects until they change. */
export interface MapSource {
  id: string
  data: MapData
  layers: MapLayer[]
}

/** Points from the map's top left corner. */
export type ScreenPoint = [x: number, y: number]

export interface MapPress {
  lonLat: LonLat
  point: ScreenPoint
}

export interface Viewport {
  camera: Camera
  /** WGS 84, around the whole visible map. */
  bounds: Box
}

/** The part of each edge that sheets and bars cover, in points. */
export interface MapInsets {
  top: number
  right: number
  bottom: number
  left: number
}

/** `fly` rises and comes down again. `linear` keeps its speed, for one step of a longer path. */
export type Motion = 'ease' | 'fly' | 'linear'

export interface MapController {
  moveTo: (
    camera: Partial<Camera>,
    options?: { durationMs?: number; insets?: MapInsets; motion?: Motion }
  ) => void
  fitBounds: (
    bounds: Box,
    options?: { durationMs?: number; insets?: MapInsets; maxZoom?: number }
  ) => void
  project: (lonLat: LonLat) => Promise<ScreenPoint>
  unproject: (point: ScreenPoint) => Promise<LonLat>
  /** The drawn features near a point, topmost first. */
  featuresAt: (
    point: ScreenPoint,
    radius: number,
    layerIds: string[]
  ) => Promise<GeoJSON.Feature[]>
}

export interface MapScene {
  initialCamera: Camera
  basemap: 'world' | 'none'
  scheme: 'light' | 'dark'
  /** In draw order, bottom first. */
  sources: MapSource[]
}

export interface MapViewProps extends MapScene {
  ref?: Ref<MapController>
  onPress?: (press: MapPress) => void
  /** On every frame of a move. */
  onMove?: (viewport: Viewport, byUser: boolean) => void
  /** After a move, and once when the map is first ready. */
  onSettle?: (viewport: Viewport) => void
  /** Everything asked for has been drawn. */
  onIdle?: () => void
}
