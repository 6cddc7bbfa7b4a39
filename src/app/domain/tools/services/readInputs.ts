import { z } from 'zod'

import type { Layer } from '/app/domain/layers/models/Layer'
import {
  type Inputs,
  type Param,
  type ParamValues,
  valueRangeSchema
} from '/app/domain/tools/models/Param'
import type { Tool } from '/app/domain/tools/models/Tool'
import type { Message } from '/errors/UserError'

import { choicesFor } from './paramChoices'

type Reading = { input: unknown } | Message

const REQUIRED: Message = { key: 'common.required' }

const placeSchema = z.tuple([
  z.number().min(-180).max(180),
  z.number().min(-90).max(90)
])

const rangesSchema = z
  .array(
    valueRangeSchema.refine(
      ({ from, to }) => (from ?? -Infinity) < (to ?? Infinity)
    )
  )
  .min(1)

const readNumber = (
  { min, max }: { min: number; max: number },
  value: unknown
): Reading => {
  const number = z.number().safeParse(value).data
  if (number === undefined) return { key: 'common.notANumber' }
  if (number < min) return { key: 'common.atLeast', values: { min } }
  if (number > max) return { key: 'common.atMost', values: { max } }
  return { input: number }
}

const readParam = (
  param: Param,
  value: unknown,
  values: ParamValues,
  layers: Layer[]
): Reading => {
  if (value === null || value === undefined)
    return param.optional ? { input: null } : REQUIRED
  if (param.kind === 'number') return readNumber(param, value)
  if (param.kind === 'place')
    return placeSchema.safeParse(value).success ? { input: value } : REQUIRED
  if (param.kind === 'ranges') {
    const { data } = rangesSchema.safeParse(value)
    return data ? { input: data } : { key: 'tools.form.badRanges' }
  }
  const choices = choicesFor(param, values, layers)
  return choices?.find(choice => choice.value === value) ?? REQUIRED
}

/** Checks the values against the tool's parameters. `inputs` are whole only with no `problems`. */
export const readInputs = (
  tool: Tool,
  values: ParamValues,
  layers: Layer[]
): { inputs: Inputs; problems: Record<string, Message> } => {
  const inputs: ParamValues = {}
  const problems: Record<string, Message> = {}
  for (const [name, param] of Object.entries(tool.params)) {
    const reading = readParam(param, values[name], values, layers)
    if ('input' in reading) inputs[name] = reading.input
    else problems[name] = reading
  }
  return { inputs: inputs as Inputs, problems }
}
