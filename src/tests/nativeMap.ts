import { existsSync, symlinkSync } from 'node:fs'
import path from 'node:path'

import { featureFilter } from '@maplibre/maplibre-gl-style-spec'
import type { Feature, Geometry } from 'geojson'

import {
  latitudeAt,
  longitudeAt,
  mercatorX,
  mercatorY,
  TILE_POINTS
} from '/geo/drawing/mercator'
import { boundingBox } from '/geo/geometry/positions'

import { phone } from './phone'

type Pair = [number, number]
type Props = Record<string, any>

const [WIDTH, HEIGHT] = [390, 844]
const GEOMETRY_TYPES = { Point: 1, LineString: 2, Polygon: 3 }

/** What Android's `Expression.Converter` leaves of an expression. */
const converted = (value: unknown): unknown => {
  if (typeof value === 'number') return Math.fround(value)
  if (!Array.isArray(value)) return value
  return [String(value[0]), ...value.slice(1).map(converted)]
}

const passes = (layer: Props, feature: Feature, zoom: number): boolean =>
  featureFilter(converted(layer.filter), 'filter').filter({ zoom }, {
    ...feature,
    type: (GEOMETRY_TYPES as Props)[feature.geometry.type.replace('Multi', '')]
  } as any)

/** What the phone's map does, short of drawing. It is never rotated, and it hits by bounding box. */
export class StandInMap {
  props: Props = {}
  view = { center: [0, 0] as Pair, zoom: 0, bearing: 0, pitch: 0 }
  moves: Props[] = []
  layers: Props[] = []
  sources = new Map<string, Props>()
  private frame?: ReturnType<typeof setTimeout>

  handle = {
    getViewState: async () => this.viewState(),
    project: async (lonLat: Pair) => this.project(lonLat),
    unproject: async (point: Pair) => this.unproject(point),
    queryRenderedFeatures: async ([from, to]: [Pair, Pair], options: Props) => {
      const [west, north] = this.unproject(from)
      const [east, south] = this.unproject(to)
      const touches = (geometry: Geometry): boolean => {
        const box = boundingBox(geometry)!
        return (
          box[0] <= east && box[2] >= west && box[1] <= north && box[3] >= south
        )
      }
      return this.drawn(layer => options.layers.includes(layer.id))
        .filter(feature => touches(feature.geometry))
        .reverse()
        .map(feature => ({ ...feature, id: String(feature.id ?? '') }))
    }
  }

  show(): () => void {
    shown.push(this)
    this.fire('onDidFinishLoadingStyle')
    return () => {
      clearTimeout(this.frame)
      shown.splice(shown.indexOf(this), 1)
    }
  }

  fire(event: string, nativeEvent: unknown = null): void {
    this.props[event]?.({ nativeEvent })
  }

  addLayer(layer: Props): () => void {
    if (this.layers.some(({ id }) => id === layer.id)) {
      throw new Error(`The map already has a layer ${layer.id}`)
    }
    const below = this.layers.findIndex(({ id }) => id === layer.afterId)
    if (below < 0 && this.layers.length > 0) {
      throw new Error(`${layer.id} waits for the missing ${layer.afterId}`)
    }
    this.layers.splice(below + 1, 0, layer)
    return () => {
      this.layers = this.layers.filter(({ id }) => id !== layer.id)
    }
  }

  updateLayer(layer: Props): void {
    this.layers = this.layers.map(old => (old.id === layer.id ? layer : old))
  }

  setSource(source: Props): () => void {
    this.sources.set(source.id, source)
    clearTimeout(this.frame)
    this.frame = setTimeout(() => this.fire('onDidFinishRenderingFrameFully'))
    return () => void this.sources.delete(source.id)
  }

  easeTo({ duration, easing, ...view }: Props, userInteraction = false): void {
    this.moves.push({ ...view, easing })
    Object.assign(this.view, view)
    const event = { ...this.viewState(), userInteraction, animated: !!duration }
    this.fire('onRegionIsChanging', event)
    this.fire('onRegionDidChange', event)
  }

  drawn(wanted: (layer: Props) => boolean): Feature[] {
    const { zoom } = this.view
    return this.layers
      .filter(
        layer => zoom >= (layer.minzoom ?? 0) && zoom < (layer.maxzoom ?? 25)
      )
      .filter(wanted)
      .flatMap(layer => {
        const data = this.sources.get(layer.source)?.data
        const features: Feature[] = data ? JSON.parse(data).features : []
        return features.filter(feature => passes(layer, feature, zoom))
      })
  }

  project([lon, lat]: Pair): Pair {
    const { center, zoom } = this.view
    const world = TILE_POINTS * 2 ** zoom
    return [
      WIDTH / 2 + (mercatorX(lon) - mercatorX(center[0])) * world,
      HEIGHT / 2 + (mercatorY(lat) - mercatorY(center[1])) * world
    ]
  }

  unproject([x, y]: Pair): Pair {
    const { center, zoom } = this.view
    const world = TILE_POINTS * 2 ** zoom
    return [
      longitudeAt(mercatorX(center[0]) + (x - WIDTH / 2) / world),
      latitudeAt(mercatorY(center[1]) + (y - HEIGHT / 2) / world)
    ]
  }

  private viewState() {
    const bounds = [
      ...this.unproject([0, HEIGHT]),
      ...this.unproject([WIDTH, 0])
    ]
    return { ...this.view, bounds }
  }
}

// Kept outside the module registry, which a restart of the app empties.
const shown = ((globalThis as { shownMaps?: StandInMap[] }).shownMaps ??= [])

const current = (): StandInMap => {
  const map = shown.at(-1)
  if (!map) throw new Error('No map is shown yet')
  return map
}

/** The map on the test's phone. Gestures change state, so wrap them in `act`. */
export const nativeMap = {
  isShown: (): boolean => shown.length > 0,
  view: () => current().view,
  /** Every move that the camera has made, oldest first. */
  moves: (): Props[] => current().moves,
  props: (): Props => current().props,
  sources: (): Props[] => [...current().sources.values()],
  /** As the native components got them, bottom first. */
  layers: (): Props[] => current().layers,
  /** The GeoJSON features that pass the layers whose id contains `idPart`, once a layer. */
  features: (idPart = ''): Feature[] =>
    current().drawn(layer => layer.id.includes(idPart)),
  tap: (lngLat: Pair) =>
    current().fire('onPress', { lngLat, point: current().project(lngLat) }),
  pan: (view: Partial<StandInMap['view']>): void =>
    current().easeTo(view, true),
  bundleAssets: (): void => {
    const folder = path.join(phone.folder('bundle'), 'map')
    if (!existsSync(folder)) symlinkSync(path.resolve('src/assets/map'), folder)
  }
}
