import { decoderFor } from '/engine/formats/codePages'
import { layerNameOf } from '/engine/formats/fileNames'
import { GeoJsonReader } from '/engine/formats/geojson/GeoJsonReader'
import {
  CLOSE_OBJECT,
  JsonCursor,
  OPEN_OBJECT,
  QUOTE
} from '/engine/formats/geojson/JsonCursor'
import { sourceCrsOf } from '/engine/formats/sourceCrs'
import type { SourceCrs, VectorFormat } from '/engine/formats/types'
import type { InputFile } from '/engine/host/types'
import { WGS84 } from '/geo/crs/wgs84'

interface Preamble {
  name: string | null
  crsText: string | null
  isCollection: boolean
}

/** The members that come before the features. */
const readPreamble = (file: InputFile): Preamble => {
  const cursor = new JsonCursor(file)
  const preamble: Preamble = { name: null, crsText: null, isCollection: false }
  if (cursor.peek() !== OPEN_OBJECT) return preamble
  for (let on = cursor.open(OPEN_OBJECT); on; on = cursor.next(CLOSE_OBJECT)) {
    const key = cursor.key()
    if (key === 'features') return { ...preamble, isCollection: true }
    if (key === 'crs') preamble.crsText = cursor.valueText()
    else if (key === 'name' && cursor.peek() === QUOTE) {
      preamble.name = cursor.string().trim()
    } else cursor.skipValue()
  }
  return { ...preamble, name: null }
}

const crsOf = async (text: string | null): Promise<SourceCrs> => {
  const member = JSON.parse(text ?? 'null') as string | object | null
  return member && text !== '{}' ? sourceCrsOf(member) : WGS84
}

export const geoJson: VectorFormat = {
  name: 'GeoJSON',
  extensions: ['geojson', 'json', 'geojsonl', 'geojsons', 'ndjson', 'jsonl'],
  mimeTypes: ['application/geo+json', 'application/json'],
  // A record separator starts each text of a sequence.
  // eslint-disable-next-line no-control-regex
  recognises: ({ text }) => /^\x1e?(\[\s*)?\{\s*"[^"]*"\s*:/.test(text),
  streams: true,
  open: async (file, { options }) => {
    const { name, crsText, isCollection } = readPreamble(file)
    return {
      layers: [
        {
          name: name || layerNameOf(file.name),
          crs: await crsOf(crsText),
          read: async sink => {
            const cursor = new JsonCursor(file, sink.progress)
            const chosen = options.encoding && decoderFor(options.encoding)
            if (chosen) cursor.decodeOther = chosen
            const reader = new GeoJsonReader(cursor, sink, isCollection)
            reader.readAll()
            if (crsText === null) sink.setCrs(await crsOf(reader.crsText))
            if (cursor.sawOtherEncoding && !chosen) {
              sink.warn({
                key: 'importing.encodingGuessed',
                values: { encoding: 'Windows-1252' }
              })
            }
          }
        }
      ]
    }
  }
}
