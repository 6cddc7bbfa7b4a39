import { workload } from '../workload'

const engines = new Set<Worker>()
window.Worker = class extends Worker {
  constructor(...args: ConstructorParameters<typeof Worker>) {
    super(...args)
    if (String(args[0]).includes('engine')) engines.add(this)
  }
}

const killEngine = async (): Promise<number> => {
  const count = engines.size
  for (const worker of engines) {
    worker.terminate()
    worker.dispatchEvent(new ErrorEvent('error'))
  }
  engines.clear()
  return count
}

Object.assign(window, { faultTest: { ...workload, killEngine } })
