import type {
  BackgroundLayerSpecification,
  ExpressionSpecification
} from '@maplibre/maplibre-gl-style-spec'

import { BASEMAP_COLORS, type BasemapColors } from './basemapColors'
import { basemapLabels } from './basemapLabels'
import type { MapData, MapLayer, MapSource, MapViewProps } from './types'

/** The phone copies the bundled map here; the browser reads it from the app's own origin. */
export const BUNDLED_FOLDER = 'bundled'
export const BASEMAP_PATH = `${BUNDLED_FOLDER}/basemap.pmtiles`

const WORLD: MapData = {
  type: 'archive',
  path: BASEMAP_PATH,
  content: 'vector'
}

// Natural Earth is a kilometre or so out, so close up it gives way to a plain grid
// rather than put a survey in the sea.
const FADE_ZOOM = 9
const GRID_ZOOM = 11

const byZoom = (...stops: number[]): ExpressionSpecification => [
  'interpolate',
  ['linear'],
  ['zoom'],
  ...stops
]
const fading = byZoom(FADE_ZOOM, 1, GRID_ZOOM, 0)

const area = (name: string, color: string): MapLayer => ({
  id: `basemap-${name}`,
  type: 'fill',
  'source-layer': name,
  maxzoom: GRID_ZOOM,
  paint: { 'fill-color': color, 'fill-opacity': fading }
})

const line = (
  name: string,
  color: string,
  width: ExpressionSpecification
): MapLayer => ({
  id: `basemap-${name}`,
  type: 'line',
  'source-layer': name,
  maxzoom: GRID_ZOOM,
  layout: { 'line-join': 'round' },
  paint: { 'line-color': color, 'line-width': width, 'line-opacity': fading }
})

const world = (colors: BasemapColors): MapSource => ({
  id: 'basemap',
  data: WORLD,
  layers: [
    area('urban', colors.urban),
    line('rivers', colors.water, byZoom(3, 0.6, 9, 2)),
    area('water', colors.water),
    line('roads', colors.road, byZoom(4, 0.4, 10, 1.8)),
    line('regions', colors.region, byZoom(3, 0.4, 9, 1)),
    line('borders', colors.border, byZoom(1, 0.5, 9, 1.6)),
    ...basemapLabels(colors)
  ]
})

const WORLDS = {
  light: world(BASEMAP_COLORS.light),
  dark: world(BASEMAP_COLORS.dark)
}

type Choice = Pick<MapViewProps, 'basemap' | 'scheme'>

export const basemapSources = ({ basemap, scheme }: Choice): MapSource[] =>
  basemap === 'world' ? [WORLDS[scheme]] : []

/** Always the same two layers, bottom first: the land, and the grid that shows movement on it. */
export const groundLayers = ({
  basemap,
  scheme
}: Choice): [BackgroundLayerSpecification, BackgroundLayerSpecification] => [
  {
    id: 'ground',
    type: 'background',
    paint: { 'background-color': BASEMAP_COLORS[scheme].land }
  },
  {
    id: 'grid',
    type: 'background',
    minzoom: GRID_ZOOM,
    layout: { visibility: basemap === 'world' ? 'visible' : 'none' },
    paint: {
      'background-pattern': 'grid',
      'background-opacity': byZoom(GRID_ZOOM, 0, GRID_ZOOM + 1, 1)
    }
  }
]
