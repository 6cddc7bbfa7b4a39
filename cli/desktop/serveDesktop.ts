import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import fs from 'node:fs'
import http from 'node:http'
import type { AddressInfo } from 'node:net'
import path from 'node:path'
import { pipeline } from 'node:stream'

import sirv from 'sirv'

import { handedFilesPath, HANDOVER_PREFIX } from '/libs/incomingFiles/handover'

import { readOffer, withOffer } from './offers'

const JOIN_TIMEOUT_MS = 5000

const HEADERS = {
  'Cache-Control': 'no-cache',
  'Content-Security-Policy': "frame-ancestors 'self'",
  'Cross-Origin-Resource-Policy': 'same-origin',
  'X-Content-Type-Options': 'nosniff'
}

/** Whatever a file holds, it must not run as a page of the app's. */
const FILE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Type': 'application/octet-stream'
}

/** Another site can point its own name at 127.0.0.1, and would then be allowed to read the answers. */
const LOCAL_HOST = /^(127\.0\.0\.1|localhost)(:\d+)?$/

const HANDED_PATH = /^\/handed\/([\da-f-]{36})\/(\d*)$/

const namesOf = (files: string[]): string =>
  JSON.stringify(files.map(file => path.basename(file)))

const addressOf = (port: number, token: string, files: string[]): string =>
  `http://127.0.0.1:${port}/${files.length > 0 ? HANDOVER_PREFIX + token : ''}`

/** Has the `gismap` that holds the port serve the files too. Null if some other program holds it. */
export const joinDesktop = (
  files: string[],
  port: number
): Promise<string | null> =>
  withOffer(files, async token => {
    const list = `http://127.0.0.1:${port}/${handedFilesPath(token)}`
    const answer = await fetch(list, {
      redirect: 'error',
      signal: AbortSignal.timeout(JOIN_TIMEOUT_MS)
    }).then(
      response => response.text(),
      () => null
    )
    return answer === namesOf(files) ? addressOf(port, token, files) : null
  })

/**
 * Serves the built app on loopback, and `files` behind a path that is random at each start.
 * Gives the address that opens the app with them.
 */
export const serveDesktop = async (
  appFolder: string,
  files: string[],
  port: number
): Promise<string> => {
  const ownToken = randomUUID()
  const filesByToken = new Map<string, string[]>([[ownToken, files]])
  const serveApp = sirv(appFolder)

  const server = http.createServer((request, response) => {
    const { method, url = '', headers } = request
    for (const [name, value] of Object.entries(HEADERS))
      response.setHeader(name, value)
    if (!LOCAL_HOST.test(headers.host ?? ''))
      return response.writeHead(403).end()
    if (method !== 'GET' && method !== 'HEAD')
      return response.writeHead(405).end()

    const [, token, index] = HANDED_PATH.exec(url) ?? []
    const handed = token && (filesByToken.get(token) ?? readOffer(token))
    if (handed) filesByToken.set(token, handed)
    if (handed && !index)
      return response.writeHead(200, FILE_HEADERS).end(namesOf(handed))
    const file = handed && handed[Number(index)]
    if (file) {
      response.writeHead(200, FILE_HEADERS)
      // A failure breaks the connection, which the app reports.
      return pipeline(fs.createReadStream(file), response, () => undefined)
    }
    // The app asks for no ranges, and sirv throws on one that runs backwards.
    delete headers.range
    return serveApp(request, response)
  })

  await once(server.listen(port, '127.0.0.1'), 'listening')
  return addressOf((server.address() as AddressInfo).port, ownToken, files)
}
