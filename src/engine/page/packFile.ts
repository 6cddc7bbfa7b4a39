import type { InputFile } from '/engine/host/types'
import type { Job } from '/engine/jobs/jobList'

import { packPart, type Piece } from './packPart'

const PIECE_BYTES = 1 << 20

function* piecesOf({ size, read }: InputFile): Generator<Piece> {
  for (let at = 0; at < size; at += PIECE_BYTES) {
    const bytes = read(at, PIECE_BYTES)
    yield { bytes, share: (at + bytes.length) / size }
  }
}

export const packFile: Job<'packFile'> = ([file], request, host) =>
  packPart(piecesOf(file!), request, host)

export const joinPage: Job<'joinPage'> = async (files, _, host) => {
  const page = await host.createFile()
  for (const file of files)
    for (const { bytes } of piecesOf(file)) page.write(bytes)
  return page.stage()
}
