import { layerNameOf } from '/engine/formats/fileNames'
import { geometriesIn } from '/engine/formats/kml/kmlGeometry'
import { KmlStyles } from '/engine/formats/kml/KmlStyles'
import type { VectorFormat } from '/engine/formats/types'
import {
  type NamedValue,
  recordLayers,
  type Scan,
  typedValue
} from '/engine/formats/xml/recordLayers'
import {
  child,
  children,
  childText,
  hasRoot,
  streamElements,
  type XmlElement
} from '/engine/formats/xml/streamElements'
import type { InputFile } from '/engine/host/types'
import { UserError } from '/errors/UserError'
import type { FieldType } from '/geo/fields'
import { combineGeometries } from '/geo/geometry/combine'

const UNREAD = ['NetworkLink', 'GroundOverlay']

const STYLES = ['Style', 'StyleMap']

const schemaType = (type = ''): FieldType => {
  if (/int|short|long/.test(type)) return 'integer'
  if (/float|double/.test(type)) return 'number'
  return /bool/.test(type) ? 'boolean' : 'string'
}

/** `types` is by schema id, then `#`, then field name. */
const extendedValues = (
  placemark: XmlElement,
  types: Map<string, FieldType>
): NamedValue[] =>
  (child(placemark, 'ExtendedData')?.children ?? []).flatMap(
    (element): NamedValue[] => {
      const { name, attributes, text } = element
      if (name === 'Data') {
        const label =
          attributes.name ?? childText(element, 'displayName') ?? name
        return [[label, 'string', child(element, 'value')?.text.trim() || null]]
      }
      if (name !== 'SchemaData')
        return [[name, 'string', text.trim() || undefined]]

      const schema = attributes.schemaUrl?.split('#').at(-1)
      return children(element, 'SimpleData').map(data => {
        const field = data.attributes.name ?? data.name
        const type = types.get(`${schema}#${field}`) ?? 'string'
        return [field, type, typedValue(data.text.trim(), type)]
      })
    }
  )

/** A year or a month alone, which KML allows, widens the field to text. */
const timeValue = (name: string, text: string | undefined): NamedValue => [
  name,
  text?.length === 10 ? 'date' : 'datetime',
  text
]

const valuesOf = (
  placemark: XmlElement,
  types: Map<string, FieldType>
): NamedValue[] => {
  const span = child(placemark, 'TimeSpan')
  const own: NamedValue[] = [
    ['name', 'string', childText(placemark, 'name')],
    ['description', 'string', childText(placemark, 'description')],
    ['address', 'string', childText(placemark, 'address')],
    timeValue('timestamp', childText(child(placemark, 'TimeStamp'), 'when')),
    timeValue('begin', childText(span, 'begin')),
    timeValue('end', childText(span, 'end'))
  ]
  // Extended data may reuse a name, and then both values are kept if they differ.
  const extended = extendedValues(placemark, types).flatMap(
    ([name, type, value]): NamedValue[] => {
      const taken = own.find(entry => entry[0] === name)?.[2]
      if (taken === undefined) return [[name, type, value]]
      return value === taken || !value ? [] : [[`${name}_2`, type, value]]
    }
  )
  return [...own, ...extended]
}

/** A KMZ's document is called `doc.kml`, so the archive's name says more. */
const fallbackName = ({ name }: InputFile): string =>
  layerNameOf(name.replace(/\/doc\.kml$/i, ''))

/** Each document or folder that holds placemarks itself is a layer. */
const scanKml =
  (file: InputFile, onUnread: () => void): Scan =>
  (emit, progress) => {
    const types = new Map<string, FieldType>()
    const styles = new KmlStyles()
    const containers = new Map<
      XmlElement | undefined,
      [key: number, name: string]
    >()

    const visit = (element: XmlElement, ancestors: XmlElement[]): void => {
      if (UNREAD.includes(element.name)) return onUnread()
      if (STYLES.includes(element.name)) {
        // A placemark or a style map may hold a style of its own.
        if (!ancestors.at(-1)?.name.match(/^(Placemark|Pair)$/))
          return styles.add(element)
        return void ancestors.at(-1)!.children.push(element)
      }
      if (element.name === 'Schema') {
        for (const { attributes } of children(element, 'SimpleField')) {
          for (const id of [element.attributes.id, element.attributes.name]) {
            types.set(`${id}#${attributes.name}`, schemaType(attributes.type))
          }
        }
        return
      }
      const container = ancestors.at(-1)
      if (!containers.has(container)) {
        containers.set(container, [
          containers.size,
          childText(container, 'name') ?? fallbackName(file)
        ])
      }
      const [layerKey, layerName] = containers.get(container)!
      const geometries = geometriesIn(element)
      const geometry =
        geometries.length === 1 ? geometries[0]! : combineGeometries(geometries)
      const values = [
        ...valuesOf(element, types),
        ...styles.looksOf(element, geometry)
      ]
      emit({ layerKey, layerName, geometry, values })
    }
    streamElements(
      file,
      ['Placemark', 'Schema', ...STYLES, ...UNREAD],
      visit,
      progress
    )
  }

export const kml: VectorFormat = {
  name: 'KML',
  extensions: ['kml'],
  mimeTypes: ['application/vnd.google-earth.kml+xml'],
  recognises: ({ text }) => hasRoot(text, 'kml'),
  streams: true,
  open: file => {
    let hasUnread = false
    const scan = scanKml(file, () => (hasUnread = true))
    const layers = recordLayers(file, scan, ['name', 'description'])
    if (hasUnread && layers.length === 0)
      throw new UserError('files.kml.onlyLinks')
    return {
      layers,
      warnings: hasUnread ? [{ key: 'files.kml.linksSkipped' }] : []
    }
  }
}
