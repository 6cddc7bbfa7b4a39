import {
  createExpression,
  featureFilter,
  validateStyleMin
} from '@maplibre/maplibre-gl-style-spec'
import fc from 'fast-check'

import {
  DASHES,
  MARKERS,
  RENDERERS,
  styleSchema
} from '/app/domain/styling/models/Style'
import {
  drawingNeeds,
  mapLayersFor,
  styleForNewLayer
} from '/app/domain/styling/services'
import { activeStyle } from '/app/domain/styling/services/activeStyle'
import { recolor } from '/app/domain/styling/services/classify'
import { symbolRules } from '/app/domain/styling/services/symbolRules'

const fields = [
  { id: 'f1', name: 'Kind', type: 'string' },
  { id: 'f2', name: 'Height', type: 'number' },
  { id: 'f3', name: 'marker-color', type: 'string' }
] as any[]

const layerWith = (
  style: object,
  geometryFamily = 'point',
  table = {}
): any => ({
  style: recolor(styleSchema.parse(style)),
  opacity: 1,
  extent: [0, 0, 1, 1],
  table: { geometryFamily, featureCount: 5000, fields, ...table }
})

/** The colour that the map gives a point, or null where it draws none. */
const drawnColor = (layer, properties: object) => {
  const circle: any = mapLayersFor(layer, { idPrefix: 'a' }).find(
    ({ id }) => id === 'a-circle'
  )
  const feature: any = { type: 1, properties }
  if (!featureFilter(circle.filter, 'filter').filter({ zoom: 10 }, feature))
    return null
  const expression: any = createExpression(
    circle.paint['circle-color'],
    'paint'
  )
  return String(expression.value.evaluate({ zoom: 10 }, feature))
}

const anyStyle = fc.record({
  renderer: fc.constantFrom(...RENDERERS),
  field: fc.constantFrom(null, 'f1', 'f2', 'f9'),
  labelField: fc.constantFrom(null, 'f1', 'f9'),
  breaks: fc.constantFrom([], [4, 4], [0, 25, 50, 100], [0, 9, 9]),
  hiddenClasses: fc.subarray([0, 1, 2]),
  categories: fc.subarray(['a', '', 3, 1.5, true]).map(values =>
    values.map((value, index) => ({
      value,
      label: 'x',
      color: '#112233',
      visible: index !== 1
    }))
  ),
  varies: fc.constantFrom('color', 'size'),
  marker: fc.constantFrom(...MARKERS),
  dash: fc.constantFrom(...DASHES),
  ownColors: fc.constantFrom(
    null,
    { fill: 'f3', stroke: 'f9', marker: 'f3' },
    { fill: 'f3', stroke: null, marker: null, width: 'f1', fillOpacity: 'f1' }
  ),
  labelZoomRange: fc.constantFrom([0, 24], [20, 24]),
  zoomRange: fc.constantFrom([0, 24], [3, 12])
})

it('makes valid style-spec layers of any style, with the same paint keys under one id', () => {
  const keysById = new Map()
  fc.assert(
    fc.property(
      anyStyle,
      fc.constantFrom('point', 'line', 'polygon', 'mixed'),
      (style, family) => {
        const layers = mapLayersFor(layerWith(style, family), {
          idPrefix: 'a',
          sourceLayer: 'features'
        })
        const sources = { s: { type: 'vector', url: 'pmtiles://a' } }
        expect(
          validateStyleMin({
            version: 8,
            glyphs: '{fontstack}/{range}',
            sources,
            layers: layers.map(layer => ({ ...layer, source: 's' }))
          } as any)
        ).toEqual([])
        for (const { id, paint, layout } of layers) {
          const keys = Object.keys({ ...paint, ...layout })
          expect(keys).toEqual(keysById.get(id) ?? keys)
          keysById.set(id, keys)
        }
      }
    ),
    { seed: 3, numRuns: 300 }
  )
})

describe('a graduated style', () => {
  const layer = layerWith({
    renderer: 'graduated',
    field: 'f2',
    breaks: [0, 25, 50, 75, 100]
  })
  const { ramp, missing } = layer.style

  it('puts a break in the class above it, and the maximum in the last', () => {
    expect([0, 24.9, 25, 75, 100].map(f2 => drawnColor(layer, { f2 }))).toEqual(
      [0, 0, 1, 3, 3].map(index => ramp[index])
    )
  })

  it('gives a null its own symbol, never that of 0', () => {
    expect(drawnColor(layer, {})).toBe(missing.color)
  })

  it('draws nothing for a hidden class', () => {
    const hidden = { ...layer, style: { ...layer.style, hiddenClasses: [1] } }
    expect([10, 30, 60].map(f2 => drawnColor(hidden, { f2 }))).toEqual([
      ramp[0],
      null,
      ramp[2]
    ])
  })

  it('labels close breaks with enough digits to differ', () => {
    const close = layerWith({
      renderer: 'graduated',
      field: 'f2',
      breaks: [1.000001, 1.000002, 1.000004]
    })
    expect(symbolRules(close.style).map(rule => rule.label)).toEqual([
      'No value',
      '1.000001 – 1.000002',
      '1.000002 – 1.000004'
    ])
  })

  it('draws plainly while its field is deleted, and keeps its classes for an undo', () => {
    const without = { ...layer, table: { ...layer.table, fields: [fields[0]] } }
    expect(activeStyle(without)).toMatchObject({
      renderer: 'single',
      breaks: layer.style.breaks
    })
    expect(drawingNeeds(without).fieldIds).toEqual([])
  })

  it('needs the same data whatever its colours, sizes and breaks', () => {
    const restyled = layerWith({
      ...layer.style,
      rampName: 'blues',
      size: 30,
      fillOpacity: 0.2,
      breaks: [0, 1, 100]
    })
    expect(drawingNeeds(restyled)).toEqual(drawingNeeds(layer))
  })
})

it('uses the colours that a file brings, and its own where one is missing or unreadable', () => {
  const layer = layerWith(styleForNewLayer('point', [], fields))
  expect(
    [{ f3: '#ff0000' }, { f3: 'nonsense' }, {}].map(properties =>
      drawnColor(layer, properties)
    )
  ).toEqual(['rgba(255,0,0,1)', 'rgba(224,86,27,1)', 'rgba(224,86,27,1)'])
})

it('gives ten new layers ten colours', () => {
  const layers: any[] = []
  while (layers.length < 10)
    layers.push({ style: styleForNewLayer('line', layers) })
  expect(new Set(layers.map(({ style }) => style.color)).size).toBe(10)
})
