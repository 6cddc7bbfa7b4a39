import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import path from 'node:path'

import { lonLatAt } from '/geo/raster/placement'
import {
  cellsByGdal,
  countDifferent,
  gdal,
  openRaster,
  scratchPath
} from '/tests/rasters'

const [WIDTH, HEIGHT] = [300, 270]

/** Three bands of uneven values, in UTM. */
const source = (() => {
  const file = scratchPath('bsq')
  const cells = Float32Array.from(
    { length: 3 * WIDTH * HEIGHT },
    (_, at) =>
      120 + 100 * Math.sin((at % WIDTH) / 40) + 20 * Math.cos(at / WIDTH / 9)
  )
  fs.writeFileSync(file, cells)
  fs.writeFileSync(
    file.replace(/bsq$/, 'hdr'),
    `ENVI\nsamples = ${WIDTH}\nlines = ${HEIGHT}\nbands = 3\ndata type = 4\ninterleave = bsq\nbyte order = 0\nmap info = {UTM, 1, 1, 500000, 5540000, 30, 30, 32, North, WGS-84}\n`
  )
  return file
})()
const expected = {
  exact: cellsByGdal(source),
  whole: cellsByGdal(gdal('gdal_translate -ot Byte', [source]))
}

const copyOf = async (file: string): Promise<string> =>
  (
    await (
      await openRaster(file)
    ).run('computeRaster', { operation: { tool: 'copy' } })
  ).path

it.each([
  [
    'big-endian integers with a predictor',
    '-ot Int16 -co ENDIANNESS=BIG -co COMPRESS=LZW -co PREDICTOR=2'
  ],
  ['big-endian floats in tiles', '-co ENDIANNESS=BIG -co TILED=YES'],
  [
    'a BigTIFF of separate bands',
    '-co BIGTIFF=YES -co INTERLEAVE=BAND -co COMPRESS=DEFLATE -co PREDICTOR=3'
  ],
  [
    'Zstandard in a COG',
    '-of COG -ot UInt16 -co COMPRESS=ZSTD -co BLOCKSIZE=128'
  ],
  ['one long strip', '-ot Float64 -co BLOCKYSIZE=270'],
  ['12-bit values', '-ot UInt16 -co NBITS=12'],
  [
    'Zarr in column order',
    '-of Zarr -co COMPRESS=BLOSC -co CHUNK_MEMORY_LAYOUT=F -co BLOCKSIZE=100,128 -b 1'
  ]
])('reads %s, and writes what GDAL reads back', async (_, options) => {
  const isZarr = options.includes('Zarr')
  const file = gdal(
    `gdal_translate ${options}`,
    [source],
    isZarr ? 'zarr' : 'tif'
  )
  const cells = /Int/.test(options) ? expected.whole : expected.exact

  const ours = cellsByGdal(await copyOf(file))

  expect(
    countDifferent(ours, isZarr ? cells.subarray(0, WIDTH * HEIGHT) : cells)
  ).toBe(0)
})

it.each([
  '+proj=lcc +lat_1=33 +lat_2=45 +lat_0=39 +lon_0=-96 +x_0=200000 +datum=NAD83 +units=us-ft',
  '+proj=sinu +R=6371007.181',
  '+proj=stere +lat_0=-90 +lat_ts=-70 +lon_0=10 +datum=WGS84',
  '+proj=tmerc +lon_0=11 +k=0.9999 +x_0=400000 +ellps=intl +towgs84=-87,-98,-121'
])('places a GeoTIFF in %s, and so does GDAL its copy', async proj => {
  const file = scratchPath('tif')
  execFileSync('gdal_translate', [
    '-q',
    '-srcwin',
    '0',
    '0',
    '4',
    '4',
    '-a_srs',
    proj,
    '-mo',
    'AREA_OR_POINT=Point',
    source,
    file
  ])
  const cornerByGdal = (tiff: string): number[] =>
    execFileSync('gdaltransform', ['-t_srs', 'EPSG:4326', '-output_xy', tiff], {
      input: '0 0'
    })
      .toString()
      .split(' ')
      .map(Number)
  const corner = cornerByGdal(file).map(degrees => expect.closeTo(degrees, 4))
  const copy = await copyOf(file)

  expect(lonLatAt((await openRaster(file)).raster, 0, 0)).toEqual(corner)
  expect(lonLatAt((await openRaster(copy)).raster, 0, 0)).toEqual(corner)
  expect(cornerByGdal(copy)).toEqual(corner)
})

it('reads a sharded Zarr 3 grid of several steps whose rows run northward', async () => {
  const folder = scratchPath('zarr')
  const write = (name: string, content: string | Uint8Array): void => {
    fs.mkdirSync(path.dirname(`${folder}/${name}`), { recursive: true })
    fs.writeFileSync(`${folder}/${name}`, content)
  }
  const plain = [{ name: 'bytes', configuration: { endian: 'little' } }]
  const writeArray = (
    name: string,
    sizes: Record<string, number>,
    values: number[],
    inner?: number[]
  ): void => {
    const shape = Object.values(sizes)
    const sharding = { chunk_shape: inner, codecs: plain, index_codecs: plain }
    const metadata = {
      zarr_format: 3,
      node_type: 'array',
      shape,
      data_type: 'float64',
      fill_value: 'NaN',
      dimension_names: Object.keys(sizes),
      chunk_grid: { name: 'regular', configuration: { chunk_shape: shape } },
      chunk_key_encoding: { name: 'default' },
      codecs: inner
        ? [{ name: 'sharding_indexed', configuration: sharding }]
        : plain,
      attributes: { valid_min: 'NaN' }
    }
    write(
      `${name}/zarr.json`,
      JSON.stringify(metadata).replace('"valid_min":"NaN"', '"valid_min":NaN')
    )
    const index = BigUint64Array.from(inner ? [0n, 32n, 32n, 32n] : [])
    const parts = [Float64Array.from(values), index].map(({ buffer }) =>
      Buffer.from(buffer)
    )
    write(`${name}/c/${shape.map(() => 0).join('/')}`, Buffer.concat(parts))
  }
  write('zarr.json', '{"zarr_format":3,"node_type":"group"}')
  writeArray('lon', { lon: 2 }, [10.5, 11.5])
  writeArray('lat', { lat: 2 }, [50.5, 51.5])
  writeArray(
    'rain',
    { time: 2, lat: 2, lon: 2 },
    [1, 2, 3, 4, 5, 6, NaN, 8],
    [1, 2, 2]
  )
  const { extent, run } = await openRaster(folder)

  expect(extent).toEqual([10, 50, 12, 52])
  expect(
    (await run('readPixel', { lonLat: [11.9, 50.1], bands: [0, 1] }))!.values
  ).toEqual([2, 6])
  expect(
    (await run('readPixel', { lonLat: [10.1, 51.9], bands: [0, 1] }))!.values
  ).toEqual([3, null])
})

it('leaves clear what a mask hides', async () => {
  const warped = gdal(
    'gdalwarp -ot Byte -dstalpha -te 491000 5531900 509000 5540000',
    [source]
  )
  const { extent, raster, draw } = await openRaster(
    gdal(
      'gdal_translate -of COG -co COMPRESS=JPEG -co BLOCKSIZE=128 -colorinterp red,green,blue,alpha',
      [warped]
    )
  )
  const pixels = await draw(
    { box: extent, width: 20, height: 9 },
    { mode: 'ramp', band: 0, stretch: [0, 255], colors: ['#ff0000'] }
  )

  expect(raster).toMatchObject({ bandCount: 3, alphaBand: 3 })
  expect([...pixels.subarray(4 * 85, 4 * 86)]).toEqual([0, 0, 0, 0])
  expect([...pixels.subarray(4 * 95, 4 * 96)]).toEqual([255, 0, 0, 255])
})

it('draws a grid from 0° to 360° on both sides of Greenwich', async () => {
  const world = gdal('gdal_translate -a_srs EPSG:4326 -a_ullr 0 90 360 -90', [
    source
  ])
  const { extent, run } = await openRaster(world)

  expect(extent).toEqual([-180, -90, 180, 90])
  expect(
    await run('readPixel', { lonLat: [-1, 0.1], bands: [0] })
  ).toMatchObject({ column: 299 })
})

it('says what is wrong with a file that is cut off, or is not placed', async () => {
  const cut = gdal('gdal_translate', [source])
  fs.truncateSync(cut, 400_000)
  const plain = gdal('gdal_translate -co PROFILE=BASELINE', [source])

  await expect(openRaster(cut)).rejects.toMatchObject({
    key: 'rasters.error.damaged'
  })
  await expect(openRaster(plain)).rejects.toMatchObject({
    key: 'rasters.error.notPlaced'
  })
})
