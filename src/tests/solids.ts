import { existsSync, mkdtempSync, readFileSync, writeFileSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'

import { PNG } from 'pngjs'

import { LoopbackServer } from './loopbackServer'
import { hasSamples, SAMPLES } from './samples'

export { hasSamples, SAMPLES }

export const solidSamples = (kind: string): any[] =>
  hasSamples
    ? JSON.parse(readFileSync(`${SAMPLES}/expected.json`, 'utf8')).filter(
        (sample: any) => sample.kind === kind
      )
    : []

/** Gives their paths, in a new folder. */
export const writeFiles = (files: Record<string, Buffer>): string[] => {
  const folder = mkdtempSync(path.join(os.tmpdir(), 'gismap-'))
  return Object.entries(files).map(([name, bytes]) => {
    writeFileSync(path.join(folder, name), bytes)
    return path.join(folder, name)
  })
}

/** A LAS 1.1 file of x, y, z and class, in centimetres' precision. Its CRS is a GeoTIFF key. */
export const lasFile = (points: number[][], epsg?: number): Buffer => {
  const head = Buffer.alloc(227 + (epsg ? 54 + 16 : 0))
  head.write('LASF')
  head.set([1, 1], 24)
  head.writeUInt16LE(227, 94)
  head.writeUInt32LE(head.length, 96)
  head.writeUInt16LE(20, 105)
  head.writeUInt32LE(points.length, 107)
  for (const at of [131, 139, 147]) head.writeDoubleLE(0.01, at)
  if (epsg) {
    head.writeUInt32LE(1, 100)
    head.write('LASF_Projection', 229)
    head.writeUInt16LE(34735, 245)
    head.writeUInt16LE(16, 247)
    head.set(
      new Uint8Array(Uint16Array.of(1, 1, 0, 1, 3072, 0, 1, epsg).buffer),
      281
    )
  }
  const records = Buffer.alloc(points.length * 20)
  points.forEach(([x, y, z, pointClass = 0], index) => {
    for (const [axis, value] of [x, y, z].entries())
      records.writeInt32LE(Math.round(value * 100), index * 20 + axis * 4)
    records[index * 20 + 15] = pointClass
  })
  return Buffer.concat([head, records])
}

/** A square of 100 by 100 ground points, a metre apart, whose south-west corner is at 9°E 50.012316°N. */
export const groundPoints = (height = 300): number[][] =>
  Array.from({ length: 10_000 }, (_, index) => [
    500_000 + (index % 100),
    5_540_000 + Math.floor(index / 100),
    height,
    2
  ])

/** A level magenta square, 10 m wide, and the `square.bin` that it refers to. */
export const squareModel = (): Record<string, Buffer> => {
  const corners = [-5, 5, 5, 5, 5, -5, -5, 5, 5, -5, -5, -5]
  const positions = corners.flatMap((value, at) =>
    at % 2 ? [0, value] : value
  )
  const gltf = {
    asset: { version: '2.0' },
    extensionsUsed: ['KHR_materials_unlit'],
    scenes: [{ nodes: [0] }],
    nodes: [{ mesh: 0 }],
    meshes: [{ primitives: [{ attributes: { POSITION: 0 }, material: 0 }] }],
    materials: [
      {
        pbrMetallicRoughness: { baseColorFactor: [1, 0, 1, 1] },
        extensions: { KHR_materials_unlit: {} }
      }
    ],
    accessors: [
      {
        bufferView: 0,
        componentType: 5126,
        count: 6,
        type: 'VEC3',
        min: [-5, 0, -5],
        max: [5, 0, 5]
      }
    ],
    bufferViews: [{ buffer: 0, byteLength: 72 }],
    buffers: [{ uri: 'square.bin', byteLength: 72 }]
  }
  return {
    'square.gltf': Buffer.from(JSON.stringify(gltf)),
    'square.bin': Buffer.from(Float32Array.from(positions).buffer)
  }
}

/** Terrarium heights: a plain at 300 m. */
const plainTile = (): Buffer => {
  const image = new PNG({ width: 256, height: 256 })
  image.data.fill(Buffer.from([129, 44, 0, 255]))
  return PNG.sync.write(image)
}

/** Serves the samples and `extra`, by ranges too, and terrain tiles under `/terrarium/`. */
export const startSolidServer = async (extra: Record<string, Buffer> = {}) => {
  const state = {
    requests: [] as { url: string; range?: string; key?: unknown }[],
    /** When set, a request without it in `X-Key` is refused. */
    key: null as string | null
  }
  const terrain = plainTile()
  const server = new LoopbackServer(
    ({ url = '', method, headers }, response) => {
      response.setHeader('Access-Control-Allow-Origin', '*')
      response.setHeader('Access-Control-Allow-Headers', '*')
      response.setHeader('Cache-Control', 'no-cache')
      if (method === 'OPTIONS') return response.end()
      state.requests.push({ url, range: headers.range, key: headers['x-key'] })
      if (state.key && headers['x-key'] !== state.key)
        return response.writeHead(403).end()

      const { pathname } = new URL(url, 'http://127.0.0.1')
      if (pathname.startsWith('/terrarium/')) return response.end(terrain)
      const file = SAMPLES + pathname
      const bytes =
        extra[pathname.slice(1)] ?? (existsSync(file) && readFileSync(file))
      if (!bytes) return response.writeHead(404).end()
      const [, first, last] = /(\d+)-(\d+)/.exec(headers.range ?? '') ?? []
      if (!first) return response.end(bytes)
      response
        .writeHead(206)
        .end(bytes.subarray(Number(first), Number(last) + 1))
    }
  )
  return Object.assign(await server.start(), { state })
}
