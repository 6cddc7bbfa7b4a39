import { formatValue } from '/app/domain/collecting/services/formatValue'
import {
  type Category,
  MAX_CLASSES,
  MIN_CLASSES,
  type Renderer,
  type Style
} from '/app/domain/styling/models/Style'
import type { StyleField } from '/app/domain/styling/services/activeStyle'
import { rampColors, rampNamed } from '/app/domain/styling/services/ramps'
import {
  outlineFor,
  PLAIN_FILL_OPACITY
} from '/app/domain/styling/services/styleForNewLayer'
import { classBreaks } from '/geo/classify/breaks'
import type { Distribution } from '/geo/classify/distribution'
import { t } from '/locales/translate'

export const MAX_CATEGORIES = 100
/** More colours than this cannot be told apart, so the rarer values start under "Other". */
export const FIRST_CATEGORIES = 20

const STARTING_RAMPS: Partial<Record<Renderer, string>> = {
  categorized: 'bold',
  graduated: 'viridis',
  heatmap: 'heat'
}

/** Pale classes need a dark edge to show on a pale map. An outline that the user chose stays. */
const outlineForClasses = ({ color, outlineColor }: Style): Partial<Style> =>
  ['#ffffff', outlineFor(color)].includes(outlineColor)
    ? { outlineColor: '#3a3f4a', outlineWidth: 0.5 }
    : {}

/** A fresh start with another renderer; what it shares with the last one is kept. */
export const withRenderer = (style: Style, renderer: Renderer): Style => ({
  ...style,
  ...((renderer === 'categorized' || renderer === 'graduated') &&
    outlineForClasses(style)),
  renderer,
  rampName: STARTING_RAMPS[renderer] ?? style.rampName,
  rampReversed: false,
  method: style.method === 'manual' ? 'quantile' : style.method,
  // Classes must match their legend, which a see-through fill would not.
  fillOpacity:
    renderer !== 'single' && style.fillOpacity === PLAIN_FILL_OPACITY
      ? 1
      : style.fillOpacity
})

export const recolor = (style: Style): Style => {
  const categoryColors = rampColors(style, style.categories.length)
  return {
    ...style,
    ramp: rampColors(style, Math.max(0, style.breaks.length - 1)),
    categories: style.categories.map((category, index) => ({
      ...category,
      color: categoryColors[index] ?? category.color
    }))
  }
}

export const withClasses = (
  style: Style,
  distribution: Distribution | null
): Style => {
  const method = style.method === 'manual' ? 'quantile' : style.method
  const breaks = distribution
    ? classBreaks(distribution, method, style.classes)
    : []
  return recolor({ ...style, method, breaks, hiddenClasses: [] })
}

/** Null where the break would not lie between its neighbours. */
export const withBreak = (
  style: Style,
  index: number,
  value: number
): Style | null => {
  const breaks = style.breaks.map((old, at) => (at === index ? value : old))
  const isLastPair = (at: number): boolean => at === breaks.length - 1
  const ascends = breaks.every(
    (now, at) =>
      now > (breaks[at - 1] ?? -Infinity) ||
      (isLastPair(at) && now === breaks[at - 1])
  )
  const classes = Math.min(
    MAX_CLASSES,
    Math.max(MIN_CLASSES, breaks.length - 1)
  )
  return ascends ? { ...style, method: 'manual', breaks, classes } : null
}

const byValue = (a: Category['value'], b: Category['value']): number =>
  typeof a === 'string' || typeof b === 'string'
    ? String(a).localeCompare(String(b))
    : Number(a) - Number(b)

/** Gives each value that has no category one in an unused colour, and leaves the others alone. */
export const withValues = (
  style: Style,
  field: StyleField,
  values: Category['value'][]
): Style => {
  const known = new Set(style.categories.map(({ value }) => value))
  const added = [...new Set(values)]
    .filter(value => !known.has(value))
    .slice(0, MAX_CATEGORIES - known.size)
  if (added.length === 0) return style

  const used = new Set(style.categories.map(({ color }) => color))
  const { kind, colorAt } = rampNamed(style.rampName)
  const palette = kind === 'qualitative' ? colorAt : rampNamed('bold').colorAt
  const unused = Array.from({ length: MAX_CATEGORIES }, (_, index) =>
    palette(index, MAX_CATEGORIES)
  ).filter(color => !used.has(color))
  const categories = added.sort(byValue).map((value, index) => ({
    value,
    label: formatValue(field.type, value) || t('styling.emptyText'),
    color: unused[index] ?? style.color,
    visible: true
  }))
  return { ...style, categories: [...style.categories, ...categories] }
}

/** The end classes take whatever lies beyond them, so their labels must say so. */
export const withRangeOver = (style: Style, values: number[]): Style => {
  const [first, ...rest] = style.breaks
  const last = rest.pop()
  if (first === undefined || last === undefined) return style
  const min = values.reduce((least, value) => Math.min(least, value), first)
  const max = values.reduce((most, value) => Math.max(most, value), last)
  return min === first && max === last
    ? style
    : { ...style, breaks: [min, ...rest, max] }
}
