import { GeoTIFF, type GeoTIFFImage } from 'geotiff'

import { rangeReader, type ReadRange } from '/engine/raster/rangeReader'
import type { Dataset, Level, RasterFormat } from '/engine/raster/types'
import { UserError } from '/errors/UserError'
import { DATA_KEY, isTiff } from '/geo/raster/files'

import { describeTiff } from './describeTiff'
import { tiffLevel } from './tiffLevel'

type TiffSource = Parameters<typeof GeoTIFF.fromSource>[0]

const MAX_IMAGES = 64
const MAX_READ_BYTES = 256e6
const IS_OVERVIEW = 1
const IS_MASK = 4
/** The library asks for this much of a directory before it knows its length. */
const LOOK_AHEAD_BYTES = 4096

const sourceOf = (read: ReadRange): TiffSource => {
  const fetch: TiffSource['fetch'] = slices =>
    Promise.all(
      slices.map(async ({ offset, length }) => {
        if (length > MAX_READ_BYTES) throw new Error('A block is too long')
        const bytes = await read(offset, length)
        const isCutOff = bytes.length < length && length > LOOK_AHEAD_BYTES
        if (isCutOff || bytes.length === 0) throw new Error('The file is short')
        const isWhole = bytes.length === bytes.buffer.byteLength
        return isWhole ? bytes.buffer : bytes.slice().buffer
      })
    )
  return { fetch } as TiffSource
}

const kindOf = ({ fileDirectory }: GeoTIFFImage): number =>
  Number(fileDirectory.getValue('NewSubfileType') ?? 0)

/** The first page, with its overviews and masks. */
const readImages = async (read: ReadRange): Promise<GeoTIFFImage[]> => {
  if (!isTiff(await read(0, 4))) throw new UserError('rasters.error.notTiff')
  const tiff = await GeoTIFF.fromSource(sourceOf(read))
  // The library reads the lists that it puts off as little-endian.
  tiff.parser.eager = !tiff.littleEndian
  const images = [await tiff.getImage(0)]
  while (
    images.length < MAX_IMAGES &&
    (await tiff.requestIFD(images.length - 1)).nextIFDByteOffset !== 0
  ) {
    const image = await tiff.getImage(images.length)
    if ((kindOf(image) & (IS_OVERVIEW | IS_MASK)) === 0) break
    images.push(image)
  }
  return images
}

/** `full` is the size of the raster, where this file is only an overview of it. */
export const openTiff = async (
  read: ReadRange,
  id: string,
  full?: { width: number; height: number }
): Promise<Dataset> => {
  const images = await readImages(read)
  const first = images[0]!
  const size = full ?? { width: first.getWidth(), height: first.getHeight() }
  const levelsOf = (isMask: boolean): Level[] =>
    images.flatMap((image, index) =>
      (kindOf(image) & IS_MASK) > 0 === isMask
        ? [tiffLevel(image, read, `${id}/${index}`, size)]
        : []
    )
  const masks = levelsOf(true)
  const maskOf = (level: Level): Level | undefined =>
    masks.find(mask =>
      (['width', 'blockWidth', 'blockHeight'] as const).every(
        key => mask[key] === level[key]
      )
    )
  const plain = levelsOf(false).sort((a, b) => b.width - a.width)
  const hasMask = maskOf(plain[0]!) !== undefined
  const maskBand = first.getSamplesPerPixel()

  return {
    levels: hasMask
      ? plain.filter(maskOf).map(level => ({
          ...level,
          readBlock: (column, row, band) =>
            band === maskBand
              ? maskOf(level)!.readBlock(column, row, 0)
              : level.readBlock(column, row, band)
        }))
      : plain,
    describe: () => describeTiff(first, hasMask)
  }
}

export const geoTiff: RasterFormat = {
  listParts: async () => [''],
  open: async ({ id, isRemote }, files) =>
    openTiff(await rangeReader(files, DATA_KEY, isRemote), id)
}
