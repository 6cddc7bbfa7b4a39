import { UserError } from '/errors/UserError'

import type { Level } from './types'

const BUDGET_BYTES = 128e6
const MAX_BLOCK_BYTES = 256e6

const kept = new Map<string, { block: Promise<unknown>; bytes: number }>()
let keptBytes = 0

const forget = (key: string): void => {
  keptBytes -= kept.get(key)?.bytes ?? 0
  kept.delete(key)
}

/** Decoded blocks outlast their job, so that a new style or a short pan reads nothing again. */
export const cachedBlock = <Decoded>(
  key: string,
  { blockBytes: bytes }: Pick<Level, 'blockBytes'>,
  decode: () => Promise<Decoded>
): Promise<Decoded> => {
  if (!(bytes <= MAX_BLOCK_BYTES)) {
    throw new UserError('rasters.error.blockTooLarge', {
      limit: MAX_BLOCK_BYTES / 1e6
    })
  }
  const block =
    (kept.get(key)?.block as Promise<Decoded> | undefined) ??
    decode().catch((error: unknown) => {
      forget(key)
      throw error
    })
  forget(key)
  for (const oldest of kept.keys()) {
    if (keptBytes + bytes <= BUDGET_BYTES) break
    forget(oldest)
  }
  kept.set(key, { block, bytes })
  keptBytes += bytes
  return block
}
