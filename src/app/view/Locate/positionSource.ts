import type { Feature } from 'geojson'

import { type Camera, metresPerPoint } from '/geo/camera'
import { destination } from '/geo/measure'
import type { Fix } from '/libs/location/types'
import type { MapLayer, MapSource } from '/libs/map/types'

const LIVE = '#0a84ff'
const STALE = '#757b85'
const CONE_LENGTH = 44
const CONE_HALF_ANGLE = 28

const layersIn = (color: string): MapLayer[] => [
  {
    id: 'position-accuracy',
    type: 'fill',
    filter: ['==', ['get', 'part'], 'accuracy'],
    paint: { 'fill-color': color, 'fill-opacity': 0.14 }
  },
  {
    id: 'position-heading',
    type: 'fill',
    filter: ['==', ['get', 'part'], 'heading'],
    paint: { 'fill-color': color, 'fill-opacity': 0.45 }
  },
  {
    id: 'position-dot',
    type: 'circle',
    filter: ['==', ['get', 'part'], 'dot'],
    paint: {
      'circle-color': color,
      'circle-radius': 7,
      'circle-stroke-color': '#ffffff',
      'circle-stroke-width': 3
    }
  }
]
const LAYERS = { live: layersIn(LIVE), stale: layersIn(STALE) }

const arc = (
  { lonLat }: Fix,
  metres: number,
  from: number,
  to: number
): number[][] =>
  Array.from({ length: 41 }, (_, step) =>
    destination(lonLat, metres, from + ((to - from) * step) / 40)
  )

const area = (part: string, ring: number[][]): Feature => ({
  type: 'Feature',
  properties: { part },
  geometry: { type: 'Polygon', coordinates: [[...ring, ...ring.slice(0, 1)]] }
})

/** The dot turns grey once its fix is too old to trust. */
export const positionSource = (
  fix: Fix,
  fresh: boolean,
  heading: number | null,
  camera: Camera
): MapSource => {
  const coneM = CONE_LENGTH * metresPerPoint(camera)
  const features: Feature[] = [
    area('accuracy', arc(fix, fix.accuracyM, 0, 360)),
    ...(heading === null
      ? []
      : [
          area('heading', [
            fix.lonLat,
            ...arc(
              fix,
              coneM,
              heading - CONE_HALF_ANGLE,
              heading + CONE_HALF_ANGLE
            )
          ])
        ]),
    {
      type: 'Feature',
      properties: { part: 'dot' },
      geometry: { type: 'Point', coordinates: fix.lonLat }
    }
  ]
  return {
    id: 'position',
    data: {
      type: 'geojson',
      features: { type: 'FeatureCollection', features }
    },
    layers: fresh ? LAYERS.live : LAYERS.stale
  }
}
