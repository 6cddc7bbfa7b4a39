import { z } from 'zod'

export const formSchema = z.object({})

export type Form = z.infer<typeof formSchema>
