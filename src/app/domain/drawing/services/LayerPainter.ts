import type { Overview } from '/app/domain/drawing/models/Overview'
import type { DrawingStatus, Picture } from '/app/domain/drawing/models/Picture'
import type { Recipe } from '/app/domain/drawing/models/Recipe'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { boxHolds, padBox } from '/geo/drawing/viewBoxes'
import type { MapData, Viewport } from '/libs/map/types'

import { chooseOverview, fulfils, reaches } from './chooseOverview'
import { type Room, roomAlone } from './crowding'
import { ExactSource } from './ExactSource'
import { OverviewKeeper } from './OverviewKeeper'
import { OverviewPatch, PATCH_LIMIT } from './OverviewPatch'
import { recipeOf, serves } from './recipes'
import { shownClassesSql } from './shownClasses'

/** As shares of the view: how far around it features are read, and how near the edge it may come. */
const READ_MARGIN = 0.4
const LEAST_MARGIN = 0.1
/** Edits come in bursts, so a recut for them waits for a pause. */
const RECUT_PAUSE_MS = 1500

export interface PainterListeners {
  onPicture: (picture: Picture) => void
  onStatus: (status: DrawingStatus) => void
}

interface Wanted {
  layer: FeatureLayer
  room: Room
  recipe: Recipe
  viewport: Viewport
}

/** Keeps one layer's picture right as the layer changes and the map moves. It does nothing in between. */
export class LayerPainter {
  private layer: FeatureLayer | null = null
  private room: Room = { isWhole: false, sharers: 1 }
  private viewport: Viewport | null = null
  private picture: Picture | null = null
  private error: unknown = null
  private isBehind = false
  private isStale = false
  private isWorking = false
  private isClosed = false
  /** The last view that held too much to draw exactly. */
  private tooDense: (Wanted & { share: number }) | null = null
  private recutTimer?: ReturnType<typeof setTimeout>

  private readonly exact = new ExactSource()
  private readonly patch = new OverviewPatch()
  private readonly keeper = new OverviewKeeper({
    onChange: () => this.refresh(),
    onProgress: () => this.report()
  })

  constructor(private readonly listeners: PainterListeners) {}

  setLayer(layer: FeatureLayer, room = roomAlone(layer)): void {
    this.layer = layer
    this.room = room
    // Looked for while the map starts. A failure shows when they are needed.
    if (!room.isWhole) this.keeper.open(layer).catch(() => undefined)
    // A new colour shows at once, whatever is being read.
    if (this.picture) this.show(this.picture)
    this.refresh()
  }

  setViewport(viewport: Viewport): void {
    this.viewport = viewport
    this.refresh()
  }

  retry(): void {
    this.keeper.forgetFailure()
    this.refresh()
  }

  close(): void {
    this.isClosed = true
    clearTimeout(this.recutTimer)
    this.keeper.stop()
  }

  private refresh(): void {
    this.isStale = true
    if (!this.isWorking) void this.work()
  }

  private async work(): Promise<void> {
    this.isWorking = true
    while (this.isStale && !this.isClosed && this.layer && this.viewport) {
      this.isStale = false
      try {
        await this.paint({
          layer: this.layer,
          room: this.room,
          recipe: recipeOf(this.layer),
          viewport: this.viewport
        })
        this.error = null
      } catch (error) {
        this.error = error
      }
    }
    this.isWorking = false
    this.report()
  }

  private async paint(wanted: Wanted): Promise<void> {
    const { layer, room, recipe, viewport } = wanted
    const { zoom } = viewport.camera
    if (room.isWhole && (await this.exact.load(layer, recipe, { box: null }))) {
      this.isBehind = false
      return this.show({
        layer,
        recipe,
        data: this.exact.dataAt(zoom),
        patch: null
      })
    }

    await this.keeper.open(layer)
    const plan = { recipe, classSql: shownClassesSql(layer) }
    const overview = chooseOverview(this.keeper.overviews, plan, zoom)
    const changed = overview && (await this.patch.changedIds(layer, overview))
    if (this.isClosed) return
    const isCloseUp =
      zoom >= ((overview ?? this.keeper.overviews[0])?.exactZoom ?? 0)
    const isRight = !!overview && !!changed && fulfils(overview, plan)
    const firstZoom =
      isRight && (isCloseUp || reaches(overview, zoom))
        ? null
        : isCloseUp
          ? 0
          : Math.floor(zoom)
    const cut = (): void =>
      this.keeper.cut({ ...plan, layer, firstZoom, sharers: room.sharers })
    this.isBehind = !isRight || !overview.isComplete
    if (this.isBehind) cut()
    else this.keeper.settle(plan)

    const { box } = this.exact
    const isCovered = box !== null && boxHolds(box, viewport.bounds)
    // The overview fills the view while exact features are on their way.
    if (overview && !(isCloseUp && isCovered))
      await this.showOverview(wanted, overview)
    // Until its first overview comes, nothing says how far out exact features would be too many.
    const share = overview || this.keeper.failure ? 1 : 1 / room.sharers
    const isExact = isCloseUp && (await this.showExact(wanted, share))
    if (overview && isCloseUp && isCovered && !isExact)
      await this.showOverview(wanted, overview)

    // Close up the overview is not seen, so a day's collecting costs no cuts.
    clearTimeout(this.recutTimer)
    if (
      changed &&
      changed.length > (isExact ? PATCH_LIMIT / 2 : 0) &&
      !this.isClosed
    ) {
      this.recutTimer = setTimeout(cut, RECUT_PAUSE_MS)
    }
  }

  private async showExact(wanted: Wanted, share: number): Promise<boolean> {
    const { layer, recipe, viewport } = wanted
    const { tooDense } = this
    const { box: held } = this.exact
    const isHopeless =
      tooDense?.layer === layer &&
      tooDense.share >= share &&
      viewport.camera.zoom < tooDense.viewport.camera.zoom + 0.5 &&
      boxHolds(padBox(viewport.bounds, READ_MARGIN), tooDense.viewport.bounds)
    if (isHopeless) return false

    const isRoomy =
      held !== null && boxHolds(held, padBox(viewport.bounds, LEAST_MARGIN))
    const box = isRoomy ? held : padBox(viewport.bounds, READ_MARGIN)
    const isLoaded = await this.exact.load(layer, recipe, { box }, share)
    this.tooDense = isLoaded ? null : { ...wanted, share }
    if (isLoaded)
      this.show({
        layer,
        recipe,
        data: this.exact.dataAt(viewport.camera.zoom),
        patch: null
      })
    return isLoaded
  }

  private async showOverview(
    { layer, viewport }: Wanted,
    overview: Overview
  ): Promise<void> {
    const patch = await this.patch.draw(layer, overview, viewport.camera.zoom)
    const shown = this.picture?.data
    const data: MapData =
      shown?.type === 'archive' && shown.path === overview.path
        ? shown
        : { type: 'archive', path: overview.path, content: 'vector' }
    this.keeper.shown = overview
    this.show({ layer, recipe: overview.recipe, data, patch })
  }

  private show(next: Picture): void {
    const { picture, layer: latest } = this
    const layer =
      latest && serves(next.recipe, recipeOf(latest)) ? latest : next.layer
    const isSame =
      picture?.layer === layer &&
      picture.data === next.data &&
      picture.patch?.data === next.patch?.data
    this.picture = { ...next, layer }
    if (!isSame && !this.isClosed) this.listeners.onPicture(this.picture)
  }

  private report(): void {
    if (this.isClosed) return
    const error =
      this.error ?? (this.isBehind ? this.keeper.failure?.error : null)
    if (error) this.listeners.onStatus({ state: 'failed', error })
    else if (this.isBehind || !this.picture) {
      this.listeners.onStatus({
        state: 'preparing',
        progress: this.keeper.cutting?.progress ?? null
      })
    } else this.listeners.onStatus({ state: 'ready' })
  }
}
