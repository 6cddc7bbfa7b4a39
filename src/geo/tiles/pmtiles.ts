import { strFromU8 } from 'fflate'
import {
  Compression,
  type Header,
  PMTiles,
  ResolvedValueCache,
  tileIdToZxy,
  TileType
} from 'pmtiles'

import { UserError } from '/errors/UserError'
import { parseJson } from '/geo/files/parseJson'

import type { TileArchive } from './TileArchive'
import {
  contentOf,
  inflated,
  type TileFormat,
  vectorLayersOf
} from './tileBytes'
import { tileMetadataSchema, tileSizeFor, validBounds } from './tileMetadata'
import { MAX_TILE_ZOOM } from './TileSet'

export type RangeReader = (
  offset: number,
  length: number,
  signal?: AbortSignal
) => Promise<Uint8Array>

const FORMATS: Partial<Record<TileType, TileFormat>> = {
  [TileType.Mvt]: 'mvt',
  [TileType.Png]: 'png',
  [TileType.Jpeg]: 'jpeg',
  [TileType.Webp]: 'webp'
}
const MAX_READ_BYTES = 32e6
const MAX_DIRECTORY_DEPTH = 4

const ownBuffer = (bytes: Uint8Array): ArrayBuffer =>
  new Uint8Array(bytes).buffer

/** Gzip alone, as the phone's map reads nothing else. */
const decompress = async (
  buffer: ArrayBuffer,
  compression: Compression
): Promise<ArrayBuffer> => {
  if (compression > Compression.Gzip)
    throw new UserError('offline.reason.compression')
  return ownBuffer(inflated(new Uint8Array(buffer)))
}

export const openPmtiles = (read: RangeReader): PMTiles =>
  new PMTiles(
    {
      getKey: () => 'archive',
      getBytes: async (offset, length, signal) => {
        if (length > MAX_READ_BYTES)
          throw new RangeError('A part of over 32 MB')
        return { data: ownBuffer(await read(offset, length, signal)) }
      }
    },
    // The library's default cache would also remember a failed read.
    new ResolvedValueCache(100, true, decompress),
    decompress
  )

/** A header may claim levels that hold nothing, which would draw blank. */
const lastTile = async (
  archive: PMTiles,
  header: Header
): Promise<[number, number, number]> => {
  let [offset, length] = [
    header.rootDirectoryOffset,
    header.rootDirectoryLength
  ]
  for (let depth = 0; depth < MAX_DIRECTORY_DEPTH; depth++) {
    const entry = (
      await archive.cache.getDirectory(archive.source, offset, length, header)
    ).at(-1)
    if (!entry) break
    if (entry.runLength > 0)
      return tileIdToZxy(entry.tileId + entry.runLength - 1)
    offset = header.leafDirectoryOffset + entry.offset
    length = entry.length
  }
  throw new UserError('offline.reason.emptyArchive')
}

/** The library's own `getMetadata` needs TextDecoder. */
const readMetadata = async (
  archive: PMTiles,
  header: Header
): Promise<object> => {
  if (header.jsonMetadataLength === 0) return {}
  const { data } = await archive.source.getBytes(
    header.jsonMetadataOffset,
    header.jsonMetadataLength
  )
  return parseJson(strFromU8(inflated(new Uint8Array(data)))) ?? {}
}

/** Reads the header, the metadata and one tile. `fileSize`, where known, shows up a cut-off download. */
export const describePmtiles = async (
  archive: PMTiles,
  fileSize = Infinity
): Promise<TileArchive> => {
  const header = await archive.getHeader()
  const format = FORMATS[header.tileType]
  if (!format) throw new UserError('offline.reason.tileFormat')
  if (header.tileDataOffset + (header.tileDataLength ?? 0) > fileSize)
    throw new UserError('offline.reason.cutOff')
  if (header.tileCompression > Compression.Gzip)
    throw new UserError('offline.reason.compression')

  const last = await lastTile(archive, header)
  const metadata = tileMetadataSchema.parse(await readMetadata(archive, header))
  const content = contentOf(format)
  const sample =
    content === 'vector' ? await archive.getZxy(...last) : undefined
  const maxZoom = Math.min(header.maxZoom, last[0], MAX_TILE_ZOOM)
  return {
    name: metadata.name,
    format,
    tiles: {
      content,
      template: null,
      tileSize: tileSizeFor(content),
      minZoom: Math.min(header.minZoom, maxZoom),
      maxZoom,
      bounds: validBounds([
        header.minLon,
        header.minLat,
        header.maxLon,
        header.maxLat
      ]),
      attribution: metadata.attribution,
      vectorLayers:
        metadata.vector_layers.length === 0 && sample
          ? vectorLayersOf(new Uint8Array(sample.data))
          : metadata.vector_layers
    }
  }
}
