import { createLazPerf, type LazPerf } from 'laz-perf'

import { UserError } from '/errors/UserError'

/** A new one for each file, since WebAssembly never gives memory back. */
export const startLazDecoder = (): Promise<LazPerf> =>
  createLazPerf({
    // Node's build knows its folder. In a worker the bundler supplies the address.
    locateFile: (name, folder) =>
      folder
        ? folder + name
        : new URL(
            '../../../node_modules/laz-perf/lib/web/laz-perf.wasm',
            import.meta.url
          ).href
  })

export const allocate = (laz: LazPerf, bytes: number): number => {
  const pointer = laz._malloc(bytes)
  if (!pointer) throw new UserError('scene.reason.noMemory')
  return pointer
}
