import type { NamedValue } from '/engine/formats/xml/recordLayers'
import {
  child,
  children,
  childText,
  type XmlElement
} from '/engine/formats/xml/streamElements'
import { NO_FILL } from '/geo/drawing/drawnFeature'
import { partsOf, type ShapeKind } from '/geo/geometry/paths'
import type { Geometry } from '/geo/types'

const fillOpacityOf = (style: XmlElement | undefined): number | undefined => {
  const color = childText(style, 'color') ?? ''
  const [, alpha] = /^#?([\da-f]{2})[\da-f]{6}$/i.exec(color) ?? []
  return alpha ? Math.round(parseInt(alpha, 16) / 2.55) / 100 : undefined
}

const widthOf = (style: XmlElement | undefined): number | undefined => {
  const width = parseFloat(childText(style, 'width') ?? '')
  return width >= 0 && width < Infinity ? width : undefined
}

/** KML writes alpha, blue, green, red. On an icon, white means no tint. */
const colorOf = (style: XmlElement | undefined): string | undefined => {
  const [, alpha, blue, green, red] =
    /^#?(\w\w)(..)(..)(..)$/.exec(childText(style, 'color') ?? '') ?? []
  const isHollow =
    alpha === '00' || /^(0|false)$/.test(childText(style, 'fill') ?? '')
  if (style?.name === 'PolyStyle' && isHollow) return NO_FILL
  const color = `#${red}${green}${blue}`.toLowerCase()
  const isUntinted = style?.name === 'IconStyle' && color === '#ffffff'
  return /^#[0-9a-f]{6}$/.test(color) && !isUntinted ? color : undefined
}

type Look = [
  field: string,
  type: 'string' | 'number',
  style: string,
  read: (style: XmlElement | undefined) => string | number | undefined,
  kinds: ShapeKind[]
]

/** Each goes in the field that simplestyle GeoJSON has for it, on the shapes that use it. */
const LOOKS: Look[] = [
  ['marker-color', 'string', 'IconStyle', colorOf, ['point']],
  ['stroke', 'string', 'LineStyle', colorOf, ['line', 'polygon']],
  ['stroke-width', 'number', 'LineStyle', widthOf, ['line', 'polygon']],
  ['fill', 'string', 'PolyStyle', colorOf, ['polygon']],
  ['fill-opacity', 'number', 'PolyStyle', fillOpacityOf, ['polygon']]
]

/** The shared styles of a document, as they are met. */
export class KmlStyles {
  private readonly byId = new Map<string | undefined, XmlElement>()

  add(style: XmlElement): void {
    if (style.attributes.id) this.byId.set(style.attributes.id, style)
  }

  looksOf(placemark: XmlElement, geometry: Geometry | null): NamedValue[] {
    const linked = this.linkedFrom(placemark)
    const normal = children(linked, 'Pair').find(
      pair => childText(pair, 'key') === 'normal'
    )
    const styles = [
      child(placemark, 'Style'),
      linked,
      child(normal, 'Style'),
      this.linkedFrom(normal)
    ]
    const kinds = new Set(
      geometry ? partsOf(geometry).map(({ kind }) => kind) : []
    )
    return LOOKS.filter(([, , , , used]) =>
      used.some(kind => kinds.has(kind))
    ).map(([field, type, name, read]) => [
      field,
      type,
      styles
        .map(style => read(child(style, name)))
        .find(value => value !== undefined)
    ])
  }

  private linkedFrom(element: XmlElement | undefined): XmlElement | undefined {
    return this.byId.get(childText(element, 'styleUrl')?.split('#').at(-1))
  }
}
