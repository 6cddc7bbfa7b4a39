import type { Field, Layer } from '/app/domain/layers/models/Layer'
import {
  bandNames,
  isRasterLayer
} from '/app/domain/rasters/models/RasterLayer'
import type { Param, ParamValues } from '/app/domain/tools/models/Param'
import type { Tool } from '/app/domain/tools/models/Tool'

export interface Choice {
  /** What is stored. */
  value: string | number
  label: string
  /** What the tool gets. */
  input: Layer | Field | number
}

const layerChoice = (layer: Layer): Choice => ({
  value: layer.id,
  label: layer.name,
  input: layer
})

/** What a parameter may be, given the other values. Null for one that is typed. */
export const choicesFor = (
  param: Param,
  values: ParamValues,
  layers: Layer[]
): Choice[] | null => {
  const owner =
    'of' in param && layers.find(({ id }) => id === values[param.of])
  switch (param.kind) {
    case 'features':
      return layers
        .filter(
          ({ table }) => table && param.families.includes(table.geometryFamily)
        )
        .map(layerChoice)
        .reverse()
    case 'raster':
      return layers.filter(isRasterLayer).map(layerChoice).reverse()
    case 'field':
      return ((owner && owner.table?.fields) || [])
        .filter(({ type }) => param.types?.includes(type) ?? type !== 'binary')
        .map(field => ({ value: field.id, label: field.name, input: field }))
    case 'band':
      return (
        owner && isRasterLayer(owner) ? bandNames(owner.source.raster) : []
      ).map((label, index) => ({ value: index + 1, label, input: index + 1 }))
    default:
      return null
  }
}

const startingValue = (
  param: Param,
  choices: Choice[] | null,
  values: ParamValues
): unknown => {
  if (param.kind === 'ranges') return [{ from: null, to: null, value: 1 }]
  if (param.kind === 'features' || param.kind === 'raster') {
    const taken = Object.values(values)
    return choices?.find(({ value }) => !taken.includes(value))?.value ?? null
  }
  const initial = 'initial' in param ? param.initial : undefined
  const isOffered = choices?.some(({ value }) => value === initial) ?? true
  return isOffered ? (initial ?? null) : null
}

/** Fills in what has not been given. */
export const withStartingValues = (
  tool: Tool,
  given: ParamValues,
  layers: Layer[]
): ParamValues => {
  const values = { ...given }
  for (const [name, param] of Object.entries(tool.params)) {
    if (values[name] !== undefined) continue
    values[name] = startingValue(
      param,
      choicesFor(param, values, layers),
      values
    )
  }
  return values
}

/** Another layer has other fields and bands, so those that were chosen are dropped. */
export const withValue = (
  tool: Tool,
  values: ParamValues,
  name: string,
  value: unknown
): ParamValues => {
  const changed = { ...values, [name]: value }
  for (const [other, param] of Object.entries(tool.params)) {
    if ('of' in param && param.of === name && value !== values[name])
      changed[other] = undefined
  }
  return changed
}
