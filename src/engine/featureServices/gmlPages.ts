import { sourceCrsOf } from '/engine/formats/sourceCrs'
import type { SourceValue } from '/engine/formats/types'
import { typedValue } from '/engine/formats/xml/recordLayers'
import type { XmlElement } from '/engine/formats/xml/streamElements'
import type { InputFile } from '/engine/host/types'
import type { GmlReading } from '/engine/jobs/types/services'
import { UserError } from '/errors/UserError'
import type { FieldType } from '/geo/fields'
import { pathsOf } from '/geo/geometry/paths'
import { mapPositions } from '/geo/geometry/positions'
import type { Geometry } from '/geo/types'

import { isNorthFirst, swapAxes } from './axisOrder'
import { isGmlGeometry, readGmlGeometry } from './gmlGeometry'
import type { ServicePages } from './ServicePages'
import { localName, readWfsXml } from './wfsXml'

const FIELD_TYPES: [RegExp, FieldType][] = [
  [/^(int|long|short|byte|\w*integer|unsigned\w+)$/i, 'integer'],
  [/^(double|float|decimal)$/, 'number'],
  [/^boolean$/, 'boolean'],
  [/^date$/, 'date'],
  [/^dateTime$/, 'datetime']
]

const fieldTypeOf = (xmlType: string): FieldType =>
  FIELD_TYPES.find(([pattern]) => pattern.test(localName(xmlType)))?.[1] ??
  'string'

const holdsGeometry = ({ children }: XmlElement): boolean =>
  children.some(isGmlGeometry)

const geometryOf = ({ children }: XmlElement): Geometry | null => {
  const element = children.find(holdsGeometry)?.children.find(isGmlGeometry)
  return element ? readGmlGeometry(element) : null
}

const nestedText = ({ children, text }: XmlElement): string =>
  children.length > 0
    ? children.map(nestedText).filter(Boolean).join(', ')
    : text.trim()

const valueOf = (property: XmlElement, type: FieldType): SourceValue => {
  const isPlainText = type === 'string' && property.children.length === 0
  const text =
    (isPlainText ? property.text : nestedText(property)) ||
    property.attributes['xlink:href']
  // XML Schema lets a day name a time zone.
  return text
    ? typedValue(
        type === 'date' ? text.replace(/(Z|[+-]\d\d:\d\d)$/, '') : text,
        type
      )
    : null
}

const scanFeatures = (
  page: InputFile,
  typeName: string,
  visit: (feature: XmlElement) => void
): void => {
  const root = readWfsXml(page, [localName(typeName)], (element, ancestors) => {
    // Below the collection and its member, this is a property that is named like its type.
    if (ancestors.length > 2) ancestors.at(-1)?.children.push(element)
    else visit(element)
  })
  if (root?.name !== 'FeatureCollection')
    throw new UserError('services.reason.notFeatures')
}

export const gmlPages = async ({
  type,
  fields
}: GmlReading): Promise<ServicePages<XmlElement>> => {
  const crs = await sourceCrsOf(type.srsName)
  const types = new Map(
    fields.map(field => [field.name, fieldTypeOf(field.type)])
  )
  let swaps = false

  return {
    crs,
    fields: [...types].map(([name, fieldType]) => ({ name, type: fieldType })),
    scan: (page, visit) => scanFeatures(page, type.name, visit),
    prepare: first => {
      const samples = first
        .flatMap(feature => geometryOf(feature) ?? [])
        .flatMap(geometry => pathsOf(geometry)[0]?.slice(0, 1) ?? [])
      swaps =
        typeof crs === 'object' &&
        'proj' in crs &&
        isNorthFirst(type, crs, samples)
    },
    read: feature => {
      const geometry = geometryOf(feature)
      return {
        geometry:
          geometry && swaps ? mapPositions(geometry, swapAxes) : geometry,
        values: feature.children
          .filter(
            property =>
              property.name !== 'boundedBy' && !holdsGeometry(property)
          )
          .map(property => [
            property.name,
            valueOf(property, types.get(property.name) ?? 'string')
          ])
      }
    }
  }
}
