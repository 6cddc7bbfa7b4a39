import { spawnSync } from 'node:child_process'
import fs from 'node:fs'
import path from 'node:path'

import { expect, test } from '@playwright/test'
import { zipSync } from 'fflate'

import { pointShapefile } from './support'

const BIN = path.resolve(import.meta.dirname, '../../cli/gismap.mjs')

test('gismap describes and converts files, and writes nothing when it fails', () => {
  const cwd = test.info().outputPath()
  const gismap = (...args: string[]) =>
    spawnSync(process.execPath, [BIN, ...args], { cwd, encoding: 'utf8' })
  const parts = pointShapefile(500000, 5540000)
  for (const part of ['shp', 'shx', 'dbf'])
    fs.writeFileSync(
      path.join(cwd, `Site.${part.toUpperCase()}`),
      parts[`a.${part}`]
    )
  fs.writeFileSync(
    path.join(cwd, 'two.zip'),
    zipSync({
      'a.csv': Buffer.from('lon,lat\n1,2\n3,4'),
      'b.csv': Buffer.from('n\n1')
    })
  )

  expect(JSON.parse(gismap('info', 'two.zip', '--json').stdout)).toEqual({
    layers: [
      { name: 'a', kind: 'vector', count: 2, extent: [1, 2, 3, 4] },
      { name: 'b', kind: 'vector', count: 1, extent: null }
    ],
    warnings: []
  })
  expect(gismap('convert', 'two.zip', 'out.csv')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('a, b. Choose one with --layer')
  })
  expect(gismap('convert', 'Site.SHP', 'out.geojson')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('cannot be degrees')
  })
  expect(fs.readdirSync(cwd).filter(name => name.startsWith('out'))).toEqual([])

  expect(
    gismap('convert', 'Site.SHP', 'out.geojson', '--source-crs', 'EPSG:25832')
      .status
  ).toBe(0)
  expect(
    JSON.parse(fs.readFileSync(path.join(cwd, 'out.geojson'), 'utf8'))
      .features[0].geometry.coordinates
  ).toEqual([expect.closeTo(9, 6), expect.closeTo(50.012316, 5)])
})
