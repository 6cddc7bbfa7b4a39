import { Group, LoadingManager } from 'three'
import { GLTFLoader } from 'three/addons/loaders/GLTFLoader.js'

import type { Model } from '/geo/solids/Solid'

import { withHeaders } from './decoders'
import type { Drawing, DrawingContext } from './Drawing'
import { disposeMeshes, dressMeshes } from './materials'
import type { SceneSolid } from './protocol'
import { openSolidFiles } from './solidFiles'

export const drawModel = (
  first: SceneSolid,
  { mainFile, localBox }: Model,
  { repaint, fail, ...context }: DrawingContext
): Drawing => {
  const files = openSolidFiles(first, mainFile)
  const decoders = withHeaders(context.decoders, files.headers)
  const object = new Group()
  let isLoading = true
  let dressedAt: number | null = null

  void new GLTFLoader(new LoadingManager())
    .setDRACOLoader(decoders.dracoLoader)
    .setKTX2Loader(decoders.ktxLoader)
    .setMeshoptDecoder(decoders.meshoptDecoder)
    .setRequestHeader(files.headers)
    .loadAsync(files.address)
    .then(({ scene }) => {
      // A model has y up.
      object.add(scene.rotateX(Math.PI / 2))
      dressedAt = null
    }, fail)
    .then(() => {
      isLoading = false
      repaint()
    })

  return {
    object,
    isLoading: () => isLoading,
    prepare: ({ look, opacity }, frame) => {
      if (localBox) object.matrix.copy(frame.placing(localBox, look))
      if (dressedAt !== opacity) dressMeshes(object, (dressedAt = opacity))
    },
    dispose: () => {
      files.close()
      disposeMeshes(object)
    }
  }
}
