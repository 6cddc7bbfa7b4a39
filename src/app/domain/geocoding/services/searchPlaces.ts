import type { Place } from '/app/domain/geocoding/models/Geocoder'
import { readSettings } from '/app/domain/settings/services/settings'
import { UserError } from '/errors/UserError'

import { readGeocoderKey } from './geocoderKey'
import { httpGeocoder } from './httpGeocoder'

/** Asks the geocoder that Settings names. There is none built in. */
export const searchPlaces = async (
  query: string,
  { signal }: { signal?: AbortSignal } = {}
): Promise<Place[]> => {
  const endpoint = readSettings().geocoderUrl.trim()
  if (!endpoint) throw new UserError('services.geocoder.none')
  return httpGeocoder(endpoint).search(
    query.trim(),
    await readGeocoderKey(),
    signal
  )
}
