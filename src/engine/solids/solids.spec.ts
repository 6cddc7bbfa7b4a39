import fs from 'node:fs'

import { runJobInNode } from '/engine/host/node/runJobInNode'
import { resolveCrs } from '/geo/crs/resolve'
import { transformFor } from '/geo/crs/transform'
import {
  latitudeAt,
  longitudeAt,
  mercatorX,
  mercatorY
} from '/geo/drawing/mercator'
import { distanceAndBearing } from '/geo/measure'
import { findSolids } from '/geo/solids/detectSolid'
import { worldMetres } from '/geo/solids/ellipsoid'
import { errorText } from '/locales/translate'
import { testFolder as folder, writeTestFiles } from '/tests/importing'
import {
  groundPoints,
  hasSamples,
  lasFile,
  SAMPLES,
  solidSamples,
  squareModel
} from '/tests/solids'

import { describeSolids } from '../../../cli/solidInfo'

const withSamples = hasSamples ? it : it.skip
const sampleFile = ({ files: [name] }: any) => ({
  name,
  path: `${SAMPLES}/${name}`
})
const written = (name: string, bytes: Uint8Array | string) =>
  writeTestFiles({ [name]: bytes })[0]

const readCloud = (file: { path: string }, params = {}) =>
  runJobInNode(
    'readPointCloud',
    [],
    { source: 'cloud', ...params },
    { folder, provide: async () => file.path }
  )
const readMeshes = (file: any, kind: 'model' | 'tiles3d') =>
  runJobInNode('readMeshes', [file], { kind }, { folder })
const failure = (job: Promise<unknown>) => job.then(() => 'done', errorText)

const expectNear = (found: number[], expected: number[], tolerance: number) =>
  expect(
    found.map((value, at) =>
      Math.abs(value - expected[at]) < tolerance ? expected[at] : value
    )
  ).toEqual(expected)

/** Longitude, latitude and height. */
const storedPoints = ({ points, solid: { origin } }: any): number[][] => {
  const floats = new Float32Array(
    new Uint8Array(fs.readFileSync(points.path)).buffer
  )
  const metres = worldMetres(origin[1])
  return Array.from({ length: floats.length / 4 }, (_, index) => [
    longitudeAt(mercatorX(origin[0]) + floats[index * 4] / metres),
    latitudeAt(mercatorY(origin[1]) - floats[index * 4 + 1] / metres),
    floats[index * 4 + 2]
  ])
}

/** About 2 m. */
const DEGREES = 2e-5
const METRES_PER_HEIGHT_UNIT: Record<string, number> = {
  'las/autzen-feet-laz': 0.3048,
  'las/bmx-track-las14': 1200 / 3937
}

withSamples(
  'reads every sample cloud as PDAL does, with heights in metres',
  async () => {
    for (const sample of solidSamples('pointcloud')) {
      const cloud = await readCloud(sampleFile(sample))
      const { count, hasColor, classCounts, boundsNative, firstPoint } = sample
      const unit = METRES_PER_HEIGHT_UNIT[sample.id] ?? 1

      expect(cloud.solid).toMatchObject({
        pointCount: count,
        keptCount: count,
        hasColor
      })
      expect(cloud.solid.classCounts).toEqual(classCounts)
      expectNear(cloud.bounds, boundsNative, 0.011)
      expectNear(cloud.extent, sample.bboxWgs84, DEGREES)
      expectNear(
        cloud.solid.heights,
        [boundsNative[2] * unit, boundsNative[5] * unit],
        0.011
      )
      if (!firstPoint) continue
      const place = transformFor(await resolveCrs(sample.crs)).toWgs84(
        firstPoint
      )
      const atItsHeight = storedPoints(cloud).filter(
        point => Math.abs(point[2] - firstPoint[2] * unit) < 0.001
      )
      expect(
        Math.min(
          ...atItsHeight.map(
            point => distanceAndBearing(point as any, place as any).distanceM
          )
        )
      ).toBeLessThan(2)
    }
  }
)

withSamples(
  'finds the place of every sample tile set, and the size of every model',
  async () => {
    for (const sample of solidSamples('tiles3d')) {
      const { solid, extent } = await readMeshes(sampleFile(sample), 'tiles3d')
      expect(solid.version).toBe(sample.tilesVersion)
      if (!sample.bboxWgs84) {
        expect([extent, solid.localBox]).toEqual([
          null,
          [
            [0, 0, 0],
            [1, 1, 0.0125]
          ]
        ])
        continue
      }
      expectNear(extent!, sample.bboxWgs84, 1e-7)
      expect(solid).toMatchObject({
        heights: sample.heightRange,
        tileCount: Object.keys(sample.contents).length
      })
    }
    for (const sample of solidSamples('model')) {
      const { solid } = await readMeshes(sampleFile(sample), 'model')
      const [left, low, back, right, high, front] = sample.bounds
      expect(solid).toMatchObject({ triangleCount: sample.triangleCount })
      expectNear(
        solid.localBox!.flat(),
        [left, -front, low, right, -back, high],

        // With its vertices in a side file, a model is measured by the boxes that it declares.
        sample.files.length > 1 ? 0.1 : 0.001
      )
    }
  }
)

it('keeps an even sample within the budget, of which any first part is even too', async () => {
  const file = written('ground.las', lasFile(groundPoints(), 25832))
  const cloud = await readCloud(file, { budget: 2000 })
  const points = storedPoints(cloud)
  const northShare = (some: number[][]) =>
    some.filter(([, lat]) => lat > cloud.solid.origin[1]).length / some.length

  expect(cloud.solid).toMatchObject({
    pointCount: 10_000,
    keptCount: 2000,
    hasColor: false,
    classCounts: { 2: 10_000 }
  })
  expectNear(cloud.extent.slice(0, 2), [9, 50.012316], 1e-6)
  expect(new Set(points.map(String)).size).toBe(2000)
  expectNear(
    [northShare(points), northShare(points.slice(0, 400))],
    [0.5, 0.5],
    0.06
  )
})

withSamples(
  'leaves the finer levels of a COPC file unread, and still gives its whole extent',
  async () => {
    const [sample] = solidSamples('pointcloud').filter(({ id }) =>
      /copc/.test(id)
    )
    const { solid, extent } = await readCloud(sampleFile(sample), {
      budget: 1000
    })

    expect(solid).toMatchObject({ pointCount: sample.count, keptCount: 1000 })
    expect(
      Object.values(solid.classCounts).reduce((a, b) => a + b)
    ).toBeLessThan(sample.count)
    expectNear(extent, sample.bboxWgs84, DEGREES)
  }
)

it('places a tile set by its box and transform', async () => {
  // East, north and up at 0°N 90°E.
  const transform = [-1, 0, 0, 0, 0, 0, 1, 0, 0, 1, 0, 0, 0, 6378137, 0, 1]
  const box = [0, 0, 30, 1113.195, 0, 0, 0, 1105.743, 0, 0, 0, 20]
  const json = {
    asset: { version: '1.1' },
    root: { transform, boundingVolume: { box } }
  }
  const { extent, solid } = await readMeshes(
    written('tileset.json', JSON.stringify(json)),
    'tiles3d'
  )

  expectNear(extent!, [89.99, -0.01, 90.01, 0.01], 1e-6)
  expectNear(solid.heights, [10, 50], 0.25)
})

it('says what is wrong with a file', async () => {
  const whole = lasFile(groundPoints(), 25832)
  const scrambled = Buffer.from(whole)
  scrambled[104] = 0x80
  const looped = {
    asset: { version: '2.0' },
    scenes: [{ nodes: [0] }],
    nodes: [{ children: [0] }]
  }
  const cloudOf = (bytes: Uint8Array | string) =>
    failure(readCloud(written('a.las', bytes)))

  expect(await cloudOf(whole.subarray(0, 5000))).toMatch(/ends too early/)
  expect(await cloudOf('x,y,z')).toMatch(/not a LAS/)
  expect(await cloudOf(scrambled)).toMatch(/cannot be decoded/)
  expect(await cloudOf(lasFile([], 25832))).toMatch(/no points/)
  expect(await cloudOf(lasFile(groundPoints()))).toMatch(
    /which coordinate system/
  )
  expect(await cloudOf(lasFile(groundPoints(), 4326))).toMatch(
    /cannot be degrees/
  )
  expect(
    await failure(
      readMeshes(written('a.gltf', JSON.stringify(looped)), 'model')
    )
  ).toMatch(/not a valid glTF/)
  expect(
    await failure(readMeshes(written('tileset.json', '<html>'), 'tiles3d'))
  ).toMatch(/not a valid 3D Tiles/)
})

it("takes the models and tile sets under a tile set's root for its tiles", async () => {
  const tileSet = '{"geometricError": 1}'
  const heads: Record<string, string> = {
    'a.zip/city/0.glb': 'glTF',
    'a.zip/city/east.json': tileSet,
    'a.zip/city/tileset.json': tileSet,
    'a.zip/city/west/tileset.json': tileSet,
    'a.zip/truck.dat': 'glTF',
    'a.zip/roads.json': '{"type": "FeatureCollection", "geometricError": 1}'
  }
  const found = await findSolids(
    Object.keys(heads).map(name => ({ name })),
    async ({ name }) => Buffer.from(heads[name])
  )

  expect(found.map(({ file, kind }) => [file.name, kind])).toEqual([
    ['a.zip/truck.dat', 'model'],
    ['a.zip/city/tileset.json', 'tiles3d']
  ])
})

it('describes clouds and models on the command line', async () => {
  const files = writeTestFiles({
    'ground.las': lasFile(groundPoints(), 25832),
    ...squareModel()
  })
  const info = await describeSolids({
    file: 'a.zip',
    files,
    options: {},
    layerName: undefined,
    folder
  })

  expect(info?.layers).toMatchObject([
    {
      name: 'ground',
      kind: 'pointcloud',
      count: 10_000,
      solid: { format: 'LAS 1.1' }
    },
    { name: 'square', kind: 'model', count: 2, extent: null }
  ])
})
