// The page in the phone's hidden WebView. It starts and ends workers and passes their messages on.
import {
  type PageOrder,
  type PageReport,
  SCRATCH_FOLDER
} from '/workers/engineProtocol'
import { removeEntry } from '/workers/opfs'

declare const ReactNativeWebView: { postMessage: (text: string) => void }

const workers = new Map<string, Worker>()

const send = (report: PageReport): void =>
  ReactNativeWebView.postMessage(JSON.stringify(report))

/** Some WebViews have no file system, and then there is nothing to clear. */
const clear = (folder: string): Promise<void> =>
  removeEntry(folder).catch(() => undefined)

const start = (id: string): void => {
  const worker = new Worker(
    new URL('../browser/engine.worker.ts', import.meta.url),
    { type: 'module' }
  )
  worker.addEventListener('message', ({ data }: MessageEvent<unknown>) =>
    send({ report: 'message', worker: id, data })
  )
  worker.addEventListener('error', () => send({ report: 'died', worker: id }))
  workers.set(id, worker)
}

const obey = (event: Event): void => {
  const order = JSON.parse((event as MessageEvent<string>).data) as PageOrder
  const worker = workers.get(order.worker)
  if (order.order === 'post') return worker?.postMessage(order.data)
  if (order.order === 'start') return start(order.worker)
  worker?.terminate()
  workers.delete(order.worker)
  void clear(`${SCRATCH_FOLDER}/${order.worker}`)
}

// iOS sends the app's messages to the window and Android to the document. Capturing hears both.
window.addEventListener('message', obey, true)
void clear(SCRATCH_FOLDER).then(() => send({ report: 'ready' }))
