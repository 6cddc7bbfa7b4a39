import type { Messenger } from 'post-me'

import type { Solid, SolidLook, TerrainEncoding } from '/geo/solids/Solid'
import type { Tile } from '/geo/tiles/grid'
import type {
  MapController,
  MapData,
  MapPress,
  MapScene,
  MapSource,
  Viewport
} from '/libs/map/types'

/** A point cloud, 3D tile set or model, with all that it takes to draw it. */
export interface SceneSolid {
  /** Another id loads it afresh. */
  id: string
  solid: Solid
  /** Its file or folder in the file store, or for a tile set on a server its address. */
  location: { path: string } | { address: string }
  look: SolidLook
  opacity: number
  /** The height, in metres, that is drawn at the level of the flat map. */
  datum: number
  /** For points: a colour for each class, or a ramp from lowest to highest. */
  palette: string[]
  /** Its share of the point budget. */
  pointLimit: number
}

export interface SceneTerrain {
  data: MapData
  encoding: Exclude<TerrainEncoding, 'values'>
  /** The height, in metres, that is drawn at the level of the flat map. */
  datum: number
}

export interface SceneContent extends Omit<MapScene, 'sources'> {
  /** A source's data is left out while it stays the same. */
  sources: (Omit<MapSource, 'data'> & { data?: MapData })[]
  solids: SceneSolid[]
  terrain: SceneTerrain | null
}

/** What the app asks of the page. */
export type SceneOrders = {
  [Name in keyof MapController]: MapController[Name]
} & { show: (content: SceneContent) => void }

export type SceneEvent =
  | { type: 'press'; press: MapPress }
  | { type: 'move'; viewport: Viewport; byUser: boolean }
  | { type: 'settle'; viewport: Viewport }
  | { type: 'busy' | 'idle' | 'stop' }
  | { type: 'fault'; solidId: string; reason: string }

/**
 * What the page asks of the app, since it reaches no server itself. Bytes are Base64, as only text
 * leaves a WebView, and null where there is no such tile.
 */
// An interface would not pass for post-me's record of methods.
export type SceneRequests = {
  readTile: (template: string, tile: Tile) => Promise<string | null>
  readRemote: (solidId: string, address: string) => Promise<string | null>
  hear: (event: SceneEvent) => void
}

export interface Envelope {
  lane: 'orders' | 'requests'
  data: unknown
}

/** Carries JSON between the app and the page. */
export interface Pipe {
  send: (envelope: Envelope) => void
  listen: (listener: (envelope: Envelope) => void) => () => void
}

/** Calls go both ways, each kind in a lane of its own. */
export const laneOf = (pipe: Pipe, lane: Envelope['lane']): Messenger => ({
  postMessage: (data: unknown) => pipe.send({ lane, data }),
  addMessageListener: listener =>
    pipe.listen(envelope => {
      if (envelope.lane === lane)
        listener({ data: envelope.data } as MessageEvent)
    })
})

/** What differs between the browser's frame and the phone's WebView. */
export interface PageHost {
  pipe: Pipe
  /** The first `length` bytes of a file of the file store, or all of it. Null if it is not there. */
  readFile: (path: string, length?: number) => Promise<ArrayBuffer | null>
}
