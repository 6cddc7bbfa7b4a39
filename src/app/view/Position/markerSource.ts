import { lightColors } from '/app/theme/colors'
import type { Geometry } from '/geo/types'
import type { MapLayer, MapSource } from '/libs/map/types'

/** The map's colours do not follow the scheme here: a white casing reads on any ground. */
const { paper: CASING, error: INK } = lightColors

const line = (id: string, color: string, width: number): MapLayer => ({
  id,
  type: 'line',
  filter: ['!=', ['geometry-type'], 'Point'],
  layout: { 'line-cap': 'round', 'line-join': 'round' },
  paint: { 'line-color': color, 'line-width': width }
})

/** Draws work that is not saved yet: a captured point, a track, the way to a target. */
export const markerSource = (id: string, shapes: Geometry[]): MapSource => ({
  id,
  data: {
    type: 'geojson',
    features: {
      type: 'FeatureCollection',
      features: shapes.map(geometry => ({
        type: 'Feature',
        properties: {},
        geometry
      }))
    }
  },
  layers: [
    line(`${id}-casing`, CASING, 7),
    line(`${id}-line`, INK, 4),
    // A ring tells the point from a saved one of the same colour.
    {
      id: `${id}-ring`,
      type: 'circle',
      filter: ['==', ['geometry-type'], 'Point'],
      paint: {
        'circle-radius': 16,
        'circle-color': CASING,
        'circle-opacity': 0.5,
        'circle-stroke-color': INK,
        'circle-stroke-width': 2
      }
    },
    {
      id: `${id}-point`,
      type: 'circle',
      filter: ['==', ['geometry-type'], 'Point'],
      paint: {
        'circle-radius': 8,
        'circle-color': INK,
        'circle-stroke-color': CASING,
        'circle-stroke-width': 3
      }
    }
  ]
})
