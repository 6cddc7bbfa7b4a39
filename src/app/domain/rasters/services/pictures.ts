import type { RasterLayer } from '/app/domain/rasters/models/RasterLayer'
import type { Frame, Painting } from '/engine/jobs/types/rasters'
import { toMercatorBox } from '/geo/drawing/mercator'
import { clipToBounds } from '/geo/tiles/coverage'
import { boxOf, type Tile, WHOLE_WORLD } from '/geo/tiles/grid'
import type { Box } from '/geo/types'
import { files } from '/libs/files'

import { framesFor } from './frames'
import { type RasterJobOptions, runOnRaster } from './rasterFiles'
import { paintingOf, rasterStyleOf } from './rasterStyle'

/** A PNG in staging, which the caller removes. */
export interface RasterPicture {
  path: string
  box: Box
  /** False where part of it could not be fetched. */
  isWhole: boolean
}

type DrawOptions = RasterJobOptions & {
  /** The layer's style unless given. */
  painting?: Painting
  /** Takes longer, so it is for a picture that is kept. */
  isCompressed?: boolean
}

const TILE_PIXELS = 256
/** A small raster is drawn enlarged, so that its cells keep their places once reprojected. */
const MOST_ENLARGED = 8

export const removePictures = (pictures: { path: string }[]): void =>
  void Promise.allSettled(pictures.map(({ path }) => files.remove(path)))

const renderRaster = async (
  layer: RasterLayer,
  frame: Frame,
  {
    painting = paintingOf(layer),
    isCompressed = false,
    ...options
  }: DrawOptions = {}
): Promise<RasterPicture> => {
  const { file, isWhole } = await runOnRaster(
    'drawRaster',
    layer,
    { frame, painting, isCompressed },
    options
  )
  return { path: file.path, box: frame.box, isWhole }
}

/** All of them or none. */
export const renderFrames = async (
  layer: RasterLayer,
  frames: Frame[],
  options: DrawOptions
): Promise<RasterPicture[]> => {
  const pictures: RasterPicture[] = []
  try {
    for (const frame of frames)
      pictures.push(await renderRaster(layer, frame, options))
    return pictures
  } catch (error) {
    removePictures(pictures)
    throw error
  }
}

/** The whole layer in its style, at most `maxSide` pixels long. It is two pictures across the antimeridian. */
export const rasterImages = (
  layer: RasterLayer,
  maxSide: number,
  options?: RasterJobOptions
): Promise<RasterPicture[]> => {
  const extent = layer.extent ?? WHOLE_WORLD
  const { width, height } = layer.source.raster
  const [left, top, right, bottom] = toMercatorBox(extent)
  const side = Math.min(maxSide, MOST_ENLARGED * Math.max(width, height))
  const worldPixels = side / Math.max(right - left, bottom - top)
  return renderFrames(layer, framesFor(extent, WHOLE_WORLD, worldPixels), {
    ...options,
    isCompressed: true
  })
}

/** A PNG of 256 pixels, with the shown band's values as Terrarium heights and nodata clear. Null outside the raster. */
export const elevationTile = async (
  layer: RasterLayer,
  { z, x, y }: Tile,
  signal?: AbortSignal
): Promise<Uint8Array | null> => {
  const box = boxOf({ z, minX: x, maxX: x, minY: y, maxY: y })
  if (!clipToBounds(box, layer.extent)) return null
  const picture = await renderRaster(
    layer,
    { box, width: TILE_PIXELS, height: TILE_PIXELS },
    { signal, painting: { mode: 'elevation', band: rasterStyleOf(layer).band } }
  )
  return files.read(picture.path).finally(() => removePictures([picture]))
}
