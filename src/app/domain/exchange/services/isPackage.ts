import { strFromU8 } from 'fflate'

import {
  MANIFEST_NAME,
  PACKAGE_EXTENSION
} from '/app/domain/exchange/models/packageNames'
import { files } from '/libs/files'
import type { NamedFile } from '/libs/files/types'

/** A zip lists its files at its end. This holds the names of about 7,000 photos. */
const INDEX_BYTES = 1e6

/** By content too, since mail and chat apps rename attachments. */
export const isPackage = async ({
  name,
  path
}: NamedFile): Promise<boolean> => {
  if (name.toLowerCase().endsWith(PACKAGE_EXTENSION)) return true

  const size = (await files.size(path)) ?? 0
  const latin1 = async (offset: number, length: number): Promise<string> =>
    strFromU8(await files.read(path, { offset, length }), true)
  if (size < 4 || (await latin1(0, 2)) !== 'PK') return false

  const length = Math.min(size, INDEX_BYTES)
  return (await latin1(size - length, length)).includes(MANIFEST_NAME)
}
