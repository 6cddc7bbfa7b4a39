import { z } from 'zod'

import type { Geometry } from '/geo/types'

export const MOST_EDITS = 10_000

const position = z.array(z.number()).min(2).max(3)
const path = z.array(position)
const shape = <Type extends string, Coordinates extends z.ZodType>(
  type: Type,
  coordinates: Coordinates
): z.ZodObject<{ type: z.ZodLiteral<Type>; coordinates: Coordinates }> =>
  z.object({ type: z.literal(type), coordinates })

/** WGS 84. */
const geometry: z.ZodType<Geometry> = z.discriminatedUnion('type', [
  shape('Point', position),
  shape('MultiPoint', path),
  shape('LineString', path),
  shape('MultiLineString', z.array(path)),
  shape('Polygon', z.array(path)),
  shape('MultiPolygon', z.array(z.array(path)))
])

const values = {
  geometry: geometry.optional(),
  properties: z
    .record(
      z.string(),
      z.union([z.string(), z.number(), z.boolean(), z.null()])
    )
    .default({})
}
const where = z.string().trim().min(1)

// Strict, so that a misspelt key is never taken for a wider edit.
const editSchema = z.discriminatedUnion('action', [
  z.strictObject({ action: z.literal('create'), ...values }),
  z.strictObject({ action: z.literal('update'), id: z.int(), ...values }),
  z.strictObject({ action: z.literal('delete'), id: z.int() }),
  z.strictObject({
    action: z.literal('updateWhere'),
    where,
    set: z.record(z.string(), z.string())
  }),
  z.strictObject({ action: z.literal('deleteWhere'), where })
])

/** What a command may return. The engine has already taken a new layer out. */
export const outcomeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('message'), text: z.string().max(10_000) }),
  z.object({
    type: z.literal('sql'),
    sql: z.string().trim().min(1).max(20_000)
  }),
  z.object({
    type: z.literal('edits'),
    layerId: z.string(),
    edits: z.array(editSchema).max(MOST_EDITS)
  })
])

/** What a command may wait for. */
export const callSchema = z.discriminatedUnion('to', [
  z.strictObject({
    to: z.literal('address'),
    url: z.string().max(2000),
    /** With a body, the request is a POST of it as JSON. */
    body: z.json().optional()
  }),
  z.strictObject({
    to: z.literal('model'),
    messages: z
      .array(
        z.strictObject({
          role: z.enum(['system', 'user', 'assistant']),
          content: z.string()
        })
      )
      .min(1),
    json: z.boolean().default(false)
  })
])

export type ProposedEdit = z.infer<typeof editSchema>
export type Outcome = z.infer<typeof outcomeSchema>
export type Call = z.infer<typeof callSchema>
export type ModelCall = Extract<Call, { to: 'model' }>
