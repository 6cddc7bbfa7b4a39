import type { Source } from '/app/domain/sources/models/Source'
import { freshMs } from '/app/domain/sources/services/fetchTiles'
import { readSecret } from '/app/domain/sources/services/secretHeaders'
import { bodyOf } from '/app/domain/sources/services/serverFaults'
import { UserError } from '/errors/UserError'
import { http } from '/libs/http'
import { tileCache } from '/libs/tileCache'
import type { FetchBytes, FetchedTile } from '/libs/tileCache/types'

/** A key in the root's query is needed for its parts too, but must not go to another server. */
export const withQueryOf = (root: string, reference: string): string => {
  const { origin, searchParams } = new URL(root)
  const url = new URL(reference, root)
  if (url.origin === origin)
    searchParams.forEach((value, name) => {
      if (!url.searchParams.has(name)) url.searchParams.set(name, value)
    })
  return url.href
}

const fetchFile = async (
  source: Source,
  address: string,
  signal?: AbortSignal
): Promise<FetchedTile> => {
  const secret = await readSecret(source)
  const response = await http.get(address, { secret, signal })
  const bytes = bodyOf(response)
  // A sign-in page, as a hotel's network answers with, must never be kept.
  if (/html/.test(response.header('content-type') ?? ''))
    throw new UserError('offline.reason.notTile')
  return { bytes, freshMs: freshMs(response.header('cache-control')) }
}

/** One file of a tile set on a server. `onFault` hears of a failed request even if the cache stands in. */
export const readTileSetFile = async (
  source: Source,
  reference: string,
  { signal, onFault }: { signal: AbortSignal; onFault: () => void }
): Promise<Uint8Array | null> => {
  const address = withQueryOf(source.uri, reference)
  if (!/^https?:/.test(address))
    throw new UserError('scene.reason.foreignPart', { name: reference })
  const fetchBytes: FetchBytes = request =>
    fetchFile(source, address, request).catch((error: unknown) => {
      if (!request?.aborted) onFault()
      throw error
    })
  return tileCache.read(`${source.id}/${address}`, fetchBytes, signal)
}
