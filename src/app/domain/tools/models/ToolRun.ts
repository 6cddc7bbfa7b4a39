import { z } from 'zod'

export const RUN_LOCATIONS = ['device', 'python'] as const

export const toolRunSchema = z.object({
  id: z.uuid(),
  toolId: z.string(),
  params: z.record(z.string(), z.unknown()),
  location: z.enum(RUN_LOCATIONS),
  status: z.enum(['queued', 'running', 'done', 'failed', 'cancelled']),
  progress: z.number().min(0).max(100),
  outputLayerId: z.uuid().nullable(),
  error: z.string().nullable(),
  startedAt: z.iso.datetime()
})

export type ToolRun = z.infer<typeof toolRunSchema>
export type ToolRequest = Pick<ToolRun, 'toolId' | 'params' | 'location'>
