import { clearStaging } from '/app/domain/storage/services/staging'
import type { WorkOptions } from '/libs/async/work'
import { share } from '/libs/share'

import {
  type PackageContent,
  recordSent,
  writePackage,
  type WrittenPackage
} from './packing/writePackage'

/** Null if the user closed the share sheet: the edits then still count as unsent. */
export const sharePackage = async (
  projectId: string,
  content: PackageContent,
  options: WorkOptions
): Promise<WrittenPackage | null> => {
  const written = await writePackage(projectId, content, options)
  try {
    if (!(await share.file(written.file))) return null
    await recordSent(projectId, written)
    return written
  } finally {
    await clearStaging(written.file.path)
  }
}
