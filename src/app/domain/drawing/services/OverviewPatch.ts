import type { Overview } from '/app/domain/drawing/models/Overview'
import type { Picture } from '/app/domain/drawing/models/Picture'
import { changedFeatureIds } from '/app/domain/features/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'

import { ExactSource } from './ExactSource'

/** More edits than this wait for a new overview. */
export const PATCH_LIMIT = 1000

/** The edits made since an overview was cut, which are drawn over it. */
export class OverviewPatch {
  private readonly source = new ExactSource()
  private known: { since: number; until: number; ids: number[] | null } | null =
    null

  /** Null when there are too many. */
  async changedIds(
    layer: FeatureLayer,
    { revision: since }: Overview
  ): Promise<number[] | null> {
    const until = layer.table.revision
    if (this.known?.since !== since || this.known.until !== until) {
      const ids =
        since === until
          ? []
          : await changedFeatureIds(layer, since, PATCH_LIMIT)
      this.known = { since, until, ids }
    }
    return this.known.ids
  }

  async draw(
    layer: FeatureLayer,
    overview: Overview,
    zoom: number
  ): Promise<Picture['patch']> {
    const ids = await this.changedIds(layer, overview)
    const isDrawn =
      ids &&
      ids.length > 0 &&
      (await this.source.load(layer, overview.recipe, { ids }))
    return isDrawn ? { ids, data: this.source.dataAt(zoom) } : null
  }
}
