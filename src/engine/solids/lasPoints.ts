import type { LazPerf } from 'laz-perf'

import { UserError } from '/errors/UserError'
import { viewOf } from '/geo/files/viewOf'
import { type CopcNode, copcNodesWithin, isCopc } from '/geo/solids/copcNodes'
import { cutShort, type LasHeader } from '/geo/solids/lasHeader'
import type { RangeReader } from '/geo/tiles/pmtiles'

import { allocate, startLazDecoder } from './lazDecoder'

export interface LasFile {
  size: number
  read: RangeReader
}

type Visit = (view: DataView, at: number) => void

export interface LasPoints {
  count: number
  /** Calls `visit` with each point's record, as the LAS specification lays it out. */
  forEach: (visit: Visit) => Promise<void>
}

const PIECE_BYTES = 4 * 2 ** 20
/** The decoder takes a plain LAZ file only as a whole. */
const MAX_LAZ_MB = 1000

const plainPoints = (file: LasFile, header: LasHeader): LasPoints => {
  const { pointCount, pointOffset, recordBytes } = header
  const end = pointOffset + pointCount * recordBytes
  if (end > file.size) throw cutShort()
  const step = Math.floor(PIECE_BYTES / recordBytes) * recordBytes
  return {
    count: pointCount,
    forEach: async visit => {
      for (let start = pointOffset; start < end; start += step) {
        const view = viewOf(await file.read(start, Math.min(step, end - start)))
        for (let at = 0; at < view.byteLength; at += recordBytes)
          visit(view, at)
      }
    }
  }
}

const copyIn = async (
  laz: LazPerf,
  file: LasFile,
  { offset, length }: Pick<CopcNode, 'offset' | 'length'>,
  pointer: number
): Promise<void> => {
  for (let done = 0; done < length; done += PIECE_BYTES) {
    const wanted = Math.min(PIECE_BYTES, length - done)
    const piece = await file.read(offset + done, wanted)
    if (piece.length < wanted) throw cutShort()
    laz.HEAPU8.set(piece, pointer + done)
  }
}

const decode = (
  laz: LazPerf,
  decoder: { getPoint: (target: number) => void; delete: () => void },
  { count, record }: { count: number; record: number },
  visit: Visit
): void => {
  let heap = laz.HEAPU8
  let view = viewOf(heap)
  for (let left = count; left > 0; left--) {
    decoder.getPoint(record)
    // The memory is another once it has grown.
    if (heap !== laz.HEAPU8) view = viewOf((heap = laz.HEAPU8))
    visit(view, record)
  }
  decoder.delete()
}

const lazPoints = (file: LasFile, header: LasHeader): LasPoints => {
  if (file.size > MAX_LAZ_MB * 1e6)
    throw new UserError('scene.reason.lazTooLarge', { limit: MAX_LAZ_MB })
  const count = header.pointCount
  return {
    count,
    forEach: async visit => {
      const laz = await startLazDecoder()
      const record = allocate(laz, header.recordBytes)
      const whole = allocate(laz, file.size)
      await copyIn(laz, file, { offset: 0, length: file.size }, whole)
      const decoder = new laz.LASZip()
      decoder.open(whole, file.size)
      decode(laz, decoder, { count, record }, visit)
    }
  }
}

const copcPoints = (
  file: LasFile,
  { pointFormat, recordBytes }: LasHeader,
  nodes: CopcNode[]
): LasPoints => ({
  count: nodes.reduce((sum, node) => sum + node.pointCount, 0),
  forEach: async visit => {
    const laz = await startLazDecoder()
    const record = allocate(laz, recordBytes)
    const longest = nodes.reduce((most, node) => Math.max(most, node.length), 1)
    const chunk = allocate(laz, longest)
    for (const node of nodes) {
      await copyIn(laz, file, node, chunk)
      const decoder = new laz.ChunkDecoder()
      decoder.open(pointFormat, recordBytes, chunk)
      decode(laz, decoder, { count: node.pointCount, record }, visit)
    }
  }
})

/** Every point of a LAS or LAZ file; of a COPC file, only enough levels to fill the budget. */
export const openLasPoints = async (
  file: LasFile,
  header: LasHeader,
  budget: number
): Promise<LasPoints> => {
  if (!header.isCompressed) return plainPoints(file, header)
  if (!isCopc(header)) return lazPoints(file, header)
  const nodes = await copcNodesWithin(file.read, header, budget)
  return copcPoints(file, header, nodes)
}
