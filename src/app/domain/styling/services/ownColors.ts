import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { layerDatabase } from '/app/domain/layers/services'
import { activeStyle } from '/app/domain/styling/services/activeStyle'
import { FEATURE_TABLE } from '/geo/gpkg/layout'

const SAMPLE_ROWS = 200
const MOST_COLORS = 7

/** The fields that colour each feature as its file did. Empty when the style does that itself. */
export const ownColorFieldIds = (layer: FeatureLayer): string[] => {
  const { renderer, ownColors } = activeStyle(layer)
  return renderer === 'single' && ownColors
    ? [ownColors.fill, ownColors.marker, ownColors.stroke].filter(
        id => id !== null
      )
    : []
}

/** The main colours of the first features, for a swatch. */
export const readOwnColors = async (layer: FeatureLayer): Promise<string[]> => {
  const ids = ownColorFieldIds(layer)
  const database = await layerDatabase(layer)
  const rows = await database.query<Record<string, string | null>>(
    `SELECT ${ids.join()} FROM ${FEATURE_TABLE} LIMIT ${SAMPLE_ROWS}`
  )
  const colors = rows.flatMap(
    row =>
      ids
        .map(id => row[id] ?? '')
        .find(text => /^#([\da-f]{3}){1,2}$/i.test(text)) ?? []
  )
  return [...new Set(colors)].slice(0, MOST_COLORS)
}
