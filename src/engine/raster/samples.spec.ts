import fs from 'node:fs'
import path from 'node:path'

import { distanceAndBearing } from '/geo/measure/geodesic'
import { realValue } from '/geo/raster/Raster'
import type { Box, LonLat } from '/geo/types'
import {
  cellsByGdal,
  countDifferent,
  gdal,
  openRaster,
  openRasters
} from '/tests/rasters'
import { SAMPLES } from '/tests/samples'

interface Expected {
  id: string
  kind: string
  files: string[]
  hints?: { variable?: string }
  size: number[]
  bands: number
  dtype: string
  nodata: number | null
  bboxWgs84: Box
  datumShiftM?: number
  compression?: string | null
  bandStats: { min: number; max: number }[]
  probes: { pixel: number[]; centreWgs84: LonLat; values: number[] }[]
  palette?: Record<string, number[]>
  tileTables: (Expected & { name: string })[]
}

const list = path.join(SAMPLES, 'expected.json')
const samples: Expected[] = fs.existsSync(list)
  ? JSON.parse(fs.readFileSync(list, 'utf8'))
  : []
const fileOf = ({ files }: Expected): string =>
  path.join(SAMPLES, files[0]!).replace(/\/\.zgroup$/, '')

const expectExtent = (
  extent: Box,
  { bboxWgs84, datumShiftM }: Expected
): void => {
  for (const at of [0, 2]) {
    const corners = [extent, bboxWgs84].map(box => box.slice(at, at + 2))
    const { distanceM } = distanceAndBearing(corners[0]!, corners[1]!)
    expect(distanceM).toBeLessThan(datumShiftM ? 10 : 2)
  }
}

if (samples.length === 0) it.skip('needs the sample files', () => undefined)

for (const sample of samples.filter(({ kind }) => kind === 'raster')) {
  it(`reads the place and the values of ${sample.id}`, async () => {
    const part = sample.hints?.variable
    const { raster, extent, run } = (await openRasters(fileOf(sample))).find(
      found => !part || found.raster.part === `/${part}`
    )!
    // JPEG decoders round differently, and spread colour between pixels differently.
    const tolerance = sample.compression?.includes('JPEG') ? 3 : 0

    expect(raster).toMatchObject({
      width: sample.size[0],
      height: sample.size[1],
      bandCount: sample.bands,
      dataType: sample.dtype,
      nodata: sample.nodata
    })
    expectExtent(extent, sample)
    for (const { pixel, centreWgs84: lonLat, values } of sample.probes) {
      const read = await run('readPixel', { lonLat, bands: [...values.keys()] })
      expect([read!.column, read!.row]).toEqual(pixel)
      expect(countDifferent(read!.values as number[], values, tolerance)).toBe(
        0
      )
    }
    if (!tolerance) {
      const ends = (stats: Expected['bandStats']) =>
        stats.map(({ min, max }) => [min, max])
      expect(ends(raster.stats)).toEqual(ends(sample.bandStats))
    }
    for (const [value, rgba] of Object.entries(sample.palette ?? {})) {
      const color = `#${Buffer.from(rgba.slice(0, 3)).toString('hex')}`
      expect(raster.palette![value] ?? '#000000').toBe(color)
    }
    if (part) {
      expect(raster.bandNames[1]).toMatch(/^\d{4}-\d\d-\d\d 09:00$/)
      expect(realValue(raster.scaling[0]!, -7838)).toBeCloseTo(290.312, 6)
    }
  })
}

for (const sample of samples.filter(({ tileTables }) => tileTables)) {
  it(`reads each tile table of ${sample.id} as GDAL does`, async () => {
    const found = await openRasters(fileOf(sample))
    expect(found.map(({ raster }) => raster.part)).toEqual(
      sample.tileTables.map(({ name }) => name)
    )
    for (const [index, table] of sample.tileTables.entries()) {
      const { raster, extent, run } = found[index]!
      expect([raster.width, raster.height]).toEqual(table.size)
      expectExtent(extent, table)
      const copy = await run('computeRaster', { operation: { tool: 'copy' } })
      const theirs = cellsByGdal(`GPKG:${fileOf(sample)}:${table.name}`, '-b 1')
      expect(
        countDifferent(cellsByGdal(copy.path, '-b 1'), theirs, 4) /
          theirs.length
      ).toBeLessThan(0.01)
    }
  })
}

for (const sample of samples.filter(({ id }) => id === 'geotiff/rgb-nodata')) {
  it('draws a UTM raster as gdalwarp reprojects it, with its collar clear', async () => {
    const { extent: box, draw } = await openRaster(fileOf(sample))
    const bands = [0, 1, 2]
    const ours = await draw(
      { box, width: 600, height: 500 },
      { mode: 'rgb', bands, stretches: bands.map(() => [0, 255]) }
    )
    const warped = gdal(
      `gdalwarp -t_srs EPSG:3857 -te_srs EPSG:4326 -te ${box.join(' ')} -ts 600 500 -et 0 -dstalpha -wo UNIFIED_SRC_NODATA=YES`,
      [fileOf(sample)]
    )
    const theirs = cellsByGdal(warped)
    const count = 600 * 500
    const byBand = theirs.map(
      (_, at) => ours[4 * (at % count) + Math.floor(at / count)]!
    )

    expect(ours[3]).toBe(0)
    expect(countDifferent(byBand, theirs) / theirs.length).toBeLessThan(0.01)
  })
}
