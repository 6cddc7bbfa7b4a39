import { gzipSync } from 'node:zlib'

import { databases } from '/libs/database'
import { mbtiles } from '/libs/mbtiles'

import { readServedTile } from './servedTiles'

it("reads an MBTiles file's tiles for the phone's 3D view, unzipped and by rows from the top", async () => {
  const path = 'projects/a/files/hills.mbtiles'
  const db = await databases.open(path, { create: true })
  await db.batch([
    {
      sql: 'CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data)'
    },
    {
      sql: 'INSERT INTO tiles VALUES (2, 1, 3, ?)',
      params: [new Uint8Array(gzipSync(Uint8Array.of(7, 8)))]
    }
  ])
  const template = await mbtiles.template(path)
  const read = (y: number) =>
    readServedTile(template, { z: 2, x: 1, y }, new AbortController().signal)

  expect([...(await read(0))!]).toEqual([7, 8])
  expect(await read(3)).toBeNull()
})
