import type { VectorFormat } from '/engine/formats/types'
import { positionOf } from '/engine/formats/xml/positionOf'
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
import type { FieldType } from '/geo/fields'
import type { Geometry, Position } from '/geo/types'

const LAYERS: Record<string, string> = {
  wpt: 'waypoints',
  rte: 'routes',
  trk: 'tracks'
}

/** In the order of the GPX schema. */
const FIELDS: Record<string, FieldType> = {
  ele: 'number',
  time: 'datetime',
  magvar: 'number',
  geoidheight: 'number',
  name: 'string',
  cmt: 'string',
  desc: 'string',
  src: 'string',
  url: 'string',
  urlname: 'string',
  sym: 'string',
  number: 'integer',
  type: 'string',
  fix: 'string',
  sat: 'integer',
  hdop: 'number',
  vdop: 'number',
  pdop: 'number'
}

/** The values that makers such as Garmin add, each under its own name. */
const extensionValues = (element: XmlElement): NamedValue[] =>
  element.children.flatMap((inner): NamedValue[] =>
    inner.children.length > 0
      ? extensionValues(inner)
      : [
          [
            inner.name in FIELDS ? `${inner.name}_2` : inner.name,
            'string',
            inner.text.trim() || undefined
          ]
        ]
  )

const valuesOf = (element: XmlElement): NamedValue[] => [
  ...Object.entries(FIELDS).map(([name, type]): NamedValue => [
    name,
    type,
    typedValue(childText(element, name), type)
  ]),
  ['link', 'string', child(element, 'link')?.attributes.href],
  ...children(element, 'extensions').flatMap(extensionValues)
]

const placeOf = ({ attributes }: XmlElement): Position =>
  positionOf([attributes.lon, attributes.lat])

/** Gathers a line point by point, so that a long track is never held as XML. */
class Line {
  readonly paths = new Map<XmlElement | undefined, Position[]>()
  start: string | undefined
  end: string | undefined

  add(point: XmlElement, segment: XmlElement | undefined): void {
    const height = Number(childText(point, 'ele'))
    const path = this.paths.get(segment) ?? []
    path.push(
      Number.isFinite(height) ? [...placeOf(point), height] : placeOf(point)
    )
    this.paths.set(segment, path)
    this.end = childText(point, 'time') ?? this.end
    this.start ??= this.end
  }

  geometry(isTrack: boolean): Geometry | null {
    // A line needs two positions, so a lone fix is given twice.
    const paths = [...this.paths.values()].map(path =>
      path.length > 1 ? path : [...path, ...path]
    )
    if (!paths[0]) return null
    return isTrack
      ? { type: 'MultiLineString', coordinates: paths }
      : { type: 'LineString', coordinates: paths[0] }
  }
}

const scanGpx =
  (file: InputFile): Scan =>
  (emit, progress) => {
    let line = new Line()
    const visit = (element: XmlElement, ancestors: XmlElement[]): void => {
      const layer = LAYERS[element.name]
      if (!layer) return line.add(element, ancestors.at(-1))
      emit({
        layerKey: layer,
        layerName: layer,
        geometry:
          element.name === 'wpt'
            ? { type: 'Point', coordinates: placeOf(element) }
            : line.geometry(element.name === 'trk'),
        values: [
          ...valuesOf(element),
          ['start_time', 'datetime', line.start],
          ['end_time', 'datetime', line.end]
        ]
      })
      line = new Line()
    }
    streamElements(
      file,
      [...Object.keys(LAYERS), 'rtept', 'trkpt'],
      visit,
      progress
    )
  }

export const gpx: VectorFormat = {
  name: 'GPX',
  extensions: ['gpx'],
  mimeTypes: ['application/gpx+xml'],
  recognises: ({ text }) => hasRoot(text, 'gpx'),
  streams: true,
  open: file => ({
    layers: recordLayers(file, scanGpx(file), Object.keys(FIELDS))
  })
}
