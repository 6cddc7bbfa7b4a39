import { Drawing } from '/engine/formats/dxf/Drawing'
import { readEntities } from '/engine/formats/dxf/readEntities'
import { unescapeUnicode } from '/engine/formats/dxf/text'
import type { FeatureSink, VectorFormat } from '/engine/formats/types'
import type { InputFile } from '/engine/host/types'
import { UserError } from '/errors/UserError'
import { pathsOf } from '/geo/geometry/paths'
import { mapPositions } from '/geo/geometry/positions'
import type { Geometry } from '/geo/types'

const BINARY_MARK = 'AutoCAD Binary DXF'
const FIELDS = ['Layer', 'Text', 'Entity', 'Block']

/** Every DXF point has a height, so only one that is not zero makes a shape 3D. */
const withoutZeroHeights = (geometry: Geometry): Geometry =>
  pathsOf(geometry).some(path => path.some(position => position[2]))
    ? geometry
    : mapPositions(geometry, position => position.slice(0, 2))

const readDrawing = (file: InputFile, sink: FeatureSink): void => {
  for (const name of FIELDS) sink.addField(name, 'string')
  const drawing = new Drawing()
  for (const entity of readEntities(file, drawing, sink.progress)) {
    const layer = unescapeUnicode(entity.text(8)?.trim() ?? '0')
    const block = entity.type === 'INSERT' ? entity.text(2) : null
    for (const { geometry, text } of drawing.piecesOf(entity)) {
      sink.add(withoutZeroHeights(geometry), [layer, text, entity.type, block])
    }
  }
  if (drawing.skipped.size > 0) {
    sink.warn({
      key: 'files.dxf.skipped',
      values: { types: [...drawing.skipped].slice(0, 10).join(', ') }
    })
  }
}

export const dxf: VectorFormat = {
  name: 'DXF',
  extensions: ['dxf'],
  mimeTypes: ['image/vnd.dxf'],
  recognises: ({ text }) =>
    text.startsWith(BINARY_MARK) ||
    /^(999\r?\n.*\r?\n *)*0 *\r?\nSECTION\b/.test(text),
  streams: true,
  open: file => {
    if (
      new TextDecoder().decode(file.read(0, BINARY_MARK.length)) === BINARY_MARK
    ) {
      throw new UserError('files.dxf.binary')
    }
    return {
      layers: [
        {
          name: 'entities',
          crs: { unknown: null },
          read: sink => readDrawing(file, sink)
        }
      ]
    }
  }
}
