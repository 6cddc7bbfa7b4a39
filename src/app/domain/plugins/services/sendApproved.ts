import type { RunControls } from '/app/domain/plugins/models/Proposal'
import { checkAddress, hostOf } from '/app/domain/sources/services/address'
import { checkOnline } from '/app/domain/sources/services/online'
import { namingSource } from '/app/domain/sources/services/serverFaults'
import { UserError } from '/errors/UserError'
import { utf8Text } from '/geo/files/utf8Text'
import { http } from '/libs/http'
import type { HttpOptions } from '/libs/http/types'

/** The user must be able to read all that is sent. */
const LONGEST_BODY = 50_000
const LARGEST_ANSWER_MB = 2

export interface Answer {
  status: number
  text: string
}

/** The only way out for a plugin: one request, to the address and with the body that the user saw. */
export const sendApproved = async (
  address: string,
  json: unknown,
  { approve, signal }: RunControls,
  options: Pick<HttpOptions, 'secret' | 'timeoutMs'> = {}
): Promise<Answer> => {
  const url = new URL(checkAddress(address)).href
  const body = json === undefined ? null : JSON.stringify(json, null, 2)
  if (body && body.length > LONGEST_BODY)
    throw new UserError('plugins.stopped.longRequest', { limit: LONGEST_BODY })
  const method = body === null ? 'GET' : 'POST'
  checkOnline(url)

  await approve({
    kind: 'request',
    request: { method, url, body, hasKey: !!options.secret }
  })
  const { status, bytes } = await http
    .send(url, {
      ...options,
      method,
      body: body === null ? undefined : { json },
      refuseRedirects: true,
      signal
    })
    .catch(namingSource(hostOf(url)))
  if (bytes.length > LARGEST_ANSWER_MB * 1e6)
    throw new UserError('plugins.stopped.longAnswer', {
      limit: LARGEST_ANSWER_MB
    })
  return { status, text: utf8Text(bytes) }
}
