import { UserError } from '/errors/UserError'
import { writeBlob } from '/libs/files/webFiles'
import { readAsset } from '/libs/map/bundledAssets.web'

import type { PageFiles } from './types'

export const pageFiles: PageFiles = {
  copy: async (file, toPath) => {
    const response = await (
      file === 'page' ? fetch('standalone.html') : readAsset('basemap.pmtiles')
    ).catch(() => null)
    if (!response?.ok) throw new UserError('stories.html.pageMissing')
    await writeBlob(toPath, await response.blob())
  }
}
