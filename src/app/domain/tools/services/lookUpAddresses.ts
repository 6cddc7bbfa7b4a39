import { searchPlaces } from '/app/domain/geocoding/services/searchPlaces'
import type { FeatureLayer, Field } from '/app/domain/layers/models/Layer'
import { layerDatabase } from '/app/domain/layers/services'
import type { AddressResult } from '/engine/jobs/types/tools'
import { Cancelled, UserError } from '/errors/UserError'
import { FEATURE_TABLE } from '/geo/gpkg/layout'
import { cancellable } from '/libs/async/cancellable'
import { delay } from '/libs/async/delay'
import type { WorkOptions } from '/libs/async/work'
import { errorText, t } from '/locales/translate'

const MAX_ADDRESSES = 10_000
const FAILURES_IN_A_ROW = 5

/** Each once, as it is stored. */
export const readAddresses = async (
  layer: FeatureLayer,
  { id }: Field,
  { signal }: WorkOptions
): Promise<string[]> => {
  const db = await layerDatabase(layer)
  const rows = await db.scan<{ address: string }>(
    `SELECT DISTINCT CAST(${id} AS TEXT) AS address FROM ${FEATURE_TABLE}
     WHERE trim(${id}) <> '' AND (${layer.table.filter?.sql ?? '1'}\n) LIMIT ?`,
    [MAX_ADDRESSES + 1],
    { signal }
  )
  if (rows.length > MAX_ADDRESSES)
    throw new UserError('tools.geocode.tooMany', { limit: MAX_ADDRESSES })
  return rows.map(({ address }) => address)
}

/**
 * One request at a time. When the geocoder keeps failing, as at the end of a quota, the rest are not
 * tried and what was found is kept. If nothing was found, the last failure is thrown.
 */
export const lookUpAddresses = async (
  addresses: string[],
  perSecond: number,
  { signal, onProgress }: WorkOptions
): Promise<[string, AddressResult][]> => {
  const results: [string, AddressResult][] = []
  let failures: unknown[] = []
  let turn = Promise.resolve()
  const lookUp = async (address: string): Promise<AddressResult> => {
    if (failures.length === FAILURES_IN_A_ROW) {
      const reason = errorText(failures.at(-1))
      return { failure: t('tools.geocode.notTried', { reason }) }
    }
    await cancellable(turn, signal)
    turn = delay(1000 / perSecond)
    try {
      const [place] = await searchPlaces(address, { signal })
      failures = []
      return place ?? { failure: t('tools.geocode.notFound') }
    } catch (error) {
      if (error instanceof Cancelled) throw error
      failures.push(error)
      return { failure: errorText(error) }
    }
  }

  for (const address of addresses) {
    results.push([address, await lookUp(address)])
    onProgress?.(results.length / addresses.length)
  }
  if (results.every(([, result]) => 'failure' in result))
    throw (failures.at(-1) as Error) ?? new UserError('tools.geocode.noneFound')
  return results
}
