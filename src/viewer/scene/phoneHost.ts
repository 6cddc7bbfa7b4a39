import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url'

import { pathParts } from '/libs/files/paths'
import { BUNDLED_FOLDER } from '/libs/map/basemap'
import { setUpMaps } from '/libs/map/setUp.web'

import type { Envelope, PageHost } from './protocol'

declare const ReactNativeWebView: { postMessage: (text: string) => void }

/** The loopback server has the app's data beside the page's own folder. */
const fetchFile = (
  path: string,
  offset = 0,
  length?: number
): Promise<Response> =>
  fetch(`../../data/${pathParts(path).map(encodeURIComponent).join('/')}`, {
    headers: length ? { Range: `bytes=${offset}-${offset + length - 1}` } : {}
  })

setUpMaps({
  workerUrl,
  readAsset: name => fetchFile(`${BUNDLED_FOLDER}/${name}`),
  openFile: path => ({
    getKey: () => path,
    getBytes: async (offset, length) => ({
      data: await (await fetchFile(path, offset, length)).arrayBuffer()
    })
  })
})

const listeners = new Set<(envelope: Envelope) => void>()

// iOS sends the app's messages to the window and Android to the document. Capturing hears both.
addEventListener(
  'message',
  ({ data }: MessageEvent<string>) => {
    const envelope = JSON.parse(data) as Envelope
    for (const listener of [...listeners]) listener(envelope)
  },
  true
)

export const host: PageHost = {
  pipe: {
    send: envelope => ReactNativeWebView.postMessage(JSON.stringify(envelope)),
    listen: listener => {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    }
  },
  readFile: async (path, length) => {
    const response = await fetchFile(path, 0, length)
    return response.ok ? response.arrayBuffer() : null
  }
}
