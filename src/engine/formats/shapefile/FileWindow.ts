import { release } from '/engine/formats/release'
import type { InputFile } from '/engine/host/types'
import { UserError } from '/errors/UserError'
import { viewOf } from '/geo/files/viewOf'

const CHUNK_BYTES = 4 << 20
const JUMP_BYTES = 4 << 10

export const damagedPart = ({ name }: InputFile): UserError =>
  new UserError('importing.shapefileDamaged', { part: name })

/** Reads ahead while a file is read in order. Edited Shapefiles jump about, and then it does not. */
export class FileWindow {
  bytes: Uint8Array = new Uint8Array(0)
  view: DataView = new DataView(this.bytes.buffer)
  private start = 0
  private ahead = JUMP_BYTES

  constructor(readonly file: InputFile) {}

  /** Gives the index in `bytes` and `view` at which this range of the file starts. Earlier ones are void. */
  load(offset: number, length: number): number {
    const at = offset - this.start
    if (at >= 0 && at + length <= this.bytes.length) return at
    if (offset + length > this.file.size) throw damagedPart(this.file)

    const isInOrder = at >= 0 && at <= this.bytes.length + JUMP_BYTES
    this.ahead = isInOrder ? Math.min(this.ahead * 4, CHUNK_BYTES) : JUMP_BYTES
    release(this.bytes)
    const bytes = this.file.read(offset, Math.max(length, this.ahead))
    this.bytes = bytes
    this.view = viewOf(bytes)
    this.start = offset
    return 0
  }
}
