import { z } from 'zod'

import { checkPrivateAddress } from '/app/domain/sources/services/address'
import {
  isHeaderValue,
  secretFor
} from '/app/domain/sources/services/secretHeaders'
import { readNote, writeNote } from '/app/domain/storage/services/notes'
import { UserError } from '/errors/UserError'
import type { SecretHeader } from '/libs/http/types'
import { secrets } from '/libs/secrets'

import { pluginsDatabase } from './pluginsFile'

const NOTE = 'languageModel'
const SECRET = 'plugins.languageModel'

const endpointSchema = z.object({ url: z.string(), model: z.string() })

export type ModelEndpoint = z.infer<typeof endpointSchema>

const keep = async (endpoint: ModelEndpoint | null): Promise<void> => {
  const db = await pluginsDatabase()
  await db.transaction(tx => tx.batch([writeNote(NOTE, endpoint)]))
}

/** Providers often give only the address's first part, which ends in a version. */
export const checkModelAddress = (typed: string): string =>
  checkPrivateAddress(typed).replace(/(\/v\d+)\/?$/, '$1/chat/completions')

export const checkModelKey = (typed: string): string => {
  const key = typed.trim()
  if (key && !isHeaderValue(key))
    throw new UserError('offline.url.invalidHeaderValue')
  return key
}

export const readModelEndpoint = async (): Promise<ModelEndpoint | null> =>
  readNote(await pluginsDatabase(), NOTE, endpointSchema)

/** A key goes only to the server that it was typed for. */
export const readModelKey = async (
  url: string
): Promise<SecretHeader | null> => {
  const stored = await secrets.read(SECRET)
  const secret = stored ? (JSON.parse(stored) as SecretHeader) : null
  return secret?.origin === new URL(url).origin ? secret : null
}

/** With a blank key, the stored one stays for as long as the server is the same. */
export const saveModelEndpoint = async (
  endpoint: ModelEndpoint,
  key: string
): Promise<void> => {
  if (key) {
    const secret = secretFor(endpoint.url, 'Authorization', `Bearer ${key}`)
    await secrets.write(SECRET, JSON.stringify(secret))
  } else if (!(await readModelKey(endpoint.url))) await secrets.remove(SECRET)
  await keep(endpoint)
}

export const removeModelEndpoint = async (): Promise<void> => {
  await secrets.remove(SECRET)
  await keep(null)
}
