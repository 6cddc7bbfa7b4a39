import type { Feature, FeatureCollection } from 'geojson'

import { DRAWN_SOURCE_LAYER } from '/geo/drawing/drawnFeature'
import { propertyReader } from '/geo/drawing/drawnValues'
import { exactFeatures, zoomSignature } from '/geo/drawing/exactFeatures'
import { type ExactShape, toExactShape } from '/geo/drawing/exactShape'
import { boxHolds, padBox } from '/geo/drawing/viewBoxes'
import type { FieldValue } from '/geo/fields'
import { longitudeNear } from '/geo/geometry/longitude'
import { boundingBox } from '/geo/geometry/positions'
import type { Box, Geometry } from '/geo/types'
import type { MapLayer, MapSource, Viewport } from '/libs/map/types'

import type { FeatureData } from './document'
import { readJsonPart } from './files'

type Values = Record<string, FieldValue>
export type PageFeature = Feature<Geometry, Values | null> & { id: number }
type Drawn = Pick<MapSource, 'data' | 'layers'>

/** A view that holds more, as a tilted one may, stays on the overview. */
const MOST_EXACT = 40_000
const VIEW_PADDING = 0.25

/** The view's west may lie east of its east, across the antimeridian. */
const meets = ([west, south, east, north]: Box, box: Box): boolean => {
  const width = east - west + (east < west ? 360 : 0)
  const centre = west + width / 2
  const offset = longitudeNear((box[0] + box[2]) / 2, centre) - centre
  return (
    box[1] <= north &&
    box[3] >= south &&
    Math.abs(offset) <= (width + box[2] - box[0]) / 2
  )
}

/** One layer's features, drawn as the app draws them: exactly, or far out from an overview. */
export class PageFeatures {
  private reading?: Promise<{ feature: PageFeature; box: Box }[]>
  private held?: {
    box: Box | null
    shapes: ExactShape[]
    signature?: number
    drawn?: Drawn
  }
  private readonly far: Drawn | undefined

  constructor(
    private readonly data: FeatureData,
    private readonly layers: MapLayer[]
  ) {
    this.far = data.overview && {
      data: { type: 'archive', path: data.overview.part, content: 'vector' },
      layers: layers.map(layer => ({
        ...layer,
        'source-layer': DRAWN_SOURCE_LAYER
      }))
    }
  }

  async find(id: number): Promise<PageFeature | undefined> {
    return (await this.read()).find(({ feature }) => feature.id === id)?.feature
  }

  async drawnIn({ camera, bounds }: Viewport): Promise<Drawn> {
    const { far, data, layers } = this
    if (far && camera.zoom < (data.overview?.exactZoom ?? 0)) return far

    const all = await this.read()
    if (!this.held || (this.held.box && !boxHolds(this.held.box, bounds))) {
      const box = far ? padBox(bounds, VIEW_PADDING) : null
      const near = box ? all.filter(entry => meets(box, entry.box)) : all
      if (far && near.length > MOST_EXACT) return far
      this.held = {
        box,
        shapes: this.shapesOf(near.map(({ feature }) => feature))
      }
    }

    const { held } = this
    const view = {
      needs: data.needs,
      zoom: Math.floor(camera.zoom),
      box: held.box
    }
    const signature = zoomSignature(held.shapes, view)
    if (!held.drawn || held.signature !== signature) {
      const features = exactFeatures(held.shapes, view)
      held.signature = signature
      held.drawn = {
        layers,
        data: {
          type: 'geojson',
          features: { type: 'FeatureCollection', features }
        }
      }
    }
    return held.drawn
  }

  private shapesOf(features: PageFeature[]): ExactShape[] {
    const propertiesOf = propertyReader(this.data.needs, this.data.fields)
    return features.flatMap(
      ({ id, geometry, properties }) =>
        toExactShape(
          id,
          geometry,
          propertiesOf(field => properties?.[field.id] ?? null)
        ) ?? []
    )
  }

  /** A large layer is not parsed until it is tapped or seen close up. */
  private read(): NonNullable<typeof this.reading> {
    return (this.reading ??= readJsonPart<FeatureCollection<Geometry | null>>(
      this.data.part
    ).then(({ features }) =>
      features.flatMap((feature, index) => {
        const box = feature.geometry && boundingBox(feature.geometry)
        if (typeof feature.id !== 'number') feature.id = index
        return box ? { feature: feature as PageFeature, box } : []
      })
    ))
  }
}
