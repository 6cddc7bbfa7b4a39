import type { Feature, Geometry } from 'geojson'

import type { FeatureHit } from '/app/domain/features/models/FeatureHit'
import { readFeaturesInBox } from '/app/domain/features/services'
import {
  type FeatureLayer,
  isFeatureLayer,
  type Layer
} from '/app/domain/layers/models/Layer'
import { drawingNeeds } from '/app/domain/styling/services'
import type { Camera } from '/geo/camera'
import type { DrawnProperties } from '/geo/drawing/drawnFeature'
import { UNCLUSTERED_ZOOM } from '/geo/drawing/limits'
import {
  latitudeAt,
  longitudeAt,
  mercatorX,
  mercatorY,
  TILE_POINTS,
  wrapBox
} from '/geo/drawing/mercator'
import { longitudeNear } from '/geo/geometry/longitude'
import type { Box, LonLat } from '/geo/types'
import type { MapController, MapPress } from '/libs/map/types'

import { pictureLayers } from './pictureLayers'
import { allOf, shownClassesSql } from './shownClasses'

/** In screen points, beyond the symbol's own size. */
const FINGER = 14
/** Where dots are dense, the nearest stored features are found by widening the search. */
const SEARCH_RADII = [1, 4, FINGER + 4]
const MOST_HITS = 30
const CLUSTER_ZOOM_STEP = 2

export type Found =
  { hits: FeatureHit[] } | { cluster: Pick<Camera, 'lon' | 'lat' | 'zoom'> }

interface Tap extends MapPress {
  zoom: number
}

const offsetFrom = (
  [lon, lat]: LonLat,
  [otherLon = 0, otherLat = 0]: number[]
): number =>
  Math.hypot(
    mercatorX(longitudeNear(otherLon, lon)) - mercatorX(lon),
    mercatorY(otherLat) - mercatorY(lat)
  )

const roleOf = ({ properties }: Feature): DrawnProperties['role'] =>
  (properties as DrawnProperties | null)?.role

const isArea = ({ type }: Geometry): boolean =>
  type === 'Polygon' || type === 'MultiPolygon'

const boxAround = ({ lonLat: [lon, lat], zoom }: Tap, radius: number): Box => {
  const reach = radius / (TILE_POINTS * 2 ** zoom)
  const [x, y] = [mercatorX(lon), mercatorY(lat)]
  return wrapBox([
    longitudeAt(x - reach),
    latitudeAt(y + reach),
    longitudeAt(x + reach),
    latitudeAt(y - reach)
  ])
}

const storedNear = async (layer: FeatureLayer, tap: Tap): Promise<number[]> => {
  const options = {
    limit: MOST_HITS,
    fieldIds: [],
    whereSql:
      allOf(layer.table.filter?.sql, shownClassesSql(layer)) ?? undefined
  }
  for (const radius of SEARCH_RADII) {
    const found = await readFeaturesInBox(
      layer,
      boxAround(tap, radius),
      options
    )
    if (found.length > 0) return found.map(({ id }) => id)
  }
  return []
}

/** Points nearest first, then lines, then the areas under the finger's centre, or failing all else beside it. */
const drawnNear = async (
  map: MapController,
  layer: FeatureLayer,
  tap: Tap
): Promise<{ hit: Feature[]; beside: Feature[] }> => {
  const layerIds = pictureLayers(layer, 'geojson')
    .filter(({ type }) => type !== 'heatmap')
    .map(({ id }) => id)
  const [near, under] = await Promise.all([
    map.featuresAt(tap.point, FINGER, layerIds),
    map.featuresAt(tap.point, 1, layerIds)
  ])
  const distance = ({ geometry }: Feature): number =>
    geometry.type === 'Point' ? offsetFrom(tap.lonLat, geometry.coordinates) : 1
  const marks = near.filter(
    feature => !isArea(feature.geometry) && roleOf(feature) !== 'anchor'
  )
  return {
    hit: [
      ...marks.sort((a, b) => distance(a) - distance(b)),
      ...under.filter(({ geometry }) => isArea(geometry))
    ],
    beside: near
  }
}

/** A dot that stands for several features, like a heatmap, has no id, so the layer itself is asked. */
const hitsOf = async (
  layer: FeatureLayer,
  drawn: Feature[],
  tap: Tap
): Promise<FeatureHit[]> => {
  const ids = drawn.flatMap(({ id }) =>
    id === undefined || id === null ? [] : Number(id)
  )
  const stored =
    ids.length < drawn.length || drawingNeeds(layer).asPoints
      ? await storedNear(layer, tap)
      : []
  return [...new Set([...stored, ...ids])].map(featureId => ({
    layerId: layer.id,
    featureId
  }))
}

const zoomOf = async (
  map: MapController,
  { lonLat, point: [x, y] }: MapPress
): Promise<number> =>
  Math.log2(
    FINGER /
      TILE_POINTS /
      offsetFrom(lonLat, await map.unproject([x + FINGER, y]))
  )

/** The stored features under a finger, the top layer's first; or, on a cluster, where to zoom to. */
export const findFeaturesAt = async (
  map: MapController,
  layers: Layer[],
  press: MapPress
): Promise<Found> => {
  const tap = { ...press, zoom: await zoomOf(map, press) }
  const shown = layers
    .filter(isFeatureLayer)
    .filter(
      ({ visible, opacity, style: { zoomRange } }) =>
        visible &&
        opacity > 0 &&
        tap.zoom >= zoomRange[0] &&
        tap.zoom < zoomRange[1]
    )
    .sort((a, b) => b.order - a.order)
  const found = await Promise.all(
    shown.map(async layer => ({ layer, ...(await drawnNear(map, layer, tap)) }))
  )

  const top = found.flatMap(({ hit }) => hit)[0]
  if (top && roleOf(top) === 'cluster' && top.geometry.type === 'Point') {
    const [lon = 0, lat = 0] = top.geometry.coordinates
    return {
      cluster: {
        lon,
        lat,
        zoom: Math.min(UNCLUSTERED_ZOOM, tap.zoom + CLUSTER_ZOOM_STEP)
      }
    }
  }

  const hits = await Promise.all(
    found.map(({ layer, hit, beside }) =>
      hitsOf(
        layer,
        (top ? hit : beside).filter(feature => roleOf(feature) !== 'cluster'),
        tap
      )
    )
  )
  return { hits: hits.flat().slice(0, MOST_HITS) }
}
