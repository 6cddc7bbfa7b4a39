import { useMemo } from 'react'

import {
  isFinished,
  type SavedArea
} from '/app/domain/offline/models/SavedArea'
import { useTheme } from '/app/theme'
import { type OrderedSource, useMapSources } from '/app/view/Map/stage'
import { unwrapBox } from '/geo/tiles/grid'

const outlineOf = (area: SavedArea): GeoJSON.Feature => {
  const [west, south, east, north] = unwrapBox(area.box)
  const coordinates = [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
    [west, north]
  ]
  return {
    type: 'Feature',
    properties: { finished: isFinished(area) },
    geometry: { type: 'LineString', coordinates }
  }
}

export const useAreaOutlines = (areas: SavedArea[]): void => {
  const { colors } = useTheme()
  const sources = useMemo(
    (): OrderedSource[] => [
      {
        id: 'saved-areas',
        data: {
          type: 'geojson',
          features: {
            type: 'FeatureCollection',
            features: areas.map(outlineOf)
          }
        },
        layers: [
          {
            id: 'saved-areas-casing',
            type: 'line',
            paint: { 'line-color': colors.paper, 'line-width': 6 }
          },
          {
            id: 'saved-areas-outline',
            type: 'line',
            paint: {
              'line-color': [
                'case',
                ['==', ['get', 'finished'], true],
                colors.success,
                colors.warning
              ],
              'line-width': 3
            }
          }
        ]
      }
    ],
    [areas, colors]
  )
  useMapSources('highlight', sources)
}
