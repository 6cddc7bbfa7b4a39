import type { Overview } from '/app/domain/drawing/models/Overview'
import type { Recipe } from '/app/domain/drawing/models/Recipe'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { layerJobFile } from '/app/domain/layers/services'
import type { StagedOverview } from '/engine/jobs/types/drawing'
import { neededFields } from '/geo/drawing/drawnValues'
import { throwIfCancelled } from '/libs/async/cancellable'
import { delay } from '/libs/async/delay'
import { createQueue } from '/libs/async/queue'
import { engine } from '/libs/engine'

import { importPictureSettled } from './importPictures'
import { listOverviews, pruneOverviews, storeOverview } from './overviewFiles'
import { serves } from './recipes'

/** While a slider is dragged, only the value at which it rests is cut. */
const RESTART_MS = 200

/** One layer is cut at a time, so that a project of many stays within a phone's memory. */
const inTurn = createQueue()

export interface CutRequest {
  layer: FeatureLayer
  recipe: Recipe
  /** Asks for an early archive up to this zoom, when the map has nothing right to show. */
  firstZoom: number | null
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

  bestFor(recipe: Recipe): Overview | null {
    const fitting = this.overviews.filter(overview =>
      serves(overview.recipe, recipe)
    )
    const revision = Math.max(...fitting.map(overview => overview.revision))
    const latest = fitting.filter(overview => overview.revision === revision)
    return latest.find(({ isComplete }) => isComplete) ?? latest[0] ?? null
  }

  /** Lets a cut that will serve run on, and ends one that will not. */
  cut(request: CutRequest): void {
    const { cutting, failure } = this
    const { layer, recipe } = request
    if (cutting && serves(cutting.recipe, recipe)) return
    if (
      failure?.layer.table.revision === layer.table.revision &&
      serves(failure.recipe, recipe)
    )
      return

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
      .catch((error: unknown) => {
        if (!next.abort.signal.aborted) this.failure = { ...request, error }
      })
      .then(() => {
        if (this.cutting === next) this.cutting = null
        this.listeners.onChange()
      })
  }

  /** Ends a cut for a style that has been undone. */
  settle(recipe: Recipe): void {
    if (this.cutting && !serves(this.cutting.recipe, recipe)) this.stop()
  }

  stop(): void {
    this.cutting?.abort.abort()
    this.cutting = null
  }

  private async run(cutting: Cutting): Promise<void> {
    const { layer, recipe, firstZoom } = cutting
    const { signal } = cutting.abort
    throwIfCancelled(signal)
    const { revision, ...file } = await layerJobFile(layer)
    const keep = (staged: StagedOverview): Promise<void> =>
      this.storing(async () => {
        throwIfCancelled(signal)
        const serial = (this.overviews[0]?.serial ?? 0) + 1
        const overview = await storeOverview(
          layer,
          staged,
          { recipe, revision, serial },
          'move'
        )
        const shown = this.shown
        this.overviews = [overview, ...this.overviews]
        this.listeners.onChange()
        this.overviews = await pruneOverviews(layer, this.overviews, shown)
      })

    const { crs, fields, featureCount } = layer.table
    const params = {
      ...recipe,
      crs,
      featureCount,
      firstZoom,
      fields: neededFields(recipe.needs, fields)
    }
    const complete = await engine.run('cutOverview', [file], params, {
      signal,
      // If the early archive cannot be stored, nor can the complete one, which reports why.
      onEvent: first => void keep(first).catch(() => undefined),
      onProgress: progress => {
        cutting.progress = progress
        this.listeners.onProgress()
      }
    })
    await keep(complete)
  }
}
