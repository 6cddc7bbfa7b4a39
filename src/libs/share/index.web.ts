import { stagingPath } from '/libs/files/stagingPath'
import { readBlob, writeBlob } from '/libs/files/webFiles'

import { safeFileName } from './safeFileName'
import type { Sharing } from './types'

export const share: Sharing = {
  file: async ({ name, path }) => {
    // A download never says when it ends, so it reads a copy that lasts until the next start.
    const copy = stagingPath(name)
    await writeBlob(copy, await readBlob(path))

    const link = document.createElement('a')
    link.href = URL.createObjectURL(await readBlob(copy))
    link.download = safeFileName(name)
    link.click()
    return true
  }
}
