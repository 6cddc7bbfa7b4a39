import type { z } from 'zod'

import type { Connection } from '/app/domain/connections/models/Connection'
import { checkPrivateAddress } from '/app/domain/sources/services/address'
import { checkOnline } from '/app/domain/sources/services/online'
import { bodyOf } from '/app/domain/sources/services/serverFaults'
import { UserError } from '/errors/UserError'
import { parseJson } from '/geo/files/parseJson'
import { utf8Text } from '/geo/files/utf8Text'
import { http } from '/libs/http'
import type { HttpOptions, HttpResponse } from '/libs/http/types'

import { basicCredentials, readPassword } from './connections'

const MAX_MESSAGE_LENGTH = 2000

export interface CallOptions extends Omit<HttpOptions, 'secret'> {
  /** In place of the stored one, to try a connection that is not saved yet. */
  password?: string
}

const messageIn = ({ header, bytes }: HttpResponse): unknown => {
  const text = utf8Text(bytes)
  const json = parseJson(text)
  if (json) return json.error ?? json.message ?? json.detail
  return /^text\/plain/.test(header('content-type') ?? '') && text
}

const explainRefusal = (response: HttpResponse): void => {
  if (response.status === 401) throw new UserError('services.connection.login')
  const message = response.status >= 400 && messageIn(response)
  if (typeof message !== 'string' || !message.trim()) return
  throw new UserError('services.connection.refused', {
    message: message.trim().slice(0, MAX_MESSAGE_LENGTH)
  })
}

/** Calls `path`, below the connection's address, with its credentials. A refusal throws the server's message. */
export const callConnection = async (
  connection: Connection,
  path: string,
  { password, ...options }: CallOptions = {}
): Promise<Uint8Array> => {
  const address = checkPrivateAddress(`${connection.url}${path}`)
  checkOnline(address)
  const secret = basicCredentials(
    connection,
    password ?? (await readPassword(connection))
  )
  const response = await http.send(address, { ...options, secret })
  explainRefusal(response)
  return bodyOf(response)
}

export const readAnswer = <Answer>(
  schema: z.ZodType<Answer>,
  bytes: Uint8Array
): Answer => {
  const answer = schema.safeParse(parseJson(utf8Text(bytes)))
  if (!answer.success) throw new UserError('services.connection.notUnderstood')
  return answer.data
}
