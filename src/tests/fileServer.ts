import fs from 'node:fs'
import path from 'node:path'

import { LoopbackServer } from './loopbackServer'

export interface ServedFile {
  path: string
  range: string | undefined
  bytes: number
}

/** Serves a folder with ranges, as a bucket does, and notes what it sends. */
export class FileServer extends LoopbackServer {
  served: ServedFile[] = []
  /** The value that the `X-Key` header must have. */
  key: string | undefined
  hasRanges = true

  constructor(folder: string) {
    super((request, response) => {
      const name = decodeURIComponent(request.url!.replace(/\?.*/, ''))
      const file = path.join(folder, path.normalize(name))
      const stat = fs.statSync(file, { throwIfNoEntry: false })
      response.setHeader('Access-Control-Allow-Origin', '*')
      response.setHeader('Access-Control-Allow-Headers', '*')
      if (request.method === 'OPTIONS') return void response.end()
      if (request.headers['x-key'] !== this.key)
        return void response.writeHead(403).end()
      if (!stat?.isFile()) return void response.writeHead(404).end()

      const range = this.hasRanges ? request.headers.range : undefined
      const [, from = '0', to] = /(\d*)-(\d*)/.exec(range ?? '') ?? []
      const start = from ? Number(from) : stat.size - Number(to)
      const end = Math.min(from && to ? Number(to) : Infinity, stat.size - 1)
      this.served.push({ path: name, range, bytes: end - start + 1 })
      response.writeHead(range ? 206 : 200)
      fs.createReadStream(file, { start, end }).pipe(response)
    })
  }

  get bytesServed(): number {
    return this.served.reduce((sum, { bytes }) => sum + bytes, 0)
  }
}
