import { addProtocol } from 'maplibre-gl'

import type { MapData } from '/libs/map/types'

import { askApp, fromBase64 } from './app'

const PROTOCOL = 'from-app'

addProtocol(PROTOCOL, async ({ url }) => {
  const [template = '', z, x, y] = url.split('/').slice(2)
  const tile = { z: Number(z), x: Number(x), y: Number(y) }
  const data = fromBase64(
    await askApp('readTile', decodeURIComponent(template), tile)
  )
  if (!data) throw Object.assign(new Error('No such tile'), { status: 404 })
  return { data }
})

/** Tiles come through the app, which has their headers and their cache. */
export const throughApp = (data: MapData): MapData =>
  data.type === 'tiles'
    ? {
        ...data,
        template: `${PROTOCOL}://${encodeURIComponent(data.template)}/{z}/{x}/{y}`,
        scheme: 'xyz'
      }
    : data
