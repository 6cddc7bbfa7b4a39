import fs from 'node:fs'
import path from 'node:path'

import { unzipSync } from 'fflate'

import { resolveCrs } from '/geo/crs/resolve'
import { transformFor } from '/geo/crs/transform'
import { boundingBox, forEachPosition } from '/geo/geometry/positions'
import { distanceAndBearing } from '/geo/measure'
import type { Box, Geometry, Position } from '/geo/types'
import {
  importTestFiles,
  type ReadLayer,
  type TestFiles
} from '/tests/importing'
import { SAMPLES } from '/tests/samples'

/** What we keep and the listed answers leave out. */
const EXTRA_FIELDS = [
  '_feature_id',
  'timestamp',
  'start_time',
  'end_time',
  'marker-color',
  'stroke-width',
  'fill-opacity',
  'stroke',
  'fill',
  'Text',
  'Entity',
  'Block'
]

export interface ExpectedLayer {
  name: string
  count: number
  geometryTypes: string[]
  bboxWgs84?: Box
  /** In place of that, for a drawing with no CRS. */
  bboxNative?: Box
  vertexCount?: number
  withoutGeometry?: number
  holeCount?: number
  hasZ?: boolean
  hasM?: boolean
  datumShiftM?: number
  fields: { name: string; type: string }[]
  probes: {
    index: number
    props: Record<string, unknown>
    firstVertexWgs84?: Position
    firstVertexNative?: Position
    firstVertexZ?: number
  }[]
}

export interface Sample {
  id: string
  kind: string
  files: string[]
  datumShiftM?: number
  layers: ExpectedLayer[]
}

/** With archives unpacked, as the app does before the engine sees them. */
const sampleFiles = ({ files }: Sample): TestFiles =>
  Object.fromEntries(
    files.flatMap(file => {
      const bytes = new Uint8Array(fs.readFileSync(path.join(SAMPLES, file)))
      return /\.(zip|kmz)$/.test(file)
        ? Object.entries(unzipSync(bytes)).filter(
            ([name]) => !name.endsWith('/')
          )
        : [[path.basename(file), bytes]]
    })
  )

const positionsOf = (geometry: Geometry | null): Position[] => {
  const positions: Position[] = []
  if (geometry) forEachPosition(geometry, position => positions.push(position))
  return positions
}

const holesIn = (geometry: Geometry | null): number => {
  const sum = (counts: number[]): number => counts.reduce((a, b) => a + b, 0)
  if (geometry?.type === 'Polygon') return geometry.coordinates.length - 1
  if (geometry?.type === 'MultiPolygon') {
    return sum(geometry.coordinates.map(rings => rings.length - 1))
  }
  return geometry?.type === 'GeometryCollection'
    ? sum(geometry.geometries.map(holesIn))
    : 0
}

const expectNear = (found: Position, wanted: Position, metres: number): void =>
  expect(
    distanceAndBearing([found[0]!, found[1]!], [wanted[0]!, wanted[1]!])
      .distanceM
  ).toBeLessThan(metres)

const expectValue = (found: unknown, wanted: unknown, type: string): void => {
  if (wanted === null) expect(found).toBeNull()
  else if (type === 'boolean') expect(found).toBe(Number(wanted))
  else if (type === 'number') expect(found).toBeCloseTo(wanted as number, 6)
  else if (type === 'json' && typeof wanted !== 'string') {
    expect(JSON.parse(found as string)).toEqual(wanted)
  } else if (type === 'datetime') {
    const zoned = String(wanted).replace(/(T[\d:.]+)$/, '$1Z')
    expect(found).toBe(new Date(zoned).toISOString())
  } else expect(found).toEqual(wanted)
}

const expectLayer = (
  layer: ReadLayer,
  wanted: ExpectedLayer,
  metres: number
): void => {
  const geometries = layer.features.map(({ geometry }) => geometry)
  const drawn = geometries.filter(geometry => positionsOf(geometry).length > 0)
  const isExtra = (name: string): boolean =>
    EXTRA_FIELDS.includes(name) &&
    wanted.fields.every(field => field.name !== name)
  const kinds = (types: string[]): Set<string> =>
    new Set(types.map(type => type.replace('Multi', '')))
  expect(layer.featureCount).toBe(wanted.count)
  expect(geometries).toHaveLength(wanted.count)
  expect(kinds(drawn.map(shape => shape!.type))).toEqual(
    kinds(wanted.geometryTypes)
  )
  expect(
    layer.fields
      .filter(({ name }) => !isExtra(name))
      .map(({ name, type }) => ({ name, type }))
  ).toEqual(wanted.fields)

  if (wanted.withoutGeometry) {
    expect(wanted.count - drawn.length).toBe(wanted.withoutGeometry)
  }
  if (wanted.bboxNative) {
    const box = boundingBox({
      type: 'GeometryCollection',
      geometries: drawn as Geometry[]
    })
    expect(box).toEqual(wanted.bboxNative.map(edge => expect.closeTo(edge, 2)))
  } else if (wanted.vertexCount) {
    expect(layer.vertexCount).toBe(wanted.vertexCount)
    const holes = drawn.reduce((sum, shape) => sum + holesIn(shape), 0)
    expect(holes).toBe(wanted.holeCount ?? 0)
  }
  if (wanted.hasZ) expect(layer.hasZ).toBe(true)
  if (wanted.hasM) expect(layer.hasM).toBe(true)
  if (wanted.bboxWgs84) {
    const box = wanted.bboxWgs84
    const wraps = box[2] - box[0] > 360.001
    const extent = wraps ? [-180, box[1], 180, box[3]] : box
    expectNear(layer.extent!, extent, metres)
    expectNear(layer.extent!.slice(2), extent.slice(2), metres)
  }

  for (const {
    index,
    props,
    firstVertexWgs84,
    firstVertexNative,
    firstVertexZ
  } of wanted.probes) {
    const { geometry, values } = layer.features[index]!
    for (const [name, value] of Object.entries(props)) {
      const { type } = layer.fields.find(field => field.name === name)!
      expectValue(values[name], value, type)
    }
    if (firstVertexNative) {
      expect(positionsOf(geometry)[0]!.slice(0, 2)).toEqual(
        firstVertexNative.map(value => expect.closeTo(value, 5))
      )
    }
    if (!firstVertexWgs84) continue
    const first = transformFor(layer.crs).toWgs84(positionsOf(geometry)[0]!)
    expectNear(first, firstVertexWgs84, metres)
    if (firstVertexZ !== undefined)
      expect(first[2]).toBeCloseTo(firstVertexZ, 3)
  }
}

/** One test for each published file of a format, against what GDAL and PROJ read from it. */
export const describeSamples = (format: string): void => {
  const list = path.join(SAMPLES, 'expected.json')
  if (!fs.existsSync(list)) {
    return it.skip(`${format} samples (not found in ${SAMPLES})`, () =>
      undefined)
  }
  const samples = (
    JSON.parse(fs.readFileSync(list, 'utf8')) as Sample[]
  ).filter(({ id, kind }) => kind === 'vector' && id.startsWith(`${format}/`))
  it.each(samples)('reads $id as GDAL does', async sample => {
    const layers = await importTestFiles(
      sampleFiles(sample),
      format === 'dxf' ? { crs: await resolveCrs(3857) } : undefined
    )
    expect(layers.map(({ name }) => name).sort()).toEqual(
      sample.layers.map(({ name }) => name).sort()
    )
    for (const wanted of sample.layers) {
      const layer = layers.find(({ name }) => name === wanted.name)!
      const isShifted = wanted.datumShiftM ?? sample.datumShiftM
      expectLayer(layer, wanted, isShifted ? 10 : 2)
    }
  })
}
