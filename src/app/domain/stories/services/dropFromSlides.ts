import { SLIDE_KIND } from '/app/domain/stories/models/Slide'
import type { Statement } from '/libs/database/types'

const LAYER_IDS = "json_each(record, '$.visibleLayerIds')"

/** Takes a layer off every slide, in the transaction that removes it. */
export const dropFromSlides = (layerId: string): Statement => ({
  sql: `UPDATE items SET record = json_set(record, '$.visibleLayerIds',
          json((SELECT json_group_array(value) FROM ${LAYER_IDS} WHERE value <> ?)))
        WHERE kind = ? AND ? IN (SELECT value FROM ${LAYER_IDS})`,
  params: [layerId, SLIDE_KIND, layerId]
})
