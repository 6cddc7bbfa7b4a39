import { readServedTile, serveTiles, type TileReader } from './servedTiles'

const PROTOCOL = 'app-tiles'
let lastId = 0

const templateOf = (id: string): string => `${PROTOCOL}://${id}/{z}/{x}/{y}`

/** Gives the browser's map an address whose tiles come from `read`. */
export const serveToMap = async (
  read: TileReader
): Promise<{ template: string; release: () => void }> => {
  const { addProtocol } = await import('maplibre-gl')
  addProtocol(PROTOCOL, async ({ url }, { signal }) => {
    const [id = '', z, x, y] = url.split('/').slice(2)
    const bytes = await readServedTile(
      templateOf(id),
      { z: Number(z), x: Number(x), y: Number(y) },
      signal
    )
    // For a 404 the map raises no error, and stretches a coarser picture over the gap.
    if (!bytes) throw Object.assign(new Error('No such tile'), { status: 404 })
    // The map takes the buffer away, so it gets one of its own.
    return { data: new Uint8Array(bytes).buffer }
  })

  const template = templateOf(String(++lastId))
  return { template, release: serveTiles(template, read) }
}
