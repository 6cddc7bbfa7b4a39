import type { Tile } from '/geo/tiles/grid'

type TileReader = (
  tile: Tile,
  signal: AbortSignal
) => Promise<Uint8Array | null>

const PROTOCOL = 'app-tiles'
const readers = new Map<string, TileReader>()
let lastId = 0

/** Gives the browser's map an address whose tiles come from `read`. */
export const serveToMap = async (
  read: TileReader
): Promise<{ template: string; release: () => void }> => {
  const { addProtocol } = await import('maplibre-gl')
  addProtocol(PROTOCOL, async ({ url }, { signal }) => {
    const [id = '', z, x, y] = url.split('/').slice(2)
    const bytes = await readers.get(id)?.(
      { z: Number(z), x: Number(x), y: Number(y) },
      signal
    )
    // For a 404 the map raises no error, and stretches a coarser picture over the gap.
    if (!bytes) throw Object.assign(new Error('No such tile'), { status: 404 })
    // The map takes the buffer away, so it gets one of its own.
    return { data: new Uint8Array(bytes).buffer }
  })

  const id = String(++lastId)
  readers.set(id, read)
  return {
    template: `${PROTOCOL}://${id}/{z}/{x}/{y}`,
    release: () => readers.delete(id)
  }
}
