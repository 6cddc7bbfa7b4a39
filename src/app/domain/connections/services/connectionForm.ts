import { v4 as uuid } from 'uuid'
import { z } from 'zod'

import type {
  Connection,
  ConnectionKind
} from '/app/domain/connections/models/Connection'
import {
  hostOf,
  privateAddressProblem
} from '/app/domain/sources/services/address'
import { t } from '/locales/translate'

export type ConnectionErrors = Partial<Record<keyof Connection, string>>

export const newConnection = (kind: ConnectionKind): Connection => ({
  id: uuid(),
  kind,
  name: '',
  url: '',
  user: '',
  allowsWrites: false
})

const formSchema = z.object({
  name: z.string().trim(),
  url: z
    .string()
    .trim()
    .superRefine((url, context) => {
      const message = privateAddressProblem(url)
      if (message) context.addIssue({ code: 'custom', message })
    })
    .transform(url => url.replace(/\/+$/, '')),
  // Basic credentials end the name at the first colon.
  user: z
    .string()
    .trim()
    .regex(/^[^:]*$/, { error: () => t('services.connection.colon') })
})

export const checkConnection = (
  draft: Connection
): Connection | { errors: ConnectionErrors } => {
  const { data, error } = formSchema.safeParse(draft)
  if (data) return { ...draft, ...data, name: data.name || hostOf(data.url) }
  return {
    errors: Object.fromEntries(
      error.issues.map(({ path, message }) => [path[0], message])
    ) as ConnectionErrors
  }
}
