import { execFileSync } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'

import { decode } from 'fast-png'

import { runJobInNode } from '/engine/host/node/runJobInNode'
import type { JobFile } from '/engine/jobs/types'
import type { Frame, Painting, RasterJobs } from '/engine/jobs/types/rasters'
import { DATA_KEY, zarrNodes } from '/geo/raster/files'

const rasterFolder = fs.mkdtempSync(path.join(os.tmpdir(), 'rasters-'))
afterAll(() => fs.rmSync(rasterFolder, { recursive: true, force: true }))

export const scratchPath = (extension: string): string =>
  path.join(rasterFolder, `${randomUUID()}.${extension}`)

/** Runs a GDAL program that takes its output last, and gives that file. */
export const gdal = (
  command: string,
  inputs: string[],
  extension = 'tif'
): string => {
  const [program, ...options] = command.split(/\s+/)
  const output = scratchPath(extension)
  execFileSync(program!, [...options, '-q', ...inputs, output], {
    stdio: 'pipe'
  })
  return output
}

/** Every cell of a file as GDAL reads it, band after band. */
export const cellsByGdal = (file: string, options = ''): Float64Array => {
  const raw = gdal(
    `gdal_translate -of ENVI -co INTERLEAVE=BSQ -ot Float64 ${options}`.trim(),
    [file],
    'raw'
  )
  return new Float64Array(new Uint8Array(fs.readFileSync(raw)).buffer)
}

/** Each raster of a file or a Zarr folder, with the engine's jobs on it. */
export const openRasters = async (file: string) => {
  const isZarr = fs.statSync(file).isDirectory()
  const format = isZarr
    ? 'Zarr'
    : /\.gpkg$/.test(file)
      ? 'GeoPackage'
      : 'GeoTIFF'
  const store = { id: randomUUID(), format, isRemote: false } as const
  const keys = isZarr
    ? fs.readdirSync(file, { recursive: true }).map(name => `/${String(name)}`)
    : []
  const options = {
    folder: rasterFolder,
    provide: async ({ key }: { key: string }) =>
      key === DATA_KEY ? file : keys.includes(key) ? file + key : null
  }
  const parts = zarrNodes(keys)
  const found = await runJobInNode('findRasters', [], { store, parts }, options)

  return found.map(({ raster, extent }) => {
    const run = <Name extends keyof RasterJobs>(
      name: Name,
      params: Omit<RasterJobs[Name]['params'], 'store' | 'raster'>,
      files: JobFile[] = []
    ) =>
      runJobInNode(name, files, { store, raster, ...params } as never, options)
    const draw = async (frame: Frame, painting: Painting) => {
      const drawn = await run('drawRaster', {
        frame,
        painting,
        isCompressed: false
      })
      return decode(fs.readFileSync(drawn.file.path)).data
    }
    return { raster, extent, run, draw }
  })
}

export const openRaster = async (file: string) => (await openRasters(file))[0]!

/** How many cells differ by more than `tolerance`. NaN equals only NaN. */
export const countDifferent = (
  ours: ArrayLike<number>,
  theirs: ArrayLike<number>,
  tolerance = 0
): number => {
  let count = Math.abs(ours.length - theirs.length)
  for (let at = 0; at < ours.length; at++) {
    const [a, b] = [ours[at]!, theirs[at]!]
    if (!(Math.abs(a - b) <= tolerance) && !Object.is(a, b)) count++
  }
  return count
}
