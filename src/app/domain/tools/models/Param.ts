import { z } from 'zod'

import type {
  FeatureLayer,
  Field,
  Layer
} from '/app/domain/layers/models/Layer'
import type { Message } from '/errors/UserError'
import type { FieldType } from '/geo/fields'
import type { GeometryFamily, LonLat } from '/geo/types'

/** Takes the cells with `from <= cell < to`. Null leaves that end open. */
export const valueRangeSchema = z.object({
  from: z.number().nullable(),
  to: z.number().nullable(),
  value: z.number()
})

export type ValueRange = z.infer<typeof valueRangeSchema>

/** One entry of a tool's form. `of` names the parameter that holds its layer. */
export type Param = {
  label: Message['key']
  hint?: Message['key']
  optional?: true
} & (
  | { kind: 'features'; families: readonly GeometryFamily[] }
  | { kind: 'raster' }
  | { kind: 'field'; of: string; types?: readonly FieldType[] }
  | { kind: 'band'; of: string; initial?: number }
  | { kind: 'number'; min: number; max: number; initial?: number }
  | { kind: 'place' }
  | { kind: 'ranges' }
)

export type Params = Record<string, Param>

/** As they are typed and stored: plain JSON, with layers and fields by id. */
export type ParamValues = Record<string, unknown>

interface InputByKind {
  features: FeatureLayer
  raster: Layer
  field: Field
  /** Counted from 1. */
  band: number
  number: number
  place: LonLat
  ranges: ValueRange[]
}

/** What a tool gets, once the values are checked and looked up. */
export type Inputs<Declared extends Params = Params> = {
  [Name in keyof Declared]:
    | InputByKind[Declared[Name]['kind']]
    | (Declared[Name] extends { optional: true } ? null : never)
}
