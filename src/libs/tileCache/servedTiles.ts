import type { Tile } from '/geo/tiles/grid'

/** Rows count from the top. Null where there is no tile. */
export type TileReader = (
  tile: Tile,
  signal: AbortSignal
) => Promise<Uint8Array | null>

/** A list, since two layers may have one address. */
let served: { template: string; read: TileReader }[] = []

/** Says how to read the tiles of a map source's template, until the returned call withdraws it. */
export const serveTiles = (
  template: string,
  read: TileReader
): (() => void) => {
  const entry = { template, read }
  served = [entry, ...served]
  return () => {
    served = served.filter(other => other !== entry)
  }
}

export const readServedTile = async (
  template: string,
  tile: Tile,
  signal: AbortSignal
): Promise<Uint8Array | null> =>
  served.find(entry => entry.template === template)?.read(tile, signal) ?? null
