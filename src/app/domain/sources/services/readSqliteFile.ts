import type { MbtilesQuery } from '/geo/tiles/mbtiles'
import { mbtiles } from '/libs/mbtiles'

/** A sound file answers at once. One with no index, or an endless view, would also hang the map. */
const QUERY_LIMIT_MS = 20_000

/** Queries a user's file where it lies. */
export const readSqliteFile = <Result>(
  path: string,
  work: (query: MbtilesQuery) => Promise<Result>
): Promise<Result> => {
  const limit = new AbortController()
  const timer = setTimeout(() => limit.abort(), QUERY_LIMIT_MS)
  return mbtiles
    .read(path, work, limit.signal)
    .finally(() => clearTimeout(timer))
}
