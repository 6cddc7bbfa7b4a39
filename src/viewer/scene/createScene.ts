import type { SkySpecification } from 'maplibre-gl'

import { createMap } from '/libs/map/createMap.web'
import type { MapController, MapData, MapViewProps } from '/libs/map/types'

import { tellApp } from './app'
import { throughApp } from './appTiles'
import { nearView } from './nearView'
import type { SceneContent } from './protocol'
import { SolidsLayer } from './SolidsLayer'
import { showTerrain, stackShading } from './terrain'

const SKIES: Record<SceneContent['scheme'], SkySpecification> = {
  light: { 'sky-color': '#a9cdf0', 'horizon-color': '#f3f6f9' },
  dark: { 'sky-color': '#0e1420', 'horizon-color': '#39465c' }
}

export interface Scene {
  controller: MapController
  show: (content: SceneContent) => void
}

export const createScene = (host: HTMLElement, first: SceneContent): Scene => {
  let dataById = new Map<string, MapData>()
  let latest = first
  let shownTerrain = 'null'
  let solids: SolidsLayer | undefined
  let isBusy = true

  const becomeBusy = (): void => {
    if (!isBusy) tellApp({ type: 'busy' })
    isBusy = true
  }
  const becomeIdle = (): void => {
    if (!solids || solids.isLoading) return
    isBusy = false
    Object.assign(host.dataset, solids.drawn)
    tellApp({ type: 'idle' })
  }
  const propsOf = (content: SceneContent): MapViewProps => {
    const sources = content.sources.flatMap(source => {
      const data = source.data
        ? throughApp(source.data)
        : dataById.get(source.id)
      return data ? [{ ...source, data }] : []
    })
    dataById = new Map(sources.map(({ id, data }) => [id, data]))
    return {
      ...content,
      sources,
      onPress: press => tellApp({ type: 'press', press }),
      onMove: (viewport, byUser) =>
        tellApp({ type: 'move', viewport: nearView(viewport), byUser }),
      onSettle: viewport =>
        tellApp({ type: 'settle', viewport: nearView(viewport) }),
      onIdle: becomeIdle
    }
  }

  const { map, controller, update } = createMap(host, propsOf(first), {
    is3d: true
  })
  const showRelief = (): void => {
    if (!solids) return
    const terrain = JSON.stringify(latest.terrain)
    if (terrain !== shownTerrain) showTerrain(map, latest.terrain)
    shownTerrain = terrain
    stackShading(map)
    map.setSky(SKIES[latest.scheme])
    if (map.getLayersOrder().at(-1) !== solids.id) map.moveLayer(solids.id)
    solids.show(latest.solids)
  }

  map.once('style.load', () => {
    solids = new SolidsLayer(map)
    map.addLayer(solids)
    showRelief()
  })
  map.on('dataloading', becomeBusy)
  map.on('movestart', becomeBusy)
  map.on('webglcontextlost', () => tellApp({ type: 'stop' }))

  return {
    controller,
    show: content => {
      latest = content
      becomeBusy()
      update(propsOf(content))
      showRelief()
    }
  }
}
