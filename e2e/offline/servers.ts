import { createRequire } from 'node:module'

import type * as Servers from '../../src/tests/tileServer'

// Jest shares that module, so it loads as CommonJS, whose names an import cannot see.
export const {
  COLORS,
  HEAVY_TILE_BYTES,
  LoopbackServer,
  TileServer
}: typeof Servers = createRequire(import.meta.url)('../../src/tests/tileServer')
export type TileServer = Servers.TileServer
