import type { WebGLRenderer } from 'three'
import { MeshoptDecoder } from 'three/addons/libs/meshopt_decoder.module.js'
import { DRACOLoader } from 'three/addons/loaders/DRACOLoader.js'
import { KTX2Loader } from 'three/addons/loaders/KTX2Loader.js'

import relayUrl from './decoderRelay.js?url&no-inline'

export interface Decoders {
  dracoLoader: DRACOLoader
  ktxLoader: KTX2Loader
  meshoptDecoder: typeof MeshoptDecoder
}

const WORKERS = 2

/**
 * The Basis transcoder builds functions from text, which the page's policy forbids to a worker
 * made from a blob. So its script runs inside one that is started from a file.
 */
class TextureDecoder extends KTX2Loader {
  private starting?: Promise<void>

  override init(): Promise<void> {
    return (this.starting ??= super.init().then(() =>
      this.workerPool.setWorkerCreator(() => {
        const worker = new Worker(relayUrl)
        worker.postMessage(this.workerSourceURL)
        worker.postMessage({
          type: 'init',
          config: this.workerConfig,
          transcoderBinary: this.transcoderBinary
        })
        return worker
      })
    ))
  }
}

/** The glTF loader gives its headers to every loader but that of KTX2 textures. */
export const withHeaders = (
  { ktxLoader, ...others }: Decoders,
  headers: Record<string, string>
): Decoders => {
  const load: KTX2Loader['load'] = (...request) =>
    ktxLoader.setRequestHeader(headers).load(...request)
  return { ...others, ktxLoader: { load } as KTX2Loader }
}

/** Each finds its bundled WebAssembly by itself, and loads it only when a file needs it. */
export const createDecoders = (renderer: WebGLRenderer): Decoders => ({
  dracoLoader: new DRACOLoader().setWorkerLimit(WORKERS),
  ktxLoader: new TextureDecoder()
    .setWorkerLimit(WORKERS)
    .detectSupport(renderer),
  meshoptDecoder: MeshoptDecoder
})
