import { createRequire } from 'node:module'

import type * as Loopback from '../../src/tests/loopbackServer'
import type * as Servers from '../../src/tests/tileServer'

// Jest shares these modules, so they load as CommonJS, whose names an import cannot see.
export const {
  COLORS,
  HEAVY_TILE_BYTES,

  TileServer
}: typeof Servers = createRequire(import.meta.url)('../../src/tests/tileServer')
export type TileServer = Servers.TileServer
export const { LoopbackServer }: typeof Loopback = createRequire(
  import.meta.url
)('../../src/tests/loopbackServer')
