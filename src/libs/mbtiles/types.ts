import type { MbtilesQuery } from '/geo/tiles/mbtiles'

/** MBTiles files of the file store are read where they lie, a page at a time, and never written. */
export interface MbtilesFiles {
  /** Rejects with `Cancelled` when `signal` aborts, even in the middle of a query. */
  read: <Result>(
    path: string,
    work: (query: MbtilesQuery) => Promise<Result>,
    signal?: AbortSignal
  ) => Promise<Result>
  /** The tile address at which the map finds the file. */
  template: (path: string) => Promise<string>
}
