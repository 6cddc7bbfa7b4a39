import { fromByteArray } from 'base64-js'

import type { MapController, MapData } from '/libs/map/types'
import { readServedTile } from '/libs/tileCache/servedTiles'
import {
  type Envelope,
  laneOf,
  type Pipe,
  type SceneEvent,
  type SceneOrders,
  type SceneRequests
} from '/viewer/scene/protocol'
import { createCaller, serve } from '/workers/calls'

import type { SceneViewProps } from './types'

interface LinkEnds {
  send: Pipe['send']
  hear: (event: SceneEvent) => void
  readRemote: SceneViewProps['readRemote']
}

/** The app's end of one life of the page. */
export interface SceneLink {
  controller: MapController
  receive: (envelope: Envelope) => void
  show: (props: SceneViewProps) => void
  /** The page has died. That is no news once the link is closed. */
  stop: () => void
  close: () => void
}

const toBase64 = (bytes: Uint8Array | null): string | null =>
  bytes && fromByteArray(bytes)

export const createSceneLink = ({
  send,
  hear,
  readRemote
}: LinkEnds): SceneLink => {
  const listeners = new Set<(envelope: Envelope) => void>()
  const pipe: Pipe = {
    send,
    listen: listener => {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    }
  }
  const life = new AbortController()
  const { call } = createCaller<SceneOrders>(laneOf(pipe, 'orders'))
  const requests: SceneRequests = {
    hear,
    readTile: (template, tile) =>
      readServedTile(template, tile, life.signal).then(toBase64),
    readRemote: (solidId, address) =>
      readRemote(solidId, address, life.signal).then(toBase64)
  }
  const stop = (): void => {
    if (!life.signal.aborted) hear({ type: 'stop' })
  }
  let sentData = new Map<string, MapData>()
  let isServing = false

  return {
    controller: {
      // JSON would turn missing options into null.
      moveTo: (camera, options = {}) => void call('moveTo', camera, options),
      fitBounds: (box, options = {}) => void call('fitBounds', box, options),
      project: lonLat => call('project', lonLat),
      unproject: point => call('unproject', point),
      featuresAt: (...query) => call('featuresAt', ...query)
    },
    receive: envelope => {
      if (!isServing) serve(laneOf(pipe, 'requests'), requests)
      isServing = true
      for (const listener of [...listeners]) listener(envelope)
    },
    show: ({ initialCamera, basemap, scheme, sources, solids, terrain }) => {
      const changed = sources.map(({ id, layers, data }) =>
        sentData.get(id) === data ? { id, layers } : { id, layers, data }
      )
      sentData = new Map(sources.map(({ id, data }) => [id, data]))
      const content = { initialCamera, basemap, scheme, solids, terrain }
      call('show', { ...content, sources: changed }).catch(stop)
    },
    stop,
    close: () => life.abort()
  }
}
