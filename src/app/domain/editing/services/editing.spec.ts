import fc from 'fast-check'

import { listHistory, undo, undoState } from '/app/domain/changes/services'
import { listDrafts, saveDraft } from '/app/domain/drafts/services'
import type { EditSession, Sketch } from '/app/domain/editing/models/Sketch'
import { readFeature } from '/app/domain/features/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { layerDatabase } from '/app/domain/layers/services'
import { photoPath } from '/app/domain/photos/services'
import { UserError } from '/errors/UserError'
import { transformFor } from '/geo/crs/transform'
import { WGS84 } from '/geo/crs/wgs84'
import { verticesOf } from '/geo/edits/parts'
import { planarArea } from '/geo/geometry/jsts'
import { partsOf, pathsOf } from '/geo/geometry/paths'
import { boundingBox } from '/geo/geometry/positions'
import { screenView } from '/geo/geometry/screenView'
import type { LonLat, Position } from '/geo/types'
import { files } from '/libs/files'
import { line, polygon, square } from '/tests/shapes'
import {
  add,
  addTrees,
  allFeatures,
  change,
  contentOf,
  fresh,
  newSurvey,
  point,
  SAVE,
  SPECIES,
  takePhoto
} from '/tests/survey'

import { storeDraft } from './draftKeeper'
import { restoreWithChildren, stepWithChildren } from './mergedChildren'
import { openSession } from './openSession'
import {
  centreOf,
  deleteSelectedVertex,
  placeCapture,
  placePosition
} from './placing'
import { finishNewShape, saveShape, ShapeOvertaken } from './saveSketch'
import { createSceneBuilder } from './scene'
import { deleteFeatures, mergeFeatures, setFieldOf } from './selectionEdits'
import { listShapeDrafts } from './shapeDrafts'
import { runTool, type ToolName } from './shapeTools'
import { createSnapper } from './snapper'
import { currentSketch, record, redoStep, undoStep } from './timeline'
import { extendTrace, finishTrace, sketchOf } from './trace'
import { insertVertexStep, moveVertexStep } from './vertexSteps'

const UTM = {
  ...WGS84,
  code: 'EPSG:25832',
  proj: '+proj=utm +zone=32 +ellps=GRS80 +units=m'
}
const viewAt = (lon: number, lat: number, zoom = 16) =>
  screenView({ lon, lat, zoom, pitch: 0, bearing: 0 }, 390, 844)
const vertex = (index: number) => ({ part: 0, path: 0, index })
const contextOf = (layer: FeatureLayer, featureId: number | null) => ({
  layer,
  featureId,
  sharedBoundaries: true
})
const newPlots = (values = {}) =>
  newSurvey({ geometryFamily: 'polygon', ...values })
const shapeOf = async (layer: FeatureLayer, id: number) =>
  (await readFeature(layer, id))!.geometry!

type Step = (sketch: Sketch) => Sketch | Promise<Sketch>

const after = async (
  session: EditSession,
  ...steps: Step[]
): Promise<EditSession> => {
  let { timeline } = session
  for (const step of steps)
    timeline = record(timeline, await step(currentSketch(timeline)))
  return { ...session, timeline }
}
const edit = async (layer: FeatureLayer, featureId: number, ...steps: Step[]) =>
  saveShape(
    layer,
    featureId,
    await after(await openSession(layer, { featureId }), ...steps)
  )
const trace = (...vertices: Position[]): Step[] =>
  vertices.map(position => sketch => extendTrace(sketch, position))
const tool = (name: ToolName, ...vertices: Position[]): Step[] => [
  sketch => runTool(name, sketch, true),
  ...trace(...vertices),
  finishTrace
]
const drag =
  (layer: FeatureLayer, id: number, index: number, to: Position): Step =>
  sketch =>
    placePosition(
      contextOf(layer, id),
      { ...sketch, selected: vertex(index) },
      to
    )

describe('snapping', () => {
  it('gives the stored coordinates of a vertex or an edge, from a layer in any CRS', async () => {
    const layer = await newPlots()
    const stored = [9.000123456789012, 50.012345678901234]
    await add(layer, {
      geometry: polygon([stored, [9.002, stored[1]!], [9.002, 50.014], stored])
    })
    const posts = await addTrees(layer.projectId, { crs: UTM })
    await add(posts, { geometry: point(499950, 5540000) })
    const targets = [await fresh(layer), await fresh(posts)]
    const scene = {
      targets,
      featureId: null,
      sketch: sketchOf(null),
      view: viewAt(9, 50.0123)
    }
    const snap = createSnapper({ ...scene, layer })

    expect(await snap([9.0002, 50.0123])).toMatchObject({
      position: stored,
      snap: { to: 'vertex' }
    })
    expect(await snap([9.001, 50.0123])).toMatchObject({
      position: [expect.closeTo(9.001, 9), stored[1]],
      snap: { to: 'edge' }
    })
    expect(await snap([9.001, 50.012])).toEqual({
      position: [9.001, 50.012],
      snap: null
    })
    expect((await snap([8.9993, 50.0123])).position).toEqual(
      transformFor(UTM).toWgs84([499950, 5540000])
    )
    expect(
      (await createSnapper({ ...scene, layer: posts })([8.9993, 50.0123]))
        .position
    ).toEqual([499950, 5540000])
  })

  it('reaches across the antimeridian, where a new line runs on past 180', async () => {
    const layer = await newSurvey({ geometryFamily: 'line' })
    await add(layer, { geometry: line([-179.9995, -16.8], [-179.99, -16.8]) })
    const sketch = extendTrace(
      currentSketch((await openSession(layer, {})).timeline),
      [179.999, -16.8]
    )
    const snap = createSnapper({
      layer,
      targets: [await fresh(layer)],
      featureId: null,
      sketch,
      view: viewAt(179.9999, -16.8)
    })

    const { position } = await snap([180.00045, -16.8])
    expect(position).toEqual([-179.9995, -16.8])
    expect(
      (await placePosition(contextOf(layer, null), sketch, position)).trace
        ?.vertices[1]
    ).toEqual([expect.closeTo(180.0005, 10), -16.8])
  })
})

describe('shared boundaries', () => {
  const twoPlots = async () => {
    const layer = await newPlots()
    return {
      layer,
      a: await add(layer, { geometry: polygon(square(0, 0, 2)) }),
      b: await add(layer, { geometry: polygon(square(2, 0, 2)) })
    }
  }

  it('moves a shared vertex in both, over several drags, as one saved edit', async () => {
    const { layer, a, b } = await twoPlots()
    const before = await contentOf(layer)
    await edit(
      layer,
      a,
      drag(layer, a, 2, [2.5, 3]),
      drag(layer, a, 2, [2.25, 2.5])
    )
    expect(await shapeOf(layer, b)).toEqual(
      polygon([
        [2, 0],
        [4, 0],
        [4, 2],
        [2.25, 2.5],
        [2, 0]
      ])
    )
    await undo(layer)
    expect(await contentOf(layer)).toEqual(before)
  })

  it('refuses a move that would make the neighbour cross itself', async () => {
    const { layer, a } = await twoPlots()
    await expect(edit(layer, a, drag(layer, a, 2, [5, 1]))).rejects.toThrow(
      'breaksNeighbour'
    )
  })

  it('never overwrites a neighbour that was edited after the draft was stored', async () => {
    const { layer, a, b } = await twoPlots()
    await storeDraft(
      layer,
      await after(
        await openSession(layer, { featureId: a }),
        drag(layer, a, 2, [2.5, 3])
      )
    )
    await change(layer, b, { geometry: polygon(square(7, 7, 1)) })
    await edit(layer, a)
    expect(pathsOf(await shapeOf(layer, a))[0]![2]).toEqual([2.5, 3])
    expect(await shapeOf(layer, b)).toEqual(polygon(square(7, 7, 1)))
  })

  it('trims a new polygon to its neighbours only when asked', async () => {
    const { layer } = await twoPlots()
    const { timeline } = await after(
      await openSession(layer, {}),
      ...trace(...square(1, 1, 2))
    )
    expect(
      planarArea(
        await finishNewShape(await fresh(layer), currentSketch(timeline), true)
      )
    ).toBe(2)
    expect(
      planarArea(
        await finishNewShape(await fresh(layer), currentSketch(timeline), false)
      )
    ).toBe(4)
  })
})

describe('drafts', () => {
  it('come back with their steps, so that undo outlives a restart', async () => {
    const layer = await newPlots()
    const session = await after(
      await openSession(layer, {}),
      ...trace([0, 0], [1, 0], [1, 1], [0, 1])
    )
    await storeDraft(layer, session)
    const { timeline } = await openSession(layer, { draftId: session.draftId })
    expect(currentSketch(timeline).trace?.vertices).toHaveLength(4)
    expect(currentSketch(undoStep(timeline)).trace?.vertices).toEqual([
      [0, 0],
      [1, 0],
      [1, 1]
    ])
    expect(redoStep(undoStep(timeline))).toEqual(timeline)
  })

  it('keep an unknown M, and go when the shape is saved', async () => {
    const layer = await newSurvey({ geometryFamily: 'line' })
    const id = await add(layer, { geometry: line([0, 0], [1, 1]) })
    const opened = await openSession(layer, { featureId: id })
    await storeDraft(
      layer,
      await after(opened, sketch => ({
        ...sketch,
        geometry: line([0, 0, 5, NaN], [2, 2, 5, NaN])
      }))
    )
    const resumed = await openSession(layer, { featureId: id })
    expect(currentSketch(resumed.timeline).geometry).toEqual(
      line([0, 0, 5, NaN], [2, 2, 5, NaN])
    )
    await saveShape(layer, id, resumed)
    expect(await listDrafts(layer)).toEqual([])
  })

  it('replace a shape that changed meanwhile only when told to', async () => {
    const layer = await newPlots()
    const id = await add(layer, { geometry: polygon(square(0, 0, 2)) })
    await storeDraft(
      layer,
      await after(
        await openSession(layer, { featureId: id }),
        drag(layer, id, 2, [3, 3])
      )
    )
    await change(layer, id, { geometry: polygon(square(7, 7, 1)) })

    // Storing the resumed draft again must not make it look up to date.
    await storeDraft(layer, await openSession(layer, { featureId: id }))
    const resumed = await openSession(layer, { featureId: id })
    await expect(saveShape(layer, id, resumed)).rejects.toThrow(ShapeOvertaken)
    expect(await shapeOf(layer, id)).toEqual(polygon(square(7, 7, 1)))
    expect(await listDrafts(layer)).toHaveLength(1)

    await saveShape(layer, id, resumed, { replacesNewer: true })
    expect(pathsOf(await shapeOf(layer, id))[0]![2]).toEqual([3, 3])
  })

  it('are reported when damaged', async () => {
    const layer = await newPlots()
    await saveDraft(layer, {
      id: 'a',
      kind: 'shape',
      content: {
        featureId: null,
        steps: [
          { ...sketchOf(null), geometry: { type: 'Polygon', coordinates: [1] } }
        ]
      }
    })
    expect(await listShapeDrafts(layer)).toMatchObject([
      { id: 'a', draft: null }
    ])
  })
})

describe('saving', () => {
  it('moves a point to a fix with its height and accuracy, and drops the accuracy after a move by hand', async () => {
    const layer = await newSurvey({ hasZ: true })
    const id = await add(layer, { geometry: point(10, 50, 100) })
    await change(layer, id, { props: { [SPECIES]: 'Oak' } })
    expect(await shapeOf(layer, id)).toEqual(point(10, 50, 100))

    const observation = {
      method: 'gps',
      capturedAt: '2026-07-01T12:30:00.000Z',
      accuracyM: 3,
      altitudeM: 120
    } as const
    await edit(layer, id, sketch =>
      placeCapture(contextOf(layer, id), sketch, {
        lonLat: [10.001, 50],
        observation
      })
    )
    expect(await readFeature(layer, id)).toMatchObject({
      geometry: point(10.001, 50, 120),
      observation
    })

    await edit(layer, id, drag(layer, id, 0, [10.002, 50]))
    expect(await readFeature(layer, id)).toMatchObject({
      geometry: point(10.002, 50, 120),
      observation: { method: 'manual', accuracyM: null }
    })
  })

  it('gives a duplicate the values and photos, which the original keeps whatever becomes of it', async () => {
    const layer = await newSurvey()
    const photos = [await takePhoto(layer.projectId, 'bark')]
    const a = await add(layer, {
      geometry: point(1, 1),
      props: { [SPECIES]: 'Oak' },
      photos
    })
    const b = await edit(
      layer,
      a,
      ...tool('duplicate'),
      drag(layer, a, 0, [2, 2])
    )
    expect(await readFeature(layer, b)).toMatchObject({
      geometry: point(2, 2),
      props: { [SPECIES]: 'Oak' },
      photos
    })

    await change(layer, b, { photos: [] })
    await deleteFeatures(layer, [b])
    await undo(layer)
    expect(await allFeatures(layer)).toMatchObject([
      { id: a, geometry: point(1, 1), photos },
      { id: b, photos: [] }
    ])
    expect(
      Buffer.from(
        await files.read(photoPath(layer.projectId, photos[0]!))
      ).toString()
    ).toBe('bark')
  })

  it('keeps two different photos that are both named IMG_0001.jpg', async () => {
    const layer = await newSurvey()
    const contents = ['bark', 'leaf']
    for (const content of contents)
      await add(layer, {
        geometry: point(1, 1),
        photos: [await takePhoto(layer.projectId, content)]
      })
    await deleteFeatures(layer, [2])
    await undo(layer)

    const read = (await allFeatures(layer)).map(async ({ photos }) =>
      Buffer.from(
        await files.read(photoPath(layer.projectId, photos[0]!))
      ).toString()
    )
    expect(await Promise.all(read)).toEqual(contents)
  })

  it('gives a merged feature the child records of the others, and returns them on undo or restore', async () => {
    const layer = await newPlots()
    const visits = await addTrees(layer.projectId, {
      geometryFamily: 'none',
      parentLayerId: layer.id
    })
    for (const x of [0, 1, 2])
      await add(layer, { geometry: polygon(square(x, 0, 1)) })
    const [a, b, c] = (await allFeatures(layer)).map(({ key }) => key)
    for (const parentKey of [a, b, c]) await add(visits, { parentKey })
    const parents = async () =>
      (await allFeatures(visits)).map(({ parentKey }) => parentKey)
    const afterStep = async (direction: 'undo' | 'redo') => {
      await stepWithChildren(layer, direction)
      return parents()
    }

    await mergeFeatures(layer, [2, 3])
    await mergeFeatures(layer, [1, 2])
    expect(await parents()).toEqual([a, a, a])
    expect((await undoState(visits)).undo).toEqual(SAVE.label)

    expect(await afterStep('undo')).toEqual([a, b, b])
    expect(await afterStep('undo')).toEqual([a, b, c])
    await mergeFeatures(layer, [3, 2])
    expect(await afterStep('undo')).toEqual([a, b, c])
    await mergeFeatures(layer, [2, 3])
    await afterStep('undo')
    await add(visits, { parentKey: c })
    expect(await afterStep('redo')).toEqual([a, b, b, b])
    expect(await afterStep('undo')).toEqual([a, b, c, c])

    await mergeFeatures(layer, [2, 3])
    await mergeFeatures(layer, [1, 2])
    const afterRestoring = async (featureId: number) => {
      const [deletion] = await listHistory(layer, { featureId })
      const { revision } = deletion!
      await restoreWithChildren(layer, { featureId, revision, side: 'before' })
      return parents()
    }
    expect(await afterRestoring(3)).toEqual([a, a, c, c])
    expect(await afterStep('undo')).toEqual([a, a, a, a])
    expect(await afterStep('redo')).toEqual([a, a, c, c])
    expect(await afterRestoring(2)).toEqual([a, b, c, c])
  })

  it('edits the values of an invalid shape, and takes its shape only once it is repaired', async () => {
    const layer = await newPlots()
    const id = await add(layer, {
      geometry: polygon([
        [0, 0],
        [2, 2],
        [2, 0],
        [0, 2],
        [0, 0]
      ])
    })
    await setFieldOf(layer, [id], layer.table.fields[0]!, 'Ash')
    await expect(edit(layer, id, drag(layer, id, 0, [0, 0.1]))).rejects.toThrow(
      'selfIntersection'
    )
    await edit(layer, id, drag(layer, id, 1, [1, -1]))
    expect(await readFeature(layer, id)).toMatchObject({
      props: { [SPECIES]: 'Ash' },
      geometry: polygon([
        [0, 0],
        [1, -1],
        [2, 0],
        [0, 2],
        [0, 0]
      ])
    })
  })
})

it('gives a shape of 50,000 vertices few handles and a light outline', async () => {
  const ring = Array.from({ length: 50_000 }, (_, i): LonLat => [
    10 + Math.cos((i * Math.PI) / 25_000) / 50,
    50 + Math.sin((i * Math.PI) / 25_000) / 50
  ])
  const sketch = sketchOf(polygon([...ring, ring[0]!]))
  const build = createSceneBuilder(transformFor(WGS84))

  for (const view of [viewAt(10, 50, 11), viewAt(10.02, 50, 22)]) {
    const { handles, features } = build(sketch, view)
    expect(handles.length).toBeGreaterThan(5)
    expect(handles.length).toBeLessThanOrEqual(60)
    expect(
      handles.every(
        ({ ref, stored, role }) =>
          role === 'midpoint' || stored === ring[ref.index]
      )
    ).toBe(true)
    expect(pathsOf(features[0]!.geometry)[0]!.length).toBeLessThan(1500)

    const moved = moveVertexStep(sketch, vertex(3), [10.020001, 50.00001])
    expect(build(moved, view).handles).toEqual(
      createSceneBuilder(transformFor(WGS84))(moved, view).handles
    )
  }
})

it('gives back the exact layer when any sequence of edits is undone, with the index always in step', async () => {
  const share = fc.integer({ min: 1, max: 99 }).map(n => n / 100)
  const plans = fc.array(fc.tuple(fc.nat(10), fc.nat(99), share, share), {
    minLength: 10,
    maxLength: 14
  })

  await fc.assert(
    fc.asyncProperty(plans, async plan => {
      const layer = await newPlots({ hasZ: true })
      for (const x of [0, 1, 2])
        await add(layer, {
          geometry: polygon(square(x, 0, 1).map(p => [...p, 10 * p[0]!]))
        })
      const snapshot = async () => {
        const db = await layerDatabase(layer)
        // The index holds 32-bit floats.
        const boxes = (await allFeatures(layer)).map(({ id, geometry }) => [
          id,
          ...boundingBox(geometry!)!.map(n => expect.closeTo(n, 4))
        ])
        const index = await db.query(
          'SELECT id, minx, miny, maxx, maxy FROM rtree_features_geom ORDER BY id'
        )
        expect(index.map(Object.values)).toEqual(boxes)
        return {
          content: await contentOf(layer),
          rows: await db.query('SELECT fid, hex(geom) FROM features')
        }
      }
      const states = [await snapshot()]

      for (const [kind, pick, u, v] of plan) {
        const features = await allFeatures(layer)
        const { id, geometry } = features[pick % features.length] ?? {}
        if (!id || !geometry) break
        const [x, y] = centreOf(geometry) as LonLat
        const index = pick % verticesOf(partsOf(geometry)[0]!, 0).length
        const [vx, vy] = pathsOf(geometry)[0]![index] as LonLat
        const context = contextOf(layer, id)
        const edits = [
          () =>
            edit(layer, id, drag(layer, id, index, [vx + u / 9, vy + v / 9])),
          () =>
            edit(layer, id, sketch => insertVertexStep(sketch, vertex(index))),
          () =>
            edit(layer, id, sketch =>
              deleteSelectedVertex(context, {
                ...sketch,
                selected: vertex(index)
              })
            ),
          () =>
            edit(layer, id, ...tool('split', [x - u, y - 9], [x + u, y + 9])),
          () =>
            edit(layer, id, ...tool('reshape', [x - 9, y - v], [x + 9, y + v])),
          () => edit(layer, id, ...tool('addHole', ...square(x, y, u / 50))),
          () => edit(layer, id, ...tool('addPart', ...square(x + pick, 20, v))),
          () =>
            edit(layer, id, ...tool('move'), sketch =>
              placePosition(context, sketch, [x + u, y + v])
            ),
          () => edit(layer, id, ...tool('duplicate')),
          () => mergeFeatures(layer, [...new Set([id, features[0]!.id])]),
          () => deleteFeatures(layer, [id])
        ]
        const { revision } = (await fresh(layer)).table
        await edits[kind]!().catch(error =>
          expect(error).toBeInstanceOf(UserError)
        )
        if ((await fresh(layer)).table.revision > revision)
          states.push(await snapshot())
      }

      expect(states.length).toBeGreaterThan(2)
      for (const state of states.slice(0, -1).reverse()) {
        await undo(layer)
        expect(await snapshot()).toEqual(state)
      }
    }),
    { seed: 7, numRuns: 6 }
  )
}, 60_000)
