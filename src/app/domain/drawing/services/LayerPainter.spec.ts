import type { Feature } from 'geojson'

import type { DrawingStatus, Picture } from '/app/domain/drawing/models/Picture'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import {
  addImportedLayer,
  layerDatabase,
  overviewFolder
} from '/app/domain/layers/services'
import { createProject } from '/app/domain/projects/services'
import type { Style } from '/app/domain/styling/models/Style'
import { UserError } from '/errors/UserError'
import { resolveCrs } from '/geo/crs/resolve'
import { delay } from '/libs/async/delay'
import { engine } from '/libs/engine'
import { files } from '/libs/files'
import { countOf, featuresAtZoom, seededRandom, square } from '/tests/overviews'
import {
  add,
  change,
  fresh,
  HEIGHT,
  newSurvey,
  point,
  save,
  SPECIES
} from '/tests/survey'

import { type Room, shareRoom } from './crowding'
import {
  dropImportPictures,
  keepImportPicture,
  showImportPicture
} from './importPictures'
import { LayerPainter } from './LayerPainter'

const painters: LayerPainter[] = []
afterEach(() => {
  for (const painter of painters.splice(0)) painter.close()
  jest.restoreAllMocks()
})

const paint = (layer: FeatureLayer, zoom: number, room?: Room) => {
  const seen = {
    picture: null as Picture | null,
    status: null as DrawingStatus | null
  }
  const painter = new LayerPainter({
    onPicture: picture => (seen.picture = picture),
    onStatus: status => (seen.status = status)
  })
  painters.push(painter)
  const look = (at: number, lon = 10.05, lat = 50.05): void => {
    const reach = 140 / 2 ** at
    painter.setViewport({
      camera: { lon, lat, zoom: at, pitch: 0, bearing: 0 },
      bounds: [lon - reach, lat - reach, lon + reach, lat + reach]
    })
  }
  painter.setLayer(layer, room)
  look(zoom)

  const until = async (
    holds: (picture: Picture) => unknown
  ): Promise<Picture> => {
    while (painters.includes(painter)) {
      await delay(10)
      if (seen.picture && (await holds(seen.picture))) return seen.picture
    }
    throw new Error('The test ended first')
  }
  const ready = (): Promise<Picture> =>
    until(() => seen.status?.state === 'ready')
  return { painter, seen, look, until, ready }
}

const drawn = async (
  { data }: Pick<Picture, 'data'>,
  zoom = 9
): Promise<Feature[]> =>
  data.type === 'geojson'
    ? data.features.features
    : featuresAtZoom(await files.read((data as { path: string }).path), zoom)

const styled = (layer: FeatureLayer, style: Partial<Style>): FeatureLayer => ({
  ...layer,
  style: { ...layer.style, ...style }
})

describe('a small layer', () => {
  it('is reprojected, labelled inside its polygons, filtered, and dotted far out', async () => {
    const survey = await newSurvey({
      geometryFamily: 'polygon',
      crs: await resolveCrs('EPSG:25832')
    })
    for (const [index, name] of ['Δρυς', 'Ash'].entries()) {
      const geometry = {
        type: 'Polygon' as const,
        coordinates: [square(500_000 + 99 * index, 5_540_000, 20)]
      }
      await add(survey, { geometry, props: { [SPECIES]: name } })
    }
    const layer = styled(await fresh(survey), { labelField: SPECIES })
    const filter = { text: '', sql: `${SPECIES} <> 'Ash'` }
    const { ready, look, until } = paint(
      { ...layer, table: { ...layer.table, filter } },
      18
    )

    const close = await ready()
    expect(await drawn(close)).toMatchObject([
      { id: 1, geometry: { type: 'Polygon' } },
      {
        properties: { role: 'anchor', label: 'Δρυς' },
        geometry: {
          coordinates: [expect.closeTo(9.00014, 5), expect.closeTo(50.01241, 5)]
        }
      }
    ])
    look(5)
    const far = await drawn(await until(picture => picture !== close))
    expect(far.map(({ properties }) => properties!.role)).toEqual([
      undefined,
      'dot',
      'anchor'
    ])
  })

  it('shows edits, and reads nothing for a change of colour or breaks', async () => {
    const survey = await newSurvey()
    const id = await add(survey, {
      geometry: point(10, 50),
      props: { [HEIGHT]: 3 }
    })
    const graduated = {
      renderer: 'graduated',
      field: HEIGHT,
      breaks: [0, 5, 10]
    } satisfies Partial<Style>
    const { painter, ready, until } = paint(
      styled(await fresh(survey), graduated),
      12
    )
    const first = await ready()

    await change(survey, id, { props: { [HEIGHT]: 8 } })
    const edited = await fresh(survey)
    painter.setLayer(styled(edited, graduated))
    const { data } = await until(picture => picture.data !== first.data)
    expect(await drawn({ data })).toMatchObject([
      { id, properties: { [HEIGHT]: 8 } }
    ])

    const scan = jest.spyOn(await layerDatabase(survey), 'scan')
    painter.setLayer(
      styled(edited, { ...graduated, breaks: [0, 9, 10], color: '#ff0000' })
    )
    const recoloured = await ready()
    expect([recoloured.data === data, recoloured.layer.style.color]).toEqual([
      true,
      '#ff0000'
    ])
    expect(scan).not.toHaveBeenCalled()
  })
})

describe('many small layers', () => {
  const holding = (
    layer: FeatureLayer,
    featureCount: number
  ): FeatureLayer => ({
    ...layer,
    table: { ...layer.table, featureCount, vertexCount: featureCount }
  })

  it('are drawn whole, the lightest first, only as far as the map holds them', async () => {
    const survey = await newSurvey()
    const layers = [9000, 9000, 9000, 9000, 1e6, 30].map(count =>
      holding(survey, count)
    )
    expect(layers.map(shareRoom(layers))).toEqual([
      { isWhole: true, sharers: 1 },
      { isWhole: true, sharers: 1 },
      { isWhole: true, sharers: 1 },
      { isWhole: false, sharers: 2 },
      { isWhole: false, sharers: 2 },
      { isWhole: true, sharers: 1 }
    ])
  })

  it('come from overviews beyond that, or exactly if the engine fails', async () => {
    const crowded = { isWhole: false, sharers: 10_000 }
    const surveyOfSix = async (): Promise<FeatureLayer> => {
      const survey = await newSurvey()
      for (let step = 0; step < 6; step++)
        await add(survey, { geometry: point(10 + step / 50, 50.05) })
      return fresh(survey)
    }
    const cut = await paint(await surveyOfSix(), 9, crowded).until(Boolean)
    expect(cut.data.type).toBe('archive')
    expect(countOf(await drawn(cut))).toBe(6)

    jest.spyOn(engine, 'run').mockRejectedValue(new Error('No engine'))
    const exact = await paint(await surveyOfSix(), 9, crowded).until(Boolean)
    expect(exact.data.type).toBe('geojson')
    expect(await drawn(exact)).toHaveLength(6)
  })
})

describe('a large layer', () => {
  const COUNT = 12_000
  const KIND = 'f1'
  let layer: FeatureLayer

  beforeAll(async () => {
    const random = seededRandom(3)
    // Denser towards the middle, so that the first picture is not the whole overview.
    const offset = (): number => 0.05 * (2 * random() - 1) ** 3
    const features = Array.from({ length: COUNT }, (_, index) => ({
      type: 'Feature',
      geometry: point(10.05 + offset(), 50.05 + offset()),
      properties: {
        kind: index % 20 === 0 ? "Farmer's" : 'common',
        size: index
      }
    }))
    const file = { name: 'trees.geojson', path: 'staging/trees.geojson' }
    await files.write(
      file.path,
      Buffer.from(JSON.stringify({ type: 'FeatureCollection', features }))
    )
    const project = await createProject('Large')
    const { layers } = await engine.run(
      'importLayers',
      [file],
      {},
      {
        onEvent: ({ picture }) => showImportPicture(project.id, picture)
      }
    )
    layer = await addImportedLayer(project.id, layers[0]!, file.name)
    await keepImportPicture(layer, layers[0]!.overview)
    dropImportPictures(project.id)
  })

  const engineDies = () =>
    jest
      .spyOn(engine, 'run')
      .mockRejectedValue(new UserError('platform.engineStopped'))

  it("shows the import's picture while the engine is dead, says so, and recovers", async () => {
    const run = engineDies()
    const { painter, seen, until, ready } = paint(layer, 9)
    expect(
      countOf(await drawn(await until(() => seen.status?.state === 'failed')))
    ).toBe(COUNT)

    run.mockRestore()
    painter.retry()
    await ready()
    await until(
      async () =>
        (await files.list(overviewFolder(layer.projectId, layer.id))).length ===
        4
    )
  })

  it('reopens with no engine: whole far out, exact close up, and by another field', async () => {
    const run = engineDies()
    const { painter, look, until, ready } = paint(layer, 9)
    expect(countOf(await drawn(await ready()))).toBe(COUNT)

    look(17, 10.04, 50.04)
    const exact = await drawn(
      await until(({ data }) => data.type === 'geojson')
    )
    expect(exact.length).toBeGreaterThan(5)
    expect(exact.length).toBeLessThan(200)
    look(9)
    await until(({ data }) => data.type === 'archive')
    expect(run).not.toHaveBeenCalled()

    painter.setLayer(
      styled(layer, {
        renderer: 'graduated',
        field: 'f2',
        breaks: [0, 6000, COUNT]
      })
    )
    const dots = await drawn(
      await until(picture => picture.layer.style.field === 'f2')
    )
    expect(
      dots.every(({ properties }) => typeof properties!.f2 === 'number')
    ).toBe(true)
    expect(countOf(dots)).toBe(COUNT)
  })

  it('keeps every feature of a rare class when the others are hidden', async () => {
    const { ready } = paint(
      styled(layer, {
        renderer: 'categorized',
        field: KIND,
        categories: [
          { value: "Farmer's", label: '', color: '#ff0000', visible: true }
        ],
        other: { color: '#000000', visible: false }
      }),
      6
    )
    const rare = (await drawn(await ready(), 6)).filter(
      ({ properties }) => properties![KIND] === "Farmer's"
    )
    expect(countOf(rare)).toBe(COUNT / 20)
  })

  it('draws edits over the overview at once, then cuts them into clusters that add up', async () => {
    const clustered = (from: FeatureLayer): FeatureLayer =>
      styled(from, { renderer: 'cluster' })
    const { painter, ready, until } = paint(clustered(layer), 9)
    const before = await ready()

    const [added] = await save(
      layer,
      { action: 'create', values: { geometry: point(10.3, 50) } },
      { action: 'delete', id: 1 },
      { action: 'delete', id: 2 }
    )
    painter.setLayer(clustered(await fresh(layer)))
    const { data, patch } = await until(picture => picture.patch)
    expect(data).toBe(before.data)
    expect(patch!.ids.sort()).toEqual([1, 2, added].sort())
    expect(await drawn(patch!)).toMatchObject([{ id: added }])

    expect(countOf(await drawn(await until(picture => !picture.patch)))).toBe(
      COUNT - 1
    )
  })
})
