import fs from 'node:fs'

import type { Page } from '@playwright/test'
import { zipSync } from 'fflate'

import { fileOf, SAMPLES } from '../files/support'
import { addData, choose, expect, mapDrawn, openMenu, tap } from '../support'
import type { Steps } from './localFeatures'

const sample = (file: string) => `${SAMPLES}/${file}`

const zipped = (folder: string) => {
  const entries = fs
    .readdirSync(sample(folder), { recursive: true, encoding: 'utf8' })
    .map(name => [name, sample(`${folder}/${name}`)])
    .filter(([, file]) => fs.statSync(file).isFile())
    .map(([name, file]) => [name, fs.readFileSync(file)])
  return fileOf('folder.zip', zipSync(Object.fromEntries(entries)))
}

const expectInScene = (page: Page, kind: 'points' | 'triangles') =>
  expect(page.frameLocator('iframe').locator('body')).toHaveAttribute(
    `data-${kind}`,
    /^[1-9]/
  )

/** Formats whose decoders load on first use. Each step starts and ends on the map. */
export const WITH_SAMPLES: Steps = {
  'import further vector formats': page =>
    addData(
      page,
      [
        'geoparquet/points-zstd/sample-zstd.parquet',
        'flatgeobuf/countries/countries.fgb',
        'kml/national-park-kmz/rmnp.kmz',
        'geopackage/north-carolina-nad27/nc.gpkg'
      ].map(sample)
    ),
  'show a tile archive': page =>
    addData(page, sample('mbtiles/world-cities-vector/world_cities.mbtiles')),
  'show rasters, and compute NDVI': async page => {
    await addData(page, zipped('zarr/sea-surface-temperature'))
    await addData(page, sample('geotiff/landsat-six-bands/L7_ETMs.tif'))
    await mapDrawn(page)
    await openMenu(page, 'Tools')
    await tap(page, /^NDVI/)
    for (const [label, band] of [
      ['Red band', 'Band 3'],
      ['Near-infrared band', 'Band 4']
    ])
      await choose(page, label, band)
    await tap(page, 'Run')
    await tap(page, 'Show on map')
  },
  'show a point cloud and a tile set in 3D': async page => {
    await tap(page, '3D view')
    await addData(page, sample('las/ellipsoid-copc/ellipsoid.copc.laz'))
    await expectInScene(page, 'points')
    await addData(page, zipped('3d-tiles/city-blocks'))
    await expectInScene(page, 'triangles')
    await tap(page, '2D view')
  }
}
