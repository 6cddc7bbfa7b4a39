import { unicodeEncoding } from '/engine/formats/codePages'
import { MAX_FEATURE_MB } from '/engine/formats/limits'
import { release } from '/engine/formats/release'
import type { InputFile } from '/engine/host/types'
import { UserError } from '/errors/UserError'

const FIRST_CHUNK_BYTES = 1 << 16
const CHUNK_BYTES = 4 << 20
/** Any token but a string fits in this many bytes. */
const LOOKAHEAD = 512

/** A moving view of a text file as UTF-8. A zero byte always follows its end. */
export class ByteWindow {
  bytes = new Uint8Array(1)
  at = 0
  end = 0
  /** Past this, `refill` must run before a token is read. */
  safeEnd = 0
  /** The start of a span that `refill` must keep, or -1. */
  mark = -1
  private fileOffset = 0
  private readonly transcoder: TextDecoder | null

  constructor(
    private readonly file: InputFile,
    private readonly onProgress?: (fraction: number) => void
  ) {
    const head = file.read(0, 3)
    const encoding = unicodeEncoding(head)
    this.transcoder = encoding === 'utf-8' ? null : new TextDecoder(encoding)
    if (head.join() === '239,187,191') this.fileOffset = 3
  }

  /** Gives false at the end of the file. Otherwise `at` and `mark` have moved with their bytes. */
  refill(): boolean {
    const { file } = this
    if (this.fileOffset >= file.size) {
      this.safeEnd = 0x3fffffff
      return false
    }
    const from = this.mark < 0 ? this.at : this.mark
    const kept = this.end - from
    if (kept > MAX_FEATURE_MB << 20) {
      throw new UserError('importing.featureTooLarge', {
        limit: MAX_FEATURE_MB
      })
    }

    const chunk = this.readChunk()
    this.end = kept + chunk.length
    if (this.end < this.bytes.length)
      this.bytes.copyWithin(0, from, from + kept)
    else {
      const grown = new Uint8Array(this.end + kept + (1 << 16))
      grown.set(this.bytes.subarray(from, from + kept))
      this.bytes = grown
    }
    this.bytes.set(chunk, kept)
    release(chunk)
    this.bytes[this.end] = 0
    this.at -= from
    if (this.mark >= 0) this.mark = 0
    this.safeEnd = this.end - LOOKAHEAD
    return true
  }

  private readChunk(): Uint8Array {
    const { file, fileOffset, transcoder } = this
    const length = this.end === 0 ? FIRST_CHUNK_BYTES : CHUNK_BYTES
    const chunk = file.read(fileOffset, length)
    this.fileOffset += length
    this.onProgress?.(fileOffset / file.size)
    return transcoder
      ? new TextEncoder().encode(transcoder.decode(chunk, { stream: true }))
      : chunk
  }
}
