import { isOffline } from '/app/domain/sources/services/online'
import {
  bodyOf,
  isSilence,
  ServerFault
} from '/app/domain/sources/services/serverFaults'
import type { FileRequest } from '/engine/jobs/types'
import { UserError } from '/errors/UserError'
import { DATA_KEY } from '/geo/raster/files'
import { http } from '/libs/http'
import type { SecretHeader } from '/libs/http/types'
import { tileStore } from '/libs/tileCache/tileStore'

export interface Server {
  address: string
  secret: SecretHeader | null
  signal?: AbortSignal
}

const TIMEOUT_MS = 60_000

/** A key in a store's address, such as a signature, goes with each of its files. */
const addressOf = (address: string, key: string): string => {
  if (key === DATA_KEY) return address
  const [, folder, query] = /^([^?#]*?)\/*([?#].*)?$/.exec(address) ?? []
  const path = key.split('/').map(encodeURIComponent).join('/')
  return `${folder}${path}${query ?? ''}`
}

/** Null for a file that a Zarr store lacks, which is how it leaves out an empty chunk. */
export const fetchFile = async (
  { address, secret, signal }: Server,
  { key, range }: FileRequest
): Promise<Uint8Array | null> => {
  if (isOffline()) throw new UserError('offline.reason.unreachable')
  const response = await http.get(addressOf(address, key), {
    secret,
    signal,
    range,
    timeoutMs: TIMEOUT_MS
  })
  if (response.status === 404 && key !== DATA_KEY) return null
  const bytes = bodyOf(response)
  const isWholeFile = range && response.status !== 206
  if (isWholeFile && (range.offset !== 0 || bytes.length > range.length))
    throw new UserError('offline.reason.noRanges')
  return bytes
}

export const isServerError = (error: unknown): boolean =>
  error instanceof ServerFault || isSilence(error)

/** Throws if the server does not give the variable's description, in either version of Zarr. */
export const checkZarrServer = async (
  server: Server,
  part: string
): Promise<void> => {
  await fetchFile(server, { key: `${part}/.zarray` }).catch(
    (error: unknown) => {
      if (isSilence(error)) throw error
      return fetchFile(server, { key: `${part}/zarr.json` }).then(bytes => {
        if (!bytes) throw error
      })
    }
  )
}

/** From the cache where it can be. A raster on a server is taken never to change. */
export const cachedFile = async (
  storeId: string,
  request: FileRequest,
  fetch: () => Promise<Uint8Array | null>
): Promise<Uint8Array | null> => {
  const { key, range } = request
  const name = [storeId, key, range?.offset, range?.length].join(' ')
  const stored = await tileStore.read(name).catch(() => undefined)
  if (stored) return stored.bytes
  const bytes = await fetch()
  tileStore.write(name, { bytes, freshUntil: 0 })
  return bytes
}
