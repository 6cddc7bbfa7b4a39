import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec'

import type { Style } from '/app/domain/styling/models/Style'
import type { StyledLayer } from '/app/domain/styling/services/activeStyle'
import type { SymbolRule } from '/app/domain/styling/services/symbolRules'
import type { DrawnProperties } from '/geo/drawing/drawnFeature'

export type Expression = ExpressionSpecification

/** What each kind of map layer is built from. */
export interface DrawingPlan {
  layer: StyledLayer
  style: Style
  rules: SymbolRule[]
  /** The id, source layer, zoom range and filter of one map layer. */
  base: (
    name: string,
    takes: Expression,
    zoomRange?: [number, number]
  ) => {
    id: string
    minzoom: number
    maxzoom: number
    filter: Expression
  }
}

const NATIVE_TYPES = { point: 'Point', line: 'LineString', polygon: 'Polygon' }

export const isShape = (family: keyof typeof NATIVE_TYPES): Expression => [
  'all',
  ['!', ['has', 'role']],
  [
    'match',
    ['geometry-type'],
    [NATIVE_TYPES[family], `Multi${NATIVE_TYPES[family]}`],
    true,
    false
  ]
]

export const hasRole = (
  role: NonNullable<DrawnProperties['role']>
): Expression => ['==', ['get', 'role'], role]

export const FEATURE_COUNT: Expression = [
  'to-number',
  ['coalesce', ['get', 'count'], 1]
]

/** One value for each rule, or a constant where they agree, which is cheaper to draw and to change. */
export const byRule = <Value extends string | number | boolean>(
  rules: SymbolRule[],
  valueOf: (rule: SymbolRule) => Value
): Value | Expression => {
  const [first, ...others] = new Set(rules.map(valueOf))
  if (first !== undefined && others.length === 0) return first
  return [
    'case',
    ...rules.flatMap(rule =>
      rule.test ? [rule.test, valueOf(rule)] : [valueOf(rule)]
    )
  ] as Expression
}

/** The colour that a file gave each feature, where the style keeps those. */
export const ownColor = (
  { style }: DrawingPlan,
  part: 'fill' | 'stroke' | 'marker',
  otherwise: string
): Expression | null => {
  const field = style.renderer === 'single' && style.ownColors?.[part]
  return field
    ? ['to-color', ['coalesce', ['get', field], otherwise], otherwise]
    : null
}

/** The line width or fill opacity that a file gave each feature, held between 0 and `most`. */
export const ownNumber = (
  { style }: DrawingPlan,
  part: 'width' | 'fillOpacity',
  otherwise: number,
  most: number
): Expression | null => {
  const field = style.renderer === 'single' && style.ownColors?.[part]
  return field
    ? ['max', 0, ['min', most, ['number', ['get', field], otherwise]]]
    : null
}

export const symbolColor = (
  plan: DrawingPlan,
  part: 'fill' | 'stroke' | 'marker'
): string | Expression =>
  ownColor(plan, part, plan.style.color) ??
  byRule(plan.rules, rule => rule.color)

/** The zoom at which evenly spread features would lie `spacing` points apart. */
export const zoomForSpacing = (
  { extent, table }: StyledLayer,
  spacing: number
): number => {
  if (!extent) return 0
  const [west, south, east, north] = extent
  const width = (east >= west ? east - west : east - west + 360) / 360
  const height =
    (north - south) /
    360 /
    Math.max(0.1, Math.cos(((north + south) * Math.PI) / 360))
  const area = Math.max(width * height, Math.max(width, height) ** 2 / 16)
  if (area === 0) return 0
  return Math.min(
    22,
    Math.log2(
      spacing / (512 * Math.sqrt(area / Math.max(1, table.featureCount)))
    )
  )
}
