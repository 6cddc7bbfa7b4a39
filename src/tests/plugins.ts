import { text } from 'node:stream/consumers'

import { LoopbackServer } from './loopbackServer'

/** A plugin file whose one command, `run`, has this body. It may use the parameters `layerId` and `what`. */
export const pluginSource = (body: string, manifest: object = {}): string =>
  `/* gismap-plugin ${JSON.stringify({
    apiVersion: 1,
    id: 'test.plugin',
    name: 'Tester',
    version: '1.0.0',
    permissions: [],
    commands: [
      {
        id: 'run',
        title: 'Try it',
        params: [{ id: 'layerId', type: 'layer', label: 'Layer' }]
      }
    ],
    ...manifest
  })} */\nexport const run = async ({ layerId, what }) => {\n${body}\n}`

export interface Reply {
  status?: number
  headers?: Record<string, string>
  body?: unknown
}

export const completion = (content: unknown, choice: object = {}): Reply => ({
  body: {
    object: 'chat.completion',
    choices: [
      {
        index: 0,
        finish_reason: 'stop',
        message: {
          role: 'assistant',
          content:
            typeof content === 'string' ? content : JSON.stringify(content)
        },
        ...choice
      }
    ]
  }
})

/** Stands in for a chat-completions server: it gives the replies that the test has queued. */
export class ScriptedServer extends LoopbackServer {
  replies: Reply[] = []
  requests: { path?: string; authorization?: string; body: string }[] = []

  constructor() {
    super(async (request, response) => {
      response.setHeader('access-control-allow-origin', '*')
      response.setHeader(
        'access-control-allow-headers',
        'authorization, content-type'
      )
      if (request.method === 'OPTIONS') return response.writeHead(204).end()
      this.requests.push({
        path: request.url,
        authorization: request.headers.authorization,
        body: await text(request)
      })
      const { status = 200, headers, body } = this.replies.shift() ?? {}
      response.writeHead(status, headers).end(JSON.stringify(body))
    })
  }
}
