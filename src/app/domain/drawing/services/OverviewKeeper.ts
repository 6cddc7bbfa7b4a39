import type { Overview } from '/app/domain/drawing/models/Overview'
import type { Recipe } from '/app/domain/drawing/models/Recipe'
import type { FeatureLayer, Field } from '/app/domain/layers/models/Layer'
import { layerJobFile } from '/app/domain/layers/services'
import type { StagedOverview } from '/engine/jobs/types/drawing'
import { UserError } from '/errors/UserError'
import { PLAIN_NEEDS } from '/geo/drawing/drawnFeature'
import { neededFields } from '/geo/drawing/drawnValues'
import { isSmallLayer } from '/geo/drawing/limits'
import { throwIfCancelled } from '/libs/async/cancellable'
import { delay } from '/libs/async/delay'
import { createQueue } from '/libs/async/queue'
import { engine } from '/libs/engine'

import { fulfils, type OverviewPlan } from './chooseOverview'
import { importPictureSettled } from './importPictures'
import { listOverviews, pruneOverviews, storeOverview } from './overviewFiles'
import { allOf } from './shownClasses'

/** While a slider is dragged, only the value at which it rests is cut. */
const RESTART_MS = 200
const MOST_SPARE_FIELDS = 24
/** More layers than this switch to exact geometry closer up, so that together they hold as much. */
const UNCROWDED_LAYERS = 3

/** One layer is cut at a time, so that a project of many stays within a phone's memory. */
const inTurn = createQueue()

export interface CutRequest extends OverviewPlan {
  layer: FeatureLayer
  /** Asks for an early archive up to this zoom, when the map has nothing right to show. */
  firstZoom: number | null
  /** How many layers on the map are drawn from overviews. */
  sharers: number
}

interface Cutting extends CutRequest {
  abort: AbortController
  progress: number | null
}

/** A layer's overviews: those on disk, and the one that the engine is cutting. */
export class OverviewKeeper {
  /** The newest first. */
  overviews: Overview[] = []
  /** Spared when older ones are deleted. */
  shown: Overview | null = null
  cutting: Cutting | null = null
  /** A cut that failed is not tried again for the same recipe and revision. */
  failure: (CutRequest & { error: unknown }) | null = null

  private opening: Promise<void> | null = null
  private readonly storing = createQueue()

  constructor(
    private readonly listeners: { onChange: () => void; onProgress: () => void }
  ) {}

  open(layer: FeatureLayer): Promise<void> {
    return (this.opening ??= (async () => {
      this.overviews = await listOverviews(layer)
      if (this.overviews.length > 0) return
      await importPictureSettled(layer)
      this.overviews = await listOverviews(layer)
    })())
  }

  /** Lets a cut that will serve run on, and ends one that will not. */
  cut(request: CutRequest): void {
    const { cutting, failure } = this
    const hasFailed =
      failure?.layer.table.revision === request.layer.table.revision &&
      fulfils(failure, request)
    if (hasFailed || (cutting && fulfils(cutting, request))) return

    this.stop()
    const next: Cutting = {
      ...request,
      abort: new AbortController(),
      progress: null
    }
    this.cutting = next
    this.failure = null
    void (cutting ? delay(RESTART_MS) : Promise.resolve())
      .then(() => inTurn(() => this.run(next)))
      // The system ends the engine when memory is short, as while the camera is open.
      .catch((error: unknown) => {
        if (
          !(error instanceof UserError) ||
          error.key !== 'platform.engineStopped'
        )
          throw error
        return inTurn(() => this.run(next))
      })
      .catch((error: unknown) => {
        if (!next.abort.signal.aborted) this.failure = { ...request, error }
      })
      .then(() => {
        if (this.cutting === next) this.cutting = null
        this.listeners.onChange()
      })
  }

  /** Ends a cut for a style that has been undone. */
  settle(plan: OverviewPlan): void {
    if (this.cutting && !fulfils(this.cutting, plan)) this.stop()
  }

  forgetFailure(): void {
    this.failure = null
    if (this.overviews.length === 0) this.opening = null
  }

  stop(): void {
    this.cutting?.abort.abort()
    this.cutting = null
  }

  private async run(cutting: Cutting): Promise<void> {
    const { layer, recipe, classSql, firstZoom, sharers } = cutting
    const { signal } = cutting.abort
    throwIfCancelled(signal)
    const { revision, ...file } = await layerJobFile(layer)
    const keep = (
      staged: StagedOverview,
      spareRecipe?: Recipe
    ): Promise<void> =>
      this.storing(async () => {
        throwIfCancelled(signal)
        const serial = (this.overviews[0]?.serial ?? 0) + 1
        const origin = {
          recipe: spareRecipe ?? recipe,
          classSql,
          isSpare: !!spareRecipe,
          revision,
          serial
        }
        const overview = await storeOverview(layer, staged, origin, 'move')
        const { shown } = this
        this.overviews = [overview, ...this.overviews]
        this.listeners.onChange()
        this.overviews = await pruneOverviews(layer, this.overviews, shown)
      })

    const { crs, fields, featureCount } = layer.table
    const { complete, spare } = await engine.run(
      'cutOverview',
      [file],
      {
        crs,
        featureCount,
        firstZoom,
        exactCapacity: Math.min(1, UNCROWDED_LAYERS / sharers),
        needs: recipe.needs,
        fields: neededFields(recipe.needs, fields),
        filterSql: allOf(recipe.filterSql, classSql),
        spareFields: this.spareFields(cutting, revision)
      },
      {
        signal,
        // If the early archive cannot be stored, nor can the complete one, which reports why.
        onEvent: first => void keep(first).catch(() => undefined),
        onProgress: progress => {
          cutting.progress = progress
          this.listeners.onProgress()
        }
      }
    )
    await keep(complete)
    if (spare) {
      await keep(spare.overview, {
        ...recipe,
        needs: { ...PLAIN_NEEDS, fieldIds: spare.fieldIds }
      })
    }
  }

  /** None when the layer is quick to cut again or has a spare overview that is up to date, or this cut leaves classes out. */
  private spareFields(
    { layer, recipe, classSql }: CutRequest,
    revision: number
  ): Field[] {
    const hasSpare = this.overviews.some(
      own =>
        own.isSpare &&
        own.revision === revision &&
        own.recipe.filterSql === recipe.filterSql
    )
    return hasSpare || classSql !== null || isSmallLayer(layer.table)
      ? []
      : layer.table.fields
          .filter(({ type }) => type !== 'json' && type !== 'binary')
          .slice(0, MOST_SPARE_FIELDS)
  }
}
