import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import path from 'node:path'

import type { JobFile } from '/engine/jobs/types'
import type { RasterOperation } from '/engine/jobs/types/rasters'
import { importTestFiles } from '/tests/importing'
import {
  cellsByGdal,
  countDifferent,
  gdal,
  openRaster,
  scratchPath
} from '/tests/rasters'
import { SAMPLES } from '/tests/samples'

const LANDSAT = path.join(SAMPLES, 'geotiff/landsat-six-bands/L7_ETMs.tif')
const SWISS = path.join(SAMPLES, 'geotiff/dem-swiss-float/dem.tif')
const HORN = path.join(SAMPLES, 'geotiff/dem-int16-cog/elevation-i16.tif')
const LIGHT = {
  tool: 'hillshade',
  band: 0,
  azimuth: 315,
  altitude: 45,
  zFactor: 1
} as const

const compute = async (
  file: string,
  operation: RasterOperation,
  files?: JobFile[]
): Promise<string> =>
  (await (await openRaster(file)).run('computeRaster', { operation }, files))
    .path

const calculated = (
  file: string,
  bands: number[],
  formula: string
): Float64Array => {
  const output = scratchPath('tif')
  const inputs = bands.flatMap((band, index) => [
    `-${'AB'[index]}`,
    file,
    `--${'AB'[index]}_band=${band}`
  ])
  execFileSync(
    'gdal_calc.py',
    [
      ...inputs,
      `--calc=${formula}`,
      '--type=Float32',
      '--NoDataValue=nan',
      `--outfile=${output}`,
      '--quiet'
    ],
    { stdio: 'pipe' }
  )
  return cellsByGdal(output)
}

const clipTo = async (file: string, rings: number[][][]) => {
  const drawn = scratchPath('geojson')
  const mask = scratchPath('shp')
  const text = JSON.stringify({ type: 'Polygon', coordinates: rings })
  fs.writeFileSync(drawn, text)
  // Given degrees, gdalwarp would bend each edge. The tool, like rasterio, moves only the corners.
  execFileSync('ogr2ogr', ['-t_srs', 'EPSG:31985', mask, drawn])
  const [layer] = await importTestFiles({ 'mask.geojson': text })
  const files = [{ name: 'mask', path: layer!.database.path }]
  return {
    mask,
    clipped: await compute(file, { tool: 'clip', mask: layer! }, files)
  }
}

const describeWithSamples = fs.existsSync(SAMPLES) ? describe : describe.skip

describeWithSamples('on the sample files', () => {
  it('gives the NDVI that gdal_calc gives', async () => {
    const ndvi = await compute(LANDSAT, {
      tool: 'normalizedDifference',
      bands: [3, 2]
    })

    expect(
      countDifferent(
        cellsByGdal(ndvi),
        calculated(LANDSAT, [4, 3], '(1.0*A-B)/(1.0*A+B)')
      )
    ).toBe(0)
    expect((await openRaster(ndvi)).raster.stats[0]).toMatchObject({
      min: expect.closeTo(-0.753425, 6),
      max: expect.closeTo(0.586667, 6)
    })
  })

  it('takes scale and offset into an index, and gives nodata for a zero denominator', async () => {
    const shifted = gdal('gdal_translate -a_scale 0.5 -a_offset -30', [LANDSAT])
    const ours = cellsByGdal(
      await compute(shifted, { tool: 'normalizedDifference', bands: [1, 3] })
    )
    const theirs = calculated(
      LANDSAT,
      [2, 4],
      'where(1.0*A+B==120, nan, (1.0*A-B)/(1.0*A+B-120))'
    )

    expect(ours.some(Number.isNaN)).toBe(true)
    expect(countDifferent(ours, theirs)).toBe(0)
  })

  it('reclassifies by the first range that holds a cell', async () => {
    const ranges = [
      { from: null, to: 430, value: 1 },
      { from: 0, to: 1500, value: 2.5 },
      { from: 3000, to: null, value: 4 }
    ]
    const ours = await compute(HORN, { tool: 'reclassify', band: 0, ranges })
    const theirs = cellsByGdal(HORN).map(cell =>
      cell === -9999
        ? NaN
        : cell < 430
          ? 1
          : cell < 1500
            ? 2.5
            : cell >= 3000
              ? 4
              : NaN
    )

    expect(countDifferent(cellsByGdal(ours), theirs)).toBe(0)
  })

  it('shades as gdaldem does, beside nodata and at the edges too', async () => {
    const holed = gdal('gdalwarp -t_srs EPSG:32632 -r bilinear', [SWISS])
    for (const file of [SWISS, holed]) {
      const light = { ...LIGHT, azimuth: 100, altitude: 30, zFactor: 2 }
      const theirs = gdal(
        'gdaldem hillshade -compute_edges -az 100 -alt 30 -z 2',
        [file]
      )
      expect(
        countDifferent(
          cellsByGdal(await compute(file, light)),
          cellsByGdal(theirs),
          1
        )
      ).toBe(0)
    }
  })

  it('shades in true metres where the grid’s are not', async () => {
    const mercator = gdal('gdalwarp -t_srs EPSG:3857 -r bilinear', [SWISS])
    const scale = Math.cos((45.92 * Math.PI) / 180)
    const theirs = gdal(`gdaldem hillshade -compute_edges -s ${scale}`, [
      mercator
    ])

    expect(
      countDifferent(
        cellsByGdal(await compute(mercator, LIGHT)),
        cellsByGdal(theirs),
        1
      )
    ).toBe(0)
  })

  it('clips to a polygon with a hole as gdalwarp does, and refuses one that is elsewhere', async () => {
    const { mask, clipped } = await clipTo(LANDSAT, [
      [
        [-34.91, -8.03],
        [-34.8, -8.0],
        [-34.87, -7.96],
        [-34.91, -8.03]
      ],
      [
        [-34.88, -8.0],
        [-34.86, -8.0],
        [-34.87, -7.98],
        [-34.88, -8.0]
      ]
    ])
    const {
      width,
      height,
      transform: [x, across, , y, , down]
    } = (await openRaster(clipped)).raster
    const theirs = gdal(
      `gdalwarp -cutline ${mask} -ot Float32 -dstnodata nan -ts ${width} ${height} -te ${x} ${y + height * down} ${x + width * across} ${y}`,
      [LANDSAT]
    )

    const uncropped = gdal(
      `gdalwarp -cutline ${mask} -ot Float32 -dstnodata nan -ts 349 352`,
      [LANDSAT]
    )
    const countKept = (file: string): number =>
      cellsByGdal(file).filter(Number.isFinite).length

    expect(width * height).toBeLessThan(0.75 * 349 * 352)
    expect(countKept(clipped)).toBe(countKept(uncropped))
    expect(countDifferent(cellsByGdal(clipped), cellsByGdal(theirs))).toBe(0)
    await expect(
      clipTo(LANDSAT, [
        [
          [-35, -9],
          [-34, -9],
          [-34, -8.5],
          [-35, -9]
        ]
      ])
    ).rejects.toMatchObject({
      key: 'rasters.error.maskOutside'
    })
  })
})
