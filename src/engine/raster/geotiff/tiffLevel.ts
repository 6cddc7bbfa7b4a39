import type { GeoTIFFImage } from 'geotiff'

import { cachedBlock } from '/engine/raster/blockCache'
import { ARRAY_TYPES } from '/engine/raster/dataTypes'
import type { ReadRange } from '/engine/raster/rangeReader'
import type { Level, Values } from '/engine/raster/types'

import { type BlockDecoder, blockDecoder } from './blockDecoder'
import { dataTypeOf } from './describeTiff'

const LONG_STRIP_BYTES = 2 ** 20

/** An image of a TIFF, as a level of a raster of `full` size. `id` names it in the cache. */
export const tiffLevel = (
  image: GeoTIFFImage,
  read: ReadRange,
  id: string,
  full: { width: number; height: number }
): Level => {
  const tags = image.fileDirectory
  const { Values } = ARRAY_TYPES[dataTypeOf(image)]
  const [width, height] = [image.getWidth(), image.getHeight()]
  const isInterleaved = image.planarConfiguration === 1
  const columnStep = isInterleaved ? image.getSamplesPerPixel() : 1
  const blockWidth = image.getTileWidth()
  const stripHeight = image.getTileHeight()
  const rowBytes = blockWidth * columnStep * Values.BYTES_PER_ELEMENT
  // Some programs write a whole image as one strip. Uncompressed, it can be read row by row.
  const isByRow =
    !image.isTiled &&
    (tags.getValue('Compression') ?? 1) === 1 &&
    image.getBitsPerSample() % 8 === 0 &&
    rowBytes * stripHeight > LONG_STRIP_BYTES
  const blockHeight = isByRow ? 1 : stripHeight
  const blockBytes = rowBytes * blockHeight
  let decoder: Promise<BlockDecoder> | undefined

  const readRow = async (row: number, plane: number): Promise<ArrayBuffer> => {
    const strip =
      plane * Math.ceil(height / stripHeight) + Math.floor(row / stripHeight)
    const start = Number(await tags.loadValueIndexed('StripOffsets', strip))
    const bytes = await read(start + (row % stripHeight) * rowBytes, rowBytes)
    return bytes.slice().buffer
  }

  const decode = async (
    column: number,
    row: number,
    plane: number
  ): Promise<Values> => {
    const unpacker = await (decoder ??= blockDecoder(image))
    const data = isByRow
      ? await unpacker.decode(await readRow(row, plane))
      : (await image.getTileOrStrip(column, row, plane, unpacker)).data
    const rows = Math.min(blockHeight, height - row * blockHeight)
    if (data.byteLength < rows * rowBytes) throw new Error('A block is short')
    return new Values(data as ArrayBuffer)
  }

  return {
    scale: [width / full.width, height / full.height],
    shift: [0, 0],
    width,
    height,
    blockWidth,
    blockHeight,
    blockBytes,
    readBlock: async (column, row, band) => {
      const plane = isInterleaved ? 0 : band
      return {
        values: await cachedBlock(
          `${id}/${column}/${row}/${plane}`,
          { blockBytes },
          () => decode(column, row, plane)
        ),
        start: band - plane,
        columnStep,
        rowStep: blockWidth * columnStep
      }
    }
  }
}
