import type { Feature, Geometry } from 'geojson'
import { useEffect } from 'react'

import { pictureLayers } from '/app/domain/drawing/services/pictureLayers'
import { styleForNewLayer } from '/app/domain/styling/services'
import { useTheme } from '/app/theme'
import type { DrawnProperties } from '/geo/drawing/drawnFeature'
import { prepareMap } from '/libs/map'
import type { MapSource } from '/libs/map/types'

const CAMERA = { lon: 10, lat: 50, zoom: 6, pitch: 0, bearing: 0 }
const CENTRE = [CAMERA.lon, CAMERA.lat]
const RING = [CENTRE, [10.1, 50], [10, 50.1], CENTRE]

const feature = (
  geometry: Geometry,
  properties: DrawnProperties = {}
): Feature => ({ type: 'Feature', geometry, properties })

/** One of each shape, in the look of a new layer. */
const sampleSource = (): MapSource => ({
  id: 'sample',
  data: {
    type: 'geojson',
    features: {
      type: 'FeatureCollection',
      features: [
        feature({ type: 'Polygon', coordinates: [RING] }),
        feature({ type: 'Point', coordinates: CENTRE }),
        feature({ type: 'Point', coordinates: CENTRE }, { role: 'dot' })
      ]
    }
  },
  layers: pictureLayers(
    {
      id: 'sample',
      style: styleForNewLayer('mixed', []),
      opacity: 1,
      extent: null,
      table: { geometryFamily: 'mixed', featureCount: 3, fields: [] }
    },
    'geojson'
  )
})

/** Gets the map ready while the user looks for a project. */
export const MapWarmUp = (): null => {
  const { scheme } = useTheme()
  useEffect(() => {
    prepareMap({
      initialCamera: CAMERA,
      basemap: 'world',
      scheme,
      sources: [sampleSource()]
      // A map that cannot start says so when it is opened.
    }).catch(() => undefined)
  }, [scheme])
  return null
}
