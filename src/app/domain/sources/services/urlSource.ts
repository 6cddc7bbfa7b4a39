import { v4 as uuid } from 'uuid'

import type { Source } from '/app/domain/sources/models/Source'
import type { UrlRequest } from '/app/domain/sources/models/UrlSource'

import { storeSecret } from './secretHeaders'

/** The record of a source at the request's address. Its header goes to the secure store. */
export const createUrlSource = async (
  type: Source['type'],
  format: string,
  { address, secret }: Pick<UrlRequest, 'address' | 'secret'>
): Promise<Source> => {
  const id = uuid()
  if (secret) await storeSecret(id, secret)
  return {
    id,
    type,
    uri: address,
    format,
    headers: secret ? [secret.name] : [],
    cachedPath: null,
    status: 'ready',
    error: null
  }
}
