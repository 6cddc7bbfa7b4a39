import { once } from 'node:events'
import fs from 'node:fs'
import http from 'node:http'
import type { AddressInfo } from 'node:net'
import path from 'node:path'

import sirv from 'sirv'

export const ROOT = path.resolve(import.meta.dirname, '../..')
export const BUILT_APP = path.join(ROOT, 'dist/web')
const SUB_PATH = '/tools/field'

/** A plain static host with the app under a sub-path. It sends no header that the app could lean on. */
export const startHost = async (folder = BUILT_APP) => {
  const serve = sirv(folder, { dev: true })
  const requested: string[] = []
  const server = http.createServer((request, response) => {
    if (!request.url!.startsWith(`${SUB_PATH}/`))
      return response.writeHead(404).end()
    request.url = request.url!.slice(SUB_PATH.length)
    requested.push(request.url.replace(/^\/$/, '/index.html'))
    serve(request, response)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}${SUB_PATH}/`,
    requested,
    read: (file: string) => fs.readFileSync(path.join(folder, file)),
    stop: () => {
      server.close()
      server.closeAllConnections()
    }
  }
}
