import {
  type Geocoder,
  KeyRejected,
  Unreachable
} from '/app/domain/geocoding/models/Geocoder'
import {
  checkPrivateAddress,
  withParameters
} from '/app/domain/sources/services/address'
import { isOutOfReach } from '/app/domain/sources/services/online'
import {
  bodyOf,
  isRefusal,
  isSilence
} from '/app/domain/sources/services/serverFaults'
import { utf8Text } from '/geo/files/utf8Text'
import { http } from '/libs/http'

import { readPlaces } from './readPlaces'

const TIMEOUT_MS = 10_000

/** Fills in `{query}` and `{key}`. Where the endpoint has no such mark, they go as `q` and `key`. */
const requestAddress = (
  endpoint: string,
  query: string,
  key: string
): string => {
  const filled = endpoint.replace(/{(query|key)}/g, (_, name: string) =>
    encodeURIComponent(name === 'key' ? key : query)
  )
  return withParameters(filled, {
    ...(!endpoint.includes('{query}') && { q: query }),
    ...(key && !endpoint.includes('{key}') && { key })
  })
}

export const httpGeocoder = (endpoint: string): Geocoder => ({
  search: async (query, key, signal) => {
    const address = requestAddress(checkPrivateAddress(endpoint), query, key)
    if (isOutOfReach(address)) throw new Unreachable()
    try {
      const response = await http.get(address, {
        signal,
        timeoutMs: TIMEOUT_MS
      })
      return readPlaces(utf8Text(bodyOf(response)), query)
    } catch (error) {
      if (isSilence(error)) throw new Unreachable()
      throw isRefusal(error) ? new KeyRejected() : error
    }
  }
})
