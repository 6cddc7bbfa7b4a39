// The 3D view: a page in the browser's frame or the phone's WebView, which draws what the app sends.
import type { MapController } from '/libs/map/types'
import { serve } from '/workers/calls'

import { pipe } from './app'
import { createScene, type Scene } from './createScene'
import { laneOf, type SceneOrders } from './protocol'

let scene: Scene | undefined

const controller = (): MapController => {
  if (!scene) throw new Error('Nothing is shown yet')
  return scene.controller
}

const orders: SceneOrders = {
  show: content => {
    if (scene) scene.show(content)
    else scene = createScene(document.body, content)
  },
  moveTo: (...move) => controller().moveTo(...move),
  fitBounds: (...move) => controller().fitBounds(...move),
  project: lonLat => controller().project(lonLat),
  unproject: point => controller().unproject(point),
  featuresAt: (...query) => controller().featuresAt(...query)
}

serve(laneOf(pipe, 'orders'), orders)
