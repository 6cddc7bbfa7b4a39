import type { Geometry } from '/geo/types'

import type { MapLayer, MapSource } from './types'

const BRIGHT = '#ffd400'
const CASING = '#1d212a'

const ring = (
  id: string,
  color: string,
  radius: number,
  width: number
): MapLayer => ({
  id,
  type: 'circle',
  filter: ['match', ['geometry-type'], ['Point', 'MultiPoint'], true, false],
  paint: {
    'circle-radius': radius,
    'circle-opacity': 0,
    'circle-stroke-color': color,
    'circle-stroke-width': width
  }
})

const outline = (id: string, color: string, width: number): MapLayer => ({
  id,
  type: 'line',
  layout: { 'line-join': 'round', 'line-cap': 'round' },
  paint: { 'line-color': color, 'line-width': width }
})

/** Bright on dark, so that it shows on any ground and any style. */
const LAYERS = [
  outline('highlight-casing', CASING, 6),
  outline('highlight-line', BRIGHT, 3.5),
  ring('highlight-ring-casing', CASING, 11, 6),
  ring('highlight-ring', BRIGHT, 12.25, 3.5)
]

export const highlightSource = (geometry: Geometry): MapSource => ({
  id: 'highlight',
  data: {
    type: 'geojson',
    features: {
      type: 'FeatureCollection',
      features: [{ type: 'Feature', properties: {}, geometry }]
    }
  },
  layers: LAYERS
})
