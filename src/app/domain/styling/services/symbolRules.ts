import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec'

import type { Style } from '/app/domain/styling/models/Style'
import { deviceLocale, t } from '/locales/translate'

/** One class of features. The map and the legend are both made from these. */
export interface SymbolRule {
  /** An index into the categories or classes, or one of the fixed rules. */
  key: number | 'other' | 'missing' | 'all'
  label: string
  color: string
  /** Multiplies the marker's size or the line's width. */
  scale: number
  visible: boolean
  /** The first rule whose test holds takes the feature. The last rule has none. */
  test: ExpressionSpecification | null
}

const SMALLEST = 0.5
const LARGEST = 2.6

/** With the fewest digits that still tell neighbouring breaks apart. */
const formatBreaks = (breaks: number[]): string[] => {
  const distinct = new Set(breaks).size
  for (let digits = 4; ; digits++) {
    const rounded = new Intl.NumberFormat(deviceLocale, {
      maximumSignificantDigits: digits
    })
    const whole = new Intl.NumberFormat(deviceLocale, {
      maximumFractionDigits: 0
    })
    const texts = breaks.map(value =>
      (Math.abs(value) >= 10 ** digits ? whole : rounded).format(value)
    )
    if (new Set(texts).size === distinct || digits === 17) return texts
  }
}

const missingRule = (
  { missing }: Style,
  field: string,
  scale: number
): SymbolRule => ({
  key: 'missing',
  label: t('styling.noValue'),
  scale,
  ...missing,
  test: ['!', ['has', field]]
})

const categoryRules = (style: Style, field: string): SymbolRule[] => [
  missingRule(style, field, 1),
  ...style.categories.map(({ value, ...look }, key): SymbolRule => ({
    key,
    ...look,
    scale: 1,
    test: ['==', ['get', field], value]
  })),
  {
    key: 'other',
    label: t('styling.other'),
    scale: 1,
    ...style.other,
    test: null
  }
]

const classRules = (style: Style, field: string): SymbolRule[] => {
  const [, ...uppers] = style.breaks
  const texts = formatBreaks(style.breaks)
  const bySize = style.varies === 'size'
  const last = uppers.length - 1

  return [
    missingRule(style, field, bySize ? SMALLEST : 1),
    ...uppers.map((upper, key): SymbolRule => ({
      key,
      label: [...new Set(texts.slice(key, key + 2))].join(' – '),
      color: bySize ? style.color : (style.ramp[key] ?? style.color),
      scale:
        bySize && last > 0 ? SMALLEST + ((LARGEST - SMALLEST) * key) / last : 1,
      visible: !style.hiddenClasses.includes(key),
      // Not `step`, which the native map works out in single precision.
      test: key === last ? null : ['<', ['to-number', ['get', field], 0], upper]
    }))
  ]
}

/** Takes an active style. */
export const symbolRules = (style: Style): SymbolRule[] => {
  if (style.field && style.renderer === 'categorized')
    return categoryRules(style, style.field)
  if (style.field && style.renderer === 'graduated')
    return classRules(style, style.field)
  return [
    {
      key: 'all',
      label: '',
      color: style.color,
      scale: 1,
      visible: true,
      test: null
    }
  ]
}

/** For a legend. "Other" and "No value" come last, and only where a feature has them. */
export const inReadingOrder = (
  rules: SymbolRule[],
  inUse: { other: boolean; missing: boolean } | null | undefined
): SymbolRule[] => [
  ...rules.filter(
    ({ key }) => key !== 'missing' && (key !== 'other' || inUse?.other)
  ),
  ...rules.filter(({ key }) => key === 'missing' && inUse?.missing)
]

type RuleChange = Partial<Pick<SymbolRule, 'color' | 'visible' | 'label'>>

export const changeRule = (
  style: Style,
  key: SymbolRule['key'],
  { label, ...look }: RuleChange
): Style => {
  if (key === 'all') return { ...style, color: look.color ?? style.color }
  if (key === 'other' || key === 'missing')
    return { ...style, [key]: { ...style[key], ...look } }
  if (style.renderer === 'categorized') {
    const categories = style.categories.map((category, index) =>
      index === key
        ? { ...category, ...look, label: label ?? category.label }
        : category
    )
    return { ...style, categories }
  }
  const hidden = !(look.visible ?? !style.hiddenClasses.includes(key))
  return {
    ...style,
    ...(style.varies === 'size'
      ? { color: look.color ?? style.color }
      : {
          ramp: style.ramp.map((color, index) =>
            index === key ? (look.color ?? color) : color
          )
        }),
    hiddenClasses: [
      ...style.hiddenClasses.filter(index => index !== key),
      ...(hidden ? [key] : [])
    ]
  }
}
