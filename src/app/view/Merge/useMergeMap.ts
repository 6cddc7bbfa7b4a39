import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec'
import { useEffect, useMemo, useState } from 'react'

import { GEOMETRY_SLOT } from '/app/domain/changes/models/slots'
import {
  displayGeometry,
  sketchFeatures
} from '/app/domain/editing/services/displayShape'
import type {
  Conflict,
  Outcome,
  PreparedMerge,
  Side
} from '/app/domain/exchange/models/Merge'
import { type Colors, useTheme } from '/app/theme'
import { useSketchSource } from '/app/view/EditShape/useSketchSource'
import {
  useMap,
  useMapInsets,
  useMapPress,
  useMapSources
} from '/app/view/Map/stage'
import { combineExtents, wgs84Extent } from '/geo/geometry/extent'
import type { Crs } from '/geo/types'
import type { MapLayer } from '/libs/map/types'
import { TONES } from '/ui/tones'

import { OUTCOME_TONES } from './outcomeTones'

/** A tap on a feature would open its sheet in place of this one, and end the merge. */
const ignorePress = (): void => undefined

const previewLayers = (colors: Colors): MapLayer[] => {
  const ink = (outcome: Outcome): string =>
    colors[TONES[OUTCOME_TONES[outcome]].ink]
  const color: ExpressionSpecification = [
    'match',
    ['get', 'outcome'],
    'added',
    ink('added'),
    'deleted',
    ink('deleted'),
    'conflict',
    ink('conflict'),
    ink('changed')
  ]
  const isDeleted: ExpressionSpecification = [
    '==',
    ['get', 'outcome'],
    'deleted'
  ]
  const isPoint: ExpressionSpecification = ['==', ['geometry-type'], 'Point']
  return [
    {
      id: 'merge-fill',
      type: 'fill',
      filter: ['==', ['geometry-type'], 'Polygon'],
      paint: { 'fill-color': color, 'fill-opacity': 0.3 }
    },
    {
      id: 'merge-casing',
      type: 'line',
      paint: { 'line-color': colors.paper, 'line-width': 7 }
    },
    {
      id: 'merge-line',
      type: 'line',
      filter: ['!', isDeleted],
      paint: { 'line-color': color, 'line-width': 4 }
    },
    // What is deleted is dashed or hollow, for those who cannot tell red from green.
    {
      id: 'merge-deleted',
      type: 'line',
      filter: isDeleted,
      paint: {
        'line-color': color,
        'line-width': 4,
        'line-dasharray': [1.5, 1]
      }
    },
    {
      id: 'merge-point',
      type: 'circle',
      filter: isPoint,
      paint: {
        'circle-radius': 9,
        'circle-color': ['case', isDeleted, colors.paper, color],
        'circle-stroke-color': ['case', isDeleted, color, colors.paper],
        'circle-stroke-width': 3
      }
    }
  ]
}

export type ShowConflict = (
  conflict: Conflict,
  side: Side,
  crs: Crs | undefined
) => void

/** Draws what the merge does. Gives a way to show a conflict's two shapes, the chosen one strongest. */
export const useMergeMap = (prepared: PreparedMerge | null): ShowConflict => {
  const { colors } = useTheme()
  const map = useMap()
  const { bottom, left } = useMapInsets()
  const [versions, setVersions] = useState<GeoJSON.Feature[]>([])
  const changes = useMemo(
    () =>
      (prepared?.layers ?? [])
        .flatMap(layer => layer.shapes)
        .map(({ outcome, geometry }): GeoJSON.Feature => ({
          type: 'Feature',
          properties: { outcome },
          geometry
        })),
    [prepared]
  )

  useMapPress(ignorePress)
  useSketchSource(versions)
  useMapSources(
    'highlight',
    useMemo(
      () => [
        {
          id: 'merge',
          data: {
            type: 'geojson',
            features: { type: 'FeatureCollection', features: changes }
          },
          layers: previewLayers(colors)
        }
      ],
      [changes, colors]
    )
  )

  const shown = versions.length > 0 ? versions : changes
  const extent = useMemo(
    () => combineExtents(shown.map(({ geometry }) => wgs84Extent(geometry))),
    [shown]
  )
  // Again when the sheet changes size, so that the shapes stay in the part of the map that is left.
  useEffect(
    () => void (extent && map.fitBounds(extent)),
    [extent, map, bottom, left]
  )

  return (conflict, chosen, crs) => {
    if (conflict.kind !== 'feature' || conflict.slot !== GEOMETRY_SLOT || !crs)
      return setVersions([])
    setVersions(
      (['mine', 'theirs'] as const).flatMap(side => {
        const geometry = conflict[side].value?.geometry
        return geometry
          ? sketchFeatures(
              [displayGeometry(geometry, crs)],
              side === chosen ? 'active' : 'passive'
            )
          : []
      })
    )
  }
}
