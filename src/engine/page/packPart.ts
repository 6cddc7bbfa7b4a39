import { fromByteArray } from 'base64-js'
import { Gzip } from 'fflate'

import { ByteWriter } from '/engine/formats/ByteWriter'
import type { EngineHost } from '/engine/host/types'
import type { PackedPart, PartRequest } from '/engine/jobs/types/stories'

/** A part that does not fit is read this far, for an estimate of its size. */
const LEAST_SAMPLE_BYTES = 1e6
const BASE64_GROWTH = 4 / 3
/** A multiple of 3, so that the pieces join with no padding between them. */
const BASE64_PIECE = 3 << 18

export interface Piece {
  bytes: Uint8Array
  /** How much of the whole has been read with it, from 0 to 1. */
  share: number
}

const gzipInto = (take: (bytes: Uint8Array) => void): Gzip =>
  new Gzip({ level: 3, mtime: 0 }, take)

/** The bytes that `packPart` would write. */
export const packedSize = (pieces: Iterable<Piece>): number => {
  let length = 0
  const gzip = gzipInto(bytes => void (length += bytes.length))
  for (const { bytes } of pieces) gzip.push(bytes)
  gzip.push(new Uint8Array(), true)
  return length * BASE64_GROWTH
}

/** Writes gzip as base64, in which no text of a user's can be taken for markup. */
export const packPart = async (
  pieces: Iterable<Piece>,
  { part, room }: PartRequest,
  host: EngineHost
): Promise<PackedPart> => {
  const packed = new ByteWriter()
  const gzip = gzipInto(bytes => packed.append(bytes))
  for (const { bytes, share } of pieces) {
    gzip.push(bytes)
    host.progress(share)
    const size = packed.length * BASE64_GROWTH
    if (size > Math.max(room, LEAST_SAMPLE_BYTES))
      return { file: null, size: size / share }
  }
  gzip.push(new Uint8Array(), true)

  const output = await host.createFile()
  const encoder = new TextEncoder()
  const write = (text: string): void => output.write(encoder.encode(text))
  const whole = packed.bytes.subarray(0, packed.length)
  write(`<script type="application/gzip" data-part="${part}">`)
  for (let at = 0; at < whole.length; at += BASE64_PIECE)
    write(fromByteArray(whole.subarray(at, at + BASE64_PIECE)))
  write('</script>\n')
  const file = await output.stage()
  return { file, size: file.size }
}
