import type { Layer } from '/app/domain/layers/models/Layer'
import type { Message } from '/errors/UserError'

import type { UrlRequest } from './UrlSource'

/** Where the new layer goes, and what the user chose for it. */
export interface UrlTarget {
  projectId: string
  name: string
  /** Empty unless the user typed one. */
  attribution: string
}

/** A layer that an address can give. */
export interface LayerOffer {
  name: string
  add: (target: UrlTarget, request: UrlRequest) => Promise<Layer>
}

/** With more than one offer, the user chooses. Errors give the reason alone: the caller names the source. */
export type FindOffers = (request: UrlRequest) => Promise<LayerOffer[]>

/** A choice of the URL tab. */
export interface UrlType {
  label: Message['key']
  /** How such an address ends. */
  example: string
  /** Matches the addresses that are likely to be of this type. */
  pattern: RegExp
  /** Map tiles have an attribution, and can be the basemap. */
  isTiles?: boolean
  load: () => Promise<{ findOffers: FindOffers }>
}
