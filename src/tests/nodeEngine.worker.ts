// The real jobs on the Node host, answering as an engine worker does.
import fs from 'node:fs'
import path from 'node:path'
import { parentPort, workerData } from 'node:worker_threads'

import { PortMessenger } from 'post-me'

import { runJobInNode } from '/engine/host/node/runJobInNode'
import { serve } from '/workers/calls'
import { ARRIVALS_FOLDER, type EngineMethods } from '/workers/engineProtocol'
import { createFileRequests } from '/workers/fileRequests'

const { dataFolder, copiesFolder } = workerData as Record<string, string>
const copies = new Map<string, string>()
const requests = createFileRequests()

/** Through JSON, as on a phone, and with staged paths made relative to the data folder. */
const forApp = (value: unknown): unknown =>
  JSON.parse(JSON.stringify(value ?? null).replaceAll(`${dataFolder}/`, ''))

const methods: EngineMethods = {
  prepare: async () => undefined,
  keepCopy: async (key, source) => {
    const copy = path.join(copiesFolder!, crypto.randomUUID())
    fs.copyFileSync(source as string, copy)
    copies.set(key, copy)
  },
  dropCopy: async key => fs.rmSync(copies.get(key)!),
  answer: requests.answer,
  run: async ({ name, params, inputs }, onProgress, onEvent, onFileRequest) => {
    const files = inputs.map(input => ({
      name: input.name,
      path:
        'source' in input
          ? (input.source as string)
          : copies.get(input.copyKey)!
    }))
    const result = await runJobInNode(name, files, params as never, {
      folder: path.join(dataFolder!, ARRIVALS_FOLDER),
      onProgress,
      provide: request =>
        requests.ask(onFileRequest, request) as Promise<string | null>,
      onEvent: event => onEvent(forApp(event))
    })
    return forApp(result)
  }
}

serve(new PortMessenger({ port: parentPort as never }), methods)
