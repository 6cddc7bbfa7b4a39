import type { Layer } from '/app/domain/layers/models/Layer'
import type { UrlRequest } from '/app/domain/sources/models/UrlSource'
import type { LayerOffer, UrlTarget } from '/app/domain/sources/models/UrlType'

import { hostOf } from './address'
import { namingSource } from './serverFaults'
import { urlType, type UrlTypeId } from './urlTypes'

/** What an address offers: one layer, or for a service any number. */
export const discoverLayers = async (
  type: UrlTypeId,
  request: UrlRequest
): Promise<LayerOffer[]> => {
  const { findOffers } = await urlType(type).load()
  return findOffers(request).catch(namingSource(hostOf(request.address)))
}

export const addUrlLayer = (
  projectId: string,
  request: UrlRequest,
  offer: LayerOffer,
  choices: Partial<Omit<UrlTarget, 'projectId'>> = {}
): Promise<Layer> => {
  const name = choices.name?.trim() || offer.name
  const attribution = choices.attribution?.trim() ?? ''
  return offer
    .add({ projectId, name, attribution }, request)
    .catch(namingSource(name))
}
