import './appMaps.web'

import { type BrowserMap, createMap } from './createMap.web'
import type { MapScene, MapViewProps } from './types'

// As large as the Map screen, so that a map that moves between the two need not be resized.
const backstage = document.body.appendChild(document.createElement('div'))
backstage.style.cssText = 'position: fixed; inset: 0; visibility: hidden'

/** Starting WebGL and compiling shaders takes longer than drawing a layer, so one map is kept. */
let spare: BrowserMap | null = null
let isStarted = false

/** Starts a map out of sight, and has it draw `sample` so that such symbols are compiled. */
export const prepareMap = async (sample: MapScene): Promise<void> => {
  if (!isStarted) spare = createMap(backstage, sample)
  isStarted = true
}

export const takeMap = (host: HTMLElement, props: MapViewProps): BrowserMap => {
  const map = spare
  spare = null
  isStarted = true
  map?.moveInto(host, props)
  return map ?? createMap(host, props)
}

export const giveBackMap = (map: BrowserMap): void => {
  if (spare) return map.remove()
  map.park(backstage)
  spare = map
}
