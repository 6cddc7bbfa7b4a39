import { ImplicitTilingPlugin } from '3d-tiles-renderer/core/plugins'
import { TilesRenderer, WGS84_ELLIPSOID } from '3d-tiles-renderer/three'
import { GLTFExtensionsPlugin } from '3d-tiles-renderer/three/plugins'
import { Matrix4 } from 'three'

import { RADIANS } from '/geo/geometry/angles'
import type { TileSet3d } from '/geo/solids/Solid'

import { withHeaders } from './decoders'
import type { Drawing, DrawingContext } from './Drawing'
import type { Frame } from './Frame'
import { dressMeshes } from './materials'
import type { SceneSolid } from './protocol'
import { openSolidFiles } from './solidFiles'

/** For all tile sets together. A phone ends a WebView that takes much more. */
const CACHE_BYTES = 300e6

const fromGeocentric = ({ lon, lat }: Frame, datum: number): Matrix4 =>
  WGS84_ELLIPSOID.getEastNorthUpFrame(
    lat * RADIANS,
    lon * RADIANS,
    datum,
    new Matrix4()
  ).invert()

export const drawTileSet = (
  first: SceneSolid,
  { mainFile, localBox }: TileSet3d,
  { repaint, fail, ...context }: DrawingContext
): Drawing => {
  const files = openSolidFiles(first, mainFile)
  const decoders = withHeaders(context.decoders, files.headers)
  const tiles = new TilesRenderer(files.address)
  let { opacity } = first
  let hasAnswer = false

  tiles.fetchOptions = { headers: files.headers }
  tiles.lruCache.maxBytesSize = CACHE_BYTES
  tiles.lruCache.minBytesSize = CACHE_BYTES * 0.7
  tiles.registerPlugin(new ImplicitTilingPlugin())
  tiles.registerPlugin(
    new GLTFExtensionsPlugin({
      ...decoders,
      metadata: false,
      autoDispose: false
    })
  )
  tiles.addEventListener('load-model', ({ scene }) =>
    dressMeshes(scene, opacity)
  )
  tiles.addEventListener('load-error', ({ error }) => fail(error))
  for (const name of ['needs-update', 'tiles-load-end', 'load-error'])
    tiles.addEventListener(name, () => {
      hasAnswer = true
      repaint()
    })

  return {
    object: tiles.group,
    isLoading: () => !hasAnswer || tiles.loadProgress < 1,
    prepare: (shown, frame) => {
      const { look, datum } = shown
      if (shown.opacity !== opacity) {
        opacity = shown.opacity
        tiles.forEachLoadedModel(scene => dressMeshes(scene, opacity))
      }
      tiles.group.matrix.copy(
        localBox
          ? frame.placing(localBox, look)
          : fromGeocentric(frame, datum - look.lift)
      )
      tiles.group.updateMatrixWorld(true)
      const { clientWidth, clientHeight } = frame.map.getCanvas()
      tiles.setCamera(frame.camera)
      tiles.setResolution(frame.camera, clientWidth, clientHeight)
      tiles.update()
    },
    dispose: () => {
      tiles.dispose()
      files.close()
    }
  }
}
