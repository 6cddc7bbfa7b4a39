import type { Recipe } from '/app/domain/drawing/models/Recipe'
import { changedFeatureIds } from '/app/domain/features/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { exactFeatures, zoomSignature } from '/geo/drawing/exactFeatures'
import type { ExactShape } from '/geo/drawing/exactShape'
import type { Box } from '/geo/types'
import type { MapData } from '/libs/map/types'

import {
  listShapes,
  readShapes,
  type Scope,
  type ShapeEntry
} from './readShapes'
import { serves } from './recipes'

/** More than this is left to the overview, apart from a few shapes, which zooming in cannot make fewer. */
const LIMIT = { features: 20_000, bytes: 8_000_000, alwaysFeatures: 4 }

interface Loaded {
  recipe: Recipe
  revision: number
  scope: Scope
  /** In draw order. */
  shapes: ExactShape[]
}

const isTooMuch = (entries: ShapeEntry[], share: number): boolean =>
  entries.length > share * LIMIT.features ||
  (entries.length > LIMIT.alwaysFeatures &&
    entries.reduce((sum, { bytes }) => sum + bytes, 0) > share * LIMIT.bytes)

/** Exact features from SQLite. After a pan or an edit it reads only those that it does not hold. */
export class ExactSource {
  private loaded: Loaded | null = null
  private drawn: {
    from: Loaded
    zoom: number
    signature: number
    data: MapData
  } | null = null

  /** The box that it holds; null for none, or for the whole layer. */
  get box(): Box | null {
    return this.loaded && 'box' in this.loaded.scope
      ? this.loaded.scope.box
      : null
  }

  isCurrent(layer: FeatureLayer, recipe: Recipe): boolean {
    return (
      this.loaded?.revision === layer.table.revision &&
      serves(this.loaded.recipe, recipe)
    )
  }

  /** False, with nothing changed, when the scope holds too much to draw exactly in this `share` of the limit. */
  async load(
    layer: FeatureLayer,
    wanted: Recipe,
    scope: Scope,
    share = 1
  ): Promise<boolean> {
    const { loaded } = this
    if (
      this.isCurrent(layer, wanted) &&
      JSON.stringify(loaded?.scope) === JSON.stringify(scope)
    )
      return true

    const most = Math.floor(share * LIMIT.features)
    const entries = await listShapes(layer, wanted, scope, most + 1)
    if (isTooMuch(entries, share)) return false

    const isReusable = loaded !== null && serves(loaded.recipe, wanted)
    const recipe = isReusable ? loaded.recipe : wanted
    const known = isReusable
      ? await this.unchangedShapes(layer, loaded)
      : new Map<number, ExactShape>()
    const missing = entries.filter(({ id }) => !known.has(id))
    for (const shape of await readShapes(layer, recipe, missing))
      known.set(shape.id, shape)

    const ids = [...new Set(entries.map(({ id }) => id))].sort((a, b) => a - b)
    const shapes = ids.flatMap(id => known.get(id) ?? [])
    this.loaded = { recipe, revision: layer.table.revision, scope, shapes }
    return true
  }

  /** The same object for as long as it would hold the same features, so that the map keeps it. */
  dataAt(exactZoom: number): MapData {
    const { loaded, drawn } = this
    if (!loaded) throw new Error('No features have been loaded')
    const zoom = Math.floor(exactZoom)
    if (drawn?.from === loaded && drawn.zoom === zoom) return drawn.data

    const view = { needs: loaded.recipe.needs, zoom, box: this.box }
    const signature = zoomSignature(loaded.shapes, view)
    const data: MapData =
      drawn?.from === loaded && drawn.signature === signature
        ? drawn.data
        : {
            type: 'geojson',
            features: {
              type: 'FeatureCollection',
              features: exactFeatures(loaded.shapes, view)
            }
          }
    this.drawn = { from: loaded, zoom, signature, data }
    return data
  }

  private async unchangedShapes(
    layer: FeatureLayer,
    { revision, shapes }: Loaded
  ): Promise<Map<number, ExactShape>> {
    const changed =
      revision === layer.table.revision
        ? []
        : await changedFeatureIds(layer, revision)
    const known = new Map(changed ? shapes.map(shape => [shape.id, shape]) : [])
    for (const id of changed ?? []) known.delete(id)
    return known
  }
}
