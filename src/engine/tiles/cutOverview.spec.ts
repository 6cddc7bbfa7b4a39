import fs from 'node:fs'

import type { Feature, Geometry, Point, Polygon } from 'geojson'

import { runJobInNode } from '/engine/host/node/runJobInNode'
import type {
  OverviewRequest,
  StagedOverview
} from '/engine/jobs/types/drawing'
import type { ImportedLayer } from '/engine/jobs/types/importing'
import { resolveCrs } from '/geo/crs/resolve'
import { transformFor } from '/geo/crs/transform'
import { type DrawingNeeds, PLAIN_NEEDS } from '/geo/drawing/drawnFeature'
import { neededFields } from '/geo/drawing/drawnValues'
import { boundingBox } from '/geo/geometry/positions'
import { areaOf, distanceAndBearing, lengthOf } from '/geo/measure'
import type { LonLat } from '/geo/types'
import { importTestFiles, testFolder } from '/tests/importing'
import { countOf, featuresAtZoom, seededRandom, square } from '/tests/overviews'

const importShapes = async (
  geometries: (Geometry | null)[],
  crs?: string
): Promise<ImportedLayer> => {
  const features = geometries.map((geometry, index) => ({
    type: 'Feature',
    geometry,
    properties: {
      kind: index % 10 === 0 ? 'rare' : 'common',
      size: index % 4 === 0 ? null : index + 0.5
    }
  }))
  const file = {
    'a.geojson': JSON.stringify({ type: 'FeatureCollection', features })
  }
  return (
    await importTestFiles(
      file,
      crs ? { crs: await resolveCrs(crs) } : undefined
    )
  )[0]!
}

const cut = async (
  layer: ImportedLayer,
  wanted: Partial<DrawingNeeds> = {},
  request: Partial<OverviewRequest> = {}
) => {
  const needs = { ...PLAIN_NEEDS, ...wanted }
  const early: StagedOverview[] = []
  const { complete: overview, spare } = await runJobInNode(
    'cutOverview',
    [{ name: 'layer.gpkg', path: layer.database.path }],
    {
      crs: layer.crs,
      needs,
      fields: neededFields(needs, layer.fields),
      filterSql: null,
      featureCount: layer.featureCount,
      firstZoom: null,
      spareFields: [],
      ...request
    },
    { folder: testFolder, onEvent: first => early.push(first) }
  )
  const bytes = fs.readFileSync(overview.file.path)
  const zooms = Array.from({ length: overview.maxZoom + 1 }, (_, zoom) => zoom)
  return {
    ...overview,
    early,
    spare,
    zooms,
    at: (zoom: number) => featuresAtZoom(bytes, zoom)
  }
}

const sum = (features: Feature[], of: (feature: Feature) => number): number =>
  features.reduce((total, feature) => total + of(feature), 0)

const random = seededRandom(1)
/** Three quarters lie in the western half. */
const place = (): LonLat => [
  10 + 0.2 * random() ** 2.41,
  50 + 0.1 * random() ** 2
]

describe('many points', () => {
  const positions = Array.from({ length: 15_000 }, place)
  let layer: ImportedLayer
  beforeAll(async () => {
    layer = await importShapes([
      ...positions.map(coordinates => ({
        type: 'Point' as const,
        coordinates
      })),
      null
    ])
  })

  it('counts every one at every zoom, where it is', async () => {
    const overview = await cut(layer)
    for (const zoom of overview.zooms)
      expect(countOf(await overview.at(zoom))).toBe(15_000)

    const [deepest] = (await overview.at(overview.maxZoom)).filter(
      ({ id }) => id !== undefined
    )
    const drawn = (deepest!.geometry as Point).coordinates as LonLat
    expect(
      distanceAndBearing(drawn, positions[Number(deepest!.id) - 1]!).distanceM
    ).toBeLessThan(2)
  })

  it('keeps the pattern of density and the share of each class in its dots', async () => {
    const dots = (await (await cut(layer, { fieldIds: ['f1'] })).at(9)).flatMap(
      ({ geometry, properties }) =>
        (geometry.type === 'MultiPoint'
          ? geometry.coordinates
          : [(geometry as Point).coordinates]
        ).map(([lon]) => ({
          lon: lon!,
          count: 1,
          ...properties
        }))
    ) as { lon: number; count: number; f1: string; role: string }[]
    const share = (has: (dot: (typeof dots)[0]) => boolean): number =>
      dots.filter(has).reduce((total, dot) => total + dot.count, 0) / 15_000

    expect(share(dot => dot.role === 'dot')).toBe(1)
    expect(share(dot => dot.lon < 10.1)).toBeCloseTo(0.75, 1)
    expect(share(dot => dot.f1 === 'rare')).toBeCloseTo(0.1, 1)
  })

  it('gives clusters that add up to the filtered count, and heat that adds up to the weights', async () => {
    const clusters = await cut(
      layer,
      { clusterRadius: 60 },
      { filterSql: "f1 = 'common'" }
    )
    for (const zoom of clusters.zooms)
      expect(countOf(await clusters.at(zoom))).toBe(13_500)
    expect(await clusters.at(2)).toMatchObject([
      { properties: { role: 'cluster', count: 13_500 } }
    ])

    const heat = await cut(layer, { asPoints: true, weightField: 'f2' })
    const weights = positions.reduce(
      (total, _, index) => total + (index % 4 === 0 ? 0 : index + 0.5),
      0
    )
    expect(sum(await heat.at(7), ({ properties }) => properties!.weight)).toBe(
      weights
    )
  })

  it('sends the zooms that show the whole layer first', async () => {
    const { early, maxZoom, exactZoom, isComplete } = await cut(
      layer,
      {},
      { firstZoom: 3 }
    )
    expect(early).toMatchObject([{ maxZoom: 11, isComplete: false, exactZoom }])
    expect(
      countOf(await featuresAtZoom(fs.readFileSync(early[0]!.file.path), 11))
    ).toBe(15_000)
    expect([maxZoom, isComplete]).toEqual([exactZoom - 2, true])
  })

  it('gives an empty overview for a filter that nothing passes', async () => {
    const overview = await cut(layer, {}, { filterSql: '0' })
    expect([overview.extent, await overview.at(0)]).toEqual([null, []])
  })
})

it('turns small polygons into dots far out, and labels each once close up', async () => {
  const layer = await importShapes(
    Array.from({ length: 8000 }, () => ({
      type: 'Polygon',
      coordinates: [square(...place(), 0.0015)]
    }))
  )
  const overview = await cut(layer, {
    label: { fieldId: 'f1', decimals: null, locale: 'en' }
  })
  for (const zoom of overview.zooms)
    expect(countOf(await overview.at(zoom))).toBe(8000)

  expect(
    (await overview.at(7)).every(({ properties }) => properties!.role === 'dot')
  ).toBe(true)
  const anchors = (await overview.at(overview.maxZoom)).filter(
    ({ properties }) => properties!.role === 'anchor'
  )
  expect(anchors).toHaveLength(8000)
  expect(anchors.find(({ id }) => id === 11)!.properties!.label).toBe('rare')
})

it('cuts a detailed polygon into tiles that keep its hole and its area', async () => {
  const ring = Array.from({ length: 24_000 }, (_, index) => {
    const angle = (-2 * Math.PI * index) / 24_000
    const radius = 0.0125 + 0.001 * Math.sin(40 * angle)
    return [10 + radius * Math.cos(angle), 50 + radius * Math.sin(angle)]
  })
  const island: Polygon = {
    type: 'Polygon',
    coordinates: [[...ring, ring[0]!], square(9.996, 49.996, 0.008).reverse()]
  }
  const overview = await cut(await importShapes([island]))

  const pieces = await overview.at(16)
  // Tiles overlap by 12 points on each side.
  const share =
    sum(pieces, ({ geometry }) => areaOf(geometry)) /
    areaOf(island) /
    (536 / 512) ** 2
  expect(pieces.length).toBeGreaterThan(20)
  expect(share).toBeCloseTo(1, 1)
  expect((await overview.at(9))[0]!.geometry).toMatchObject({
    type: 'Polygon',
    coordinates: { length: 2 }
  })
})

it('draws projected lines across the antimeridian where they are, and not around the world', async () => {
  const { fromWgs84 } = transformFor(await resolveCrs('EPSG:3460'))
  const lines = Array.from({ length: 40 }, (_, line): Geometry => ({
    type: 'LineString',
    coordinates: Array.from({ length: 300 }, (_, step) =>
      fromWgs84([179.9 + step / 1500, -16.8 + line / 400])
    )
  }))
  const overview = await cut(await importShapes(lines, 'EPSG:3460'))

  expect(overview.extent![0]).toBeCloseTo(179.9, 1)
  expect(overview.extent![2]).toBeCloseTo(-179.9, 1)
  const first = (await overview.at(10)).filter(({ id }) => id === 1)
  expect(sum(first, ({ geometry }) => lengthOf(geometry)) / 21_250).toBeCloseTo(
    1.08,
    1
  )
  for (const { geometry } of first)
    expect(boundingBox(geometry)![1]).toBeCloseTo(-16.8, 3)
})
