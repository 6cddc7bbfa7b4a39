import type { Ref } from 'react'

import type { MapViewProps } from '/libs/map/types'
import type { Envelope, SceneSolid, SceneTerrain } from '/viewer/scene/protocol'

export type { SceneSolid, SceneTerrain }

/** A map that also has relief, and tilts to 85°. */
export interface SceneViewProps extends MapViewProps {
  solids: SceneSolid[]
  terrain: SceneTerrain | null
  /** Gives a file of a tile set that is on a server, or null if it has none. */
  readRemote: (
    solidId: string,
    address: string,
    signal: AbortSignal
  ) => Promise<Uint8Array | null>
  /** Some of a solid could not be drawn. */
  onFault: (solidId: string, reason: string) => void
  /** The view could not start, or has lost its process or its graphics. */
  onStop: () => void
}

export interface SceneFrameHandle {
  send: (envelope: Envelope) => void
}

/** What shows the page on each platform. It fills its parent. */
export interface SceneFrameProps {
  ref: Ref<SceneFrameHandle>
  /** For screen readers. */
  label: string
  onMessage: (envelope: Envelope) => void
  onStop: () => void
}
