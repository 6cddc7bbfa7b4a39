import type {
  MapLibreMap,
  RasterDEMSourceSpecification,
  RasterSourceSpecification
} from 'maplibre-gl'

import { closeArchive } from '/libs/map/protocols.web'
import { sourceSpec } from '/libs/map/syncScene.web'

import { throughApp } from './appTiles'
import type { SceneTerrain } from './protocol'

const HEIGHTS = 'terrain-heights'
/** The map draws both better if shading has a source of its own. */
const SHADING = 'terrain-shading'

const ENCODINGS = {
  mapbox: {
    redFactor: 6553.6,
    greenFactor: 25.6,
    blueFactor: 0.1,
    baseShift: 10000
  },
  terrarium: {
    redFactor: 256,
    greenFactor: 1,
    blueFactor: 1 / 256,
    baseShift: 32768
  }
}

const heightSource = (
  id: string,
  { data, encoding, datum }: SceneTerrain
): RasterDEMSourceSpecification => {
  const factors = ENCODINGS[encoding]
  const baseShift = factors.baseShift + datum
  // A clear pixel would be read as the bottom of a pit, kilometres deep.
  const level = Math.round(baseShift / factors.blueFactor)
    .toString(16)
    .padStart(6, '0')
  const { scheme, ...tiles } = sourceSpec({
    mountId: id,
    data: throughApp(data, level)
  }) as RasterSourceSpecification
  return {
    ...tiles,
    ...factors,
    type: 'raster-dem',
    encoding: 'custom',
    baseShift
  }
}

export const showTerrain = (
  map: MapLibreMap,
  terrain: SceneTerrain | null
): void => {
  if (map.getLayer(SHADING)) {
    map.setTerrain(null).removeLayer(SHADING)
    for (const id of [HEIGHTS, SHADING]) {
      map.removeSource(id)
      closeArchive(id)
    }
  }
  if (!terrain) return
  for (const id of [HEIGHTS, SHADING])
    map.addSource(id, heightSource(id, terrain))
  map.addLayer({
    id: SHADING,
    type: 'hillshade',
    source: SHADING,
    paint: { 'hillshade-exaggeration': 0.3 }
  })
  map.setTerrain({ source: HEIGHTS })
}

/** Shading lies over all that is draped on the ground, and under markers and labels. */
export const stackShading = (map: MapLibreMap): void => {
  if (!map.getLayer(SHADING)) return
  const isDraped = (id: string): boolean =>
    id !== SHADING &&
    /^(background|raster|fill|line)$/.test(map.getLayer(id)?.type ?? '')
  const order = map.getLayersOrder()
  const above = order[order.findLastIndex(isDraped) + 1]
  if (above !== SHADING) map.moveLayer(SHADING, above)
}
