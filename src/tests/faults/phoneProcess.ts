// The app on its phone adapters, in a process of its own that the fault test may kill.
import fs from 'node:fs'
import type { Worker } from 'node:worker_threads'

import { workload } from './workload'

// Node copies inside the kernel, where no write could be made to fail.
fs.copyFileSync = (path, toPath) =>
  fs.writeFileSync(toPath, fs.readFileSync(path))

const engines = new Set<Worker>()
process.on('worker', worker => engines.add(worker))

const killEngine = async (): Promise<number> => {
  const count = engines.size
  for (const worker of engines) {
    void worker.terminate()
    worker.emit('error', new Error('The engine was killed'))
  }
  engines.clear()
  return count
}

const methods: Record<string, (argument: any) => Promise<unknown>> = {
  ...workload,
  killEngine
}

process.on(
  'message',
  ({
    id,
    method,
    argument
  }: {
    id: number
    method: string
    argument: unknown
  }) =>
    methods[method]!(argument).then(
      result => process.send!({ id, result }),
      (error: Error) => process.send!({ id, error: error.stack })
    )
)
process.on('disconnect', () => process.exit())
