import { strFromU8, strToU8 } from 'fflate'
import * as zarr from 'zarrita'

import type { RasterStore } from '/engine/jobs/types/rasters'
import { requestBytes } from '/engine/raster/rangeReader'
import type { Files } from '/engine/raster/types'
import { UNAVAILABLE } from '/workers/fileRequests'

export type ZarrArray = zarr.Array<zarr.DataType, zarr.Readable>
export type ZarrNode = ZarrArray | zarr.Group<zarr.Readable>
export type Root = zarr.Location<zarr.Readable>

export interface ZarrStore {
  root: Root
  /** The paths in its consolidated metadata, if it has any. */
  listed: string[] | undefined
  /** Null where there is nothing. */
  open: (path: string) => Promise<ZarrNode | null>
  /** Throws the failure of a request that was taken for a missing file, if there was one. */
  explainAbsence: () => void
}

/** Version 3 may leave them out, whatever the library's types say. */
export const attrsOf = (node: ZarrNode | null): zarr.Attributes =>
  node?.attrs ?? {}

const METADATA = /\/(\.z[a-z]+|zarr\.json)$/

/** Python writes NaN and the infinities bare, which is not JSON. */
const asJson = (bytes: Uint8Array): Uint8Array =>
  strToU8(
    strFromU8(bytes).replace(
      /"(?:[^"\\]|\\.)*"|(NaN|-?Infinity)/g,
      (token, bare) => (bare ? `"${token}"` : token)
    )
  )

export const openStore = async (
  { isRemote }: RasterStore,
  files: Files
): Promise<ZarrStore> => {
  let failure: Error | undefined
  const plain: zarr.AsyncReadable = {
    get: async key => {
      if (!METADATA.test(key)) return requestBytes(files, { key })
      const bytes = await requestBytes(files, { key }).catch((error: Error) => {
        // The version is found by trying, and a bucket that cannot be listed refuses what it lacks.
        if (error.name !== UNAVAILABLE) throw error
        failure ??= error
      })
      return bytes ? asJson(bytes) : undefined
    },
    getRange: async (key, query) => {
      const range =
        'suffixLength' in query
          ? { offset: -query.suffixLength, length: query.suffixLength }
          : query
      if (isRemote) return requestBytes(files, { key, range })
      const file = await files.requestFile({ key })
      const { offset, length } = range
      return file?.read(offset < 0 ? file.size + offset : offset, length)
    }
  }
  const consolidated = await zarr.withMaybeConsolidatedMetadata(plain)
  const root = zarr.root<zarr.Readable>({ ...plain, get: consolidated.get })
  const nodes = new Map<string, Promise<ZarrNode | null>>()

  return {
    root,
    listed:
      'contents' in consolidated
        ? consolidated.contents().map(({ path }) => path)
        : undefined,
    open: path => {
      const location = root.resolve(path)
      const node =
        nodes.get(location.path) ??
        zarr.open(location).catch((error: unknown) => {
          if (error instanceof zarr.NotFoundError) return null
          throw error
        })
      nodes.set(location.path, node)
      return node
    },
    explainAbsence: () => {
      if (failure) throw failure
    }
  }
}
