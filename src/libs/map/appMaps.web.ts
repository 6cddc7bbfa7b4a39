import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url'

import { readBlob } from '/libs/files/webFiles'

import { BASEMAP_PATH } from './basemap'
import { readAsset } from './bundledAssets.web'
import { blobSource } from './protocols.web'
import { setUpMaps } from './setUp.web'

let basemap: Promise<Blob> | undefined

const archiveBlob = (path: string): Promise<Blob> =>
  path === BASEMAP_PATH
    ? (basemap ??= readAsset('basemap.pmtiles').then(file => file.blob()))
    : readBlob(path)

setUpMaps({
  workerUrl,
  readAsset,
  openFile: path => blobSource(path, archiveBlob(path))
})
