import {
  createServer,
  type IncomingMessage,
  type ServerResponse
} from 'node:http'
import type { AddressInfo } from 'node:net'

export type Handler = (
  request: IncomingMessage,
  response: ServerResponse
) => void

/** A loopback server that can be stopped and started again on its port. */
export class LoopbackServer {
  url = ''
  private server = createServer((request, response) =>
    this.handle(request, response)
  )

  constructor(protected handle: Handler = () => undefined) {}

  async start() {
    const port = this.url ? Number(new URL(this.url).port) : 0
    await new Promise<void>(resolve =>
      this.server.listen(port, '127.0.0.1', resolve)
    )
    this.url = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`
    return this
  }

  async stop() {
    const closed = new Promise(resolve => this.server.close(resolve))
    this.server.closeAllConnections()
    await closed
  }
}
