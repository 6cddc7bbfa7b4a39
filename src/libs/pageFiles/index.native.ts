import { copyFromBundle } from '/libs/files/copyFromBundle.native'

import type { PageFiles } from './types'

const ASSETS = { page: 'standalone.html', basemap: 'map/basemap.pmtiles' }

export const pageFiles: PageFiles = {
  copy: (file, toPath) => copyFromBundle(ASSETS[file], toPath)
}
