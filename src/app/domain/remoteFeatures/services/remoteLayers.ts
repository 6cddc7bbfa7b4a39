import type { Layer } from '/app/domain/layers/models/Layer'
import { addImportedLayer, duplicateLayer } from '/app/domain/layers/services'
import { replaceFeatures } from '/app/domain/layers/services/replaceFeatures'
import type { FeatureService } from '/app/domain/remoteFeatures/models/FeatureService'
import type { UrlRequest } from '/app/domain/sources/models/UrlSource'
import type { FindOffers } from '/app/domain/sources/models/UrlType'
import { checkAddress } from '/app/domain/sources/services/address'
import { fileSource } from '/app/domain/sources/services/fileSource'
import { readSecret } from '/app/domain/sources/services/secretHeaders'
import { createUrlSource } from '/app/domain/sources/services/urlSource'
import { UserError } from '/errors/UserError'
import { throwIfCancelled } from '/libs/async/cancellable'
import { t } from '/locales/translate'

import { featureFile } from './featureFile'
import { featureServer } from './featureServer'
import { wfs } from './wfs'

/** By the type of their source. */
const SERVICES = {
  wfs,
  featureserver: featureServer,
  file: featureFile
} satisfies Record<string, FeatureService>
export type FeatureSourceType = keyof typeof SERVICES

export const featureOffers =
  (type: FeatureSourceType): FindOffers =>
  async discovery => {
    const offers = await SERVICES[type](discovery)
    if (offers.length === 0) throw new UserError('services.reason.noLayers')
    return offers.map(({ name, key, address, download }) => ({
      name,
      add: async (target, request) => {
        const { imported, shortfall } = await download(request)
        throwIfCancelled(request.signal)
        const source = await createUrlSource(type, imported.format, {
          ...request,
          address: address ?? request.address
        })
        const remote = { key, shortfall, loadedAt: new Date().toISOString() }
        return addImportedLayer(
          target.projectId,
          { ...imported, name: target.name },
          name,
          {
            source: { ...source, remote },
            editable: false
          }
        )
      }
    }))
  }

/** Downloads the layer again. Until that is complete, and if it fails, the old features stay. */
export const refreshLayer = async (
  layer: Layer,
  controls: Pick<UrlRequest, 'signal' | 'onProgress'>
): ReturnType<typeof replaceFeatures> => {
  const { source } = layer
  const request = {
    ...controls,
    address: checkAddress(source.uri),
    secret: await readSecret(source),
    near: { lon: 0, lat: 0, zoom: 0 }
  }
  const offers = await SERVICES[source.type as FeatureSourceType](request)
  const offer = offers.find(({ key }) => key === source.remote?.key)
  if (!offer) throw new UserError('services.reason.layerGone')
  const { imported, shortfall } = await offer.download(request)
  throwIfCancelled(controls.signal)
  const remote = {
    key: offer.key,
    shortfall,
    loadedAt: new Date().toISOString()
  }
  return replaceFeatures(layer, imported, {
    ...source,
    format: imported.format,
    remote
  })
}

/** A layer of the user's own, which no refresh touches. */
export const copyAsEditable = (layer: Layer): Promise<Layer> =>
  duplicateLayer(layer, t('projects.copyOf', { name: layer.name }), {
    editable: true,
    source: fileSource(layer.name, layer.source.format)
  })
