import type { UrlRequest } from '/app/domain/sources/models/UrlSource'
import type { ImportedLayer } from '/engine/jobs/types/importing'

import type { Shortfall } from './RemoteCopy'

export interface Download {
  imported: ImportedLayer
  shortfall: Shortfall
}

export interface FeatureOffer {
  name: string
  /** Finds the same layer again, for a refresh. */
  key: string
  /** The source's address, if it is not the one that was typed. */
  address?: string
  download: (request: UrlRequest) => Promise<Download>
}

export type FeatureService = (request: UrlRequest) => Promise<FeatureOffer[]>
