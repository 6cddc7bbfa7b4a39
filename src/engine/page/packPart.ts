import { fromByteArray } from 'base64-js'
import { Gzip } from 'fflate'

import { ByteWriter } from '/engine/formats/ByteWriter'
import type { EngineHost } from '/engine/host/types'
import type { PackedPart, PartRequest } from '/engine/jobs/types/stories'

/** After this much, a part that is heading well past its room is given up. */
const SAMPLE_BYTES = 4e6
const MARGIN = 1.15
const LEAST_SAMPLE_BYTES = 1e6
/** A multiple of 3, so that the pieces join with no padding between them. */
const BASE64_PIECE = 3 << 18

export interface Piece {
  bytes: Uint8Array
  /** How much of the whole has been read with it, from 0 to 1. */
  share: number
}

/** Writes gzip as base64, in which no text of a user's can be taken for markup. */
export const packPart = async (
  pieces: Iterable<Piece>,
  { part, room }: PartRequest,
  host: EngineHost
): Promise<PackedPart> => {
  const packed = new ByteWriter()
  const gzip = new Gzip({ level: 3, mtime: 0 }, bytes => packed.append(bytes))
  for (const { bytes, share } of pieces) {
    gzip.push(bytes)
    host.progress(share)
    const size = (packed.length * 4) / 3
    const estimate = size / share
    if (
      (size > room && size > LEAST_SAMPLE_BYTES) ||
      (size > SAMPLE_BYTES && estimate > MARGIN * room)
    )
      return { file: null, size: estimate }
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
