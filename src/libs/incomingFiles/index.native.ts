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

/** Android can start a new activity, with a new launch link, under JavaScript that is still running. */
const takenLinks = new Set<string>()

export const incomingFiles: IncomingFiles = {
  listen: ({ onFiles, onError }) => {
    const receive = async (url: string): Promise<void> => {
      takenLinks.add(url)
      const offered = filesInLink(url)
      if (offered.length > 0)
        onFiles(await Promise.all(offered.map(stageOfferedFile)))
    }
    Linking.getInitialURL()
      .then(url => (url && !takenLinks.has(url) ? receive(url) : undefined))
      .catch(onError)

    const links = Linking.addEventListener('url', ({ url }) => {
      receive(url).catch(onError)
    })
    return () => links.remove()
  }
}
