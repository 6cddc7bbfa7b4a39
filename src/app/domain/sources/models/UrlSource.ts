import type { Camera } from '/geo/camera'
import type { TileSet } from '/geo/tiles/TileSet'
import type { SecretHeader } from '/libs/http/types'

export type TileUrlType =
  'xyz' | 'vectortile' | 'wms' | 'pmtiles' | 'vectortileserver'

export interface UrlRequest {
  /** Checked, with any subdomain filled in. */
  address: string
  secret: SecretHeader | null
  /** Where to look for tiles when the source does not say where it has any. */
  near: Pick<Camera, 'lon' | 'lat' | 'zoom'>
  /** For a bare template, which does not say how deep it goes. */
  maxZoom?: number
  signal?: AbortSignal
  onProgress?: (fraction: number) => void
}

/** A layer that an address can give. A WMS has many. */
export interface Offer {
  name: string
  tiles: TileSet
}

export type Discover = (request: UrlRequest) => Promise<Offer[]>
