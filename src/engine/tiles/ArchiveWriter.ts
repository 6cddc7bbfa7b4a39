import { PbfWriter } from 'pbf'
import { Compression, TileType, zxyToTileId } from 'pmtiles'

import { ByteWriter } from '/engine/formats/ByteWriter'
import type { ScratchFile } from '/engine/host/types'
import type { StagedFile } from '/engine/jobs/types'
import { DRAWN_SOURCE_LAYER } from '/geo/drawing/drawnFeature'
import { MAX_LATITUDE } from '/geo/drawing/mercator'

const HEADER_BYTES = 127
/** Readers fetch this much first, and the root directory must be in it. */
const FIRST_READ_BYTES = 16_384
const ROOT_ENTRIES = 512
const LEAF_ENTRIES = 2048
const FLUSH_BYTES = 1 << 20
const METADATA = JSON.stringify({
  vector_layers: [{ id: DRAWN_SOURCE_LAYER, fields: {} }]
})

interface Entry {
  tileId: number
  offset: number
  length: number
}

const encodeDirectory = (
  entries: Entry[],
  points: 'tiles' | 'leaves'
): Uint8Array => {
  const pbf = new PbfWriter()
  pbf.writeVarint(entries.length)
  entries.forEach(({ tileId }, index) =>
    pbf.writeVarint(tileId - (entries[index - 1]?.tileId ?? 0))
  )
  entries.forEach(() => pbf.writeVarint(points === 'tiles' ? 1 : 0))
  for (const { length } of entries) pbf.writeVarint(length)
  for (const { offset } of entries) pbf.writeVarint(offset + 1)
  return pbf.finish()
}

const encodeDirectories = (
  entries: Entry[]
): { root: Uint8Array; leaves: Uint8Array } => {
  if (entries.length <= ROOT_ENTRIES) {
    return { root: encodeDirectory(entries, 'tiles'), leaves: new Uint8Array() }
  }
  const perLeaf = Math.max(
    LEAF_ENTRIES,
    Math.ceil(entries.length / ROOT_ENTRIES)
  )
  const leaves = new ByteWriter()
  const root: Entry[] = []
  for (let first = 0; first < entries.length; first += perLeaf) {
    const leaf = encodeDirectory(entries.slice(first, first + perLeaf), 'tiles')
    root.push({
      tileId: entries[first]!.tileId,
      offset: leaves.length,
      length: leaf.length
    })
    leaves.append(leaf)
  }
  return {
    root: encodeDirectory(root, 'leaves'),
    leaves: leaves.bytes.subarray(0, leaves.length)
  }
}

/** Writes a PMTiles archive, version 3, of vector tiles that come in any order. Nothing is compressed: it is read from the disk that it was made on. */
export class ArchiveWriter {
  private readonly entries: Entry[] = []
  private readonly pending = new ByteWriter()
  private tileBytes = 0

  constructor(private readonly file: ScratchFile) {
    file.write(new Uint8Array(FIRST_READ_BYTES))
  }

  add(zoom: number, column: number, row: number, tile: Uint8Array): void {
    this.entries.push({
      tileId: zxyToTileId(zoom, column, row),
      offset: this.tileBytes,
      length: tile.length
    })
    this.tileBytes += tile.length
    this.pending.append(tile)
    if (this.pending.length >= FLUSH_BYTES) this.flush()
  }

  finish(maxZoom: number): Promise<StagedFile> {
    const { root, leaves } = encodeDirectories(
      this.entries.sort((a, b) => a.tileId - b.tileId)
    )
    const metadata = new TextEncoder().encode(METADATA)
    this.pending.append(leaves)
    this.pending.append(metadata)
    this.flush()

    const leavesOffset = FIRST_READ_BYTES + this.tileBytes
    const count = this.entries.length
    const head = new ByteWriter()
    head.append(new TextEncoder().encode('PMTiles\x03'))
    for (const value of [
      ...[HEADER_BYTES, root.length],
      ...[leavesOffset + leaves.length, metadata.length],
      ...[leavesOffset, leaves.length],
      ...[FIRST_READ_BYTES, this.tileBytes],
      ...[count, count, count]
    ]) {
      head.view.setBigUint64(head.reserve(8), BigInt(value), true)
    }
    const isClustered = 0
    head.append(
      Uint8Array.of(
        isClustered,
        Compression.None,
        Compression.None,
        TileType.Mvt,
        0,
        maxZoom
      )
    )
    for (const degrees of [-180, -MAX_LATITUDE, 180, MAX_LATITUDE])
      head.uint32(Math.trunc(degrees * 1e7))
    // What is left of the header is a suggested view, which nothing here uses.
    head.reserve(HEADER_BYTES - head.length)
    head.append(root)
    this.file.write(head.bytes.subarray(0, head.length), 0)
    return this.file.stage()
  }

  private flush(): void {
    this.file.write(this.pending.bytes.subarray(0, this.pending.length))
    this.pending.length = 0
  }
}
