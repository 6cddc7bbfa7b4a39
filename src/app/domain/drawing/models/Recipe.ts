import { z } from 'zod'

import type { DrawingNeeds } from '/geo/drawing/drawnFeature'

const needsSchema: z.ZodType<DrawingNeeds> = z.object({
  fieldIds: z.array(z.string()),
  weightField: z.string().nullable(),
  label: z
    .object({
      fieldId: z.string(),
      decimals: z.int().nullable(),
      locale: z.string()
    })
    .nullable(),
  asPoints: z.boolean(),
  clusterRadius: z.number().nullable()
})

/** Which features are drawn and what they carry. Nothing else in a style makes them be read again. */
export const recipeSchema = z.object({
  needs: needsSchema,
  filterSql: z.string().nullable()
})

export type Recipe = z.infer<typeof recipeSchema>
