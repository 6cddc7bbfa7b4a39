import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import type { Style } from '/app/domain/styling/models/Style'
import { activeStyle } from '/app/domain/styling/services/activeStyle'
import { readLeftovers } from '/app/domain/styling/services/leftovers'
import {
  inReadingOrder,
  type SymbolRule,
  symbolRules
} from '/app/domain/styling/services/symbolRules'
import { useLayerQuery } from '/app/view/data'

/** The rules in reading order. */
export const useLegendRules = (
  layer: FeatureLayer
): { style: Style; rules: SymbolRule[] } => {
  const style = activeStyle(layer)
  const rules = symbolRules(style)
  const field = rules.length > 1 ? style.field : null
  const values =
    style.renderer === 'categorized'
      ? style.categories.map(({ value }) => value)
      : null
  const { data: inUse } = useLayerQuery(
    layer,
    ['leftovers', field, values],
    async signal =>
      field === null ? null : readLeftovers(layer, field, values, signal)
  )

  return { style, rules: inReadingOrder(rules, inUse) }
}
