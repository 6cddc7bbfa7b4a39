import { DOMParser, type Element } from '@xmldom/xmldom'

import type { WmsCapabilities, WmsLayer } from '/engine/jobs/types/offline'
import { UserError } from '/errors/UserError'
import { validBounds } from '/geo/tiles/tileMetadata'
import type { Box } from '/geo/types'

const MERCATOR_CODES = ['EPSG:3857', 'EPSG:900913', 'EPSG:102100']

type Inherited = Omit<WmsLayer, 'name' | 'title'>

const childrenOf = (
  parent: Element | undefined,
  ...names: string[]
): Element[] =>
  Array.from(parent?.childNodes ?? []).filter((node): node is Element =>
    names.includes(node.localName ?? '')
  )

const at = (
  parent: Element | undefined,
  ...path: string[]
): Element | undefined =>
  path.reduce((element, name) => childrenOf(element, name)[0], parent)

const textOf = (element: Element | undefined): string =>
  element?.textContent?.trim() ?? ''

const boundsOf = (layer: Element): Box | null => {
  const since130 = at(layer, 'EX_GeographicBoundingBox')
  const edges = since130
    ? [
        'westBoundLongitude',
        'southBoundLatitude',
        'eastBoundLongitude',
        'northBoundLatitude'
      ].map(name => textOf(at(since130, name)))
    : ['minx', 'miny', 'maxx', 'maxy'].map(
        name => at(layer, 'LatLonBoundingBox')?.getAttribute(name) ?? ''
      )
  return validBounds(edges.map(parseFloat))
}

const layersUnder = (layer: Element, parent: Inherited): WmsLayer[] => {
  const codes = childrenOf(layer, 'CRS', 'SRS').flatMap(crs =>
    textOf(crs).toUpperCase().split(/\s+/)
  )
  const opaque = layer.getAttribute('opaque')
  const own: Inherited = {
    bounds: boundsOf(layer) ?? parent.bounds,
    mercatorCode:
      MERCATOR_CODES.find(code => codes.includes(code)) ?? parent.mercatorCode,
    isOpaque: opaque ? ['1', 'true'].includes(opaque) : parent.isOpaque,
    attribution: textOf(at(layer, 'Attribution', 'Title')) || parent.attribution
  }
  const name = textOf(at(layer, 'Name'))
  return [
    // A layer with no name is only a heading.
    ...(name
      ? [{ ...own, name, title: textOf(at(layer, 'Title')) || name }]
      : []),
    ...childrenOf(layer, 'Layer').flatMap(child => layersUnder(child, own))
  ]
}

const parseRoot = (bytes: Uint8Array): Element | undefined => {
  const declaration = new TextDecoder().decode(bytes.subarray(0, 100))
  const encoding = /encoding=["']([\w-]+)/.exec(declaration)?.[1]
  try {
    const text = new TextDecoder(encoding).decode(bytes).trimStart()
    return (
      new DOMParser({ onError: () => undefined }).parseFromString(
        text,
        'text/xml'
      ).documentElement ?? undefined
    )
  } catch {
    return undefined
  }
}

export const parseCapabilities = (bytes: Uint8Array): WmsCapabilities => {
  const root = parseRoot(bytes)
  const capability = at(root, 'Capability')
  if (!root || !at(capability, 'Request', 'GetMap'))
    throw new UserError('offline.reason.notWms')

  const top: Inherited = {
    bounds: null,
    mercatorCode: null,
    isOpaque: false,
    attribution: ''
  }
  return {
    version: root.getAttribute('version') ?? '1.1.1',
    formats: childrenOf(at(capability, 'Request', 'GetMap'), 'Format').map(
      textOf
    ),
    layers: childrenOf(capability, 'Layer').flatMap(layer =>
      layersUnder(layer, top)
    )
  }
}
