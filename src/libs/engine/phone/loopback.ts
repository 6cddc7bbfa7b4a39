import * as fs from '@dr.pogodin/react-native-fs'
import StaticServer from '@dr.pogodin/react-native-static-server'
import { Platform } from 'react-native'
import { v4 as uuid } from 'uuid'

import { nativePath } from '/libs/files/nativePath'

import { loopbackRules } from './loopbackRules'

const PAGE_ASSETS = 'engine'
/** The WebView's storage belongs to the port. On the usual one the page can clear its leftovers. */
const USUAL_PORT = 43261
const ANY_PORT = 0

/** Android's assets are inside the package, where lighttpd cannot read them. */
const unpackPage = async (): Promise<string> => {
  if (Platform.OS === 'ios') return `${fs.MainBundlePath}/${PAGE_ASSETS}`
  const folder = `${fs.DocumentDirectoryPath}/${PAGE_ASSETS}`
  if (await fs.exists(folder)) await fs.unlink(folder)
  await fs.copyFileAssets(PAGE_ASSETS, folder)
  return folder
}

const secret = uuid()

const createServer = async (): Promise<StaticServer> => {
  const emptyRoot = `${fs.DocumentDirectoryPath}/empty`
  await fs.mkdir(emptyRoot)
  const extraConfig = loopbackRules({
    secret,
    pageFolder: await unpackPage(),
    dataFolder: nativePath('')
  })
  const startOn = async (port: number): Promise<StaticServer> => {
    const server = new StaticServer({
      hostname: '127.0.0.1',
      port,
      fileDir: emptyRoot,
      extraConfig,
      // iOS takes the socket away from a suspended app.
      stopInBackground: Platform.OS === 'ios'
    })
    try {
      await server.start()
      return server
    } catch (error) {
      await server.stop()
      throw error
    }
  }
  return startOn(USUAL_PORT).catch(() => startOn(ANY_PORT))
}

let server: Promise<StaticServer> | undefined

/** Starts the server, or starts it again on the same port, and gives its secret address. */
export const loopbackUrl = async (): Promise<string> => {
  server ??= createServer().catch((error: unknown) => {
    server = undefined
    throw error
  })
  return `${await (await server).start()}/${secret}`
}
