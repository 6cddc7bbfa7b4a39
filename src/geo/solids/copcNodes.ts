import { viewOf } from '/geo/files/viewOf'
import type { RangeReader } from '/geo/tiles/pmtiles'

import { cutShort, type LasHeader, readUint64 } from './lasHeader'

export interface CopcNode {
  level: number
  offset: number
  length: number
  /** -1 where the bytes are a further page of the index. */
  pointCount: number
}

const INFO_RECORD = 1
const ENTRY_BYTES = 32
const DEEPEST_LEVEL = 32
const MAX_PAGE_BYTES = 64e6
/** A level has about four times the points of the one above, so a little is read only to be thinned. */
const SURPLUS = 2

export const isCopc = ({ records }: LasHeader): boolean =>
  records.has(INFO_RECORD)

const readPage = async (
  read: RangeReader,
  { offset, length }: Pick<CopcNode, 'offset' | 'length'>
): Promise<CopcNode[]> => {
  const view = viewOf(await read(offset, Math.min(length, MAX_PAGE_BYTES)))
  if (view.byteLength < length) throw cutShort()
  return Array.from({ length: length / ENTRY_BYTES }, (_, index) => {
    const at = index * ENTRY_BYTES
    return {
      level: view.getInt32(at, true),
      offset: readUint64(view, at + 16),
      length: view.getInt32(at + 24, true),
      pointCount: view.getInt32(at + 28, true)
    }
  })
}

/** The coarsest whole levels of the octree, which cover all of the cloud evenly. */
export const copcNodesWithin = async (
  read: RangeReader,
  { records }: LasHeader,
  budget: number
): Promise<CopcNode[]> => {
  const info = viewOf(records.get(INFO_RECORD)!)
  let entries = await readPage(read, {
    offset: readUint64(info, 40),
    length: readUint64(info, 48)
  })
  let chosen: CopcNode[] = []
  let total = 0
  for (let level = 0; level <= DEEPEST_LEVEL && total < budget; level++) {
    for (const entry of entries)
      if (entry.level === level && entry.pointCount < 0)
        entries = entries.concat(await readPage(read, entry))
    const nodes = entries.filter(
      entry => entry.level === level && entry.pointCount > 0
    )
    total += nodes.reduce((sum, node) => sum + node.pointCount, 0)
    if (total > budget * SURPLUS && chosen.length > 0) break
    chosen = chosen.concat(nodes)
  }
  return chosen
}
