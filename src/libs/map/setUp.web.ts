import { prewarm, setWorkerCount, setWorkerUrl } from 'maplibre-gl'

import { type MapFiles, registerProtocols } from './protocols.web'

/** Each page calls this once, before its first map. */
export const setUpMaps = ({
  workerUrl,
  ...files
}: MapFiles & { workerUrl: string }): void => {
  setWorkerUrl(workerUrl)
  setWorkerCount(2)
  registerProtocols(files)
  prewarm()
}
