import { z } from 'zod'

export const PERMISSIONS = [
  'layers',
  'features',
  'edit',
  'sql',
  'network',
  'model'
] as const
export type Permission = (typeof PERMISSIONS)[number]

const line = (longest: number): z.ZodString =>
  z
    .string()
    .trim()
    .min(1)
    .max(longest)
    .regex(/^[^\n\r]*$/)

const identifier = z.string().regex(/^[A-Za-z]\w{0,39}$/)

const hasUniqueIds = (items: { id: string }[]): boolean =>
  new Set(items.map(({ id }) => id)).size === items.length

const paramSchema = z.strictObject({
  id: identifier,
  label: line(60),
  hint: line(200).optional(),
  type: z.enum(['text', 'number', 'boolean', 'layer'])
})

const commandSchema = z.strictObject({
  /** The name of the function that the plugin exports. */
  id: identifier,
  title: line(60),
  params: z.array(paramSchema).max(12).refine(hasUniqueIds).default([])
})

export const manifestSchema = z.strictObject({
  apiVersion: z.literal(1),
  id: z.string().regex(/^[a-z][a-z0-9.-]{1,63}$/),
  name: line(60),
  version: z.string().regex(/^\d+\.\d+\.\d+[\w.+-]{0,20}$/),
  description: line(300).optional(),
  permissions: z.array(z.enum(PERMISSIONS)).max(PERMISSIONS.length),
  timeLimitSeconds: z.int().min(1).max(60).default(10),
  commands: z.array(commandSchema).min(1).max(20).refine(hasUniqueIds)
})

export type Manifest = z.infer<typeof manifestSchema>
export type Command = Manifest['commands'][number]
export type Param = Command['params'][number]

/** By parameter id. A layer is given by its id. */
export type Input = Record<string, string | number | boolean | null>

export type PluginCode = Manifest & { source: string }

export type Plugin = PluginCode & { enabled: boolean; isBuiltIn: boolean }
