import {
  mkdirSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync
} from 'node:fs'
import { dirname, join } from 'node:path'

import { unzipSync, zipSync } from 'fflate'
import { Platform } from 'react-native'

type Options = { signal?: AbortSignal }

export const BEST_SPEED = 1
export const subscribe = () => ({ remove: () => undefined })

const stopIfAborted = ({ signal }: Options) => {
  if (signal?.aborted) throw new Error('Operation cancelled')
}

export const listContents = async (source: string) => {
  const entries: object[] = []
  unzipSync(readFileSync(source), {
    filter: ({ name, originalSize }) => {
      entries.push({
        path: name,
        size: originalSize,
        isDirectory: name.endsWith('/'),
        isEncrypted: false
      })
      return false
    }
  })
  return entries
}

export const zip = async (folder: string, target: string, options: Options) => {
  stopIfAborted(options)
  const contents = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter(name => statSync(join(folder, name)).isFile())
    .map(name => [name, new Uint8Array(readFileSync(join(folder, name)))])
  writeFileSync(target, zipSync(Object.fromEntries(contents), { level: 1 }))
}

export const unzip = async (
  source: string,
  folder: string,
  options: Options
) => {
  stopIfAborted(options)
  for (const [name, bytes] of Object.entries(unzipSync(readFileSync(source)))) {
    if (name.endsWith('/')) continue
    // As zip4j does.
    const path = join(
      folder,
      Platform.OS === 'android' ? name.replaceAll('\\', '/') : name
    )
    mkdirSync(dirname(path), { recursive: true })
    writeFileSync(path, bytes)
  }
}
