import type { Geometry } from '/geo/types'
import type {
  MapController,
  MapSource,
  MapViewProps,
  Viewport
} from '/libs/map/types'

/** One map of 390 by 844 points, at `START`. Both calls resolve once it has drawn. */
export interface MapHarness {
  show: (props: Partial<MapViewProps>) => Promise<MapController>
  move: (act: (map: MapController) => void) => Promise<Viewport>
}

export const START = { lon: 10, lat: 50, zoom: 12, pitch: 0, bearing: 0 }

const CENTRE: [number, number] = [195, 422]
const NOW = { durationMs: 0 }
const rounded = (values: number[], digits = 0): number[] =>
  values.map(value => Number(value.toFixed(digits)))

const dot = (id: number, lon = 10): MapSource => {
  const geometry: Geometry = { type: 'Point', coordinates: [lon, 50] }
  return {
    id: `source${id}`,
    data: {
      type: 'geojson',
      features: {
        type: 'FeatureCollection',
        features: [{ type: 'Feature', id, geometry, properties: {} }]
      }
    },
    layers: [{ id: `layer${id}`, type: 'circle' }]
  }
}

const idsAtCentre = async (
  map: MapController,
  layerIds = ['layer1', 'layer2', 'layer3']
): Promise<unknown[]> =>
  (await map.featuresAt(CENTRE, 5, layerIds)).map(({ id }) => id)

export const mapContract: Record<
  string,
  { observe: (harness: MapHarness) => Promise<unknown>; expected: unknown }
> = {
  'converts between places and points of the screen': {
    observe: async ({ show }) => {
      const map = await show({})
      return [
        rounded(await map.project([10.01, 50])),
        rounded(await map.unproject(CENTRE), 5)
      ]
    },
    expected: [
      [253, 422],
      [10, 50]
    ]
  },
  'aims at the part that no sheet covers, and reports the centre of the whole':
    {
      observe: async ({ show, move }) => {
        const map = await show({})
        const insets = { top: 0, right: 0, bottom: 400, left: 0 }
        const { camera } = await move(own =>
          own.moveTo({ lon: 11, lat: 51 }, { ...NOW, insets })
        )
        return [
          rounded(await map.project([11, 51])),
          rounded(await map.project([camera.lon, camera.lat]))
        ]
      },
      expected: [[195, 222], CENTRE]
    },
  'fits a box across the antimeridian the short way round': {
    observe: async ({ show, move }) => {
      const map = await show({})
      const { bounds } = await move(own =>
        own.fitBounds([179.99, -16.8, -179.99, -16.8], NOW)
      )
      return [rounded(bounds, 2), rounded(await map.project([-179.99, -16.8]))]
    },
    expected: [
      [179.99, -16.82, -179.99, -16.78],
      [366, 422]
    ]
  },
  'keeps sources in order as they come, move and go': {
    observe: async ({ show }) => {
      const [one, two, three] = [dot(1), dot(2), dot(3)]
      const seen = []
      for (const sources of [
        [one, three],
        [one, two, three],
        [three, one, two],
        [two]
      ]) {
        seen.push(await idsAtCentre(await show({ sources })))
      }
      return seen
    },
    expected: [[3, 1], [3, 2, 1], [2, 1, 3], [2]]
  },
  'finds features only in the layers that are named': {
    observe: async ({ show }) => {
      const map = await show({ sources: [dot(1), dot(2)] })
      return [
        await idsAtCentre(map, ['layer1']),
        await idsAtCentre(map, ['absent'])
      ]
    },
    expected: [[1], []]
  },
  'follows new features, and a filter that is set and then dropped': {
    observe: async ({ show }) => {
      await show({ sources: [dot(1, 10.02)] })
      const source = dot(1)
      const hidden = {
        ...source,
        layers: source.layers.map(layer => ({
          ...layer,
          filter: ['has', 'absent']
        }))
      } as MapSource
      const seen = []
      for (const next of [source, hidden, source])
        seen.push(await idsAtCentre(await show({ sources: [next] })))
      return seen
    },
    expected: [[1], [], [1]]
  }
}
