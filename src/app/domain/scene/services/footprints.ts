import type { Feature } from 'geojson'

import { lookOf, type SolidLayer } from '/app/domain/scene/models/SolidLayer'
import { middleOf } from '/geo/geometry/extent'
import { boxAround, placedCorners } from '/geo/solids/footprint'
import { localBoxOf, type SolidLook } from '/geo/solids/Solid'
import { unwrapBox } from '/geo/tiles/grid'
import type { LonLat } from '/geo/types'
import { cornersOf } from '/libs/map/mounts'
import type { MapSource } from '/libs/map/types'

const footprintOf = (layer: SolidLayer): LonLat[] | null => {
  const localBox = localBoxOf(layer.source.solid)
  return localBox
    ? placedCorners(localBox, lookOf(layer))
    : layer.extent && cornersOf(unwrapBox(layer.extent))
}

/** The extent goes with the look, since that is what places a model. */
export const withLook = (
  layer: SolidLayer,
  changes: Partial<SolidLook>
): Pick<SolidLayer, 'style' | 'extent'> => {
  const style = { ...layer.style, solid: { ...lookOf(layer), ...changes } }
  const localBox = localBoxOf(layer.source.solid)
  return {
    style,
    extent: localBox
      ? boxAround(placedCorners(localBox, style.solid))
      : layer.extent
  }
}

/** What stands for the layer on a flat map: its outline, and its name so that a small one is found. */
export const footprintSource = (layer: SolidLayer): MapSource | null => {
  const corners = footprintOf(layer)
  if (!corners) return null
  const { style, opacity, name } = layer
  const id = `footprint-${layer.id}`
  const features: Feature[] = [
    {
      type: 'Feature',
      properties: {},
      geometry: {
        type: 'Polygon',
        coordinates: [[...corners, ...corners.slice(0, 1)]]
      }
    },
    {
      type: 'Feature',
      properties: { name },
      geometry: { type: 'Point', coordinates: middleOf(boxAround(corners)) }
    }
  ]
  return {
    id,
    data: {
      type: 'geojson',
      features: { type: 'FeatureCollection', features }
    },
    layers: [
      {
        id: `${id}-fill`,
        type: 'fill',
        paint: { 'fill-color': style.color, 'fill-opacity': 0.15 * opacity }
      },
      {
        id: `${id}-line`,
        type: 'line',
        paint: {
          'line-color': style.color,
          'line-width': 2.5,
          'line-dasharray': [3, 1.5],
          'line-opacity': opacity
        }
      },
      {
        id: `${id}-name`,
        type: 'symbol',
        metadata: { isLabel: true },
        filter: ['has', 'name'],
        layout: {
          'text-field': ['get', 'name'],
          'text-font': ['Inter-Regular'],
          'text-size': style.labelSize
        },
        paint: {
          'text-color': style.labelColor,
          'text-halo-color': style.labelHaloColor,
          'text-halo-width': style.labelHalo,
          'text-opacity': opacity
        }
      }
    ]
  }
}
