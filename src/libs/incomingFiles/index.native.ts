import { Linking } from 'react-native'
import { z } from 'zod'

import { type OfferedFile, stageOfferedFile } from '/libs/filePicker/phoneFiles'

import type { IncomingFiles } from './types'

/** `IncomingFiles.kt` turns Android's open and share intents into this kind of link. */
const ANDROID_PREFIX = 'gismap-files:'
const offeredFilesSchema = z.array(
  z.object({ uri: z.string(), name: z.string() })
)

const filesInLink = (url: string): OfferedFile[] => {
  if (url.startsWith(ANDROID_PREFIX)) {
    const list = decodeURIComponent(url.slice(ANDROID_PREFIX.length))
    return offeredFilesSchema.parse(JSON.parse(list))
  }
  if (!url.startsWith('file:')) return []
  return [
    { uri: url, name: decodeURIComponent(url.slice(url.lastIndexOf('/') + 1)) }
  ]
}

let isLaunchLinkTaken = false

export const incomingFiles: IncomingFiles = {
  listen: ({ onFiles, onError }) => {
    const receive = async (url: string | null): Promise<void> => {
      const offered = url ? filesInLink(url) : []
      if (offered.length > 0)
        onFiles(await Promise.all(offered.map(stageOfferedFile)))
    }
    if (!isLaunchLinkTaken) Linking.getInitialURL().then(receive).catch(onError)
    isLaunchLinkTaken = true

    const links = Linking.addEventListener('url', ({ url }) => {
      receive(url).catch(onError)
    })
    return () => links.remove()
  }
}
