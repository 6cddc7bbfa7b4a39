import { unicodeEncoding } from '/engine/formats/codePages'
import {
  extensionOf,
  layerNameOf,
  withoutExtension
} from '/engine/formats/fileNames'
import { encodingOfCpg } from '/engine/formats/shapefile/dbfEncoding'
import { readDbfHeader } from '/engine/formats/shapefile/dbfHeader'
import { damagedPart } from '/engine/formats/shapefile/FileWindow'
import {
  ENTRY_BYTES,
  FILE_HEADER_BYTES,
  readShapes,
  readValues
} from '/engine/formats/shapefile/readRecords'
import {
  LINE,
  MULTI_PATCH,
  MULTI_POINT,
  POINT,
  POLYGON
} from '/engine/formats/shapefile/ShapeWriter'
import { sourceCrsOf } from '/engine/formats/sourceCrs'
import type { VectorFormat } from '/engine/formats/types'
import type { InputFile } from '/engine/host/types'
import { UserError } from '/errors/UserError'
import type { GeometryFamily } from '/geo/types'

const REQUIRED = ['shp', 'shx', 'dbf']
const FAMILIES: Record<number, GeometryFamily> = {
  [POINT]: 'point',
  [MULTI_POINT]: 'point',
  [LINE]: 'line',
  [POLYGON]: 'polygon'
}

const hasMagic = (bytes: Uint8Array): boolean =>
  bytes.length >= FILE_HEADER_BYTES &&
  bytes.subarray(0, 4).join() === '0,0,39,10'

const readShapeType = (file: InputFile): number => {
  const header = file.read(0, FILE_HEADER_BYTES)
  if (!hasMagic(header)) throw damagedPart(file)
  return header[32]!
}

const smallText = (file: InputFile | undefined): string => {
  const bytes = file?.read(0, 1 << 16) ?? new Uint8Array(0)
  return new TextDecoder(unicodeEncoding(bytes)).decode(bytes).trim()
}

export const shapefile: VectorFormat = {
  name: 'Shapefile',
  extensions: REQUIRED,
  mimeTypes: ['application/vnd.shp', 'application/vnd.dbf'],
  inParts: true,
  recognises: ({ bytes }) => hasMagic(bytes),
  streams: true,
  open: async (file, { files, options }) => {
    const stem = withoutExtension(file.name).toLowerCase()
    const part = (extension: string): InputFile | undefined =>
      files.find(
        ({ name }) =>
          extensionOf(name) === extension &&
          withoutExtension(name).toLowerCase() === stem
      )
    const [shp, shx, dbf] = REQUIRED.map(part)
    if (!shp || !shx || !dbf) {
      const missing = REQUIRED.filter(extension => !part(extension))
      throw new UserError('importing.shapefilePartMissing', {
        parts: missing.map(extension => `.${extension}`).join(', '),
        count: missing.length
      })
    }

    const type = readShapeType(shp)
    readShapeType(shx)
    const shapeCount = Math.floor((shx.size - FILE_HEADER_BYTES) / ENTRY_BYTES)
    const table = readDbfHeader(dbf)
    const encoding = encodingOfCpg(options.encoding ?? smallText(part('cpg')))
    const prj = smallText(part('prj'))
    const source = {
      shp,
      shx,
      dbf,
      table,
      shapeCount,
      encoding,
      hasDeletedRows: false
    }
    return {
      layers: [
        {
          name: layerNameOf(shp.name),
          crs: prj ? await sourceCrsOf(prj) : 'missing',
          featureCount: shapeCount,
          geometryFamily:
            type === MULTI_PATCH ? 'polygon' : (FAMILIES[type % 10] ?? 'none'),
          hasZ: (type > 10 && type < 20) || type === MULTI_PATCH,
          hasM: type > 20 && type < 30,
          read: sink => readShapes(source, sink),
          readValues: sink => readValues(source, sink)
        }
      ]
    }
  }
}
