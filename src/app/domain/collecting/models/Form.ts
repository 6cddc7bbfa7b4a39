import { z } from 'zod'

export const WIDGETS = [
  'text',
  'longText',
  'number',
  'integer',
  'switch',
  'day',
  'dateTime',
  'choice',
  'multiChoice',
  'readOnly'
] as const
const DEFAULT_KINDS = [
  'none',
  'value',
  'now',
  'last',
  'next',
  'collector'
] as const
export const OPERATORS = [
  'is',
  'isNot',
  'above',
  'below',
  'filled',
  'blank'
] as const

export const fieldValueSchema = z.union([
  z.null(),
  z.string(),
  z.number(),
  z.boolean()
])

const conditionSchema = z.object({
  fieldId: z.string(),
  operator: z.enum(OPERATORS),
  value: fieldValueSchema.default(null)
})

/** How one field is asked for. Every key has a default, so an older form still opens. */
export const questionSchema = z.object({
  kind: z.literal('field').default('field'),
  fieldId: z.string(),
  widget: z.enum(WIDGETS),
  /** Empty to show the field's name. */
  label: z.string().default(''),
  hint: z.string().default(''),
  required: z.boolean().default(false),
  min: z.number().nullable().default(null),
  max: z.number().nullable().default(null),
  /** A regular expression that the whole text must match. */
  pattern: z.string().default(''),
  choices: z.array(z.string()).default([]),
  defaultKind: z.enum(DEFAULT_KINDS).default('none'),
  defaultValue: fieldValueSchema.default(null),
  showIf: conditionSchema.nullable().default(null)
})

/** A heading. Its condition also hides the questions under it. */
const sectionSchema = z.object({
  kind: z.literal('section'),
  id: z.string(),
  label: z.string(),
  showIf: conditionSchema.nullable().default(null)
})

export const formSchema = z.object({
  items: z.array(z.union([sectionSchema, questionSchema])).default([]),
  /** A GPS position less accurate than this, in metres, is not taken. */
  accuracyLimitM: z.number().positive().nullable().default(null),
  /** Whether an observation may be saved without a position. */
  positionOptional: z.boolean().default(false)
})

export type Widget = (typeof WIDGETS)[number]
export type DefaultKind = (typeof DEFAULT_KINDS)[number]
export type Condition = z.infer<typeof conditionSchema>
export type Question = z.infer<typeof questionSchema>
export type Section = z.infer<typeof sectionSchema>
export type FormItem = Question | Section
export type Form = z.infer<typeof formSchema>
