import '/libs/map/appMaps.web'

import { readBlob } from '/libs/files/webFiles'

import type { Envelope, PageHost } from './protocol'

export const host: PageHost = {
  pipe: {
    send: envelope => parent.postMessage(envelope, location.origin),
    listen: listener => {
      const hear = ({ origin, data }: MessageEvent<Envelope>): void => {
        if (origin === location.origin) listener(data)
      }
      addEventListener('message', hear)
      return () => removeEventListener('message', hear)
    }
  },
  readFile: (path, length) =>
    readBlob(path).then(
      file => file.slice(0, length).arrayBuffer(),
      () => null
    )
}
