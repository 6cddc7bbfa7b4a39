import {
  child,
  childText,
  type XmlElement
} from '/engine/formats/xml/streamElements'
import type { InputFile } from '/engine/host/types'
import type {
  ServiceField,
  WfsCapabilities,
  WfsType
} from '/engine/jobs/types/services'
import { UserError } from '/errors/UserError'
import { findCrs } from '/geo/crs/resolve'
import { validBounds } from '/geo/tiles/tileMetadata'

import { readWfsXml } from './wfsXml'

const describeType = async (element: XmlElement): Promise<WfsType> => {
  const name = childText(element, 'Name') ?? ''
  const srsName =
    childText(element, 'DefaultCRS') ?? childText(element, 'DefaultSRS') ?? null
  const box = child(element, 'WGS84BoundingBox')
  const edges = ['LowerCorner', 'UpperCorner'].flatMap(
    corner => childText(box, corner)?.split(/\s+/) ?? []
  )
  return {
    name,
    title: childText(element, 'Title') ?? name,
    srsName: (await findCrs(srsName)) && srsName,
    bounds: validBounds(edges.map(Number))
  }
}

export const readCapabilities = async (
  file: InputFile
): Promise<WfsCapabilities> => {
  const types: XmlElement[] = []
  let featureLimit: number | null = null
  const root = readWfsXml(file, ['FeatureType', 'Constraint'], element => {
    if (element.name === 'FeatureType') types.push(element)
    else if (
      /^(CountDefault|DefaultMaxFeatures)$/.test(element.attributes.name ?? '')
    ) {
      const value =
        childText(element, 'DefaultValue') ?? childText(element, 'Value')
      featureLimit = Number(value) || null
    }
  })
  const version = root?.attributes.version ?? ''
  if (root?.name !== 'WFS_Capabilities' || !/^(1\.1|2)\./.test(version))
    throw new UserError('services.reason.notWfs')
  return {
    version,
    featureLimit,
    types: await Promise.all(types.map(describeType))
  }
}

/** The properties of simple types. A server may give the type as the base of a restriction. */
export const readFields = (file: InputFile): ServiceField[] => {
  const fields: ServiceField[] = []
  readWfsXml(file, ['element'], (element, ancestors) => {
    const {
      name,
      type = child(child(element, 'simpleType'), 'restriction')?.attributes.base
    } = element.attributes
    if (
      name &&
      type &&
      !/Type$/.test(type) &&
      ancestors.at(-1)?.name === 'sequence'
    )
      fields.push({ name, type })
  })
  return fields
}
