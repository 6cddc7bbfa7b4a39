import { execFileSync } from 'node:child_process'
import { existsSync, readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { v4 as uuid } from 'uuid'

import { saveConnection } from '/app/domain/connections/services/connections'
import { writeLayer } from '/app/domain/exporting/services/exportLayer'
import type { FeatureLayer, Layer } from '/app/domain/layers/models/Layer'
import { createProject } from '/app/domain/projects/services'
import type { RasterLayer } from '/app/domain/rasters/models/RasterLayer'
import { addGeoTiff } from '/app/domain/rasters/services/addRasters'
import { withGeoTiff } from '/app/domain/rasters/services/exportRaster'
import type { ParamValues } from '/app/domain/tools/models/Param'
import { RUN_LOCATIONS } from '/app/domain/tools/models/ToolRun'
import { files } from '/libs/files'
import { nativePath } from '/libs/files/nativePath'
import { addLayerFiles, fieldId, rowsOf, toolOutput } from '/tests/analysis'
import { SAMPLES } from '/tests/samples'

import {
  type PythonEngine,
  startPythonEngine
} from '../../../../../e2e/support/pythonEngine'
import { ensurePython } from '../../../../../scripts/system/python.mjs'

const sample = (name: string) => path.join(SAMPLES, name)
const COUNTRIES = sample(
  'shapefile/countries-iso-8859-1/naturalearth_lowres.shp'
)
const CYCLE_HIRE = sample('geojson/london-cycle-hire/cycle_hire.geojson')
const BUILDINGS = sample('geopackage/soho-buildings-osgb/buildings.gpkg')
const COUNTIES = sample('geopackage/north-carolina-nad27/nc.gpkg')
const QUAKES = sample('geojson/usgs-earthquakes-z/earthquakes.json')
const ROADS = sample('geojson/seoul-roads/roads-seoul.geojson')
const RACKS = sample('geojson/bike-racks-mga56/bike_racks.geojson')
const STORMS = sample('shapefile/storm-tracks-m/storms_xyzm_feature.shp')
const VERMONT = sample('flatgeobuf/vermont-utm/example-crs_vermont-utm.fgb')
const NEW_YORK = sample('kml/new-york-counties/counties_ny_export.kml')
const OLINDA = sample('shapefile/olinda-latin1-no-cpg/olinda1.shp')
const LANDSAT = sample('geotiff/landsat-six-bands/L7_ETMs.tif')
const SWISS_DEM = sample('geotiff/dem-swiss-float/dem.tif')
const RANGES = [
  { from: null, to: 1000, value: 1 },
  { from: 1500, to: null, value: 2.5 }
]

let engine: PythonEngine
let projectId: string
const imported = new Map<string, FeatureLayer>()

const layerOf = async (file: string) => {
  const folder = path.dirname(file)
  const parts = readdirSync(folder).map(name => path.join(folder, name))
  if (!imported.has(file))
    imported.set(file, await addLayerFiles(projectId, parts))
  return imported.get(file)!
}

const inBothPlaces = async (toolId: string, params: ParamValues) => {
  const outputs: FeatureLayer[] = []
  for (const location of RUN_LOCATIONS)
    outputs.push(await toolOutput(projectId, { toolId, params, location }))
  return outputs
}

const reference = (python: string, script: string, ...args: string[]) =>
  JSON.parse(
    execFileSync(python, [`e2e/analysis/reference/${script}`, ...args], {
      encoding: 'utf8',
      env: { ...process.env, QT_QPA_PLATFORM: 'offscreen' },
      stdio: 'pipe'
    })
  )

const qgis = (request: object) =>
  reference('/usr/bin/python3', 'qgis_tools.py', JSON.stringify(request))

/** `within` is a share of each polygon's area, or else a distance in the units of the CRS. */
const expectLikeQgis = async (
  layers: FeatureLayer[],
  within: number,
  request: object
) => {
  const outputs: string[] = []
  for (const layer of layers)
    outputs.push(nativePath((await writeLayer(layer, { format: 'gpkg' })).path))
  const comparisons = qgis({ keys: [], ...request, outputs })
  expect(comparisons).toHaveLength(2)
  for (const { count, expectedCount, unmatched, gap } of comparisons) {
    expect({ count, unmatched }).toEqual({
      count: expectedCount,
      unmatched: []
    })
    expect(gap).toBeLessThan(within)
  }
}

const withSamples = existsSync(SAMPLES) ? describe : describe.skip

withSamples('on the sample files, the device and the Python engine', () => {
  beforeAll(async () => {
    engine = await startPythonEngine({ origin: 'http://127.0.0.1' })
    const { url, user, password } = engine
    await saveConnection(
      { id: uuid(), kind: 'python', name: '', url, user, allowsWrites: false },
      password
    )
    projectId = (await createProject('Samples')).id
  })
  afterAll(() => engine.stop())

  it.each([
    ['points', CYCLE_HIRE, 150, 'id', 'EPSG:32630'],
    ['lines', ROADS, 20, null, 'EPSG:5186'],
    ['polygons', BUILDINGS, 5, 'cat', null],
    ['polygons inward', VERMONT, -3000, null, null]
  ])(
    'buffer %s as QGIS does in a local grid',
    async (_, file, distanceM, key, crs) => {
      const layer = (await layerOf(file)).id
      await expectLikeQgis(
        await inBothPlaces('buffer', { layer, distanceM }),
        0.003,
        {
          algorithm: 'buffer',
          parameters: { INPUT: file, DISTANCE: distanceM, SEGMENTS: 16 },
          keys: key ? [key] : [],
          ...(crs && { crs })
        }
      )
    }
  )

  it.each([
    ['points', QUAKES, COUNTRIES, ['code']],
    ['lines', STORMS, COUNTRIES, ['Track']],
    ['polygons by a mask in another CRS', COUNTRIES, VERMONT, ['name']]
  ])('clip %s as QGIS does', async (_, file, maskFile, keys) => {
    const [layer, mask] = [
      (await layerOf(file)).id,
      (await layerOf(maskFile)).id
    ]
    await expectLikeQgis(await inBothPlaces('clip', { layer, mask }), 1e-6, {
      algorithm: 'clip',
      parameters: { INPUT: file, OVERLAY: maskFile },
      keys
    })
  })

  it('clip a layer in a grid by the whole world, which QGIS can do only in degrees', async () => {
    const [layer, mask] = [
      (await layerOf(VERMONT)).id,
      (await layerOf(COUNTRIES)).id
    ]
    await expectLikeQgis(await inBothPlaces('clip', { layer, mask }), 0.003, {
      algorithm: 'clip',
      parameters: { INPUT: VERMONT, OVERLAY: COUNTRIES },
      crs: 'EPSG:4326'
    })
  })

  it.each([
    ['points', QUAKES, ['code', 'iso_a3']],
    ['lines', STORMS, ['Track', 'iso_a3']],
    ['polygons', NEW_YORK, ['iso_a3']]
  ])('intersect %s as QGIS does', async (_, file, keys) => {
    const [layer, overlay] = [
      (await layerOf(file)).id,
      (await layerOf(COUNTRIES)).id
    ]
    await expectLikeQgis(
      await inBothPlaces('intersect', { layer, overlay }),
      1e-9,
      {
        algorithm: 'intersection',
        parameters: { INPUT: file, OVERLAY: COUNTRIES },
        keys
      }
    )
  })

  it('dissolve as QGIS does', async () => {
    const countries = await layerOf(COUNTRIES)
    const params = {
      layer: countries.id,
      field: fieldId(countries, 'continent')
    }
    await expectLikeQgis(await inBothPlaces('dissolve', params), 1e-9, {
      algorithm: 'dissolve',
      parameters: { INPUT: COUNTRIES, FIELD: ['continent'] },
      keys: ['continent']
    })
  })

  it('find centroids as QGIS does', async () => {
    const layer = (await layerOf(COUNTIES)).id
    await expectLikeQgis(await inBothPlaces('centroid', { layer }), 1e-9, {
      algorithm: 'centroids',
      parameters: { INPUT: COUNTIES },
      keys: ['NAME']
    })
  })

  it('take the path that QGIS takes', async () => {
    const layer = (await layerOf(ROADS)).id
    // Vertices, since QGIS joins other places to the lines by degrees and not by metres.
    const [start, end] = [
      [126.96745, 37.52496],
      [126.9894643, 37.5268985]
    ]
    await expectLikeQgis(
      await inBothPlaces('shortestPath', { layer, start, end }),
      1e-9,
      {
        algorithm: 'shortestpathpointtopoint',
        parameters: {
          INPUT: ROADS,
          STRATEGY: 0,
          START_POINT: `${start.join()} [EPSG:4326]`,
          END_POINT: `${end.join()} [EPSG:4326]`
        }
      }
    )
  })

  it('give the nearest-neighbour figures of QGIS', async () => {
    const layer = (await layerOf(RACKS)).id
    const expected = qgis({
      algorithm: 'nearestneighbouranalysis',
      parameters: { INPUT: RACKS }
    })
    for (const output of await inBothPlaces('nearestNeighbor', { layer })) {
      const [row] = await rowsOf(output)
      expect(row!.points).toBe(expected.POINT_COUNT)
      // QGIS takes the area from the grid, whose scale is 0.9999 here.
      expect(row!.observed_m / expected.OBSERVED_MD).toBeCloseTo(1, 3)
      expect(row!.nn_index / expected.NN_INDEX).toBeCloseTo(1, 3)
      expect(row!.z_score / expected.Z_SCORE).toBeCloseTo(1, 3)
    }
  })

  it('give the Gi* scores of PySAL', async () => {
    const docks = await layerOf(CYCLE_HIRE)
    const params = {
      layer: docks.id,
      field: fieldId(docks, 'nbikes'),
      distanceM: 800
    }
    const expected: number[] = reference(
      ensurePython().python,
      'pysal_hotspot.py',
      ...[CYCLE_HIRE, 'nbikes', '800']
    )
    const bins = []
    for (const output of await inBothPlaces('hotspot', params)) {
      const rows = await rowsOf(output)
      expect(rows.map(row => row.gi_z)).toEqual(
        expected.map(z => expect.closeTo(z, 8))
      )
      bins.push(rows.map(row => row.gi_bin))
    }
    expect(new Set(bins[0]).size).toBe(7)
    expect(bins[1]).toEqual(bins[0])
  })

  it.each([
    ['ndvi', LANDSAT, { red: 3, nir: 4 }, 1e-6],
    ['ndwi', LANDSAT, { green: 2, nir: 4 }, 1e-6],
    ['rasterClip', LANDSAT, { mask: OLINDA }, 0],
    ['reclassify', SWISS_DEM, { band: 1, ranges: RANGES }, 0],
    [
      'hillshade',
      SWISS_DEM,
      { band: 1, azimuth: 100, altitude: 30, zFactor: 2 },
      1
    ]
  ])(
    'agree on %s, which Python does with rasterio',
    async (toolId, file, given, within) => {
      const name = path.basename(file)
      await files.write(`staging/${name}`, readFileSync(file))
      const raster = await addGeoTiff(projectId, {
        name,
        path: `staging/${name}`
      })
      const params = {
        ...given,
        raster: raster.id,
        ...('mask' in given && { mask: (await layerOf(given.mask)).id })
      }
      const [ours, theirs] = (await inBothPlaces(
        toolId,
        params
      )) as Layer[] as RasterLayer[]
      const paths = await Promise.all(
        [ours!, theirs!].map(layer =>
          withGeoTiff(layer, async own => nativePath(own))
        )
      )
      const found = reference(
        ensurePython().python,
        'compare_rasters.py',
        ...paths
      )

      expect(found).toMatchObject({ sameGrid: true, cellsInOnlyOne: 0 })
      expect(found.cells).toBeGreaterThan(10_000)
      expect(found.gap).toBeLessThanOrEqual(within)
      // The app reads the same gaps out of both files.
      expect(theirs!.source.raster.stats[0]!.min).toBeCloseTo(
        ours!.source.raster.stats[0]!.min
      )
    }
  )
})
