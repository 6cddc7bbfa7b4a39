import { strFromU8 } from 'fflate'

import { UserError } from '/errors/UserError'
import { viewOf } from '/geo/files/viewOf'
import type { RangeReader } from '/geo/tiles/pmtiles'

type Triple = [number, number, number]

export interface LasHeader {
  version: string
  pointFormat: number
  isCompressed: boolean
  pointCount: number
  pointOffset: number
  recordBytes: number
  scale: Triple
  offset: Triple
  least: Triple
  greatest: Triple
  /** The contents of the records that describe the CRS or a COPC index, by record id. */
  records: Map<number, Uint8Array>
}

const HEADER_BYTES = 375
const SHORTEST_HEADER = 227
const RECORD_BYTES_BY_FORMAT = [20, 28, 26, 34, 57, 63, 30, 36, 38, 59, 67]
const MAX_RECORDS = 1000
const MAX_RECORD_BYTES = 1e6
const WANTED_RECORDS = /^(LASF_Projection (2112|3473[567])|liblas 2112|copc 1)$/

export const readUint64 = (view: DataView, at: number): number =>
  view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32

export const isLas = (head: Uint8Array): boolean =>
  strFromU8(head.subarray(0, 4), true) === 'LASF'

export const cutShort = (): UserError => new UserError('scene.reason.cutShort')

const readRecords = async (
  read: RangeReader,
  { at, count, isExtended }: { at: number; count: number; isExtended: boolean },
  records: LasHeader['records']
): Promise<void> => {
  const headBytes = isExtended ? 60 : 54
  for (let index = 0; index < Math.min(count, MAX_RECORDS); index++) {
    const head = await read(at, headBytes)
    if (head.length < headBytes) throw cutShort()
    const view = viewOf(head)
    const owner = strFromU8(head.subarray(2, 18), true).replace(/\0.*/s, '')
    const id = view.getUint16(18, true)
    const length = isExtended ? readUint64(view, 20) : view.getUint16(20, true)
    at += headBytes
    const isWanted = WANTED_RECORDS.test(`${owner} ${id}`) && !records.has(id)
    if (isWanted && length > 0 && length < MAX_RECORD_BYTES)
      records.set(id, await read(at, length))
    at += length
  }
}

/** For LAS 1.0 to 1.4, compressed or not. */
export const readLasHeader = async (read: RangeReader): Promise<LasHeader> => {
  const head = await read(0, HEADER_BYTES)
  if (!isLas(head)) throw new UserError('scene.reason.notLas')
  const isExtended = head[25]! >= 4
  if (head.length < (isExtended ? HEADER_BYTES : SHORTEST_HEADER))
    throw cutShort()

  const view = viewOf(head)
  const triple = (at: number, step: number): Triple =>
    [0, 1, 2].map(axis => view.getFloat64(at + axis * step, true)) as Triple
  const pointFormat = head[104]! & 0x3f
  const recordBytes = view.getUint16(105, true)
  if (!(recordBytes >= RECORD_BYTES_BY_FORMAT[pointFormat]!))
    throw new UserError('scene.reason.pointFormat', { format: pointFormat })

  const records: LasHeader['records'] = new Map()
  const plain = { at: view.getUint16(94, true), isExtended: false }
  await readRecords(
    read,
    { ...plain, count: view.getUint32(100, true) },
    records
  )
  if (isExtended) {
    const count = view.getUint32(243, true)
    const at = readUint64(view, 235)
    await readRecords(read, { at, count, isExtended }, records)
  }
  return {
    version: `${head[24]}.${head[25]}`,
    pointFormat,
    isCompressed: head[104]! > 0x3f,
    pointCount:
      (isExtended && readUint64(view, 247)) || view.getUint32(107, true),
    pointOffset: view.getUint32(96, true),
    recordBytes,
    scale: triple(131, 8),
    offset: triple(155, 8),
    least: triple(187, 16),
    greatest: triple(179, 16),
    records
  }
}
