import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec'

import type { BasemapColors } from './basemapColors'
import type { MapLayer } from './types'

type Label = Omit<SymbolLayerSpecification, 'id' | 'type' | 'source'>

const label = (name: string, { layout, ...rest }: Label): MapLayer => ({
  ...rest,
  id: `basemap-${name}`,
  type: 'symbol',
  'source-layer': name,
  layout: {
    'text-field': ['get', 'name'],
    'text-font': ['Inter-Regular'],
    'text-max-width': 7,
    'text-padding': 8,
    'symbol-sort-key': ['get', 'rank'],
    ...layout
  }
})

/** Where labels collide, the later layer and then the lower rank wins. */
export const basemapLabels = (colors: BasemapColors): MapLayer[] => {
  const halo = { 'text-halo-color': colors.land, 'text-halo-width': 1.2 }
  return [
    label('seas', {
      maxzoom: 8,
      layout: { 'text-size': 11, 'text-letter-spacing': 0.12 },
      paint: { 'text-color': colors.sea }
    }),
    label('places', {
      maxzoom: 13,
      layout: {
        'text-size': ['interpolate', ['linear'], ['zoom'], 3, 11, 10, 14],
        'text-anchor': 'top',
        'text-offset': [0, 0.35],
        'icon-image': 'marker-circle',
        'icon-size': 0.17
      },
      paint: {
        ...halo,
        'text-color': colors.place,
        'icon-color': colors.place,
        'icon-opacity': ['interpolate', ['linear'], ['zoom'], 9, 0.7, 10, 0]
      }
    }),
    label('countries', {
      maxzoom: 7,
      layout: {
        'text-font': ['Inter-Bold'],
        'text-size': ['interpolate', ['linear'], ['zoom'], 1, 9.5, 6, 13],
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.06
      },
      paint: { ...halo, 'text-color': colors.country }
    })
  ]
}
