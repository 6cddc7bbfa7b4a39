import type { MapLayer } from './types'

const COMPARISONS: unknown[] = ['==', '!=', '<', '<=', '>', '>=']

const isRounded = (value: unknown): value is number =>
  typeof value === 'number' &&
  Math.fround(value) !== value &&
  Number.isFinite(Math.fround(value))

/** Three floats hold all the digits of a double, and the map adds them in double precision. */
const asSum = (value: number): unknown[] => {
  const high = Math.fround(value)
  const middle = Math.fround(value - high)
  return ['+', high, middle, Math.fround(value - high - middle)]
}

const exactMatch = ([input, ...rest]: unknown[]): unknown[] => {
  const otherwise = exact(rest.at(-1))
  const branches = rest
    .slice(0, -1)
    .flatMap((labels, index) =>
      index % 2 === 0
        ? [labels].flat().map(label => [label, exact(rest[index + 1])])
        : []
    )
  if (!branches.some(([label]) => isRounded(label)))
    return ['match', exact(input), ...branches.flat(), otherwise]
  // A label cannot be a sum.
  return [
    'case',
    ...branches.flatMap(([label, output]) => [
      exact(['==', input, label]),
      output
    ]),
    otherwise
  ]
}

const exact = (value: unknown): unknown => {
  if (!Array.isArray(value) || value[0] === 'literal') return value
  const [operator, ...operands] = value as unknown[]
  if (operator === 'match') return exactMatch(operands)
  return value.map(part =>
    COMPARISONS.includes(operator) && isRounded(part)
      ? asSum(part)
      : exact(part)
  )
}

const exactProperties = (properties: object): object =>
  Object.fromEntries(
    Object.entries(properties)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, exact(value)])
  )

/**
 * The same layer, in a form that reaches the native map unchanged. Android rounds each number of an
 * expression to a float and makes text of the first in a list, and the library throws on `undefined`.
 */
export const exactLayer = (layer: MapLayer): MapLayer =>
  ({
    ...exactProperties(layer),
    ...(layer.paint && { paint: exactProperties(layer.paint) }),
    ...(layer.layout && { layout: exactProperties(layer.layout) })
  }) as MapLayer
