import { mkdirSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import BetterSqlite from 'better-sqlite3'
import { zxyToTileId } from 'pmtiles'
import { PNG } from 'pngjs'

/** The tile that holds `groundPoints`. */
const [Z, X, Y] = [10, 537, 347]
const BOUNDS = [8.79, 49.84, 9.14, 50.06]

/** A plain in Terrain-RGB. */
const plainTile = (metres: number): Buffer => {
  const image = new PNG({ width: 256, height: 256 })
  const pixel = Buffer.alloc(4, 255)
  pixel.writeUIntBE((metres + 10_000) * 10, 0, 3)
  image.data.fill(pixel)
  return PNG.sync.write(image)
}

export const terrainMbtiles = (metres: number): Buffer => {
  const db = new BetterSqlite(':memory:')
  db.exec(`
    CREATE TABLE metadata (name, value);
    CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data);
    INSERT INTO metadata VALUES ('format', 'png'), ('bounds', '${BOUNDS.join()}')`)
  db.prepare(`INSERT INTO tiles VALUES (${Z}, ${X}, ${2 ** Z - 1 - Y}, ?)`).run(
    plainTile(metres)
  )
  return db.serialize()
}

const varint = (value: number): number[] =>
  value < 128 ? [value] : [(value % 128) + 128, ...varint(value >> 7)]

export const terrainPmtiles = (metres: number): Buffer => {
  const tile = plainTile(metres)
  const directory = Buffer.from(
    [1, zxyToTileId(Z, X, Y), 1, tile.length, 1].flatMap(varint)
  )
  const metadata = Buffer.from('{}')
  const head = Buffer.alloc(127)
  head.write('PMTiles\x03')
  let offset = head.length
  const sections = [directory, metadata, Buffer.alloc(0), tile]
  sections.forEach(({ length }, at) => {
    head.writeUInt32LE(offset, 8 + at * 16)
    head.writeUInt32LE(length, 16 + at * 16)
    offset += length
  })
  // Clustered, uncompressed, PNG, and its zooms.
  head.set([1, 1, 1, 2, Z, Z], 96)
  BOUNDS.forEach((edge, at) => head.writeInt32LE(edge * 1e7, 102 + at * 4))
  return Buffer.concat([head, ...sections])
}

const withHeader = (magic: string, counts: number[], parts: Buffer[]) => {
  const body = Buffer.concat(parts)
  const length = 12 + 4 * counts.length + body.length
  const numbers = Uint32Array.of(1, length, ...counts)
  return Buffer.concat([Buffer.from(magic), Buffer.from(numbers.buffer), body])
}

/** 20 by 20 cyan points, half a metre apart. */
const pnts = (west: number): Buffer => {
  const positions = Float32Array.from(
    Array.from({ length: 400 }, (_, at) => [
      west + (at % 20) / 2,
      Math.floor(at / 20) / 2 - 5,
      0
    ]).flat()
  )
  const colors = Buffer.alloc(1200, Buffer.from([0, 255, 255]))
  const table = JSON.stringify({
    POINTS_LENGTH: 400,
    POSITION: { byteOffset: 0 },
    RGB: { byteOffset: positions.byteLength }
  }).padEnd(100)
  return withHeader(
    'pnts',
    [table.length, positions.byteLength + colors.length, 0, 0],
    [Buffer.from(table), Buffer.from(positions.buffer), colors]
  )
}

/** A tile set of 1,200 points: a `pnts`, and in a subfolder another tile set with a `cmpt` of two. */
export const writeNestedTileSet = (folder: string): void => {
  const tile = (uri: string, children?: object[]) => ({
    geometricError: children ? 100 : 0,
    refine: 'ADD',
    boundingVolume: { box: [0, 0, 0, 15, 0, 0, 0, 5, 0, 0, 0, 1] },
    content: { uri },
    children
  })
  const tileSet = (root: object) =>
    JSON.stringify({ asset: { version: '1.0' }, geometricError: 200, root })
  mkdirSync(path.join(folder, 'east'), { recursive: true })
  for (const [name, content] of Object.entries({
    'tileset.json': tileSet(tile('west.pnts', [tile('east/tileset.json')])),
    'west.pnts': pnts(-15),
    'east/tileset.json': tileSet(tile('both.cmpt')),
    'east/both.cmpt': withHeader('cmpt', [2], [pnts(-5), pnts(5)])
  }))
    writeFileSync(path.join(folder, name), content)
}
