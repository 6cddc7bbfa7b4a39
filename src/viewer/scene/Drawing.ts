import type { Object3D } from 'three'

import type { Decoders } from './decoders'
import type { Frame } from './Frame'
import type { SceneSolid } from './protocol'

/** One solid on the GPU. */
export interface Drawing {
  object: Object3D
  isLoading: () => boolean
  /** Called before each frame, with the solid as it then is. */
  prepare: (shown: SceneSolid, frame: Frame) => void
  dispose: () => void
}

export interface DrawingContext {
  decoders: Decoders
  repaint: () => void
  fail: (error: unknown) => void
}
