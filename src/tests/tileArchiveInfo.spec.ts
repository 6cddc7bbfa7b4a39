import { existsSync, readFileSync } from 'node:fs'

import { SAMPLES } from '/tests/samples'

import { describeTileArchive } from '../../cli/tileArchiveInfo'

const withSamples = existsSync(SAMPLES) ? it : it.skip

withSamples(
  'counts the tiles and zooms of every sample archive, and leaves a GeoPackage alone',
  async () => {
    const cases: any[] = JSON.parse(
      readFileSync(`${SAMPLES}/expected.json`, 'utf8')
    )
    const archives = cases.filter(({ id }) => /^(mb|pm)tiles/.test(id))
    const describe = (sample: any) =>
      describeTileArchive(`${SAMPLES}/${sample.files[0]}`)

    expect(await Promise.all(archives.map(describe))).toMatchObject(
      archives.map(({ tileType, tileCount, minZoom, maxZoom }) => ({
        layers: [
          { kind: tileType, count: tileCount, tiles: { minZoom, maxZoom } }
        ]
      }))
    )
    expect(
      await describe(cases.find(({ id }) => id === 'geopackage/raster-tiles'))
    ).toBeNull()
  }
)
