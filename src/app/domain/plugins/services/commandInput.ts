import type { Layer } from '/app/domain/layers/models/Layer'
import type { Command, Input, Param } from '/app/domain/plugins/models/Plugin'

const startingValue = ({ type }: Param, layers: Layer[]): Input[string] => {
  if (type === 'boolean') return false
  return type === 'layer' && layers.length === 1
    ? (layers[0]?.id ?? null)
    : null
}

/** What the user has entered, over what the form starts with. */
export const inputOf = (
  { params }: Command,
  entered: Map<string, Input[string]>,
  layers: Layer[]
): Input =>
  Object.fromEntries(
    params.map(param => [
      param.id,
      entered.get(param.id) ?? startingValue(param, layers)
    ])
  )

/** Every parameter is required. */
export const isBlank = (value: Input[string] | undefined): boolean =>
  String(value ?? '').trim() === ''
