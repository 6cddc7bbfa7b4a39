import {
  activeStyle,
  type StyledLayer
} from '/app/domain/styling/services/activeStyle'
import {
  type SymbolRule,
  symbolRules
} from '/app/domain/styling/services/symbolRules'
import { textSql } from '/app/domain/table/services/expression/spelling'

const literal = (value: string | number | boolean): string =>
  typeof value === 'string' ? textSql(value) : String(Number(value))

/** A condition that the features of the shown classes meet; null when none is hidden. */
export const shownClassesSql = (layer: StyledLayer): string | null => {
  const style = activeStyle(layer)
  const rules = symbolRules(style)
  if (rules.every(({ visible }) => visible)) return null

  const testSql = ({ key, test }: SymbolRule): string => {
    if (key === 'missing') return `${style.field} IS NULL`
    if (!test || typeof key !== 'number') return '1'
    const category = style.renderer === 'categorized' && style.categories[key]
    return category
      ? `${style.field} = ${literal(category.value)}`
      : `${style.field} < ${style.breaks[key + 1]}`
  }
  return `CASE ${rules.map(rule => `WHEN ${testSql(rule)} THEN ${Number(rule.visible)}`).join(' ')} END`
}

/** Null when there is no condition. A line break ends a comment that a filter may close with. */
export const allOf = (
  ...conditions: (string | null | undefined)[]
): string | null =>
  conditions.flatMap(sql => (sql ? `(${sql}\n)` : [])).join(' AND ') || null
