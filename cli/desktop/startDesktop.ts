import { fileURLToPath } from 'node:url'

import { UserError } from '/errors/UserError'
import { t } from '/locales/translate'

import { fileWithParts } from '../inputFiles'
import { openWindow } from './openWindow'
import { joinDesktop, serveDesktop } from './serveDesktop'

/** The browser keeps data by origin, so moving to another port would hide the user's projects. */
const chosenPort = (): number => {
  const port = process.env.PORT || '4326'
  if (!/^\d+$/.test(port) || Number(port) > 65535)
    throw new UserError('about.desktop.badPort', { port })
  return Number(port)
}

/** Starts serving the app, which keeps the process alive, or joins one that does. Gives the lines to print. */
export const startDesktop = async (
  named: string[],
  shouldOpen: boolean
): Promise<string[]> => {
  const files = [...new Set(named.flatMap(fileWithParts))]
  const port = chosenPort()
  // The built command lies in dist/cli, beside dist/web.
  const appFolder = fileURLToPath(
    new URL(/* @vite-ignore */ '../web', import.meta.url)
  )
  const { url, hasJoined } = await serveDesktop(appFolder, files, port).then(
    url => ({ url, hasJoined: false }),
    async ({ code, message }: NodeJS.ErrnoException) => {
      const url = code === 'EADDRINUSE' && (await joinDesktop(files, port))
      if (url) return { url, hasJoined: true }
      throw new UserError('about.desktop.cannotServe', {
        port,
        reason: message
      })
    }
  )
  const hasFailed = shouldOpen && !(await openWindow(url))
  return [
    t('about.desktop.running', { url }),
    ...(hasFailed ? [t('about.desktop.noBrowser')] : []),
    t(hasJoined ? 'about.desktop.joined' : 'about.desktop.stop')
  ]
}
