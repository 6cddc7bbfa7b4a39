// The package's own types need all of Emscripten's.
declare module 'laz-perf' {
  interface Decoder {
    getPoint: (target: number) => void
    delete: () => void
  }

  export interface LazPerf {
    HEAPU8: Uint8Array<ArrayBuffer>
    _malloc: (bytes: number) => number
    LASZip: new () => Decoder & { open: (file: number, bytes: number) => void }
    ChunkDecoder: new () => Decoder & {
      open: (format: number, recordBytes: number, chunk: number) => void
    }
  }

  export const createLazPerf: (options: {
    locateFile: (name: string, folder: string) => string
  }) => Promise<LazPerf>
}
