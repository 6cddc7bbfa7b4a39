import { z } from 'zod'

import { recipeSchema } from './Recipe'

/** Stored beside its archive, as `<name>.json` beside `<name>.pmtiles`. */
export const overviewSchema = z.object({
  /** Raised when tiles change in a way that older archives cannot stand in for. */
  format: z.literal(1),
  name: z.uuid(),
  /** Higher for a later one. */
  serial: z.int(),
  size: z.int(),
  recipe: recipeSchema,
  /** Leaves out hidden classes, so that no dot that holds a shown feature takes a hidden one's value. */
  classSql: z.string().nullable(),
  /** A coarse one with the values of many fields, so that a change of field shows at once. */
  isSpare: z.boolean(),
  /** The position of the layer's change log when it was cut. */
  revision: z.int(),
  maxZoom: z.int(),
  exactZoom: z.int(),
  isComplete: z.boolean()
})

export type Overview = z.infer<typeof overviewSchema> & { path: string }
